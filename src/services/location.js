import * as Location from 'expo-location';
import { SECOND_MS } from '../config/constants.js';

// No distance filter: fixes must keep arriving while the rider stands still, to tell that from a lost signal.
const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 5 * SECOND_MS,
  mayShowUserSettingsDialog: false,
};

function toPermission({ status, canAskAgain, ios, android }) {
  return {
    status: status === 'denied' && !canAskAgain ? 'blocked' : status,
    isPrecise: ios?.accuracy !== 'reduced' && android?.accuracy !== 'coarse',
  };
}

const toFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyMeters: coords.accuracy,
  fixedAt: timestamp,
});

export const createLocation = () => ({
  /** Resolves to { status: 'undetermined' | 'granted' | 'denied' | 'blocked', isPrecise }. */
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),

  /**
   * Calls listener({ lat, lon, accuracyMeters, fixedAt }) with the last known fix and each newer
   * one. Returns the function that stops the watch.
   */
  watchPosition(listener) {
    let isStopped = false;
    let latestTimestamp = 0;

    function handlePosition(position) {
      if (isStopped || !position || position.timestamp < latestTimestamp) return;
      latestTimestamp = position.timestamp;
      listener(toFix(position));
    }

    // Both reject while location services are off. No fix then arrives, which the board reports.
    Location.getLastKnownPositionAsync().then(handlePosition, () => {});
    const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, handlePosition).catch(
      () => null,
    );

    return () => {
      isStopped = true;
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
});
