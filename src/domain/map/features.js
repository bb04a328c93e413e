export const toCoordinate = ({ lat, lon }) => [lon, lat];

export const toPoint = ([lon, lat]) => ({ lat, lon });

export const createFeature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  geometry: { type, coordinates },
  properties,
});

export const createCollection = (features) => ({ type: 'FeatureCollection', features });
