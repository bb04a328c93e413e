import { constants, gzipSync } from 'node:zlib';

export const COMPRESSION_OPTIONS = { level: constants.Z_BEST_SPEED };

/**
 * Sends a small body of a frequently polled route. At this size, gzip in the calling thread takes
 * less CPU and memory than the compression middleware's stream, which the other routes use.
 */
export function sendGzippedJson(request, response, body) {
  response.vary('Accept-Encoding');
  if (!request.get('Accept-Encoding') || !request.acceptsEncodings('gzip')) {
    response.json(body);
    return;
  }
  response
    .type('json')
    .set('Content-Encoding', 'gzip')
    .send(gzipSync(JSON.stringify(body), COMPRESSION_OPTIONS));
}
