import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { useBoard } from '../../hooks/boards/useBoard.js';
import { useBoardFilter } from '../../hooks/boards/useBoardFilter.js';
import { useBoardRefreshControl } from '../../hooks/boards/useBoardRefreshControl.js';
import { useTouchHold } from '../../hooks/boards/useTouchHold.js';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow.js';
import { useTheme } from '../../hooks/useTheme.js';
import BoardAlerts from '../alerts/BoardAlerts.js';
import Screen, { useContentStyle } from '../common/Screen.js';
import SectionLabel from '../common/SectionLabel.js';
import HolidayNearbyCard from '../holiday/HolidayNearbyCard.js';
import BoardEmptyState from './BoardEmptyState.js';
import BoardHeader from './BoardHeader.js';
import BoardStatus from './BoardStatus.js';
import ConnectionNotice from './ConnectionNotice.js';
import FilterChips from './FilterChips.js';
import LocationNotice from './LocationNotice.js';
import StopCard from './StopCard.js';

/** The 'nearby' or 'metra' board. At large text sizes its status and chips scroll with the list. */
const Board = ({ board, title }) => {
  const { isLargeText } = useTheme();
  const isHeaderCompact = useIsNarrowWindow() || isLargeText;
  const contentStyle = useContentStyle({ isTab: true });
  const { filter, sort } = useBoardFilter(board);
  const currentView = useBoard(board);
  const [{ boards, connection, emptyReason, origin, originText, alertScope }, touchProps] =
    useTouchHold(currentView);
  const refreshProps = useBoardRefreshControl(currentView.connection);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const manualPoint = origin.isManual ? origin.point : null;
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter, manualPoint, sort]);

  // Large text or a narrow phone leaves room to name only a point that the rider chose.
  const status = (
    <BoardStatus
      connection={connection}
      originText={isHeaderCompact && !origin.isManual ? null : originText}
    />
  );
  const firstFartherBoard = boards.find(({ section }) => section === 'farther');
  const renderBoard = ({ item }) => (
    <View style={styles.item}>
      {item === firstFartherBoard && <SectionLabel>Farther away</SectionLabel>}
      <StopCard board={item} />
    </View>
  );

  return (
    <Screen isTab hasOwnList>
      <BoardHeader board={board} title={title}>
        {!isLargeText && status}
      </BoardHeader>
      {!isLargeText && <FilterChips board={board} style={styles.pinnedChips} />}
      <FlatList
        ref={listRef}
        testID={`${board}-board`}
        data={boards}
        renderItem={renderBoard}
        initialNumToRender={6}
        windowSize={7}
        contentContainerStyle={[contentStyle, styles.content]}
        refreshControl={<RefreshControl {...refreshProps} />}
        {...touchProps}
        ListHeaderComponent={
          <>
            {isLargeText && <View style={styles.notice}>{status}</View>}
            {isLargeText && (
              <FilterChips board={board} style={[styles.notice, styles.scrollingChips]} />
            )}
            <BoardAlerts {...alertScope} style={styles.notice} />
            <ConnectionNotice connection={connection} style={styles.notice} />
            <LocationNotice status={origin.status} style={styles.notice} />
            {board === 'nearby' && <HolidayNearbyCard point={origin.point} style={styles.notice} />}
            {emptyReason && <BoardEmptyState board={board} reason={emptyReason} />}
          </>
        }
      />
    </Screen>
  );
};

// Margins take the place of a gap, which an empty list header would also get.
const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: SPACING.xxs, paddingBottom: SPACING.xs },
  item: { gap: SPACING.sm, paddingBottom: SPACING.sm + SPACING.xxs },
  notice: { marginBottom: SPACING.sm + SPACING.xxs },
  pinnedChips: { marginBottom: SPACING.sm },
  scrollingChips: { marginHorizontal: -SPACING.lg },
});

export default Board;
