import { isOutage, isSystemWide } from './alerts.js';

// Most of CTA's headlines are just "Temporary Reroute", so a summary is built from the notice's text.

const MAX_NAMED_ROUTE_COUNT = 3;

const CALENDAR_WORD = String.raw`(?:(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun)days?|Week(?:day|end)s?|[A-Z][a-z]+\.? \d\d?)\b`;
const NAME_WORD = String.raw`(?!Due\b|Because\b)(?:[A-Z]|\d+(?:st|nd|rd|th))[\w’'/-]*`;
/** Up to four capitalized words, such as "Clark & Addison" or "95th/Dan Ryan". */
const PROPER_NAME = `(?!${CALENDAR_WORD})${NAME_WORD}(?:(?: | & )${NAME_WORD}){0,3}`;

const SPAN_PATTERN = new RegExp(`between ${PROPER_NAME} and ${PROPER_NAME}`);
const LOCATION_PATTERN = new RegExp(
  String.raw`\b(?:at|near|on) (?:the )?${PROPER_NAME}(?: bridge| viaduct| at ${PROPER_NAME})?|${SPAN_PATTERN.source}`,
);
const STREET_PATTERN = /\b[A-Z]\w+ (?:Street|Avenue|Boulevard|Drive|Road)\b/;
const CAUSE_PATTERN = /\b(?:due to|because of)\b[^.\n]*/;
const DURATION_PATTERN = /(\d+(?:(?:-| to )\d+)?) min/;
const MAX_CAUSE_LENGTH = 32;

const PLATFORM_PATTERN = new RegExp(
  String.raw`(?:The|the) ([A-Z\d][\w’'/ ]{0,30}?)- ?bound platform`,
);
const ENTRANCE_PATTERN = new RegExp(`at the ${PROPER_NAME} entrance`);

const MODE_NAMES = { bus: 'Bus', rail: 'L', commuter: 'Metra' };

function getRouteName(route) {
  return route.mode === 'rail' ? route.longName : route.shortName;
}

function getDisruptionTitle(alert, catalog, preferredRouteIds) {
  const noun = alert.effect === 'detour' ? 'detour' : 'delays';
  if (isSystemWide(alert)) {
    return `${alert.modes?.length === 1 ? MODE_NAMES[alert.modes[0]] : 'Systemwide'} ${noun}`;
  }
  const preferredIds = alert.routeIds.filter((routeId) => preferredRouteIds.includes(routeId));
  const routeIds = preferredIds.length > 0 ? preferredIds : alert.routeIds;
  if (routeIds.length === 0) return `Service ${noun}`;
  if (routeIds.length > MAX_NAMED_ROUTE_COUNT) return `Multi-route ${noun}`;
  return `${routeIds.map((routeId) => getRouteName(catalog.getRoute(routeId))).join(', ')} ${noun}`;
}

/** Returns the first that the notice gives of: where, how late, why, and a headline that adds to the title. */
function getDisruptionDetail({ effect, header, body }) {
  const text = `${header}\n${body}`;
  const cause = text.match(CAUSE_PATTERN)?.[0].trim() ?? '';
  const location = header.match(LOCATION_PATTERN) ?? cause.match(LOCATION_PATTERN);
  if (location) return location[0];
  const street = cause.match(STREET_PATTERN);
  if (street) return `near ${street[0]}`;
  const duration = effect === 'delay' && text.match(DURATION_PATTERN);
  if (duration) return `of ${duration[1]} min`;
  // A detour's text also names the stops to use instead, so only a span in it is its location.
  const bodyLocation = body.match(effect === 'delay' ? LOCATION_PATTERN : SPAN_PATTERN);
  if (bodyLocation) return bodyLocation[0];
  if (cause && cause.length <= MAX_CAUSE_LENGTH) return cause;
  return /reroute|detour|delay/i.test(header) ? '' : `· ${header}`;
}

/** Metra also reports closed ramps and platforms; those notices name no elevator. */
export function getOutageTitle({ header, body }) {
  return /elevator/i.test(`${header} ${body}`) ? 'Elevator out' : 'Step-free access limited';
}

/** Returns the affected part of the station, such as "to the Loop-bound platform", or "". */
export function getOutageDetail({ body }) {
  const [firstSentence] = body.split(/\.\s/);
  const platform = firstSentence.match(PLATFORM_PATTERN);
  if (platform) return `to the ${platform[1]}-bound platform`;
  return firstSentence.match(ENTRANCE_PATTERN)?.[0] ?? '';
}

/**
 * Returns { title, detail }, read as one phrase: "22 detour" "at Clark & Addison". Of an alert's
 * routes, the title names those in preferredRouteIds when there are any.
 */
export function summarizeAlert(alert, catalog, preferredRouteIds = []) {
  if (alert.effect === 'other') return { title: alert.header, detail: '' };
  if (isOutage(alert)) {
    const station = catalog.getStop(alert.stopIds[0]);
    if (!station) return { title: alert.header, detail: '' };
    const location = alert.stopIds.length > 1 ? `${alert.stopIds.length} stations` : station.name;
    return { title: getOutageTitle(alert), detail: `at ${location}` };
  }
  return {
    title: getDisruptionTitle(alert, catalog, preferredRouteIds),
    detail: getDisruptionDetail(alert),
  };
}

export const formatSummary = ({ title, detail }) => `${title} ${detail}`.trim();
