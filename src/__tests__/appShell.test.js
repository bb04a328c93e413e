import { fireEvent, screen } from '@testing-library/react-native';
import { flushEffects, openLink, renderApp, restartApp } from './support/renderApp.js';
import { STOPS } from './support/testNetwork.js';

const STOP_LINK = `catch312://stop/${STOPS.fullerton.id}`;

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushEffects();
}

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

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });

  test('a link to a tab closes the screens above the tabs', async () => {
    const app = await launchWithLink(STOP_LINK);

    await openLink(app, 'catch312://favorites');

    expect(screen.getByRole('tab', { name: 'Favorites', selected: true })).toBeOnTheScreen();
    expect(screen.queryByText('Fullerton', { includeHiddenElements: true })).toBeNull();
  });

  test('query parameters of a link do not reach the screen', async () => {
    await launchWithLink(`${STOP_LINK}?connection=broken`);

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

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });

  test('a failed start offers a retry that brings the app back', async () => {
    await restartApp(await renderApp(), (services) => {
      jest.spyOn(services.appShell, 'loadFonts').mockRejectedValueOnce(new Error('read failed'));
    });
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });
});
