import { z } from 'zod';
import { RECOVERY_CODE_KEY } from '../config/constants.js';
import { entitlementSchema } from '../domain/premium/entitlement.js';

const responseSchema = z.object({
  entitlement: entitlementSchema.extend({ customerCode: z.string() }),
});

/** Any other failure is 'unreachable', and worth a retry. */
const OUTCOMES_BY_ERROR_CODE = {
  purchase_rejected: 'rejected',
  recovery_code_invalid: 'invalidCode',
  too_many_attempts: 'tooManyAttempts',
};

/** Asks the server for entitlements, and keeps the recovery code. Resolves to BillingResults. */
export function createEntitlementClient({ api, secureStorage }) {
  let previousRequest = Promise.resolve();

  const getRecoveryCode = () => secureStorage.getItem(RECOVERY_CODE_KEY);

  async function requestEntitlement(config) {
    const response = await api.request(config);
    const { customerCode, ...entitlement } = responseSchema.parse(response.data).entitlement;
    const isStoredCode = customerCode === (await getRecoveryCode());
    if (entitlement.tier === 'free') {
      // The lapse of some other subscription says nothing about this phone's.
      return isStoredCode ? { outcome: 'lapsed', entitlement } : { outcome: 'lapsed' };
    }
    if (!isStoredCode) await secureStorage.setItem(RECOVERY_CODE_KEY, customerCode);
    return { outcome: 'confirmed', entitlement };
  }

  /** Runs requests one at a time, so that each sees the code that the previous one stored. */
  function enqueueRequest(sendRequest) {
    previousRequest = previousRequest.then(sendRequest).catch((error) => ({
      outcome: OUTCOMES_BY_ERROR_CODE[error.response?.data?.error?.code] ?? 'unreachable',
    }));
    return previousRequest;
  }

  const requestByCode = (code) =>
    requestEntitlement({
      url: '/v1/entitlements/current',
      headers: { Authorization: `Bearer ${code}` },
    });

  return {
    getRecoveryCode,

    submitPurchase: (data) =>
      enqueueRequest(() => requestEntitlement({ method: 'post', url: '/v1/entitlements', data })),

    submitCode: (code) => enqueueRequest(() => requestByCode(code)),

    checkStoredCode: () =>
      enqueueRequest(async () => {
        const code = await getRecoveryCode();
        return code ? requestByCode(code) : { outcome: 'noSubscription' };
      }),
  };
}
