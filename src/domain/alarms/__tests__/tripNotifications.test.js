import { getEpochAfterStart } from '../../../__tests__/support/records.js';
import { createFollowedTrip } from '../../../__tests__/support/tripRecords.js';
import { getTripProgress } from '../../trip/tripProgress.js';
import { getLockScreenContent } from '../../widgets/lockScreenContent.js';
import { getMaxAlertBeforeStops, planStopAlert } from '../tripNotifications.js';

/** The ride is Belmont (minute 10), Fullerton, North/Clybourn, Clark/Division (16), Chicago (18). */
function createRide({ alertBeforeStops = 1, atMinutes = 0, ...options } = {}) {
  const trip = { ...createFollowedTrip({ atMinutes, ...options }), alertBeforeStops };
  const now = getEpochAfterStart(atMinutes);
  return { trip, progress: getTripProgress(trip, now), now };
}

function planAlert(options) {
  const { trip, progress, now } = createRide(options);
  return planStopAlert(trip, progress, now)[0];
}

describe('planStopAlert', () => {
  test.each([
    ['the stop before the alighting stop', {}, 16, 'Your stop is next: Chicago'],
    ['a trigger stop farther ahead', { alertBeforeStops: 3 }, 12, '3 stops to Chicago'],
    ['the predicted time of a late vehicle', { delayMinutes: 4 }, 20, 'Your stop is next: Chicago'],
    [
      'the boarding stop of a short ride',
      { alightSequence: 3, alertBeforeStops: 2 },
      10,
      'Your stop is next: Fullerton',
    ],
    [
      'the stop before a skipped one',
      { stopChanges: { 5: { skipped: true } } },
      14,
      'Your stop is next: Chicago',
    ],
    [
      'once when the trigger stop is passed early',
      { atMinutes: 15, stopChanges: { 5: { passed: true } } },
      15,
      'Your stop is next: Chicago',
    ],
    [
      'once when one refresh passes both stops',
      { atMinutes: 18.5 },
      18.5,
      'This is your stop: Chicago',
    ],
    ['once for a cancelled trip', { cancelled: true }, 0, 'This train is cancelled'],
    [
      'once for a skipped alighting stop',
      { atMinutes: 11, stopChanges: { 6: { skipped: true } } },
      11,
      'Not stopping at Chicago',
    ],
    [
      'once for an alighting stop that is skipped before boarding',
      { stopChanges: { 6: { skipped: true } } },
      0,
      'Not stopping at Chicago',
    ],
  ])('fires at %s', (_name, options, minutes, title) => {
    expect(planAlert(options)).toMatchObject({ fireAt: getEpochAfterStart(minutes), title });
  });

  test('plans nothing long after the arrival', () => {
    expect(planAlert({ atMinutes: 21 })).toBeUndefined();
  });
});

test('alertBeforeStops cannot be raised to a stop that is behind', () => {
  expect(getMaxAlertBeforeStops(createRide({ atMinutes: 13 }).progress)).toBe(2);
});

describe('getLockScreenContent', () => {
  function getContent(options) {
    const { progress, now } = createRide(options);
    return getLockScreenContent(progress, now);
  }

  test('gives the route, next stop, stops left and arrival time', () => {
    expect(getContent({ atMinutes: 13 })).toMatchObject({
      routeText: 'Red Line to 95th/Dan Ryan',
      title: '3 stops to Chicago',
      subtitle: 'Next: North/Clybourn',
      arrivalTime: '8:30',
      statusText: 'Live',
      fractionDone: 0.25,
    });
  });

  test('gives the boarding time on the clock', () => {
    expect(getContent().title).toBe('Board at Belmont, 8:22');
  });

  test('gives no arrival time for a cancelled trip', () => {
    expect(getContent({ cancelled: true })).toMatchObject({
      title: 'This train is cancelled',
      arrivalTime: '',
    });
  });
});
