import { createSelector, createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { MINUTE_MS } from '../../config/constants.js';
import { api, fetchQuery } from '../api.js';
import { selectNow } from '../appSlice.js';
import { createLenientArraySchema, vehiclePositionSchema } from '../schemas.js';

/** A position that could not be refreshed for this long is no longer shown as live. */
const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;

const NO_VEHICLES = [];

const holidayVehicleSchema = vehiclePositionSchema.extend({
  tripId: z.string().nullable(),
  kind: z.enum(['train', 'bus']),
  routeId: z.string(),
  headsign: z.string().nullable(),
});

const { getHolidayVehicles } = api.injectEndpoints({
  endpoints: (build) => ({
    getHolidayVehicles: build.query({
      query: () => ({ url: '/v1/holiday-vehicles' }),
      responseSchema: z.object({ vehicles: createLenientArraySchema(holidayVehicleSchema) }),
    }),
  }),
}).endpoints;

export const holidaySlice = createSlice({
  name: 'holiday',
  initialState: { vehicles: NO_VEHICLES, fetchedAt: 0 },
  reducers: {
    holidayVehiclesReceived: (_state, { payload }) => payload,
  },
});

export const refreshHolidayVehicles =
  () =>
  async (dispatch, _getState, { clock }) => {
    const { vehicles } = await dispatch(fetchQuery(getHolidayVehicles));
    dispatch(holidaySlice.actions.holidayVehiclesReceived({ vehicles, fetchedAt: clock.now() }));
  };

export function selectHolidayVehicles(state) {
  const { vehicles, fetchedAt } = state.holiday;
  const isCurrent = selectNow(state) - fetchedAt <= MAX_POSITION_AGE_MS;
  return isCurrent && vehicles.length > 0 ? vehicles : NO_VEHICLES;
}

/** Omits null, which is also the tripId of an offline or example departure. */
export const selectHolidayTripIds = createSelector(
  selectHolidayVehicles,
  (vehicles) => new Set(vehicles.map(({ tripId }) => tripId).filter(Boolean)),
);
