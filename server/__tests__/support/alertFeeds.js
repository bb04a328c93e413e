import { encodeFeed } from './realtimeMessages.js';

export const CTA_ALERTS_PATH = '/alerts.aspx';
export const METRA_ALERTS_PATH = '/metra/alerts';

/** Each of `services` is a ServiceType letter and a ServiceId, such as "B22" or "T40001". */
export function createCtaAlert({ services = ['B22'], ...fields } = {}) {
  const entries = services.map((service) => ({
    ServiceType: service[0],
    ServiceId: service.slice(1),
  }));
  return {
    AlertId: '1',
    Headline: 'Temporary Reroute',
    ShortDescription: 'Buses use Halsted.',
    FullDescription: { '#cdata-section': '<p>Buses use <b>Halsted</b>.</p>' },
    Impact: 'Planned Reroute',
    EventStart: '2027-01-12T09:00:00',
    EventEnd: null,
    ImpactedService: { Service: entries.length === 1 ? entries[0] : entries },
    ...fields,
  };
}

export const encodeCtaAlerts = (alerts, fields) =>
  JSON.stringify({ CTAAlerts: { ErrorCode: '0', Alert: alerts, ...fields } });

const translate = (text) => ({ translation: [{ text, language: 'en' }] });

/** With a null routeId, the alert names no line. */
export const createMetraAlert = ({ header, description = '', routeId = 'BNSF', ...fields }) => ({
  alert: {
    informedEntity: [routeId ? { routeId } : { agencyId: 'METRA' }],
    headerText: translate(header),
    descriptionText: translate(description),
    ...fields,
  },
});

/** Publishes alerts on the mock agencies of startTestServer, and returns the served ones. */
export async function publishAlerts(api, { cta, metra }) {
  if (cta) api.upstream.setResponse(CTA_ALERTS_PATH, encodeCtaAlerts(cta));
  if (metra) api.upstream.setResponse(METRA_ALERTS_PATH, encodeFeed(api.clock.now(), metra));
  await api.server.pollFeeds();
  return (await api.getBody('/v1/alerts')).alerts;
}
