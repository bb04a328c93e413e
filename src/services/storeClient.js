import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { PREMIUM_PRODUCT_ID } from '../config/premium.js';

/** Store errors that the rider can act on. Any other one is 'storeUnavailable'. */
const OUTCOMES_BY_ERROR_CODE = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.AlreadyOwned]: 'alreadyOwned',
  [Iap.ErrorCode.DuplicatePurchase]: 'alreadyOwned',
  [Iap.ErrorCode.BillingUnavailable]: 'declined',
  [Iap.ErrorCode.IapNotAvailable]: 'declined',
  [Iap.ErrorCode.PurchaseError]: 'declined',
  [Iap.ErrorCode.UserError]: 'declined',
};

const ISO_PERIOD_UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' };

const toPurchase = (nativePurchase, isFinished) => ({
  purchaseToken: nativePurchase.purchaseToken,
  isPending: nativePurchase.purchaseState === 'pending',
  isFinished,
  finish: () => Iap.finishTransaction({ purchase: nativePurchase, isConsumable: false }),
});

const appStore = {
  name: 'appStore',
  getOffers: (product) => [
    {
      planId: product.id,
      price: product.displayPrice,
      period: {
        count: Number(product.subscriptionPeriodNumberIOS),
        unit: product.subscriptionPeriodUnitIOS,
      },
    },
  ],
  async listPurchases() {
    const unfinishedPurchases = await Iap.getPendingTransactionsIOS();
    const activePurchases = await Iap.getAvailablePurchases();
    return [
      ...unfinishedPurchases.map((purchase) => toPurchase(purchase, false)),
      ...activePurchases.map((purchase) => toPurchase(purchase, true)),
    ];
  },
};

const googlePlay = {
  name: 'googlePlay',
  // A base plan has one pricing phase. An offer with more starts with a trial or a discount.
  getOffers: (product) =>
    product.subscriptionOffers
      .filter((offer) => offer.pricingPhasesAndroid.pricingPhaseList.length === 1)
      .map((offer) => {
        const [{ formattedPrice, billingPeriod }] = offer.pricingPhasesAndroid.pricingPhaseList;
        const [, count, unit] = /^P(\d+)(\w)$/.exec(billingPeriod);
        return {
          planId: offer.offerTokenAndroid,
          price: formattedPrice,
          period: { count: Number(count), unit: ISO_PERIOD_UNITS[unit] },
        };
      }),
  async listPurchases() {
    const purchases = await Iap.getAvailablePurchases();
    return purchases.map((purchase) => toPurchase(purchase, purchase.isAcknowledgedAndroid));
  },
};

/** The App Store's or Google Play's billing, through expo-iap. It connects on first use. */
export function createStoreClient() {
  const store = Platform.OS === 'ios' ? appStore : googlePlay;
  const updateListeners = new Set();
  /** Resolves the purchase request in progress; the store reports its outcome as an event. */
  let resolveRequest = null;

  function settleRequest(result) {
    resolveRequest?.(result);
    resolveRequest = null;
  }

  function handleError(error) {
    settleRequest({ outcome: OUTCOMES_BY_ERROR_CODE[error.code] ?? 'storeUnavailable' });
  }

  function handlePurchase(nativePurchase) {
    const purchase = toPurchase(nativePurchase, false);
    if (resolveRequest) settleRequest({ purchase });
    else updateListeners.forEach((listener) => listener(purchase));
  }

  // StoreKit answers a repeated request with the unfinished transaction, which must get through.
  Iap.purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false });
  Iap.purchaseErrorListener(handleError);

  /** Returns `operation`, preceded by initConnection, which does nothing when connected. */
  const withConnection =
    (operation) =>
    async (...args) => {
      await Iap.initConnection();
      return operation(...args);
    };

  const openPurchaseSheet = withConnection((planId) =>
    Iap.requestPurchase({
      type: 'subs',
      request: {
        apple: { sku: PREMIUM_PRODUCT_ID },
        google: {
          skus: [PREMIUM_PRODUCT_ID],
          subscriptionOffers: [{ sku: PREMIUM_PRODUCT_ID, offerToken: planId }],
        },
      },
    }),
  );

  return {
    name: store.name,

    getOffers: withConnection(async () => {
      const products = await Iap.fetchProducts({ skus: [PREMIUM_PRODUCT_ID], type: 'subs' });
      return products.flatMap(store.getOffers);
    }),

    /** Resolves to { purchase }, or to { outcome } when the store made none. */
    requestPurchase: (planId) =>
      new Promise((resolve) => {
        resolveRequest = resolve;
        openPurchaseSheet(planId).catch(handleError);
      }),

    listPurchases: withConnection(store.listPurchases),

    /** Has the store refresh its records, for which the App Store asks the rider to sign in. */
    syncPurchases: withConnection(() => Iap.restorePurchases()),

    /** Calls listener(purchase) for a renewal, a refund, or a pending payment that completes. */
    subscribe(listener) {
      updateListeners.add(listener);
      return () => updateListeners.delete(listener);
    },

    openManagement: withConnection(() =>
      Iap.deepLinkToSubscriptions({
        skuAndroid: PREMIUM_PRODUCT_ID,
        packageNameAndroid: Constants.expoConfig.android.package,
      }),
    ),
  };
}
