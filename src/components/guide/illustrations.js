import { EXAMPLE_STOPS } from '../../data/guide/examples.js';
import CatchLegend from '../board/CatchLegend.js';
import ExampleStopCard from './ExampleStopCard.js';
import ExampleTrip from './ExampleTrip.js';
import RailLineBadges from './RailLineBadges.js';
import TimeSourceLegend from './TimeSourceLegend.js';

/** The pictures that guide Markdown names as an image's address, drawn with the app's own components. */
export const ILLUSTRATIONS = {
  stopCard: <ExampleStopCard {...EXAMPLE_STOPS.rail} />,
  busStopCard: <ExampleStopCard {...EXAMPLE_STOPS.bus} />,
  metraCard: <ExampleStopCard {...EXAMPLE_STOPS.commuter} />,
  catchLegend: <CatchLegend />,
  timeSources: <TimeSourceLegend />,
  tripStops: <ExampleTrip />,
  railLines: <RailLineBadges />,
};
