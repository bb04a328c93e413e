import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { purchasePremium, refreshEntitlement } from '../../store/premium/billingThunks.js';
import { useBillingAction } from './useBillingAction.js';

/** The rider has paid or may have, so a check is offered instead of a second purchase. */
const isOpenOutcome = (outcome) => ['pending', 'unconfirmed'].includes(outcome);

/** Drives a purchase, and finds one that an earlier visit left open. */
export function usePurchase() {
  const dispatch = useDispatch();
  const action = useBillingAction();
  const [initialOutcome, setInitialOutcome] = useState(null);

  useEffect(() => {
    dispatch(refreshEntitlement()).then(
      (outcome) => isOpenOutcome(outcome) && setInitialOutcome(outcome),
    );
  }, [dispatch]);

  const outcome = action.outcome ?? initialOutcome;

  /** An open purchase stays open until the store or the server reports its outcome. */
  async function checkOpenPurchase() {
    const nextOutcome = await dispatch(refreshEntitlement());
    // While a payment is pending, "lapsed" describes the previous subscription.
    if (nextOutcome === 'lapsed' && outcome === 'unconfirmed') return nextOutcome;
    return ['confirmed', 'unconfirmed', 'rejected'].includes(nextOutcome) ? nextOutcome : outcome;
  }

  return {
    outcome,
    isBusy: action.isBusy,
    isPurchaseOpen: isOpenOutcome(outcome),
    purchasePlan: (planId) => action.runAction(purchasePremium(planId)),
    checkPurchase: () => action.runAction(checkOpenPurchase),
  };
}
