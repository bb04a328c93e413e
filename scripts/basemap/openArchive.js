import { open } from 'node:fs/promises';
import { PMTiles } from 'pmtiles';

/** Reads byte ranges on demand, because a source may be an archive of the whole planet. */
function createFileSource(path) {
  return {
    getKey: () => path,
    async getBytes(offset, length) {
      const file = await open(path);
      try {
        const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
        return { data: buffer.buffer.slice(0, bytesRead) };
      } finally {
        await file.close();
      }
    },
  };
}

/** Opens the PMTiles archive at a URL or a file path. */
export async function openArchive(source) {
  const archive = new PMTiles(/^https?:\/\//i.test(source) ? source : createFileSource(source));
  try {
    await archive.getHeader();
  } catch (error) {
    throw new Error(
      `Cannot read BASEMAP_SOURCES (${source}) as a PMTiles archive: ${error.message}`,
      {
        cause: error,
      },
    );
  }
  return archive;
}
