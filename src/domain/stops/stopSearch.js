import { getDistanceMeters } from '../../utils/geometry.js';
import { getUnprefixedId } from '../agencies.js';

const INDEX_BATCH_SIZE = 1000;

const MAX_RESULT_COUNT = 40;

/** Lower than MAX_RESULT_COUNT, so that a long route leaves room for the stop with its number. */
const MAX_RANK_RESULT_COUNT = 30;

/** A longer query is not retried with two words joined, since each retry costs a scan. */
const MAX_JOINED_WORD_COUNT = 4;

/** Words that riders add and stop names mostly omit. A query need not match them. */
const OPTIONAL_WORDS =
  'and at the of street st avenue ave road rd boulevard blvd drive dr station stop line route bus train l el metra cta'.split(
    ' ',
  );

/** From the best kind of match to the worst. Within one, nearer stops come first. */
const RANKS = {
  stationName: 0,
  stationPrefix: 1,
  stationWords: 2,
  route: 3,
  code: 4,
  stationKeywords: 5,
  stopPrefix: 6,
  stopKeywords: 7,
};

/** "O’Hare" gives ["ohare"], and "Clark/Lake" gives ["clark", "lake"]. */
const splitWords = (text) =>
  text
    .toLowerCase()
    .replace(/['’‘`.]/g, '')
    .match(/[a-z0-9]+/g) ?? [];

const removeAccents = (text) => text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** Each word follows a space, so that `includes(' ' + prefix)` tests the start of every word. */
const joinWords = (words) => ` ${words.join(' ')} `;

/** "22", "upn", or "brn" and "brown" */
function getRouteWords(route) {
  const shortName = splitWords(route.shortName).join('');
  return route.mode === 'rail' ? `${shortName} ${splitWords(route.longName)[0]}` : shortName;
}

function createIndexEntry(stop, wordsByRouteId) {
  const nameText = joinWords(splitWords(stop.name));
  const routeText = joinWords(stop.routeIds.map((routeId) => wordsByRouteId.get(routeId)));
  const code = stop.mode === 'rail' ? null : getUnprefixedId(stop.id).toLowerCase();
  const keyText = nameText + routeText;
  return {
    stop,
    code,
    nameText,
    routeText,
    keyText,
    allText: keyText + (stop.direction?.toLowerCase() ?? ''),
  };
}

/**
 * Resolves to the searchable text of every stop. All stops at once would block several frames, so it
 * awaits yieldToEventLoop() after each batch.
 */
export async function createSearchIndex(catalog, yieldToEventLoop) {
  const wordsByRouteId = new Map(catalog.routes.map((route) => [route.id, getRouteWords(route)]));
  const index = [];
  while (index.length < catalog.stopCount) {
    const stops = catalog.getStopRange(index.length, index.length + INDEX_BATCH_SIZE);
    index.push(...stops.map((stop) => createIndexEntry(stop, wordsByRouteId)));
    await yieldToEventLoop();
  }
  return index;
}

/** Returns the index ordered by distance from `point`, which searchStops then preserves. */
export function sortSearchIndex(index, point) {
  const distances = index.map(({ stop }) => getDistanceMeters(point, stop));
  return [...index.keys()]
    .sort((a, b) => distances[a] - distances[b])
    .map((position) => index[position]);
}

/** The last word may be an optional one that is half typed, as in "clark an". */
function getRequiredWords(words) {
  const isOptional = (word, index) =>
    OPTIONAL_WORDS.some((optionalWord) =>
      index > 0 && index === words.length - 1
        ? optionalWord.startsWith(word)
        : optionalWord === word,
    );
  const requiredWords = words.filter((word, index) => !isOptional(word, index));
  return requiredWords.length > 0 ? requiredWords : words;
}

function parseQuery(words) {
  const requiredWords = getRequiredWords(words);
  return {
    code: requiredWords.join(' '),
    routeWord: joinWords([requiredWords.join('')]),
    nameText: joinWords(requiredWords),
    phrase: ` ${words.filter((word) => word !== 'and' && word !== 'at').join(' ')}`,
    prefixes: requiredWords.map((word) => ` ${word}`),
  };
}

function hasEveryPrefix(text, prefixes) {
  for (const prefix of prefixes) if (!text.includes(prefix)) return false;
  return true;
}

/** Returns one of RANKS, or null when the entry does not match. */
function getRank({ stop, code, nameText, routeText, allText }, query) {
  const isStation = stop.mode !== 'bus';
  if (isStation && hasEveryPrefix(nameText, query.prefixes)) {
    if (nameText === query.nameText) return RANKS.stationName;
    return nameText.startsWith(query.phrase) ? RANKS.stationPrefix : RANKS.stationWords;
  }
  if (routeText.includes(query.routeWord)) return RANKS.route;
  if (code === query.code) return RANKS.code;
  if (!hasEveryPrefix(allText, query.prefixes)) return null;
  if (isStation) return RANKS.stationKeywords;
  return nameText.startsWith(query.phrase) ? RANKS.stopPrefix : RANKS.stopKeywords;
}

function findMatches(candidates, words) {
  const query = parseQuery(words);
  const stopsByRank = Object.values(RANKS).map(() => []);
  const prefixMatches = stopsByRank[RANKS.stopPrefix];
  for (const entry of candidates) {
    // One letter starts a word in thousands of bus stops. Once enough match by name, only a route or
    // a stop number can still rank higher.
    const isOutranked =
      prefixMatches.length >= MAX_RANK_RESULT_COUNT &&
      entry.stop.mode === 'bus' &&
      entry.code !== query.code &&
      !entry.routeText.includes(query.routeWord);
    const rank = isOutranked ? null : getRank(entry, query);
    if (rank !== null) stopsByRank[rank].push(entry.stop);
  }
  return stopsByRank
    .flatMap((stops) => stops.slice(0, MAX_RANK_RESULT_COUNT))
    .slice(0, MAX_RESULT_COUNT);
}

/** Riders split names that the feed joins: "o hare", "mc cormick". */
function findJoinedMatches(candidates, words) {
  for (let position = 0; position < words.length - 1; position++) {
    const joinedWords = [
      ...words.slice(0, position),
      words[position] + words[position + 1],
      ...words.slice(position + 2),
    ];
    const matches = findMatches(candidates, joinedWords);
    if (matches.length > 0) return matches;
  }
  return [];
}

/** Returns the stops that match a name in any word order, a route or a stop number, best first. */
export function searchStops(index, query) {
  const words = splitWords(removeAccents(query));
  if (words.length === 0) return [];
  // The only scan of the whole index. It leaves out directions, which a quarter of all stops share.
  const { prefixes, code } = parseQuery(words);
  const keyPrefix = prefixes.find((prefix) => !prefix.endsWith('bound')) ?? prefixes[0];
  const candidates = index.filter(
    (entry) => entry.keyText.includes(keyPrefix) || entry.code === code,
  );
  const matches = findMatches(candidates, words);
  return matches.length > 0 || words.length > MAX_JOINED_WORD_COUNT
    ? matches
    : findJoinedMatches(candidates, words);
}
