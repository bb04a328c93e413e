import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { createGooglePlayVerifier } from '../googlePlayVerifier.js';
import { PurchaseRejectedError, StoreUnavailableError } from '../storeErrors.js';
import { OUTAGE_RESPONDERS, startMockStore } from './support/mockStore.js';

const START_TIME = Date.parse('2027-01-11T14:00:00Z');
const PURCHASE_PATH =
  '/androidpublisher/v3/applications/:packageName/purchases/subscriptionsv2/tokens/:token';

const accountKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });

let mockStore;
let verifier;
let now;
let tokenRequests;
let purchaseRequests;
let sendTokenResponse;
let sendResponse;

function setPurchaseResponse({ lineItem, ...overrides } = {}) {
  sendResponse = (response) =>
    response.json({
      kind: 'androidpublisher#subscriptionPurchaseV2',
      subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      lineItems: [
        {
          productId: 'premium_monthly',
          expiryTime: '2027-02-11T14:00:00.123456789Z',
          autoRenewingPlan: { autoRenewEnabled: true },
          ...lineItem,
        },
      ],
      ...overrides,
    });
}

beforeEach(async () => {
  now = START_TIME;
  tokenRequests = [];
  purchaseRequests = [];
  setPurchaseResponse();
  sendTokenResponse = (response) =>
    response.json({ access_token: 'access-token', expires_in: 3599, token_type: 'Bearer' });
  mockStore = await startMockStore((app) => {
    app.post('/token', express.urlencoded(), (request, response) => {
      tokenRequests.push(request.body);
      sendTokenResponse(response);
    });
    app.get(PURCHASE_PATH, (request, response) => {
      purchaseRequests.push({ ...request.params, authorization: request.get('Authorization') });
      sendResponse(response);
    });
  });
  verifier = createGooglePlayVerifier({
    appId: 'com.example.transit',
    productId: 'premium_monthly',
    clientEmail: 'verifier@example.com',
    privateKey: accountKeys.privateKey,
    apiUrl: mockStore.url,
    tokenUrl: `${mockStore.url}/token`,
    clock: { now: () => now },
  });
});

afterEach(() => mockStore.close());

test('an active subscription is verified', async () => {
  expect(await verifier.verifyPurchase('token-1')).toEqual({
    reference: 'token-1',
    previousReference: null,
    isActive: true,
    willRenew: true,
    expiresAt: new Date('2027-02-11T14:00:00.123Z'),
  });
});

test('a request names the app and the token, with the access token', async () => {
  await verifier.verifyPurchase('a/b?c');

  expect(purchaseRequests).toEqual([
    { packageName: 'com.example.transit', token: 'a/b?c', authorization: 'Bearer access-token' },
  ]);
});

test("the access token is requested with the service account's signed assertion", async () => {
  await verifier.verifyPurchase('token-1');

  const [{ grant_type: grantType, assertion }] = tokenRequests;
  const { payload } = await jwtVerify(assertion, accountKeys.publicKey, {
    currentDate: new Date(now),
  });

  expect({ grantType, ...payload }).toMatchObject({
    grantType: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
    iss: 'verifier@example.com',
    aud: `${mockStore.url}/token`,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
  });
});

test.each([
  [30, 1],
  [59, 2],
])('a second request after %i minutes makes %i token requests', async (minutes, expectedCount) => {
  await verifier.verifyPurchase('token-1');
  now += minutes * 60_000;

  await verifier.verifyPurchase('token-1');

  expect(tokenRequests).toHaveLength(expectedCount);
});

test.each([
  ['IN_GRACE_PERIOD', true],
  ['CANCELED', true],
  ['ON_HOLD', false],
  ['PAUSED', false],
  ['EXPIRED', false],
  ['PENDING_PURCHASE_CANCELED', false],
])('in state %s, isActive is %s', async (state, isActive) => {
  setPurchaseResponse({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect(await verifier.fetchSubscription('token-1')).toMatchObject({ isActive });
});

test('a pending first payment gives no answer yet', async () => {
  setPurchaseResponse({
    subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
    lineItem: { expiryTime: undefined },
  });

  await expect(verifier.verifyPurchase('token-1')).rejects.toThrow(StoreUnavailableError);
});

test('an omitted autoRenewEnabled means no renewal', async () => {
  setPurchaseResponse({ lineItem: { autoRenewingPlan: {} } });

  expect(await verifier.verifyPurchase('token-1')).toMatchObject({ willRenew: false });
});

test('a re-signup names the purchase that it replaces', async () => {
  setPurchaseResponse({ linkedPurchaseToken: 'token-1' });

  expect(await verifier.verifyPurchase('token-2')).toMatchObject({ previousReference: 'token-1' });
});

test('a purchase of another product is rejected', async () => {
  setPurchaseResponse({ lineItem: { productId: 'tip_jar' } });

  await expect(verifier.verifyPurchase('token-1')).rejects.toThrow(PurchaseRejectedError);
});

test.each([
  [400, 'purchaseTokenDoesNotMatchPackageName'],
  [404, 'purchaseTokenNotFound'],
  [410, 'subscriptionNoLongerAvailable'],
])('status %i (%s) rejects the purchase', async (code, reason) => {
  sendResponse = (response) =>
    response.status(code).json({ error: { code, errors: [{ reason }] } });

  await expect(verifier.verifyPurchase('token-1')).rejects.toThrow(PurchaseRejectedError);
});

describe('the store counts as unavailable after', () => {
  test.each(OUTAGE_RESPONDERS)('%s', async (_name, sendOutage) => {
    sendResponse = sendOutage;

    await expect(verifier.verifyPurchase('token-1')).rejects.toThrow(StoreUnavailableError);
  });

  test('a refusal of the service account', async () => {
    sendTokenResponse = (response) => response.status(400).json({ error: 'invalid_grant' });

    await expect(verifier.verifyPurchase('token-1')).rejects.toThrow(StoreUnavailableError);
  });
});
