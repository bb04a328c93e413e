import express from 'express';
import { z } from 'zod';
import { getBearerToken } from '../middleware/requirePremium.js';
import { validateRequest } from '../middleware/validateRequest.js';

const shareSchema = z.object({
  tripId: z.string().max(200),
  alightStopId: z.string().max(100),
  alightSequence: z.number().nonnegative(),
});

const getShareRequest = (request) => ({ code: request.params.code, clientAddress: request.ip });

export function createShareRoutes({ shareService, requirePremium }) {
  const router = express.Router();

  router.post(
    '/v1/shares',
    express.json({ limit: '1kb' }),
    validateRequest({ body: shareSchema }),
    requirePremium,
    async (_request, response) => {
      response.status(201).json(await shareService.createShare(response.locals.body));
    },
  );

  router.get('/v1/shares/:code', async (request, response) => {
    response.json(await shareService.getShare(getShareRequest(request)));
  });

  router.delete('/v1/shares/:code', async (request, response) => {
    await shareService.endShare({ ...getShareRequest(request), secret: getBearerToken(request) });
    response.status(204).end();
  });

  return router;
}
