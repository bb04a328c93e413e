import ListRow from './ListRow.js';
import Toggle from './Toggle.js';

/** A list row that is one switch, so its whole width is the target. */
const SwitchRow = ({ isOn, onChange, ...rowProps }) => (
  <ListRow
    role="switch"
    aria-checked={isOn}
    trailing={<Toggle isOn={isOn} />}
    onPress={() => onChange(!isOn)}
    {...rowProps}
  />
);

export default SwitchRow;
