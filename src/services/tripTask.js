import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState } from 'react-native';
import { TRIP_REFRESH_MS } from '../config/trip.js';

const TASK_NAME = 'followedTrip';

const UPDATE_OPTIONS = {
  // iOS suspends an app whose updates are coarser than this or have a distance filter.
  accuracy: Location.Accuracy.Balanced,
  distanceInterval: 0,
  timeInterval: TRIP_REFRESH_MS,
  // iOS ignores timeInterval, and reports a position about once a second.
  deferredUpdatesInterval: TRIP_REFRESH_MS / 2,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Following your trip',
    notificationBody: 'Catch 312 keeps your trip up to date. Your location stays on this phone.',
  },
};

/**
 * Keeps the app running during a trip. Location updates are the only means that both systems
 * offer, and the when-in-use permission is enough. The positions are never read.
 */
export function createTripTask() {
  return {
    /** Call at module scope. The async `listener` runs on each update in the background. */
    define(listener) {
      TaskManager.defineTask(TASK_NAME, async () => {
        if (AppState.currentState !== 'active') await listener();
      });
    },

    /** Call in the foreground. Resolves to 'running', 'needsPermission' or 'unavailable'. */
    async start() {
      try {
        const { granted } = await Location.getForegroundPermissionsAsync();
        if (!granted) return 'needsPermission';
        if (!(await Location.hasServicesEnabledAsync())) return 'unavailable';
        await Location.startLocationUpdatesAsync(TASK_NAME, UPDATE_OPTIONS);
        return 'running';
      } catch {
        return 'unavailable';
      }
    },

    async stop() {
      if (await TaskManager.isTaskRegisteredAsync(TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(TASK_NAME);
      }
    },
  };
}
