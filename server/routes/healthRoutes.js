import { Router } from 'express';

export function createHealthRoutes({ healthService }) {
  return Router().get('/health', (_request, response) => {
    const health = healthService.getHealth();
    response.status(health.status === 'unavailable' ? 503 : 200).json(health);
  });
}
