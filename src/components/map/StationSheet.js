import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useCallback } from 'react';
import { BackHandler, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme.js';
import { useAlerts } from '../../hooks/alerts/useAlerts.js';
import { useStopBoards } from '../../hooks/boards/useStopBoards.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import OutageNotice from '../alerts/OutageNotice.js';
import ConnectionNotice from '../board/ConnectionNotice.js';
import DepartureRows from '../board/DepartureRows.js';
import StopFacts from '../board/StopFacts.js';
import AppText from '../common/AppText.js';
import Divider from '../common/Divider.js';
import IconButton from '../common/IconButton.js';
import ListRow from '../common/ListRow.js';
import Sheet from '../common/Sheet.js';
import FavoriteButton from '../favorites/FavoriteButton.js';
import TransferBadges from '../stop/TransferBadges.js';

/** A stop on the system map: its access, transfers and departures. `height` is the collapsed height. */
const StationSheet = ({ stop, height, onClose }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { boards, connection } = useStopBoards([{ stop }]);
  useAlerts();
  useAnnouncement(`Showing ${stop.name}`);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <Sheet snapPoints={[height, '100%']} enablePanDownToClose onClose={onClose}>
      <BottomSheetScrollView
        key={stop.id}
        onAccessibilityEscape={onClose}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.summary}>
          <View style={styles.header}>
            <View style={styles.titles}>
              <AppText isHeading variant="sheetTitle">
                {stop.name}
              </AppText>
              <StopFacts stop={stop} hideOutage />
            </View>
            <View style={styles.buttons}>
              <FavoriteButton stopId={stop.id} variant="muted" />
              <IconButton icon={X} variant="muted" label="Close" onPress={onClose} />
            </View>
          </View>
          <TransferBadges stop={stop} />
          <OutageNotice stop={stop} />
          <ConnectionNotice connection={connection} />
        </View>
        <Divider />
        <DepartureRows board={boards[0]} />
        <Divider />
        <ListRow
          title="Stop details"
          subtitle="All departures and stops close by"
          onPress={() => navigation.push('StopDetail', { stopId: stop.id })}
        />
      </BottomSheetScrollView>
    </Sheet>
  );
};

const useStyles = createUseStyles(({ isLargeText }) => ({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: isLargeText
    ? { flexDirection: 'column-reverse' }
    : { flexDirection: 'row', gap: SPACING.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm },
}));

export default StationSheet;
