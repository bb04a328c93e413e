import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, settingsChanged } from '../../store/boards/settingsSlice.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import SwitchRow from '../common/SwitchRow.js';

/** What the app does with location, and the telemetry disclosure with its switch. */
const PrivacyFacts = () => {
  const dispatch = useDispatch();
  const { telemetry } = useSelector(selectSettings);

  return (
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
      <SwitchRow
        icon={ChartNoAxesColumn}
        title="Share anonymous usage"
        subtitle="Only counts of the features used"
        isOn={telemetry}
        onChange={(isOn) => dispatch(settingsChanged({ telemetry: isOn }))}
      />
    </Card>
  );
};

export default PrivacyFacts;
