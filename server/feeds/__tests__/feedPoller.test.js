import { jest } from '@jest/globals';
import pino from 'pino';
import { createMockUpstream } from '../../__tests__/support/mockUpstream.js';
import { createFeedPoller } from '../feedPoller.js';

const INTERVAL_MS = 20_011;

let upstream;
let poller;
beforeEach(async () => {
  upstream = await createMockUpstream();
  poller = createFeedPoller({
    name: 'test',
    url: `${upstream.url}/feed`,
    parse: JSON.parse,
    intervalMs: INTERVAL_MS,
    maxBytes: 100,
    clock: { now: () => 1000 },
    logger: pino({ level: 'silent' }),
  });
});
afterEach(async () => {
  jest.restoreAllMocks();
  await poller.stop();
  await upstream.close();
});

test('failures back off up to four intervals, and a success resets the delay', async () => {
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');

  await poller.start();
  for (let count = 0; count < 3; count += 1) await poller.poll();
  upstream.setResponse('/feed', '1');
  await poller.poll();

  const factors = setTimeoutSpy.mock.calls.map(([, delayMs]) => delayMs / INTERVAL_MS);
  expect(factors.filter(Number.isInteger)).toEqual([1, 2, 4, 4, 1]);
});

test('a body past maxBytes is rejected, and the last good value stays', async () => {
  upstream.setResponse('/feed', '1');
  await poller.start();
  upstream.setResponse('/feed', '2'.repeat(101));

  await poller.poll();

  expect(poller.getState()).toEqual({
    value: 1,
    fetchedAt: 1000,
    failureCount: 1,
    lastError: 'The response exceeds the maximum of 100 bytes',
  });
});

test('stop aborts a request in flight', async () => {
  upstream.setResponse('/feed', () => {});
  const firstPoll = poller.start();

  await poller.stop();
  await firstPoll;

  expect(poller.getState().lastError).toMatch('aborted');
});
