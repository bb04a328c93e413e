import { HttpError } from '../errors.js';

export function rejectUnknownRoute() {
  throw new HttpError(404, 'not_found', 'No route matches this method and path');
}

/** Express's own 4xx errors quote the path or body, so their messages are replaced. */
function toHttpError(error) {
  if (error instanceof HttpError) return error;
  if (error.type === 'entity.too.large') {
    return new HttpError(
      413,
      'body_too_large',
      `body: exceeds the maximum of ${error.limit} bytes`,
    );
  }
  if (error.status >= 400 && error.status < 500) {
    const message =
      error.name === 'URIError' ? 'path: is not URL-encoded' : 'body: is not UTF-8 JSON';
    return new HttpError(error.status, 'invalid_request', message);
  }
  return null;
}

export function createErrorHandler({ logger }) {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);

    let httpError = toHttpError(error);
    if (!httpError) {
      // Other properties, such as a database error's detail, can hold request values.
      logger.error({ stack: error.stack }, 'Request failed');
      httpError = new HttpError(500, 'internal_error', 'The server failed to handle the request');
    }
    const { status, code, message } = httpError;
    return response.status(status).json({ error: { code, message } });
  };
}
