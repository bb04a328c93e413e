import { Router } from 'express';

export function createOfflineScheduleRoutes({ offlineScheduleService, requirePremium }) {
  return Router().get('/v1/offline-schedule', requirePremium, (_request, response) => {
    const json = offlineScheduleService.getScheduleJson();
    // Compression removes Content-Length, and the app's progress bar needs a total.
    response.type('json').set('X-Uncompressed-Length', Buffer.byteLength(json)).send(json);
  });
}
