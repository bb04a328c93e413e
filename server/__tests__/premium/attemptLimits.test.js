import { FAILURE_WINDOW_MS, MAX_FAILURES_BY_SCOPE } from '../../services/attemptLimiter.js';
import { getFailure } from './support/replica.js';
import { setUpCluster } from './support/setUpCluster.js';

const TOO_MANY_ATTEMPTS = { status: 429, code: 'too_many_attempts' };

const context = setUpCluster();

async function exhaustLimit(sendAttempt, scope = 'recoveryCode') {
  for (let index = 0; index < MAX_FAILURES_BY_SCOPE[scope]; index++) await sendAttempt(index);
}

const sendWrongRecoveryCode = () => context.replica.getEntitlement('WRONG');

test('wrong recovery codes are counted across replicas', async () => {
  const replicas = [context.replica, context.startReplica()];
  await exhaustLimit((index) => replicas[index % 2].getEntitlement('WRONG'));

  expect(getFailure(await sendWrongRecoveryCode())).toEqual(TOO_MANY_ATTEMPTS);
});

test('concurrent wrong codes get no more answers than the limit', async () => {
  const responses = await Promise.all(Array.from({ length: 50 }, sendWrongRecoveryCode));

  const answeredResponses = responses.filter(({ status }) => status === 401);
  expect(answeredResponses).toHaveLength(MAX_FAILURES_BY_SCOPE.recoveryCode);
});

test('a correct code is refused when the limit is reached during its lookup', async () => {
  const code = await context.replica.subscribe();
  context.clock.advance(FAILURE_WINDOW_MS);
  context.store.fetchSubscription = async (reference) => {
    await exhaustLimit(sendWrongRecoveryCode);
    return context.store.subscriptions.get(reference);
  };

  expect(getFailure(await context.replica.getEntitlement(code))).toEqual(TOO_MANY_ATTEMPTS);
});

test('a premium route counts wrong recovery codes too', async () => {
  await exhaustLimit(() => context.replica.postShare('WRONG'));

  expect(getFailure(await sendWrongRecoveryCode())).toEqual(TOO_MANY_ATTEMPTS);
});

test('wrong share codes are limited', async () => {
  await exhaustLimit(() => context.replica.getShare('WRONG'), 'shareCode');

  expect(getFailure(await context.replica.getShare('WRONG'))).toEqual(TOO_MANY_ATTEMPTS);
});

test('rejected purchases stop reaching the store', async () => {
  await exhaustLimit(() => context.replica.postPurchase('unknown-token'), 'purchase');

  await context.replica.postPurchase('unknown-token');

  expect(context.store.requestCount).toBe(MAX_FAILURES_BY_SCOPE.purchase);
});

test('correct codes are not counted', async () => {
  const code = await context.replica.subscribe();
  await exhaustLimit(() => context.replica.getEntitlement(code));

  expect((await context.replica.getEntitlement(code)).status).toBe(200);
});

test('another address has its own limit', async () => {
  await exhaustLimit(sendWrongRecoveryCode);

  const response = await sendWrongRecoveryCode().set('X-Forwarded-For', '203.0.113.7');

  expect(response.status).toBe(401);
});

test('the limit ends with its window', async () => {
  await exhaustLimit(sendWrongRecoveryCode);
  context.clock.advance(FAILURE_WINDOW_MS);

  expect((await sendWrongRecoveryCode()).status).toBe(401);
});

test('failure counts are deleted after their window', async () => {
  await sendWrongRecoveryCode();
  context.clock.advance(FAILURE_WINDOW_MS);

  await context.replica.services.deleteExpiredRows();

  expect(await context.database.query('SELECT * FROM failed_attempts')).toEqual([]);
});
