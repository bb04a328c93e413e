import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import yazl from 'yazl';

import { createCtaTables } from './ctaTables.js';
import { createMetraTables } from './metraTables.js';

const quoteValue = (value) => (String(value).includes(',') ? `"${value}"` : value);

function formatCsv(rows, separator) {
  const lines = rows.map((row) => Object.values(row).map(quoteValue).join(separator));
  return [Object.keys(rows[0]).join(separator), ...lines, ''].join('\r\n');
}

async function writeGtfsZip(zipPath, tables, separator) {
  const zip = new yazl.ZipFile();
  for (const [name, rows] of Object.entries(tables)) {
    zip.addBuffer(Buffer.from(formatCsv(rows, separator)), `${name}.txt`, { compressionLevel: 1 });
  }
  zip.end();
  await pipeline(zip.outputStream, createWriteStream(zipPath));
}

/** Writes the sample network as two GTFS zips that have service for a year either side of `now`. */
export async function writeSampleFeeds({ outputDirectory, now }) {
  const year = new Date(now).getUTCFullYear();
  const ctaZipPath = path.join(outputDirectory, 'cta.zip');
  const metraZipPath = path.join(outputDirectory, 'metra.zip');

  await mkdir(outputDirectory, { recursive: true });
  await writeGtfsZip(ctaZipPath, createCtaTables(year), ',');
  // Metra publishes a space after each comma, in the header too.
  await writeGtfsZip(metraZipPath, createMetraTables(year), ', ');
  return { ctaZipPath, metraZipPath };
}
