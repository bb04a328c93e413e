import { getDistanceMeters } from '../../utils/geometry.js';
import { toMercator } from './mercator.js';

/** On a round trip, the first pass wins unless a later one is closer by more than this. */
const SAME_TRACK_METERS = 60;

export const interpolatePoint = (from, to, fraction) => ({
  lat: from.lat + (to.lat - from.lat) * fraction,
  lon: from.lon + (to.lon - from.lon) * fraction,
});

/** Returns a line as segments that know their distance in meters from its start. */
export function createPath(points) {
  const segments = [];
  for (let index = 1; index < points.length; index += 1) {
    const [from, to] = [points[index - 1], points[index]];
    const start = segments.at(-1)?.end ?? 0;
    const end = start + getDistanceMeters(from, to);
    if (end === start) continue;
    const origin = toMercator(from);
    const { x, y } = toMercator(to);
    segments.push({ from, to, start, end, origin, dx: x - origin.x, dy: y - origin.y });
  }
  return segments;
}

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

function getSegmentPoint({ from, to, start, end }, distance) {
  return interpolatePoint(from, to, clamp((distance - start) / (end - start), 0, 1));
}

/** Returns `{ lat, lon, bearing }` at a distance along a path. */
export function getPathPosition(path, distance) {
  const segment = path.find(({ end }) => end > distance) ?? path.at(-1);
  const bearing = (Math.atan2(segment.dx, -segment.dy) * 180) / Math.PI;
  return { ...getSegmentPoint(segment, distance), bearing: (bearing + 360) % 360 };
}

/** Returns the points of a path between two distances; none if they are not in order. */
export function slicePath(path, startDistance, endDistance) {
  const segments = path.filter(({ start, end }) => end > startDistance && start < endDistance);
  if (segments.length === 0 || startDistance >= endDistance) return [];
  return [
    getSegmentPoint(segments[0], startDistance),
    ...segments.map((segment) => getSegmentPoint(segment, endDistance)),
  ];
}

/**
 * Finds where a path first passes a point, between two distances. Returns the distance along the
 * path and the point's offsetMeters from it.
 */
export function locateOnPath(path, point, minDistance = 0, maxDistance = Infinity) {
  const { x, y } = toMercator(point);
  const candidates = path
    .filter(({ start, end }) => end >= minDistance && start <= maxDistance)
    .map((segment) => {
      const { origin, dx, dy, start, end } = segment;
      const fraction = ((x - origin.x) * dx + (y - origin.y) * dy) / (dx * dx + dy * dy);
      const distance = clamp(
        start + fraction * (end - start),
        Math.max(start, minDistance),
        Math.min(end, maxDistance),
      );
      return {
        distance,
        offsetMeters: getDistanceMeters(point, getSegmentPoint(segment, distance)),
      };
    });

  const minOffset = candidates.reduce(
    (min, { offsetMeters }) => Math.min(min, offsetMeters),
    Infinity,
  );
  let index = candidates.findIndex(
    ({ offsetMeters }) => offsetMeters <= minOffset + SAME_TRACK_METERS,
  );
  while (candidates[index + 1]?.offsetMeters < candidates[index].offsetMeters) index += 1;
  return candidates[index];
}
