import { STATUS_NAMES } from '../../domain/boards/departureText.js';
import Card from '../common/Card.js';
import LegendRow from './LegendRow.js';

const EXAMPLES = [
  { status: 'comfortable', minutes: 9, subtitle: 'You have time to spare' },
  { status: 'tight', minutes: 5, subtitle: 'Leave now to make it' },
  { status: 'tooLate', minutes: 2, subtitle: 'Aim for the next one' },
];

const CatchLegend = () => (
  <Card isList>
    {EXAMPLES.map((example) => (
      <LegendRow key={example.status} title={STATUS_NAMES[example.status]} {...example} />
    ))}
  </Card>
);

export default CatchLegend;
