// This module runs before the dependencies are known to be installed, so it imports none.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

const MIN_NODE_VERSION = { major: 20, minor: 19 };

const AGENCY_VARIABLES = [
  { source: 'CTA_GTFS_SOURCE', credential: 'CTA_API_KEY' },
  { source: 'METRA_GTFS_SOURCE', credential: 'METRA_API_TOKEN' },
];

/** A fault that the developer can fix. Its message says how, so it is printed with no stack. */
export class PrerequisiteError extends Error {
  name = 'PrerequisiteError';
}

export function checkNodeVersion(version) {
  const [major, minor] = version.split('.').map(Number);
  const { major: minMajor, minor: minMinor } = MIN_NODE_VERSION;
  if (major > minMajor || (major === minMajor && minor >= minMinor)) return;
  throw new PrerequisiteError(
    `Node.js ${minMajor}.${minMinor} or later is required; this is ${version}.`,
  );
}

export function checkDependencies() {
  if (existsSync(new URL('../../node_modules/expo', import.meta.url))) return;
  throw new PrerequisiteError('The dependencies are not installed. Run "npm ci" first.');
}

export function checkSources(env) {
  for (const { source, credential } of AGENCY_VARIABLES) {
    if (env[credential] && !env[source]) {
      throw new PrerequisiteError(
        `${credential} is set, so ${source} is required: live trips do not match the sample network.`,
      );
    }
  }
  for (const name of ['CTA_GTFS_SOURCE', 'METRA_GTFS_SOURCE', 'BASEMAP_SOURCES']) {
    const sources = (env[name] ?? '').split(',').map((source) => source.trim());
    const missingPath = sources.find(
      (source) => source && !/^https?:\/\//.test(source) && !existsSync(source),
    );
    if (missingPath) throw new PrerequisiteError(`${name}: no such file: ${missingPath}`);
  }
}

export async function checkPortIsFree(port, optionName) {
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
  } catch (error) {
    throw new PrerequisiteError(
      `Port ${port} is not available (${error.code}). Choose another by adding "-- ${optionName} <port>".`,
    );
  }
  await once(probe.close(), 'close');
}
