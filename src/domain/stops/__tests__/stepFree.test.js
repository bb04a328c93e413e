import { createStop, createStopList, STOPS } from '../../../__tests__/support/testNetwork.js';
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

test('a line that the two nearest stations do not serve gets its own alternative', () => {
  const [stop, ...others] = [
    createStop('cta:1', 'Junction', 0, ['cta:Brn', 'cta:Red']),
    createStop('cta:2', 'First Brown', 500, ['cta:Brn']),
    createStop('cta:3', 'Second Brown', 600, ['cta:Brn']),
    createStop('cta:4', 'Third Brown', 700, ['cta:Brn']),
    createStop('cta:5', 'First Red', 1500, ['cta:Red']),
    createStop('cta:6', 'Second Red', 2000, ['cta:Red']),
  ];
  const junctionCatalog = createStopCatalog(createStopList({ stops: [stop, ...others] }));

  expect(findNames({ catalog: junctionCatalog, stop })).toEqual([
    'First Brown',
    'Second Brown',
    'First Red',
  ]);
});
