import { cleanName, getRouteShortName } from './names.js';

export const LOCATION_TYPE = { stop: 0, station: 1 };

const MODES_BY_ROUTE_TYPE = { 0: 'rail', 1: 'rail', 2: 'commuter', 3: 'bus' };
const DEFAULT_ROUTE_COLOR = '565A5C';

export function parseNumber(text, columnName) {
  const value = Number(text);
  if (text === '' || !Number.isFinite(value)) {
    throw new Error(`${columnName} "${text}" is not a number`);
  }
  return value;
}

const parseOptionalNumber = (record, columnName) =>
  record[columnName] ? parseNumber(record[columnName], columnName) : null;

function getNameMode(agencyId, locationType) {
  if (agencyId === 'metra') return 'commuter';
  return locationType === LOCATION_TYPE.station ? 'rail' : 'bus';
}

export function parseStops(archive, agencyId) {
  const columns = ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'];
  return archive.readRecords('stops.txt', columns, (record) => {
    const locationType = parseOptionalNumber(record, 'location_type') ?? LOCATION_TYPE.stop;
    return {
      id: `${agencyId}:${record.stop_id}`,
      gtfsId: record.stop_id,
      name: cleanName(record.stop_name, getNameMode(agencyId, locationType)),
      description: record.stop_desc || null,
      lat: parseOptionalNumber(record, 'stop_lat'),
      lon: parseOptionalNumber(record, 'stop_lon'),
      locationType,
      parentStationId: record.parent_station ? `${agencyId}:${record.parent_station}` : null,
      wheelchairBoarding: parseOptionalNumber(record, 'wheelchair_boarding') ?? 0,
      zoneId: record.zone_id || null,
    };
  });
}

export function parseRoutes(archive, agencyId) {
  return archive.readRecords('routes.txt', ['route_id', 'route_type'], (record) => {
    const gtfsId = record.route_id;
    const mode = MODES_BY_ROUTE_TYPE[parseNumber(record.route_type, 'route_type')] ?? 'bus';
    const shortName = getRouteShortName({ gtfsId, shortName: record.route_short_name, mode });
    return {
      id: `${agencyId}:${gtfsId}`,
      gtfsId,
      shortName,
      longName: record.route_long_name || shortName,
      mode,
      color: `#${(record.route_color || DEFAULT_ROUTE_COLOR).toUpperCase().padStart(6, '0')}`,
    };
  });
}

/** Returns the trips whose route exists. */
export async function parseTrips(archive, routes) {
  const routeIndexes = new Map(routes.map((route, index) => [route.gtfsId, index]));
  const columns = ['route_id', 'service_id', 'trip_id'];
  const trips = await archive.readRecords('trips.txt', columns, (record) => ({
    gtfsId: record.trip_id,
    routeIndex: routeIndexes.get(record.route_id),
    serviceId: record.service_id,
    directionId: parseOptionalNumber(record, 'direction_id'),
    shapeId: record.shape_id || null,
    headsign: record.trip_headsign ?? '',
  }));
  return trips.filter((trip) => trip.routeIndex !== undefined);
}

/** Returns each shape's points in order, as latitude and longitude pairs in one array. */
export async function parseShapes(archive) {
  const pointsByShapeId = new Map();
  if (archive.hasFile('shapes.txt')) {
    const requiredColumns = ['shape_id', 'shape_pt_lat', 'shape_pt_lon', 'shape_pt_sequence'];
    await archive.readRows('shapes.txt', requiredColumns, (columns) => (row) => {
      const shapeId = row[columns.shape_id].trim();
      if (!pointsByShapeId.has(shapeId)) pointsByShapeId.set(shapeId, []);
      pointsByShapeId
        .get(shapeId)
        .push(
          parseNumber(row[columns.shape_pt_sequence], 'shape_pt_sequence'),
          parseNumber(row[columns.shape_pt_lat], 'shape_pt_lat'),
          parseNumber(row[columns.shape_pt_lon], 'shape_pt_lon'),
        );
    });
  }

  const shapes = new Map();
  for (const [shapeId, values] of pointsByShapeId) {
    const offsets = Array.from({ length: values.length / 3 }, (_, index) => index * 3);
    offsets.sort((a, b) => values[a] - values[b]);
    const coordinates = offsets.flatMap((offset) => [values[offset + 1], values[offset + 2]]);
    shapes.set(shapeId, Float64Array.from(coordinates));
  }
  return shapes;
}

/** Ignoring headway-based trips would drop departures silently. Neither agency publishes any. */
export async function assertNoFrequencies(archive) {
  if (!archive.hasFile('frequencies.txt')) return;
  await archive.readRows('frequencies.txt', [], () => () => {
    throw new Error('frequency-based trips are not supported');
  });
}
