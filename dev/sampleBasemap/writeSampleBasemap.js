import { createTileEncoder, listTiles } from '../../scripts/basemap/tileGrid.js';
import { writeArchive } from '../../scripts/basemap/writeArchive.js';
import { groupRuns } from '../../scripts/systemMap/plane.js';
import { MAP_BOUNDS, MIN_ZOOM } from '../../src/config/map.js';
import { createFeature } from '../../src/domain/map/features.js';
import { PARKS } from './parks.js';
import { NEIGHBORHOODS, TOWNS } from './places.js';
import { AVENUES, HIGHWAYS } from './roads.js';
import { listGridStreets } from './streetGrid.js';
import { LAKE_SHORE, RIVERS } from './water.js';

/** The data build clips the higher zooms from these tiles, which are exact to two meters. */
const MAX_TILE_ZOOM = 12;
const NEIGHBORHOOD_ZOOM = 11;
const RIVER_HALF_WIDTH = { lat: 0.00034, lon: 0.00046 };

const toCoordinates = (path) => path.map(([lat, lon]) => [lon, lat]);

const createPolygon = (outline, kind) =>
  createFeature('Polygon', [toCoordinates([...outline, outline[0]])], { kind });

const createLines = (pathsByName, kind) =>
  Object.entries(pathsByName).map(([name, path]) =>
    createFeature('LineString', toCoordinates(path), { kind, name }),
  );

/** Outlines a river's course with two banks. */
function createRiver(path) {
  const traceBank = (points) =>
    points.map(([lat, lon], index) => {
      const previous = points[index - 1] ?? points[index];
      const next = points[index + 1] ?? points[index];
      const angle = Math.atan2(next[0] - previous[0], next[1] - previous[1]);
      return [
        lat + Math.cos(angle) * RIVER_HALF_WIDTH.lat,
        lon - Math.sin(angle) * RIVER_HALF_WIDTH.lon,
      ];
    });
  return createPolygon([...traceBank(path), ...traceBank(path.toReversed())], 'water');
}

const createPlaces = (placesByName, kind) =>
  Object.entries(placesByName).map(([name, [lat, lon, zoom = NEIGHBORHOOD_ZOOM]]) =>
    createFeature('Point', [lon, lat], { kind, name, min_zoom: zoom }),
  );

/** Tests a point against an outline of [lat, lon] by counting the edges to its east. */
function isInside({ lat, lon }, outline) {
  let isOdd = false;
  for (let index = 0; index < outline.length; index += 1) {
    const start = outline[(index || outline.length) - 1];
    const end = outline[index];
    if (start[0] > lat === end[0] > lat) continue;
    const edgeLon = start[1] + ((lat - start[0]) / (end[0] - start[0])) * (end[1] - start[1]);
    if (edgeLon > lon) isOdd = !isOdd;
  }
  return isOdd;
}

/** Ends every street at the lake, and side streets at the parks too. */
function createStreet({ points, ...properties }) {
  const obstacles = [LAKE_SHORE, ...(properties.kind === 'minor_road' ? Object.values(PARKS) : [])];
  const isOpen = points.map((point) => !obstacles.some((outline) => isInside(point, outline)));
  const parts = groupRuns(isOpen)
    .filter(({ key, start, end }) => key && end - start > 1)
    .map(({ start, end }) => points.slice(start, end).map(({ lat, lon }) => [lon, lat]));
  return createFeature('MultiLineString', parts, properties);
}

/** Writes a simple map of Chicago in the Protomaps schema, as a source for the data build. */
export async function writeSampleBasemap(outputPath) {
  const encodeTile = createTileEncoder(
    {
      landuse: Object.values(PARKS).map((outline) => createPolygon(outline, 'park')),
      water: [createPolygon(LAKE_SHORE, 'lake'), ...Object.values(RIVERS).map(createRiver)],
      roads: [
        ...listGridStreets().map(createStreet),
        ...createLines(AVENUES, 'major_road'),
        ...createLines(HIGHWAYS, 'highway'),
      ],
      places: [...createPlaces(TOWNS, 'locality'), ...createPlaces(NEIGHBORHOODS, 'macrohood')],
    },
    MAX_TILE_ZOOM,
  );

  const tiles = [];
  for (let z = MIN_ZOOM; z <= MAX_TILE_ZOOM; z += 1) {
    for (const tile of listTiles(MAP_BOUNDS, z, 1)) tiles.push({ ...tile, data: encodeTile(tile) });
  }
  await writeArchive(outputPath, {
    tiles: tiles.filter(({ data }) => data !== null),
    minZoom: MIN_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
    bounds: MAP_BOUNDS,
    metadata: {},
  });
}
