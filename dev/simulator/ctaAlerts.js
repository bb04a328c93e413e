import { TZDate } from '@date-fns/tz';

import { TIME_ZONE } from '../../server/timetable/serviceDates.js';
import { formatNoticeHtml } from './notices.js';

const NO_ALERTS_ERROR_CODE = '50';

const IMPACTS = {
  delay: { Impact: 'Minor Delays', SeverityScore: '40', SeverityCSS: 'minor' },
  detour: { Impact: 'Planned Reroute', SeverityScore: '37', SeverityCSS: 'planned' },
  elevatorOutage: { Impact: 'Elevator Status', SeverityScore: '5', SeverityCSS: 'special-note' },
};

/** Chicago wall-clock time with no offset. */
const formatTime = (epochMs) => new TZDate(epochMs, TIME_ZONE).toISOString().slice(0, 19);

/** The JSON is converted from XML, which turns a list of one into the item itself. */
const collapseList = (items) => (items.length === 1 ? items[0] : items);

function listServices({ station, routes }) {
  const routeServices = routes.map((route) => ({
    ServiceType: route.mode === 'bus' ? 'B' : 'R',
    ServiceName: route.longName,
    ServiceId: route.gtfsId,
  }));
  if (!station) return routeServices;
  return [
    { ServiceType: 'T', ServiceName: station.name, ServiceId: station.gtfsId },
    ...routeServices,
  ];
}

const createAlert = (notice) => ({
  AlertId: String(notice.id),
  Headline: notice.headline,
  ShortDescription: notice.summary,
  FullDescription: { '#cdata-section': formatNoticeHtml(notice) },
  ...IMPACTS[notice.type],
  EventStart: formatTime(notice.startsAt),
  EventEnd: null,
  TBD: '1',
  MajorAlert: '0',
  ImpactedService: { Service: collapseList(listServices(notice)) },
});

/** Returns the JSON body of CTA's Customer Alerts API. */
export function buildCtaAlerts(notices, { now }) {
  const result =
    notices.length === 0
      ? { ErrorCode: NO_ALERTS_ERROR_CODE, ErrorMessage: 'There are no active alerts' }
      : { ErrorCode: '0', ErrorMessage: null, Alert: collapseList(notices.map(createAlert)) };
  return { CTAAlerts: { TimeStamp: formatTime(now), ...result } };
}
