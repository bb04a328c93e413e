import { HttpError } from '../errors.js';

/**
 * Validates the request with zod schemas for `params`, `query` and `body`, and stores the parsed
 * values under the same names in `response.locals`. A failure is a 400 that names the parameter.
 */
export function validateRequest(schemas) {
  const schemaEntries = Object.entries(schemas);
  return (request, response, next) => {
    for (const [source, schema] of schemaEntries) {
      const result = schema.safeParse(request[source]);
      if (!result.success) {
        const [{ path, message }] = result.error.issues;
        throw new HttpError(400, 'invalid_request', `${path.join('.') || source}: ${message}`);
      }
      response.locals[source] = result.data;
    }
    next();
  };
}
