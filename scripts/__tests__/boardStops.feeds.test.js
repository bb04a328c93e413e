import path from 'node:path';
import { importTimetable } from '../../server/timetable/importTimetable.js';
import { findBoardStops } from '../../src/domain/boards/nearbySet.js';
import { createStopCatalog } from '../../src/domain/stops/stopCatalog.js';
import {
  createSearchIndex,
  searchStops,
  sortSearchIndex,
} from '../../src/domain/stops/stopSearch.js';
import { buildStopList } from '../stopList/buildStopList.js';

const STATE_AND_MADISON = { lat: 41.882, lon: -87.6278 };
const UNION_STATION = { lat: 41.8787, lon: -87.6403 };
const BELMONT = { lat: 41.9398, lon: -87.6534 };
const NAPERVILLE = { lat: 41.7772, lon: -88.1473 };

const importFeed = (agencyId, fileName) =>
  importTimetable({
    agencyId,
    zipPath: path.join(process.env.FEED_DATA_DIRECTORY, 'gtfs', agencyId, fileName),
  });

let catalog;
let searchIndex;

beforeAll(async () => {
  const cta = await importFeed('cta', 'full-size-partly-synthetic.zip');
  const metra = await importFeed('metra', 'schedule-2026-12.zip');
  catalog = createStopCatalog(buildStopList({ cta, metra }));
  searchIndex = sortSearchIndex(await createSearchIndex(catalog, () => {}), STATE_AND_MADISON);
});

const findStops = (point, board) =>
  findBoardStops(catalog, point, {
    filter: { board, mode: null, routeIds: [], stepFreeOnly: false },
    walkSpeedMps: 1.3,
  });

const getRouteIds = (stops) => new Set(stops.flatMap((stop) => stop.routeIds));
const getNames = (stops) => stops.map((stop) => stop.name);

describe('the nearby set', () => {
  test.each([
    ['State and Madison', STATE_AND_MADISON, 0.9],
    ['Union Station', UNION_STATION, 0.8],
  ])('15 stops at %s show most of the routes within 800 m', (_name, point, minimumShare) => {
    const closeStops = catalog
      .findStopsWithin(point, 800)
      .map(({ stop }) => stop)
      .filter(({ mode }) => mode !== 'commuter');

    const { nearby } = findStops(point, 'nearby');

    expect(nearby).toHaveLength(15);
    expect(getRouteIds(nearby).size / getRouteIds(closeStops).size).toBeGreaterThanOrEqual(
      minimumShare,
    );
  });

  test('State and Madison shows all seven downtown L lines', () => {
    const stations = findStops(STATE_AND_MADISON, 'nearby').nearby.filter(
      ({ mode }) => mode === 'rail',
    );

    expect(getRouteIds(stations).size).toBe(7);
  });

  test('Belmont shows its own station before any other', () => {
    const stations = findStops(BELMONT, 'nearby').nearby.filter(({ mode }) => mode === 'rail');

    expect(stations[0].id).toBe('cta:41320');
  });

  test('Metra at State and Madison adds the terminals of the missing lines', () => {
    const { nearby, farther } = findStops(STATE_AND_MADISON, 'metra');

    expect(getRouteIds([...nearby, ...farther]).size).toBe(11);
    expect(getNames(farther)).toEqual(expect.arrayContaining(['Union Station', 'Ogilvie']));
  });

  test('Naperville has a Metra station and no CTA stop', () => {
    expect(getNames(findStops(NAPERVILLE, 'metra').nearby)).toEqual(['Naperville']);
    expect(findStops(NAPERVILLE, 'nearby')).toEqual({
      nearby: [],
      farther: [],
      hasCloseStop: false,
    });
  });
});

describe('search', () => {
  test.each([
    ['clark lake', 'cta:40380'],
    ['Clark/Lake', 'cta:40380'],
    ['clark and lake', 'cta:40380'],
    ['lake & clark', 'cta:40380'],
    ['ohare', 'cta:40890'],
    ['O’Hare', 'cta:40890'],
    ['o hare', 'cta:40890'],
    ['union station', 'metra:CUS'],
    ['ogilvie', 'metra:OTC'],
    ['otc', 'metra:OTC'],
    ['belmont red line', 'cta:41320'],
    ['belmont blue', 'cta:40060'],
    ['95th', 'cta:40450'],
    ['2357', 'cta:2357'],
    ['stop #2357', 'cta:2357'],
  ])('"%s" finds %s first', (query, expectedStopId) => {
    expect(searchStops(searchIndex, query)[0].id).toBe(expectedStopId);
  });

  test.each([
    ['151 bus', 'cta:151'],
    ['UP-N', 'metra:UP-N'],
  ])('"%s" finds the stops of %s first', (query, routeId) => {
    const stops = searchStops(searchIndex, query).slice(0, 20);

    expect(stops.filter(({ routeIds }) => routeIds.includes(routeId))).toHaveLength(20);
  });
});
