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

/** Returns a line's station ids once each, in travel order, with each branch kept together. */
export function orderStations(patterns) {
  return patterns
    .map(({ stopIds }) => [...new Set(stopIds)])
    .sort((first, second) => second.length - first.length)
    .reduce(mergePattern);
}
