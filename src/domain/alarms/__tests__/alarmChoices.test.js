import { createAlarm } from '../../../__tests__/support/alarmRecords.js';
import { createDeparture, START_TIME } from '../../../__tests__/support/records.js';
import {
  findSelectedChoice,
  listDepartureChoices,
  listHourWindows,
  suggestAlarm,
} from '../alarmChoices.js';
import { formatWeekdays } from '../alarmText.js';

const ONCE = createAlarm({ weekdays: [] });

test('a new alarm suggests the first dependable departure that leaves time for the lead', () => {
  const departures = [
    createDeparture({ inMinutes: 6 }),
    createDeparture({ inMinutes: 12, cancelled: true }),
    createDeparture({ inMinutes: 15, headsign: 'Howard' }),
  ];

  expect(suggestAlarm(ONCE.stopId, departures, START_TIME)).toMatchObject({
    headsign: 'Howard',
    departureTime: '08:27',
  });
});

test.each([
  ['a later hour is today’s', { departureTime: '17:10' }, ['2027-01-11T23:00:00.000Z']],
  ['a past hour is tomorrow’s', { departureTime: '06:10' }, ['2027-01-12T12:00:00.000Z']],
  [
    'the current hour is the present and tomorrow’s',
    { departureTime: '08:40' },
    [null, '2027-01-12T14:00:00.000Z'],
  ],
  [
    'an hour on chosen weekdays is the first such day’s',
    { weekdays: [6] },
    ['2027-01-16T14:00:00.000Z'],
  ],
])('the window of %s', (_name, fields, expectedStartTimes) => {
  expect(listHourWindows({ ...ONCE, ...fields }, START_TIME)).toEqual(expectedStartTimes);
});

test('each time of the hour is offered for the day on which it next comes', () => {
  const departures = [-7, 28, 58, 24 * 60 - 7, 24 * 60 + 28].map((inMinutes) =>
    createDeparture({ inMinutes }),
  );

  expect(listDepartureChoices(ONCE, departures, START_TIME)).toMatchObject([
    { date: '2027-01-11', departureTime: '08:40' },
    { date: '2027-01-12', departureTime: '08:05' },
  ]);
});

test.each([
  ['08:00', '08:05'],
  ['08:06', '08:40'],
  ['08:50', '08:40'],
])('departureTime %s selects %s', (departureTime, expectedTime) => {
  const choices = [{ departureTime: '08:40' }, { departureTime: '08:05' }];

  expect(findSelectedChoice(choices, departureTime).departureTime).toBe(expectedTime);
});

test.each([
  [[], 'Once'],
  [[5, 1, 2, 3, 4], 'Weekdays'],
  [[6, 0], 'Weekends'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[3, 1], 'Mon, Wed'],
])('weekdays %j read as %s', (weekdays, expectedText) => {
  expect(formatWeekdays(weekdays)).toBe(expectedText);
});
