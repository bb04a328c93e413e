import { act, screen } from '@testing-library/react-native';
import { registerBackgroundTasks } from '../store/openStore.js';
import { entitlementConfirmed } from '../store/premium/entitlementSlice.js';
import { createEndingTimetableHandler, createTimetableHandler } from './support/alarmRecords.js';
import { createFavoriteAction } from './support/favorites.js';
import { PREMIUM_ACTION } from './support/premium.js';
import { getEpochAfterStart } from './support/records.js';
import { flushEffects, openLink, renderApp, setFakeState } from './support/renderApp.js';
import { STOPS } from './support/testNetwork.js';

describe('the widgets', () => {
  const renderFavorite = (handler = createTimetableHandler()) =>
    renderApp({
      handlers: { 'GET /v1/departures': handler },
      actions: [PREMIUM_ACTION, createFavoriteAction(STOPS.belmont)],
    });
  const getTimeline = ({ services }) => services.widgets.state.get().timeline;

  test('get six hours of departures when the app goes to the background', async () => {
    const app = await renderFavorite();

    await setFakeState(app, 'lifecycle', { isForeground: false });

    expect(getTimeline(app)[0].content.stops[0].rows[0].times).toEqual(['8:20', '8:40', '9:00']);
    expect(getTimeline(app).at(-1)).toMatchObject({
      startsAt: getEpochAfterStart(360),
      content: { notice: {} },
    });
  });

  test('run out of data where the timetable ends', async () => {
    const app = await renderFavorite(createEndingTimetableHandler(getEpochAfterStart(120)));

    expect(getTimeline(app).at(-1).startsAt).toBe(getEpochAfterStart(120));
  });

  test('refresh without the app on screen', async () => {
    const app = await renderFavorite();
    registerBackgroundTasks(app.services);
    screen.unmount();
    jest.setSystemTime(getEpochAfterStart(30));

    await app.services.widgets.requestRefresh();

    expect(getTimeline(app)[0].content.ageText).toBe('Scheduled · Mon 8:42 AM');
  });

  test('keep the age of their data when a refresh fails', async () => {
    const app = await renderFavorite();
    registerBackgroundTasks(app.services);
    await setFakeState(app, 'network', { isOnline: false });
    screen.unmount();
    jest.setSystemTime(getEpochAfterStart(30));

    await app.services.widgets.requestRefresh();

    expect(getTimeline(app)[0].content.ageText).toBe('Scheduled · Mon 8:12 AM');
  });

  test('show the free tier’s notice after a lapse', async () => {
    const app = await renderFavorite();

    act(() => void app.store.dispatch(entitlementConfirmed({ tier: 'free' })));
    await flushEffects();

    expect(getTimeline(app)).toMatchObject([
      { content: { notice: { title: 'Widgets are Premium' } } },
    ]);
  });

  test('are previewed with the rider’s own favorite', async () => {
    await openLink(await renderFavorite(), 'catch312://widgets');

    expect(
      screen.getByLabelText(
        /Preview of the medium widget. Favorites. Belmont. Red to 95th\/Dan Ryan, 8:20/,
      ),
    ).toBeOnTheScreen();
  });
});
