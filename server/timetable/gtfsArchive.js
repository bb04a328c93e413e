import { stat } from 'node:fs/promises';
import path from 'node:path';
import yauzl from 'yauzl';
import { readCsv } from './readCsv.js';

/** CTA's zip is about 70 MB, and 430 MB unpacked. */
export const MAX_ZIP_BYTES = 300_000_000;
export const MAX_UNPACKED_BYTES = 3_000_000_000;

function assertSize(description, byteCount, maxByteCount) {
  if (byteCount > maxByteCount) {
    throw new RangeError(`${description} is ${byteCount} bytes; the maximum is ${maxByteCount}`);
  }
}

export const assertZipSize = (byteCount) => assertSize('The GTFS zip', byteCount, MAX_ZIP_BYTES);

async function listEntries(zipFile) {
  const entries = new Map();
  let unpackedBytes = 0;
  for await (const entry of zipFile.eachEntry()) {
    entries.set(path.posix.basename(entry.fileName), entry);
    unpackedBytes += entry.uncompressedSize;
  }
  assertSize('The unpacked GTFS zip', unpackedBytes, MAX_UNPACKED_BYTES);
  return entries;
}

function createArchive(zipFile, entries) {
  /** Streams one table's rows; see readCsv. */
  async function readRows(fileName, requiredColumns, createRowHandler) {
    if (!entries.has(fileName)) throw new Error(`The GTFS zip has no ${fileName}`);
    try {
      await readCsv(await zipFile.openReadStreamPromise(entries.get(fileName)), (columns) => {
        const missingColumn = requiredColumns.find((name) => !(name in columns));
        if (missingColumn)
          throw new Error(`the first line is not a comma-separated header with ${missingColumn}`);
        return createRowHandler(columns);
      });
    } catch (error) {
      throw new Error(`${fileName}: ${error.message}`);
    }
  }

  /** Returns `parseRecord(record)` for each row, where a record holds the values by column name. */
  async function readRecords(fileName, requiredColumns, parseRecord) {
    const results = [];
    await readRows(fileName, requiredColumns, (columns) => {
      const columnEntries = Object.entries(columns);
      return (row) => {
        const record = {};
        for (const [name, index] of columnEntries) record[name] = row[index].trim();
        results.push(parseRecord(record));
      };
    });
    return results;
  }

  return { hasFile: (fileName) => entries.has(fileName), readRows, readRecords };
}

/** Opens a GTFS zip, resolves to `readArchive(archive)` and closes the file. */
export async function withGtfsArchive(zipPath, readArchive) {
  assertZipSize((await stat(zipPath)).size);
  const zipFile = await yauzl.openPromise(zipPath, { autoClose: false }).catch((error) => {
    throw new Error(`The GTFS file is not a complete zip: ${error.message}`);
  });
  try {
    return await readArchive(createArchive(zipFile, await listEntries(zipFile)));
  } finally {
    zipFile.close();
  }
}
