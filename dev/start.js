import { parseOptions } from './launcher/options.js';
import {
  checkDependencies,
  checkNodeVersion,
  checkPortIsFree,
  checkSources,
  PrerequisiteError,
} from './launcher/prerequisites.js';

try {
  checkNodeVersion(process.versions.node);
  checkDependencies();
  checkSources(process.env);
  const options = parseOptions(process.argv.slice(2), process.env);
  await checkPortIsFree(options.serverPort, '--server-port');
  await checkPortIsFree(options.metroPort, '--metro-port');

  // Imported late, because it needs the dependencies.
  const { runPreview } = await import('./launcher/runPreview.js');
  process.exitCode = await runPreview({ ...options, env: process.env });
} catch (error) {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exitCode = 1;
}
