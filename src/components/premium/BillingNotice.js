import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { BILLING_MESSAGES } from '../../config/premium.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import Notice from '../common/Notice.js';

/** Explains an outcome of Billing, or draws nothing when it needs no explanation. */
const BillingNotice = ({ outcome }) => {
  const notice = BILLING_MESSAGES[outcome];
  useAnnouncement(notice && `${notice.title} ${notice.message}`);

  if (!notice) return null;
  return <Notice icon={notice.tone === 'info' ? Info : CircleAlert} {...notice} />;
};

export default BillingNotice;
