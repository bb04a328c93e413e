/** Names that Metra's headers use and its timetable does not. */
const EXTRA_NAMES_BY_STOP_ID = {
  'metra:OTC': ['OTC'],
  'metra:MILLENNIUM': ['Michigan and Randolph'],
};

/** Without its suffix, each of these names would match ordinary words, as in "main entrance". */
const COMMON_WORD_NAMES =
  /\b(central|main|national|prairie|state|union|western) (?:station|street|st|avenue|ave)\b/g;
const GENERIC_WORDS = /\b(?:station|street|st|avenue|ave|road|rd)\b/g;

// These match the output of normalizeWords.
const ALTERNATIVE_PATTERN = /(?<= )(?:use|shuttles?|alternat\w+) /;
const SPAN_PATTERN = / (?:from|between)( .+? )(?:to|through|and)( .+)/;
const CONJUNCTION_PATTERN = /^ (?:(?:elevators?|ramps?|platforms?) )?and (?:at )?(?:the )?$/;

/** Returns the significant words of a text, with a space on both sides of each. */
function normalizeWords(text) {
  const words = text
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(COMMON_WORD_NAMES, '$1_')
    .replace(GENERIC_WORDS, '');
  return ` ${words} `.replace(/ +/g, ' ');
}

/** "103rd St. (Rosemoor)" is also called "103rd" and "Rosemoor". */
function getNames({ id, name }) {
  const otherNames = [...name.split(/[()/]| - |\.-/), ...(EXTRA_NAMES_BY_STOP_ID[id] ?? [])];
  return [name, ...otherNames]
    .map((text, index) => ({ words: normalizeWords(text), isPartial: index > 0 }))
    .filter(({ words }) => words.trim() !== '');
}

const compareMatches = (a, b) =>
  a.index - b.index || b.words.length - a.words.length || a.isPartial - b.isPartial;

/**
 * Returns { stopId, index, words } for the first of `stations` that the normalized `text` names, or
 * null when it names none or two match equally. A direction ("Kenosha-bound") does not count.
 */
function findFirstMatch(stations, text) {
  const matches = stations
    .flatMap((station) =>
      getNames(station).map((name) => ({
        ...name,
        stopId: station.id,
        index: text.indexOf(name.words),
      })),
    )
    .filter(({ index, words }) => index >= 0 && !text.startsWith('bound ', index + words.length))
    .sort(compareMatches);
  const [best] = matches;
  if (!best) return null;
  const isAmbiguous = matches.some(
    (match) => match.stopId !== best.stopId && compareMatches(match, best) === 0,
  );
  return isAmbiguous ? null : best;
}

/**
 * Returns the ids of the stations that continue a list after previousMatch, as in "A, B and C".
 * Commas are gone from `text`, so adjacent names count only when an "and" follows them.
 */
function findListedStationIds(stations, text, previousMatch) {
  // The space after a name is also the one before the next word.
  const rest = text.slice(previousMatch.index + previousMatch.words.length - 1);
  const match = findFirstMatch(stations, rest);
  if (!match) return [];

  const laterIds = findListedStationIds(stations, rest, match);
  const followsConjunction = CONJUNCTION_PATTERN.test(rest.slice(0, match.index + 1));
  const isListed = followsConjunction || (match.index === 0 && laterIds.length > 0);
  return isListed ? [match.stopId, ...laterIds] : [];
}

/** Returns the two ids and every station at which some pattern stops between them. */
function listStationIdsBetween(patterns, firstId, lastId) {
  const stopIdsBetween = patterns.flatMap(({ stopIds }) => {
    const indexes = [stopIds.indexOf(firstId), stopIds.indexOf(lastId)];
    return indexes.includes(-1) ? [] : stopIds.slice(Math.min(...indexes), Math.max(...indexes));
  });
  return [...new Set([firstId, ...stopIdsBetween, lastId])];
}

/**
 * Returns the ids of the stations of routeIds that `header` is about: the first that it names, and
 * the span ("from 47th to 18th") or list that starts there. A suggested alternative does not count.
 */
export function findNamedStationIds(timetable, header, routeIds) {
  const patterns =
    routeIds.length > 0 ? routeIds.flatMap(timetable.getRoutePatterns) : timetable.patterns;
  const stations = [...new Set(patterns.flatMap(({ stopIds }) => stopIds))].map(timetable.getStop);
  const [subject] = normalizeWords(header).split(ALTERNATIVE_PATTERN);
  const firstMatch = findFirstMatch(stations, subject);
  if (!firstMatch) return [];

  const firstId = firstMatch.stopId;
  const [, startText = '', endText = ''] = subject.match(SPAN_PATTERN) ?? [];
  const lastId = findFirstMatch(stations, endText)?.stopId;
  const isSpan = lastId && findFirstMatch(stations, startText)?.stopId === firstId;
  if (isSpan) return listStationIdsBetween(patterns, firstId, lastId);
  return [...new Set([firstId, ...findListedStationIds(stations, subject, firstMatch)])];
}
