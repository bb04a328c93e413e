import { METRA_LINES, STATION_IDS_WITH_UNKNOWN_ACCESS } from './metraLines.js';
import {
  createCalendarRows,
  createShapeRows,
  createStopTimeColumns,
  listStartMinutes,
  SERVICE_ID,
  computeStopTimes,
} from './schedule.js';

const MOTION = { speedMps: 22, dwellSeconds: 80, precisionSeconds: 60 };
const LOCAL_HEADWAY_MINUTES = 30;
const EXPRESS_HEADWAY_MINUTES = 40;
const EXPRESS_OFFSET_MINUTES = 12;
const INBOUND_DIRECTION_ID = 1;
const DIRECTION_IDS = [0, INBOUND_DIRECTION_ID];

const AGENCY_ROW = {
  agency_id: 'METRA',
  agency_name: 'Sample Metra network',
  agency_url: 'https://example.com',
  agency_timezone: 'America/Chicago',
};

const getShapeId = (line, directionId) =>
  `${line.id}_${directionId === INBOUND_DIRECTION_ID ? 'IB' : 'OB'}_1`;

/** Points keep their index on the track as `sequence`, which leaves gaps as Metra's feed has. */
function traceTrack(line, directionId, isExpress) {
  const expressIndex = line.track.findIndex(({ id }) => id === line.firstExpressStopId);
  const outboundPoints = line.track.map((node, index) => {
    const isSkipped = isExpress && index > 0 && index < expressIndex;
    return { ...node, stopId: isSkipped ? undefined : node.id };
  });
  const points = directionId === INBOUND_DIRECTION_ID ? outboundPoints.reverse() : outboundPoints;
  return points.map((point, index) => ({ ...point, sequence: index + 1 }));
}

/** Inbound trains have even numbers and outbound trains odd ones, in order of departure. */
function listTrips(line, directionId) {
  const listDepartures = (isExpress, frequency) => {
    const stops = computeStopTimes(traceTrack(line, directionId, isExpress), MOTION);
    return listStartMinutes(frequency).map((startMinute) => ({ stops, startMinute }));
  };
  const locals = listDepartures(false, {
    headwayMinutes: LOCAL_HEADWAY_MINUTES,
    offsetMinutes: line.offsetMinutes,
  });
  const expresses = listDepartures(true, {
    headwayMinutes: EXPRESS_HEADWAY_MINUTES,
    offsetMinutes: line.offsetMinutes + EXPRESS_OFFSET_MINUTES,
    period: 'peak',
  });

  return [...locals, ...expresses]
    .sort((first, second) => first.startMinute - second.startMinute)
    .map((trip, index) => {
      const trainNumber = line.firstTrainNumber + index * 2 + (1 - directionId);
      const tripId = `${line.id}_${line.tripPrefix}${trainNumber}_V1_A`;
      return { ...trip, tripId, line, directionId };
    });
}

const createStopTimeRows = (trip) =>
  trip.stops.map((stop) => ({
    ...createStopTimeColumns(trip, stop),
    stop_sequence: stop.sequence,
    pickup_type: 0,
    drop_off_type: 0,
  }));

/** Returns the rows of each GTFS file. */
export function createMetraTables(year) {
  const stations = new Set(METRA_LINES.flatMap(({ track }) => track.filter(({ id }) => id)));
  const trips = METRA_LINES.flatMap((line) => DIRECTION_IDS.flatMap((id) => listTrips(line, id)));

  return {
    agency: [AGENCY_ROW],
    calendar: createCalendarRows(year),
    routes: METRA_LINES.map((line) => ({
      route_id: line.id,
      route_short_name: line.id,
      route_long_name: line.name,
      route_type: 2,
      route_color: line.color,
      route_text_color: line.textColor,
    })),
    stops: [...stations].map((station) => ({
      stop_id: station.id,
      stop_name: station.name,
      stop_desc: '',
      stop_lat: station.lat,
      stop_lon: station.lon,
      zone_id: station.zone,
      wheelchair_boarding: STATION_IDS_WITH_UNKNOWN_ACCESS.has(station.id) ? 0 : 1,
    })),
    trips: trips.map(({ tripId, line, directionId, stops }) => ({
      route_id: line.id,
      service_id: SERVICE_ID,
      trip_id: tripId,
      trip_headsign: stops.at(-1).name,
      shape_id: getShapeId(line, directionId),
      direction_id: directionId,
    })),
    stop_times: trips.flatMap(createStopTimeRows),
    shapes: METRA_LINES.flatMap((line) =>
      DIRECTION_IDS.flatMap((id) => createShapeRows(getShapeId(line, id), traceTrack(line, id))),
    ),
  };
}
