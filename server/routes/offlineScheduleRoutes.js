import { Router } from 'express';

export function createOfflineScheduleRoutes({ offlineScheduleService, requirePremium }) {
  return Router().get('/v1/offline-schedule', requirePremium, (_request, response) => {
    response.type('json').send(offlineScheduleService.getScheduleJson());
  });
}
