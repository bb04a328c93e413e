import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useDispatch } from 'react-redux';
import { BILLING_MESSAGES } from '../../config/premium.js';
import { useBillingAction } from '../../hooks/premium/useBillingAction.js';
import { useSubscription } from '../../hooks/premium/useSubscription.js';
import { toastShown } from '../../store/appSlice.js';
import { refreshEntitlement } from '../../store/premium/billingThunks.js';
import Notice from '../common/Notice.js';

/** Explains a lapse, or a renewal that the server has not confirmed. Otherwise it draws nothing. */
const SubscriptionNotice = () => {
  const dispatch = useDispatch();
  const { state } = useSubscription();
  const { isBusy, runAction } = useBillingAction();

  async function checkRenewal() {
    if (isBusy) return;
    const outcome = await runAction(refreshEntitlement());
    if (['confirmed', 'lapsed'].includes(outcome)) return;
    dispatch(toastShown({ message: BILLING_MESSAGES.unreachable.title }));
  }

  if (state === 'lapsed') {
    return (
      <Notice
        tone="warning"
        icon={CircleAlert}
        title="Your subscription has ended."
        message="Your favorites and alarms are saved for when you come back."
      />
    );
  }
  if (state !== 'grace' && state !== 'unconfirmed') return null;
  return (
    <Notice
      tone="warning"
      icon={CircleAlert}
      title="We couldn’t confirm your renewal."
      message="Connect to the internet to keep Premium on."
      actions={[{ label: isBusy ? 'Checking…' : 'Try again', onPress: checkRenewal }]}
    />
  );
};

export default SubscriptionNotice;
