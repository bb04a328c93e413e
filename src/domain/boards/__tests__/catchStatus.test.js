import {
  createDeparture,
  getTimeAfterStart,
  START_TIME,
} from '../../../__tests__/support/records.js';
import { MINUTE_MS } from '../../../config/constants.js';
import { describeTime, getCatchStatus, isCatchable } from '../catchStatus.js';

const OPTIONS = { now: START_TIME, walk: { minutes: 2, isDistant: false }, tightMinutes: 3 };

test.each([
  [5, 'comfortable'],
  [4.99, 'tight'],
  [2, 'tight'],
  [1.99, 'tooLate'],
])('a departure in %d minutes with a 2-minute walk is %s', (departsInMinutes, expectedStatus) => {
  expect(getCatchStatus({ departsInMinutes, walkMinutes: 2, tightMinutes: 3 })).toBe(
    expectedStatus,
  );
});

test('the prediction takes precedence over the schedule', () => {
  const departure = createDeparture({ inMinutes: 1, predictedAt: getTimeAfterStart(9) });

  expect(describeTime(departure, OPTIONS)).toMatchObject({ minutes: 9, status: 'comfortable' });
});

test('the countdown rounds down', () => {
  expect(describeTime(createDeparture({ inMinutes: 5.9 }), OPTIONS).minutes).toBe(5);
});

test('a cancelled departure is never catchable', () => {
  expect(isCatchable(describeTime(createDeparture({ cancelled: true }), OPTIONS))).toBe(false);
});

test.each([
  ['no walk', null],
  ['a distant stop', { minutes: 61, isDistant: true }],
])('a time is neutral with %s', (_name, walk) => {
  expect(describeTime(createDeparture(), { ...OPTIONS, walk })).toMatchObject({
    status: 'neutral',
    slackMinutes: null,
  });
});

test('a connection’s slack counts from the arrival at readyAt', () => {
  const time = describeTime(createDeparture({ inMinutes: 10 }), {
    ...OPTIONS,
    readyAt: START_TIME + 7 * MINUTE_MS,
  });

  expect(time).toMatchObject({ minutes: 10, slackMinutes: 1, status: 'tight' });
});
