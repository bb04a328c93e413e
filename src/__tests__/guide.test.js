import { act, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../config/constants.js';
import { TUTORIAL_PAGES } from '../data/guide/tutorials.js';
import { pressControl } from './support/controls.js';
import { createDeparture, getTimeAfterStart } from './support/records.js';
import { advanceTime, disconnectNetwork, renderApp } from './support/renderApp.js';
import { createDeparturesHandler } from './support/testApi.js';
import { getPointNorthOfRider } from './support/testNetwork.js';

async function openGuidePage(name, options) {
  const app = await renderApp(options);
  await pressControl('tab', 'Guide');
  await pressControl('button', name);
  return app;
}

describe('offline', () => {
  test.each([
    [/^Fares/, 'Prices checked on November 25, 2026.'],
    [/^How to pay/, 'Tap to ride'],
    [/^Symbols/, 'Not tracked'],
    [/^Holiday train and bus/, 'Days on a Sunday schedule'],
  ])('%s opens and does not ask for a connection', async (name, expectedText) => {
    await openGuidePage(name, { prepare: disconnectNetwork });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/needs a connection/)).toBeNull();
  });

  test('each tutorial opens with a picture and leads to the next', async () => {
    await openGuidePage(/^Tutorials/, { prepare: disconnectNetwork });

    for (const [index, { title }] of TUTORIAL_PAGES.entries()) {
      await pressControl('button', index === 0 ? new RegExp(`^${title}`) : `Next: ${title}`);
      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
      expect(screen.getAllByRole('img')).not.toHaveLength(0);
    }
  });
});

test.each([1, 2])(
  'a fare row is spoken with its column names at font scale %s',
  async (fontScale) => {
    await openGuidePage(/^Fares/, {
      prepare: (services) => services.display.state.set({ fontScale }),
    });

    await pressControl('radio', 'Metra');

    expect(
      screen.getByLabelText('One-Way, Zone 1–2 $3.75, Zone 3 $5.50, Zone 4 $6.75'),
    ).toBeOnTheScreen();
  },
);

test('the times in a tutorial’s picture are not buttons', async () => {
  await openGuidePage(/^Tutorials/);

  await pressControl('button', /^Reading the board/);

  expect(
    screen.queryByRole('button', { name: /^Red Line to Howard/, includeHiddenElements: true }),
  ).toBeNull();
});

test('a phone number in the guide starts a call', async () => {
  const { services } = await openGuidePage(/^Fares/);
  await pressControl('radio', 'Savings');

  await pressControl('link', '312-836-7000');

  expect(services.links.state.get().openedUrls).toEqual(['tel:3128367000']);
});

test('a link that the device cannot open is reported', async () => {
  const { services } = await openGuidePage(/^Fares/);
  services.links.openUrl = () => Promise.reject(new Error('No app handles tel:'));
  await pressControl('radio', 'Savings');

  await pressControl('link', '312-836-7000');

  expect(screen.getByText('No app on this device can open that link.')).toBeOnTheScreen();
});

describe('holiday service', () => {
  const departure = createDeparture();
  const createHandlers = (metersNorth) => ({
    'GET /v1/departures': createDeparturesHandler([departure]),
    'GET /v1/holiday-vehicles': () => ({
      vehicles: [
        {
          ...getPointNorthOfRider(metersNorth),
          vehicleId: '1225',
          tripId: departure.tripId,
          bearing: null,
          updatedAt: getTimeAfterStart(0),
          kind: 'train',
          routeId: 'cta:Red',
          headsign: '95th/Dan Ryan',
        },
      ],
    }),
  });

  test('before the season, it gives the first day', async () => {
    jest.setSystemTime(Date.parse('2026-11-10T18:00:00Z'));

    await openGuidePage(/^Holiday train and bus/);

    expect(screen.getByText('Starts Tue, Nov 24')).toBeOnTheScreen();
    expect(screen.getByText('2026 schedule')).toBeOnTheScreen();
  });

  test('after the season, it says when to look again and labels the schedule as past', async () => {
    await openGuidePage(/^Holiday train and bus/);

    expect(screen.getByText('Look again in November 2027')).toBeOnTheScreen();
    expect(screen.getByText('Past schedule, 2026')).toBeOnTheScreen();
  });

  test('the bus schedule is labelled as past on the train’s last day', async () => {
    jest.setSystemTime(Date.parse('2026-12-22T18:00:00Z'));
    await openGuidePage(/^Holiday train and bus/);

    await pressControl('radio', 'Holiday Bus');

    expect(screen.getByText('Past schedule, 2026')).toBeOnTheScreen();
  });

  test('in season and offline, the live map says that it needs a connection', async () => {
    jest.setSystemTime(Date.parse('2026-12-15T21:00:00Z'));

    await openGuidePage(/^Holiday train and bus/, { prepare: disconnectNetwork });

    expect(screen.getByText(/The live map needs a connection/)).toBeOnTheScreen();
  });

  test('a running train is on the live map', async () => {
    await openGuidePage(/Running now on the Red Line/, { handlers: createHandlers(5000) });

    const marker = screen.getByTestId('map-marker', { includeHiddenElements: true });
    expect(marker.props.point).toMatchObject(getPointNorthOfRider(5000));
    expect(screen.getByText('Holiday Train to 95th/Dan Ryan')).toBeOnTheScreen();
  });

  test('its departure is marked on the board', async () => {
    await renderApp({ handlers: createHandlers(5000) });

    expect(
      screen.getByRole('button', { name: /^Red Line to 95th.*holiday train$/ }),
    ).toBeOnTheScreen();
  });

  test('Nearby shows a card for a train within a mile', async () => {
    await renderApp({ handlers: createHandlers(800) });

    expect(screen.getByText('0.5 mi away on the Red Line')).toBeOnTheScreen();
  });

  test('Nearby shows no card for a train beyond a mile', async () => {
    await renderApp({ handlers: createHandlers(1700) });

    expect(screen.queryByText(/is close by/)).toBeNull();
  });

  test('the card goes when the position cannot be refreshed', async () => {
    const { services } = await renderApp({ handlers: createHandlers(800) });

    act(() => disconnectNetwork(services));
    await advanceTime(6 * MINUTE_MS);

    expect(screen.queryByText(/is close by/)).toBeNull();
  });
});
