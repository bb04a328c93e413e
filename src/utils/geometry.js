const RADIANS_PER_DEGREE = Math.PI / 180;

export const METERS_PER_DEGREE_LATITUDE = 111_195;

/** Equirectangular distance between two { lat, lon } points; within 0.1% across the region. */
export function getDistanceMeters(from, to) {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const north = to.lat - from.lat;
  const east = (to.lon - from.lon) * longitudeScale;
  return Math.sqrt(north * north + east * east) * METERS_PER_DEGREE_LATITUDE;
}
