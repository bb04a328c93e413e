import { createMetraAlert } from '../../../__tests__/support/alertFeeds.js';
import { encodeFeed } from '../../../__tests__/support/realtimeMessages.js';
import { metraAlerts } from '../metraAlerts.js';

const NOW = Date.parse('2027-01-12T18:00:00Z');

const STATION_NAMES_BY_LINE = {
  'UP-N': {
    KENOSHA: 'Kenosha',
    MAINST: 'Main St.',
    RAVINIA: 'Ravinia',
    RAVINIAPARK: 'Ravinia Park',
    LKFOREST: 'Lake Forest',
    EVANSTON: 'Evanston (Davis St.)',
  },
  'MD-N': { LAKEFRST: 'Lake Forest', GOLF: 'Golf' },
};

const stops = Object.values(STATION_NAMES_BY_LINE).flatMap((names) =>
  Object.entries(names).map(([id, name]) => ({ id: `metra:${id}`, name })),
);
const patterns = Object.entries(STATION_NAMES_BY_LINE).map(([line, names]) => ({
  routeId: `metra:${line}`,
  stopIds: Object.keys(names).map((id) => `metra:${id}`),
}));
const TIMETABLE = {
  patterns,
  getStop: (stopId) => stops.find(({ id }) => id === stopId),
  getRoutePatterns: (routeId) => patterns.filter((pattern) => pattern.routeId === routeId),
};

function parseAlert(fields, timetable = TIMETABLE) {
  const [entry] = metraAlerts.readEntries(
    encodeFeed(NOW, [createMetraAlert({ routeId: 'UP-N', ...fields })]),
  );
  return metraAlerts.attachStation(metraAlerts.parseEntry(entry, NOW), timetable);
}

test.each([
  ['Train 312 delayed', '', 'delay'],
  ['Train 312', 'It is operating 15 to 20 minutes late.', 'delay'],
  ['Inbound trains stopped near Ravinia', '', 'delay'],
  ['Trains rerouted', '', 'detour'],
  ['Platform work', 'Work ends in late 2027.', 'other'],
  ['Train 312 delayed at Ravinia', 'Crews helped a rider in a wheelchair.', 'delay'],
  ['Train 312 delayed at Ravinia by ADA boarding', '', 'delay'],
  ['Ravinia elevator will not operate', '', 'elevator_outage'],
  ['Ravinia parking lot work', 'Some accessible parking spaces have moved.', 'other'],
  ['Ravinia elevator back in service', '', 'other'],
  ['Ravinia station construction', 'The station is not ADA accessible.', 'elevator_outage'],
])('"%s" with "%s" has the effect %s', (header, description, expectedEffect) => {
  expect(parseAlert({ header, description }).effect).toBe(expectedEffect);
});

test.each([
  ['Ravinia Park ramp closed', 'metra:RAVINIAPARK'],
  ['Main Street ramp closed', 'metra:MAINST'],
  ['Main entrance ramp closed at Ravinia', 'metra:RAVINIA'],
  ['Ravinia ramp closed', 'metra:RAVINIA'],
  ['Davis Street Station elevator out', 'metra:EVANSTON'],
  ['Kenosha-bound elevator out at Evanston', 'metra:EVANSTON'],
  ['Lake Forest elevator out, use Ravinia', 'metra:LKFOREST'],
  ['Elevator from street to platform out at Ravinia', 'metra:RAVINIA'],
  ['Ravinia ramp closed for trains from Kenosha to Evanston', 'metra:RAVINIA'],
  ['Ravinia ramp closed for trains to Kenosha and Evanston', 'metra:RAVINIA'],
  ['Ravinia ramp and elevator closed, use Kenosha and Evanston', 'metra:RAVINIA'],
  ['Ravinia ramp closed and Evanston is the nearest accessible stop', 'metra:RAVINIA'],
  ['Ravinia ramp closed, shuttle from Ravinia to Evanston', 'metra:RAVINIA'],
])('"%s" is an outage at %s', (header, expectedStopId) => {
  expect(parseAlert({ header }).stopIds).toEqual([expectedStopId]);
});

test.each([
  'No ADA boarding from Lake Forest to Ravinia',
  'Ramps closed between Ravinia and Lake Forest',
])('"%s" is an outage at every station of that span', (header) => {
  expect(parseAlert({ header }).stopIds.toSorted()).toEqual([
    'metra:LKFOREST',
    'metra:RAVINIA',
    'metra:RAVINIAPARK',
  ]);
});

test.each([
  ['Ravinia and Evanston elevators out', ['RAVINIA', 'EVANSTON']],
  ['Elevators out at Kenosha Station & at Ravinia Park', ['KENOSHA', 'RAVINIAPARK']],
  ['Kenosha elevator and Main St. ramp closed', ['KENOSHA', 'MAINST']],
  ['Ramps closed at Kenosha, Ravinia, and Davis Street', ['KENOSHA', 'RAVINIA', 'EVANSTON']],
  ['Kenosha and Ravinia ramps closed, use Lake Forest', ['KENOSHA', 'RAVINIA']],
])('"%s" is an outage at each listed station', (header, expectedCodes) => {
  expect(parseAlert({ header }).stopIds).toEqual(expectedCodes.map((code) => `metra:${code}`));
});

test.each([
  ['only an alternative', { header: 'Elevator out, use Ravinia' }],
  [
    'a station in its description only',
    { header: 'Elevator out', description: 'Board at Ravinia.' },
  ],
  ['a station of another line', { header: 'Golf elevator out' }],
  [
    'one of two same-named stations and no line',
    { header: 'Lake Forest elevator out', routeId: null },
  ],
])('an access notice that names %s is not an outage', (_name, fields) => {
  expect(parseAlert(fields)).toMatchObject({ effect: 'other', stopIds: [] });
});

test('an access notice stays readable on its line while there is no timetable', () => {
  expect(parseAlert({ header: 'Ravinia elevator out' }, null)).toMatchObject({
    effect: 'other',
    routeIds: ['metra:UP-N'],
  });
});

test('a notice about a station’s parking attaches to that station', () => {
  expect(parseAlert({ header: 'Ravinia parking lot closed' })).toMatchObject({
    effect: 'other',
    stopIds: ['metra:RAVINIA'],
  });
});

test('an alert with no route applies to all of Metra', () => {
  expect(parseAlert({ header: 'Bike policy', routeId: null })).toMatchObject({
    routeIds: [],
    modes: ['commuter'],
  });
});

test('of several active periods, the first that has not ended applies', () => {
  const nowSeconds = NOW / 1000;
  const activePeriod = [
    { start: nowSeconds + 600, end: nowSeconds + 900 },
    { start: nowSeconds - 900, end: nowSeconds - 600 },
  ];

  expect(parseAlert({ header: 'Track work', activePeriod }).startsAt).toBe(NOW + 600_000);
});
