import { SignJWT, decodeJwt } from 'jose';
import { z } from 'zod';
import { isSignedByAppStore } from './appStoreSignature.js';
import { parseStoreResponse, requestStore } from './requestStore.js';
import { PurchaseRejectedError, StoreUnavailableError } from './storeErrors.js';

const TOKEN_LIFETIME_SECONDS = 300;
const STATUS_ACTIVE = 1;
const STATUS_BILLING_GRACE_PERIOD = 4;
const AUTO_RENEW_ON = 1;

/** Invalid transaction id, and account, original transaction or transaction not found. */
const UNKNOWN_PURCHASE_ERROR_CODES = [4000006, 4040001, 4040005, 4040010];

/** A JWS, parsed to `{ jws, ...payload }`. The signature is not checked. */
const defineJwsSchema = (payloadShape) =>
  z
    .string()
    .transform((jws) => {
      try {
        return { ...decodeJwt(jws), jws };
      } catch {
        return null;
      }
    })
    .pipe(z.object({ ...payloadShape, jws: z.string() }));

const purchaseSchema = defineJwsSchema({
  originalTransactionId: z.string().regex(/^\d+$/),
  bundleId: z.string(),
  expiresDate: z.number(),
  // App Review and TestFlight buy in the sandbox, against the production server.
  environment: z.enum(['Production', 'Sandbox']),
});

const lastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.number(),
  signedTransactionInfo: defineJwsSchema({
    bundleId: z.string(),
    productId: z.string(),
    expiresDate: z.number(),
  }),
  signedRenewalInfo: defineJwsSchema({
    autoRenewStatus: z.number(),
    gracePeriodExpiresDate: z.number().optional(),
  }),
});

const statusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(lastTransactionSchema) })),
});

function toSubscription(reference, { status, signedTransactionInfo, signedRenewalInfo }) {
  const isInGracePeriod = status === STATUS_BILLING_GRACE_PERIOD;
  const gracePeriodEnd = isInGracePeriod ? signedRenewalInfo.gracePeriodExpiresDate : undefined;
  return {
    reference,
    previousReference: null,
    isActive: status === STATUS_ACTIVE || isInGracePeriod,
    willRenew: signedRenewalInfo.autoRenewStatus === AUTO_RENEW_ON,
    expiresAt: new Date(gracePeriodEnd ?? signedTransactionInfo.expiresDate),
  };
}

/**
 * Verifies purchases with Get All Subscription Statuses of the App Store Server API. A reference is
 * `<environment>:<originalTransactionId>`, and `baseUrls` has one URL for each environment.
 */
export function createAppStoreVerifier({
  appId,
  productId,
  issuerId,
  keyId,
  privateKey,
  baseUrls,
  clock,
  timeoutMs,
}) {
  function createBearerToken() {
    const nowSeconds = Math.floor(clock.now() / 1000);
    return new SignJWT({ bid: appId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + TOKEN_LIFETIME_SECONDS)
      .sign(privateKey);
  }

  async function fetchLastTransaction(reference) {
    const [environment, originalTransactionId] = reference.split(':');
    const response = await requestStore(
      `${baseUrls[environment]}/inApps/v1/subscriptions/${originalTransactionId}`,
      { headers: { Authorization: `Bearer ${await createBearerToken()}` }, timeoutMs },
    );
    if (UNKNOWN_PURCHASE_ERROR_CODES.includes(response.body?.errorCode)) {
      throw new PurchaseRejectedError('the App Store does not know the transaction');
    }
    const lastTransaction = parseStoreResponse(statusResponseSchema, response)
      .data.flatMap((group) => group.lastTransactions)
      .find((item) => item.originalTransactionId === originalTransactionId);
    const transaction = lastTransaction?.signedTransactionInfo;
    if (transaction?.bundleId !== appId || transaction.productId !== productId) {
      throw new PurchaseRejectedError(`it is not a subscription to ${productId} in ${appId}`);
    }
    return lastTransaction;
  }

  async function fetchSubscription(reference) {
    return toSubscription(reference, await fetchLastTransaction(reference));
  }

  async function verifyPurchase(purchaseToken) {
    const { data: purchase } = purchaseSchema.safeParse(purchaseToken);
    if (!purchase) throw new PurchaseRejectedError('purchaseToken is not a signed transaction');
    if (purchase.bundleId !== appId) throw new PurchaseRejectedError(`it was not made in ${appId}`);

    const reference = `${purchase.environment}:${purchase.originalTransactionId}`;
    const lastTransaction = await fetchLastTransaction(reference);
    if (!(await isSignedByAppStore(purchaseToken, lastTransaction.signedTransactionInfo.jws))) {
      throw new PurchaseRejectedError('purchaseToken is not signed by the App Store');
    }
    const subscription = toSubscription(reference, lastTransaction);
    // Otherwise a rider who has just paid again would be told that the subscription has ended.
    if (!subscription.isActive && purchase.expiresDate > subscription.expiresAt) {
      throw new StoreUnavailableError('its status predates the purchase');
    }
    return subscription;
  }

  return { verifyPurchase, fetchSubscription };
}
