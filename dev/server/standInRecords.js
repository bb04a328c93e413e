import { MINUTE_MS } from '../../server/timetable/serviceDates.js';

/** Times are minutes from the start of the current period, so the records never go out of date. */
const PERIOD_MS = 10 * MINUTE_MS;

const RED_LINE_STOPS = [
  { stopId: 'cta:41420', stopName: 'Addison', minutes: -2 },
  { stopId: 'cta:41320', stopName: 'Belmont', minutes: 0 },
  { stopId: 'cta:41220', stopName: 'Fullerton', minutes: 3 },
  { stopId: 'cta:40650', stopName: 'North/Clybourn', minutes: 6 },
  { stopId: 'cta:40630', stopName: 'Clark/Division', minutes: 8 },
  { stopId: 'cta:41450', stopName: 'Chicago', minutes: 10 },
  { stopId: 'cta:40330', stopName: 'Grand', minutes: 11 },
];

const UP_N_STOPS = [
  { stopId: 'metra:OTC', stopName: 'Ogilvie', minutes: 0 },
  { stopId: 'metra:CLYBOURN', stopName: 'Clybourn', minutes: 9 },
  { stopId: 'metra:RAVENSWOOD', stopName: 'Ravenswood', minutes: 15 },
];

const RED_LINE = { routeId: 'cta:Red', headsign: '95th/Dan Ryan', stops: RED_LINE_STOPS };
const UP_N = { routeId: 'metra:UP-N', headsign: 'Waukegan', stops: UP_N_STOPS };

const TRIPS = [
  { ...RED_LINE, tripId: 't1', minutes: 12, position: { lat: 41.9775, lon: -87.6587 } },
  { ...RED_LINE, tripId: 't2', minutes: 19, position: { lat: 42.0011, lon: -87.6611 } },
  { ...RED_LINE, tripId: 't3', minutes: 31 },
  { ...UP_N, tripId: 't4', minutes: 24, trainNumber: '313' },
];

/** Returns the fixed records of the specification's stand-in API, in the server's shapes. */
export function createStandInRecords(now) {
  const formatTime = (minutes) =>
    new Date(now - (now % PERIOD_MS) + minutes * MINUTE_MS).toISOString();
  const updatedAt = new Date(now).toISOString();

  const trips = TRIPS.map(({ tripId, routeId, headsign, position, trainNumber, ...trip }) => {
    const vehicleId = position ? `v-${tripId}` : null;
    const visits = trip.stops.map(({ stopId, stopName, minutes }, index) => {
      const scheduledAt = formatTime(trip.minutes + minutes);
      const predictedAt = position ? formatTime(trip.minutes + minutes + 2) : null;
      const visit = { tripId, stopId, sequence: index + 1, headsign, scheduledAt, predictedAt };
      return { visit, stopName };
    });
    return {
      tripId,
      routeId,
      updatedAt: position ? updatedAt : null,
      vehicle: position ? { vehicleId, tripId, ...position, bearing: 180, updatedAt } : null,
      stopTimes: visits.map(({ visit, stopName }) => ({
        ...visit,
        stopName,
        passed: false,
        skipped: false,
        canAlight: true,
      })),
      departures: visits.slice(0, -1).map(({ visit }) => ({
        ...visit,
        routeId,
        vehicleId,
        realtime: Boolean(position),
        cancelled: false,
        untracked: false,
        trainNumber: trainNumber ?? null,
        express: false,
      })),
    };
  });

  const alert = {
    id: 'a1',
    effect: 'delay',
    header: 'Red Line Running with Minor Delays',
    body: 'Trains are running about 2 minutes late.',
    routeIds: [RED_LINE.routeId],
    stopIds: [],
    modes: null,
    url: null,
    activeFrom: formatTime(-30),
    activeTo: null,
  };
  return { trips, alerts: [alert] };
}
