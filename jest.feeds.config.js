import { existsSync } from 'node:fs';
import serverConfig from './jest.server.config.js';

if (!existsSync(process.env.FEED_DATA_DIRECTORY ?? '')) {
  throw new Error('FEED_DATA_DIRECTORY must name the directory of GTFS feeds and recordings.');
}

/** Tests on the agencies' real timetables and recorded responses. */
export default {
  ...serverConfig,
  testMatch: ['**/*.feeds.test.js'],
  testPathIgnorePatterns: ['/node_modules/'],
  testTimeout: 180_000,
};
