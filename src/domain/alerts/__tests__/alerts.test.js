import { createAlert, getTimeAfterStart, START_TIME } from '../../../__tests__/support/records.js';
import { createStopList, STOPS } from '../../../__tests__/support/testNetwork.js';
import { createStopCatalog } from '../../stops/stopCatalog.js';
import {
  findBoardDisruptions,
  findRouteDetours,
  findStopAlerts,
  getFavoritesScope,
  groupAlerts,
  indexDisruptionsByRouteId,
  isAlertActive,
  reconcileAlerts,
} from '../alerts.js';

const catalog = createStopCatalog(createStopList());
const EMPTY_SCOPE = { stopIds: [], routeIds: [] };
const BOARD_SCOPE = { stopIds: [STOPS.belmont.id], routeIds: ['cta:22', 'cta:77', 'cta:Red'] };

const getIds = (alerts) => alerts.map(({ id }) => id);
const createOutage = (stop) =>
  createAlert({
    id: 'outage',
    effect: 'elevator_outage',
    routeIds: ['cta:Red'],
    stopIds: [stop.id],
  });

test.each([
  ['has no end', {}, true],
  ['ends now', { activeTo: getTimeAfterStart(0) }, false],
  ['starts in an hour', { activeFrom: getTimeAfterStart(60) }, false],
  ['starts a minute ahead of a slow clock', { activeFrom: getTimeAfterStart(1) }, true],
])('isAlertActive of an alert that %s is %p', (_name, fields, expected) => {
  expect(isAlertActive(createAlert(fields), START_TIME)).toBe(expected);
});

describe('findBoardDisruptions', () => {
  test('orders favorites first, then by newest start', () => {
    const alerts = [
      createAlert({ id: 'old', activeFrom: getTimeAfterStart(-30) }),
      createAlert({ id: 'favorite', routeIds: ['cta:77'], activeFrom: getTimeAfterStart(-90) }),
      createAlert({ id: 'new', activeFrom: getTimeAfterStart(-5) }),
    ];
    const favoritesScope = getFavoritesScope(
      [{ stopId: STOPS.belmontBus.id, routeId: null }],
      catalog,
    );

    expect(getIds(findBoardDisruptions(alerts, BOARD_SCOPE, favoritesScope))).toEqual([
      'favorite',
      'new',
      'old',
    ]);
  });

  test('omits other routes, outages and ordinary notices', () => {
    const alerts = [
      createAlert({ routeIds: ['cta:8'] }),
      createOutage(STOPS.belmont),
      createAlert({ effect: 'other' }),
    ];

    expect(findBoardDisruptions(alerts, BOARD_SCOPE, EMPTY_SCOPE)).toEqual([]);
  });

  test('includes a system-wide delay', () => {
    expect(
      findBoardDisruptions(
        [createAlert({ effect: 'delay', routeIds: [] })],
        EMPTY_SCOPE,
        EMPTY_SCOPE,
      ),
    ).toHaveLength(1);
  });

  test('includes only the chosen route of a favorite that is not on the board', () => {
    const alerts = [
      createAlert({ id: 'red', routeIds: ['cta:Red'] }),
      createAlert({ id: 'brown', routeIds: ['cta:Brn'] }),
    ];
    const favoritesScope = getFavoritesScope(
      [{ stopId: STOPS.fullerton.id, routeId: 'cta:Brn' }],
      catalog,
    );

    expect(getIds(findBoardDisruptions(alerts, EMPTY_SCOPE, favoritesScope))).toEqual(['brown']);
  });
});

test('findRouteDetours returns only that route’s detours in effect', () => {
  const alerts = [
    createAlert({ id: 'match' }),
    createAlert({ effect: 'delay' }),
    createAlert({ routeIds: ['cta:77'] }),
    createAlert({ activeTo: getTimeAfterStart(-1) }),
  ];

  expect(getIds(findRouteDetours(alerts, 'cta:22', START_TIME))).toEqual(['match']);
});

test.each([
  ['a notice of its line', { effect: 'other', routeIds: ['cta:Red'] }, 1],
  [
    'a notice of another station on its line',
    { effect: 'other', routeIds: ['cta:Red'], stopIds: [STOPS.grand.id] },
    0,
  ],
  [
    'a delay at another station on its line',
    { effect: 'delay', routeIds: ['cta:Red'], stopIds: [STOPS.grand.id] },
    1,
  ],
  ['a notice for all L lines', { effect: 'other', routeIds: [], modes: ['rail'] }, 1],
  ['a notice for all buses', { effect: 'other', routeIds: [], modes: ['bus'] }, 0],
])('findStopAlerts at an L station, given %s', (_name, fields, expectedCount) => {
  expect(findStopAlerts([createAlert(fields)], STOPS.belmont)).toHaveLength(expectedCount);
});

test('a route with a detour and a delay is marked as detoured', () => {
  const effects = indexDisruptionsByRouteId([createAlert(), createAlert({ effect: 'delay' })]);

  expect(effects.get('cta:22')).toBe('detour');
});

test('groupAlerts puts each alert in exactly one section', () => {
  const [relevant, disruption, outage, notice] = [
    createAlert(),
    createAlert({ routeIds: ['cta:8'] }),
    createOutage(STOPS.belmont),
    createAlert({ effect: 'other' }),
  ];

  expect(groupAlerts([notice, outage, disruption, relevant], BOARD_SCOPE, EMPTY_SCOPE)).toEqual({
    relevant: [relevant],
    disruptions: [disruption],
    outages: [outage],
    notices: [notice],
  });
});

test('reconcileAlerts keeps stored alerts only of an agency that the server has not read', () => {
  const storedAlerts = [createAlert({ id: 'cta:1' }), createAlert({ id: 'metra:1' })];
  const response = { alerts: [], feedStatuses: { cta: 'unavailable', metra: 'live' } };

  expect(getIds(reconcileAlerts(storedAlerts, response))).toEqual(['cta:1']);
});
