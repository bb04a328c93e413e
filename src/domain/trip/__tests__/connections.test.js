import { createDeparture, getEpochAfterStart } from '../../../__tests__/support/records.js';
import { STOPS } from '../../../__tests__/support/testNetwork.js';
import { findConnections } from '../connections.js';

/** The bus stop is a 2 minute walk from the station, where the Red Line arrives at minute 10. */
function findConnectionsAmong(departures) {
  const stops = [STOPS.belmont, STOPS.belmontBus];
  const entries = stops.map(({ id }) => [
    id,
    { departures: departures.filter(({ stopId }) => stopId === id) },
  ]);
  return findConnections({
    stops,
    entriesByStopId: Object.fromEntries(entries),
    routeId: 'cta:Red',
    arrivesAt: getEpochAfterStart(10),
    settings: { walkSpeedMps: 1.3, tightMinutes: 3 },
  });
}

const createBusDeparture = (inMinutes, fields) =>
  createDeparture({ inMinutes, routeId: 'cta:77', stopId: STOPS.belmontBus.id, ...fields });

test('a connection allows for the walk between the two stops', () => {
  const departures = [11, 12, 20, 30].map((inMinutes) => createBusDeparture(inMinutes));

  expect(findConnectionsAmong(departures)[0].departures).toEqual(departures.slice(1, 3));
});

test('the route that the rider is on is no connection', () => {
  expect(findConnectionsAmong([createDeparture({ inMinutes: 15 })])).toEqual([]);
});

test('a cancelled departure is no connection', () => {
  expect(findConnectionsAmong([createBusDeparture(15, { cancelled: true })])).toEqual([]);
});

test('each route has a row before any route has a second', () => {
  const trains = ['Loop', 'Kimball', 'Belmont'].map((headsign) =>
    createDeparture({ inMinutes: 12, routeId: 'cta:Brn', headsign }),
  );

  const routeIds = findConnectionsAmong([...trains, createBusDeparture(30)]).map(
    ({ routeId }) => routeId,
  );

  expect(routeIds).toEqual(['cta:Brn', 'cta:Brn', 'cta:77']);
});
