/** Names that Metra's headers use and its timetable does not. */
const EXTRA_NAMES_BY_STOP_ID = {
  'metra:OTC': ['OTC'],
  'metra:MILLENNIUM': ['Michigan and Randolph'],
};

/** Without its suffix, each of these names would match ordinary words, as in "main entrance". */
const COMMON_WORD_NAMES =
  /\b(central|main|national|prairie|state|union|western) (?:station|street|st|avenue|ave)\b/g;
const GENERIC_WORDS = /\b(?:station|street|st|avenue|ave|road|rd)\b/g;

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

function getStations(timetable, routeIds) {
  const patterns =
    routeIds.length > 0 ? routeIds.flatMap(timetable.getRoutePatterns) : timetable.patterns;
  return [...new Set(patterns.flatMap((pattern) => pattern.stopIds))].map(timetable.getStop);
}

const compareMatches = (a, b) =>
  a.index - b.index || b.words.length - a.words.length || a.isPartial - b.isPartial;

/**
 * Returns the id of the first station of routeIds that `header` names, or null when it names none
 * or two match equally. A suggested alternative and a direction ("Kenosha-bound") do not count.
 */
export function findNamedStationId(timetable, header, routeIds) {
  const [subject] = normalizeWords(header).split(/(?<= )(?:use|alternat\w+) /);
  const matches = getStations(timetable, routeIds)
    .flatMap((station) =>
      getNames(station).map((name) => ({
        ...name,
        stopId: station.id,
        index: subject.indexOf(name.words),
      })),
    )
    .filter(({ index, words }) => index >= 0 && !subject.startsWith('bound ', index + words.length))
    .sort(compareMatches);
  const [best] = matches;
  if (!best) return null;
  const isAmbiguous = matches.some(
    (match) => match.stopId !== best.stopId && compareMatches(match, best) === 0,
  );
  return isAmbiguous ? null : best.stopId;
}
