import { createAction, isAnyOf } from '@reduxjs/toolkit';
import { SECOND_MS } from '../../config/constants.js';
import { appBackgrounded, appForegrounded, selectIsForeground } from '../appSlice.js';
import {
  fixReceived,
  locatingEnded,
  manualPointChosen,
  manualPointCleared,
  permissionRead,
  selectLocation,
} from './locationSlice.js';

const FIRST_FIX_TIMEOUT_MS = 10 * SECOND_MS;

export const locationRetried = createAction('location/locationRetried');

/** Thunk: shows the system's prompt where it still can, and resolves to { status, isPrecise }. */
export const requestLocation = () => async (dispatch, _getState, services) => {
  const permission = await services.location.requestPermission();
  dispatch(permissionRead(permission));
  dispatch(permission.status === 'granted' ? manualPointCleared() : locationRetried());
  return permission;
};

/** Thunk: leaves a manual point for the phone's location, through its settings if no prompt is left. */
export const enableLocation = () => async (dispatch, getState, services) => {
  if (selectLocation(getState()).permission === 'blocked') await services.links.openSettings();
  else await dispatch(requestLocation());
};

/** Thunk: Android prompts again to upgrade an approximate permission; iOS only has its settings. */
export const enablePreciseLocation = () => async (dispatch, _getState, services) => {
  const { isPrecise } = await dispatch(requestLocation());
  if (!isPrecise) await services.links.openSettings();
};

async function trackLocation(
  _action,
  { cancelActiveListeners, condition, delay, dispatch, extra: services, getState, pause, signal },
) {
  cancelActiveListeners();
  if (!selectIsForeground(getState())) return;

  // The rider can change the permission while the app is closed or in the background.
  const permission = await pause(services.location.getPermission());
  dispatch(permissionRead(permission));
  if (permission.status !== 'granted' || selectLocation(getState()).manualPoint) return;

  const stopWatching = services.location.watchPosition((fix) => dispatch(fixReceived(fix)));
  signal.addEventListener('abort', stopWatching);
  await delay(FIRST_FIX_TIMEOUT_MS);
  dispatch(locatingEnded());
  // The signal also aborts when the effect returns, so it waits here until it is cancelled.
  await condition(() => false);
}

/** Watches the position while the app is in the foreground and the rider has set no manual point. */
export function addLocationListeners(startListening) {
  startListening({
    matcher: isAnyOf(
      appForegrounded,
      appBackgrounded,
      manualPointChosen,
      manualPointCleared,
      locationRetried,
    ),
    effect: trackLocation,
  });
}
