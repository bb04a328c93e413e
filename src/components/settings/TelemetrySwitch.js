import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useDispatch, useSelector } from 'react-redux';
import { selectSettings, settingsChanged } from '../../store/boards/settingsSlice.js';
import SwitchRow from '../common/SwitchRow.js';

const TelemetrySwitch = () => {
  const dispatch = useDispatch();
  const isOn = useSelector((state) => selectSettings(state).telemetry);

  return (
    <SwitchRow
      icon={ChartColumn}
      title="Share anonymous usage"
      subtitle="Only counts of the features used"
      isOn={isOn}
      onChange={(telemetry) => dispatch(settingsChanged({ telemetry }))}
    />
  );
};

export default TelemetrySwitch;
