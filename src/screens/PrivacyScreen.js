import ChartColumn from 'lucide-react-native/icons/chart-column';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share from 'lucide-react-native/icons/share';
import Signpost from 'lucide-react-native/icons/signpost';
import Smartphone from 'lucide-react-native/icons/smartphone';
import AppText from '../components/common/AppText.js';
import Card from '../components/common/Card.js';
import Screen from '../components/common/Screen.js';
import TelemetrySwitch from '../components/settings/TelemetrySwitch.js';
import TopicCard from '../components/settings/TopicCard.js';

const TOPICS = [
  {
    icon: MapPin,
    title: 'Your location stays here',
    text: 'Nearby stops and walk times are worked out on your phone. Your position is never sent to us or anyone else.',
  },
  {
    icon: Signpost,
    title: 'We don’t keep your stops',
    text: 'To get times, the app asks our server about stops and trips. We don’t save or log which ones, or your internet address.',
  },
  {
    icon: Smartphone,
    title: 'Your routine is yours',
    text: 'Favorites, alarms and settings are saved only on your phone. Deleting the app removes them.',
  },
  {
    icon: KeyRound,
    title: 'Premium needs no name',
    text: 'The store handles payment. We keep its reference for your subscription and the renewal date, but never your name, email or card.',
  },
  {
    icon: Share,
    title: 'A shared trip ends with the ride',
    text: 'A share holds the vehicle’s trip and the stop where you get off. It isn’t tied to you, and it’s deleted when the trip ends.',
  },
  {
    icon: ChartColumn,
    title: 'Usage counts are anonymous',
    text: 'We count how often each feature is used, as daily totals for all riders together. No identifier, stop, route or place goes with them.',
  },
];

const PrivacyScreen = () => (
  <Screen title="Privacy">
    <AppText color="secondaryText">Catch 312 has no accounts, no ads and no tracking.</AppText>
    {TOPICS.map((topic) => (
      <TopicCard key={topic.title} {...topic} />
    ))}
    <Card>
      <TelemetrySwitch />
    </Card>
  </Screen>
);

export default PrivacyScreen;
