import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { createStoreClient } from '../storeClient.js';

jest.mock('expo-constants', () => ({
  expoConfig: { android: { package: 'com.example.transit' } },
}));
jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  deepLinkToSubscriptions: jest.fn(),
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));

const NATIVE_PURCHASE = {
  productId: 'premium_monthly',
  purchaseToken: 'token-1',
  purchaseState: 'purchased',
};

const createPlayOffer = (offerTokenAndroid, ...pricingPhaseList) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: { pricingPhaseList },
});
const MONTHLY_PHASE = { formattedPrice: '$2.99', billingPeriod: 'P1M' };

const PLATFORM = Platform.select({
  ios: {
    storeName: 'appStore',
    planId: 'premium_monthly',
    product: {
      id: 'premium_monthly',
      displayPrice: '$2.99',
      subscriptionPeriodNumberIOS: '1',
      subscriptionPeriodUnitIOS: 'month',
    },
    expectedRequest: { apple: { sku: 'premium_monthly' } },
    setUnfinishedPurchase() {
      Iap.getPendingTransactionsIOS.mockResolvedValue([NATIVE_PURCHASE]);
      Iap.getAvailablePurchases.mockResolvedValue([]);
    },
  },
  android: {
    storeName: 'googlePlay',
    planId: 'base-token',
    product: {
      id: 'premium_monthly',
      displayPrice: 'Free',
      subscriptionOffers: [
        createPlayOffer(
          'trial-token',
          { formattedPrice: 'Free', billingPeriod: 'P1W' },
          MONTHLY_PHASE,
        ),
        createPlayOffer('base-token', MONTHLY_PHASE),
      ],
    },
    expectedRequest: {
      google: {
        skus: ['premium_monthly'],
        subscriptionOffers: [{ sku: 'premium_monthly', offerToken: 'base-token' }],
      },
    },
    setUnfinishedPurchase() {
      Iap.getAvailablePurchases.mockResolvedValue([
        { ...NATIVE_PURCHASE, isAcknowledgedAndroid: false },
      ]);
    },
  },
});

const emitPurchase = (purchase) => Iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
const emitError = (code) => Iap.purchaseErrorListener.mock.lastCall[0]({ code });

let storeClient;

beforeEach(() => {
  jest.resetAllMocks();
  storeClient = createStoreClient();
});

test("it is named after the platform's store", () => {
  expect(storeClient.name).toBe(PLATFORM.storeName);
});

test("the offer has the store's recurring price and period", async () => {
  Iap.fetchProducts.mockResolvedValue([PLATFORM.product]);

  expect(await storeClient.getOffers()).toEqual([
    { planId: PLATFORM.planId, price: '$2.99', period: { count: 1, unit: 'month' } },
  ]);
});

test('a purchase request names the plan', async () => {
  Iap.requestPurchase.mockImplementation(async () => emitPurchase(NATIVE_PURCHASE));

  await storeClient.requestPurchase(PLATFORM.planId);

  expect(Iap.requestPurchase.mock.lastCall[0]).toMatchObject({
    type: 'subs',
    request: PLATFORM.expectedRequest,
  });
});

test('a purchase is left unfinished for the caller', async () => {
  Iap.requestPurchase.mockImplementation(async () => emitPurchase(NATIVE_PURCHASE));

  const { purchase } = await storeClient.requestPurchase(PLATFORM.planId);

  expect(purchase).toMatchObject({ purchaseToken: 'token-1', isPending: false, isFinished: false });
  expect(Iap.finishTransaction).not.toHaveBeenCalled();
});

test('a purchase that awaits payment is pending', async () => {
  Iap.requestPurchase.mockImplementation(async () =>
    emitPurchase({ ...NATIVE_PURCHASE, purchaseState: 'pending' }),
  );

  expect(await storeClient.requestPurchase(PLATFORM.planId)).toMatchObject({
    purchase: { isPending: true },
  });
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'alreadyOwned'],
  ['billing-unavailable', 'declined'],
  ['network-error', 'storeUnavailable'],
])('the error event %s gives the outcome %s', async (code, outcome) => {
  Iap.requestPurchase.mockImplementation(async () => emitError(code));

  expect(await storeClient.requestPurchase(PLATFORM.planId)).toEqual({ outcome });
});

test('a failure to connect ends the purchase request', async () => {
  Iap.initConnection.mockRejectedValue({ code: 'init-connection' });

  expect(await storeClient.requestPurchase(PLATFORM.planId)).toEqual({
    outcome: 'storeUnavailable',
  });
});

test('a purchase that no request awaits goes to the subscribers', () => {
  const listener = jest.fn();
  storeClient.subscribe(listener);

  emitPurchase(NATIVE_PURCHASE);

  expect(listener).toHaveBeenCalledWith(expect.objectContaining({ purchaseToken: 'token-1' }));
});

test('an unfinished purchase is listed as such', async () => {
  PLATFORM.setUnfinishedPurchase();

  expect(await storeClient.listPurchases()).toMatchObject([{ isFinished: false }]);
});

test('finishing a subscription does not consume it', async () => {
  PLATFORM.setUnfinishedPurchase();
  const [purchase] = await storeClient.listPurchases();

  await purchase.finish();

  expect(Iap.finishTransaction).toHaveBeenCalledWith({
    purchase: expect.objectContaining(NATIVE_PURCHASE),
    isConsumable: false,
  });
});

test("management opens this app's subscription", async () => {
  await storeClient.openManagement();

  expect(Iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: 'premium_monthly',
    packageNameAndroid: 'com.example.transit',
  });
});
