import { FAILURE_WINDOW_MS, MAX_FAILURE_COUNT } from '../../services/attemptLimiter.js';
import { getFailure } from './support/replica.js';
import { setUpCluster } from './support/setUpCluster.js';

const TOO_MANY_ATTEMPTS = { status: 429, code: 'too_many_attempts' };

const context = setUpCluster();

async function exhaustLimit(sendAttempt) {
  for (let index = 0; index < MAX_FAILURE_COUNT; index++) await sendAttempt(index);
}

const sendWrongRecoveryCode = () => context.replica.getEntitlement('WRONG');

test('wrong recovery codes are counted across replicas', async () => {
  const replicas = [context.replica, context.startReplica()];
  await exhaustLimit((index) => replicas[index % 2].getEntitlement('WRONG'));

  expect(getFailure(await sendWrongRecoveryCode())).toEqual(TOO_MANY_ATTEMPTS);
});

test('a premium route counts wrong recovery codes too', async () => {
  await exhaustLimit(() => context.replica.postShare('WRONG'));

  expect(getFailure(await sendWrongRecoveryCode())).toEqual(TOO_MANY_ATTEMPTS);
});

test('wrong share codes are limited', async () => {
  await exhaustLimit(() => context.replica.getShare('WRONG'));

  expect(getFailure(await context.replica.getShare('WRONG'))).toEqual(TOO_MANY_ATTEMPTS);
});

test('rejected purchases stop reaching the store', async () => {
  await exhaustLimit(() => context.replica.postPurchase('unknown-token'));

  await context.replica.postPurchase('unknown-token');

  expect(context.store.requestCount).toBe(MAX_FAILURE_COUNT);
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
