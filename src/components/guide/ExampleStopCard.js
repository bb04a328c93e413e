import { EXAMPLE_NOW } from '../../data/guide/examples.js';
import { buildStopBoard } from '../../domain/boards/stopBoard.js';
import DepartureRows from '../board/DepartureRows.js';
import StopHeading from '../board/StopHeading.js';
import Card from '../common/Card.js';

const EXAMPLE_TIGHT_MINUTES = 3;

const ExampleStopCard = ({ stop, walk, departures }) => {
  const board = buildStopBoard({
    stop,
    walk,
    entry: { departures, nextDepartures: [], fetchedAt: EXAMPLE_NOW },
    now: EXAMPLE_NOW,
    tightMinutes: EXAMPLE_TIGHT_MINUTES,
  });

  return (
    <Card isList>
      <StopHeading board={board} />
      <DepartureRows board={{ ...board, isReadOnly: true }} />
    </Card>
  );
};

export default ExampleStopCard;
