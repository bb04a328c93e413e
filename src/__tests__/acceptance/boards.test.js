import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../config/constants.js';
import { TEXT_VARIANTS } from '../../config/theme.js';
import {
  getBoardLabels,
  getStopNames,
  NEARBY_DEPARTURES,
  renderBoard,
} from '../support/boardApp.js';
import { pressControl } from '../support/controls.js';
import { createOfflineSchedule } from '../support/offlineSchedule.js';
import { PREMIUM_ACTION } from '../support/premium.js';
import { createDeparture } from '../support/records.js';
import { advanceTime, restartApp, setFakeState } from '../support/renderApp.js';
import { STOPS } from '../support/testNetwork.js';

test('acceptance check 1: a fresh install shows departures by stop and sends only stop ids', async () => {
  const app = await renderBoard({ hasOnboarded: false, location: { permission: 'undetermined' } });
  await pressControl('button', 'Skip');
  await pressControl('button', 'Continue');

  expect(getBoardLabels()).toEqual([
    'Clark & Belmont, Southbound, 1 min walk',
    '22 bus to Harrison, 20 minutes, live, comfortable',
    'Belmont, L station, Step-free, 2 min walk',
    'Red Line to Howard, 12 minutes, live, comfortable',
    'Belmont & Halsted, Westbound, 4 min walk',
    '77 bus to Cumberland, 8 minutes, live, comfortable',
    'Sheridan, L station, Not step-free, 9 min walk',
    'Red Line to 95th/Dan Ryan, 3 minutes, live, too late',
  ]);

  // Going to the background sends the telemetry batch, so that it is inspected too.
  await advanceTime(MINUTE_MS);
  await setFakeState(app, 'lifecycle', { isForeground: false });
  const { requests } = app.services.api;
  const expectedParams = {
    'GET /v1/departures': { stopIds: 'cta:1826,cta:40080,cta:41320,cta:9293' },
    'GET /v1/alerts': {},
    'GET /v1/holiday-vehicles': {},
    'POST /v1/telemetry': {},
  };
  expect(new Set(requests.map(({ route }) => route))).toEqual(new Set(Object.keys(expectedParams)));
  for (const request of requests) {
    expect(request.params).toEqual(expectedParams[request.route]);
    expect(JSON.stringify(request)).not.toMatch(/\d\.\d|"(lat|lon)/i);
  }
});

test('acceptance check 2: a departure goes from comfortable to tight to too late', async () => {
  await renderBoard({ departures: [createDeparture({ headsign: 'Howard', inMinutes: 5 })] });
  expect(getBoardLabels()).toEqual(
    expect.arrayContaining([
      'Belmont, L station, Step-free, 2 min walk',
      'Red Line to Howard, 5 minutes, live, comfortable',
    ]),
  );

  await advanceTime(MINUTE_MS);
  expect(getBoardLabels()).toContain('Red Line to Howard, 4 minutes, live, tight');

  await advanceTime(3 * MINUTE_MS);
  expect(getBoardLabels()).toContain('Red Line to Howard, 1 minute, live, too late');
});

test('acceptance check 3: the earliest sort orders by time, and catchable only removes too-late rows', async () => {
  await renderBoard({
    departures: [...NEARBY_DEPARTURES, createDeparture({ headsign: 'Howard', inMinutes: 1 })],
  });

  await pressControl('button', 'Sorted by distance. Sort by earliest');
  expect(getStopNames()).toEqual(['Belmont', 'Sheridan', 'Belmont & Halsted', 'Clark & Belmont']);

  await pressControl('checkbox', 'Catchable only');
  expect(getBoardLabels().filter((label) => label.includes(' to '))).toEqual([
    '77 bus to Cumberland, 8 minutes, live, comfortable',
    'Red Line to Howard, 12 minutes, live, comfortable',
    '22 bus to Harrison, 20 minutes, live, comfortable',
  ]);
});

test('acceptance check 10: in airplane mode an L station shows the offline schedule, marked scheduled', async () => {
  const app = await renderBoard({
    handlers: { 'GET /v1/offline-schedule': () => createOfflineSchedule() },
    actions: [PREMIUM_ACTION],
  });
  await pressControl('tab', 'Settings');
  await pressControl('button', /^Offline L schedule/);
  await pressControl('button', 'Download');

  await restartApp(app, (services) => {
    services.network.state.set({ isOnline: false });
    jest.advanceTimersByTime(3 * MINUTE_MS);
  });
  await pressControl('button', new RegExp(`^${STOPS.belmont.name}, L station`));

  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
  expect(
    screen
      .getAllByLabelText(/^Red Line to Howard, \d+ minutes/)
      .map((chip) => chip.props.accessibilityLabel),
  ).toEqual([
    'Red Line to Howard, 5 minutes, scheduled, comfortable',
    'Red Line to Howard, 15 minutes, scheduled, comfortable',
  ]);
  expect(screen.getByText('Scheduled')).toBeOnTheScreen();
});

// Jest has no layout. e2e/boards.spec.js measures that no text overflows.
test('acceptance check 12: at the largest font no text is truncated, and each time is read with its status', async () => {
  await renderBoard({
    departures: [1, 4, 9].map((inMinutes) => createDeparture({ headsign: 'Howard', inMinutes })),
    prepare: (services) => services.display.state.set({ fontScale: 3.1 }),
  });

  expect(screen.getByText('Howard')).toHaveStyle({ fontSize: 2 * TEXT_VARIANTS.row.size });
  expect(screen.getAllByText(/./).filter(({ props }) => props.numberOfLines)).toEqual([]);
  expect(
    screen.getByRole('button', { name: 'Red Line to Howard, 1 minute, live, too late' }),
  ).toHaveTextContent('1 minToo late');
  expect(
    screen.getByRole('button', { name: 'Red Line to Howard, 4 minutes, live, tight' }),
  ).toHaveTextContent('4 minTight');
  expect(
    screen.getByRole('button', { name: 'Red Line to Howard, 9 minutes, live, comfortable' }),
  ).toHaveTextContent('9 minComfortable');
});
