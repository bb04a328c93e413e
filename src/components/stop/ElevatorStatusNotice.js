import Accessibility from 'lucide-react-native/icons/accessibility';
import { getAgencyId } from '../../domain/agencies.js';
import Notice from '../common/Notice.js';

/** At a step-free station, warns that an outage would go unseen while useAlertFeed's `feed` is failing. */
const ElevatorStatusNotice = ({ stop, feed }) => {
  const isOutdated = feed.problem !== null || feed.outdatedAgencyIds.includes(getAgencyId(stop.id));
  if (stop.mode === 'bus' || !stop.stepFree || !isOutdated) return null;

  return <Notice tone="neutral" icon={Accessibility} title="Elevator status may be out of date." />;
};

export default ElevatorStatusNotice;
