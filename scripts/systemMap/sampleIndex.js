import { getDistance } from './plane.js';

/** The cosine of about 35 degrees. Lines that meet at a wider angle cross; they share no track. */
const MIN_PARALLEL_COSINE = 0.82;

export const getCosine = (first, second) => first.dx * second.dx + first.dy * second.dy;

/** A grid of line samples that finds the nearest parallel one within `radius` meters. */
export function createSampleIndex(radius) {
  const cells = new Map();
  const getCellKey = (x, y) => Math.floor(x / radius) * 2 ** 24 + Math.floor(y / radius);

  function add(sample) {
    const key = getCellKey(sample.x, sample.y);
    if (!cells.has(key)) cells.set(key, []);
    cells.get(key).push(sample);
  }

  function findParallel(sample, isExcluded = () => false) {
    let nearest = null;
    let nearestDistance = radius;
    for (const offsetX of [-radius, 0, radius]) {
      for (const offsetY of [-radius, 0, radius]) {
        for (const other of cells.get(getCellKey(sample.x + offsetX, sample.y + offsetY)) ?? []) {
          const distance = getDistance(sample, other);
          if (
            distance < nearestDistance &&
            Math.abs(getCosine(sample, other)) > MIN_PARALLEL_COSINE &&
            !isExcluded(other)
          ) {
            nearest = other;
            nearestDistance = distance;
          }
        }
      }
    }
    return nearest;
  }

  return { add, findParallel };
}
