import SwitchRow from '../../src/components/common/SwitchRow.js';
import { useFakeState } from './useFakeState.js';

/** Switches one field of a fake's state between `onValue` and `offValue`. */
const FakeSwitch = ({ fake, field, onValue = true, offValue = false, onChanged, ...rowProps }) => {
  const isOn = useFakeState(fake)[field] === onValue;

  function changeValue(isNowOn) {
    fake.state.set({ [field]: isNowOn ? onValue : offValue });
    onChanged?.();
  }

  return <SwitchRow isOn={isOn} onChange={changeValue} {...rowProps} />;
};

export default FakeSwitch;
