import { createAction, createSlice, nanoid } from '@reduxjs/toolkit';

/** Dispatched once per process, after stored state has loaded; in a background task too. */
export const storeOpened = createAction('app/storeOpened');

/** Dispatched with the route name each time the focused screen changes. */
export const screenViewed = createAction('app/screenViewed');

export const appSlice = createSlice({
  name: 'app',
  initialState: { now: 0, isOnline: true, isForeground: false, toast: null },
  reducers: {
    clockTicked(state, { payload: now }) {
      state.now = now;
    },
    connectionChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    appForegrounded(state) {
      state.isForeground = true;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
    /** Payload: { message, button?: { label, action } }; a tap dispatches the plain `action`. */
    toastShown: {
      prepare: (toast) => ({ payload: { ...toast, id: nanoid() } }),
      reducer(state, { payload: toast }) {
        state.toast = toast;
      },
    },
    toastDismissed(state) {
      state.toast = null;
    },
  },
  selectors: {
    selectNow: (state) => state.now,
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectToast: (state) => state.toast,
  },
});

export const {
  clockTicked,
  connectionChanged,
  appForegrounded,
  appBackgrounded,
  toastShown,
  toastDismissed,
} = appSlice.actions;

export const { selectNow, selectIsOnline, selectIsForeground, selectToast } = appSlice.selectors;

/** A listener predicate: true for the action that brings the phone back online. */
export const hasReconnected = (action, state, previousState) =>
  connectionChanged.match(action) && selectIsOnline(state) && !selectIsOnline(previousState);
