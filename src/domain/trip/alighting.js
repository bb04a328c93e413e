export const canAlightAt = (stopTime) =>
  stopTime.canAlight && !stopTime.skipped && !stopTime.passed;

/** Returns the stop times that the vehicle has still to reach after boardSequence. */
export const getOnwardStopTimes = (stopTimes, boardSequence) =>
  stopTimes.filter(({ sequence, passed }) => sequence > boardSequence && !passed);

/** Returns the first chance to get off at stopId after boardSequence. */
export const findAlightStopTime = (stopTimes, boardSequence, stopId) =>
  getOnwardStopTimes(stopTimes, boardSequence).find(
    (stopTime) => stopTime.stopId === stopId && canAlightAt(stopTime),
  );

/**
 * Returns the stop time chosen last time on this route and direction. Headsigns vary within a
 * direction, so another headsign's ride counts when this trip serves its two stops in order.
 */
export function findUsualStopTime({ routeId, stopTimes }, boardStopTime, recentRides) {
  const findIndex = (stopId) => stopTimes.findIndex((stopTime) => stopTime.stopId === stopId);
  const isInOrder = (ride) =>
    findIndex(ride.boardStopId) !== -1 &&
    findIndex(ride.boardStopId) < findIndex(ride.alightStopId);
  const routeRides = recentRides.filter((ride) => ride.routeId === routeId);
  const ride =
    routeRides.find(({ headsign }) => headsign === boardStopTime.headsign) ??
    routeRides.find(isInOrder);
  return ride && findAlightStopTime(stopTimes, boardStopTime.sequence, ride.alightStopId);
}

/** Returns the nearest stops before and after the alighting stop at which the rider can still get off. */
export function findAdjacentStopTimes({ stopTimes, boardSequence, alightSequence }) {
  const candidates = getOnwardStopTimes(stopTimes, boardSequence).filter(canAlightAt);
  return [
    candidates.findLast(({ sequence }) => sequence < alightSequence),
    candidates.find(({ sequence }) => sequence > alightSequence),
  ].filter(Boolean);
}
