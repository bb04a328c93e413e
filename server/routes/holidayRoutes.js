import { Router } from 'express';

export function createHolidayRoutes({ holidayService }) {
  return Router().get('/v1/holiday-vehicles', (_request, response) => {
    response.json(holidayService.getVehicles());
  });
}
