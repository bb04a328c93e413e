import MapPin from 'lucide-react-native/icons/map-pin';
import Pointer from 'lucide-react-native/icons/pointer';
import Route from 'lucide-react-native/icons/route';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';

const RideSteps = () => (
  <Card isList>
    <ListRow icon={Pointer} title="Tap a time" subtitle="Any bus, L or Metra departure" />
    <ListRow icon={MapPin} title="Pick your stop" subtitle="Say where you’re getting off" />
    <ListRow icon={Route} title="Watch it move" subtitle="Stop by stop on a live map" />
  </Card>
);

export default RideSteps;
