import { StoreUnavailableError } from './storeErrors.js';

/** Shorter than the app's request timeout, so the app receives the stored entitlement instead. */
const DEFAULT_TIMEOUT_MS = 4_000;

/**
 * Returns `{ status, body }` of a store's JSON response; `body` is null when it is not JSON. Errors
 * omit the URL, which holds a purchase token.
 */
export async function requestStore(url, { timeoutMs = DEFAULT_TIMEOUT_MS, ...options }) {
  try {
    const response = await fetch(url, { ...options, signal: AbortSignal.timeout(timeoutMs) });
    return { status: response.status, body: await response.json().catch(() => null) };
  } catch (error) {
    throw new StoreUnavailableError(`the request failed with ${error.cause?.code ?? error.name}`);
  }
}

/** Returns the validated body of a successful response. */
export function parseStoreResponse(schema, { status, body }) {
  if (status !== 200) throw new StoreUnavailableError(`it answered with status ${status}`);
  const result = schema.safeParse(body);
  if (!result.success) throw new StoreUnavailableError('its response has an unexpected shape');
  return result.data;
}
