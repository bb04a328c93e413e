import { getPointNorthOfRider, RIDER_POINT } from '../../../__tests__/support/testNetwork.js';
import { formatMiles } from '../../../utils/text.js';
import { formatWalk, getWalk, getWalkMinutes } from '../walkTime.js';

test.each([
  [26, 1.3, 1],
  [120, 1.3, 2],
  [121, 1.3, 3],
  [400, 1, 9],
  [400, 1.3, 7],
  [400, 1.6, 6],
])('%d m at %d m/s is a walk of %d minutes', (distanceMeters, walkSpeedMps, expectedMinutes) => {
  expect(getWalkMinutes(distanceMeters, walkSpeedMps)).toBe(expectedMinutes);
});

test('within 25 m the walk is 0 minutes', () => {
  expect(getWalkMinutes(25, 1)).toBe(0);
});

test.each([
  [20, 'You’re here'],
  [200, '4 min walk'],
  [3590, '60 min walk'],
  [3700, '2.3 mi away'],
  [45_000, '28 mi away'],
])('a stop %d m away reads "%s"', (distanceMeters, expectedText) => {
  expect(formatWalk(getWalk(RIDER_POINT, getPointNorthOfRider(distanceMeters), 1.3))).toBe(
    expectedText,
  );
});

test('there is no walk without an origin', () => {
  expect(getWalk(null, RIDER_POINT, 1.3)).toBeNull();
});

test.each([
  [40, '<0.1 mi'],
  [650, '0.4 mi'],
  [19_500, '12 mi'],
])('%d m reads as %s', (distanceMeters, expectedText) => {
  expect(formatMiles(distanceMeters)).toBe(expectedText);
});
