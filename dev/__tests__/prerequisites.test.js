import { once } from 'node:events';
import { createServer } from 'node:net';

import { parseOptions } from '../launcher/options.js';
import { checkNodeVersion, checkPortIsFree, checkSources } from '../launcher/prerequisites.js';

test.each(['18.20.4', '20.18.3'])('Node.js %s is refused with the required version', (version) => {
  expect(() => checkNodeVersion(version)).toThrow(`20.19 or later is required; this is ${version}`);
});

test.each(['20.19.0', '22.1.0'])('Node.js %s is accepted', (version) => {
  expect(() => checkNodeVersion(version)).not.toThrow();
});

test('a missing source file is named with its variable', () => {
  expect(() => checkSources({ METRA_GTFS_SOURCE: 'missing.zip' })).toThrow(
    'METRA_GTFS_SOURCE: no such file: missing.zip',
  );
});

test('a credential is refused without a real timetable', () => {
  expect(() => checkSources({ CTA_API_KEY: 'key' })).toThrow('CTA_GTFS_SOURCE is required');
});

test('a port in use is reported with the option that changes it', async () => {
  const occupant = createServer().listen(0, '127.0.0.1');
  await once(occupant, 'listening');

  const check = checkPortIsFree(occupant.address().port, '--metro-port');

  await expect(check.finally(() => occupant.close())).rejects.toThrow('--metro-port');
});

test('a port that is not a number is refused with its option', () => {
  expect(() => parseOptions(['--server-port', 'abc'], {})).toThrow('--server-port is "abc"');
});
