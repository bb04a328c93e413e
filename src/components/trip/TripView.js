import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import polyline from '@mapbox/polyline';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, TOUCH_TARGET } from '../../config/theme.js';
import { STOP_LIST_WINDOW_SIZE } from '../../config/trip.js';
import { createUseStyles, useTheme } from '../../hooks/useTheme.js';
import BackButton from '../common/BackButton.js';
import Sheet from '../common/Sheet.js';
import TripMap from '../map/TripMap.js';
import TripHeader from './TripHeader.js';

const RESTING_INDEX = 1;
const EXPANDED_INDEX = 2;

/** Returns the sheet's heights: the summary alone, about half the screen, and all but the map's buttons. */
function useSnapPoints() {
  const { height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const { isLargeText } = useTheme();

  return useMemo(
    () => [
      104 + bottom,
      Math.round(height * (isLargeText ? 0.66 : 0.53)),
      height - top - TOUCH_TARGET - 2 * SPACING.sm,
    ],
    [bottom, height, isLargeText, top],
  );
}

/**
 * A trip on the map, under a sheet with its `summary` ({ title, detail }), then `children`, `stops`
 * and `footer`. It serves the rider's own trip and a shared one.
 */
const TripView = ({ trip, progress, summary, stops, renderStop, footer, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const snapPoints = useSnapPoints();
  const sheetRef = useRef(null);
  const [sheetIndex, setSheetIndex] = useState(RESTING_INDEX);
  const isExpanded = sheetIndex === EXPANDED_INDEX;
  const { encodedPolyline } = trip;

  const coordinates = useMemo(
    () => polyline.decode(encodedPolyline ?? '').map(([lat, lon]) => ({ lat, lon })),
    [encodedPolyline],
  );

  return (
    <View style={styles.screen}>
      <TripMap
        route={trip.route}
        coordinates={coordinates}
        stops={trip.stopTimes}
        vehicle={trip.vehicle}
        boardSequence={trip.boardSequence}
        alightSequence={trip.alightSequence}
        topInset={insets.top}
        bottomInset={snapPoints[Math.min(sheetIndex, RESTING_INDEX)]}
      />
      <BackButton
        icon={ChevronDown}
        variant="floating"
        style={[styles.backButton, { top: insets.top + SPACING.sm }]}
      />
      <Sheet
        ref={sheetRef}
        index={RESTING_INDEX}
        snapPoints={snapPoints}
        animateOnMount={false}
        onChange={setSheetIndex}
      >
        <BottomSheetFlatList
          data={stops}
          keyExtractor={({ sequence }) => String(sequence)}
          renderItem={({ item }) => renderStop(item)}
          windowSize={STOP_LIST_WINDOW_SIZE}
          ListHeaderComponent={
            <View style={styles.summary}>
              <TripHeader
                progress={progress}
                summary={summary}
                isExpanded={isExpanded}
                onPress={() =>
                  sheetRef.current.snapToIndex(isExpanded ? RESTING_INDEX : sheetIndex + 1)
                }
              />
              {children}
            </View>
          }
          ListFooterComponent={footer}
          contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
        />
      </Sheet>
    </View>
  );
};

const useStyles = createUseStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  backButton: { position: 'absolute', left: SPACING.lg },
  summary: {
    gap: SPACING.sm,
    paddingTop: SPACING.xxs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
}));

export default TripView;
