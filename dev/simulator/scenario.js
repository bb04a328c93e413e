import { z } from 'zod';

const id = z.string().min(1);

/** An event with a `tripId` affects that trip, and one with a `routeId` all the route's trips. */
const createTripEventSchema = (type, shape) =>
  z
    .strictObject({
      type: z.literal(type),
      routeId: id.optional(),
      tripId: id.optional(),
      ...shape,
    })
    .refine((event) => event.routeId ?? event.tripId, 'routeId or tripId is required');

export const eventSchema = z.discriminatedUnion('type', [
  createTripEventSchema('delay', { minutes: z.int().min(1).max(60) }),
  createTripEventSchema('cancellation'),
  createTripEventSchema('silentVehicle'),
  createTripEventSchema('skippedStop', { stopId: id }),
  z.strictObject({ type: z.literal('detour'), routeId: id }),
  z.strictObject({ type: z.literal('elevatorOutage'), stopId: id }),
  z.strictObject({ type: z.literal('holidayService') }),
  z.strictObject({
    type: z.literal('feedOutage'),
    agencyId: z.enum(['cta', 'metra']),
    fault: z.enum(['frozen', 'serverError', 'errorPage']).default('frozen'),
  }),
]);

export const settingsSchema = z
  .strictObject({
    hasEverydayAlerts: z.boolean(),
    hasEverydayDelays: z.boolean(),
    apiMode: z.enum(['server', 'fixed', 'empty', 'rateLimited', 'serverError', 'unreachable']),
  })
  .partial();

const DEFAULT_STATE = {
  events: [],
  hasEverydayAlerts: true,
  hasEverydayDelays: true,
  apiMode: 'server',
};

/** Holds what is injected into the simulation. An event lasts from `startsAt` until its removal. */
export function createScenario({ clock }) {
  let state = DEFAULT_STATE;
  let nextEventId = 1;

  return {
    getState: () => state,
    addEvent(input) {
      const event = { ...eventSchema.parse(input), id: nextEventId++, startsAt: clock.now() };
      state = { ...state, events: [...state.events, event] };
      return event;
    },
    removeEvent(eventId) {
      state = { ...state, events: state.events.filter((event) => event.id !== eventId) };
    },
    updateSettings(settings) {
      state = { ...state, ...settingsSchema.parse(settings) };
    },
    reset() {
      state = DEFAULT_STATE;
    },
  };
}
