import { passesStepFreeFilter } from '../stops/stepFree.js';
import { getMetersPerPoint } from './mercator.js';
import { MIN_STOP_ZOOM } from './stopLayers.js';

/** A little over half of a 44 point touch target, since a station's marker sits on its line. */
const TAP_RADIUS_POINTS = 26;

/** Bus stops surround every station, so a station counts as this much nearer than it is. */
const STATION_DISTANCE_FACTOR = 0.5;

export function isStopShown(stop, { modes, isStepFreeOnly }) {
  return modes[stop.mode] && (!isStepFreeOnly || passesStepFreeFilter(stop));
}

/** Returns the drawn stop that a tap `{ lat, lon, zoom }` on the system map means, if any. */
export function findTappedStop(catalog, tap, filters) {
  const getScore = ({ stop, distanceMeters }) =>
    distanceMeters * (stop.mode === 'bus' ? 1 : STATION_DISTANCE_FACTOR);
  const [best] = catalog
    .findStopsWithin(tap, TAP_RADIUS_POINTS * getMetersPerPoint(tap.lat, tap.zoom))
    .filter(({ stop }) => isStopShown(stop, filters) && tap.zoom >= MIN_STOP_ZOOM[stop.mode])
    .sort((first, second) => getScore(first) - getScore(second));
  return best?.stop;
}
