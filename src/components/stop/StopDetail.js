import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { RefreshControl, SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../config/theme.js';
import { findCloseStops } from '../../domain/stops/transfers.js';
import { useBoardRefreshControl } from '../../hooks/boards/useBoardRefreshControl.js';
import { useStopBoards } from '../../hooks/boards/useStopBoards.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import StopCard from '../board/StopCard.js';
import SectionLabel from '../common/SectionLabel.js';
import StopMap from '../map/StopMap.js';
import StopOverview from './StopOverview.js';
import StopToolbar, { TOOLBAR_HEIGHT } from './StopToolbar.js';

/** Below the status bar. */
const MAP_HEIGHT = 144;

/** Downtown, dozens of stops lie within 400 m; the first render draws only the first few. */
const INITIAL_ITEM_COUNT = 6;

function getSections(closeBoards) {
  return [
    {
      key: 'stations',
      title: 'Transfers',
      data: closeBoards.filter(({ stop }) => stop.mode !== 'bus'),
    },
    {
      key: 'busStops',
      title: 'Stops close by',
      data: closeBoards.filter(({ stop }) => stop.mode === 'bus'),
    },
  ].filter(({ data }) => data.length > 0);
}

/** With `transfer` ({ fromStopId, arrivesAt }), times are colored by whether that arrival makes them. */
const StopDetail = ({ stop, transfer }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const catalog = useStopCatalog();
  const [isMapHidden, setIsMapHidden] = useState(false);
  const targets = useMemo(() => [{ stop }, ...findCloseStops(catalog, stop)], [catalog, stop]);
  const { boards, connection } = useStopBoards(targets, { transfer });
  const refreshControlProps = useBoardRefreshControl(connection);
  const [stopBoard, ...closeBoards] = boards;

  const handleScroll = ({ nativeEvent }) =>
    setIsMapHidden(nativeEvent.contentOffset.y > MAP_HEIGHT - TOOLBAR_HEIGHT);
  const openStop = (stopId) => navigation.push('StopDetail', { stopId, transfer });

  return (
    <View style={styles.screen}>
      <StopToolbar stop={stop} isOpaque={isMapHidden} />
      <SectionList
        sections={getSections(closeBoards)}
        renderSectionHeader={({ section }) => (
          <SectionLabel style={styles.label}>{section.title}</SectionLabel>
        )}
        renderItem={({ item: board }) => (
          <View style={styles.item}>
            <StopCard board={board} isExpandable onPress={() => openStop(board.stop.id)} />
          </View>
        )}
        ListHeaderComponent={
          <>
            <View style={[styles.map, { height: insets.top + MAP_HEIGHT }]}>
              <StopMap stop={stop} topInset={insets.top} />
            </View>
            <StopOverview board={stopBoard} connection={connection} transfer={transfer} />
          </>
        }
        stickySectionHeadersEnabled={false}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={3}
        onScroll={handleScroll}
        refreshControl={<RefreshControl {...refreshControlProps} progressViewOffset={insets.top} />}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      />
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { overflow: 'hidden', backgroundColor: colors.mapLand },
  label: { marginTop: SPACING.lg, marginBottom: -SPACING.xs, marginHorizontal: SPACING.lg },
  item: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
}));

export default StopDetail;
