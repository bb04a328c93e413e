import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { notificationRecordSchema } from '../../domain/alarms/notificationChanges.js';

/** What has been handed to the system. Being stored, it prevents duplicates after a restart. */
export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState: { recordsById: {} },
  reducers: {
    recordsUpdated(state, { payload: { savedRecords, removedIds } }) {
      for (const record of savedRecords) state.recordsById[record.id] = record;
      for (const id of removedIds) delete state.recordsById[id];
    },
  },
  selectors: {
    selectNotificationRecords: (state) => state.recordsById,
  },
});

export const persistedNotifications = {
  slice: notificationsSlice,
  version: 1,
  schema: z.object({ recordsById: z.record(z.string(), notificationRecordSchema) }),
};

export const { recordsUpdated } = notificationsSlice.actions;

export const { selectNotificationRecords } = notificationsSlice.selectors;
