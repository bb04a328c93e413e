import { createAlert, createDeparture, getTimeAfterStart } from './records.js';
import { renderApp } from './renderApp.js';
import { createDeparturesHandler } from './testApi.js';
import { STOPS } from './testNetwork.js';

export const DETOUR_TEXT = '22 detour at Clark & Addison';

export const DELAY = createAlert({
  id: 'cta:delay',
  effect: 'delay',
  header: 'Delays at Belmont',
  routeIds: ['cta:Red'],
  activeFrom: getTimeAfterStart(-5),
});

export const OUTAGE = createAlert({
  id: 'cta:outage',
  effect: 'elevator_outage',
  header: 'Elevator at Belmont Out of Service',
  body: 'The Loop-bound platform elevator is out of service.',
  routeIds: [],
  stopIds: [STOPS.belmont.id],
});

const DEPARTURES = [
  ...[6, 12, 18, 24].map((inMinutes) => createDeparture({ inMinutes })),
  createDeparture({ stopId: STOPS.clarkBus.id, routeId: 'cta:22', headsign: 'Harrison' }),
];

export const renderAlerts = (alerts, options) =>
  renderApp({
    handlers: {
      'GET /v1/departures': createDeparturesHandler(DEPARTURES),
      'GET /v1/alerts': () => ({ alerts }),
    },
    ...options,
  });
