import { getScheduledTime } from '../timetable/serviceDay.js';

/** Returns the API stop (an L platform's station) for a GTFS stop id, or null if it is unknown. */
export function findPublicStop(timetable, route, gtfsStopId) {
  const stop = timetable.getStop(`${timetable.agencyId}:${gtfsStopId}`);
  return (route.mode === 'rail' && timetable.getStop(stop?.parentStationId)) || stop;
}

/** A bus can serve one stop twice; the sequence or else the nearest time tells which is meant. */
function findVisit(instance, stopIds, stopId, { sequence, time }) {
  const getDistance = (position) => Math.abs(getScheduledTime(instance, position) - time);
  let nearest = -1;
  for (let position = -1; (position = stopIds.indexOf(stopId, position + 1)) !== -1;) {
    if (instance.pattern.sequences[position] === sequence) return position;
    const isNearer =
      time !== null && nearest !== -1 && getDistance(position) < getDistance(nearest);
    if (nearest === -1 || isNearer) nearest = position;
  }
  return nearest;
}

/**
 * Returns the position in the trip's pattern that a stop update names, or -1. Stops join by id,
 * since L updates have no stop_sequence and a detour renumbers it.
 */
export function matchStop(timetable, instance, stopUpdate) {
  const { route, gtfsStopIds, stopIds, sequences } = instance.pattern;
  if (stopUpdate.gtfsStopId === null) return sequences.indexOf(stopUpdate.sequence);

  const position = findVisit(instance, gtfsStopIds, stopUpdate.gtfsStopId, stopUpdate);
  if (position !== -1) return position;
  // During track work a train uses the station's other platform.
  const stop = findPublicStop(timetable, route, stopUpdate.gtfsStopId);
  return stop ? findVisit(instance, stopIds, stop.id, stopUpdate) : -1;
}
