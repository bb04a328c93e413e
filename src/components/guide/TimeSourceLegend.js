import LegendRow from '../board/LegendRow.js';
import Card from '../common/Card.js';

const COMMON_EXAMPLES = [
  {
    title: 'Live',
    subtitle: 'Filled, with a signal mark: the vehicle is being tracked',
    minutes: 8,
  },
  {
    title: 'Scheduled',
    subtitle: 'Outlined: from the timetable',
    minutes: 19,
    departure: { realtime: false },
  },
];

const RARE_EXAMPLES = [
  {
    title: 'Not tracked',
    subtitle: 'Dashed: it should have started, and may not come',
    minutes: 12,
    departure: { untracked: true },
  },
  {
    title: 'Out of date',
    subtitle: 'Grey: not updated for over 2 minutes',
    minutes: 6,
    isStale: true,
  },
  {
    title: 'No color',
    subtitle: 'The stop is over an hour’s walk away',
    minutes: 14,
    status: 'neutral',
  },
  {
    title: 'Cancelled',
    subtitle: 'This trip will not run',
    minutes: 7,
    status: 'cancelled',
    departure: { cancelled: true },
  },
];

const TimeSourceLegend = ({ isComplete }) => (
  <Card isList>
    {[...COMMON_EXAMPLES, ...(isComplete ? RARE_EXAMPLES : [])].map((example) => (
      <LegendRow key={example.title} {...example} />
    ))}
  </Card>
);

export default TimeSourceLegend;
