/** Returns a style expression that interpolates between `{ [zoom]: value }` stops. */
export function interpolateByZoom(valuesByZoom, base = 1) {
  const stops = Object.entries(valuesByZoom)
    .map(([zoom, value]) => [Number(zoom), value])
    .sort(([firstZoom], [secondZoom]) => firstZoom - secondZoom);
  return [
    'interpolate',
    base === 1 ? ['linear'] : ['exponential', base],
    ['zoom'],
    ...stops.flat(),
  ];
}

export const isEqual = (propertyName, value) => ['==', ['get', propertyName], value];

/** The native Layer component reads a bare array of strings as an expression. */
export const toLiteral = (values) => ['literal', values];
