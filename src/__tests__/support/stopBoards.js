import { buildStopBoard } from '../../domain/boards/stopBoard.js';
import { createDeparture, START_TIME } from './records.js';
import { STOPS } from './testNetwork.js';

/** A live UP-N train from Ravenswood. */
export const createTrain = (fields) =>
  createDeparture({
    stopId: STOPS.ravenswood.id,
    routeId: 'metra:UP-N',
    headsign: 'Kenosha',
    trainNumber: '313',
    express: false,
    ...fields,
  });

/** Builds Belmont's board at START_TIME for a 4-minute walk, from departures fetched just then. */
export const buildTestBoard = (
  departures,
  { nextDepartures = [], status = 'live', ...options } = {},
) =>
  buildStopBoard({
    stop: STOPS.belmont,
    entry: { departures, nextDepartures, fetchedAt: START_TIME, status },
    walk: { minutes: 4, isAtStop: false, isDistant: false },
    now: START_TIME,
    tightMinutes: 3,
    ...options,
  });
