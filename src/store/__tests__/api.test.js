import { configureStore } from '@reduxjs/toolkit';
import { z } from 'zod';
import { createHttpError, createTestApi } from '../../__tests__/support/testApi.js';
import { SECOND_MS } from '../../config/constants.js';
import { api, fetchQuery } from '../api.js';

const { getCount } = api.injectEndpoints({
  endpoints: (build) => ({
    getCount: build.query({
      query: () => ({ url: '/count' }),
      responseSchema: z.object({ count: z.int() }),
    }),
  }),
}).endpoints;

function createCountFetcher(handler, isOnline = true) {
  const services = { api: createTestApi({ 'GET /count': handler }, () => isOnline) };
  const store = configureStore({
    reducer: { api: api.reducer },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: services } }).concat(api.middleware),
  });
  return () => store.dispatch(fetchQuery(getCount));
}

beforeEach(() => jest.useFakeTimers());

test('an HTTP error carries its status and code', async () => {
  const fetchCount = createCountFetcher(() => Promise.reject(createHttpError(429, 'rate_limited')));

  await expect(fetchCount()).rejects.toEqual({ kind: 'http', status: 429, code: 'rate_limited' });
});

test('no response is a network error', async () => {
  const fetchCount = createCountFetcher(() => ({ count: 1 }), false);

  await expect(fetchCount()).rejects.toEqual({ kind: 'network' });
});

test('a body that fails its schema is malformed', async () => {
  const fetchCount = createCountFetcher(() => '<html>');

  await expect(fetchCount()).rejects.toEqual({ kind: 'malformed' });
});

test('a request that is in flight when the previous result expires still succeeds', async () => {
  const fetchCount = createCountFetcher(
    () => new Promise((resolve) => setTimeout(resolve, 5 * SECOND_MS, { count: 1 })),
  );
  fetchCount();
  await jest.advanceTimersByTimeAsync(62 * SECOND_MS);

  const secondRequest = fetchCount();
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

  await expect(secondRequest).resolves.toEqual({ count: 1 });
});
