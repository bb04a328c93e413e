import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';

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
