import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import { TIME_ZONE } from '../../timetable/serviceDates.js';
import { announcesRepair, toPlainText, toSingleLine, toWebUrl } from './noticeText.js';

const SUCCESS_CODE = '0';
const NO_ALERTS_CODES = ['25', '50'];

const MODES_BY_SYSTEM_ID = { Bus: ['bus'], Train: ['rail'], Systemwide: ['bus', 'rail'] };

// The JSON is converted from XML: a list of one is the item itself, and CDATA is an object.
const toList = (value) => [value ?? []].flat();
const textSchema = z.preprocess((value) => value?.['#cdata-section'] ?? value ?? '', z.string());
const localTimeSchema = z.union([z.iso.date(), z.iso.datetime({ local: true })]);

const alertSchema = z.object({
  AlertId: z.string().min(1),
  Headline: textSchema.transform(toSingleLine).pipe(z.string().min(1)),
  ShortDescription: textSchema,
  FullDescription: textSchema,
  AlertURL: textSchema,
  Impact: textSchema,
  EventStart: localTimeSchema,
  EventEnd: localTimeSchema.or(z.literal('')).nullish(),
  ImpactedService: z.object({
    Service: z.preprocess(
      toList,
      z.array(z.object({ ServiceType: z.string(), ServiceId: z.string() })).min(1),
    ),
  }),
});

function parseLocalTime(text) {
  const [year, month, day, hour = 0, minute = 0, second = 0] = text.match(/\d+/g).map(Number);
  return new TZDate(year, month - 1, day, hour, minute, second, TIME_ZONE);
}

/** An end with no time includes that whole day. */
function parseEndTime(text) {
  return addDays(parseLocalTime(text), text.includes('T') ? 0 : 1).getTime();
}

/** `Impact` is an open set, so it is matched by keyword. */
function getEffect({ Impact, Headline }, stopIds) {
  if (/elevator/i.test(Impact)) {
    return stopIds.length > 0 && !announcesRepair(Headline) ? 'elevator_outage' : 'other';
  }
  if (/reroute/i.test(Impact)) return 'detour';
  return /delay|disruption/i.test(Impact) ? 'delay' : 'other';
}

/** Purple Line Express trains belong to route P in the timetable. */
const toRouteId = (serviceId) => `cta:${serviceId === 'Pexp' ? 'P' : serviceId}`;

function parseEntry(entry) {
  const alert = alertSchema.parse(entry);
  const getServiceIds = (...types) =>
    alert.ImpactedService.Service.filter(({ ServiceType }) => types.includes(ServiceType)).map(
      ({ ServiceId }) => ServiceId,
    );
  const stopIds = getServiceIds('T').map((stationId) => `cta:${stationId}`);
  const routeIds = [...new Set(getServiceIds('B', 'R').map(toRouteId))];
  const isSystemWide = stopIds.length + routeIds.length === 0;
  const systemModes = getServiceIds('X').flatMap((systemId) => MODES_BY_SYSTEM_ID[systemId] ?? []);
  const effect = getEffect(alert, stopIds);

  return {
    id: `cta:${alert.AlertId}`,
    effect,
    header: alert.Headline,
    body: toPlainText(alert.FullDescription) || toPlainText(alert.ShortDescription),
    // Copies for different lines share this, while their full descriptions differ by a word.
    summary: toSingleLine(alert.ShortDescription || alert.FullDescription),
    // An elevator alert also lists the station's lines, which it does not affect.
    routeIds: effect === 'elevator_outage' ? [] : routeIds,
    stopIds,
    modes: isSystemWide
      ? [...new Set(systemModes.length > 0 ? systemModes : MODES_BY_SYSTEM_ID.Systemwide)]
      : null,
    url: toWebUrl(alert.AlertURL),
    startsAt: parseLocalTime(alert.EventStart).getTime(),
    endsAt: alert.EventEnd ? parseEndTime(alert.EventEnd) : null,
  };
}

function readEntries(body) {
  // TextDecoder drops the byte order mark that CTA sometimes sends.
  const root = JSON.parse(new TextDecoder().decode(body))?.CTAAlerts;
  if (!root) throw new Error('The response has no CTAAlerts object');
  const [errorCode = SUCCESS_CODE] = toList(root.ErrorCode);
  if (NO_ALERTS_CODES.includes(errorCode)) return [];
  if (errorCode !== SUCCESS_CODE) throw new Error(`CTAAlerts.ErrorCode is ${errorCode}`);
  return toList(root.Alert);
}

function getRequest({ ctaAlertsUrl }) {
  const url = new URL(ctaAlertsUrl);
  url.searchParams.set('outputType', 'JSON');
  return { url: url.href };
}

/** CTA's Customer Alerts API, which needs no key and identifies its stations. */
export const ctaAlerts = {
  agencyId: 'cta',
  getRequest,
  readEntries,
  parseEntry,
  attachStation: (alert) => alert,
};
