import CalendarX from 'lucide-react-native/icons/calendar-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Moon from 'lucide-react-native/icons/moon';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import IconTile from '../common/IconTile.js';
import DotSymbol from './DotSymbol.js';

export const STATUS_SYMBOLS = [
  {
    symbol: <DotSymbol size={10} fill="live" />,
    title: 'Up to date',
    subtitle: 'The board is getting live times',
  },
  {
    symbol: <IconTile icon={Moon} tone="neutral" />,
    title: 'No departures',
    subtitle: 'Nothing leaves in the next 60 minutes',
  },
  {
    symbol: <IconTile icon={WifiOff} />,
    title: 'Offline',
    subtitle: 'You are seeing the last saved times',
  },
  {
    symbol: <IconTile icon={RadioTower} />,
    title: 'Live times unavailable',
    subtitle: 'The agency’s tracking is down, so times are scheduled',
  },
  {
    symbol: <IconTile icon={CloudOff} tone="warning" />,
    title: 'Can’t update',
    subtitle: 'The app keeps trying to reach our service',
  },
  {
    symbol: <IconTile icon={CalendarX} tone="warning" />,
    title: 'No timetable',
    subtitle: 'The schedule is missing or has expired',
  },
  {
    symbol: <IconTile icon={SatelliteDish} tone="warning" />,
    title: 'Lost track',
    subtitle: 'No word from your vehicle for 5 minutes',
  },
  {
    symbol: <IconTile icon={LocateOff} />,
    title: 'Location unsure',
    subtitle: 'It’s off, approximate or out of date',
  },
];
