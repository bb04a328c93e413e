import request from 'supertest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../timetable/serviceDates.js';
import { PAID_PERIOD_MS, START_TIME, getFailure } from './support/replica.js';
import { setUpCluster } from './support/setUpCluster.js';

const context = setUpCluster();

const getTier = async (code) => (await context.replica.getEntitlement(code)).body.entitlement.tier;

describe('a purchase', () => {
  test('gives a premium entitlement with an 80-bit recovery code', async () => {
    const { body } = await context.replica.postPurchase();

    expect(body.entitlement).toEqual({
      customerCode: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{16}$/),
      tier: 'premium',
      store: 'googlePlay',
      willRenew: true,
      expiresAt: '2027-02-10T14:00:00.000Z',
      lastVerifiedAt: '2027-01-11T14:00:00.000Z',
    });
  });

  test('gives the same answer when it is sent to two replicas at once', async () => {
    const [first, second] = await Promise.all([
      context.replica.postPurchase(),
      context.startReplica().postPurchase(),
    ]);

    expect([first.status, second.body]).toEqual([200, first.body]);
  });

  test('of another subscription gives another code', async () => {
    context.store.setSubscription('token-2');

    const code = await context.replica.subscribe('token-1');

    expect(await context.replica.subscribe('token-2')).not.toBe(code);
  });

  test('that replaces a subscription keeps its code', async () => {
    const code = await context.replica.subscribe('token-1');
    context.store.setSubscription('token-2', { previousReference: 'token-1' });

    expect(await context.replica.subscribe('token-2')).toBe(code);
  });

  test('that was replaced does not end its successor when it is sent again', async () => {
    const code = await context.replica.subscribe('token-1');
    context.store.setSubscription('token-2', { previousReference: 'token-1' });
    context.store.setSubscription('token-1', { isActive: false });
    await context.replica.subscribe('token-2');

    await context.replica.postPurchase('token-1');

    expect(await getTier(code)).toBe('premium');
  });

  test('that the store rejects is refused', async () => {
    const response = await context.replica.postPurchase('unknown-token');

    expect(getFailure(response)).toEqual({ status: 422, code: 'purchase_rejected' });
  });

  test('is answered with 503 while the store is unreachable', async () => {
    context.store.isReachable = false;

    const response = await context.replica.postPurchase();

    expect(getFailure(response)).toEqual({ status: 503, code: 'store_unavailable' });
  });

  test.each([
    ['store credentials', { storeVerifiers: {} }],
    ['a recovery code secret', { recoveryCodeSecret: null }],
  ])('is refused by a server without %s', async (_name, overrides) => {
    const response = await context.startReplica(overrides).postPurchase();

    expect(getFailure(response)).toEqual({ status: 503, code: 'purchases_unavailable' });
  });

  test('in an oversized body is refused', async () => {
    const response = await context.replica.postPurchase('x'.repeat(20_000));

    expect(getFailure(response)).toEqual({ status: 413, code: 'body_too_large' });
  });

  test('without a body is refused', async () => {
    const response = await request(context.replica.app).post('/v1/entitlements');

    expect(getFailure(response)).toEqual({ status: 400, code: 'invalid_request' });
  });
});

describe('a recovery code', () => {
  test('is accepted in lower case, with separators and look-alike characters', async () => {
    const code = await context.replica.subscribe();
    const typedCode = code.toLowerCase().replaceAll('0', 'o').replaceAll('1', 'l');

    const { body } = await context.replica.getEntitlement(typedCode.match(/.{4}/g).join(' - '));

    expect(body.entitlement.customerCode).toBe(code);
  });

  test('is refused when no subscription has it', async () => {
    const response = await context.replica.getEntitlement('AAAA-AAAA-AAAA-AAAA');

    expect(getFailure(response)).toEqual({ status: 401, code: 'recovery_code_invalid' });
  });

  test('is not stored', async () => {
    const code = await context.replica.subscribe();

    const [{ text }] = await context.database.query(
      `SELECT entitlements::text || encode(recovery_code_hash, 'escape') AS text FROM entitlements`,
    );

    expect(text).not.toContain(code);
  });
});

describe('re-verification', () => {
  let code;

  beforeEach(async () => {
    code = await context.replica.subscribe();
  });

  test('is skipped within a minute of the last one', async () => {
    await context.replica.getEntitlement(code);

    expect(context.store.requestCount).toBe(1);
  });

  test('extends the entitlement after a renewal', async () => {
    const expiresAt = new Date(START_TIME + 2 * PAID_PERIOD_MS);
    context.store.setSubscription('token-1', { expiresAt });
    context.clock.advance(PAID_PERIOD_MS + HOUR_MS);

    const { body } = await context.replica.getEntitlement(code);

    expect(body.entitlement).toMatchObject({ tier: 'premium', expiresAt: expiresAt.toISOString() });
  });

  test('ends the entitlement after a refund', async () => {
    context.store.setSubscription('token-1', { isActive: false });
    context.clock.advance(MINUTE_MS);

    expect(await getTier(code)).toBe('free');
  });

  test('ends the entitlement when the paid period passes without a renewal', async () => {
    context.clock.advance(PAID_PERIOD_MS);

    expect(await getTier(code)).toBe('free');
  });

  test('restores a lapsed entitlement when the payment recovers', async () => {
    context.clock.advance(PAID_PERIOD_MS);
    await context.replica.getEntitlement(code);
    context.store.setSubscription('token-1', { expiresAt: new Date('2027-04-01') });
    context.clock.advance(MINUTE_MS);

    expect(await getTier(code)).toBe('premium');
  });

  test('ends an expired entitlement that the store no longer knows', async () => {
    context.store.subscriptions.clear();
    context.clock.advance(PAID_PERIOD_MS + 90 * DAY_MS);

    expect(await getTier(code)).toBe('free');
  });

  test('keeps a paid period that the store claims not to know', async () => {
    context.store.subscriptions.clear();
    context.clock.advance(DAY_MS);

    expect(await getTier(code)).toBe('premium');
  });

  test('keeps premium during a store outage that spans the renewal date', async () => {
    context.store.isReachable = false;
    context.clock.advance(PAID_PERIOD_MS + 2 * DAY_MS);

    expect(await getTier(code)).toBe('premium');
  });

  test('answers 503, not the free tier, when a store outage outlasts the grace period', async () => {
    context.store.isReachable = false;
    context.clock.advance(PAID_PERIOD_MS + 3 * DAY_MS);

    const response = await context.replica.getEntitlement(code);

    expect(getFailure(response)).toEqual({ status: 503, code: 'store_unavailable' });
  });

  test('closes premium routes within six hours of a refund', async () => {
    context.store.setSubscription('token-1', { isActive: false });
    context.clock.advance(6 * HOUR_MS);

    const response = await context.replica.postShare(code);

    expect(getFailure(response)).toEqual({ status: 403, code: 'premium_required' });
  });
});
