import { createAlert, createDeparture } from './records.js';
import { createDeparturesHandler } from './testApi.js';
import { createTripHandlers, createTripUpdate, TRIP_ID } from './tripRecords.js';

export const STOP_TIMES_ROUTE = 'GET /v1/trips/:tripId/stop-times';
const DEPARTURE = createDeparture({ sequence: 2 });
export const NEXT_DEPARTURE = createDeparture({ sequence: 2, inMinutes: 16 });

/** Serves DEPARTURE's trip with tripOptions, and NEXT_DEPARTURE's 6 minutes behind it. */
export const createTwoTripHandlers = (tripOptions) => ({
  ...createTripHandlers(),
  'GET /v1/departures': createDeparturesHandler([DEPARTURE, NEXT_DEPARTURE]),
  [STOP_TIMES_ROUTE]: ({ route }) =>
    createTripUpdate(
      route.includes(encodeURIComponent(TRIP_ID)) ? tripOptions : { delayMinutes: 6 },
    ),
});

export const createOutageHandler = (stop) => () => ({
  alerts: [
    createAlert({
      effect: 'elevator_outage',
      header: 'Elevator out of service',
      routeIds: [],
      stopIds: [stop.id],
    }),
  ],
});
