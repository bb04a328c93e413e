import { getEpochAfterStart, getTimeAfterStart } from '../../../__tests__/support/records.js';
import { createFollowedTrip } from '../../../__tests__/support/tripRecords.js';
import { getTripProgress } from '../tripProgress.js';
import { advanceTrip } from '../tripState.js';
import { describeTrip, getTripAnnouncement } from '../tripText.js';

/** The progress of a trip that was last refreshed at options.atMinutes, silentMinutes later. */
function getProgress({ silentMinutes = 0, ...options } = {}) {
  const now = getEpochAfterStart((options.atMinutes ?? 0) + silentMinutes);
  return getTripProgress(advanceTrip(createFollowedTrip(options), now), now);
}

const getNames = (stops) => stops.map(({ stopName }) => stopName);

describe('getTripProgress', () => {
  test('the remaining stops follow the boarding stop and include the alighting stop', () => {
    expect(getNames(getProgress().remainingStops)).toEqual([
      'Fullerton',
      'North/Clybourn',
      'Clark/Division',
      'Chicago',
    ]);
  });

  test('a passed stop is not a remaining stop', () => {
    expect(getNames(getProgress({ atMinutes: 15 }).remainingStops)).toEqual([
      'Clark/Division',
      'Chicago',
    ]);
  });

  test('a skipped stop is neither counted nor next', () => {
    const progress = getProgress({ atMinutes: 11, stopChanges: { 3: { skipped: true } } });

    expect(progress).toMatchObject({ stopCount: 3, nextStop: { stopName: 'North/Clybourn' } });
  });

  test('a minute without updates changes nothing', () => {
    expect(getProgress({ atMinutes: 11.5, silentMinutes: 1 })).toEqual(
      getProgress({ atMinutes: 11.5 }),
    );
  });

  test('in a tunnel the last predictions estimate the next stop', () => {
    const progress = getProgress({ atMinutes: 12, delayMinutes: 1, silentMinutes: 3.5 });

    expect(progress).toMatchObject({
      timeSource: 'stale',
      stopCount: 2,
      nextStop: { stopName: 'Clark/Division' },
    });
  });

  test('an estimate does not pass the alighting stop', () => {
    expect(getProgress({ atMinutes: 11, silentMinutes: 20 })).toMatchObject({
      phase: 'riding',
      stopCount: 1,
    });
  });

  test('a lost trip shows the scheduled arrival', () => {
    const progress = getProgress({ atMinutes: 14, delayMinutes: 3, silentMinutes: 5 });

    expect(progress).toMatchObject({
      isLost: true,
      timeSource: 'scheduled',
      arrivesAt: getTimeAfterStart(18),
    });
  });

  test('the headsign follows the sign of a Loop train', () => {
    const stopChanges = { 4: { headsign: 'Kimball' } };

    const headsigns = [13, 15].map((atMinutes) => getProgress({ atMinutes, stopChanges }).headsign);

    expect(headsigns).toEqual(['95th/Dan Ryan', 'Kimball']);
  });
});

describe('describeTrip', () => {
  test.each([
    [{ atMinutes: 0 }, 'Board in 10 min', 'Belmont at 8:22 · Your train hasn’t set out yet'],
    [
      { atMinutes: 8.5 },
      'Board in 1 min',
      'Belmont at 8:22 · Your train left Sheridan, 1 stop away',
    ],
    [
      { atMinutes: 9.5 },
      'Due at Belmont',
      'Belmont at 8:22 · Your train left Sheridan, 1 stop away',
    ],
    [{ atMinutes: 11 }, '4 stops to Chicago', 'Next: Fullerton'],
    [
      { atMinutes: 11, silentMinutes: 4 },
      'About 2 stops to Chicago',
      'Probably next: Clark/Division',
    ],
    [{ atMinutes: 11, silentMinutes: 8 }, 'Due at Chicago', 'No live update to confirm it'],
    [
      { atMinutes: 8.5, isLive: false },
      'Board in 1 min',
      'Belmont at 8:22 · Your train should be about 1 stop away',
    ],
    [{ atMinutes: 19 }, 'Arrived at Chicago', 'Belmont to Chicago'],
    [{ cancelled: true }, 'This train is cancelled', 'Take another departure'],
    [
      { stopChanges: { 2: { skipped: true } } },
      'Not stopping at Belmont',
      'Take another departure',
    ],
    [{ stopChanges: { 6: { skipped: true } } }, 'Not stopping at Chicago', 'Choose another stop'],
  ])('%j is "%s"', (options, title, detail) => {
    const now = getEpochAfterStart((options.atMinutes ?? 0) + (options.silentMinutes ?? 0));

    expect(describeTrip(getProgress(options), now)).toEqual({ title, detail });
  });
});

describe('getTripAnnouncement', () => {
  test('it names the next stop and the stops left', () => {
    expect(getTripAnnouncement(getProgress({ atMinutes: 11 }))).toBe(
      'Next stop: Fullerton. 4 stops to Chicago.',
    );
  });

  test('it says when the next stop is the alighting stop', () => {
    expect(getTripAnnouncement(getProgress({ atMinutes: 17 }))).toBe(
      'Next stop: Chicago. This is your stop.',
    );
  });

  test('it does not change with the countdown', () => {
    expect(getTripAnnouncement(getProgress({ atMinutes: 5 }))).toBe(
      getTripAnnouncement(getProgress()),
    );
  });
});
