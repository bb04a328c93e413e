import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { MINUTE_MS, SECOND_MS } from '../config/constants.js';
import { manualPointChosen } from '../store/boards/locationSlice.js';
import { selectSettings } from '../store/boards/settingsSlice.js';
import {
  getBoardLabels,
  getDepartureRequests,
  getStopNames,
  renderBoard,
} from './support/boardApp.js';
import { pressControl } from './support/controls.js';
import { advanceTime, flushEffects, restartApp, setFakeState } from './support/renderApp.js';
import { getPointNorthOfRider, RIDER_POINT, STOPS } from './support/testNetwork.js';

async function searchFor(query) {
  fireEvent.changeText(screen.getByLabelText('Stop name, route or stop number'), query);
  await flushEffects();
}

const getHeading = (name) => screen.getByRole('heading', { name });

describe('onboarding', () => {
  const renderFirstLaunch = (promptAnswer) =>
    renderBoard({ hasOnboarded: false, location: { permission: 'undetermined', promptAnswer } });

  test('asks for location only after the tutorial', async () => {
    const { services } = await renderFirstLaunch('granted');
    await pressControl('button', 'Continue');
    await pressControl('button', 'Continue');
    expect(services.location.state.get().permission).toBe('undetermined');

    await pressControl('button', 'Continue');
    expect(getStopNames()).toHaveLength(4);
  });

  async function swipePage(direction) {
    act(() => fireGestureHandler(getByGestureTestId(`swipe-${direction}`)));
    await flushEffects();
  }

  test.each([
    [['left'], 2],
    [['left', 'right'], 1],
    [['right'], 1],
    [['left', 'left', 'left'], 3],
  ])('the swipes %j end on page %d', async (directions, pageNumber) => {
    await renderFirstLaunch('granted');

    for (const direction of directions) await swipePage(direction);

    expect(screen.getByLabelText(`Page ${pageNumber} of 3`)).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    test('the back button returns to the previous page', async () => {
      await renderFirstLaunch('granted');
      await pressControl('button', 'Skip');

      pressBackButton();

      expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
    });

    test('after a denial, the back button returns to the location page', async () => {
      await renderFirstLaunch('denied');
      await pressControl('button', 'Skip');
      await pressControl('button', 'Continue');

      pressBackButton();

      expect(screen.getByLabelText('Page 3 of 3')).toBeOnTheScreen();
    });
  }

  test('Skip still passes the telemetry disclosure, which can turn it off', async () => {
    const { store } = await renderFirstLaunch('granted');

    await pressControl('button', 'Skip');
    await pressControl('switch', /^Share anonymous usage/);

    expect(selectSettings(store.getState()).telemetry).toBe(false);
  });

  test('after a denial, a searched stop becomes the starting point', async () => {
    await renderFirstLaunch('denied');
    await pressControl('button', 'Skip');
    await pressControl('button', 'Continue');

    await pressControl('button', /^Search for a stop/);
    await searchFor('fullerton');
    await pressControl('button', /^Fullerton/);

    expect(screen.getByText('Live as of 8:12 · from Fullerton')).toBeOnTheScreen();
    expect(getBoardLabels()).toEqual(['Fullerton, L station, Step-free, You’re here']);
  });

  test('a replay returns to the tutorials without asking for location', async () => {
    const { services } = await renderBoard({ location: { permission: 'denied' } });
    await pressControl('tab', 'Guide');
    await pressControl('button', /^Tutorials/);
    await pressControl('button', 'Replay the welcome tour');

    await pressControl('button', 'Continue');
    await pressControl('button', 'Continue');
    await pressControl('button', 'Done');

    expect(getHeading('Tutorials')).toBeOnTheScreen();
    expect(services.location.state.get().permission).toBe('denied');
  });
});

describe('location', () => {
  test('GPS drift does not change the requested stops', async () => {
    const app = await renderBoard({ location: { point: getPointNorthOfRider(-290) } });

    await setFakeState(app, 'location', { point: getPointNorthOfRider(-330) });

    expect(getStopNames()).toContain('Sheridan');
    expect(getDepartureRequests(app)).toHaveLength(1);
  });

  test('a real move changes the stops', async () => {
    const app = await renderBoard();

    await setFakeState(app, 'location', { point: STOPS.fullerton });

    expect(getStopNames()).toEqual(['Fullerton']);
  });

  test('the position is not read in the background', async () => {
    const app = await renderBoard();
    await setFakeState(app, 'lifecycle', { isForeground: false });

    await setFakeState(app, 'location', { point: STOPS.fullerton });

    expect(app.store.getState().location.point).toEqual(RIDER_POINT);
  });

  test('a permission revoked while the app was closed removes the saved position', async () => {
    const app = await renderBoard();

    await restartApp(app, (services) => services.location.state.set({ permission: 'denied' }));

    expect(getStopNames()).toEqual(['Where are you starting from?']);
  });

  test.each([
    ['a blocked permission', { permission: 'blocked' }, 'Use my location'],
    ['an approximate location', { isPrecise: false }, 'Use precise location'],
  ])('%s leads to the system settings', async (_name, location, buttonName) => {
    const { services } = await renderBoard({ location });
    const openSettings = jest.spyOn(services.links, 'openSettings');

    await pressControl('button', buttonName);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('without a fix, the skeleton gives way to a message after 10 s', async () => {
    await renderBoard({ location: { point: null } });
    expect(screen.getByRole('progressbar', { name: 'Finding your location' })).toBeOnTheScreen();

    await advanceTime(10 * SECOND_MS);
    expect(getHeading('Can’t find your location')).toBeOnTheScreen();
  });

  test('an old fix keeps the board and says so', async () => {
    await renderBoard({ location: { fixAgeMs: 6 * MINUTE_MS } });

    await advanceTime(10 * SECOND_MS);

    expect(screen.getByText(/Your location is out of date/)).toBeOnTheScreen();
    expect(getStopNames()).toHaveLength(4);
  });

  test('outside the region, nothing is requested and a manual point is offered', async () => {
    const app = await renderBoard({ location: { point: { lat: 43.04, lon: -87.91 } } });

    expect(screen.getByRole('button', { name: 'Choose on the map' })).toBeOnTheScreen();
    expect(getDepartureRequests(app)).toEqual([]);
  });

  test('with no close stop, Nearby shows farther ones and points to Metra', async () => {
    await renderBoard({ location: { point: getPointNorthOfRider(2150) } });
    expect(getStopNames()).toEqual([
      'No bus or L stop is close',
      'Farther away',
      'Sheridan',
      'Belmont & Halsted',
    ]);

    await pressControl('button', 'See Metra');
    expect(getStopNames('metra')).toEqual(['Farther away', 'Ravenswood']);
  });

  test('a manual point survives a restart, until "Use my location"', async () => {
    await restartApp(await renderBoard({ actions: [manualPointChosen(STOPS.fullerton)] }));
    expect(getStopNames()).toEqual(['Fullerton']);

    await pressControl('button', 'Use my location');
    expect(getStopNames()).toHaveLength(4);
  });
});

describe('search', () => {
  test('a result opens Stop Detail', async () => {
    await renderBoard();
    await pressControl('button', 'Search stops');

    await searchFor('north and clybourn');
    await pressControl('button', /^North\/Clybourn/);

    expect(getHeading('North/Clybourn')).toBeOnTheScreen();
  });

  test('no match says what to try', async () => {
    await renderBoard();
    await pressControl('button', 'Search stops');

    await searchFor('zzz');

    expect(getHeading('No stops found')).toBeOnTheScreen();
  });
});
