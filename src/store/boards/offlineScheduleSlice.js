import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { instantSchema } from '../schemas.js';

export const offlineScheduleSlice = createSlice({
  name: 'offlineSchedule',
  initialState: {
    /** { validThrough, sizeBytes } of the stored file, or null without one. */
    summary: null,
    /** The file's content, read only once it is needed. */
    schedule: null,
    /** { receivedBytes, totalBytes } while a download runs. */
    progress: null,
    /** Why the last action failed: 'network', 'server', 'premium', 'storage' or 'damaged'. */
    failure: null,
  },
  reducers: {
    downloadProgressed(state, { payload: progress }) {
      state.progress = progress;
      state.failure = null;
    },
    scheduleActionFailed(state, { payload: failure }) {
      state.progress = null;
      state.failure = failure;
    },
    scheduleSaved(state, { payload: { validThrough, sizeBytes } }) {
      Object.assign(state, {
        summary: { validThrough, sizeBytes },
        schedule: null,
        progress: null,
      });
    },
    scheduleRead(state, { payload: schedule }) {
      // Immer skips a frozen object, where it would otherwise walk every time in the schedule.
      state.schedule = Object.freeze(schedule);
    },
    scheduleRemoved(state) {
      Object.assign(state, { summary: null, schedule: null, failure: null });
    },
  },
  selectors: { selectOfflineSchedule: (state) => state },
});

export const persistedOfflineSchedule = {
  slice: offlineScheduleSlice,
  version: 1,
  schema: z.object({
    summary: z.object({ validThrough: instantSchema, sizeBytes: z.int() }).nullable(),
  }),
};

export const {
  downloadProgressed,
  scheduleActionFailed,
  scheduleSaved,
  scheduleRead,
  scheduleRemoved,
} = offlineScheduleSlice.actions;
export const { selectOfflineSchedule } = offlineScheduleSlice.selectors;
