import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { alarmSchema, enableAlarm } from '../../domain/alarms/alarmSchedule.js';
import { toastShown } from '../appSlice.js';
import { createLenientArraySchema } from '../schemas.js';

export const alarmsSlice = createSlice({
  name: 'alarms',
  initialState: { items: [] },
  reducers: {
    /** Adds the alarm, or replaces the one with its id. */
    alarmSaved(state, { payload: alarm }) {
      const others = state.items.filter(({ id }) => id !== alarm.id);
      const getSortKey = ({ departureTime, id }) => departureTime + id;
      state.items = [...others, alarm].sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1));
    },
    alarmDisabled(state, { payload: alarmId }) {
      const alarm = state.items.find(({ id }) => id === alarmId);
      if (alarm) alarm.enabled = false;
    },
    alarmRemoved(state, { payload: alarmId }) {
      state.items = state.items.filter(({ id }) => id !== alarmId);
    },
  },
  selectors: {
    /** Ordered by departureTime. */
    selectAlarms: (state) => state.items,
  },
});

export const persistedAlarms = {
  slice: alarmsSlice,
  version: 1,
  schema: z.object({ items: createLenientArraySchema(alarmSchema) }),
};

export const { alarmSaved, alarmDisabled, alarmRemoved } = alarmsSlice.actions;

export const { selectAlarms } = alarmsSlice.selectors;

/** Thunk: saves the alarm switched on. One without an id is new. */
export const saveAlarm = (alarm) => (dispatch, _getState, services) => {
  const id = alarm.id ?? services.createUuid();
  dispatch(alarmSaved(alarmSchema.parse(enableAlarm({ ...alarm, id }, services.clock.now()))));
};

/** Thunk: removes an alarm and offers to undo that. */
export const removeAlarm = (alarm) => (dispatch) => {
  dispatch(alarmRemoved(alarm.id));
  dispatch(
    toastShown({ message: 'Alarm deleted', button: { label: 'Undo', action: alarmSaved(alarm) } }),
  );
};
