import fc from 'fast-check';
import { getEpochAfterStart } from '../../../__tests__/support/records.js';
import { createFollowedTrip, createTripUpdate } from '../../../__tests__/support/tripRecords.js';
import { getTripProgress } from '../tripProgress.js';
import { advanceTrip, applyTripUpdate, isTripInProgress, LOST_AFTER_MS } from '../tripState.js';
import { describeArrival, describeTrip, getTripAnnouncement } from '../tripText.js';

const PARAMETERS = { seed: 312, numRuns: 200 };

const eventArbitrary = fc.record({
  type: fc.constantFrom('live', 'live', 'live', 'silent', 'offline', 'notFound', 'cancelled'),
  elapsedSeconds: fc.oneof(fc.integer({ min: 0, max: 120 }), fc.integer({ min: 0, max: 600 })),
  delayMinutes: fc.integer({ min: -3, max: 15 }),
  skippedSequence: fc.integer({ min: 1, max: 30 }),
});

function applyEvent(trip, { type, delayMinutes, skippedSequence }, atMinutes) {
  const now = getEpochAfterStart(atMinutes);
  if (type === 'offline') return advanceTrip(trip, now);
  if (type === 'notFound') return applyTripUpdate(trip, null, now);
  const update = createTripUpdate({
    atMinutes,
    delayMinutes,
    isLive: type === 'live',
    cancelled: type === 'cancelled',
    stopChanges: { [skippedSequence]: { skipped: true } },
  });
  return applyTripUpdate(trip, update, now);
}

/** Calls assertStep({ previous, trip, event, now }) after each event of random trip histories. */
function checkEveryStep(assertStep) {
  const alightSequenceArbitrary = fc.integer({ min: 3, max: 8 });
  const eventsArbitrary = fc.array(eventArbitrary, { minLength: 5, maxLength: 30, size: 'max' });
  const property = fc.property(
    alightSequenceArbitrary,
    eventsArbitrary,
    (alightSequence, events) => {
      let trip = createFollowedTrip({ alightSequence });
      let atMinutes = 0;
      for (const event of events) {
        const previous = trip;
        atMinutes += event.elapsedSeconds / 60;
        trip = applyEvent(previous, event, atMinutes);
        assertStep({ previous, trip, event, now: getEpochAfterStart(atMinutes) });
      }
    },
  );
  fc.assert(property, PARAMETERS);
}

test('passedSequence never decreases', () => {
  checkEveryStep(({ previous, trip }) =>
    expect(trip.passedSequence).toBeGreaterThanOrEqual(previous.passedSequence),
  );
});

test('an arrived or ended trip never changes', () => {
  checkEveryStep(({ previous, trip }) => {
    if (!isTripInProgress(previous)) expect(trip).toBe(previous);
  });
});

test('a trip has arrived only when its alighting stop is passed', () => {
  checkEveryStep(({ trip }) => {
    if (trip.state === 'arrived')
      expect(trip.passedSequence).toBeGreaterThanOrEqual(trip.alightSequence);
  });
});

test('a trip is not lost after a live update', () => {
  checkEveryStep(({ trip, event }) => {
    if (event.type === 'live') expect(trip.state).not.toBe('lost');
  });
});

test('a trip that has set out is not active 5 minutes after its last live update', () => {
  checkEveryStep(({ trip, now }) => {
    const silentSince = Math.max(
      Date.parse(trip.liveAt),
      Date.parse(trip.stopTimes[0].scheduledAt),
    );
    if (now - silentSince >= LOST_AFTER_MS) expect(trip.state).not.toBe('active');
  });
});

test('a lost trip shows scheduled times only', () => {
  checkEveryStep(({ trip, now }) => {
    const { rideStops } = getTripProgress(trip, now);
    if (trip.state === 'lost')
      expect(rideStops.map(({ time }) => time)).toEqual(
        rideStops.map(({ scheduledAt }) => scheduledAt),
      );
  });
});

test('every state has complete text', () => {
  checkEveryStep(({ trip, now }) => {
    const progress = getTripProgress(trip, now);
    const { title, detail } = describeTrip(progress, now);

    expect(
      [title, detail, describeArrival(progress, now), getTripAnnouncement(progress)].join('|'),
    ).not.toMatch(/undefined|null|NaN|\b0 stops|-\d/);
  });
});
