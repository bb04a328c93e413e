import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { AGENCY_NAMES } from '../../domain/agencies.js';
import { formatUpdateTime } from '../../domain/boards/departureText.js';
import { useNow } from '../../hooks/useNow.js';
import { formatList } from '../../utils/text.js';
import Notice from '../common/Notice.js';

/** Says why the stored alerts of useAlertFeed may be out of date. */
const AlertFeedNotice = ({ feed, style }) => {
  const now = useNow();

  if (feed.problem) {
    const isOffline = feed.problem === 'offline';
    return (
      <Notice
        icon={isOffline ? WifiOff : CloudOff}
        title={isOffline ? 'You’re offline.' : 'Couldn’t update alerts.'}
        message={`Last updated ${formatUpdateTime(feed.fetchedAt, now)}.`}
        actions={[{ label: 'Retry', onPress: feed.refresh }]}
        style={style}
      />
    );
  }
  if (feed.outdatedAgencyIds.length === 0) return null;

  const agencyNames = formatList(feed.outdatedAgencyIds.map((agencyId) => AGENCY_NAMES[agencyId]));
  return (
    <Notice
      icon={CloudOff}
      title={`${agencyNames} alerts aren’t updating.`}
      message="Some may be missing."
      style={style}
    />
  );
};

export default AlertFeedNotice;
