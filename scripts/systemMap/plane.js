import simplify from 'simplify-js';
import { fromMercator, getWorldMeters, toMercator } from '../../src/domain/map/mercator.js';

/** Line geometry is computed on a plane whose unit is one meter at Chicago's latitude. */
const WORLD_METERS = getWorldMeters(41.88);

/** Five decimals are about one meter. */
const roundDegrees = (degrees) => Number(degrees.toFixed(5));

export function toPlane(point) {
  const { x, y } = toMercator(point);
  return { x: x * WORLD_METERS, y: y * WORLD_METERS };
}

export function toCoordinate({ x, y }) {
  const { lat, lon } = fromMercator({ x: x / WORLD_METERS, y: y / WORLD_METERS });
  return [roundDegrees(lon), roundDegrees(lat)];
}

export const toSimplifiedCoordinates = (points, toleranceMeters) =>
  simplify(points, toleranceMeters, true).map(toCoordinate);

export const getDistance = (from, to) => Math.sqrt((to.x - from.x) ** 2 + (to.y - from.y) ** 2);

/** Returns every vertex, and points between them at most spacing apart, with a unit direction. */
export function sampleLine(points, spacing) {
  const samples = [];
  for (let index = 1; index < points.length; index += 1) {
    const [start, end] = [points[index - 1], points[index]];
    const length = getDistance(start, end);
    const stepCount = Math.ceil(length / spacing);
    const dx = (end.x - start.x) / length;
    const dy = (end.y - start.y) / length;
    for (let step = 0; step < stepCount; step += 1) {
      const distance = (length * step) / stepCount;
      samples.push({ x: start.x + dx * distance, y: start.y + dy * distance, dx, dy });
    }
  }
  return [...samples, { ...samples.at(-1), ...points.at(-1) }];
}

/** Splits values into runs `{ key, start, end }` of equal keys; end is exclusive. */
export function groupRuns(keys) {
  const runs = [];
  keys.forEach((key, index) => {
    if (index > 0 && runs.at(-1).key === key) runs.at(-1).end = index + 1;
    else runs.push({ key, start: index, end: index + 1 });
  });
  return runs;
}
