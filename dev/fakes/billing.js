import { nanoid } from '@reduxjs/toolkit';
import { createBilling } from '../../src/services/billing.js';
import { createFakeState } from './createFakeState.js';
import { createFakePurchase } from './fakePurchase.js';

const TIMEOUT_DELAY_MS = 2000;
const OFFER = { planId: 'monthly', price: '$2.99', period: { count: 1, unit: 'month' } };

/** The scripts in which the store makes no purchase, and the outcome that it reports. */
const OUTCOMES_BY_SCRIPT = {
  cancel: 'cancelled',
  refusal: 'declined',
  storeOutage: 'storeUnavailable',
};

function createFakeStoreClient(state) {
  let isRequesting = false;

  function getPurchase() {
    const { subscription, subscriptionId, isFinished } = state.get();
    const { purchaseToken } = createFakePurchase({
      subscriptionId,
      status: subscription === 'lapsed' ? 'lapsed' : 'active',
    });
    return {
      purchaseToken,
      isPending: subscription === 'pending',
      isFinished,
      finish: async () => state.set({ isFinished: true }),
    };
  }

  function assertReachable() {
    if (state.get().script === 'storeOutage') throw new Error('The script is storeOutage');
  }

  state.subscribe(({ subscription }, previousState) => {
    if (subscription !== previousState.subscription) state.set({ isFinished: false });
  });

  return {
    name: 'appStore',
    async getOffers() {
      assertReachable();
      return [OFFER];
    },
    async requestPurchase() {
      const { script } = state.get();
      if (script in OUTCOMES_BY_SCRIPT) return { outcome: OUTCOMES_BY_SCRIPT[script] };
      isRequesting = true;
      state.set({ subscription: script === 'pending' ? 'pending' : 'active' });
      isRequesting = false;
      return { purchase: getPurchase() };
    },
    async listPurchases() {
      assertReachable();
      const { subscription, isFinished } = state.get();
      const isListed = subscription !== 'none' && (subscription !== 'lapsed' || !isFinished);
      return isListed ? [getPurchase()] : [];
    },
    syncPurchases: async () => assertReachable(),
    subscribe: (listener) =>
      state.subscribe(({ subscription }, previousState) => {
        if (isRequesting || [previousState.subscription, 'none'].includes(subscription)) return;
        listener(getPurchase());
      }),
    openManagement: async () => state.set({ isManagementOpen: true }),
  };
}

/**
 * The real Billing on a fake store, whose purchases the dev server accepts. Its state:
 * - script: success, cancel, refusal, pending, timeout (the store charges, and the server does not
 *   answer) or storeOutage
 * - subscription: none, pending, active or lapsed. Setting it reports the change to the app, so
 *   "active" subscribes or approves a pending payment, and "lapsed" ends the subscription.
 * - isFinished: whether the app has finished the latest transaction
 */
export function createFakeBilling({ api, secureStorage }) {
  const state = createFakeState({
    script: 'success',
    subscription: 'none',
    subscriptionId: nanoid(),
    isFinished: false,
    isManagementOpen: false,
  });

  async function request(config) {
    if (state.get().script !== 'timeout') return api.request(config);
    await new Promise((resolve) => setTimeout(resolve, TIMEOUT_DELAY_MS));
    throw new Error('The script is timeout');
  }

  const storeClient = createFakeStoreClient(state);
  return { ...createBilling({ storeClient, api: { request }, secureStorage }), state };
}
