const USER_AGENT = 'Catch312/1.0';

/** An agency's HTTP error. The message leaves out the URL, which can hold a key. */
class UpstreamStatusError extends Error {
  constructor(status) {
    super(`The upstream server answered HTTP ${status}`);
    this.name = 'UpstreamStatusError';
    this.status = status;
  }
}

async function* limitBytes(chunks, maxBytes) {
  let byteCount = 0;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new RangeError(`The response exceeds the maximum of ${maxBytes} bytes`);
    }
    yield chunk;
  }
}

/**
 * Sends a GET request and resolves to `readBody(chunks, responseHeaders)`, or to null for a 304.
 * `timeoutMs` covers the whole body.
 */
export async function fetchUpstream({ url, headers, timeoutMs, maxBytes, signal }, readBody) {
  signal.throwIfAborted();
  const controller = new AbortController();
  const abort = () => controller.abort();
  signal.addEventListener('abort', abort);
  const timer = setTimeout(
    () => controller.abort(new Error(`No complete response within ${timeoutMs} ms`)),
    timeoutMs,
  );
  try {
    const response = await fetch(url, {
      headers: { Accept: '*/*', 'User-Agent': USER_AGENT, ...headers },
      signal: controller.signal,
    });
    if (response.status === 304) return null;
    if (!response.ok) throw new UpstreamStatusError(response.status);
    return await readBody(limitBytes(response.body ?? [], maxBytes), response.headers);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abort);
    // Releases the connection when the body was not read to its end.
    abort();
  }
}

/** Returns an error's message with its network cause, such as ECONNREFUSED, and without URLs. */
export function describeError(error) {
  const message = error.cause?.code ? `${error.message}: ${error.cause.code}` : error.message;
  return message.replace(/https?:\/\/\S+/g, '<url>');
}
