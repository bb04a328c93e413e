import { MINUTE_MS } from '../../config/constants.js';

/** The tutorials' pictures are drawn at this time: 8:12 AM in Chicago. */
export const EXAMPLE_NOW = Date.parse('2027-01-11T14:12:00Z');

const getExampleTime = (minutes) => new Date(EXAMPLE_NOW + minutes * MINUTE_MS).toISOString();

const createDepartures = (routeId, headsign, minutesList, fields) =>
  minutesList.map((minutes) => ({
    tripId: null,
    routeId,
    headsign,
    scheduledAt: getExampleTime(minutes),
    predictedAt: getExampleTime(minutes),
    realtime: true,
    ...fields,
  }));

/** The stops have no id, so that no real alert attaches to a picture. */
export const EXAMPLE_STOPS = {
  rail: {
    stop: { name: 'Belmont', mode: 'rail', stepFree: true, routeIds: ['cta:Red'] },
    walk: { minutes: 4 },
    departures: createDepartures('cta:Red', 'Howard', [2, 5, 11]),
  },
  bus: {
    stop: { name: 'Clark & Belmont', mode: 'bus', direction: 'Southbound', routeIds: ['cta:22'] },
    walk: { minutes: 1 },
    departures: createDepartures('cta:22', 'Harrison', [7, 16]),
  },
  commuter: {
    stop: {
      name: 'Union Station',
      mode: 'commuter',
      stepFree: true,
      fareZone: 1,
      routeIds: ['metra:BNSF'],
    },
    walk: { minutes: 7 },
    departures: [
      ...createDepartures('metra:BNSF', 'Aurora', [12], { trainNumber: '1215', express: false }),
      ...createDepartures('metra:BNSF', 'Aurora', [21], { trainNumber: '1217', express: true }),
    ],
  },
};

export const EXAMPLE_TRIP = {
  routeId: 'cta:Red',
  stops: [
    { stopId: 'cta:41320', stopName: 'Belmont', time: getExampleTime(8), note: 'Board here' },
    { stopId: 'cta:41220', stopName: 'Fullerton', time: getExampleTime(11) },
    { stopId: 'cta:40650', stopName: 'North/Clybourn', time: getExampleTime(14) },
    { stopId: 'cta:40630', stopName: 'Clark/Division', time: getExampleTime(16) },
  ],
};
