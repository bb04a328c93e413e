import { readFile } from 'node:fs/promises';
import path from 'node:path';
import pino from 'pino';

import {
  createCtaAlert,
  CTA_ALERTS_PATH,
  encodeCtaAlerts,
} from '../../server/__tests__/support/alertFeeds.js';
import { createMockUpstream } from '../../server/__tests__/support/mockUpstream.js';
import { createAlertService } from '../../server/services/alertService.js';

const RECORDING_PATH = 'recordings/cta-customer-alerts/alerts_2026-04-26.json';
const RECORDED_ALERT_COUNT = 52;

/** The time of CTA's recorded alerts. */
export const RECORDING_TIME = '2026-04-26T10:56:08-05:00';

export const STOP_IDS = {
  belmont: 'cta:41320',
  fullerton: 'cta:41220',
  chicago: 'cta:41450',
  clarkBus: 'cta:1298',
  belmontBus: 'cta:1566',
  ogilvie: 'metra:OTC',
};

/** Like the recording, half are reroutes that share one headline. */
function generateAlerts() {
  const routeIds = ['8', '9', '12', '20', '22', '29', '36', '49', '66', '77', '152'];
  return Array.from({ length: RECORDED_ALERT_COUNT }, (_, index) =>
    createCtaAlert({
      AlertId: String(index + 1),
      services: [`B${routeIds[index % routeIds.length]}`],
      EventStart: '2026-04-20',
      ShortDescription: `Work on block ${index + 1}.`,
      FullDescription:
        '<p>Service has changed due to construction between Wacker and Randolph.</p>',
      ...(index % 2 === 1 && { Impact: 'Bus Stop Note', Headline: 'Temporary Bus Stop Change' }),
    }),
  );
}

/**
 * Answers the page's alert requests with 52 CTA alerts, as the server's alert service parses them:
 * the recording when FEED_DATA_DIRECTORY is set, and generated ones otherwise.
 */
export async function serveManyAlerts(page) {
  const { FEED_DATA_DIRECTORY } = process.env;
  const upstream = await createMockUpstream();
  upstream.setResponse(
    CTA_ALERTS_PATH,
    FEED_DATA_DIRECTORY
      ? await readFile(path.join(FEED_DATA_DIRECTORY, RECORDING_PATH))
      : encodeCtaAlerts(generateAlerts()),
  );
  const alertService = createAlertService({
    config: { ctaAlertsUrl: `${upstream.url}${CTA_ALERTS_PATH}`, alertsPollMs: 60_000 },
    clock: { now: () => Date.parse(RECORDING_TIME) },
    logger: pino({ level: 'silent' }),
    timetableStore: { getTimetable: () => null },
  });
  await alertService.start();
  await alertService.stop();
  await upstream.close();

  const { alerts } = alertService.getReport();
  await page.route('**/v1/alerts', (route) => route.fulfill({ json: { alerts } }));
  return alerts;
}

/** Stores favorites ([{ stopId, stopName, routeId? }]) in an open app, whatever its limit. */
export const seedFavorites = (app, favorites) =>
  app.page.evaluate((items) => {
    for (const { stopId, stopName, routeId = null } of items) {
      const payload = {
        id: `${stopId}|${routeId}`,
        stopId,
        stopName,
        routeId,
        createdAt: new Date().toISOString(),
      };
      window.preview.store.dispatch({ type: 'favorites/favoriteAdded', payload });
    }
  }, favorites);

export const FAVORITES = [
  { stopId: STOP_IDS.belmont, stopName: 'Belmont', routeId: 'cta:Red' },
  { stopId: STOP_IDS.clarkBus, stopName: 'Clark & Belmont' },
  { stopId: STOP_IDS.ogilvie, stopName: 'Ogilvie' },
];

export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
