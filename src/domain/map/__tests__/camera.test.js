import fc from 'fast-check';
import { DOWNTOWN } from '../../../config/map.js';
import { fitCamera } from '../camera.js';
import { toMercator, WORLD_SIZE } from '../mercator.js';

const VIEWPORT = { width: 390, height: 844, topInset: 47, bottomInset: 420 };

function toScreenPoint(point, camera) {
  const [target, center] = [point, camera].map(toMercator);
  const worldSize = WORLD_SIZE * 2 ** camera.zoom;
  return {
    x: Math.round(VIEWPORT.width / 2 + (target.x - center.x) * worldSize),
    y: Math.round(VIEWPORT.height / 2 + (target.y - center.y) * worldSize),
  };
}

test('one point is centered between the insets, at maxZoom', () => {
  const camera = fitCamera({ points: [DOWNTOWN], maxZoom: 15 }, { ...VIEWPORT, topInset: 24 });

  expect(camera.zoom).toBe(15);
  expect(toScreenPoint(DOWNTOWN, camera)).toEqual({ x: 195, y: 224 });
});

test('any points of the region fit above the sheet and inside the padding', () => {
  const point = fc.record({
    lat: fc.double({ min: 41.4, max: 42.6, noNaN: true }),
    lon: fc.double({ min: -88.6, max: -87.5, noNaN: true }),
  });
  const padding = { top: 10, right: 40, bottom: 10, left: 20 };

  fc.assert(
    fc.property(fc.array(point, { minLength: 1 }), (points) => {
      const camera = fitCamera({ points, padding, maxZoom: 15 }, VIEWPORT);
      return points
        .map((each) => toScreenPoint(each, camera))
        .every(({ x, y }) => x >= 20 && x <= 350 && y >= 57 && y <= 414);
    }),
    { seed: 312 },
  );
});

test('a sheet that covers the whole map still gives a camera', () => {
  const camera = fitCamera(
    { points: [DOWNTOWN, { lat: 41.9, lon: -87.6 }], maxZoom: 15 },
    { ...VIEWPORT, bottomInset: 844 },
  );

  expect(Object.values(camera).every(Number.isFinite)).toBe(true);
});
