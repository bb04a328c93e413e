import { createStopList, RIDER_POINT, STOPS } from '../../../__tests__/support/testNetwork.js';
import { createStopCatalog } from '../stopCatalog.js';

const catalog = createStopCatalog(createStopList());

test('a stop keeps every field through the bundled format', () => {
  expect(catalog.getStop(STOPS.belmont.id)).toEqual(STOPS.belmont);
});

test('an unknown stop id gives undefined', () => {
  expect(catalog.getStop('cta:0')).toBeUndefined();
});

test('findStopsWithin returns the stops inside the radius, nearest first', () => {
  const matches = catalog.findStopsWithin(RIDER_POINT, 300);

  expect(
    matches.map(({ stop, distanceMeters }) => [stop.name, Math.round(distanceMeters)]),
  ).toEqual([
    ['Clark & Belmont', 50],
    ['Belmont', 110],
    ['Belmont & Halsted', 200],
  ]);
});

test('findStopsWithin excludes a stop at the same latitude but far to the east', () => {
  expect(catalog.findStopsWithin({ ...RIDER_POINT, lon: RIDER_POINT.lon - 0.1 }, 800)).toEqual([]);
});

test('a route that is newer than the bundled list is named after its id', () => {
  expect(catalog.getRoute('cta:X99')).toMatchObject({ shortName: 'X99', mode: 'bus' });
});
