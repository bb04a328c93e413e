import express from 'express';
import { z } from 'zod';

import { validateRequest } from '../../server/middleware/validateRequest.js';
import { SECOND_MS } from '../../server/timetable/serviceDates.js';
import { eventSchema, settingsSchema } from '../simulator/scenario.js';

// The app keeps a trip's progress and its delivered alarms, so the clock only moves forward.
const clockSchema = z.strictObject({
  advanceMs: z.int().nonnegative().default(0),
  isPaused: z.boolean().optional(),
});

/**
 * The API of the scenario panel and the end-to-end tests. Each route answers with the whole state,
 * after the server has polled the changed feeds.
 */
export function createControlRoutes({ clock, scenario, pollFeeds }) {
  const router = express.Router();
  const getState = () => ({ ...scenario.getState(), clock: clock.getReading() });

  const applyChange = (change) => async (_request, response) => {
    change(response.locals);
    await pollFeeds();
    response.json(getState());
  };

  /** Moves a paused clock by a second, so that the changed feed has a newer timestamp. */
  const applyScenarioChange = (change) =>
    applyChange((input) => {
      if (clock.getReading().isPaused) clock.advance(SECOND_MS);
      change(input);
    });

  router.use('/dev', express.json());
  router.get('/dev/state', (_request, response) => response.json(getState()));
  router.post(
    '/dev/clock',
    validateRequest({ body: clockSchema }),
    applyChange(({ body: { advanceMs, ...reading } }) =>
      clock.setReading({ ...reading, now: clock.now() + advanceMs }),
    ),
  );
  router.post(
    '/dev/events',
    validateRequest({ body: eventSchema }),
    applyScenarioChange(({ body }) => scenario.addEvent(body)),
  );
  router.delete(
    '/dev/events/:eventId',
    validateRequest({ params: z.object({ eventId: z.coerce.number() }) }),
    applyScenarioChange(({ params }) => scenario.removeEvent(params.eventId)),
  );
  router.patch(
    '/dev/settings',
    validateRequest({ body: settingsSchema }),
    applyScenarioChange(({ body }) => scenario.updateSettings(body)),
  );
  router.post('/dev/reset', applyScenarioChange(scenario.reset));
  return router;
}
