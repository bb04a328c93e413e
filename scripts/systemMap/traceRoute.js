import simplify from 'simplify-js';
import { groupRuns, sampleLine, toPlane } from './plane.js';
import { createSampleIndex, getCosine } from './sampleIndex.js';

const SAMPLE_SPACING_METERS = 15;
const SHAPE_TOLERANCE_METERS = 4;

/** A shorter departure from the drawn line is a crossover or a turning loop, not a branch. */
const MIN_BRANCH_SAMPLES = 10;

/** A rarer pattern, such as a garage run, is drawn only when it serves a stop of its own. */
const MIN_TRIP_SHARE = 0.1;

function selectPatterns(patterns) {
  const tripCount = patterns.reduce((total, pattern) => total + pattern.tripCount, 0);
  const servedStopIds = new Set();
  return patterns
    .toSorted((first, second) => second.tripCount - first.tripCount)
    .filter((pattern) => {
      const servedStopCount = servedStopIds.size;
      pattern.stopIds.forEach((stopId) => servedStopIds.add(stopId));
      return (
        servedStopIds.size > servedStopCount || pattern.tripCount >= tripCount * MIN_TRIP_SHARE
      );
    });
}

/** Returns the shape that most of a pattern's trips use, or else the line through its stops. */
function getPatternPoints(timetable, { shapeIds, stopIds }) {
  const [commonestRun] = groupRuns(shapeIds.toSorted()).sort(
    (first, second) => second.end - second.start - (first.end - first.start),
  );
  return timetable.getShape(commonestRun.key) ?? stopIds.map(timetable.getStop);
}

/** Returns the parts of a line that `index` does not hold yet, and adds them to it. */
function claimNewParts(samples, index) {
  const matches = samples.map((sample, position) => {
    // A round trip matches its own way out, but no line matches the samples that it just left.
    const isJustBehind = (other) =>
      getCosine(sample, other) > 0 &&
      samples.slice(Math.max(0, position - MIN_BRANCH_SAMPLES), position).includes(other);
    const match = index.findParallel(sample, isJustBehind);
    if (!match) index.add(sample);
    return match;
  });

  const isEntirelyNew = matches.every((match) => match === null);
  return groupRuns(matches.map((match) => match === null))
    .filter(({ key, start, end }) => key && (isEntirelyNew || end - start >= MIN_BRANCH_SAMPLES))
    .map(({ start, end }) =>
      // The matches at either end join a branch to the line that it leaves.
      [matches[start - 1], ...samples.slice(start, end), matches[end]].filter(Boolean),
    );
}

/**
 * Returns a route as paths of samples that cover its track once, although its shapes run both ways
 * and overlap. Parallel shapes within mergeMeters count as one track.
 */
export function traceRoute(timetable, routeId, mergeMeters) {
  const index = createSampleIndex(mergeMeters);
  return selectPatterns(timetable.getRoutePatterns(routeId))
    .map((pattern) => getPatternPoints(timetable, pattern).map(toPlane))
    .sort((first, second) => second.length - first.length)
    .map((points) => simplify(points, SHAPE_TOLERANCE_METERS, true))
    .flatMap((points) => claimNewParts(sampleLine(points, SAMPLE_SPACING_METERS), index));
}
