import Accessibility from 'lucide-react-native/icons/accessibility';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { ALERT_EFFECTS } from '../alerts/alertEffects.js';
import Icon from '../common/Icon.js';
import IconTile from '../common/IconTile.js';
import RouteBadge from '../common/RouteBadge.js';
import HolidayMark from '../holiday/HolidayMark.js';
import VehicleSymbol from '../map/VehicleSymbol.js';
import StopFacilities from '../trip/StopFacilities.js';
import StopRail from '../trip/StopRail.js';
import { MAP_SYMBOLS } from './mapSymbols.js';
import { STATUS_SYMBOLS } from './statusSymbols.js';

const ALERT_EXPLANATIONS = {
  detour: 'The route is off its usual streets or track',
  delay: 'The route is running late',
  elevator_outage: 'An elevator or ramp is out at this station',
  other: 'Other news about a route or stop',
};

/** Returns the legend's [{ title, symbols: [{ symbol, title, subtitle }] }], with the catalog's routes. */
export function getSymbolGroups({ getRoute }) {
  const redLine = getRoute('cta:Red');

  const routes = [
    {
      symbol: <RouteBadge route={getRoute('cta:22')} />,
      title: 'Bus',
      subtitle: 'A slate box with the route number',
    },
    {
      symbol: <RouteBadge route={redLine} />,
      title: 'L line',
      subtitle: 'A pill in the line’s color',
    },
    {
      symbol: <RouteBadge route={getRoute('metra:UP-N')} />,
      title: 'Metra line',
      subtitle: 'A box with square corners',
    },
    {
      symbol: <HolidayMark size={16} />,
      title: 'Holiday train or bus',
      subtitle: 'On its times, and on the map',
    },
  ];
  const stops = [
    {
      symbol: <Icon icon={Footprints} color="primary" />,
      title: 'Your walk',
      subtitle: 'Minutes to the stop, at your speed',
    },
    {
      symbol: <Icon icon={MapPin} color="primary" />,
      title: 'You’re here, or far away',
      subtitle: 'At the stop, or the miles to it',
    },
    {
      symbol: <Icon icon={Accessibility} color="secondaryText" />,
      title: 'Step-free',
      subtitle: 'You can reach the platform without stairs',
    },
    {
      symbol: <Icon icon={Star} color="favorite" fill="favorite" />,
      title: 'Favorite',
      subtitle: 'Always first on your board',
    },
    {
      symbol: <Icon icon={Lock} color="secondaryText" />,
      title: 'Read-only favorite',
      subtitle: 'One of the extras kept after Premium ended',
    },
    {
      symbol: <Icon icon={AlarmClock} />,
      title: 'Alarm',
      subtitle: 'Reminds you before a departure',
    },
  ];
  const alerts = Object.entries(ALERT_EFFECTS).map(([effect, { name, icon, tone }]) => ({
    symbol: <IconTile icon={icon} tone={tone} />,
    title: effect === 'elevator_outage' ? 'Elevator out' : name,
    subtitle: ALERT_EXPLANATIONS[effect],
  }));
  const trips = [
    {
      symbol: <VehicleSymbol mode="rail" color={redLine.color} bearing={45} />,
      title: 'Your vehicle',
      subtitle: 'The arrow shows where it is heading',
    },
    {
      symbol: <StopRail route={redLine} marker="large" />,
      title: 'Your stop',
      subtitle: 'Where you board or get off',
    },
    {
      symbol: <StopRail route={redLine} marker="small" />,
      title: 'A stop on the way',
      subtitle: 'Tap it to see your connections',
    },
    {
      symbol: <StopFacilities lines={['cta:Brn', 'cta:P'].map(getRoute)} />,
      title: 'Transfers',
      subtitle: 'One dot for each L line you can change to',
    },
    {
      symbol: <StopFacilities lines={[]} hasMetra />,
      title: 'Metra nearby',
      subtitle: 'You can change to Metra from this stop',
    },
    {
      symbol: <Icon icon={ArrowRightLeft} color="primary" />,
      title: 'Connections',
      subtitle: 'Colors count from when you reach the stop',
    },
    {
      symbol: <Icon icon={BellRing} color="primary" />,
      title: 'Stop alert',
      subtitle: 'Your phone alerts you as you pass this stop',
    },
  ];

  return [
    { title: 'Routes', symbols: routes },
    { title: 'Stops', symbols: stops },
    { title: 'Alerts', symbols: alerts },
    { title: 'On a trip', symbols: trips },
    { title: 'On the map', symbols: MAP_SYMBOLS },
    { title: 'Status', symbols: STATUS_SYMBOLS },
  ];
}
