import { HttpError } from '../errors.js';
import { PurchaseRejectedError, StoreUnavailableError } from '../stores/storeErrors.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../timetable/serviceDates.js';
import { deriveRecoveryCode, hashCredential, normalizeCode } from './codes.js';

/** The age at which a status request asks the store again. */
const STATUS_MAX_AGE_MS = MINUTE_MS;

/** The age at which a premium route asks the store again, within the paid period. */
const ACCESS_MAX_AGE_MS = 6 * HOUR_MS;

/** How long past its expiry an active subscription holds while the store is unreachable. */
const OUTAGE_GRACE_MS = 3 * DAY_MS;

function toEntitlement(customerCode, record) {
  return {
    customerCode,
    tier: record.isActive ? 'premium' : 'free',
    store: record.store,
    willRenew: record.isActive && record.willRenew,
    expiresAt: record.expiresAt?.toISOString() ?? null,
    lastVerifiedAt: record.verifiedAt.toISOString(),
  };
}

/** Turns store purchases into recovery codes, and recovery codes into current entitlements. */
export function createEntitlementService({
  repository,
  storeVerifiers,
  attemptLimiter,
  secret,
  clock,
  logger,
}) {
  const hasExpired = ({ expiresAt }, graceMs = 0) => clock.now() >= Number(expiresAt) + graceMs;

  function saveRecord(code, record) {
    return repository.saveRecord(hashCredential(code), {
      ...record,
      isActive: record.isActive && !hasExpired(record),
      verifiedAt: new Date(clock.now()),
    });
  }

  async function registerPurchase({ store, purchaseToken }) {
    if (!secret || !storeVerifiers[store]) {
      const message = `The server has no credentials to verify ${store} purchases`;
      throw new HttpError(503, 'purchases_unavailable', message);
    }
    const subscription = await storeVerifiers[store].verifyPurchase(purchaseToken);
    const { reference, previousReference } = subscription;
    const knownRecord = await repository.findByReferences(store, [reference, previousReference]);
    const originalReference = knownRecord?.originalReference ?? reference;
    const code = deriveRecoveryCode(secret, { store, originalReference });
    const record = await saveRecord(code, { ...subscription, store, originalReference });
    return toEntitlement(code, record);
  }

  /** Asks the store again. Only its answer ends a subscription; an outage never does. */
  async function reverifyRecord(code, record) {
    let subscription;
    try {
      const verifier = storeVerifiers[record.store];
      if (!verifier) throw new StoreUnavailableError('the server has no credentials for it');
      subscription = await verifier.fetchSubscription(record.reference);
    } catch (error) {
      // Stores forget old purchases. Within a paid period, a rejection is more likely our mistake.
      if (error instanceof PurchaseRejectedError && hasExpired(record)) {
        return saveRecord(code, { ...record, isActive: false });
      }
      logger.warn({ store: record.store, reason: error.message }, 'Re-verification failed');
      if (record.isActive && hasExpired(record, OUTAGE_GRACE_MS)) throw error;
      return record;
    }
    return saveRecord(code, { ...record, ...subscription });
  }

  async function findEntitlement(typedCode, maxAgeMs) {
    const code = normalizeCode(typedCode);
    const record = await repository.findByCodeHash(hashCredential(code));
    if (!record) {
      throw new HttpError(401, 'recovery_code_invalid', 'No subscription has this recovery code');
    }
    const isInPaidPeriod = record.isActive && !hasExpired(record);
    const ageMs = clock.now() - record.verifiedAt;
    const isStale = ageMs >= (isInPaidPeriod ? maxAgeMs : STATUS_MAX_AGE_MS);
    return toEntitlement(code, isStale ? await reverifyRecord(code, record) : record);
  }

  const lookUpCode = ({ recoveryCode, clientAddress }, maxAgeMs) =>
    attemptLimiter.limitFailures({ scope: 'recoveryCode', clientAddress }, () =>
      findEntitlement(recoveryCode, maxAgeMs),
    );

  return {
    /** Verifies a purchase with its store and returns the entitlement. Idempotent. */
    confirmPurchase: ({ clientAddress, ...purchase }) =>
      attemptLimiter.limitFailures({ scope: 'purchase', clientAddress }, () =>
        registerPurchase(purchase),
      ),

    getEntitlement: (credentials) => lookUpCode(credentials, STATUS_MAX_AGE_MS),

    async assertPremium(credentials) {
      const { tier } = await lookUpCode(credentials, ACCESS_MAX_AGE_MS);
      if (tier !== 'premium') {
        throw new HttpError(403, 'premium_required', 'The subscription is not active');
      }
    },
  };
}
