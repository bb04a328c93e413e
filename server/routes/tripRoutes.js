import { Router } from 'express';
import { z } from 'zod';
import { validateRequest } from '../middleware/validateRequest.js';
import { sendGzippedJson } from './sendGzippedJson.js';

const MAX_TRIP_ID_LENGTH = 200;

const validateTripId = validateRequest({
  params: z.object({
    tripId: z.string().max(MAX_TRIP_ID_LENGTH, `is longer than ${MAX_TRIP_ID_LENGTH} characters`),
  }),
});

export function createTripRoutes({ tripService }) {
  return Router()
    .get('/v1/trips/:tripId/stop-times', validateTripId, (request, response) => {
      sendGzippedJson(request, response, tripService.getStopTimes(response.locals.params.tripId));
    })
    .get('/v1/trips/:tripId/vehicle', validateTripId, (_request, response) => {
      response.json(tripService.getVehicle(response.locals.params.tripId));
    });
}
