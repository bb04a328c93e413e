import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { writeGtfsZip } from '../../server/__tests__/support/gtfsZip.js';
import { DOWNTOWN, MAP_BOUNDS } from '../../src/config/map.js';
import { createFeature, toCoordinate } from '../../src/domain/map/features.js';
import { createTileEncoder, getTileAt, listTiles } from '../basemap/tileGrid.js';
import { writeArchive } from '../basemap/writeArchive.js';

/** Returns a function that gives paths in a directory, which is removed after the file's tests. */
export function createTemporaryPaths() {
  const directory = mkdtempSync(path.join(tmpdir(), 'catch312-test-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return (...names) => path.join(directory, ...names);
}

/** A road that runs north through a point. */
export const createRoad = (properties, { lat, lon } = DOWNTOWN) =>
  createFeature(
    'LineString',
    [
      [lon, lat - 0.01],
      [lon, lat + 0.01],
    ],
    properties,
  );

export const createPlace = (properties) =>
  createFeature('Point', toCoordinate(DOWNTOWN), properties);

/** Writes an archive that has one zoom level of featuresByLayer. */
export async function writeSourceArchive(
  outputPath,
  featuresByLayer,
  { zoom = 8, metadata = {} } = {},
) {
  const encodeTile = createTileEncoder(featuresByLayer, zoom);
  const tiles = listTiles(MAP_BOUNDS, zoom)
    .map((tile) => ({ ...tile, data: encodeTile(tile) }))
    .filter(({ data }) => data);
  await writeArchive(outputPath, {
    tiles,
    minZoom: zoom,
    maxZoom: zoom,
    bounds: MAP_BOUNDS,
    metadata,
  });
  return outputPath;
}

/** Returns the properties of the features, by layer, in the tile that contains a point. */
export async function readTileAt(archive, point, zoom) {
  const { z, x, y } = getTileAt(point, zoom);
  const response = await archive.getZxy(z, x, y);
  const { layers } = new VectorTile(new PbfReader(new Uint8Array(response?.data)));
  return Object.fromEntries(
    Object.values(layers).map((layer) => [
      layer.name,
      Array.from({ length: layer.length }, (_, index) => ({ ...layer.feature(index).properties })),
    ]),
  );
}

/**
 * Writes a feed of `patterns`, each `{ routeId, routeType, stops, tripCount }`. A stop is
 * `[id, north, east]`, in meters from DOWNTOWN. The feed has no shapes.
 */
export function writeFeed(zipPath, patterns) {
  const deduplicateBy = (records, key) => [
    ...new Map(records.map((record) => [record[key], record])).values(),
  ];
  const trips = patterns.flatMap((pattern, patternIndex) =>
    Array.from({ length: pattern.tripCount ?? 1 }, (_, index) => ({
      ...pattern,
      id: `X_X${patternIndex}_${index}`,
    })),
  );
  const stops = patterns
    .flatMap((pattern) => pattern.stops)
    .map(([id, north, east]) => ({
      stop_id: id,
      stop_name: id,
      stop_lat: DOWNTOWN.lat + north / 111_195,
      stop_lon: DOWNTOWN.lon + east / 82_790,
    }));

  return writeGtfsZip(zipPath, {
    stops: deduplicateBy(stops, 'stop_id'),
    routes: deduplicateBy(patterns, 'routeId').map(({ routeId, routeType = 1 }) => ({
      route_id: routeId,
      route_short_name: routeId,
      route_type: routeType,
    })),
    trips: trips.map(({ id, routeId }) => ({ route_id: routeId, service_id: 'S', trip_id: id })),
    stop_times: trips.flatMap((trip) =>
      trip.stops.map(([stopId], index) => ({
        trip_id: trip.id,
        arrival_time: `08:${10 + index}:00`,
        departure_time: `08:${10 + index}:00`,
        stop_id: stopId,
        stop_sequence: index + 1,
      })),
    ),
    calendar_dates: [{ service_id: 'S', date: '20270111', exception_type: 1 }],
  });
}
