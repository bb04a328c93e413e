import { z } from 'zod';
import { getAgencyId } from '../../domain/agencies.js';
import { splitIntoChunks } from '../../utils/collections.js';
import { api, fetchQuery } from '../api.js';
import { instantSchema } from '../schemas.js';

/** The server's limit for one request. */
const MAX_STOP_IDS = 40;

export const departureSchema = z.object({
  tripId: z.string(),
  stopId: z.string(),
  routeId: z.string(),
  headsign: z.string(),
  scheduledAt: instantSchema,
  predictedAt: instantSchema.nullable().default(null),
  realtime: z.boolean(),
  vehicleId: z.string().nullable().default(null),
  sequence: z.number().nullable().default(null),
  cancelled: z.boolean().default(false),
  untracked: z.boolean().default(false),
  trainNumber: z.string().nullish(),
  express: z.boolean().nullish(),
});

const feedStatusSchema = z.object({
  status: z.enum(['live', 'unavailable']),
  hasTimetable: z.boolean().default(true),
});

export const { getDepartures } = api.injectEndpoints({
  endpoints: (build) => ({
    getDepartures: build.query({
      // Ids in distance order would tell the server where the rider stands.
      query: ({ stopIds, startTime }) => ({
        url: '/v1/departures',
        params: { stopIds: [...stopIds].sort().join(','), startTime },
      }),
      responseSchema: z.object({
        departures: z.array(departureSchema),
        nextDepartures: z.array(departureSchema),
        unknownStopIds: z.array(z.string()),
        feedStatuses: z.object({ cta: feedStatusSchema, metra: feedStatusSchema }),
      }),
    }),
  }),
}).endpoints;

function getStopStatus(stopId, { feedStatuses, unknownStopIds }) {
  const feedStatus = feedStatuses[getAgencyId(stopId)];
  if (!feedStatus.hasTimetable) return 'noTimetable';
  if (unknownStopIds.includes(stopId)) return 'unknownStop';
  return feedStatus.status === 'live' ? 'live' : 'scheduled';
}

function createEntry(stopId, response, fetchedAt) {
  const isAtStop = (departure) => departure.stopId === stopId;
  return {
    departures: response.departures.filter(isAtStop),
    nextDepartures: response.nextDepartures.filter(isAtStop),
    fetchedAt,
    status: getStopStatus(stopId, response),
  };
}

/** Thunk: resolves to { [stopId]: { departures, nextDepartures, fetchedAt, status } }. */
export const fetchStopDepartures =
  (stopIds, startTime) => async (dispatch, _getState, services) => {
    const entryLists = await Promise.all(
      splitIntoChunks([...new Set(stopIds)].sort(), MAX_STOP_IDS).map(async (chunk) => {
        const response = await dispatch(fetchQuery(getDepartures, { stopIds: chunk, startTime }));
        return chunk.map((stopId) => [stopId, createEntry(stopId, response, services.clock.now())]);
      }),
    );
    return Object.fromEntries(entryLists.flat());
  };
