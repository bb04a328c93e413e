import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Card from '../common/Card.js';
import DepartureRows from './DepartureRows.js';
import StopHeading from './StopHeading.js';

/** A board from useStopBoards. The heading opens Stop Detail, unless onPress does something else. */
const StopCard = ({ board, isExpandable, onPress }) => {
  const navigation = useNavigation();
  const openStop = () => navigation.push('StopDetail', { stopId: board.stop.id });

  return (
    <Card isList>
      <StopHeading board={board} onPress={onPress ?? openStop} />
      <DepartureRows board={board} isExpandable={isExpandable} />
    </Card>
  );
};

export default memo(StopCard);
