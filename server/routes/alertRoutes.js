import { createHash } from 'node:crypto';
import express from 'express';

function encodeReport(report) {
  const body = Buffer.from(JSON.stringify(report));
  return { report, body, etag: `W/"${createHash('sha1').update(body).digest('base64url')}"` };
}

export function createAlertRoutes({ alertService }) {
  const router = express.Router();
  let encoded = null;

  // Every rider gets the same list, which changes rarely, so most polls end in a 304.
  router.get('/v1/alerts', (_request, response) => {
    const report = alertService.getReport();
    if (encoded?.report !== report) encoded = encodeReport(report);
    response
      .set({ 'Cache-Control': 'no-cache', ETag: encoded.etag })
      .type('json')
      .send(encoded.body);
  });

  return router;
}
