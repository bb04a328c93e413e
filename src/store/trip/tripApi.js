import { api, fetchQuery } from '../api.js';
import { stopTimesResponseSchema, vehicleResponseSchema } from './tripSchemas.js';

const getTripUrl = (tripId, resource) => `/v1/trips/${encodeURIComponent(tripId)}/${resource}`;

const { getStopTimes, getVehicle } = api.injectEndpoints({
  endpoints: (build) => ({
    getStopTimes: build.query({
      query: (tripId) => ({ url: getTripUrl(tripId, 'stop-times') }),
      responseSchema: stopTimesResponseSchema,
    }),
    getVehicle: build.query({
      query: (tripId) => ({ url: getTripUrl(tripId, 'vehicle') }),
      responseSchema: vehicleResponseSchema,
    }),
  }),
}).endpoints;

/** Thunk: resolves to the stop-times response plus `vehicle`, or to null for an unknown trip. */
export const fetchTripUpdate = (tripId) => async (dispatch) => {
  try {
    const [stopTimesResponse, { vehicle }] = await Promise.all([
      dispatch(fetchQuery(getStopTimes, tripId)),
      // A failed position request must not discard the stop times.
      dispatch(fetchQuery(getVehicle, tripId)).catch(() => ({ vehicle: null })),
    ]);
    return { ...stopTimesResponse, vehicle };
  } catch (error) {
    if (error.code === 'trip_not_found') return null;
    throw error;
  }
};
