import { once } from 'node:events';
import path from 'node:path';
import express from 'express';

import { buildDevData } from '../../dev/launcher/buildDevData.js';
import { ROOT_DIRECTORY, spawnExpo } from '../../dev/launcher/expo.js';
import { createTestDatabase } from '../../dev/server/database.js';

async function exportPreview(sourceEnv) {
  await buildDevData({ env: sourceEnv });
  const expo = spawnExpo({ entryName: 'browser', args: ['export', '--platform', 'web'] });
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`"expo export" of dev/browser exited with code ${exitCode}`);
  return path.join(ROOT_DIRECTORY, 'dev/browser/dist');
}

/** Exports and serves the browser preview, unless PREVIEW_URL names one that is running. */
export default async function setUpPreview({ projects }) {
  // Reports a missing PostgreSQL once, before the slow export.
  await (await createTestDatabase()).drop();
  if (process.env.PREVIEW_URL) return undefined;

  const server = express()
    .use(express.static(await exportPreview(projects[0].use.sourceEnv)))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => void server.close();
}
