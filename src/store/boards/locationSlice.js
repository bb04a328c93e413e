import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { getDistanceMeters } from '../../utils/geometry.js';

/** A fix closer than this to `point` is GPS noise, and changes no walk time. */
const POINT_DRIFT_METERS = 12;

/** `anchor` decides the stop set and its order, and follows the rider only beyond this distance. */
const ANCHOR_DRIFT_METERS = 60;

/** A fix with a larger uncertainty can be wrong by minutes of walking. */
const MAX_PRECISE_ACCURACY_METERS = 200;

const hasMoved = (from, to, thresholdMeters) =>
  !from || getDistanceMeters(from, to) > thresholdMeters;

export const locationSlice = createSlice({
  name: 'location',
  initialState: {
    /** 'undetermined', 'granted', 'denied' or 'blocked' (the system prompts no more); null until read. */
    permission: null,
    hasPrecisePermission: true,
    point: null,
    anchor: null,
    manualPoint: null,
    fixedAt: null,
    isFixPrecise: true,
    /** False once the first seconds of a watch have passed, in which a missing fix is normal. */
    isLocating: true,
  },
  reducers: {
    permissionRead(state, { payload: { status, isPrecise } }) {
      state.permission = status;
      state.hasPrecisePermission = isPrecise;
      state.isLocating = status === 'granted';
      if (status !== 'granted') Object.assign(state, { point: null, anchor: null, fixedAt: null });
    },
    fixReceived(state, { payload: { lat, lon, accuracyMeters, fixedAt } }) {
      const point = { lat, lon };
      if (hasMoved(state.point, point, POINT_DRIFT_METERS)) state.point = point;
      if (hasMoved(state.anchor, point, ANCHOR_DRIFT_METERS)) state.anchor = point;
      state.fixedAt = fixedAt;
      state.isFixPrecise = (accuracyMeters ?? 0) <= MAX_PRECISE_ACCURACY_METERS;
    },
    locatingEnded(state) {
      state.isLocating = false;
    },
    manualPointChosen(state, { payload: { lat, lon, name } }) {
      state.manualPoint = { lat, lon, name: name ?? null };
    },
    manualPointCleared(state) {
      state.manualPoint = null;
      state.isLocating = state.permission === 'granted';
    },
  },
  selectors: {
    selectLocation: (state) => state,
    selectOriginPoint: (state) => state.manualPoint ?? state.point,
  },
});

const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const persistedLocation = {
  slice: locationSlice,
  version: 1,
  schema: z.object({
    point: pointSchema.nullable(),
    anchor: pointSchema.nullable(),
    manualPoint: pointSchema.extend({ name: z.string().nullable() }).nullable(),
  }),
};

export const { permissionRead, fixReceived, locatingEnded, manualPointChosen, manualPointCleared } =
  locationSlice.actions;
export const { selectLocation, selectOriginPoint } = locationSlice.selectors;
