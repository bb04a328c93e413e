import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { fetchUpstream } from '../feeds/fetchUpstream.js';
import { assertZipSize, MAX_ZIP_BYTES } from './gtfsArchive.js';
import { MINUTE_MS } from './serviceDates.js';

const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

async function saveChunks(chunks, outputPath) {
  const hash = createHash('sha256');
  await pipeline(async function* hashChunks() {
    for await (const chunk of chunks) {
      hash.update(chunk);
      yield chunk;
    }
  }, createWriteStream(outputPath));
  return hash.digest('hex');
}

async function copyZip({ source, outputPath, previous }) {
  const { size, mtimeMs } = await stat(source);
  assertZipSize(size);
  const etag = `${size}-${mtimeMs}`;
  if (etag === previous?.etag) return null;
  return { etag, lastModified: null, hash: await saveChunks(createReadStream(source), outputPath) };
}

function downloadZip({ source, outputPath, previous, signal }) {
  const headers = {
    ...(previous?.etag && { 'If-None-Match': previous.etag }),
    ...(previous?.lastModified && { 'If-Modified-Since': previous.lastModified }),
  };
  const request = {
    url: source,
    headers,
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    maxBytes: MAX_ZIP_BYTES,
    signal,
  };
  return fetchUpstream(request, async (chunks, responseHeaders) => {
    assertZipSize(Number(responseHeaders.get('content-length')));
    return {
      etag: responseHeaders.get('etag'),
      lastModified: responseHeaders.get('last-modified'),
      hash: await saveChunks(chunks, outputPath),
    };
  });
}

/**
 * Saves the GTFS zip at `source` (a URL or a file path) to `outputPath`. Resolves to its version,
 * `{ etag, lastModified, hash }`, or to null when the source still has the `previous` version.
 */
export function fetchGtfsZip({
  source,
  outputPath,
  previous,
  signal = new AbortController().signal,
}) {
  const fetchZip = /^https?:\/\//i.test(source) ? downloadZip : copyZip;
  return fetchZip({ source, outputPath, previous, signal });
}
