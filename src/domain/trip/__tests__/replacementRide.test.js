import { createDeparture, getEpochAfterStart } from '../../../__tests__/support/records.js';
import { STOPS } from '../../../__tests__/support/testNetwork.js';
import { createTripUpdate, TRIP_ID } from '../../../__tests__/support/tripRecords.js';
import { chooseReplacementRide, getReplacementCandidates } from '../replacementRide.js';

const createCandidate = (tripId, updateOptions) => ({
  departure: createDeparture({ tripId, sequence: 2 }),
  update: createTripUpdate(updateOptions),
});

const chooseTripId = (candidates) =>
  chooseReplacementRide(candidates, STOPS.chicago.id)?.departure.tripId;

test('the candidates are the later dependable departures of the route', () => {
  const expectedDeparture = createDeparture({ inMinutes: 20 });
  const departures = [
    createDeparture({ inMinutes: 4 }),
    createDeparture({ inMinutes: 10 }),
    createDeparture({ inMinutes: 12, routeId: 'cta:Brn' }),
    createDeparture({ inMinutes: 14, cancelled: true }),
    createDeparture({ inMinutes: 16, untracked: true }),
    expectedDeparture,
  ];

  const candidates = getReplacementCandidates(
    departures,
    { routeId: 'cta:Red', tripId: TRIP_ID },
    getEpochAfterStart(10),
  );

  expect(candidates).toEqual([expectedDeparture]);
});

test('the ride that arrives first is chosen', () => {
  expect(
    chooseTripId([
      createCandidate('local', { delayMinutes: 9 }),
      createCandidate('express', { delayMinutes: 4 }),
    ]),
  ).toBe('express');
});

test('a ride that skips the alighting stop is not chosen', () => {
  const candidates = [
    createCandidate('express', { stopChanges: { 6: { skipped: true } } }),
    createCandidate('local', { delayMinutes: 9 }),
  ];

  expect(chooseTripId(candidates)).toBe('local');
});

test('there is no ride when every candidate is cancelled or unknown', () => {
  const candidates = [
    createCandidate('cancelled', { cancelled: true }),
    { departure: createDeparture(), update: null },
  ];

  expect(chooseReplacementRide(candidates, STOPS.chicago.id)).toBeNull();
});
