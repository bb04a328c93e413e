import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../config/constants.js';
import { pressButton } from './support/controls.js';
import { PREMIUM_ACTION } from './support/premium.js';
import { advanceTime, flushEffects, openLink, renderApp, restartApp } from './support/renderApp.js';
import { createHttpError } from './support/testApi.js';
import { STOPS } from './support/testNetwork.js';
import { getLatestTrip, getRequests, renderFollowTrip } from './support/tripApp.js';
import { createTripHandlers, TRIP_ID } from './support/tripRecords.js';

const CODE = '7K2M9XQ4';
const SECRET = 'creator-secret';
const SHARE = { tripId: TRIP_ID, alightStopId: STOPS.chicago.id, alightSequence: 6 };

const rejectUnknownShare = () => Promise.reject(createHttpError(404, 'share_not_found'));

const SHARE_HANDLERS = {
  'POST /v1/shares': () => ({ code: CODE, secret: SECRET }),
  'DELETE /v1/shares/:code': () => '',
  'GET /v1/shares/:code': ({ route }) => (route.endsWith(CODE) ? SHARE : rejectUnknownShare()),
};

async function renderSharingTrip(trip) {
  const app = await renderFollowTrip({ trip, handlers: SHARE_HANDLERS, actions: [PREMIUM_ACTION] });
  await pressButton('Share trip');
  return app;
}

async function renderLink(code, trip = { delayMinutes: -11 }) {
  const app = await renderApp({ handlers: { ...createTripHandlers(trip), ...SHARE_HANDLERS } });
  await openLink(app, `catch312://share/${code}`);
  return app;
}

async function submitCode(text) {
  await renderLink('unknown');
  await pressButton('Enter a code');
  fireEvent.changeText(screen.getByLabelText('Trip code'), text);
  await pressButton('Follow trip');
}

const getDeleteHeaders = (app) =>
  getRequests(app, /^DELETE/).map(({ headers }) => headers.Authorization);

const getStoredText = (storage) => JSON.stringify(storage.state.get().items);

describe('the creator', () => {
  test('a free rider is led to Premium, and nothing is shared', async () => {
    const app = await renderFollowTrip({ handlers: SHARE_HANDLERS });

    await pressButton('Share trip');

    expect(screen.getByRole('heading', { name: 'Premium' })).toBeOnTheScreen();
    expect(getRequests(app, /shares/)).toEqual([]);
  });

  test('the share sheet receives the link and the code', async () => {
    const { services } = await renderSharingTrip();

    expect(services.shareSheet.state.get().shared[0].message).toMatch(
      /catch312:\/\/share\/7K2M9XQ4.*7K2M-9XQ4/s,
    );
  });

  test('one request, with only the trip and the stop, serves every message', async () => {
    const app = await renderSharingTrip();

    await pressButton('Sharing, send again');

    expect(getRequests(app, /^POST \/v1\/shares/).map(({ body }) => body)).toEqual([SHARE]);
  });

  test('the secret is in secure storage only', async () => {
    const { services, store } = await renderSharingTrip();
    await store.flushWrites();

    expect(getStoredText(services.secureStorage)).toContain(SECRET);
    expect(getStoredText(services.storage)).not.toContain(SECRET);
  });

  test('the share is deleted on arrival', async () => {
    const app = await renderSharingTrip({ delayMinutes: -17.5 });

    await advanceTime(MINUTE_MS);

    expect(getDeleteHeaders(app)).toEqual([`Bearer ${SECRET}`]);
    expect(getStoredText(app.services.secureStorage)).not.toContain(SECRET);
  });

  test('"Stop sharing" deletes the share and keeps the trip', async () => {
    const app = await renderSharingTrip();

    await pressButton('Stop sharing');

    expect(getDeleteHeaders(app)).toHaveLength(1);
    expect(getLatestTrip(app).state).toBe('active');
  });

  test('a deletion that failed offline is repeated after a restart', async () => {
    const app = await renderSharingTrip();
    act(() => app.services.network.state.set({ isOnline: false }));
    await pressButton('End trip');
    expect(getStoredText(app.services.secureStorage)).toContain(SECRET);

    await restartApp(app, (services) => services.network.state.set({ isOnline: true }));
    await flushEffects();

    expect(getStoredText(app.services.secureStorage)).not.toContain(SECRET);
  });

  test('a failure to create the share is shown', async () => {
    const handlers = {
      'POST /v1/shares': () => Promise.reject(createHttpError(503, 'database_unavailable')),
    };
    await renderFollowTrip({ handlers, actions: [PREMIUM_ACTION] });

    await pressButton('Share trip');

    expect(screen.getByText(/Couldn’t share your trip/)).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  test('a link opens the trip read-only', async () => {
    const app = await renderLink(CODE);

    expect(screen.getByText('4 stops to Chicago')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /End trip|Share/ })).toBeNull();
    expect(getLatestTrip(app)).toBeNull();
  });

  test('a cancellation is announced', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

    await renderLink(CODE, { cancelled: true });

    expect(announce).toHaveBeenCalledWith('This train is cancelled');
  });

  test('a pasted message opens the trip', async () => {
    await submitCode(`I’m on the Red Line. Follow along in Catch 312: catch312://share/${CODE}`);

    expect(screen.getByText('4 stops to Chicago')).toBeOnTheScreen();
  });

  test('a wrong code is refused beside the field, which keeps it', async () => {
    await submitCode('aaaa 1111');

    expect(screen.getByText(/No trip has this code\. Check it/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Trip code')).toHaveDisplayValue('aaaa 1111');
  });

  test('a share that the creator ends says so, and is no longer requested', async () => {
    const app = await renderLink(CODE);

    app.services.api.handlers['GET /v1/shares/:code'] = rejectUnknownShare;
    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByText('This trip is no longer shared')).toBeOnTheScreen();
    expect(getRequests(app, /^GET \/v1\/shares/)).toHaveLength(2);
  });

  test('a share that expires on arrival shows the arrival', async () => {
    const app = await renderLink(CODE, { delayMinutes: -17.9 });

    app.services.api.handlers['GET /v1/shares/:code'] = rejectUnknownShare;
    await advanceTime(20 * SECOND_MS);

    expect(screen.getByText('Arrived at Chicago')).toBeOnTheScreen();
  });
});
