import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Download from 'lucide-react-native/icons/download';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import { PREMIUM_FAVORITE_LIMIT } from '../../domain/favorites.js';

/** `id` is the Premium route's `feature` parameter, and `headline` answers a tap on the locked feature. */
export const PREMIUM_FEATURES = [
  {
    id: 'alarms',
    icon: AlarmClock,
    title: 'Departure alarms',
    description: 'Know when to leave, even when it runs late',
    headline: 'Set departure alarms with Premium',
  },
  {
    id: 'stopAlert',
    icon: BellRing,
    title: 'Stop alert',
    description: 'A nudge before your stop, underground too',
    headline: 'Get an alert before your stop with Premium',
  },
  {
    id: 'widgets',
    icon: LayoutGrid,
    title: 'Home screen widgets',
    description: 'Your next departures at a glance',
    headline: 'Add home screen widgets with Premium',
  },
  {
    id: 'lockScreen',
    icon: Smartphone,
    title: 'Trip on your lock screen',
    description: 'Stops left and arrival time, no unlocking',
    headline: 'See your trip on the lock screen with Premium',
  },
  {
    id: 'favorites',
    icon: Star,
    title: `Up to ${PREMIUM_FAVORITE_LIMIT} favorites`,
    description: 'Room for every stop in your week',
    headline: `Keep up to ${PREMIUM_FAVORITE_LIMIT} favorites with Premium`,
  },
  {
    id: 'sharing',
    icon: Share,
    title: 'Trip sharing',
    description: 'Let someone follow your ride to your stop',
    headline: 'Share your trip with Premium',
  },
  {
    id: 'offlineSchedule',
    icon: Download,
    title: 'Offline L schedules',
    description: 'Train times with no signal',
    headline: 'Get offline L schedules with Premium',
  },
];
