import { View } from 'react-native';
import { SPACING } from '../../config/theme.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { createUseStyles } from '../../hooks/useTheme.js';
import DepartureChip from './DepartureChip.js';
import RowSummary from './RowSummary.js';

/** One route and headsign, or one Metra train. isExpanded lists every time under the headsign. */
const DepartureRow = ({ row, board, isExpanded }) => {
  const styles = useStyles();
  const route = useStopCatalog().getRoute(row.routeId);
  const showsClock = route.mode === 'commuter' || board.isTransfer;
  const renderChips = (times) =>
    times.map((time) => (
      <DepartureChip
        key={time.key}
        time={time}
        route={route}
        showsClock={showsClock}
        isReadOnly={board.isReadOnly}
      />
    ));
  const isListed = isExpanded && row.allTimes.length > row.times.length;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <RowSummary row={row} board={board} route={route} />
        {!isListed && <View style={styles.chips}>{renderChips(row.times)}</View>}
      </View>
      {isListed && <View style={[styles.chips, styles.allChips]}>{renderChips(row.allTimes)}</View>}
    </View>
  );
};

const useStyles = createUseStyles(({ isLargeText }) => ({
  container: {
    gap: SPACING.sm,
    paddingLeft: SPACING.md + SPACING.xxs,
    paddingRight: isLargeText ? SPACING.md + SPACING.xxs : SPACING.sm + SPACING.xxs,
    paddingVertical: isLargeText ? SPACING.md : SPACING.sm,
  },
  row: isLargeText
    ? { gap: SPACING.sm }
    : {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: SPACING.xs,
      },
  chips: isLargeText ? { gap: SPACING.sm } : { flexDirection: 'row', gap: SPACING.xs },
  allChips: isLargeText ? {} : { flexWrap: 'wrap', paddingBottom: SPACING.xs },
}));

export default DepartureRow;
