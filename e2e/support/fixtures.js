/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import { test as baseTest, expect } from '@playwright/test';
import pino from 'pino';

import { createTestDatabase } from '../../dev/server/database.js';
import { startDevServer } from '../../dev/server/startDevServer.js';
import { captureScreen } from './captureScreen.js';
import { createDevice } from './createDevice.js';
import { createScenario } from './createScenario.js';

export { expect };

export const test = baseTest.extend({
  /** A Wednesday, 8:12 in Chicago. The clock stays there until a test advances it. */
  startsAt: ['2027-01-13T08:12:00-06:00', { option: true }],

  /** CTA_GTFS_SOURCE, METRA_GTFS_SOURCE and BASEMAP_SOURCES; the sample network by default. */
  sourceEnv: [{}, { option: true }],

  database: [
    async ({}, provide) => {
      const database = await createTestDatabase();
      await provide(database);
      await database.drop();
    },
    { scope: 'worker' },
  ],

  /** The lines that the server logged during the test. */
  serverLogs: ({}, provide) => provide([]),

  // One for each test, so that no clock, event or rate limit carries over.
  async devServer({ database, serverLogs, sourceEnv, startsAt }, provide) {
    const devServer = await startDevServer({
      env: sourceEnv,
      databaseUrl: database.url,
      startsAt: Date.parse(startsAt),
      isPaused: true,
      logger: pino({ level: 'info' }, { write: (line) => serverLogs.push(line) }),
    });
    await provide(devServer);
    await devServer.stop();
  },

  async devices({}, provide) {
    const devices = [];
    await provide(devices);
    expect(devices.flatMap((device) => device.faults)).toEqual([]);
  },

  /** The phone that shows `page`. */
  async app({ devServer, page, devices }, provide) {
    const device = await createDevice(page, devServer);
    devices.push(device);
    await provide(device);
  },

  /** Another phone on the same server, with its own `page`. */
  async secondApp({ devServer, browser, devices }, provide) {
    const context = await browser.newContext();
    const device = await createDevice(await context.newPage(), devServer);
    devices.push(device);
    await provide(device);
    await context.close();
  },

  scenario: ({ devServer, devices }, provide) => provide(createScenario(devServer, devices)),

  captureScreen: ({ app }, provide) =>
    provide((name, options) => captureScreen(app, name, options)),
});
