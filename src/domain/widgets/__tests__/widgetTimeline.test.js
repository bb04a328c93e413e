import { createDeparture, START_TIME } from '../../../__tests__/support/records.js';
import { createStopList, STOPS } from '../../../__tests__/support/testNetwork.js';
import { HOUR_MS, MINUTE_MS } from '../../../config/constants.js';
import { createStopCatalog } from '../../stops/stopCatalog.js';
import { buildWidgetTimeline } from '../widgetTimeline.js';

const catalog = createStopCatalog(createStopList());
const BELMONT = { stopId: STOPS.belmont.id, routeId: null };

function buildTimeline({ departures = [], timetable, now = START_TIME, ...fields } = {}) {
  const data = {
    isPremium: true,
    favorites: [BELMONT],
    entriesByStopId: {
      [BELMONT.stopId]: { departures, nextDepartures: [], fetchedAt: START_TIME, status: 'live' },
    },
    timetablesByStopId: timetable ? { [BELMONT.stopId]: timetable } : {},
    catalog,
    ...fields,
  };
  return buildWidgetTimeline(data, now);
}

const createTimetable = (minuteOffsets) => ({
  departures: minuteOffsets.map((inMinutes) => createDeparture({ inMinutes, realtime: false })),
  fetchedAt: START_TIME - MINUTE_MS,
  coveredUntil: START_TIME + 6 * HOUR_MS,
});

const getTimes = ({ content }) =>
  (content.stops ?? []).flatMap(({ rows }) => rows.flatMap(({ times }) => times));

test.each([
  ['the free tier', { isPremium: false }, 'Widgets are Premium', 'catch312://premium'],
  ['no favorites', { favorites: [] }, 'No favorites yet', 'catch312://favorites'],
  [
    'a favorite whose stop is gone',
    { favorites: [{ stopId: 'cta:0', routeId: null }] },
    'No favorites yet',
    'catch312://favorites',
  ],
  [
    'data that has run out',
    { now: START_TIME + 2 * HOUR_MS },
    'Times are out of date',
    'catch312://favorites',
  ],
])('%s gets a notice', (_name, fields, title, url) => {
  expect(buildTimeline(fields)).toMatchObject([{ content: { notice: { title }, url } }]);
});

test('an entry has the stop, its link, clock times and their age', () => {
  const [{ content }] = buildTimeline({ departures: [createDeparture({ inMinutes: 4 })] });

  expect(content).toMatchObject({
    ageText: 'As of Mon 8:12 AM',
    stops: [
      {
        stopName: 'Belmont',
        url: 'catch312://stop/cta%3A41320',
        rows: [{ headsign: '95th/Dan Ryan', times: ['8:16'] }],
      },
    ],
  });
});

test('a departure leaves the widget when it leaves the stop', () => {
  const timeline = buildTimeline({
    departures: [createDeparture({ inMinutes: 4 }), createDeparture({ inMinutes: 9 })],
  });

  expect(
    timeline.map((entry) => [(entry.startsAt - START_TIME) / MINUTE_MS, getTimes(entry)]),
  ).toEqual([
    [0, ['8:16', '8:21']],
    [4, ['8:21']],
    [9, []],
    [60, []],
  ]);
});

test('cancelled and untracked departures are left out', () => {
  const departures = [
    createDeparture({ inMinutes: 4, cancelled: true }),
    createDeparture({ inMinutes: 5, untracked: true }),
  ];

  expect(getTimes(buildTimeline({ departures })[0])).toEqual([]);
});

test('a route favorite shows only its route', () => {
  const departures = [
    createDeparture({ inMinutes: 4 }),
    createDeparture({ inMinutes: 5, routeId: 'cta:Brn' }),
  ];

  expect(
    getTimes(buildTimeline({ departures, favorites: [{ ...BELMONT, routeId: 'cta:Brn' }] })[0]),
  ).toEqual(['8:17']);
});

test.each([
  [[4], [3]],
  [
    [4, 4],
    [2, 1],
  ],
  [
    [1, 4],
    [1, 2],
  ],
  [
    [0, 4],
    [0, 2],
  ],
])(
  'favorites with %j directions get %j rows of the medium widget',
  (directionCounts, expectedRowCounts) => {
    const stopIds = [STOPS.belmont.id, STOPS.fullerton.id].slice(0, directionCounts.length);
    const createEntry = (length) => ({
      departures: Array.from({ length }, (_, index) =>
        createDeparture({ headsign: `Terminal ${index}` }),
      ),
      fetchedAt: START_TIME,
      status: 'live',
    });

    const [{ content }] = buildTimeline({
      favorites: stopIds.map((stopId) => ({ stopId, routeId: null })),
      entriesByStopId: Object.fromEntries(
        stopIds.map((stopId, index) => [stopId, createEntry(directionCounts[index])]),
      ),
    });

    expect(content.stops.map(({ rows }) => rows.length)).toEqual(expectedRowCounts);
  },
);

test('newer predictions replace the timetable’s first hour, and the timetable continues', () => {
  const [entry] = buildTimeline({
    departures: [createDeparture({ inMinutes: 7 })],
    timetable: createTimetable([5, 90]),
  });

  expect(getTimes(entry)).toEqual(['8:19', '9:42']);
});

test('times without a prediction are called scheduled', () => {
  expect(buildTimeline({ timetable: createTimetable([90]) })[0].content.ageText).toBe(
    'Scheduled · Mon 8:12 AM',
  );
});

test('six hours of a departure a minute stay within 125 entries', () => {
  const timetable = createTimetable(Array.from({ length: 360 }, (_, index) => index + 1));

  expect(buildTimeline({ timetable, entriesByStopId: {} }).length).toBeLessThanOrEqual(125);
});

test('no entry holds a null, which iOS cannot store', () => {
  expect(JSON.stringify(buildTimeline({ departures: [createDeparture()] }))).not.toContain('null');
});
