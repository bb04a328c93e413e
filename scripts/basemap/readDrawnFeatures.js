import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { DRAWN_KINDS } from '../../src/domain/map/basemapLayers.js';
import { toMapLabel } from '../../src/domain/map/mapLabel.js';

const POINT_TYPE = 1;
const NAMED_LAYERS = ['roads', 'places'];
/** Protomaps files alleys, driveways and parking aisles under minor roads. */
const OMITTED_KIND_DETAILS = ['service'];

function isDrawn(layerName, { type, properties }) {
  return (
    DRAWN_KINDS[layerName].includes(properties.kind) &&
    !OMITTED_KIND_DETAILS.includes(properties.kind_detail) &&
    (type === POINT_TYPE) === (layerName === 'places')
  );
}

function pickDrawnProperties(layerName, { kind, name, min_zoom, is_link }) {
  return {
    kind,
    ...(name && NAMED_LAYERS.includes(layerName) && { name: toMapLabel(name) }),
    ...(layerName === 'places' && { min_zoom }),
    ...(is_link && { is_link }),
  };
}

/** Decodes a Protomaps tile to GeoJSON features by layer, with only what the style draws. */
export function readDrawnFeatures(data, { z, x, y }) {
  const { layers } = new VectorTile(new PbfReader(new Uint8Array(data)));
  const drawnLayers = Object.values(layers).filter(({ name }) => name in DRAWN_KINDS);

  return Object.fromEntries(
    drawnLayers.map((layer) => [
      layer.name,
      Array.from({ length: layer.length }, (_, index) => layer.feature(index))
        .filter((feature) => isDrawn(layer.name, feature))
        .map((feature) => ({
          type: 'Feature',
          geometry: feature.toGeoJSON(x, y, z).geometry,
          properties: pickDrawnProperties(layer.name, feature.properties),
        })),
    ]),
  );
}
