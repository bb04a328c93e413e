import { Router } from 'express';
import { z } from 'zod';
import { validateRequest } from '../middleware/validateRequest.js';
import { DAY_MS, MINUTE_MS } from '../timetable/serviceDates.js';
import { sendGzippedJson } from './sendGzippedJson.js';

const MAX_STOP_IDS = 40;
const MAX_STOP_ID_LENGTH = 64;
const MAX_PAST_MS = 15 * MINUTE_MS;
const MAX_FUTURE_MS = 8 * DAY_MS;
/** Allows for a request's transit time and a phone's clock error. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

const stopIdsSchema = z
  .string('is required once, as a comma-separated list')
  .transform((text) => [...new Set(text.split(',').map((stopId) => stopId.trim()))].filter(Boolean))
  .refine((stopIds) => stopIds.length > 0, 'is empty')
  .refine((stopIds) => stopIds.length <= MAX_STOP_IDS, {
    error: ({ input }) => `has ${input.length} entries; the maximum is ${MAX_STOP_IDS}`,
  })
  .refine(
    (stopIds) => stopIds.every((stopId) => stopId.length <= MAX_STOP_ID_LENGTH),
    `has an entry longer than ${MAX_STOP_ID_LENGTH} characters`,
  );

export function createDepartureRoutes({ departureService, clock }) {
  function isInRange(startTime) {
    const offsetMs = startTime - clock.now();
    return (
      -MAX_PAST_MS - CLOCK_TOLERANCE_MS <= offsetMs &&
      offsetMs <= MAX_FUTURE_MS + CLOCK_TOLERANCE_MS
    );
  }

  const query = z.object({
    stopIds: stopIdsSchema,
    startTime: z.iso
      .datetime({ offset: true, error: 'is not an ISO 8601 time with an offset' })
      .transform(Date.parse)
      .refine(isInRange, 'must be from 15 minutes ago to 8 days ahead')
      .optional(),
  });

  return Router().get('/v1/departures', validateRequest({ query }), (request, response) => {
    sendGzippedJson(request, response, departureService.getDepartures(response.locals.query));
  });
}
