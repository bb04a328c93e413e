import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createAppStoreVerifier } from '../appStoreVerifier.js';
import { PurchaseRejectedError, StoreUnavailableError } from '../storeErrors.js';
import { OUTAGE_RESPONDERS, startMockStore } from './support/mockStore.js';
import { createCertificate, signPayload } from './support/signingChain.js';

const NOW = Date.parse('2027-01-11T14:00:00Z');
const SIGNER_SUBJECT = 'CN=Receipt Signing';
const TRANSACTION = {
  transactionId: '2000000900000002',
  originalTransactionId: '2000000900000001',
  bundleId: 'com.example.transit',
  productId: 'premium_monthly',
  type: 'Auto-Renewable Subscription',
  expiresDate: Date.parse('2027-02-11T14:00:00Z'),
  environment: 'Production',
};

const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const issuer = await createCertificate('CN=Intermediate', await createCertificate('CN=Root'));
const signer = await createCertificate(SIGNER_SUBJECT, issuer);

let mockStore;
let requests;
let sendResponse;

async function setStatusResponse({ status = 1, transaction, renewal } = {}) {
  const lastTransaction = {
    status,
    originalTransactionId: TRANSACTION.originalTransactionId,
    signedTransactionInfo: await signPayload({ ...TRANSACTION, ...transaction }, signer),
    signedRenewalInfo: await signPayload({ autoRenewStatus: 1, ...renewal }, signer),
  };
  const data = [{ subscriptionGroupIdentifier: '21000001', lastTransactions: [lastTransaction] }];
  sendResponse = (response) =>
    response.json({ environment: 'Production', bundleId: TRANSACTION.bundleId, data });
}

const createVerifier = (overrides) =>
  createAppStoreVerifier({
    appId: 'com.example.transit',
    productId: 'premium_monthly',
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: apiKeys.privateKey,
    baseUrls: { Production: `${mockStore.url}/production`, Sandbox: `${mockStore.url}/sandbox` },
    clock: { now: () => NOW },
    ...overrides,
  });

async function verifyPurchase(overrides, certificate = signer) {
  const purchaseToken = await signPayload({ ...TRANSACTION, ...overrides }, certificate);
  return createVerifier().verifyPurchase(purchaseToken);
}

beforeEach(async () => {
  requests = [];
  await setStatusResponse();
  mockStore = await startMockStore((app) =>
    app.get('/:environment/inApps/v1/subscriptions/:transactionId', (request, response) => {
      requests.push({ ...request.params, authorization: request.get('Authorization') });
      sendResponse(response);
    }),
  );
});

afterEach(() => mockStore.close());

test('an active subscription is verified', async () => {
  expect(await verifyPurchase()).toEqual({
    reference: 'Production:2000000900000001',
    previousReference: null,
    isActive: true,
    willRenew: true,
    expiresAt: new Date('2027-02-11T14:00:00Z'),
  });
});

test('a request carries a token signed with the API key', async () => {
  await verifyPurchase();

  const token = requests[0].authorization.replace('Bearer ', '');

  expect(await jwtVerify(token, apiKeys.publicKey, { currentDate: new Date(NOW) })).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'key-id', typ: 'JWT' },
    payload: {
      iss: 'issuer-id',
      aud: 'appstoreconnect-v1',
      bid: 'com.example.transit',
      iat: NOW / 1000,
      exp: NOW / 1000 + 300,
    },
  });
});

test('a sandbox purchase is re-verified in the sandbox', async () => {
  const { reference } = await verifyPurchase({ environment: 'Sandbox' });

  await createVerifier().fetchSubscription(reference);

  expect(requests[1]).toMatchObject({ environment: 'sandbox', transactionId: '2000000900000001' });
});

test.each([
  ['expired', 2],
  ['in billing retry', 3],
  ['refunded', 5],
])('a subscription that is %s is inactive', async (_name, status) => {
  await setStatusResponse({ status });

  expect(await verifyPurchase()).toMatchObject({ isActive: false });
});

test('a billing grace period extends the subscription', async () => {
  const expiresAt = new Date('2027-02-27T14:00:00Z');
  await setStatusResponse({ status: 4, renewal: { gracePeriodExpiresDate: expiresAt.getTime() } });

  expect(await verifyPurchase()).toMatchObject({ isActive: true, expiresAt });
});

test('a cancelled subscription stays active without renewal', async () => {
  await setStatusResponse({ renewal: { autoRenewStatus: 0 } });

  expect(await verifyPurchase()).toMatchObject({ isActive: true, willRenew: false });
});

test('a purchase signed before a certificate rotation is verified', async () => {
  const previousSigner = await createCertificate(SIGNER_SUBJECT, issuer);

  expect(await verifyPurchase({}, previousSigner)).toMatchObject({ isActive: true });
});

describe('a purchase is rejected when', () => {
  test('it was made in another app', async () => {
    await expect(verifyPurchase({ bundleId: 'com.example.other' })).rejects.toThrow(
      'it was not made in com.example.transit',
    );
  });

  test('it is for another product', async () => {
    await setStatusResponse({ transaction: { productId: 'tip_jar' } });

    await expect(verifyPurchase()).rejects.toThrow('not a subscription to premium_monthly');
  });

  test('it comes from a local StoreKit test', async () => {
    await expect(verifyPurchase({ environment: 'Xcode' })).rejects.toThrow(PurchaseRejectedError);
  });

  test('its token is not a JWS', async () => {
    await expect(createVerifier().verifyPurchase('fake.1.active')).rejects.toThrow(
      PurchaseRejectedError,
    );
  });

  test('the App Store does not know it', async () => {
    sendResponse = (response) =>
      response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });

    await expect(verifyPurchase()).rejects.toThrow(PurchaseRejectedError);
  });

  test.each([
    ['is self-signed', () => createCertificate(SIGNER_SUBJECT)],
    ['has another subject', () => createCertificate('CN=Some Developer', issuer)],
    ['did not sign it', () => ({ ...signer, privateKey: apiKeys.privateKey })],
  ])('its certificate %s', async (_name, createSigner) => {
    await expect(verifyPurchase({}, await createSigner())).rejects.toThrow(
      'not signed by the App Store',
    );
  });
});

describe('the store counts as unavailable after', () => {
  test.each(OUTAGE_RESPONDERS)('%s', async (_name, sendOutage) => {
    sendResponse = sendOutage;

    await expect(verifyPurchase()).rejects.toThrow(StoreUnavailableError);
  });

  test('a retryable not-found error', async () => {
    sendResponse = (response) => response.status(404).json({ errorCode: 4040006 });

    await expect(verifyPurchase()).rejects.toThrow(StoreUnavailableError);
  });

  test('an expired status that predates the purchase', async () => {
    await setStatusResponse({ status: 2, transaction: { expiresDate: Date.parse('2026-11-01') } });

    await expect(verifyPurchase()).rejects.toThrow(StoreUnavailableError);
  });

  test('a timeout', async () => {
    sendResponse = () => {};

    await expect(
      createVerifier({ timeoutMs: 20 }).fetchSubscription('Production:1'),
    ).rejects.toThrow(StoreUnavailableError);
  });
});
