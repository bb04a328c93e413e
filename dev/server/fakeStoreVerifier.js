import { PurchaseRejectedError, StoreUnavailableError } from '../../server/stores/storeErrors.js';
import { DAY_MS } from '../../server/timetable/serviceDates.js';
import { parseFakePurchaseToken } from '../fakes/fakePurchase.js';

export const DEV_RECOVERY_CODE_SECRET = 'development-only-recovery-code-secret';

const BILLING_PERIOD_MS = 30 * DAY_MS;

/** Returns `storeVerifiers` that accept the tokens of `createFakePurchase`. */
export function createFakeStoreVerifiers({ clock }) {
  const subscriptions = new Map();

  const verifier = {
    async verifyPurchase(purchaseToken) {
      const purchase = parseFakePurchaseToken(purchaseToken);
      if (!purchase) throw new PurchaseRejectedError('purchaseToken is not a fake purchase');

      const reference = purchase.subscriptionId;
      const isActive = purchase.status === 'active';
      if (subscriptions.get(reference)?.isActive !== isActive) {
        subscriptions.set(reference, {
          reference,
          previousReference: null,
          isActive,
          willRenew: isActive,
          expiresAt: new Date(clock.now() + (isActive ? BILLING_PERIOD_MS : 0)),
        });
      }
      return subscriptions.get(reference);
    },

    async fetchSubscription(reference) {
      // Reported as an outage, so a subscription in the database survives a dev server restart.
      if (!subscriptions.has(reference)) {
        throw new StoreUnavailableError('the fake purchase predates this process');
      }
      return subscriptions.get(reference);
    },
  };

  return { appStore: verifier, googlePlay: verifier };
}
