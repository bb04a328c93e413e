import { START_TIME } from '../../../__tests__/support/records.js';
import { formatEndTime, formatStartTime, getExcerpt, splitParagraphs } from '../alertText.js';

const BODY = 'How does this affect my trip?\nBuses use Halsted.\n\nAllow extra time.';

test('splitParagraphs makes a leading question a heading', () => {
  expect(splitParagraphs(BODY)).toEqual([
    { heading: 'How does this affect my trip?', text: 'Buses use Halsted.' },
    { heading: '', text: 'Allow extra time.' },
  ]);
});

test('getExcerpt skips headings', () => {
  expect(getExcerpt(BODY)).toBe('Buses use Halsted.');
});

test.each([
  ['2027-01-11T07:12:00-06:00', 'Today, 7:12 AM'],
  ['2027-01-04T21:00:00-06:00', 'Jan 4, 9:00 PM'],
  ['2025-11-07T00:00:00-06:00', 'Nov 7, 2025'],
])('formatStartTime(%s) is "%s"', (time, expectedText) => {
  expect(formatStartTime(time, START_TIME)).toBe(expectedText);
});

test.each([
  [null, 'Further notice'],
  ['2027-05-26T00:00:00-05:00', 'May 25, end of day'],
  ['2027-01-11T19:00:00-06:00', 'Today, 7:00 PM'],
])('formatEndTime(%s) is "%s"', (time, expectedText) => {
  expect(formatEndTime(time, START_TIME)).toBe(expectedText);
});
