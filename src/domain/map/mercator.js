const EQUATOR_METERS = 40_075_017;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** MapLibre draws the world this many points wide at zoom 0. */
export const WORLD_SIZE = 512;

/** Projects a point to Web Mercator, where x and y run from 0 to 1 from the north-west corner. */
export function toMercator({ lat, lon }) {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(lat / DEGREES_PER_RADIAN)) / (2 * Math.PI),
  };
}

export function fromMercator({ x, y }) {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * DEGREES_PER_RADIAN,
    lon: (x - 0.5) * 360,
  };
}

/** Returns the ground distance that one Web Mercator unit spans at a latitude. */
export function getWorldMeters(lat) {
  return EQUATOR_METERS * Math.cos(lat / DEGREES_PER_RADIAN);
}

/** Returns the ground distance that one screen point spans. */
export function getMetersPerPoint(lat, zoom) {
  return getWorldMeters(lat) / (WORLD_SIZE * 2 ** zoom);
}
