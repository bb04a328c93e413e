import express from 'express';
import { z } from 'zod';
import { getRecoveryCredentials } from '../middleware/requirePremium.js';
import { validateRequest } from '../middleware/validateRequest.js';

const purchaseSchema = z.object({
  store: z.enum(['appStore', 'googlePlay']),
  // The token becomes a path segment of a store's URL, so it cannot start with a dot.
  purchaseToken: z.string().regex(/^[\w-][\x21-\x7e]*$/, 'expected a store purchase token'),
});

export function createEntitlementRoutes({ entitlementService }) {
  const router = express.Router();

  router.post(
    '/v1/entitlements',
    // An App Store transaction is about 6 kB with its certificate chain.
    express.json({ limit: '16kb' }),
    validateRequest({ body: purchaseSchema }),
    async (request, response) => {
      const purchase = { ...response.locals.body, clientAddress: request.ip };
      response.json({ entitlement: await entitlementService.confirmPurchase(purchase) });
    },
  );

  router.get('/v1/entitlements/current', async (request, response) => {
    const credentials = getRecoveryCredentials(request);
    response.json({ entitlement: await entitlementService.getEntitlement(credentials) });
  });

  return router;
}
