import ChoiceGroup from './ChoiceGroup.js';
import { useFakeState } from './useFakeState.js';

/** Chooses one string field of a fake's state. */
const FakeChoice = ({ fake, field, onChanged, ...groupProps }) => {
  const value = useFakeState(fake)[field];

  function changeValue(nextValue) {
    fake.state.set({ [field]: nextValue });
    onChanged?.();
  }

  return <ChoiceGroup value={value} onChange={changeValue} {...groupProps} />;
};

export default FakeChoice;
