import { getEpochAfterStart, getTimeAfterStart } from '../../../__tests__/support/records.js';
import { createFollowedTrip, createTripUpdate } from '../../../__tests__/support/tripRecords.js';
import { advanceTrip, applyTripUpdate, getStopTime } from '../tripState.js';

const refreshTrip = (trip, options) =>
  applyTripUpdate(trip, createTripUpdate(options), getEpochAfterStart(options.atMinutes));

const getStateAt = (trip, minutes) => advanceTrip(trip, getEpochAfterStart(minutes)).state;

describe('arrival', () => {
  test('a trip is active until the alighting stop is passed', () => {
    expect(refreshTrip(createFollowedTrip(), { atMinutes: 17 }).state).toBe('active');
  });

  test('a trip has arrived once the alighting stop is passed', () => {
    const trip = refreshTrip(createFollowedTrip(), { atMinutes: 19 });

    expect(trip).toMatchObject({ state: 'arrived', finishedAt: getTimeAfterStart(19) });
  });

  test('a trip whose vehicle has left the feed at its last stop has arrived', () => {
    const trip = createFollowedTrip({ alightSequence: 8, atMinutes: 21 });

    expect(refreshTrip(trip, { atMinutes: 23, vehicle: null }).state).toBe('arrived');
  });

  test('the clock alone does not make a trip arrive', () => {
    expect(getStateAt(createFollowedTrip({ atMinutes: 17 }), 19)).toBe('active');
  });

  test('a trip stays active after its skipped alighting stop, until the following stop', () => {
    const stopChanges = { 6: { skipped: true } };

    const states = [19, 21].map(
      (atMinutes) => refreshTrip(createFollowedTrip(), { atMinutes, stopChanges }).state,
    );

    expect(states).toEqual(['active', 'ended']);
  });

  test('a cancelled trip does not arrive', () => {
    expect(refreshTrip(createFollowedTrip(), { atMinutes: 19, cancelled: true }).state).toBe(
      'active',
    );
  });
});

describe('lost', () => {
  test.each([
    ['the last live update', () => refreshTrip(createFollowedTrip(), { atMinutes: 11 }), 16],
    ['the start of following', () => createFollowedTrip({ atMinutes: 12, isLive: false }), 17],
    ['the scheduled start', () => createFollowedTrip(), 13],
  ])(
    'a trip is lost 5 minutes after %s, when that is the latest',
    (_name, createTrip, lostMinutes) => {
      const trip = createTrip();

      expect([getStateAt(trip, lostMinutes - 0.1), getStateAt(trip, lostMinutes)]).toEqual([
        'active',
        'lost',
      ]);
    },
  );

  test('a response without live data does not postpone the loss', () => {
    expect(
      refreshTrip(createFollowedTrip({ atMinutes: 11 }), { atMinutes: 16, isLive: false }).state,
    ).toBe('lost');
  });

  test('a lost trip is active again when updates return', () => {
    const lostTrip = advanceTrip(createFollowedTrip({ atMinutes: 11 }), getEpochAfterStart(16));

    expect(refreshTrip(lostTrip, { atMinutes: 17 }).state).toBe('active');
  });

  test('a lost trip ends 30 minutes after its last predicted arrival', () => {
    const lateTrip = createFollowedTrip({ atMinutes: 11, delayMinutes: 10 });
    const trip = refreshTrip(lateTrip, { atMinutes: 20, isLive: false });

    expect([getStateAt(trip, 57.9), getStateAt(trip, 58)]).toEqual(['lost', 'ended']);
  });
});

describe('updates', () => {
  test('the passed sequence does not decrease', () => {
    const trip = refreshTrip(createFollowedTrip({ atMinutes: 15 }), {
      atMinutes: 15.5,
      delayMinutes: 6,
    });

    expect(trip.passedSequence).toBe(4);
  });

  test('a poll without the vehicle keeps its position and its predictions', () => {
    const liveTrip = createFollowedTrip({ atMinutes: 11, delayMinutes: 2 });

    const trip = refreshTrip(liveTrip, { atMinutes: 11.5, isLive: false });

    expect(trip.vehicle).toEqual(liveTrip.vehicle);
    expect(getStopTime(trip, 6).predictedAt).toBe(getTimeAfterStart(20));
  });

  test('a timetable that renumbers the sequences keeps the stops and the progress', () => {
    const update = createTripUpdate({ atMinutes: 13, isLive: false });
    update.stopTimes.forEach((stopTime) => (stopTime.sequence *= 10));

    const trip = applyTripUpdate(
      createFollowedTrip({ atMinutes: 13 }),
      update,
      getEpochAfterStart(13),
    );

    expect(trip).toMatchObject({
      boardSequence: 20,
      alightSequence: 60,
      passedSequence: 30,
      state: 'active',
    });
  });

  test('a trip that the server no longer knows keeps its stops', () => {
    const trip = createFollowedTrip({ atMinutes: 11 });

    expect(applyTripUpdate(trip, null, getEpochAfterStart(12))).toEqual({
      ...trip,
      isUnlisted: true,
    });
  });

  test('a timetable without the alighting stop does not replace the stops', () => {
    const trip = createFollowedTrip({ atMinutes: 11 });

    const refreshedTrip = refreshTrip(trip, {
      atMinutes: 12,
      stopChanges: { 6: { stopId: 'cta:other' } },
    });

    expect(refreshedTrip).toEqual({ ...trip, isUnlisted: true });
  });

  test('a Loop trip does not arrive on its first visit to the alighting station', () => {
    const stopChanges = { 7: { stopId: 'cta:41220', stopName: 'Fullerton' } };
    const trip = createFollowedTrip({ alightSequence: 7, stopChanges });

    expect(refreshTrip(trip, { atMinutes: 13, stopChanges })).toMatchObject({
      state: 'active',
      alightSequence: 7,
    });
  });
});
