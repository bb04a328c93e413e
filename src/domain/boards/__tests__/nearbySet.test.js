import fc from 'fast-check';
import {
  createStop,
  createStopList,
  RIDER_POINT,
  STOPS,
} from '../../../__tests__/support/testNetwork.js';
import { getDistanceMeters, isInRegion } from '../../../utils/geometry.js';
import { createStopCatalog } from '../../stops/stopCatalog.js';
import { findBoardStops } from '../nearbySet.js';

function findStops(stops, filterFields) {
  const filter = {
    board: 'nearby',
    mode: null,
    routeIds: [],
    stepFreeOnly: false,
    ...filterFields,
  };
  return findBoardStops(createStopCatalog(createStopList({ stops })), RIDER_POINT, {
    filter,
    walkSpeedMps: 1.3,
  });
}

const getIds = (stops) => stops.map(({ id }) => id);
const getNames = (stops) => stops.map(({ name }) => name);
const createBusStop = (name, meters, routeIds = ['cta:22']) =>
  createStop(`cta:${name}`, name, meters, routeIds, { mode: 'bus' });
const createMetraStation = (name, meters, routeIds) =>
  createStop(`metra:${name}`, name, meters, routeIds, { mode: 'commuter' });

describe('filters', () => {
  test.each([
    [{}, ['Clark & Belmont', 'Belmont', 'Belmont & Halsted', 'Sheridan']],
    [{ mode: 'rail' }, ['Belmont', 'Sheridan']],
    [{ routeIds: ['cta:Brn', 'cta:77'] }, ['Belmont', 'Belmont & Halsted']],
    [{ stepFreeOnly: true }, ['Clark & Belmont', 'Belmont', 'Belmont & Halsted']],
    [{ board: 'metra' }, ['Ravenswood']],
  ])('%j gives %j', (filter, expectedNames) => {
    expect(getNames(findStops(Object.values(STOPS), filter).nearby)).toEqual(expectedNames);
  });

  test('the step-free filter removes a station with unconfirmed access', () => {
    expect(
      findStops([{ ...STOPS.ravenswood, stepFree: null }], { board: 'metra', stepFreeOnly: true })
        .nearby,
    ).toEqual([]);
  });
});

describe('with more than 15 stops', () => {
  const CROWDED_STOPS = Array.from({ length: 20 }, (_, index) =>
    createBusStop(`close${index}`, 30 + index),
  );

  test('a station that adds a line is kept, and one that adds none is not', () => {
    const names = getNames(findStops([...CROWDED_STOPS, STOPS.belmont, STOPS.sheridan]).nearby);

    expect(names.filter((name) => !name.startsWith('close'))).toEqual(['Belmont']);
  });

  test('a farther stop with a new route replaces a nearer one with none', () => {
    expect(
      getNames(findStops([...CROWDED_STOPS, createBusStop('new', 700, ['cta:77'])]).nearby),
    ).toContain('new');
  });

  test('the filter applies before the limit', () => {
    expect(
      getNames(
        findStops([...CROWDED_STOPS, STOPS.belmont, STOPS.sheridan], { routeIds: ['cta:Red'] })
          .nearby,
      ),
    ).toEqual(['Belmont', 'Sheridan']);
  });
});

describe('farther away', () => {
  test('Metra adds the nearest station of each missing line within 2 km', () => {
    const { farther } = findStops(
      [
        createMetraStation('close', 300, ['metra:UP-N']),
        createMetraStation('sameLine', 900, ['metra:UP-N']),
        createMetraStation('newLine', 1200, ['metra:BNSF']),
        createMetraStation('newLineAgain', 1500, ['metra:BNSF']),
        createMetraStation('tooFar', 2100, ['metra:ME']),
      ],
      { board: 'metra' },
    );

    expect(getNames(farther)).toEqual(['newLine']);
  });

  test('Metra shows the nearest station at any distance when none is within 2 km', () => {
    expect(
      getNames(
        findStops([STOPS.ogilvie, createMetraStation('far', 9000, ['metra:ME'])], {
          board: 'metra',
        }).farther,
      ),
    ).toEqual(['Ogilvie']);
  });

  test('an empty Nearby board shows up to three stops within 2 km', () => {
    const stops = [900, 1000, 1100, 1200].map((meters) => createBusStop(`${meters}`, meters));

    expect(getNames(findStops(stops).farther)).toEqual(['900', '1000', '1100']);
  });

  test('a Nearby board that a filter emptied shows none', () => {
    expect(findStops([STOPS.clarkBus, STOPS.fullerton], { mode: 'rail' })).toEqual({
      nearby: [],
      farther: [],
      hasCloseStop: true,
    });
  });
});

test('Milwaukee is outside the region', () => {
  expect([isInRegion(RIDER_POINT), isInRegion({ lat: 43.04, lon: -87.91 })]).toEqual([true, false]);
});

describe('for any set of stops', () => {
  const ROUTE_IDS = {
    bus: Array.from({ length: 30 }, (_, index) => `cta:${index}`),
    rail: ['Red', 'Blue', 'Brn', 'G', 'Org', 'P', 'Pink', 'Y'].map((name) => `cta:${name}`),
    commuter: ['metra:UP-N', 'metra:BNSF', 'metra:ME'],
  };
  const stopsArbitrary = fc
    .array(
      fc.constantFrom('bus', 'bus', 'bus', 'rail', 'commuter').chain((mode) =>
        fc.record({
          mode: fc.constant(mode),
          routeIds: fc.subarray(ROUTE_IDS[mode], { minLength: 1, maxLength: 3 }),
          meters: fc.integer({ min: 1, max: 1100 }),
        }),
      ),
      { maxLength: 80, size: 'max' },
    )
    // The fraction keeps distances distinct, and off the 800 m boundary.
    .map((specs) =>
      specs.map(({ mode, routeIds, meters }, index) =>
        createStop(`cta:s${index}`, `Stop ${index}`, meters + 0.1 + index / 100, routeIds, {
          mode,
        }),
      ),
    );

  const getDistance = (stop) => getDistanceMeters(RIDER_POINT, stop);
  const getRailRouteIds = (stops) =>
    new Set(stops.filter(({ mode }) => mode === 'rail').flatMap((stop) => stop.routeIds));

  /** Calls check(nearby, closeStops, stops); closeStops are the CTA stops within 800 m, nearest first. */
  function checkProperty(check) {
    const property = fc.property(stopsArbitrary, (stops) => {
      const closeStops = stops
        .filter((stop) => stop.mode !== 'commuter' && getDistance(stop) <= 800)
        .sort((a, b) => getDistance(a) - getDistance(b));
      check(findStops(stops).nearby, closeStops, stops);
    });
    fc.assert(property, { seed: 312, numRuns: 150 });
  }

  test('the set has 15 stops, or all when there are fewer', () => {
    checkProperty((nearby, closeStops) =>
      expect(nearby).toHaveLength(Math.min(15, closeStops.length)),
    );
  });

  test('the set holds distinct stops within 800 m, nearest first', () => {
    checkProperty((nearby, closeStops) =>
      expect(getIds(nearby)).toEqual(
        getIds(closeStops).filter((id) => getIds(nearby).includes(id)),
      ),
    );
  });

  test('the set shows every L line within 800 m', () => {
    checkProperty((nearby, closeStops) =>
      expect(getRailRouteIds(nearby)).toEqual(getRailRouteIds(closeStops)),
    );
  });

  test('the set has the four nearest bus stops', () => {
    const getNearestBusIds = (stops) =>
      getIds(stops.filter(({ mode }) => mode === 'bus').slice(0, 4));

    checkProperty((nearby, closeStops) =>
      expect(getNearestBusIds(nearby)).toEqual(getNearestBusIds(closeStops)),
    );
  });

  test('the Metra board has at most 15 stations, none of them twice', () => {
    checkProperty((_nearby, _closeStops, stops) => {
      const { nearby, farther } = findStops(stops, { board: 'metra' });

      expect([...nearby, ...farther]).toEqual([...new Set([...nearby, ...farther])].slice(0, 15));
    });
  });
});
