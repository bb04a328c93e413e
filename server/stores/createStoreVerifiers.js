import { createAppStoreVerifier } from './appStoreVerifier.js';
import { createGooglePlayVerifier } from './googlePlayVerifier.js';

/**
 * @typedef {object} Subscription A store's current answer about one subscription.
 * @property {string} reference Identifies the subscription in `fetchSubscription`.
 * @property {string | null} previousReference The subscription that this one replaces.
 * @property {boolean} isActive False after a lapse or a refund.
 * @property {boolean} willRenew
 * @property {Date | null} expiresAt
 */

/**
 * Returns a verifier, by store name, for each store that has credentials. A verifier's
 * `verifyPurchase(purchaseToken)` and `fetchSubscription(reference)` resolve to a Subscription, or
 * reject with a PurchaseRejectedError or a StoreUnavailableError.
 */
export function createStoreVerifiers({ appId, productId, appStore, googlePlay }, clock) {
  const options = { appId, productId, clock };
  return {
    appStore: appStore && createAppStoreVerifier({ ...options, ...appStore }),
    googlePlay: googlePlay && createGooglePlayVerifier({ ...options, ...googlePlay }),
  };
}
