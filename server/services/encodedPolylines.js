import polyline from '@mapbox/polyline';

const polylinesByPattern = new WeakMap();

/** Returns a trip's path as an encoded polyline. A trip with no shape is drawn from stop to stop. */
export function getEncodedPolyline(timetable, { pattern, column }) {
  if (!polylinesByPattern.has(pattern)) polylinesByPattern.set(pattern, new Map());
  const polylinesByShapeId = polylinesByPattern.get(pattern);
  const shapeId = pattern.shapeIds[column];
  if (!polylinesByShapeId.has(shapeId)) {
    const points =
      timetable.getShape(shapeId) ?? pattern.stopIds.map(timetable.getStop).filter(Boolean);
    polylinesByShapeId.set(shapeId, polyline.encode(points.map(({ lat, lon }) => [lat, lon])));
  }
  return polylinesByShapeId.get(shapeId);
}
