const LINE_COLOR = '(?:Red|Blue|Brown|Green|Orange|Pink|Purple|Yellow)';
const LINE_LIST = `${LINE_COLOR}(?:[/,] ?${LINE_COLOR})*(?: Lines?)?`;
const LINE_SUFFIX = new RegExp(`(?: \\((?:${LINE_LIST}|Subway)\\)|-${LINE_COLOR})$`);
// The Blue Line has a Western and a Harlem on each branch, so the branch stays in the name.
const LINE_BEFORE_BRANCH = new RegExp(`\\(${LINE_COLOR} - `);

const METRA_NAMES = new Map([
  ['Chicago OTC', 'Ogilvie'],
  ['Chicago Union Station', 'Union Station'],
  // The feed tells same-named stations apart with a final period.
  ['Lake Forest.', 'Lake Forest'],
  ['Prairie Crossing.', 'Prairie Crossing'],
]);

const L_SHORT_NAMES = new Map([
  ['G', 'Grn'],
  ['P', 'Pur'],
  ['Y', 'Yel'],
]);

/** Returns a stop name or headsign as riders know it. */
export function cleanName(name, mode) {
  const text = name.trim().replace(/\s+/g, ' ');
  if (mode === 'rail') return text.replace(LINE_SUFFIX, '').replace(LINE_BEFORE_BRANCH, '(');
  if (mode === 'commuter') return METRA_NAMES.get(text) ?? text;
  return text;
}

/** Returns the text of a route's badge. L lines have no route_short_name. */
export function getRouteShortName({ gtfsId, shortName, mode }) {
  return mode === 'rail' ? (L_SHORT_NAMES.get(gtfsId) ?? gtfsId) : shortName || gtfsId;
}
