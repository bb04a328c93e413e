import { getTrainNumber } from '../timetable/metraTrains.js';
import { getChicagoDate, HOUR_MS, SECOND_MS, toDate } from '../timetable/serviceDates.js';
import { formatTripId, getGtfsTripId, getScheduledTime } from '../timetable/serviceDay.js';
import { findPublicStop } from './matchStops.js';

/** With no start_date, the id's date changes at 3 a.m., when the fewest trips are running. */
const DATE_CHANGE_OFFSET_MS = 3 * HOUR_MS;

/** Returns the identity of a live trip that the timetable lacks, or null. */
export function identifyAddedTrip(timetable, { trip, vehicleId }, feedTime) {
  const { agencyId } = timetable;
  const route =
    timetable.getRoute(`${agencyId}:${trip.gtfsRouteId}`) ??
    timetable.getTripPattern(trip.gtfsTripId)?.route;
  const liveId = trip.gtfsTripId ?? vehicleId;
  if (!route || liveId === null) return null;

  const trainNumber = agencyId === 'metra' ? getTrainNumber(liveId) : null;
  const date =
    trip.startDay === null
      ? getChicagoDate(feedTime - DATE_CHANGE_OFFSET_MS)
      : toDate(trip.startDay);
  const key = `added:${trainNumber ?? liveId}`;
  return {
    id: formatTripId({ agencyId, date, gtfsRouteId: route.gtfsId, key }),
    route,
    trainNumber,
    gtfsTripId: trip.gtfsTripId,
  };
}

/** Returns the live trips that are not in the timetable, by the GTFS trip id that the feed uses. */
export function indexAddedTrips(liveTrips) {
  const addedTrips = new Map();
  for (const liveTrip of liveTrips.values()) {
    const gtfsTripId = liveTrip.instance.isAdded && getGtfsTripId(liveTrip.instance);
    const isCarried = liveTrip.missingSince === null;
    if (gtfsTripId && (isCarried || !addedTrips.has(gtfsTripId)))
      addedTrips.set(gtfsTripId, liveTrip);
  }
  return addedTrips;
}

/** Returns the route's pattern that best explains the stops, as the source of headsigns. */
function findTemplate(timetable, route, gtfsStopIds) {
  const [firstId, lastId] = [gtfsStopIds[0], gtfsStopIds.at(-1)];
  const candidates = timetable.getRoutePatterns(route.id).filter((pattern) => {
    const firstPosition = pattern.gtfsStopIds.indexOf(firstId);
    return firstPosition !== -1 && pattern.gtfsStopIds.includes(lastId, firstPosition);
  });
  const endsAtLastStop = (pattern) => Number(pattern.gtfsStopIds.at(-1) === lastId);
  candidates.sort((a, b) => endsAtLastStop(b) - endsAtLastStop(a) || b.tripCount - a.tripCount);
  return candidates[0] ?? null;
}

/** Passed stops leave the feed. Keeping them keeps the sequences that a followed trip stores. */
function getEarlierVisits(previousInstance, predictions) {
  if (!previousInstance) return [];
  const { gtfsStopIds } = previousInstance.pattern;
  // The first prediction can be for a stop that the previous update did not list.
  const firstPosition = predictions
    .map(({ gtfsStopId }) => gtfsStopIds.indexOf(gtfsStopId))
    .find((position) => position !== -1);
  return gtfsStopIds.slice(0, firstPosition).map((gtfsStopId, position) => ({
    gtfsStopId,
    time: getScheduledTime(previousInstance, position),
  }));
}

/** Builds a trip instance whose schedule is its own predictions, or returns null without any. */
export function createAddedInstance(
  timetable,
  { id, route, trainNumber, gtfsTripId },
  stopUpdates,
  previousInstance,
) {
  const getStop = ({ gtfsStopId }) => findPublicStop(timetable, route, gtfsStopId);
  const predictions = stopUpdates.filter((update) => update.time !== null && getStop(update));
  if (predictions.length === 0) return null;

  const earlierVisits = getEarlierVisits(previousInstance, predictions);
  const visits = [...earlierVisits.filter(getStop), ...predictions];
  const stops = visits.map(getStop);
  const gtfsStopIds = visits.map(({ gtfsStopId }) => gtfsStopId);
  const template = findTemplate(timetable, route, gtfsStopIds);
  const last = visits.length - 1;
  // The feed's last prediction can be short of the terminal.
  const continuesAfterLast = template !== null && template.gtfsStopIds.at(-1) !== gtfsStopIds[last];
  const getHeadsign = (gtfsStopId) =>
    template?.headsigns.at(template.gtfsStopIds.indexOf(gtfsStopId)) ?? stops[last].name;

  const dayStart = visits[0].time;
  const pattern = {
    route,
    stopIds: stops.map((stop) => stop.id),
    gtfsStopIds,
    sequences: visits.map((_, position) => position + 1),
    headsigns: gtfsStopIds.map(getHeadsign),
    canBoard: visits.map((_, position) => position < last || continuesAfterLast),
    canAlight: visits.map((_, position) => position > 0),
    expressFlags: null,
    tripCount: 1,
    gtfsTripIds: [gtfsTripId],
    shapeIds: [template?.shapeIds[0] ?? null],
    times: visits.map(({ time }) => (time - dayStart) / SECOND_MS),
  };
  return { id, pattern, column: 0, dayStart, trainNumber, isAdded: true };
}
