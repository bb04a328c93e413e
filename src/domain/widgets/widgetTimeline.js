import { MINUTE_MS } from '../../config/constants.js';
import { WIDGET_LABEL } from '../../config/widgets.js';
import {
  formatClockTime,
  formatTimeOfDay,
  getChicagoParts,
  SHORT_WEEKDAY_NAMES,
} from '../../utils/chicagoTime.js';
import { getExpectedTime, getHeadsignKey, isDependable, WINDOW_MS } from '../departures.js';
import { getStopLink, LINKS } from '../links.js';
import { describeRouteBadge } from './routeBadge.js';

const MAX_FAVORITE_COUNT = 2;
const SMALL_ROW_COUNT = 2;
const MEDIUM_ROW_COUNT = 3;
const TIMES_PER_ROW = 3;

/** iOS renders every entry ahead of time under a memory limit, so later hours get fewer entries. */
const LATER_ENTRY_INTERVAL_MS = 5 * MINUTE_MS;

const createNotice = (title, message, url) => ({
  title: WIDGET_LABEL,
  url,
  notice: { title, message },
});

const NOTICES = {
  freeTier: createNotice('Widgets are Premium', 'Tap to see your favorites here.', LINKS.premium),
  noFavorites: createNotice(
    'No favorites yet',
    'Star a stop to see its departures here.',
    LINKS.favorites,
  ),
  outdated: createNotice('Times are out of date', 'Tap to refresh them.', LINKS.favorites),
};

/** Returns the favorites that the widgets show. */
export const getWidgetFavorites = (favorites, catalog) =>
  favorites.filter(({ stopId }) => catalog.getStop(stopId)).slice(0, MAX_FAVORITE_COUNT);

/** Of a stop's board entry and its longer timetable, the newer decides the span that it covers. */
function combineSources(entry, timetable) {
  const isUsable = entry?.status === 'live' || entry?.status === 'scheduled';
  if (!isUsable || timetable?.fetchedAt > entry.fetchedAt) return timetable;

  const entryEnd = entry.fetchedAt + WINDOW_MS;
  const tripIds = new Set(entry.departures.map(({ tripId }) => tripId));
  const laterDepartures = (timetable?.departures ?? []).filter(
    (departure) => getExpectedTime(departure) > entryEnd && !tripIds.has(departure.tripId),
  );
  return {
    departures: [...entry.departures, ...laterDepartures],
    fetchedAt: entry.fetchedAt,
    coveredUntil: Math.max(entryEnd, timetable?.coveredUntil ?? 0),
  };
}

/** Returns a favorite's departures in time order, formatted once for all entries. */
function prepareSource(favorite, { departures, fetchedAt, coveredUntil }, catalog) {
  const { stopId, routeId } = favorite;
  const items = departures
    .filter(
      (departure) => isDependable(departure) && (routeId === null || departure.routeId === routeId),
    )
    .map((departure) => {
      const time = getExpectedTime(departure);
      return {
        time,
        text: formatClockTime(time),
        rowKey: getHeadsignKey(departure),
        routeId: departure.routeId,
        headsign: departure.headsign,
        isPredicted: departure.realtime,
      };
    })
    .sort((first, second) => first.time - second.time);
  const routeIds = [...new Set(items.map((item) => item.routeId))];
  const badges = Object.fromEntries(
    routeIds.map((id) => [id, describeRouteBadge(catalog.getRoute(id))]),
  );
  const emptyText = `No departures before ${formatTimeOfDay(coveredUntil)}`;
  return {
    stopName: catalog.getStop(stopId).name,
    url: getStopLink(stopId),
    emptyText,
    items,
    badges,
    fetchedAt,
    coveredUntil,
  };
}

/** Returns the items of the rowCount routes and headsigns that leave first, in a stable order. */
function groupNextItems(items, time, rowCount) {
  const groups = new Map();
  for (const item of items) {
    if (item.time <= time) continue;
    if (!groups.has(item.rowKey) && groups.size < rowCount) groups.set(item.rowKey, []);
    const group = groups.get(item.rowKey);
    if (group?.length < TIMES_PER_ROW) group.push(item);
  }
  return [...groups.values()];
}

function createStopContent({ stopName, url, emptyText, badges }, groups) {
  const rows = [...groups]
    .sort(([first], [second]) => (first.rowKey < second.rowKey ? -1 : 1))
    .map((items) => ({
      badge: badges[items[0].routeId],
      headsign: items[0].headsign,
      times: items.map(({ text }) => text),
    }));
  return { stopName, url, rows, emptyText };
}

/** Returns each source's groups for the medium widget. Each gets one row, and the spare rows go in order. */
function allocateMediumRows(sources, time) {
  let spareRowCount = MEDIUM_ROW_COUNT - sources.length;
  return sources.map(({ items }) => {
    const groups = groupNextItems(items, time, 1 + spareRowCount);
    spareRowCount -= Math.max(0, groups.length - 1);
    return groups;
  });
}

/** Includes the weekday, because Android can leave a widget unchanged for days. */
function formatDataTime(fetchedAt) {
  const weekday = SHORT_WEEKDAY_NAMES[getChicagoParts(fetchedAt).weekday];
  return `${weekday} ${formatTimeOfDay(fetchedAt)}`;
}

/**
 * Returns the content at `time`, and when the first of its departures leaves. The small widget shows
 * content.firstStop, and the medium one content.stops.
 */
function createEntry(sources, time) {
  const smallGroups = groupNextItems(sources[0].items, time, SMALL_ROW_COUNT);
  const mediumGroupLists = allocateMediumRows(sources, time);

  const shownItems = mediumGroupLists.flat(2);
  const asOf = formatDataTime(Math.min(...sources.map(({ fetchedAt }) => fetchedAt)));
  const isScheduled = shownItems.length > 0 && !shownItems.some(({ isPredicted }) => isPredicted);
  return {
    content: {
      title: WIDGET_LABEL,
      url: sources[0].url,
      ageText: isScheduled ? `Scheduled · ${asOf}` : `As of ${asOf}`,
      firstStop: createStopContent(sources[0], smallGroups),
      stops: sources.map((source, index) => createStopContent(source, mediumGroupLists[index])),
    },
    changesAt: Math.min(...shownItems.map((item) => item.time)),
  };
}

/**
 * Returns [{ startsAt, content }] from `now` until the data runs out, and then a notice. A widget
 * cannot be relied on to redraw, so it gives clock times and their age, and never claims "live".
 * The content has no null, because iOS stores it as a property list.
 */
export function buildWidgetTimeline(
  { isPremium, favorites, entriesByStopId, timetablesByStopId, catalog },
  now,
) {
  if (!isPremium) return [{ startsAt: now, content: NOTICES.freeTier }];
  const shownFavorites = getWidgetFavorites(favorites, catalog);
  if (shownFavorites.length === 0) return [{ startsAt: now, content: NOTICES.noFavorites }];

  const sources = shownFavorites.flatMap((favorite) => {
    const data = combineSources(
      entriesByStopId[favorite.stopId],
      timetablesByStopId[favorite.stopId],
    );
    return data?.coveredUntil > now ? [prepareSource(favorite, data, catalog)] : [];
  });
  const endsAt =
    sources.length > 0 ? Math.min(...sources.map(({ coveredUntil }) => coveredUntil)) : now;

  const timeline = [];
  let startsAt = now;
  while (startsAt < endsAt) {
    const { content, changesAt } = createEntry(sources, startsAt);
    timeline.push({ startsAt, content });
    const intervalMs = startsAt < now + WINDOW_MS ? MINUTE_MS : LATER_ENTRY_INTERVAL_MS;
    startsAt = Math.max(changesAt, startsAt + intervalMs);
  }
  return [...timeline, { startsAt: endsAt, content: NOTICES.outdated }];
}
