import Chip from '../../src/components/common/Chip.js';
import ChipGroup from './ChipGroup.js';

/** One choice among `options`, an object that maps each value to its text. */
const ChoiceGroup = ({ options, value, onChange, ...groupProps }) => (
  <ChipGroup role="radiogroup" {...groupProps}>
    {Object.entries(options).map(([optionValue, text]) => (
      <Chip
        key={optionValue}
        role="radio"
        text={text}
        isSelected={optionValue === value}
        onPress={() => onChange(optionValue)}
      />
    ))}
  </ChipGroup>
);

export default ChoiceGroup;
