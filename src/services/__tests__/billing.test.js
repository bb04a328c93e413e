import { createFakePurchase } from '../../../dev/fakes/fakePurchase.js';
import { createFakeStorage } from '../../../dev/fakes/storage.js';
import {
  createEntitlementServer,
  RECOVERY_CODE,
} from '../../__tests__/support/entitlementServer.js';
import { createHttpError, createTestApi } from '../../__tests__/support/testApi.js';
import { RECOVERY_CODE_KEY, REQUEST_TIMEOUT_MS } from '../../config/constants.js';
import { createBilling } from '../billing.js';

let server;
let secureStorage;
let purchase;
let storeClient;
let billing;

beforeEach(() => {
  jest.useFakeTimers();
  server = createEntitlementServer();
  secureStorage = createFakeStorage();
  purchase = {
    ...createFakePurchase({ subscriptionId: 'a' }),
    isPending: false,
    isFinished: false,
    finish: jest.fn(async () => {}),
  };
  storeClient = {
    name: 'appStore',
    requestPurchase: async () => ({ purchase }),
    listPurchases: async () => [purchase],
    syncPurchases: async () => {},
  };
  billing = createBilling({
    storeClient,
    secureStorage,
    api: createTestApi(server.handlers, () => true),
  });
});

describe('purchase', () => {
  test('keeps the recovery code in secure storage, and out of the entitlement', async () => {
    const result = await billing.purchase('monthly');

    expect(await secureStorage.getItem(RECOVERY_CODE_KEY)).toBe(RECOVERY_CODE);
    expect(JSON.stringify(result)).not.toContain(RECOVERY_CODE);
  });

  test('finishes the transaction once the server confirms it', async () => {
    await billing.purchase('monthly');

    expect(purchase.finish).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['unconfirmed', createHttpError(503, 'store_unavailable')],
    ['unconfirmed', new Error('timeout')],
    ['rejected', createHttpError(422, 'purchase_rejected')],
  ])('is %s and stays unfinished after %s', async (outcome, error) => {
    server.error = error;

    expect(await billing.purchase('monthly')).toEqual({ outcome });
    expect(purchase.finish).not.toHaveBeenCalled();
  });

  test('is unconfirmed when the answer is malformed', async () => {
    server.entitlement = { customerCode: RECOVERY_CODE };

    expect(await billing.purchase('monthly')).toEqual({ outcome: 'unconfirmed' });
  });

  test('is unconfirmed when the recovery code cannot be stored', async () => {
    secureStorage.setItem = () => Promise.reject(new Error('Keychain is locked'));

    expect(await billing.purchase('monthly')).toEqual({ outcome: 'unconfirmed' });
  });

  test('is confirmed even when the store fails to finish it', async () => {
    purchase.finish.mockRejectedValue(new Error('Service disconnected'));

    expect(await billing.purchase('monthly')).toMatchObject({ outcome: 'confirmed' });
  });

  test('restores a subscription that the store account already owns', async () => {
    storeClient.requestPurchase = async () => ({ outcome: 'alreadyOwned' });

    expect(await billing.purchase('monthly')).toMatchObject({ outcome: 'confirmed' });
  });
});

describe('a restore whose store sync fails', () => {
  beforeEach(() => {
    storeClient.syncPurchases = () => Promise.reject(new Error('Sign-in was cancelled'));
  });

  test('confirms a purchase that the phone already lists', async () => {
    expect(await billing.restore()).toMatchObject({ outcome: 'confirmed' });
  });

  test('does not claim that there is no subscription', async () => {
    storeClient.listPurchases = async () => [];

    expect(await billing.restore()).toEqual({ outcome: 'storeUnavailable' });
  });
});

describe('status', () => {
  test('finds the subscription of the store account after a reinstall', async () => {
    purchase.isFinished = true;

    expect(await billing.status()).toMatchObject({ entitlement: { tier: 'premium' } });
  });

  test("finishes a subscriber's renewal", async () => {
    await secureStorage.setItem(RECOVERY_CODE_KEY, RECOVERY_CODE);

    await billing.status();

    expect(purchase.finish).toHaveBeenCalledTimes(1);
  });

  test('asks the server even when the store never answers', async () => {
    await secureStorage.setItem(RECOVERY_CODE_KEY, RECOVERY_CODE);
    storeClient.listPurchases = () => new Promise(() => {});

    const pendingResult = billing.status();
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await pendingResult).toMatchObject({ outcome: 'confirmed' });
  });

  test('changes nothing when the server does not know the stored code', async () => {
    await secureStorage.setItem(RECOVERY_CODE_KEY, 'UNKNOWN');
    storeClient.listPurchases = async () => [];

    expect(await billing.status()).toEqual({ outcome: 'invalidCode' });
  });
});

test('the code of a lapsed subscription does not replace the stored one', async () => {
  await secureStorage.setItem(RECOVERY_CODE_KEY, 'OTHER');
  server.entitlement.tier = 'free';

  expect(await billing.restore(RECOVERY_CODE)).toEqual({ outcome: 'lapsed' });
  expect(await secureStorage.getItem(RECOVERY_CODE_KEY)).toBe('OTHER');
});
