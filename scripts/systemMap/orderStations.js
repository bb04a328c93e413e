/** Inserts the stations that `ordered` lacks beside the ones that a pattern shares with it. */
function mergePattern(ordered, stopIds) {
  const sharedIndexes = stopIds.map((id) => ordered.indexOf(id)).filter((index) => index >= 0);
  const alignedIds = sharedIndexes[0] > sharedIndexes.at(-1) ? stopIds.toReversed() : stopIds;

  const merged = [...ordered];
  let newIds = [];
  for (const stopId of alignedIds) {
    if (!merged.includes(stopId)) {
      newIds.push(stopId);
    } else {
      merged.splice(merged.indexOf(stopId), 0, ...newIds);
      newIds = [];
    }
  }
  // A branch that ends on its own follows the whole trunk, instead of interrupting it.
  return [...merged, ...newIds];
}

/** Returns the stations where a line ends: no train of the line calls there and continues. */
export function findTerminals(patterns) {
  const throughIds = new Set(patterns.flatMap(({ stopIds }) => stopIds.slice(1, -1)));
  const endIds = new Set(patterns.flatMap(({ stopIds }) => [stopIds[0], stopIds.at(-1)]));
  return [...endIds].filter((stopId) => !throughIds.has(stopId));
}

/** Returns a line's station ids once each, in travel order, with each branch kept together. */
export function orderStations(patterns) {
  return patterns
    .map(({ stopIds }) => [...new Set(stopIds)])
    .sort((first, second) => second.length - first.length)
    .reduce(mergePattern);
}
