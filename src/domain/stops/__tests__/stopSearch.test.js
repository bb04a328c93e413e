import {
  createStop,
  createStopList,
  RIDER_POINT,
  STOPS,
} from '../../../__tests__/support/testNetwork.js';
import { createStopCatalog } from '../stopCatalog.js';
import { createSearchIndex, searchStops, sortSearchIndex } from '../stopSearch.js';

const stops = [
  ...Object.values(STOPS),
  createStop('cta:40380', 'Clark/Lake', -6000, ['cta:Brn']),
  createStop('cta:1850', 'Clark & Lake', -5990, ['cta:22'], { direction: 'Northbound' }),
  createStop('cta:40890', "O'Hare", 9000, ['cta:Red']),
  createStop('metra:OHARE', "O'Hare Transfer", 8000, ['metra:UP-N']),
  createStop('metra:CUS', 'Union Station', -7000, ['metra:UP-N']),
];
let index;

beforeAll(async () => {
  const catalog = createStopCatalog(createStopList({ stops }));
  index = sortSearchIndex(await createSearchIndex(catalog, () => {}), RIDER_POINT);
});

const findNames = (query) => searchStops(index, query).map(({ name }) => name);

test.each([
  'clark lake',
  'Clark/Lake',
  'clark and lake',
  'CLARK & LAKE',
  '  lake at clark ',
  'clark st. and lake st.',
  'clárk lak',
])('"%s" finds the station, then the bus stop', (query) => {
  expect(findNames(query)).toEqual(['Clark/Lake', 'Clark & Lake']);
});

test.each([
  ['ohare', "O'Hare"],
  ['O’Hare', "O'Hare"],
  ['o hare', "O'Hare"],
  ['union station', 'Union Station'],
  ['otc', 'Ogilvie'],
  ['belmont brown line', 'Belmont'],
  ['belmont westbound', 'Belmont & Halsted'],
  ['westbound belmont', 'Belmont & Halsted'],
  ['9293', 'Belmont & Halsted'],
  ['Stop #9293', 'Belmont & Halsted'],
])('"%s" finds %s first', (query, expectedName) => {
  expect(findNames(query)[0]).toBe(expectedName);
});

test.each(['22', 'route 22', '#22 bus'])(
  '"%s" finds the stops of the route, nearest first',
  (query) => {
    expect(findNames(query)).toEqual(['Clark & Belmont', 'Clark & Lake']);
  },
);

test('a half-typed "and" keeps the results of the first word', () => {
  expect(findNames('clark an')).toEqual(expect.arrayContaining(findNames('clark')));
});

test('an index of several batches has each stop once, and yields after each batch', async () => {
  const manyStops = Array.from({ length: 2500 }, (_, number) =>
    createStop(`cta:${number}`, `Stop ${number}`, number, ['cta:22']),
  );
  const yieldToEventLoop = jest.fn();

  const entries = await createSearchIndex(
    createStopCatalog(createStopList({ stops: manyStops })),
    yieldToEventLoop,
  );

  expect(entries.map(({ stop }) => stop.id)).toEqual(manyStops.map(({ id }) => id));
  expect(yieldToEventLoop).toHaveBeenCalledTimes(3);
});

test.each(['', '   ', '&/.*(', 'zzz', '🚌'])('"%s" finds nothing', (query) => {
  expect(findNames(query)).toEqual([]);
});
