import { createDeparture } from '../../../__tests__/support/records.js';
import { STOPS } from '../../../__tests__/support/testNetwork.js';
import { createFollowedTrip, createTripUpdate } from '../../../__tests__/support/tripRecords.js';
import { findAdjacentStopTimes, findUsualStopTime } from '../alighting.js';
import { findMatchingStopTime } from '../tripState.js';

const createRide = (boardStop, alightStop, headsign = '95th/Dan Ryan') => ({
  routeId: 'cta:Red',
  headsign,
  boardStopId: boardStop.id,
  alightStopId: alightStop.id,
});

function findUsualStopName(recentRides, updateOptions) {
  const update = createTripUpdate(updateOptions);
  return findUsualStopTime(update, update.stopTimes[1], recentRides)?.stopName;
}

describe('findUsualStopTime', () => {
  test('it finds the stop chosen last time on the route and headsign', () => {
    expect(findUsualStopName([createRide(STOPS.belmont, STOPS.grand)])).toBe('Grand');
  });

  test('it ignores a ride in the other direction', () => {
    expect(findUsualStopName([createRide(STOPS.lake, STOPS.fullerton, 'Howard')])).toBeUndefined();
  });

  test('it accepts another headsign in the same direction', () => {
    expect(findUsualStopName([createRide(STOPS.belmont, STOPS.grand, 'Roosevelt')])).toBe('Grand');
  });

  test('it ignores a stop that this trip skips', () => {
    const stopChanges = { 7: { skipped: true } };

    expect(
      findUsualStopName([createRide(STOPS.belmont, STOPS.grand)], { stopChanges }),
    ).toBeUndefined();
  });
});

describe('findMatchingStopTime', () => {
  test('it tells the two visits of a Loop trip apart', () => {
    const { stopTimes } = createTripUpdate({ stopChanges: { 7: { stopId: STOPS.belmont.id } } });

    expect(
      findMatchingStopTime(stopTimes, createDeparture({ inMinutes: 20, sequence: 7 })).sequence,
    ).toBe(7);
  });
});

describe('findAdjacentStopTimes', () => {
  const getNames = (options) =>
    findAdjacentStopTimes(createFollowedTrip(options)).map(({ stopName }) => stopName);

  test('it omits stops with no drop-off', () => {
    expect(getNames({ stopChanges: { 5: { canAlight: false } } })).toEqual([
      'North/Clybourn',
      'Grand',
    ]);
  });

  test('it omits stops that are passed', () => {
    expect(getNames({ atMinutes: 17 })).toEqual(['Grand']);
  });
});
