import { appendToGroup } from '../timetable/groups.js';
import { getGtfsTripId, getScheduledEnd, getScheduledTime } from '../timetable/serviceDay.js';

/** Returns the modes of which the feed carries most of the trips that should be running. */
function findTrackedModes(timetable, liveTrips, feedTime) {
  const marginsByMode = new Map();
  for (const serviceDay of timetable.getServiceDays(feedTime, feedTime)) {
    for (const pattern of timetable.patterns) {
      let margin = marginsByMode.get(pattern.route.mode) ?? 0;
      for (const instance of serviceDay.getInstances(pattern)) {
        if (getScheduledTime(instance, 0) > feedTime || getScheduledEnd(instance) < feedTime)
          continue;
        margin += liveTrips.get(instance.id)?.missingSince === null ? 1 : -1;
      }
      marginsByMode.set(pattern.route.mode, margin);
    }
  }
  return new Set([...marginsByMode.keys()].filter((mode) => marginsByMode.get(mode) > 0));
}

/** Returns the boardings that no timetable pattern has: an added trip's, and a detour's. */
function getUnscheduledBoardings(timetable, { instance, times, detourStops, missingSince }) {
  if (!instance.isAdded) return detourStops;
  const { stopIds, sequences, canBoard } = instance.pattern;
  // The timetable has the GTFS trip id, so the vehicle now runs under a scheduled trip's id.
  if (missingSince !== null && timetable.getTripPattern(getGtfsTripId(instance))) return [];
  return stopIds
    .map((stopId, position) => ({
      stopId,
      time: times[position],
      position,
      sequence: sequences[position],
    }))
    .filter(({ time, position }) => canBoard[position] && !Number.isNaN(time));
}

/** Indexes one agency's live trips for departure queries. `feedTime` is null before any feed. */
export function createTripIndex({ agency, timetable, liveTrips, feedTime }) {
  const liveTripsByPattern = new Map();
  const unscheduledByStopId = new Map();
  for (const liveTrip of liveTrips.values()) {
    appendToGroup(liveTripsByPattern, liveTrip.instance.pattern, liveTrip);
    for (const boarding of getUnscheduledBoardings(timetable, liveTrip)) {
      appendToGroup(unscheduledByStopId, boarding.stopId, { ...boarding, liveTrip });
    }
  }
  const canDetectUntracked = agency.tracksAllTrips && feedTime !== null;
  return {
    timetable,
    feedTime,
    liveTrips,
    liveTripsByPattern,
    unscheduledByStopId,
    trackedModes: canDetectUntracked ? findTrackedModes(timetable, liveTrips, feedTime) : new Set(),
  };
}

const hasSameStops = ({ gtfsStopIds }, other) =>
  gtfsStopIds.length === other.gtfsStopIds.length &&
  gtfsStopIds.every((stopId, position) => stopId === other.gtfsStopIds[position]);

/** A retired trip keeps its id and its old schedule, and is otherwise served as an added trip. */
const retireInstance = (instance) =>
  instance.isAdded ? instance : { ...instance, isAdded: true, isRetired: true };

/**
 * Moves live trips to a new timetable version, which has other patterns and GTFS trip ids. A trip
 * that the new version lacks is retired, so that a rider on it can still follow it.
 */
export function migrateLiveTrips(liveTrips, timetable) {
  const migratedTrips = new Map();
  for (const [tripId, liveTrip] of liveTrips) {
    const instance = timetable.getInstance(tripId) ?? retireInstance(liveTrip.instance);
    if (hasSameStops(instance.pattern, liveTrip.instance.pattern)) {
      migratedTrips.set(tripId, { ...liveTrip, instance });
    }
  }
  return migratedTrips;
}
