import { MIN_ZOOM } from '../../config/map.js';
import { fromMercator, toMercator, WORLD_SIZE } from './mercator.js';

/** When panels cover nearly the whole map, this much of it still counts as visible. */
const MIN_VISIBLE_SIZE = 60;

function fitAxis(values, size, startInset, endInset) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  const visibleSize = Math.max(MIN_VISIBLE_SIZE, size - startInset - endInset);
  return {
    middle: (min + max) / 2,
    zoom: Math.log2(visibleSize / ((max - min) * WORLD_SIZE)),
    shift: size / 2 - (startInset + visibleSize / 2),
  };
}

/**
 * Returns the camera `{ lat, lon, zoom }` that centers a frame's points in the part of the map that
 * the insets and its padding leave, as close as fits and maxZoom allows. Sizes are in screen points.
 */
export function fitCamera(
  { points, maxZoom, padding = {} },
  { width, height, topInset = 0, bottomInset = 0 },
) {
  const { top = 0, right = 0, bottom = 0, left = 0 } = padding;
  const projected = points.map(toMercator);
  const horizontal = fitAxis(
    projected.map(({ x }) => x),
    width,
    left,
    right,
  );
  const vertical = fitAxis(
    projected.map(({ y }) => y),
    height,
    topInset + top,
    bottomInset + bottom,
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, horizontal.zoom, vertical.zoom));
  const worldSize = WORLD_SIZE * 2 ** zoom;
  const center = fromMercator({
    x: horizontal.middle + horizontal.shift / worldSize,
    y: vertical.middle + vertical.shift / worldSize,
  });
  return { ...center, zoom };
}
