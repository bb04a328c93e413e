import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Funnel from 'lucide-react-native/icons/funnel';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Moon from 'lucide-react-native/icons/moon';
import { getExpectedTime, WINDOW_MINUTES } from '../../domain/departures.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { formatTimeOfDay } from '../../utils/chicagoTime.js';
import ListRow from '../common/ListRow.js';

const STATE_ROWS = {
  empty: { icon: Moon, title: `No departures in the next ${WINDOW_MINUTES} min` },
  filtered: { icon: Funnel, title: `Nothing to catch in the next ${WINDOW_MINUTES} min` },
  unavailable: { icon: CloudOff, title: 'Times are unavailable' },
  scheduleExpired: {
    icon: CalendarX,
    title: 'Your offline schedule has expired',
    subtitle: 'Update it in Settings when you’re back online.',
  },
  unknownStop: {
    icon: MapPinOff,
    title: 'Not in the current timetable',
    subtitle: 'This stop may have closed or moved.',
  },
};

/** Says why a stop has no times, and names its next departure unless a row already does. */
const StopStateRow = ({ board: { state, rows, nextDeparture } }) => {
  const catalog = useStopCatalog();
  const describeNext = (departure) =>
    `Next: ${catalog.getRoute(departure.routeId).shortName} to ${departure.headsign} at ${formatTimeOfDay(getExpectedTime(departure))}`;
  const subtitle = nextDeparture && rows.length === 0 ? describeNext(nextDeparture) : undefined;

  return <ListRow tone="neutral" subtitle={subtitle} {...STATE_ROWS[state]} />;
};

export default StopStateRow;
