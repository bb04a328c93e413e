import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { SPACING } from '../../config/theme.js';
import { STOP_LIST_WINDOW_SIZE } from '../../config/trip.js';
import { getExpectedTime } from '../../domain/departures.js';
import { canAlightAt, findUsualStopTime, getOnwardStopTimes } from '../../domain/trip/alighting.js';
import { selectRecentRides } from '../../store/trip/tripSlice.js';
import AppText from '../common/AppText.js';
import Button from '../common/Button.js';
import StopRail from './StopRail.js';
import StopTimeRow from './StopTimeRow.js';

/** A usual stop below this row would be off the screen, so it is also offered at the top. */
const LAST_VISIBLE_INDEX = 7;

/** The boarding stop and the stops after it. onChoose receives the stop time that the rider taps. */
const AlightingList = ({ route, update, boardStopTime, header, onChoose }) => {
  const insets = useSafeAreaInsets();
  const usualStopTime = findUsualStopTime(update, boardStopTime, useSelector(selectRecentRides));
  const stopTimes = [
    boardStopTime,
    ...getOnwardStopTimes(update.stopTimes, boardStopTime.sequence),
  ];

  function renderStopTime({ item: stopTime, index }) {
    const rowProps = { stopTime, route, time: getExpectedTime(stopTime) };
    if (index === 0) {
      return (
        <StopTimeRow
          {...rowProps}
          isFirst
          isKeyStop
          note={stopTime.passed ? 'Departed' : 'Board here'}
        />
      );
    }
    const isLast = index === stopTimes.length - 1;
    // A Loop train changes its sign, and then serves the same stations in the other direction.
    const hasNewHeadsign = !isLast && stopTime.headsign !== stopTimes[index - 1].headsign;
    return (
      <>
        {hasNewHeadsign && (
          <View style={styles.headsignRow}>
            <StopRail route={route} marker="none" />
            <AppText
              isHeading
              variant="secondary"
              weight="semibold"
              color="secondaryText"
              style={styles.headsign}
            >
              Continues to {stopTime.headsign}
            </AppText>
          </View>
        )}
        <StopTimeRow
          {...rowProps}
          isLast={isLast}
          isMuted={!stopTime.canAlight}
          note={!stopTime.canAlight && 'No drop-off'}
          tag={stopTime === usualStopTime && 'Your usual stop'}
          onPress={canAlightAt(stopTime) ? () => onChoose(stopTime) : undefined}
        />
      </>
    );
  }

  return (
    <BottomSheetFlatList
      data={stopTimes}
      keyExtractor={({ sequence }) => String(sequence)}
      renderItem={renderStopTime}
      initialNumToRender={16}
      windowSize={STOP_LIST_WINDOW_SIZE}
      ListHeaderComponent={
        <>
          {header}
          {stopTimes.indexOf(usualStopTime) > LAST_VISIBLE_INDEX && (
            <Button
              isCompact
              variant="secondary"
              label={`Your usual stop: ${usualStopTime.stopName}`}
              onPress={() => onChoose(usualStopTime)}
              style={styles.shortcut}
            />
          )}
        </>
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
};

const styles = StyleSheet.create({
  shortcut: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  headsignRow: {
    flexDirection: 'row',
    gap: SPACING.sm + SPACING.xxs,
    paddingLeft: SPACING.md + SPACING.xxs,
    paddingRight: SPACING.lg,
  },
  headsign: { flex: 1, paddingTop: SPACING.sm, letterSpacing: 0.5, textTransform: 'uppercase' },
});

export default AlightingList;
