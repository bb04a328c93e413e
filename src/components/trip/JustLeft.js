import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { BOARD_REFRESH_MS, MINUTE_MS } from '../../config/constants.js';
import { getExpectedTime } from '../../domain/departures.js';
import { getSpokenDirection } from '../../domain/stops/routeNames.js';
import { useNow } from '../../hooks/useNow.js';
import { usePolledThunk } from '../../hooks/usePolledThunk.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { fetchRecentDepartures } from '../../store/trip/tripThunks.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import Card from '../common/Card.js';
import Footnote from '../common/Footnote.js';
import ListRow from '../common/ListRow.js';
import RouteBadge from '../common/RouteBadge.js';
import SectionLabel from '../common/SectionLabel.js';

function describeDeparture(departure, now) {
  const time = getExpectedTime(departure);
  const minutesAgo = Math.floor((now - time) / MINUTE_MS);
  return [
    departure.trainNumber && `Train ${departure.trainNumber}`,
    `${departure.realtime ? 'Left' : 'Scheduled'} at ${formatClockTime(time)}`,
    minutesAgo < 1 ? 'just now' : `${minutesAgo} min ago`,
  ].filter(Boolean);
}

/** The vehicles that have just left a stop, for a rider who is already aboard. */
const JustLeft = ({ stopId }) => {
  const navigation = useNavigation();
  const now = useNow();
  const catalog = useStopCatalog();
  const thunk = useMemo(() => fetchRecentDepartures(stopId), [stopId]);
  const { data = [] } = usePolledThunk(thunk, { intervalMs: BOARD_REFRESH_MS });
  const departures = data.filter((departure) => departure.stopId === stopId);
  if (departures.length === 0) return null;

  return (
    <>
      <SectionLabel>Just left</SectionLabel>
      <Card isList>
        {departures.map((departure) => {
          const route = catalog.getRoute(departure.routeId);
          const details = describeDeparture(departure, now);
          return (
            <ListRow
              key={`${departure.tripId}|${departure.sequence}`}
              leading={<RouteBadge route={route} />}
              title={departure.headsign}
              subtitle={details.join(' · ')}
              label={[getSpokenDirection(route, departure.headsign), ...details].join(', ')}
              onPress={() => navigation.navigate('AlightingPicker', { departure })}
            />
          );
        })}
      </Card>
      <Footnote>Already aboard? Pick your ride to follow it.</Footnote>
    </>
  );
};

export default JustLeft;
