import opentype from 'opentype.js';
import { BORDER_PIXELS, renderDistanceField } from '../renderDistanceField.js';

/** MapLibre's shader draws the values above this. */
const EDGE_VALUE = 191;

/** Renders closed rings of [x, y], and returns the field with a reader of one pixel. */
function renderRings(...rings) {
  const path = new opentype.Path();
  for (const [start, ...points] of rings) {
    path.moveTo(...start);
    points.forEach((point) => path.lineTo(...point));
  }
  const field = renderDistanceField(path);
  const columnCount = field.width + 2 * BORDER_PIXELS;
  return {
    ...field,
    getValue: (x, y) => field.bitmap[(y + BORDER_PIXELS) * columnCount + x + BORDER_PIXELS],
  };
}

// prettier-ignore
const [OUTLINE, HOLE] = [
  [[0, 0], [10, 0], [10, 10], [0, 10]],
  [[3, 3], [3, 7], [7, 7], [7, 3]],
];

test('the bitmap is the outline’s box with a border', () => {
  const { width, height, bitmap } = renderRings(OUTLINE);

  expect([width, height, bitmap.length]).toEqual([10, 10, 16 * 16]);
});

test('values fall by 32 a pixel across the edge', () => {
  const { getValue } = renderRings(OUTLINE);

  expect([0, -1, -2].map((x) => getValue(x, 5))).toEqual([207, 175, 143]);
});

test('a counter, as in the letter O, is outside', () => {
  expect(renderRings(OUTLINE, HOLE).getValue(5, 5)).toBeLessThan(EDGE_VALUE);
});
