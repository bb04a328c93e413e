import { SignJWT } from 'jose';
import { z } from 'zod';
import { parseStoreResponse, requestStore } from './requestStore.js';
import { PurchaseRejectedError, StoreUnavailableError } from './storeErrors.js';

const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const ASSERTION_LIFETIME_SECONDS = 300;
const TOKEN_EXPIRY_MARGIN_SECONDS = 60;

/** A malformed or another app's token, an unknown token, and one that expired 60 days ago. */
const UNKNOWN_PURCHASE_STATUSES = [400, 404, 410];

/** CANCELED means that renewal is off; access lasts until expiryTime. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

const subscriptionPurchaseSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().nullish(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      // Absent while the first payment is pending.
      expiryTime: z.coerce.date().nullish(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).nullish(),
    }),
  ),
});

/**
 * Verifies purchases with purchases.subscriptionsv2.get of the Play Developer API, as a service
 * account. A reference is the purchase token.
 */
export function createGooglePlayVerifier({
  appId,
  productId,
  clientEmail,
  privateKey,
  apiUrl,
  tokenUrl,
  clock,
  timeoutMs,
}) {
  let cachedToken = null;

  async function getAccessToken() {
    const nowSeconds = Math.floor(clock.now() / 1000);
    if (cachedToken?.refreshAtSeconds > nowSeconds) return cachedToken.value;

    const assertion = await new SignJWT({ scope: OAUTH_SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + ASSERTION_LIFETIME_SECONDS)
      .sign(privateKey);
    const response = await requestStore(tokenUrl, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
      timeoutMs,
    });
    const token = parseStoreResponse(tokenResponseSchema, response);
    cachedToken = {
      value: token.access_token,
      refreshAtSeconds: nowSeconds + token.expires_in - TOKEN_EXPIRY_MARGIN_SECONDS,
    };
    return cachedToken.value;
  }

  async function fetchSubscription(purchaseToken) {
    // The package name in the path makes Google refuse another app's token.
    const path = `applications/${appId}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
    const response = await requestStore(`${apiUrl}/androidpublisher/v3/${path}`, {
      headers: { Authorization: `Bearer ${await getAccessToken()}` },
      timeoutMs,
    });
    if (response.status === 401) cachedToken = null;
    if (UNKNOWN_PURCHASE_STATUSES.includes(response.status)) {
      throw new PurchaseRejectedError(`Google Play does not know purchaseToken in ${appId}`);
    }
    const purchase = parseStoreResponse(subscriptionPurchaseSchema, response);
    const lineItem = purchase.lineItems.find((item) => item.productId === productId);
    if (!lineItem) throw new PurchaseRejectedError(`it is not a subscription to ${productId}`);

    // The app sends only paid purchases, and would take an inactive answer for a lapse.
    if (purchase.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
      throw new StoreUnavailableError('it has not recorded the first payment yet');
    }

    const expiresAt = lineItem.expiryTime ?? null;
    return {
      reference: purchaseToken,
      previousReference: purchase.linkedPurchaseToken ?? null,
      isActive: ENTITLED_STATES.includes(purchase.subscriptionState) && expiresAt !== null,
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      expiresAt,
    };
  }

  return { verifyPurchase: fetchSubscription, fetchSubscription };
}
