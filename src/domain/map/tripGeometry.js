import { createPath, getPathPosition, interpolatePoint, locateOnPath, slicePath } from './path.js';

/** A vehicle or stop farther than this from the line, as on a detour, is drawn where it is. */
const MAX_SNAP_METERS = 120;

/**
 * Returns `{ path, stops }`, with each stop's distance and bearing on the path, or null without two distinct
 * points. A trip with no shape is drawn through its stops.
 */
export function layOutTrip(coordinates, stops) {
  const path = createPath(coordinates?.length > 1 ? coordinates : stops);
  if (path.length === 0) return null;

  let previousDistance = 0;
  const locatedStops = stops.map((stop) => {
    const { distance, offsetMeters } = locateOnPath(path, stop, previousDistance);
    previousDistance = distance;
    const position = getPathPosition(path, distance);
    const { lat, lon } = offsetMeters <= MAX_SNAP_METERS ? position : stop;
    return { ...stop, lat, lon, bearing: position.bearing, distance };
  });
  return { path, stops: locatedStops };
}

/** Searches only around the last passed stop, since a Loop trip covers the same track twice. */
function locateVehicle({ path, stops }, vehicle, passedSequence) {
  const passedIndex = stops.findLastIndex(({ sequence }) => sequence <= passedSequence);
  const passedDistance = stops[passedIndex]?.distance ?? 0;
  if (!vehicle) return { progress: passedDistance, position: null };

  const { distance, offsetMeters } = locateOnPath(
    path,
    vehicle,
    stops[passedIndex - 1]?.distance,
    stops[passedIndex + 3]?.distance,
  );
  const position =
    offsetMeters <= MAX_SNAP_METERS
      ? { ...getPathPosition(path, distance), distance }
      : { lat: vehicle.lat, lon: vehicle.lon, bearing: vehicle.bearing, distance: null };
  return { progress: distance, position };
}

/** Splits a laid-out trip at the vehicle and at the rider's two stops. */
export function describeRide(layout, { vehicle, passedSequence, boardSequence, alightSequence }) {
  const { path } = layout;
  const stops = layout.stops.filter(
    ({ sequence }) => sequence >= boardSequence && sequence <= alightSequence,
  );
  const boardDistance = stops[0]?.distance ?? 0;
  const alightDistance = stops.at(-1)?.distance ?? Infinity;
  const { progress, position } = locateVehicle(layout, vehicle, passedSequence);
  const rideProgress = Math.min(alightDistance, Math.max(boardDistance, progress));
  const remaining = slicePath(path, rideProgress, alightDistance);

  return {
    stops: stops.map((stop) => ({ ...stop, passed: stop.sequence <= passedSequence })),
    vehiclePosition: position,
    route: slicePath(path, 0, Infinity),
    ridden: slicePath(path, boardDistance, rideProgress),
    remaining,
    /** What the camera keeps in view: the vehicle and the rest of the ride. */
    focusPoints: [position, stops.at(-1) ?? path[0].from, ...remaining].filter(Boolean),
  };
}

/** Returns a position part of the way between two, along the path when both are on it. */
export function getGlidePosition({ from, to, fraction }, path) {
  if (fraction < 1 && path && from.distance !== null && to.distance !== null) {
    return getPathPosition(path, from.distance + (to.distance - from.distance) * fraction);
  }
  return { ...interpolatePoint(from, to, fraction), bearing: to.bearing };
}
