import { getPassingTime, PASSING_TOLERANCE_MS } from './liveTrip.js';

/*
 * A detour stop is one that a trip serves outside its pattern:
 *   position  the pattern position that it follows: the last one before the trip rejoins its pattern
 *   sequence  a fraction above that position's sequence, so that the scheduled ones stay as they are
 *   time      the prediction, or the time of passing
 */

const SEQUENCE_SCALE = 1000;

export const markDetourStopPassed = (detourStop, feedTime) => ({
  ...detourStop,
  isPassed: true,
  time: getPassingTime(detourStop.time, feedTime),
});

function assignSequences(detourStops, { sequences }) {
  const countsByPosition = new Map();
  return detourStops.map((detourStop) => {
    const { position } = detourStop;
    const ordinal = (countsByPosition.get(position) ?? 0) + 1;
    countsByPosition.set(position, ordinal);
    return {
      ...detourStop,
      sequence: (sequences[position] * SEQUENCE_SCALE + ordinal) / SEQUENCE_SCALE,
    };
  });
}

/**
 * Returns a live trip's detour stops: the passed ones, where a followed trip may have begun, and
 * then `listedStops`, whose position is null when the update lists no scheduled stop.
 */
export function mergeDetourStops({ instance, passedCount }, listedStops, previousStops, feedTime) {
  const isListed = ({ stopId }) => listedStops.some((listedStop) => listedStop.stopId === stopId);
  // A stop also leaves the feed when its detour ends.
  const wasServed = ({ position, time }) =>
    position < passedCount || time <= feedTime + PASSING_TOLERANCE_MS;
  const passedStops = previousStops
    .filter((detourStop) => !isListed(detourStop) && wasServed(detourStop))
    .map((detourStop) => markDetourStopPassed(detourStop, feedTime));

  const defaultPosition = previousStops.at(-1)?.position ?? Math.max(passedCount - 1, 0);
  const upcomingStops = listedStops.map((detourStop) => ({
    ...detourStop,
    position: detourStop.position ?? defaultPosition,
    isPassed: false,
  }));
  return assignSequences([...passedStops, ...upcomingStops], instance.pattern);
}
