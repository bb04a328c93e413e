import polyline from '@mapbox/polyline';
import { MINUTE_MS } from '../../config/constants.js';
import { createTrip } from '../../domain/trip/tripState.js';
import { getEpochAfterStart, getTimeAfterStart, START_TIME } from './records.js';
import { STOPS, TEST_ROUTES } from './testNetwork.js';

/** The tripId of createDeparture({ inMinutes: 10, sequence: 2 }). */
export const TRIP_ID = 'cta:Red:10';

/** Sequences 1 to 8, two minutes apart. Belmont is sequence 2, ten minutes after START_TIME. */
const TRIP_STOPS = [
  STOPS.sheridan,
  STOPS.belmont,
  STOPS.fullerton,
  STOPS.northClybourn,
  STOPS.clarkDivision,
  STOPS.chicago,
  STOPS.grand,
  STOPS.lake,
];

/**
 * The server's view of a southbound Red Line trip, atMinutes after START_TIME: its stop-times
 * response plus `vehicle`. `stopChanges` maps a sequence to fields of that stop time.
 */
export function createTripUpdate({
  atMinutes = 0,
  delayMinutes = 0,
  isLive = true,
  stopChanges = {},
  ...fields
} = {}) {
  const updatedAt = isLive ? getTimeAfterStart(atMinutes) : null;
  const stopTimes = TRIP_STOPS.map((stop, index) => {
    const scheduledMinutes = 8 + 2 * index;
    const actualMinutes = scheduledMinutes + (isLive ? delayMinutes : 0);
    return {
      stopId: stop.id,
      stopName: stop.name,
      sequence: index + 1,
      headsign: '95th/Dan Ryan',
      scheduledAt: getTimeAfterStart(scheduledMinutes),
      predictedAt: isLive ? getTimeAfterStart(actualMinutes) : null,
      passed: isLive && actualMinutes < atMinutes,
      skipped: false,
      canAlight: true,
      ...stopChanges[index + 1],
    };
  });
  const { lat, lon } =
    TRIP_STOPS[
      Math.max(
        0,
        stopTimes.findLastIndex(({ passed }) => passed),
      )
    ];
  return {
    stopTimes,
    routeId: 'cta:Red',
    cancelled: false,
    updatedAt,
    encodedPolyline: polyline.encode(TRIP_STOPS.map((stop) => [stop.lat, stop.lon])),
    vehicle: isLive
      ? { vehicleId: '801', tripId: TRIP_ID, lat, lon, bearing: 180, updatedAt }
      : null,
    ...fields,
  };
}

/** A FollowedTrip from Belmont (8:22) to Chicago (8:30). Other options go to createTripUpdate. */
export function createFollowedTrip({ boardSequence = 2, alightSequence = 6, ...options } = {}) {
  const update = createTripUpdate(options);
  const route = TEST_ROUTES.find(({ id }) => id === update.routeId);
  return createTrip(
    { tripId: TRIP_ID, route, boardSequence, alightSequence, update },
    getEpochAfterStart(options.atMinutes ?? 0),
  );
}

/** API handlers that run the trip on the fake clock. `options` go to createTripUpdate. */
export function createTripHandlers(options) {
  const getUpdate = () =>
    createTripUpdate({ atMinutes: (Date.now() - START_TIME) / MINUTE_MS, ...options });
  return {
    'GET /v1/trips/:tripId/stop-times': getUpdate,
    'GET /v1/trips/:tripId/vehicle': () => ({ vehicle: getUpdate().vehicle }),
  };
}
