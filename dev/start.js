import { parseArgs } from 'node:util';

import {
  checkDependencies,
  checkNodeVersion,
  checkPortIsFree,
  checkSources,
  PrerequisiteError,
} from './launcher/prerequisites.js';

const { values: options } = parseArgs({
  options: {
    phone: { type: 'boolean', default: false },
    'server-port': { type: 'string', default: process.env.PORT || '3000' },
    'metro-port': { type: 'string', default: '8081' },
  },
});
const serverPort = Number(options['server-port']);
const metroPort = Number(options['metro-port']);

try {
  checkNodeVersion(process.versions.node);
  checkDependencies();
  checkSources(process.env);
  await checkPortIsFree(serverPort, '--server-port');
  await checkPortIsFree(metroPort, '--metro-port');

  const { runPreview } = await import('./launcher/runPreview.js');
  const isPhone = options.phone;
  process.exitCode = await runPreview({ isPhone, serverPort, metroPort, env: process.env });
} catch (error) {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exitCode = 1;
}
