import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { toMercator } from '../../src/domain/map/mercator.js';

/** Returns the tile at zoom z that contains a point. */
export function getTileAt(point, z) {
  const { x, y } = toMercator(point);
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}

/** Lists the tiles at zoom z that cover bounds, with marginTiles more on every side. */
export function listTiles([west, south, east, north], z, marginTiles = 0) {
  const first = getTileAt({ lat: north, lon: west }, z);
  const last = getTileAt({ lat: south, lon: east }, z);
  const tiles = [];
  for (let x = first.x - marginTiles; x <= last.x + marginTiles; x += 1) {
    for (let y = first.y - marginTiles; y <= last.y + marginTiles; y += 1) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export const getParentTile = ({ z, x, y }) => ({ z: z - 1, x: x >> 1, y: y >> 1 });

/**
 * Returns a function that clips GeoJSON features to a tile and encodes them, or gives null for an
 * empty tile. featuresByLayer maps a layer name to its features.
 */
export function createTileEncoder(featuresByLayer, maxZoom) {
  const indexes = Object.entries(featuresByLayer).map(([name, features]) => [
    name,
    new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom, indexMaxZoom: 0 }),
  ]);

  return function encodeTile({ z, x, y }) {
    const layers = indexes
      .map(([name, index]) => [name, index.getTile(z, x, y)])
      .filter(([, layer]) => layer?.features.length > 0);
    return layers.length > 0 ? fromGeojsonVt(Object.fromEntries(layers), { version: 2 }) : null;
  };
}
