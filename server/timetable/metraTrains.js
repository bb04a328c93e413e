/** Most locals pass a flag stop or two, so skipping fewer stations than this is not express. */
const MIN_EXPRESS_SKIPPED_COUNT = 3;

/**
 * Returns the public train number in a Metra trip_id, or null. The formats are
 * `BNSF_BN1200_V4_A` and `BNSF_1200_8_2009_5682524`; an extra train is `MD-N_MNNX01_V1_B` (NX01).
 */
export function getTrainNumber(gtfsTripId) {
  const [, trainPart = ''] = gtfsTripId.split('_');
  return trainPart.match(/[A-Z]X\d+$|[1-9]\d*$/)?.[0] ?? null;
}

/** Returns the most stations at which any train of the line stops between two stations. */
function countStationsBetween(routePatterns, fromStopId, toStopId) {
  let stationCount = 0;
  for (const { stopIds } of routePatterns) {
    const fromPosition = stopIds.indexOf(fromStopId);
    if (fromPosition === -1) continue;
    stationCount = Math.max(stationCount, stopIds.indexOf(toStopId) - fromPosition - 1);
  }
  return stationCount;
}

/**
 * Returns, for each stop position of `pattern`, how the rest of the trip runs: true for express,
 * false for all stops, and null for a local that passes a station or two.
 */
export function getExpressFlags(pattern, patterns) {
  const routePatterns = patterns.filter(({ route }) => route === pattern.route);
  const { stopIds } = pattern;
  const flags = stopIds.map(() => false);
  let skippedCount = 0;
  for (let position = stopIds.length - 2; position >= 0; position -= 1) {
    skippedCount += countStationsBetween(routePatterns, stopIds[position], stopIds[position + 1]);
    if (skippedCount >= MIN_EXPRESS_SKIPPED_COUNT) flags[position] = true;
    else if (skippedCount > 0) flags[position] = null;
  }
  return flags;
}
