import { act } from '@testing-library/react-native';
import { alarmSaved } from '../../store/alarms/alarmsSlice.js';
import { allowNotifications, createAlarm, createTimetableHandler } from './alarmRecords.js';
import { PREMIUM_ACTION } from './premium.js';
import { advanceTime, flushEffects, renderApp } from './renderApp.js';

export const TRAIN_840 = '2027-01-11T14:40:00.000Z';

/** Returns the epoch ms of a Chicago time on a day of January 2027; the 11th is START_TIME's Monday. */
export const getChicagoTime = (time, day = 11) => Date.parse(`2027-01-${day}T${time}:00-06:00`);

export const createPrediction = (time) => ({
  realtime: true,
  predictedAt: new Date(getChicagoTime(time)).toISOString(),
});

export const advanceTo = (time) => advanceTime(getChicagoTime(time) - Date.now());

/** Leaves the app in the background until `time`, and then opens it. */
export async function returnToAppAt({ services }, time) {
  act(() => services.lifecycle.state.set({ isForeground: false }));
  await act(() => jest.advanceTimersByTimeAsync(getChicagoTime(time) - Date.now()));
  act(() => services.lifecycle.state.set({ isForeground: true }));
  await flushEffects();
}

/** `changesByTime` is read on each request, so a test can change the feed. */
export async function renderWithAlarm({
  alarms = [createAlarm()],
  prepare = allowNotifications,
  handler,
} = {}) {
  const changesByTime = {};
  const app = await renderApp({
    handlers: { 'GET /v1/departures': handler ?? createTimetableHandler(changesByTime) },
    actions: [PREMIUM_ACTION, ...alarms.map(alarmSaved)],
    prepare,
  });
  return { ...app, changesByTime, getNotifications: app.services.notifications.state.get };
}
