import { DOWNTOWN, MAP_BOUNDS, MIN_ZOOM } from '../../src/config/map.js';
import { DRAWN_KINDS } from '../../src/domain/map/basemapLayers.js';
import { readDrawnFeatures } from './readDrawnFeatures.js';
import { createTileEncoder, getParentTile, getTileAt, listTiles } from './tileGrid.js';
import { writeArchive } from './writeArchive.js';

const MAX_TILE_ZOOM = 14;
const MAX_ARCHIVE_BYTES = 20_000_000;

/** CTA's service area keeps every street; outside it, source tiles above this zoom are skipped. */
const DETAIL_BOUNDS = [-87.96, 41.62, -87.5, 42.09];
const MAX_SUBURBAN_SOURCE_ZOOM = 12;

/** Half a phone's screen is under one tile, so one more tile fills it at the edge of MAP_BOUNDS. */
const MARGIN_TILES = 1;
/** MapLibre requests no tile outside an archive's bounds, so these include the widest margin. */
const ARCHIVE_BOUNDS = [-93, 38, -83, 46];

const getTileKey = ({ z, x, y }) => `${z}/${x}/${y}`;

function listZooms(firstZoom, lastZoom) {
  return Array.from({ length: lastZoom - firstZoom + 1 }, (_, index) => firstZoom + index);
}

/** Returns a function that gives a tile's encoder: its own, or its nearest ancestor's, or null. */
function createEncoderLookup(archives) {
  const detailTileKeys = new Set(
    listZooms(MAX_SUBURBAN_SOURCE_ZOOM + 1, MAX_TILE_ZOOM)
      .flatMap((z) => listTiles(DETAIL_BOUNDS, z))
      .map(getTileKey),
  );
  const encodersByTileKey = new Map();

  async function readSourceTile(tile) {
    if (tile.z > MAX_SUBURBAN_SOURCE_ZOOM && !detailTileKeys.has(getTileKey(tile))) return null;
    for (const archive of archives) {
      const response = await archive.getZxy(tile.z, tile.x, tile.y);
      if (response) return response.data;
    }
    return null;
  }

  async function createEncoder(tile) {
    const data = await readSourceTile(tile);
    if (data) return createTileEncoder(readDrawnFeatures(data, tile), MAX_TILE_ZOOM);
    return tile.z > 0 ? getEncoder(getParentTile(tile)) : null;
  }

  async function getEncoder(tile) {
    const key = getTileKey(tile);
    if (!encodersByTileKey.has(key)) encodersByTileKey.set(key, await createEncoder(tile));
    return encodersByTileKey.get(key);
  }

  return getEncoder;
}

/**
 * Writes one archive with every zoom for all of MAP_BOUNDS. A tile comes from the first source that
 * has it, or else is clipped from its nearest ancestor, so the map has no blank area.
 */
export async function buildBasemap({ archives, outputPath, maxBytes = MAX_ARCHIVE_BYTES }) {
  const getEncoder = createEncoderLookup(archives);
  const downtownTile = getTileAt(DOWNTOWN, MAX_TILE_ZOOM);
  if (!(await getEncoder(downtownTile))?.(downtownTile)) {
    throw new Error('No archive in BASEMAP_SOURCES has Protomaps tiles of downtown Chicago');
  }

  const tiles = [];
  for (const z of listZooms(MIN_ZOOM, MAX_TILE_ZOOM)) {
    for (const tile of listTiles(MAP_BOUNDS, z, MARGIN_TILES)) {
      const data = (await getEncoder(tile))?.(tile);
      if (data) tiles.push({ ...tile, data });
    }
  }

  const byteCount = await writeArchive(outputPath, {
    tiles,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    bounds: ARCHIVE_BOUNDS,
    metadata: { vector_layers: Object.keys(DRAWN_KINDS).map((id) => ({ id, fields: {} })) },
  });
  if (byteCount > maxBytes) {
    throw new RangeError(`${outputPath} has ${byteCount} bytes; the maximum is ${maxBytes}`);
  }

  const sourceMetadata = await Promise.all(archives.map((archive) => archive.getMetadata()));
  return {
    usesOpenStreetMap: sourceMetadata.some(({ attribution }) => /OpenStreetMap/.test(attribution)),
  };
}
