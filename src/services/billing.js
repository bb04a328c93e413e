import { REQUEST_TIMEOUT_MS } from '../config/constants.js';
import { createEntitlementClient } from './entitlementClient.js';

/**
 * @typedef {object} BillingResult
 * @property {string} outcome One of:
 * - from the server: confirmed, lapsed, rejected, invalidCode, tooManyAttempts, unreachable
 * - from the store: cancelled, declined, pending, noSubscription, storeUnavailable
 * - unconfirmed: the store has a purchase that the server has not confirmed yet
 * @property {object} [entitlement] The server's answer, when it replaces this phone's entitlement.
 */

/** For store calls that show no sheet. One that shows a sheet takes as long as the rider does. */
async function rejectAfterTimeout(promise) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const error = new Error(`The store did not answer within ${REQUEST_TIMEOUT_MS} ms`);
    timer = setTimeout(reject, REQUEST_TIMEOUT_MS, error);
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * The Billing interface: it sells through `storeClient`, and has the server confirm each purchase.
 * `purchase`, `restore` and `status` resolve to a BillingResult and never reject.
 */
export function createBilling({ storeClient, api, secureStorage }) {
  const entitlementClient = createEntitlementClient({ api, secureStorage });

  /** A transaction stays unfinished until the server has recorded it, so the store offers it again. */
  async function confirmPurchase({ purchaseToken, isPending, isFinished, finish }) {
    if (isPending) return { outcome: 'pending' };
    const result = await entitlementClient.submitPurchase({
      store: storeClient.name,
      purchaseToken,
    });
    if (result.outcome === 'rejected') return result;
    if (!['confirmed', 'lapsed'].includes(result.outcome)) return { outcome: 'unconfirmed' };
    // The entitlement stands if this fails; the next status check finishes the transaction.
    if (!isFinished) await rejectAfterTimeout(finish()).catch(() => {});
    return result;
  }

  /** Returns the confirmed result if there is one, else the last, or null without purchases. */
  async function confirmPurchases(purchases) {
    const results = await Promise.all(purchases.map(confirmPurchase));
    return results.findLast(({ outcome }) => outcome === 'confirmed') ?? results.at(-1) ?? null;
  }

  async function restoreFromStore() {
    // The sync fails when the rider dismisses its sign-in, but the phone may list the purchase anyway.
    const isSynced = await storeClient.syncPurchases().then(
      () => true,
      () => false,
    );
    const purchases = await rejectAfterTimeout(storeClient.listPurchases()).catch(() => null);
    if (purchases?.length > 0) return confirmPurchases(purchases);
    return { outcome: isSynced && purchases ? 'noSubscription' : 'storeUnavailable' };
  }

  return {
    storeName: storeClient.name,

    /** Resolves to [{ planId, price, period: { count, unit } }], or rejects. */
    getOffers: () => rejectAfterTimeout(storeClient.getOffers()),

    async purchase(planId) {
      const { purchase, outcome } = await storeClient.requestPurchase(planId);
      if (purchase) return confirmPurchase(purchase);
      return outcome === 'alreadyOwned' ? restoreFromStore() : { outcome };
    },

    /** Restores by recovery code or, without one, from the phone's store account. */
    restore: (code) => (code ? entitlementClient.submitCode(code) : restoreFromStore()),

    /** Resumes unfinished purchases, and finds a subscription after a reinstall. */
    async status() {
      const purchases = await rejectAfterTimeout(storeClient.listPurchases()).catch(() => []);
      const codeResult = await entitlementClient.checkStoredCode();
      if (codeResult.outcome === 'confirmed') {
        const purchaseResult = await confirmPurchases(purchases.filter((item) => !item.isFinished));
        return purchaseResult?.outcome === 'confirmed' ? purchaseResult : codeResult;
      }
      return { ...codeResult, ...(await confirmPurchases(purchases)) };
    },

    /** Calls listener(result) when the store reports a change that no request asked for. */
    subscribe: (listener) =>
      storeClient.subscribe(async (purchase) => listener(await confirmPurchase(purchase))),

    getRecoveryCode: entitlementClient.getRecoveryCode,

    openManagement: storeClient.openManagement,
  };
}
