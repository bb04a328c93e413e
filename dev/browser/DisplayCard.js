import Card from '../../src/components/common/Card.js';
import SegmentedControl from '../../src/components/common/SegmentedControl.js';
import { PHONE_SIZES } from './phoneSizes.js';

const CONTROLS = {
  colorScheme: {
    label: 'Appearance',
    options: [
      { value: 'light', text: 'Light' },
      { value: 'dark', text: 'Dark' },
    ],
  },
  fontScale: {
    label: 'Text size',
    options: [1, 1.5, 2].map((value) => ({ value, text: `${value * 100}% text` })),
  },
  sizeName: {
    label: 'Screen size',
    options: Object.entries(PHONE_SIZES).map(([value, { width, height }]) => ({
      value,
      text: `${width} × ${height}`,
    })),
  },
};

const DisplayCard = ({ display, onChange }) => (
  <Card isPadded>
    {Object.entries(CONTROLS).map(([field, controlProps]) => (
      <SegmentedControl
        key={field}
        value={display[field]}
        onChange={(value) => onChange({ ...display, [field]: value })}
        {...controlProps}
      />
    ))}
  </Card>
);

export default DisplayCard;
