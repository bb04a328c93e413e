import { useState } from 'react';
import { useDispatch } from 'react-redux';

/** Tracks billing thunks: `runAction(thunk)` dispatches one, and `outcome` is the latest result. */
export function useBillingAction() {
  const dispatch = useDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState(null);

  async function runAction(thunk) {
    setIsBusy(true);
    const nextOutcome = await dispatch(thunk);
    setOutcome(nextOutcome);
    setIsBusy(false);
    return nextOutcome;
  }

  return { outcome, isBusy, runAction };
}
