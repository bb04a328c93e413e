import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { formatSummary, summarizeAlert } from '../../src/domain/alerts/alertSummary.js';
import { createStopCatalog } from '../../src/domain/stops/stopCatalog.js';
import { CTA_ALERTS_PATH, METRA_ALERTS_PATH, publishAlerts } from './support/alertFeeds.js';
import { cleanUp, startTestServer } from './support/testServer.js';

afterAll(cleanUp);

const getDataPath = (relativePath) => path.join(process.env.FEED_DATA_DIRECTORY, relativePath);

async function serveRecording({ feedPath, recording, time, env }) {
  const api = await startTestServer({ now: Date.parse(time), env });
  api.upstream.setResponse(feedPath, await readFile(getDataPath(`recordings/${recording}`)));
  const alerts = await publishAlerts(api, {});
  return { api, alerts, getAlert: (id) => alerts.find((alert) => alert.id === id) };
}

const getOutageStopIds = (alerts) =>
  alerts
    .filter(({ effect }) => effect === 'elevator_outage')
    .map(({ stopIds, routeIds }) => [...stopIds, ...routeIds].sort().join())
    .sort();

const findMarkup = (alerts) =>
  alerts.filter(({ header, body }) => /<\/?\w+|&#?\w+;|\u00a0|\r/.test(header + body));

describe('CTA’s 52 alerts of 2026-04-26', () => {
  let served;
  beforeAll(async () => {
    served = await serveRecording({
      feedPath: CTA_ALERTS_PATH,
      recording: 'cta-customer-alerts/alerts_2026-04-26.json',
      time: '2026-04-26T10:56:08-05:00',
    });
  });

  test('all are served, with the two State/Lake notices merged', () => {
    expect(served.alerts).toHaveLength(51);
    expect(served.getAlert('cta:112148').routeIds).toEqual([
      'cta:P',
      'cta:Pink',
      'cta:G',
      'cta:Brn',
      'cta:Org',
      'cta:Red',
    ]);
  });

  test('26 are detours', () => {
    expect(served.alerts.filter(({ effect }) => effect === 'detour')).toHaveLength(26);
  });

  test('each of the six outages has one station and no line', () => {
    expect(getOutageStopIds(served.alerts)).toEqual([
      'cta:40050',
      'cta:40330',
      'cta:40390',
      'cta:40560',
      'cta:40930',
      'cta:41480',
    ]);
  });

  test('no text holds markup or entities', () => {
    expect(findMarkup(served.alerts)).toEqual([]);
  });

  test('date-only times cover whole Chicago days', () => {
    expect(served.getAlert('cta:111296')).toMatchObject({
      activeFrom: '2025-11-07T06:00:00.000Z',
      activeTo: '2026-12-26T06:00:00.000Z',
    });
  });

  test('the system-wide notice covers buses', () => {
    expect(served.getAlert('cta:113833')).toMatchObject({ routeIds: [], modes: ['bus'] });
  });

  describe('banner text', () => {
    const catalog = createStopCatalog({ routes: [], stopRows: [] });
    const getBannerText = (alert) => formatSummary(summarizeAlert(alert, catalog));

    test.each([
      ['cta:111296', '8 detour at Chicago/Halsted'],
      ['cta:110324', '66 detour on the Chicago Avenue viaduct'],
      ['cta:112013', '60 detour near Canal Street'],
      ['cta:114213', 'Multi-route detour between Wacker and Randolph'],
      ['cta:114449', '50 detour due to the Ravenswood 5K Run'],
    ])('of %s is "%s"', (id, expectedText) => {
      expect(getBannerText(served.getAlert(id))).toBe(expectedText);
    });

    test('gives a location or cause for every detour, in at most 50 characters', () => {
      const texts = served.alerts.filter(({ effect }) => effect === 'detour').map(getBannerText);

      expect(texts.filter((text) => !/ detour \w/.test(text) || text.length > 50)).toEqual([]);
    });
  });
});

test('CTA’s ErrorCode 50 is an empty list from a live feed', async () => {
  const { api } = await serveRecording({
    feedPath: CTA_ALERTS_PATH,
    recording: 'cta-customer-alerts/alerts_none_code_50.json',
    time: '2026-07-28T12:00:00-05:00',
  });

  expect(await api.getBody('/v1/alerts')).toMatchObject({
    alerts: [],
    feedStatuses: { cta: 'live' },
  });
});

describe('Metra’s 12 alerts of 2025-10-20', () => {
  let served;
  beforeAll(async () => {
    served = await serveRecording({
      feedPath: METRA_ALERTS_PATH,
      recording: 'metra/alerts_retired_api_2025-10-20.converted.pb',
      time: '2025-10-20T17:00:00-05:00',
      env: { METRA_GTFS_SOURCE: getDataPath('gtfs/metra/schedule-2026-12.zip') },
    });
  });

  test('all are served', () => {
    expect(served.alerts).toHaveLength(12);
  });

  test('outages attach to their own stations, not to the suggested alternatives', () => {
    expect(getOutageStopIds(served.alerts)).toEqual([
      'metra:103RD-UP',
      'metra:115TH-BEV',
      // The five stations that the ground loading notice lists.
      'metra:18TH-UP,metra:27TH-UP,metra:47TH-UP,metra:MCCORMICK,metra:MUSEUM',
      'metra:MILLENNIUM',
      'metra:PINGREE',
    ]);
  });

  test('"inaccessible" parking spots are not an outage', () => {
    expect(served.getAlert('metra:cms_alert2004').effect).toBe('other');
  });

  test('"Chicago State University" does not name State St. station', () => {
    expect(served.getAlert('metra:cms_alert1872').stopIds).toEqual([]);
  });

  test('the alert with no route applies to all lines', () => {
    expect(served.getAlert('metra:cms_alert1996')).toMatchObject({
      header: 'Metra Bike Policy Changes',
      modes: ['commuter'],
    });
  });

  test('no text holds markup or entities', () => {
    expect(findMarkup(served.alerts)).toEqual([]);
  });

  test('every URL has a scheme', () => {
    expect(served.alerts.filter(({ url }) => !url.startsWith('https://'))).toEqual([]);
  });
});
