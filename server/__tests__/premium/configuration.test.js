import { generateKeyPairSync } from 'node:crypto';
import request from 'supertest';
import { createFakePurchase } from '../../../dev/fakes/fakePurchase.js';
import { loadConfig } from '../../config.js';
import { createStoreVerifiers } from '../../stores/createStoreVerifiers.js';
import { getFailure } from './support/replica.js';
import { setUpCluster } from './support/setUpCluster.js';

const PRIVATE_KEY = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
  type: 'pkcs8',
  format: 'pem',
});

const APP_STORE_ENV = {
  APP_STORE_ISSUER_ID: 'issuer-id',
  APP_STORE_KEY_ID: 'key-id',
  APP_STORE_PRIVATE_KEY: PRIVATE_KEY,
  APP_STORE_API_URL: 'https://app-store.invalid',
  APP_STORE_SANDBOX_API_URL: 'https://app-store.invalid',
};

const context = setUpCluster();

test.each([
  ['without store credentials', {}, { status: 503, code: 'purchases_unavailable' }],
  ['with store credentials', APP_STORE_ENV, { status: 422, code: 'purchase_rejected' }],
])('a production server %s refuses a fake purchase', async (_name, env, expectedFailure) => {
  const storeVerifiers = createStoreVerifiers(loadConfig(env).premium, context.clock);
  const { app } = context.startReplica({ storeVerifiers });

  const response = await request(app)
    .post('/v1/entitlements')
    .send(createFakePurchase({ subscriptionId: 'any' }));

  expect(getFailure(response)).toEqual(expectedFailure);
});

test('a private key may have its line breaks escaped', () => {
  const env = { ...APP_STORE_ENV, APP_STORE_PRIVATE_KEY: PRIVATE_KEY.replaceAll('\n', '\\n') };

  expect(loadConfig(env).premium.appStore.privateKey.type).toBe('private');
});

test('a malformed private key is named, not quoted', () => {
  expect(() => loadConfig({ ...APP_STORE_ENV, APP_STORE_PRIVATE_KEY: 'secret' })).toThrow(
    new Error('Invalid configuration. APP_STORE_PRIVATE_KEY: expected a private key in PEM format'),
  );
});

test("a store's incomplete credentials name the missing variable", () => {
  expect(() => loadConfig({ ...APP_STORE_ENV, APP_STORE_KEY_ID: '' })).toThrow(
    'missing: APP_STORE_KEY_ID',
  );
});

test('a short RECOVERY_CODE_SECRET is refused', () => {
  expect(() => loadConfig({ RECOVERY_CODE_SECRET: 'short' })).toThrow('RECOVERY_CODE_SECRET');
});
