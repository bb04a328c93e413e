import { getDistanceMeters } from '../../src/utils/geometry.js';

/** A round trip passes a stop twice, so the first stretch of the shape that is this close wins. */
const STOP_SNAP_METERS = 80;
/** A degree of longitude, in degrees of latitude, at Chicago. */
const LONGITUDE_SCALE = 0.745;

const pathsByPattern = new WeakMap();

const interpolatePoint = (start, end, fraction) => ({
  lat: start.lat + (end.lat - start.lat) * fraction,
  lon: start.lon + (end.lon - start.lon) * fraction,
});

const getOffset = (start, end) => ({
  north: end.lat - start.lat,
  east: (end.lon - start.lon) * LONGITUDE_SCALE,
});

/** Returns the fraction of the way from `start` to `end` that is closest to `point`. */
function getClosestFraction(start, end, point) {
  const segment = getOffset(start, end);
  const offset = getOffset(start, point);
  const product = offset.north * segment.north + offset.east * segment.east;
  const fraction = product / (segment.north ** 2 + segment.east ** 2) || 0;
  return Math.min(1, Math.max(0, fraction));
}

function projectStop(points, stop, firstIndex) {
  let best = { errorMeters: Infinity };
  for (let index = firstIndex; index < points.length - 1; index += 1) {
    const [start, end] = [points[index], points[index + 1]];
    const projection = interpolatePoint(start, end, getClosestFraction(start, end, stop));
    const errorMeters = getDistanceMeters(projection, stop);
    if (errorMeters < best.errorMeters) {
      best = { index, errorMeters, meters: start.meters + getDistanceMeters(start, projection) };
    } else if (best.errorMeters < STOP_SNAP_METERS) {
      break;
    }
  }
  return best;
}

/** Measures the distance along the shape of each vertex and of each stop. */
function createPath(timetable, pattern, shapeId) {
  const stops = pattern.stopIds.map((stopId) => timetable.getStop(stopId));
  let meters = 0;
  const points = (timetable.getShape(shapeId) ?? stops).map(({ lat, lon }, index, shape) => {
    if (index > 0) meters += getDistanceMeters(shape[index - 1], shape[index]);
    return { lat, lon, meters };
  });

  let projection = { index: 0 };
  const stopMeters = stops.map((stop) => {
    projection = projectStop(points, stop, projection.index);
    return projection.meters;
  });
  return { points, stopMeters };
}

function getPath(timetable, { pattern, column }) {
  if (!pathsByPattern.has(pattern)) pathsByPattern.set(pattern, new Map());
  const paths = pathsByPattern.get(pattern);
  const shapeId = pattern.shapeIds[column];
  if (!paths.has(shapeId)) paths.set(shapeId, createPath(timetable, pattern, shapeId));
  return paths.get(shapeId);
}

function getMetersTravelled({ times }, stopMeters, time) {
  const next = times.findIndex((stopTime) => stopTime > time);
  if (next === 0) return stopMeters[0];
  const fraction = (time - times[next - 1]) / (times[next] - times[next - 1]);
  return stopMeters[next - 1] + (stopMeters[next] - stopMeters[next - 1]) * fraction;
}

/** Returns the GTFS-Realtime Position of a simulated trip at a `time` before its last stop. */
export function locateVehicle(timetable, trip, time) {
  const { points, stopMeters } = getPath(timetable, trip);
  const meters = getMetersTravelled(trip, stopMeters, time);
  const startIndex = points.findLastIndex(
    (point, index) => index < points.length - 1 && point.meters <= meters,
  );
  const [start, end] = [points[startIndex], points[startIndex + 1]];
  const fraction = (meters - start.meters) / (end.meters - start.meters) || 0;
  const { lat, lon } = interpolatePoint(start, end, fraction);
  const { north, east } = getOffset(start, end);
  const bearing = Math.round((Math.atan2(east, north) * 180) / Math.PI + 360) % 360;
  return { latitude: lat, longitude: lon, bearing };
}
