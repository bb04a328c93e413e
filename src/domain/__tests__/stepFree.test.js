import { createStopList, STOPS } from '../../__tests__/support/testNetwork.js';
import { findStepFreeAlternatives } from '../stepFree.js';
import { createStopCatalog } from '../stopCatalog.js';

const catalog = createStopCatalog(createStopList());

const findNames = (options) =>
  findStepFreeAlternatives({ catalog, stop: STOPS.belmont, outages: new Map(), ...options }).map(
    ({ name }) => name,
  );

test('alternatives are the two nearest step-free stations on the same line', () => {
  expect(findNames()).toEqual(['Fullerton', 'Clark/Division']);
});

test('a station with an outage of its own is not an alternative', () => {
  expect(findNames({ outages: new Map([[STOPS.fullerton.id, []]]) })).toEqual([
    'Clark/Division',
    'Chicago',
  ]);
});

test('routeId limits the alternatives to that line', () => {
  expect(findNames({ routeId: 'cta:Brn' })).toEqual(['Fullerton']);
});
