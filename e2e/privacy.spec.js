import { DEV_RECOVERY_CODE_SECRET } from '../dev/server/fakeStoreVerifier.js';
import { getSimulatorEnv } from '../dev/simulator/createSimulatorApp.js';
import { expect, test } from './support/fixtures.js';
import {
  copyRecoveryCode,
  getSubscriberHeading,
  PREMIUM_LINK,
  submitRecoveryCode,
} from './support/premiumSteps.js';
import { getTrip, RIDES, shareTrip, startRide } from './support/tripSteps.js';

/** A latitude or longitude around Chicago. The lookbehind excludes the seconds of a timestamp. */
const COORDINATE_PATTERN = /(?<![\d:])(4[12]|8[78])\.\d{2,}/;
const ADDRESS_PATTERN = /\d+\.\d+\.\d+\.\d+|::1\b|localhost/;

const { cta, metra } = getSimulatorEnv('');
const SERVER_KEYS = [cta.CTA_API_KEY, metra.METRA_API_TOKEN, DEV_RECOVERY_CODE_SECRET];
const WRONG_RECOVERY_CODE = 'WR0NGC0DEWR0NGC0';

/** Returns each table's rows as text, binary columns included. */
async function dumpTables(database) {
  const tables = await database.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public'`,
  );
  const dump = {};
  for (const { tablename } of tables) {
    const rows = await database.query(`SELECT * FROM ${tablename}`);
    dump[tablename] = rows.map((row) => Object.values(row).join(' '));
  }
  return dump;
}

const getRequestedStopIds = (requests) =>
  requests.flatMap(({ url }) => new URL(url).searchParams.get('stopIds')?.split(',') ?? []);

/** Uses every route that takes a stop, a code or a purchase. Resolves to the values that were sent. */
async function runSubscriberJourney({ app, secondApp, scenario }) {
  await scenario.addEvent({ type: 'feedOutage', agencyId: 'metra', fault: 'serverError' });
  await startRide(app, RIDES.redLine, { isPremium: true });
  await shareTrip(app);
  const { shareToken, alightStopId } = await getTrip(app);
  await app.openLink(PREMIUM_LINK);
  const recoveryCode = await copyRecoveryCode(app);

  await secondApp.open({ place: 'stateAndMadison', link: PREMIUM_LINK });
  await submitRecoveryCode(secondApp.page, WRONG_RECOVERY_CODE);
  await expect(secondApp.page.getByText('That code doesn’t match')).toBeVisible();
  await secondApp.page.getByRole('button', { name: 'Back' }).last().click();
  await submitRecoveryCode(secondApp.page, recoveryCode);
  await expect(getSubscriberHeading(secondApp.page)).toBeVisible();
  await secondApp.openLink(`catch312://share/${shareToken}`);
  await expect(secondApp.page.getByText('Shared with you.')).toBeVisible();

  for (const device of [app, secondApp]) {
    await device.setForeground(false);
    await device.waitForRequests();
  }
  return { alightStopId, codes: [recoveryCode, recoveryCode.replaceAll('-', ''), shareToken] };
}

test('no log line or database row holds a coordinate, address, requested stop, key or code', async ({
  app,
  secondApp,
  scenario,
  serverLogs,
  database,
}) => {
  const { alightStopId, codes } = await runSubscriberJourney({ app, secondApp, scenario });

  const requests = [...app.requests, ...secondApp.requests];
  // A share holds its alighting stop by design.
  const stopIds = getRequestedStopIds(requests).filter((stopId) => stopId !== alightStopId);
  const privateValues = [
    ...stopIds,
    ...stopIds.map(encodeURIComponent),
    ...codes,
    WRONG_RECOVERY_CODE,
    ...SERVER_KEYS,
  ];
  const tables = await dumpTables(database);
  const isPrivate = (text) =>
    COORDINATE_PATTERN.test(text) ||
    ADDRESS_PATTERN.test(text) ||
    privateValues.some((value) => text.includes(value));

  expect(
    Object.entries({ ...tables, serverLogs, stopIds }).filter(([, rows]) => rows.length === 0),
  ).toEqual([]);
  expect(serverLogs.filter(isPrivate)).toEqual([]);
  expect(Object.values(tables).flat().filter(isPrivate)).toEqual([]);
  expect(requests.filter(({ url, body }) => COORDINATE_PATTERN.test(`${url} ${body}`))).toEqual([]);
});
