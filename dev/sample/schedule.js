import { getDistanceMeters } from '../../src/utils/geometry.js';

const MINUTES_PER_DAY = 24 * 60;
const PEAK_HOURS = [6, 7, 8, 9, 15, 16, 17, 18];
const FIRST_DAYTIME_HOUR = 5;
const OFF_PEAK_HEADWAY_FACTOR = 1.25;
const OVERNIGHT_HEADWAY_FACTOR = 2;

export const SERVICE_ID = 'DAILY';

const isPeakMinute = (minute) => PEAK_HOURS.includes(Math.floor(minute / 60));

function getHeadwayFactor(minute) {
  if (isPeakMinute(minute)) return 1;
  return minute < FIRST_DAYTIME_HOUR * 60 ? OVERNIGHT_HEADWAY_FACTOR : OFF_PEAK_HEADWAY_FACTOR;
}

/** Returns a day's trip starts in minutes. `headwayMinutes` is the rush-hour headway. */
export function listStartMinutes({ headwayMinutes, offsetMinutes = 0, period }) {
  const startMinutes = [];
  let minute = offsetMinutes;
  while (minute < MINUTES_PER_DAY) {
    startMinutes.push(minute);
    minute += Math.round(headwayMinutes * getHeadwayFactor(minute));
  }
  if (!period) return startMinutes;
  return startMinutes.filter((start) => isPeakMinute(start) === (period === 'peak'));
}

/** Returns the points that have a `stopId`, each with its `elapsedSeconds` from the trip's start. */
export function computeStopTimes(points, { speedMps, dwellSeconds, precisionSeconds }) {
  const stops = [];
  let seconds = 0;
  points.forEach((point, index) => {
    if (index > 0) seconds += getDistanceMeters(points[index - 1], point) / speedMps;
    if (!point.stopId) return;
    const elapsedSeconds = Math.round(seconds / precisionSeconds) * precisionSeconds;
    stops.push({ ...point, elapsedSeconds });
    seconds += dwellSeconds;
  });
  return stops;
}

/** GTFS times continue past 24:00:00 on a trip that crosses midnight. */
export function formatGtfsTime(seconds) {
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

export function createShapeRows(shapeId, points) {
  return points.map(({ lat, lon }, index) => ({
    shape_id: shapeId,
    shape_pt_lat: lat.toFixed(5),
    shape_pt_lon: lon.toFixed(5),
    shape_pt_sequence: index + 1,
  }));
}

/** Every day has the same service, from the year before `year` through the year after it. */
export function createCalendarRows(year) {
  const weekdays = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];
  return [
    {
      service_id: SERVICE_ID,
      ...Object.fromEntries(weekdays.map((weekday) => [weekday, 1])),
      start_date: `${year - 1}0101`,
      end_date: `${year + 1}1231`,
    },
  ];
}

/** Returns the stop_times columns that both agencies have, for a stop that `computeStopTimes` returned. */
export function createStopTimeColumns({ tripId, startMinute }, stop) {
  const time = formatGtfsTime(startMinute * 60 + stop.elapsedSeconds);
  return { trip_id: tripId, arrival_time: time, departure_time: time, stop_id: stop.stopId };
}
