import { useSelector } from 'react-redux';
import { describeSubscription, getSubscriptionState } from '../../domain/premium/entitlement.js';
import { selectEntitlement } from '../../store/premium/entitlementSlice.js';
import { useNow } from '../useNow.js';

/** Returns the subscription's `store`, its `state` and a one-line `summary` for the rider. */
export function useSubscription() {
  const entitlement = useSelector(selectEntitlement);
  const now = useNow();
  return {
    store: entitlement.store,
    state: getSubscriptionState(entitlement, now),
    summary: describeSubscription(entitlement, now),
  };
}
