import { createAlarm } from '../../../__tests__/support/alarmRecords.js';
import { enableAlarm, listOccurrences } from '../alarmSchedule.js';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

function listTargetTimes(fields, isoNow) {
  const now = Date.parse(isoNow);
  return listOccurrences([enableAlarm(createAlarm(fields), now)], now)
    .filter(({ targetTime }) => targetTime > now)
    .map(({ targetTime }) => new Date(targetTime).toISOString());
}

test('a weekday alarm occurs on each weekday of the week ahead', () => {
  const targetTimes = listTargetTimes({}, '2027-01-13T08:12:00-06:00');

  expect(targetTimes.map((time) => time.slice(8, 16))).toEqual([
    '13T14:40',
    '14T14:40',
    '15T14:40',
    '18T14:40',
    '19T14:40',
    '20T14:40',
  ]);
});

test('a weekly alarm has its next occurrence before this one has left', () => {
  expect(listTargetTimes({ weekdays: [1] }, '2027-01-11T08:30:00-06:00')).toEqual([
    '2027-01-11T14:40:00.000Z',
    '2027-01-18T14:40:00.000Z',
  ]);
});

test.each([
  ['today while its time is ahead', '2027-01-11T08:39:59-06:00', '2027-01-11T14:40:00.000Z'],
  ['tomorrow once its time has passed', '2027-01-11T08:40:00-06:00', '2027-01-12T14:40:00.000Z'],
])('an alarm with no weekdays occurs once, %s', (_name, isoNow, expectedTime) => {
  expect(listTargetTimes({ weekdays: [] }, isoNow)).toEqual([expectedTime]);
});

test('a disabled alarm has no occurrence', () => {
  expect(
    listOccurrences([createAlarm({ enabled: false })], Date.parse('2027-01-11T00:00:00Z')),
  ).toEqual([]);
});

test.each([
  ['spring', '2027-03-13T00:00:00-06:00', ['2027-03-13T14:40:00.000Z', '2027-03-14T13:40:00.000Z']],
  ['autumn', '2027-11-06T00:00:00-05:00', ['2027-11-06T13:40:00.000Z', '2027-11-07T14:40:00.000Z']],
])(
  'an alarm keeps its wall-clock time across the %s clock change',
  (_season, isoNow, expectedTimes) => {
    expect(listTargetTimes({ weekdays: EVERY_DAY }, isoNow).slice(0, 2)).toEqual(expectedTimes);
  },
);

test('a time that the spring night skips occurs an hour later on that day', () => {
  const [targetTime] = listTargetTimes(
    { weekdays: [0], departureTime: '02:30' },
    '2027-03-13T12:00:00-06:00',
  );

  expect(Date.parse(targetTime)).toBe(Date.parse('2027-03-14T03:30:00-05:00'));
});

test('a time that the autumn night repeats occurs once', () => {
  const targetTimes = listTargetTimes(
    { weekdays: [0], departureTime: '01:30' },
    '2027-11-03T12:00:00-05:00',
  );

  expect(targetTimes.map(Date.parse)).toEqual([Date.parse('2027-11-07T01:30:00-05:00')]);
});

test('a departure after midnight belongs to its calendar weekday', () => {
  const targetTimes = listTargetTimes(
    { weekdays: [6], departureTime: '00:05' },
    '2027-01-13T23:30:00-06:00',
  );

  expect(targetTimes.map(Date.parse)).toEqual([Date.parse('2027-01-16T00:05:00-06:00')]);
});
