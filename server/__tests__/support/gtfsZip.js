import { writeFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import yazl from 'yazl';

const quoteIfNeeded = (value) => (/[",]/.test(value) ? `"${value.replaceAll('"', '""')}"` : value);

/** Formats records as CSV whose columns are the records' keys. */
export function formatCsv(
  records,
  { formatValue = quoteIfNeeded, separator = ',', lineBreak = '\r\n' } = {},
) {
  const columns = [...new Set(records.flatMap(Object.keys))];
  const rows = [columns, ...records.map((record) => columns.map((name) => record[name] ?? ''))];
  return rows
    .map((row) => row.map((value) => formatValue(String(value))).join(separator) + lineBreak)
    .join('');
}

/** Zips `tables`, which holds each table's records or CSV text by file name without ".txt". */
export function createGtfsZip(tables) {
  const zipFile = new yazl.ZipFile();
  for (const [name, table] of Object.entries(tables)) {
    const text = typeof table === 'string' ? table : formatCsv(table);
    zipFile.addBuffer(Buffer.from(text), `${name}.txt`, { mtime: new Date(2027, 0, 1) });
  }
  zipFile.end();
  return buffer(zipFile.outputStream);
}

export async function writeGtfsZip(zipPath, tables) {
  await writeFile(zipPath, await createGtfsZip(tables));
  return zipPath;
}
