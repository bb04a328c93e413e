import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS, SECOND_MS } from '../config/constants.js';
import { entitlementConfirmed, selectIsPremium } from '../store/premium/entitlementSlice.js';
import { pressControl } from './support/controls.js';
import { createEntitlementServer, RECOVERY_CODE } from './support/entitlementServer.js';
import {
  advanceTime,
  flushEffects,
  openLink,
  renderApp,
  restartApp,
  setFakeState,
} from './support/renderApp.js';
import { createHttpError } from './support/testApi.js';

const SUBSCRIBE = 'Subscribe for $2.99 a month';

let server;
let app;

const isPremium = () => selectIsPremium(app.store.getState(), Date.now());

const setBilling = (changes) => setFakeState(app, 'billing', changes);

async function openPremium(billingState) {
  server = createEntitlementServer();
  app = await renderApp({
    handlers: server.handlers,
    prepare: ({ billing }) => billing.state.set(billingState),
  });
  await openLink(app, 'catch312://premium');
}

async function submitCode(code) {
  await pressControl('button', /^Enter a recovery code/);
  fireEvent.changeText(screen.getByLabelText('Recovery code'), code);
  await pressControl('button', 'Restore');
}

describe('subscribing', () => {
  test('shows the subscription and its recovery code', async () => {
    await openPremium();

    await pressControl('button', SUBSCRIBE);

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Recovery code 7 K 2 M, 9 Q X 4/)).toBeOnTheScreen();
  });

  test.each([
    ['refusal', /The purchase didn’t go through/],
    ['pending', /Waiting for approval/],
  ])('explains the store outcome "%s" and stays free', async (script, message) => {
    await openPremium({ script });

    await pressControl('button', SUBSCRIBE);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(isPremium()).toBe(false);
  });

  test('can be tried again after the rider cancels', async () => {
    await openPremium({ script: 'cancel' });

    await pressControl('button', SUBSCRIBE);

    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeEnabled();
  });

  test('completes when a pending payment is approved', async () => {
    await openPremium({ script: 'pending' });
    await pressControl('button', SUBSCRIBE);

    await setBilling({ subscription: 'active' });

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });

  test('offers a retry after a timeout, which completes the purchase', async () => {
    await openPremium({ script: 'timeout' });
    await pressControl('button', SUBSCRIBE);
    await advanceTime(5 * SECOND_MS);
    expect(isPremium()).toBe(false);

    await setBilling({ script: 'success' });
    await pressControl('button', 'Try again');

    expect(isPremium()).toBe(true);
  });

  test('is offered again when an unconfirmed purchase turns out to have lapsed', async () => {
    await openPremium();
    server.error = createHttpError(503, 'store_unavailable');
    await pressControl('button', SUBSCRIBE);
    await setBilling({ subscription: 'lapsed' });

    server.error = null;
    await pressControl('button', 'Try again');

    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeOnTheScreen();
  });

  test('resumes at the next launch when the server was down', async () => {
    await openPremium();
    server.error = createHttpError(503, 'database_unavailable');
    await pressControl('button', SUBSCRIBE);

    server.error = null;
    app = await restartApp(app);

    expect(isPremium()).toBe(true);
  });

  test('offers a retry when the price cannot be loaded', async () => {
    await openPremium({ script: 'storeOutage' });

    await setBilling({ script: 'success' });
    await pressControl('button', 'Try again');

    expect(screen.getByRole('button', { name: SUBSCRIBE })).toBeOnTheScreen();
  });
});

describe('restoring', () => {
  test('accepts a recovery code as people type it', async () => {
    await openPremium();

    await submitCode(' 7k2m-9qx4 h3tv-b8nd');

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });

  test('explains a wrong code', async () => {
    await openPremium();

    await submitCode('AAAA-AAAA-AAAA-AAAA');

    expect(screen.getByText(/That code doesn’t match a subscription/)).toBeOnTheScreen();
  });

  test('keeps a half-typed code when the rider leaves the form', async () => {
    await openPremium();
    await submitCode('7K2M');

    await pressControl('button', 'Back');
    await pressControl('button', /^Enter a recovery code/);

    expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue('7K2M');
  });

  test('says when the store account has no subscription', async () => {
    await openPremium();

    await pressControl('button', /^Restore purchase/);

    expect(screen.getByText(/No subscription found/)).toBeOnTheScreen();
  });
});

describe('a subscriber', () => {
  beforeEach(() => openPremium({ subscription: 'active' }));

  const restartOfflineAfter = (durationMs) =>
    restartApp(app, ({ network }) => {
      network.state.set({ isOnline: false });
      jest.setSystemTime(Date.now() + durationMs);
    });

  test('copies the recovery code', async () => {
    await pressControl('button', 'Copy code');

    expect(app.services.clipboard.state.get().text).toBe('7K2M-9QX4-H3TV-B8ND');
  });

  test('has no recovery code in ordinary storage', async () => {
    await app.store.flushWrites();

    expect(JSON.stringify(app.services.storage.state.get())).not.toContain(RECOVERY_CODE);
  });

  test("opens the store's subscription page", async () => {
    await pressControl('button', /^Manage subscription/);

    expect(app.services.billing.state.get().isManagementOpen).toBe(true);
  });

  test('keeps Premium through a server outage', async () => {
    server.error = createHttpError(503, 'database_unavailable');

    app = await restartApp(app);

    expect(isPremium()).toBe(true);
  });

  test('keeps Premium offline, two days after the renewal date', async () => {
    app = await restartOfflineAfter(32 * DAY_MS);

    expect(isPremium()).toBe(true);
  });

  test('gets Premium back on reconnecting after the grace period', async () => {
    app = await restartOfflineAfter(34 * DAY_MS);
    expect(isPremium()).toBe(false);
    server.entitlement.expiresAt = new Date(Date.now() + 26 * DAY_MS).toISOString();

    act(() => app.services.network.state.set({ isOnline: true }));
    await flushEffects();

    expect(isPremium()).toBe(true);
  });

  test('keeps Premium when a lapse from before the purchase arrives late', () => {
    const lastVerifiedAt = new Date(Date.now() - DAY_MS).toISOString();

    act(() => app.store.dispatch(entitlementConfirmed({ tier: 'free', lastVerifiedAt })));

    expect(isPremium()).toBe(true);
    expect(screen.queryByText(/^Premium has ended/)).toBeNull();
  });

  test('is told of a lapse', async () => {
    await setBilling({ subscription: 'lapsed' });

    expect(screen.getByText(/^Premium has ended/)).toBeOnTheScreen();
    expect(isPremium()).toBe(false);
  });
});

describe('Settings', () => {
  beforeEach(async () => {
    app = await renderApp();
    fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));
    await flushEffects();
  });

  test('turns telemetry off', async () => {
    fireEvent.press(screen.getByRole('switch', { name: /^Share anonymous usage/ }));

    expect(app.store.getState().settings.telemetry).toBe(false);
  });

  test.each([
    [/^Get Premium/, 'Let your phone watch the clock'],
    [/^Privacy/, 'Your location stays here'],
    [/^About/, /not sponsored or operated by, or affiliated with, CTA or Metra/],
  ])('leads from %s to its screen', async (rowName, expectedText) => {
    await pressControl('button', rowName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
