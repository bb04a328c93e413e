import { createHmac, randomBytes } from 'node:crypto';
import { ipKeyGenerator } from 'express-rate-limit';
import { HttpError } from '../errors.js';
import { MINUTE_MS } from '../timetable/serviceDates.js';

/** Every viewer of a share ends on share_not_found, and a carrier puts many behind one address. */
export const MAX_FAILURES_BY_SCOPE = { recoveryCode: 20, purchase: 20, shareCode: 100 };
export const FAILURE_WINDOW_MS = 15 * MINUTE_MS;

/** A wrong recovery code, a wrong share code and a rejected purchase. */
const FAILURE_CODES = ['recovery_code_invalid', 'share_not_found', 'purchase_rejected'];

/**
 * Limits guessing. Failures are counted in PostgreSQL, so the limit holds across replicas. A row's
 * key is an HMAC of the address and the window: it reveals no address and links no two windows.
 * Without `secret` no code can exist, and a key of this process is sufficient.
 */
export function createAttemptLimiter({ repository, secret, clock }) {
  const hmacKey = secret ?? randomBytes(32);

  /** Returns the result of `attempt`, unless `clientAddress` has too many failures in `scope`. */
  async function limitFailures({ scope, clientAddress }, attempt) {
    const windowEnd = (Math.floor(clock.now() / FAILURE_WINDOW_MS) + 1) * FAILURE_WINDOW_MS;
    const clientHash = createHmac('sha256', hmacKey)
      .update(`attempts:${scope}:${windowEnd}:${ipKeyGenerator(clientAddress)}`)
      .digest();
    const maxFailureCount = MAX_FAILURES_BY_SCOPE[scope];

    function assertBelowLimit(earlierFailureCount) {
      if (earlierFailureCount < maxFailureCount) return;
      const retryMinutes = Math.ceil((windowEnd - clock.now()) / MINUTE_MS);
      const message = `${maxFailureCount} attempts failed; retry in ${retryMinutes} min`;
      throw new HttpError(429, 'too_many_attempts', message);
    }

    assertBelowLimit(await repository.getFailureCount(clientHash));
    // Concurrent attempts all pass the check above, so each is checked again before it is answered.
    const result = await attempt().catch(async (error) => {
      if (FAILURE_CODES.includes(error.code)) {
        assertBelowLimit((await repository.addFailure(clientHash, new Date(windowEnd))) - 1);
      }
      throw error;
    });
    assertBelowLimit(await repository.getFailureCount(clientHash));
    return result;
  }

  return {
    limitFailures,
    deleteExpiredFailures: () => repository.deleteExpired(new Date(clock.now())),
  };
}
