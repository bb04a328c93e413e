/**
 * Logs each request by route pattern. A set of stop ids locates a rider and a path can hold a code,
 * so the URL, headers and client address are never logged.
 */
export function createRequestLogger({ logger }) {
  return (request, response, next) => {
    const startedAt = performance.now();
    response.once('finish', () => {
      const entry = {
        method: request.method,
        route: request.route?.path ?? null,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startedAt),
      };
      logger.info(entry, 'Request completed');
    });
    next();
  };
}
