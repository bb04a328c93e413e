import { EXAMPLE_TRIP } from '../../data/guide/examples.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import Card from '../common/Card.js';
import StopTimeRow from '../trip/StopTimeRow.js';

const ExampleTrip = () => {
  const route = useStopCatalog().getRoute(EXAMPLE_TRIP.routeId);

  return (
    <Card>
      {EXAMPLE_TRIP.stops.map((stop, index, stops) => {
        const isFirst = index === 0;
        const isLast = index === stops.length - 1;
        return (
          <StopTimeRow
            key={stop.stopId}
            stopTime={stop}
            time={stop.time}
            note={stop.note}
            route={route}
            isFirst={isFirst}
            isLast={isLast}
            isKeyStop={isFirst || isLast}
          />
        );
      })}
    </Card>
  );
};

export default ExampleTrip;
