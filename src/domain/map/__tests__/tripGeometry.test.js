import { METERS_PER_DEGREE_LATITUDE } from '../../../utils/geometry.js';
import { describeRide, getGlidePosition, layOutTrip } from '../tripGeometry.js';

const METERS_PER_DEGREE_LONGITUDE = 82_760;

/** A point in meters north and east of a fixed origin. */
const getPoint = (north, east = 0) => ({
  lat: 41.9 + north / METERS_PER_DEGREE_LATITUDE,
  lon: -87.63 + east / METERS_PER_DEGREE_LONGITUDE,
});

const toMeters = ({ lat, lon }) =>
  [(lat - 41.9) * METERS_PER_DEGREE_LATITUDE, (lon + 87.63) * METERS_PER_DEGREE_LONGITUDE].map(
    (meters) => Math.round(meters) + 0,
  );

/** South down a trunk, around a square, and north up the same trunk, like the Brown Line. */
// prettier-ignore
const LOOP_SHAPE = [[3000, 0], [-600, 0], [-600, 600], [0, 600], [0, 0], [3000, 0]].map((point) => getPoint(...point));
// prettier-ignore
const LOOP_STOPS = [[3000, 0], [2000, 0], [1000, 0], [-300, 0], [-600, 300], [-300, 600], [0, 300], [1000, 0], [2000, 0], [3000, 0]];

function layOutLoop() {
  const stops = LOOP_STOPS.map((point, index) => ({
    ...getPoint(...point),
    sequence: index + 1,
  }));
  return layOutTrip(LOOP_SHAPE, stops);
}

const describeLoopRide = (passedSequence, vehicle) =>
  describeRide(layOutLoop(), { vehicle, passedSequence, boardSequence: 2, alightSequence: 9 });

test('a station that a round trip visits twice has two distances', () => {
  const { stops } = layOutLoop();

  expect([stops[2], stops[7]].map(({ distance }) => Math.round(distance / 100))).toEqual([20, 64]);
});

test.each([
  ['toward the Loop', 2, 180],
  ['back from the Loop', 8, 0],
])('a train on shared track heads %s after stop %i', (_name, passedSequence, expectedBearing) => {
  expect(describeLoopRide(passedSequence, getPoint(1500)).vehiclePosition.bearing).toBe(
    expectedBearing,
  );
});

test('the ride is split at the vehicle', () => {
  const { ridden, remaining } = describeLoopRide(2, getPoint(1500));

  expect(ridden.map(toMeters)).toEqual([
    [2000, 0],
    [1500, 0],
  ]);
  expect([remaining[0], remaining.at(-1)].map(toMeters)).toEqual([
    [1500, 0],
    [2000, 0],
  ]);
});

test('before boarding nothing is ridden, and the camera includes the approaching vehicle', () => {
  const { ridden, focusPoints } = describeLoopRide(1, getPoint(2800));

  expect(ridden).toEqual([]);
  expect(focusPoints.map(toMeters)).toContainEqual([2800, 0]);
});

test('without a vehicle, the ridden part ends at the last passed stop', () => {
  const { ridden, vehiclePosition } = describeLoopRide(3, null);

  expect(vehiclePosition).toBeNull();
  expect(toMeters(ridden.at(-1))).toEqual([1000, 0]);
});

test('a position a little off the line is drawn on it', () => {
  expect(toMeters(describeLoopRide(2, getPoint(1500, 40)).vehiclePosition)).toEqual([1500, 0]);
});

test('a detoured vehicle keeps its own position and bearing', () => {
  const vehicle = { ...getPoint(1500, 400), bearing: 90 };

  expect(describeLoopRide(2, vehicle).vehiclePosition).toMatchObject(vehicle);
});

test('a glide follows the line around a corner', () => {
  const from = describeLoopRide(4, getPoint(-400)).vehiclePosition;
  const to = describeLoopRide(4, getPoint(-600, 200)).vehiclePosition;

  expect(toMeters(getGlidePosition({ from, to, fraction: 0.5 }, layOutLoop().path))).toEqual([
    -600, 0,
  ]);
});

test('a trip without a shape is drawn through its stops', () => {
  const stops = [getPoint(0), getPoint(500, 500)].map((point, sequence) => ({
    ...point,
    sequence,
  }));
  const { remaining } = describeRide(layOutTrip(null, stops), {
    vehicle: null,
    boardSequence: 0,
    alightSequence: 1,
  });

  expect(remaining.map(toMeters)).toEqual([
    [0, 0],
    [500, 500],
  ]);
});

test('a trip with no shape and no known stop has no layout', () => {
  expect(layOutTrip([], [])).toBeNull();
});
