import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getStopCatalog } from '../store/stopCatalog.js';
import { pressControl } from './support/controls.js';
import { openLink, renderApp, restartApp } from './support/renderApp.js';
import { STOPS } from './support/testNetwork.js';

const STOP_LINK = `catch312://stop/${STOPS.fullerton.id}`;

afterEach(() => jest.restoreAllMocks());

describe('links', () => {
  const launchWithLink = (url) =>
    renderApp({ prepare: (services) => services.links.state.set({ incomingLink: { url } }) });

  test('a link that launches the app opens its screen', async () => {
    await launchWithLink(STOP_LINK);

    expect(screen.getByRole('heading', { name: 'Fullerton' })).toBeOnTheScreen();
  });

  test('Back from a link that launched the app leads to Nearby', async () => {
    await launchWithLink(STOP_LINK);

    await pressControl('button', 'Back');

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });

  test('a link to a tab closes the screens above the tabs', async () => {
    const app = await launchWithLink(STOP_LINK);

    await openLink(app, 'catch312://favorites');

    expect(screen.getByRole('tab', { name: 'Favorites', selected: true })).toBeOnTheScreen();
    expect(screen.queryByText('Fullerton', { includeHiddenElements: true })).toBeNull();
  });

  test('a link closes an open sheet', async () => {
    const app = await renderApp();
    await pressControl('button', 'Filters');

    await openLink(app, STOP_LINK);

    expect(screen.queryByText('Sort and filter', { includeHiddenElements: true })).toBeNull();
  });

  test('a link without parameters returns to its open screen', async () => {
    const app = await launchWithLink('catch312://alerts');
    await openLink(app, STOP_LINK);

    await openLink(app, 'catch312://alerts');
    await pressControl('button', 'Back');

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });

  test('query parameters of a link do not reach the screen', async () => {
    await launchWithLink(`${STOP_LINK}?transfer=broken`);

    expect(screen.getByRole('heading', { name: 'Fullerton' })).toBeOnTheScreen();
  });

  test.each(['catch312://unknown', 'catch312://stop/%E0%A4%A', 'https://example.com/stop/1'])(
    'the unusable link %s leaves Nearby open',
    async (url) => {
      await launchWithLink(url);

      expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
    },
  );
});

describe('controls and sheets', () => {
  test('a double tap opens a screen once', async () => {
    await renderApp();
    const heading = screen.getByRole('button', { name: /^Belmont, L station/ });

    await act(async () => {
      fireEvent.press(heading);
      fireEvent.press(heading);
    });
    await pressControl('button', 'Back');

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });

  test('an opened sheet moves the screen reader to its title', async () => {
    const { services } = await renderApp();
    await pressControl('button', 'Filters');

    act(() => screen.UNSAFE_getByType(BottomSheet.type).props.onChange(0));

    expect(services.screenReader.state.get().focusedView.props).toMatchObject({ role: 'heading' });
  });

  test('the screen under a sheet is hidden from the screen reader', async () => {
    await renderApp();

    await pressControl('button', 'Filters');

    expect(screen.queryByRole('heading', { name: 'Nearby' })).toBeNull();
  });
});

describe('recovery', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));

  test('a render error offers a retry that brings the app back', async () => {
    let stopListSpy;
    await renderApp({
      prepare(services) {
        stopListSpy = jest.spyOn(services.bundledData, 'loadStopList').mockReturnValue(null);
      },
    });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    stopListSpy.mockRestore();

    await pressControl('button', 'Try again');

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });

  test('a retry does not reopen a launch link whose screen fails', async () => {
    await renderApp({
      prepare(services) {
        // As on a phone, every subscription receives the launch URL.
        services.links.subscribe = (listener) => {
          listener(STOP_LINK);
          return () => {};
        };
        const catalog = getStopCatalog(services);
        const { getStop } = catalog;
        catalog.getStop = (stopId) => (stopId === STOPS.fullerton.id ? {} : getStop(stopId));
      },
    });

    await pressControl('button', 'Try again');

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });

  test('a failed start offers a retry that brings the app back', async () => {
    await restartApp(await renderApp(), (services) => {
      jest.spyOn(services.appShell, 'loadFonts').mockRejectedValueOnce(new Error('read failed'));
    });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressControl('button', 'Try again');

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });
});
