import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Keeps an agency's last good GTFS zip and its version on disk. */
export function createTimetableCache({ cacheDirectory, agencyId, source }) {
  const zipPath = path.join(cacheDirectory, `${agencyId}.zip`);
  const recordPath = path.join(cacheDirectory, `${agencyId}.json`);

  return {
    zipPath,

    /** Resolves to the cached zip's version, or to null if no zip from this source is cached. */
    async readVersion() {
      const record = await readFile(recordPath, 'utf8')
        .then(JSON.parse)
        .catch(() => null);
      return record?.source === source ? record.version : null;
    },

    /** Runs `task(temporaryPath)` and removes the file afterwards. */
    async withTemporaryPath(task) {
      await mkdir(cacheDirectory, { recursive: true });
      // The name is unique because replicas can share the directory.
      const temporaryPath = `${zipPath}.${randomUUID()}.tmp`;
      try {
        return await task(temporaryPath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async save(temporaryPath, version) {
      await rename(temporaryPath, zipPath);
      await writeFile(recordPath, JSON.stringify({ source, version }));
    },
  };
}
