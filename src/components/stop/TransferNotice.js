import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useNow } from '../../hooks/useNow.js';
import { useStopCatalog } from '../../hooks/useStopCatalog.js';
import { formatClockTime } from '../../utils/chicagoTime.js';
import Notice from '../common/Notice.js';

/** Says that the colors count from the rider's arrival, given as { fromStopId, arrivesAt }. */
const TransferNotice = ({ transfer: { fromStopId, arrivesAt } }) => {
  const stopName = useStopCatalog().getStop(fromStopId)?.name ?? 'your stop';
  const hasArrived = Date.parse(arrivesAt) <= useNow();

  return (
    <Notice
      icon={ArrowRightLeft}
      title={
        hasArrived
          ? `Connections from ${stopName}.`
          : `You reach ${stopName} at ${formatClockTime(arrivesAt)}.`
      }
      message="Colors show which connections you’ll make."
    />
  );
};

export default TransferNotice;
