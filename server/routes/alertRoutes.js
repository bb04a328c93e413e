import { createHash } from 'node:crypto';
import express from 'express';

export function createAlertRoutes({ alertService }) {
  const router = express.Router();

  // Every rider gets the same list, which changes rarely, so most polls end in a 304.
  router.get('/v1/alerts', (_request, response) => {
    const body = JSON.stringify({
      alerts: alertService.getAlerts(),
      feedStatuses: alertService.getFeedStatuses(),
    });
    const digest = createHash('sha1').update(body).digest('base64url');
    response
      .set({ 'Cache-Control': 'no-cache', ETag: `W/"${digest}"` })
      .type('json')
      .send(body);
  });

  return router;
}
