const getUnion = (first, second) => [...new Set([...first, ...second])];

/**
 * Outages at two stations of the same name can have the same text, so the stops are in the key.
 * Detours for one event can share a summary while each body lists its own route's streets.
 */
const getDuplicateKey = ({ effect, header, summary, body, stopIds, modes }) =>
  JSON.stringify([
    effect,
    header,
    summary,
    effect === 'detour' ? body : null,
    stopIds.toSorted(),
    modes,
  ]);

const mergePair = (first, second) => ({
  ...first,
  routeIds: getUnion(first.routeIds, second.routeIds),
  startsAt: Math.min(first.startsAt, second.startsAt),
  endsAt:
    first.endsAt === null || second.endsAt === null ? null : Math.max(first.endsAt, second.endsAt),
});

/** Merges the copies that agencies publish for each line. The lowest id stays, whatever the feed's order. */
export function mergeDuplicates(alerts) {
  const alertsByKey = new Map();
  for (const alert of alerts.toSorted((a, b) =>
    a.id.localeCompare(b.id, 'en', { numeric: true }),
  )) {
    const key = getDuplicateKey(alert);
    alertsByKey.set(key, alertsByKey.has(key) ? mergePair(alertsByKey.get(key), alert) : alert);
  }
  return [...alertsByKey.values()];
}
