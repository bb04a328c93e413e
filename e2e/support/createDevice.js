import { expect } from '@playwright/test';

import { DEFAULT_PLACE_ID, getPlacePoint } from '../../dev/sample/places.js';
import { watchDevice } from './watchDevice.js';

/** Long enough for a response to cause the app's next request. */
const QUIET_PERIOD_MS = 150;
/** Metro may have to bundle the app first. */
const LAUNCH_TIMEOUT_MS = 150_000;

const toPoint = (place) => (typeof place === 'string' ? getPlacePoint(place) : place);

function mergeFakes(defaults, overrides) {
  const names = Object.keys({ ...defaults, ...overrides });
  return Object.fromEntries(names.map((name) => [name, { ...defaults[name], ...overrides[name] }]));
}

/** Wraps a page as a phone that has the app installed and talks to `devServer`. */
export async function createDevice(page, devServer) {
  const { faults, requests, countPendingRequests } = await watchDevice(page, devServer.url);
  let isOpen = false;

  /** Resolves once the app has made no API request for a moment. */
  async function waitForRequests() {
    await expect(async () => {
      const requestCount = requests.length;
      await page.evaluate(
        (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
        QUIET_PERIOD_MS,
      );
      expect([requests.length, countPendingRequests()]).toEqual([requestCount, 0]);
    }).toPass({ intervals: [0], timeout: 30_000 });
  }

  async function waitForLaunch() {
    const systemBars = page.getByTestId('system-bars');
    const failure = page.getByText('The preview could not start');
    await Promise.race([
      systemBars.or(failure).waitFor({ timeout: LAUNCH_TIMEOUT_MS }),
      page.waitForEvent('pageerror', { timeout: 0 }).then((error) => Promise.reject(error)),
    ]);
    if (await failure.isVisible()) throw new Error(await failure.textContent());
    await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
    await waitForRequests();
  }

  const setFake = (name, changes) =>
    page.evaluate(([key, value]) => window.preview.services[key].state.set(value), [name, changes]);

  const getState = () => page.evaluate(() => window.preview.store.getState());

  /** Buys Premium in the fake store, and waits for the server to confirm it. */
  async function subscribe() {
    await setFake('billing', { subscription: 'active' });
    await expect.poll(async () => (await getState()).entitlement.tier).toBe('premium');
    await waitForRequests();
  }

  return {
    page,
    faults,
    requests,
    getState,
    setFake,
    waitForRequests,

    /** `place` is a key of PLACES or a { lat, lon }. `fakes` holds initial state by service name. */
    async open({
      place = DEFAULT_PLACE_ID,
      hasOnboarded = true,
      isPremium = false,
      settings,
      link,
      fakes = {},
    } = {}) {
      const defaultFakes = {
        location: { point: toPoint(place), permission: hasOnboarded ? 'granted' : 'undetermined' },
        // A subscriber's link waits until the server has confirmed the purchase.
        links: { incomingLink: link && !isPremium ? { url: link } : null },
      };
      await page.clock.install({ time: devServer.clock.now() });
      await page.addInitScript((options) => (window.previewOptions = options), {
        serverUrl: devServer.url,
        fakes: mergeFakes(defaultFakes, fakes),
        settings: { hasOnboarded, ...settings },
      });
      await page.goto(process.env.PREVIEW_URL, { waitUntil: 'commit', timeout: LAUNCH_TIMEOUT_MS });
      await waitForLaunch();
      isOpen = true;
      if (isPremium) await subscribe();
      if (isPremium && link) await setFake('links', { incomingLink: { url: link } });
    },

    /** Ends the app's process and launches it again; what it stored remains. */
    async restart() {
      await page.reload({ waitUntil: 'commit' });
      await waitForLaunch();
    },

    /** Copies the server's clock, then fires the timers that fell due in `elapsedMs`. */
    async syncClock(elapsedMs) {
      if (!isOpen) return;
      const reading = devServer.clock.getReading();
      await page.evaluate((value) => window.preview.setClock(value), reading);
      if (elapsedMs === 0) return;
      await page.clock.fastForward(elapsedMs);
      await waitForRequests();
    },

    getFake: (name) => page.evaluate((key) => window.preview.services[key].state.get(), name),
    moveTo: (place) => setFake('location', { point: toPoint(place) }),
    openLink: (url) => setFake('links', { incomingLink: { url } }),
    setOnline: (isOnline) => setFake('network', { isOnline }),
    setForeground: (isForeground) => setFake('lifecycle', { isForeground }),
  };
}
