import CreditCard from 'lucide-react-native/icons/credit-card';
import { useDispatch } from 'react-redux';
import { BILLING_MESSAGES, STORES } from '../../config/premium.js';
import { useSubscription } from '../../hooks/premium/useSubscription.js';
import { useServices } from '../../hooks/useServices.js';
import { toastShown } from '../../store/appSlice.js';
import ListRow from '../common/ListRow.js';

const ManageSubscriptionRow = () => {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const store = useSubscription().store ?? billing.storeName;
  const storeName = STORES[store].name;

  const openManagement = () =>
    billing
      .openManagement()
      .catch(() => dispatch(toastShown({ message: BILLING_MESSAGES.storeUnavailable.title })));

  if (store !== billing.storeName) {
    return (
      <ListRow
        icon={CreditCard}
        title={`Billed through ${storeName}`}
        subtitle="Change or cancel it on the phone where you subscribed"
      />
    );
  }
  return (
    <ListRow
      icon={CreditCard}
      title="Manage subscription"
      subtitle={`Change or cancel it in ${storeName}`}
      onPress={openManagement}
    />
  );
};

export default ManageSubscriptionRow;
