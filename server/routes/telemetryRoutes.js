import express from 'express';
import { z } from 'zod';
import { validateRequest } from '../middleware/validateRequest.js';
import { TELEMETRY_EVENT_NAMES } from '../services/telemetryService.js';

const MAX_EVENT_COUNT = 1000;

const batchSchema = z.strictObject({
  counts: z.partialRecord(z.enum(TELEMETRY_EVENT_NAMES), z.int().min(1).max(MAX_EVENT_COUNT)),
});

export function createTelemetryRoutes({ telemetryService }) {
  const router = express.Router();

  router.post(
    '/v1/telemetry',
    express.json({ limit: '2kb' }),
    validateRequest({ body: batchSchema }),
    async (_request, response) => {
      await telemetryService.recordCounts(response.locals.body.counts);
      response.status(204).end();
    },
  );

  return router;
}
