// The encoding that MapLibre's text shader expects of a glyph bitmap.
export const BORDER_PIXELS = 3;
const RADIUS_PIXELS = 8;
const EDGE_VALUE = 191;

const SEGMENTS_PER_CURVE = 6;

/** Evaluates a Bézier curve of any degree at t, with De Casteljau's algorithm. */
function getCurvePoint(points, t) {
  if (points.length === 1) return points[0];
  const reduced = points
    .slice(1)
    .map(([x, y], index) => [
      points[index][0] * (1 - t) + x * t,
      points[index][1] * (1 - t) + y * t,
    ]);
  return getCurvePoint(reduced, t);
}

/** Converts opentype.js path commands to closed rings of straight edges. */
function toEdges(commands) {
  const rings = [];
  for (const { type, x, y, x1, y1, x2, y2 } of commands) {
    const ring = rings.at(-1);
    if (type === 'M') rings.push([[x, y]]);
    if (type === 'L') ring.push([x, y]);
    if (type === 'Q' || type === 'C') {
      const points = [ring.at(-1), [x1, y1], ...(type === 'C' ? [[x2, y2]] : []), [x, y]];
      for (let step = 1; step <= SEGMENTS_PER_CURVE; step += 1) {
        ring.push(getCurvePoint(points, step / SEGMENTS_PER_CURVE));
      }
    }
  }
  return rings.flatMap((ring) => ring.map((end, index) => [...ring.at(index - 1), ...end]));
}

/** Returns the distance to the nearest edge, negative inside by the nonzero winding rule. */
function getSignedDistance(edges, x, y) {
  let minSquaredDistance = Infinity;
  let winding = 0;
  for (const [startX, startY, endX, endY] of edges) {
    const dx = endX - startX;
    const dy = endY - startY;
    const projection = ((x - startX) * dx + (y - startY) * dy) / (dx * dx + dy * dy || 1);
    const t = Math.min(1, Math.max(0, projection));
    const squaredDistance = (startX + t * dx - x) ** 2 + (startY + t * dy - y) ** 2;
    minSquaredDistance = Math.min(minSquaredDistance, squaredDistance);
    if (startY <= y !== endY <= y && startX + ((y - startY) / dy) * dx > x) {
      winding += Math.sign(dy);
    }
  }
  return Math.sqrt(minSquaredDistance) * (winding === 0 ? 1 : -1);
}

/** Renders an opentype.js path as a signed distance field with a border of BORDER_PIXELS. */
export function renderDistanceField(path) {
  const box = path.getBoundingBox();
  const left = Math.floor(box.x1);
  const top = Math.floor(box.y1);
  const width = Math.ceil(box.x2) - left;
  const height = Math.ceil(box.y2) - top;

  const edges = toEdges(path.commands);
  const columnCount = width + 2 * BORDER_PIXELS;
  const length = columnCount * (height + 2 * BORDER_PIXELS);
  const bitmap = Uint8ClampedArray.from({ length }, (_, index) => {
    const x = left - BORDER_PIXELS + (index % columnCount) + 0.5;
    const y = top - BORDER_PIXELS + Math.floor(index / columnCount) + 0.5;
    return EDGE_VALUE - (getSignedDistance(edges, x, y) * 256) / RADIUS_PIXELS;
  });
  return { left, top, width, height, bitmap };
}
