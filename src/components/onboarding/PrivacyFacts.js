import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import TelemetrySwitch from '../settings/TelemetrySwitch.js';

/** What the app does with location, and the telemetry disclosure with its switch. */
const PrivacyFacts = () => (
  <Card isList>
    <ListRow
      icon={LockKeyhole}
      title="It stays on your phone"
      subtitle="We ask for times by stop, never by location"
    />
    <ListRow
      icon={UserRoundX}
      title="No account, no ads"
      subtitle="Nothing identifies or tracks you"
    />
    <TelemetrySwitch />
  </Card>
);

export default PrivacyFacts;
