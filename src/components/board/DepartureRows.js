import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Button from '../common/Button.js';
import Divider from '../common/Divider.js';
import Skeleton from '../common/Skeleton.js';
import DepartureRow from './DepartureRow.js';
import RowSkeleton from './RowSkeleton.js';
import StopStateRow from './StopStateRow.js';

/** The rows of a board from useStopBoards, or why it has none. isExpandable offers every departure. */
const DepartureRows = ({ board, isExpandable }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isReady = board.state === 'ready';
  const hasHiddenTimes = board.rows.some((row) => row.allTimes.length > row.times.length);

  if (board.state === 'loading') {
    return (
      <Skeleton label="Loading departures">
        <RowSkeleton />
      </Skeleton>
    );
  }
  return (
    <View>
      {!isReady && <StopStateRow board={board} />}
      {board.rows.map((row, index) => (
        <Fragment key={row.key}>
          {(index > 0 || !isReady) && <Divider />}
          <DepartureRow row={row} board={board} isExpanded={isExpanded} />
        </Fragment>
      ))}
      {isExpandable && hasHiddenTimes && (
        <>
          <Divider />
          <Button
            isCompact
            variant="plain"
            icon={isExpanded ? ChevronUp : ChevronDown}
            label={isExpanded ? 'Show fewer times' : 'Show all times'}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </View>
  );
};

export default DepartureRows;
