import MapPin from 'lucide-react-native/icons/map-pin';
import Pointer from 'lucide-react-native/icons/pointer';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import RideIllustration from './RideIllustration.js';

const RideSteps = () => (
  <Card isList>
    <RideIllustration />
    <ListRow icon={Pointer} title="Tap a time" subtitle="Any bus, L or Metra departure" />
    <ListRow icon={MapPin} title="Pick your stop" subtitle="Say where you’re getting off" />
  </Card>
);

export default RideSteps;
