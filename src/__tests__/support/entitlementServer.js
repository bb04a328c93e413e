import { parseFakePurchaseToken } from '../../../dev/fakes/fakePurchase.js';
import { DAY_MS } from '../../config/constants.js';
import { createHttpError } from './testApi.js';

export const RECOVERY_CODE = '7K2M9QX4H3TVB8ND';

/**
 * Returns API `handlers` for one subscription, paid for 30 days, under RECOVERY_CODE. A test may
 * change its `entitlement`, or set `error` to fail every request.
 */
export function createEntitlementServer() {
  const server = {
    error: null,
    entitlement: {
      customerCode: RECOVERY_CODE,
      tier: 'premium',
      store: 'appStore',
      willRenew: true,
      expiresAt: new Date(Date.now() + 30 * DAY_MS).toISOString(),
      lastVerifiedAt: new Date().toISOString(),
    },
    handlers: {
      'POST /v1/entitlements': ({ body }) => {
        if (server.error) throw server.error;
        const { status } = parseFakePurchaseToken(body.purchaseToken);
        server.entitlement.tier = status === 'active' ? 'premium' : 'free';
        return { entitlement: server.entitlement };
      },
      'GET /v1/entitlements/current': ({ headers }) => {
        if (server.error) throw server.error;
        if (headers.Authorization !== `Bearer ${RECOVERY_CODE}`) {
          throw createHttpError(401, 'recovery_code_invalid');
        }
        return { entitlement: server.entitlement };
      },
    },
  };
  return server;
}
