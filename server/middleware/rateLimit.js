import { rateLimit } from 'express-rate-limit';
import { HttpError } from '../errors.js';

/** Limits requests by client address. The options are express-rate-limit's. */
export function createRateLimit({ limit, windowMs = 60_000, ...options }) {
  return rateLimit({
    limit,
    windowMs,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // These checks write to the console, and one includes the client's address.
    validate: false,
    handler: (_request, _response, next) =>
      next(new HttpError(429, 'rate_limited', 'Too many requests; see the Retry-After header')),
    ...options,
  });
}
