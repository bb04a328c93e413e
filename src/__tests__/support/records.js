import { MINUTE_MS } from '../../config/constants.js';
import { STOPS } from './testNetwork.js';

/** Monday 2027-01-11, 8:12 AM in Chicago. */
export const START_TIME = Date.parse('2027-01-11T14:12:00Z');

/** Returns the epoch ms that is `minutes` after START_TIME. */
export const getEpochAfterStart = (minutes) => START_TIME + minutes * MINUTE_MS;

/** The same time in ISO 8601. */
export const getTimeAfterStart = (minutes) => new Date(getEpochAfterStart(minutes)).toISOString();

/** A live Red Line departure from Belmont, inMinutes after START_TIME. */
export function createDeparture({ inMinutes = 10, realtime = true, ...fields } = {}) {
  const time = getTimeAfterStart(inMinutes);
  return {
    tripId: `${fields.routeId ?? 'cta:Red'}:${inMinutes}`,
    stopId: STOPS.belmont.id,
    routeId: 'cta:Red',
    headsign: '95th/Dan Ryan',
    scheduledAt: time,
    predictedAt: realtime ? time : null,
    realtime,
    vehicleId: realtime ? '801' : null,
    sequence: 1,
    cancelled: false,
    untracked: false,
    ...fields,
  };
}

/** A detour of the 22 bus that began an hour before START_TIME. */
export const createAlert = (fields) => ({
  id: 'cta:alert-1',
  effect: 'detour',
  header: 'Reroute at Clark & Addison',
  body: 'Buses use Halsted between Addison and Belmont.',
  routeIds: ['cta:22'],
  stopIds: [],
  activeFrom: getTimeAfterStart(-60),
  activeTo: null,
  ...fields,
});
