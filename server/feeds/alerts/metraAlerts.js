import GtfsRealtimeBindings from 'gtfs-realtime-bindings';
import { getMetraRequest } from '../metra.js';
import { decodeEntity, getInstant, readFeedMessage } from '../realtimeFeed.js';
import { findNamedStationIds } from './metraStations.js';
import { announcesRepair, toPlainText, toSingleLine, toWebUrl } from './noticeText.js';

const { DETOUR, SIGNIFICANT_DELAYS } = GtfsRealtimeBindings.transit_realtime.Alert.Effect;

// Metra leaves `effect` and `stop_id` unset, so both are inferred from the text.
const DETOUR_HEADER_PATTERN = /\b(?:rerout|detour)/i;
const DELAY_HEADER_PATTERN = /\b(?:delay|stopped|halted|suspended|cancell?ed|will not operate)/i;
const DELAY_TEXT_PATTERN =
  /\b(?:delayed|min(?:ute)?s? (?:late|behind)|(?:running|operating) late|behind schedule)\b/i;
const ACCESS_PATTERN =
  /\b(?:elevators?|ramps?|wheelchairs?|ADA|accessible|accessibility)\b(?! (?:accessible )?parking)/i;
const ACCESS_FACILITY_PATTERN = /\b(?:elevators?|ramps?|access(?:ibility)?)\b/i;
const FACILITY_PATTERN = /\b(?:station|parking|platform|stair|elevator)/i;

/** "Metra Alert UP-N - " repeats the route, and would keep each line's copy from merging. */
const HEADER_PREFIX_PATTERN = /^Metra Alert(?: [A-Z-]+)? - /;

function getTranslation(translatedString) {
  const translations = translatedString?.translation ?? [];
  return (
    (translations.find(({ language }) => language.startsWith('en')) ?? translations[0])?.text ?? ''
  );
}

function getEffect(feedEffect, header, body) {
  if (feedEffect === DETOUR || DETOUR_HEADER_PATTERN.test(header)) return 'detour';
  const isDelay = DELAY_HEADER_PATTERN.test(header) || DELAY_TEXT_PATTERN.test(`${header} ${body}`);
  return feedEffect === SIGNIFICANT_DELAYS || isDelay ? 'delay' : 'other';
}

/** Returns the earliest period that has not ended, or else the last. A missing bound is null. */
function getPeriod(activePeriods, now) {
  const periods = activePeriods
    .map((period) => ({ startsAt: getInstant(period, 'start'), endsAt: getInstant(period, 'end') }))
    .sort((a, b) => a.startsAt - b.startsAt);
  return (
    periods.find(({ endsAt }) => endsAt === null || endsAt > now) ??
    periods.at(-1) ?? { startsAt: null, endsAt: null }
  );
}

const toPrefixedIds = (gtfsIds) =>
  [...new Set(gtfsIds.filter(Boolean))].map((gtfsId) => `metra:${gtfsId}`);

function parseEntry(encodedEntity, now) {
  const { id, alert, isDeleted } = decodeEntity(encodedEntity);
  if (!alert || isDeleted) return null;
  const header = toSingleLine(toPlainText(getTranslation(alert.headerText))).replace(
    HEADER_PREFIX_PATTERN,
    '',
  );
  if (!header) throw new Error(`Entity ${id} has no header_text`);
  const body = toPlainText(getTranslation(alert.descriptionText));
  const routeIds = toPrefixedIds(
    alert.informedEntity.map(({ routeId, trip }) => routeId || trip?.routeId),
  );
  const stopIds = toPrefixedIds(alert.informedEntity.map(({ stopId }) => stopId));

  return {
    id: `metra:${id}`,
    effect: getEffect(alert.effect, header, body),
    header,
    body,
    summary: body,
    routeIds,
    stopIds,
    modes: routeIds.length + stopIds.length === 0 ? ['commuter'] : null,
    url: toWebUrl(getTranslation(alert.url)),
    ...getPeriod(alert.activePeriod, now),
  };
}

/** A delay can mention a wheelchair lift, so only a facility in its header makes it an outage. */
function reportsOutage({ effect, header, body }) {
  if (announcesRepair(header)) return false;
  return effect === 'other'
    ? ACCESS_PATTERN.test(`${header} ${body}`)
    : ACCESS_FACILITY_PATTERN.test(header);
}

/**
 * Attaches a notice about a station to those in its header; its description names alternatives.
 * A notice about step-free access becomes their outage. With no match, nothing changes.
 */
function attachStation(alert, timetable) {
  const { effect, header, routeIds } = alert;
  const isOutage = reportsOutage(alert);
  if (!isOutage && !(effect === 'other' && FACILITY_PATTERN.test(header))) return alert;

  const namedStopIds = timetable ? findNamedStationIds(timetable, header, routeIds) : [];
  const stopIds = alert.stopIds.length > 0 ? alert.stopIds : namedStopIds;
  if (stopIds.length === 0) return alert;
  const outageFields = isOutage ? { effect: 'elevator_outage', routeIds: [] } : {};
  return { ...alert, ...outageFields, stopIds, modes: null };
}

export const metraAlerts = {
  agencyId: 'metra',
  getRequest: (config) => getMetraRequest(config, 'alerts'),
  readEntries: (body) => readFeedMessage(body).encodedEntities,
  parseEntry,
  attachStation,
};
