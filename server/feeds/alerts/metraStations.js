/** Names that Metra's headers use and its timetable does not. */
const EXTRA_NAMES_BY_STOP_ID = {
  'metra:OTC': ['OTC'],
  'metra:MILLENNIUM': ['Michigan and Randolph'],
};

/** Without its suffix, each of these names would match ordinary words, as in "main entrance". */
const COMMON_WORD_NAMES =
  /\b(central|main|national|prairie|state|union|western) (?:station|street|st|avenue|ave)\b/g;
const GENERIC_WORDS = /\b(?:station|street|st|avenue|ave|road|rd)\b/g;

// These two match the output of normalizeWords.
const ALTERNATIVE_PATTERN = /(?<= )(?:use|shuttles?|alternat\w+) /;
const SPAN_PATTERN = / (?:from|between)( .+? )(?:to|through|and)( .+)/;

/** Returns the significant words of a text, with a space on both sides of each. */
function normalizeWords(text) {
  const words = text
    .toLowerCase()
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
 * Returns the id of the first of `stations` that the normalized `text` names, or null when it names
 * none or two match equally. A direction ("Kenosha-bound") does not count.
 */
function findFirstStationId(stations, text) {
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
  return isAmbiguous ? null : best.stopId;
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
 * Returns the ids of the stations of routeIds that `header` is about: the first that it names, or a
 * whole span that starts there ("from 47th to 18th"). A suggested alternative does not count.
 */
export function findNamedStationIds(timetable, header, routeIds) {
  const patterns =
    routeIds.length > 0 ? routeIds.flatMap(timetable.getRoutePatterns) : timetable.patterns;
  const stations = [...new Set(patterns.flatMap(({ stopIds }) => stopIds))].map(timetable.getStop);
  const [subject] = normalizeWords(header).split(ALTERNATIVE_PATTERN);
  const firstId = findFirstStationId(stations, subject);
  if (!firstId) return [];

  const [, startText = '', endText = ''] = subject.match(SPAN_PATTERN) ?? [];
  const lastId = findFirstStationId(stations, endText);
  const isSpan = lastId !== null && findFirstStationId(stations, startText) === firstId;
  return isSpan ? listStationIdsBetween(patterns, firstId, lastId) : [firstId];
}
