import { MAP_BOUNDS } from '../config/map.js';

const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_DEGREE_LATITUDE = 111_195;

/** Equirectangular distance between two { lat, lon } points; within 0.1% across the region. */
export function getDistanceMeters(from, to) {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const north = to.lat - from.lat;
  const east = (to.lon - from.lon) * longitudeScale;
  return Math.sqrt(north * north + east * east) * METERS_PER_DEGREE_LATITUDE;
}

export const compareByDistance = (a, b) => a.distanceMeters - b.distanceMeters;

/** Returns [{ stop, distanceMeters }], nearest to `point` first. */
export const sortByDistance = (stops, point) =>
  stops
    .map((stop) => ({ stop, distanceMeters: getDistanceMeters(point, stop) }))
    .sort(compareByDistance);

/** True inside the area that the stop list and the map cover. */
export function isInRegion({ lat, lon }) {
  const [west, south, east, north] = MAP_BOUNDS;
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
