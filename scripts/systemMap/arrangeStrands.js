import { groupRuns } from './plane.js';
import { createSampleIndex, getCosine } from './sampleIndex.js';

/** A strand keeps its offset this far past a junction, so that it turns the corner in one piece. */
const HOLD_SAMPLES = 8;
/** An offset changes gradually over this many samples on either side. */
const EASE_SAMPLES = 6;
/** Lines that run together for less than this only touch. */
const MIN_SHARED_SAMPLES = 8;
/** Each change of offset starts a new feature, so offsets are rounded to a fraction of a strand. */
const OFFSET_STEP = 0.125;

const getWindow = (values, index, radius) =>
  values.slice(Math.max(0, index - radius), index + radius + 1);

const sumValues = (values) => values.reduce((total, value) => total + value, 0);

const smoothValues = (values) =>
  values.map((_, index) => {
    const window = getWindow(values, index, EASE_SAMPLES);
    return sumValues(window) / window.length;
  });

/** Returns, for each sample of a path, the parallel sample of another line or null. */
function matchLine(path, index) {
  const matches = path.samples.map((sample) => index.findParallel(sample));
  for (const { start, end } of groupRuns(matches.map(Boolean))) {
    if (end - start < MIN_SHARED_SAMPLES) matches.fill(null, start, end);
  }
  return matches;
}

/** Finds each sample's bundle: the lines on its track, of which the first is the reference. */
function findBundles(path, indexes) {
  const matchesByLine = indexes.map((index, lineIndex) =>
    lineIndex === path.lineIndex ? path.samples : matchLine(path, index),
  );
  return path.samples.map((sample, position) => {
    const members = matchesByLine.map((matches) => matches[position]).filter(Boolean);
    const [reference] = members;
    const slot = members.indexOf(sample) - (members.length - 1) / 2;
    return {
      reference,
      strandCount: members.length,
      offset: slot * Math.sign(getCosine(sample, reference)),
    };
  });
}

/** Returns a bundle's offset in strands, to the right of its own path's direction. */
const getOffset = ({ reference, offset }) => offset * reference.path.side;

/** Mirrors the strand order along a path wherever that makes strands cross less often. */
function reduceCrossings(paths) {
  const changes = paths.flatMap(({ bundles }) =>
    groupRuns(bundles.map(({ reference, offset }) => `${reference.path.id}|${offset}`))
      .slice(1)
      .map(({ start }) => [bundles[start - 1], bundles[start]]),
  );
  const getCost = () =>
    sumValues(changes.map(([from, to]) => (getOffset(to) - getOffset(from)) ** 2));

  let cost = getCost();
  for (const path of paths.toReversed()) {
    path.side *= -1;
    if (getCost() < cost) cost = getCost();
    else path.side *= -1;
  }
}

/** Moves each sample sideways onto its reference line, so that the strands are exactly parallel. */
function alignSamples({ samples, bundles }) {
  const shifts = samples.map((sample, position) => {
    const { x, y, dx, dy } = bundles[position].reference;
    const distance = (sample.x - x) * dy - (sample.y - y) * dx;
    return { x: -dy * distance, y: dx * distance };
  });
  const shiftsX = smoothValues(shifts.map(({ x }) => x));
  const shiftsY = smoothValues(shifts.map(({ y }) => y));
  return samples.map(({ x, y, dx, dy }, position) => ({
    x: x + shiftsX[position],
    y: y + shiftsY[position],
    strandCount: bundles[position].strandCount,
    isEastWest: Math.abs(dx) > 2 * Math.abs(dy),
  }));
}

function splitByOffset(path) {
  const points = alignSamples(path);
  const heldOffsets = path.bundles.map((bundle, position) =>
    getOffset(
      getWindow(path.bundles, position, HOLD_SAMPLES).reduce(
        (widest, other) => (other.strandCount > widest.strandCount ? other : widest),
        bundle,
      ),
    ),
  );
  const offsets = smoothValues(heldOffsets).map(
    (offset) => Math.round(offset / OFFSET_STEP) * OFFSET_STEP,
  );
  return groupRuns(offsets)
    .map(({ key, start, end }) => ({ offset: key, points: points.slice(start, end + 1) }))
    .filter((strand) => strand.points.length > 1);
}

/**
 * Lays lines that run within shareMeters of each other side by side, in the order given. Takes each
 * line's paths of samples, and returns each line's strands `{ offset, points }`. An offset counts
 * strand widths to the right of the track, as MapLibre's line-offset does in points.
 */
export function arrangeStrands(pathsByLine, shareMeters) {
  const indexes = pathsByLine.map(() => createSampleIndex(shareMeters));
  const paths = pathsByLine.flatMap((linePaths, lineIndex) =>
    linePaths.map((samples, pathIndex) => {
      const path = { id: `${lineIndex}.${pathIndex}`, lineIndex, side: 1 };
      path.samples = samples.map((sample) => ({ ...sample, path }));
      path.samples.forEach(indexes[lineIndex].add);
      return path;
    }),
  );
  for (const path of paths) path.bundles = findBundles(path, indexes);
  reduceCrossings(paths);

  return pathsByLine.map((_, lineIndex) =>
    paths.filter((path) => path.lineIndex === lineIndex).flatMap(splitByOffset),
  );
}
