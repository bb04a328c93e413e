import fc from 'fast-check';
import {
  addCalendarDays,
  formatDate,
  formatTimeOfDay,
  getChicagoInstant,
  getChicagoParts,
} from '../chicagoTime.js';

test('formatTimeOfDay agrees with Intl for Chicago from 2024 to 2035', () => {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone: 'America/Chicago',
    timeStyle: 'short',
  });
  const instants = fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2036, 0) });

  fc.assert(
    fc.property(instants, (epochMs) => {
      expect(formatTimeOfDay(epochMs)).toBe(formatter.format(epochMs).replace(/\s/, ' '));
    }),
    { seed: 312, numRuns: 2000 },
  );
});

test.each([
  ['2027-03-14T07:59:00Z', '1:59 AM'],
  ['2027-03-14T08:00:00Z', '3:00 AM'],
  ['2027-11-07T06:59:00Z', '1:59 AM'],
  ['2027-11-07T07:00:00Z', '1:00 AM'],
])('at a clock change, %s is %s', (time, expectedText) => {
  expect(formatTimeOfDay(time)).toBe(expectedText);
});

test('a Chicago evening keeps its date after midnight UTC', () => {
  expect(getChicagoParts('2027-01-12T03:30:00Z')).toEqual({
    date: '2027-01-11',
    weekday: 1,
    minuteOfDay: 21 * 60 + 30,
  });
});

test.each([
  ['a winter time', '2027-01-11', 8 * 60, '2027-01-11T14:00:00Z'],
  ['a summer time', '2027-07-01', 8 * 60, '2027-07-01T13:00:00Z'],
  ['a skipped spring time', '2027-03-14', 150, '2027-03-14T08:30:00Z'],
  ['the first time after the spring change', '2027-03-14', 180, '2027-03-14T08:00:00Z'],
  ['a repeated autumn time', '2027-11-07', 90, '2027-11-07T06:30:00Z'],
  ['the first time after the autumn change', '2027-11-07', 120, '2027-11-07T08:00:00Z'],
])('getChicagoInstant resolves %s', (_description, date, minuteOfDay, expectedTime) => {
  expect(getChicagoInstant(date, minuteOfDay)).toBe(Date.parse(expectedTime));
});

test('addCalendarDays crosses the end of a year', () => {
  expect(addCalendarDays('2026-12-30', 3)).toBe('2027-01-02');
});

test('formatDate gives the Chicago date', () => {
  expect(formatDate('2027-01-01T02:00:00Z')).toBe('Dec 31, 2026');
});
