import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { DAY_MS } from '../../config/constants.js';
import { selectNow } from '../appSlice.js';

/** Neither system says when it withholds the periodic task, so this long without a run counts as that. */
const BACKGROUND_OVERDUE_MS = 3 * DAY_MS;

/** The rider's choices for notifications and the lock screen, and what the system allows. */
export const deliverySlice = createSlice({
  name: 'delivery',
  initialState: {
    isStopAlertEnabled: true,
    isLockScreenEnabled: false,
    hasOpenedExactAlarmSettings: false,
    /** When the background task last ran, or was enabled; null while it is disabled. */
    backgroundActiveAt: null,
    /** null until it has been read from the system. */
    notificationPermission: null,
    isBackgroundAvailable: true,
    isLockScreenBlocked: false,
    /** The JSON of what this process last sent to the lock screen. */
    lockScreenKey: '',
  },
  reducers: {
    deliveryChanged: (state, { payload: changes }) => {
      Object.assign(state, changes);
    },
  },
  selectors: {
    selectDelivery: (delivery) => delivery,
    selectCanNotify: (delivery) => delivery.notificationPermission === 'granted',
  },
});

export const persistedDelivery = {
  slice: deliverySlice,
  version: 1,
  schema: z.object({
    isStopAlertEnabled: z.boolean(),
    isLockScreenEnabled: z.boolean(),
    hasOpenedExactAlarmSettings: z.boolean(),
    backgroundActiveAt: z.number().nullable(),
  }),
};

export const { deliveryChanged } = deliverySlice.actions;

export const { selectDelivery, selectCanNotify } = deliverySlice.selectors;

export function selectIsBackgroundBlocked(state) {
  const { backgroundActiveAt, isBackgroundAvailable } = selectDelivery(state);
  if (backgroundActiveAt === null) return false;
  return !isBackgroundAvailable || selectNow(state) - backgroundActiveAt > BACKGROUND_OVERDUE_MS;
}

export const requestNotificationPermission = () => async (dispatch, _getState, services) => {
  const notificationPermission = await services.notifications.requestPermission();
  dispatch(deliveryChanged({ notificationPermission }));
};

/** Thunk: reads what the system allows, which the rider can change while the app is closed. */
export const readSystemSettings = () => async (dispatch, _getState, services) => {
  const [notificationPermission, isBackgroundAvailable] = await Promise.all([
    services.notifications.getPermission(),
    services.backgroundRefresh.isAvailable(),
  ]);
  dispatch(deliveryChanged({ notificationPermission, isBackgroundAvailable }));
};
