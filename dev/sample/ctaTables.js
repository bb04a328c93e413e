import { BUS_ROUTES } from './busRoutes.js';
import { createCtaPatterns } from './ctaPatterns.js';
import { RAIL_LINES } from './railLines.js';
import {
  createCalendarRows,
  createShapeRows,
  createStopTimeColumns,
  listStartMinutes,
  SERVICE_ID,
} from './schedule.js';

/** CTA starts its trip and shape ids with a three-digit schedule generation. */
const GENERATION = '900';

const AGENCY_ROW = {
  agency_name: 'Sample CTA network',
  agency_url: 'https://example.com',
  agency_timezone: 'America/Chicago',
};

function createRouteRows() {
  const railRows = RAIL_LINES.map((line) => ({
    route_id: line.id,
    route_short_name: '',
    route_long_name: line.name,
    route_type: 1,
    route_color: line.color,
    route_text_color: line.textColor ?? 'FFFFFF',
  }));
  const busRows = BUS_ROUTES.map((route) => ({
    route_id: route.id,
    route_short_name: route.id,
    route_long_name: route.name,
    route_type: 3,
    route_color: '565A5C',
    route_text_color: 'FFFFFF',
  }));
  return [...railRows, ...busRows];
}

const createStopRow = (stop) => ({
  stop_id: stop.id,
  stop_name: stop.name,
  stop_desc: stop.description ?? '',
  stop_lat: stop.lat.toFixed(5),
  stop_lon: stop.lon.toFixed(5),
  location_type: stop.isStation ? 1 : 0,
  parent_station: stop.parentId ?? '',
  wheelchair_boarding: stop.isStepFree ? 1 : 2,
});

const createStopTimeRows = (trip) =>
  trip.pattern.stops.map((stop, index) => ({
    ...createStopTimeColumns(trip, stop),
    stop_sequence: index + 1,
    stop_headsign: stop.headsign,
    pickup_type: 0,
  }));

/** Returns the rows of each GTFS file. As in CTA's feed, only stop_times has a headsign. */
export function createCtaTables(year) {
  const { patterns, stops } = createCtaPatterns();
  const getShapeId = (patternIndex) => `${GENERATION}${String(patternIndex + 1).padStart(5, '0')}`;
  const trips = patterns.flatMap((pattern, patternIndex) =>
    listStartMinutes(pattern).map((startMinute) => ({
      tripId: `${getShapeId(patternIndex)}${String(startMinute).padStart(5, '0')}`,
      shapeId: getShapeId(patternIndex),
      pattern,
      startMinute,
    })),
  );

  return {
    agency: [AGENCY_ROW],
    calendar: createCalendarRows(year),
    routes: createRouteRows(),
    stops: stops.map(createStopRow),
    trips: trips.map(({ tripId, shapeId, pattern }) => ({
      route_id: pattern.routeId,
      service_id: SERVICE_ID,
      trip_id: tripId,
      direction_id: pattern.directionId,
      shape_id: shapeId,
    })),
    stop_times: trips.flatMap(createStopTimeRows),
    shapes: patterns.flatMap(({ points }, index) => createShapeRows(getShapeId(index), points)),
  };
}
