import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { MINUTE_MS, SECOND_MS } from '../config/constants.js';
import { fetchStopDepartures } from '../store/boards/departuresApi.js';
import {
  DEPARTURES_ROUTE,
  getBoardLabels,
  getDepartureRequests,
  getStopNames,
  NEARBY_DEPARTURES,
  renderBoard,
} from './support/boardApp.js';
import { pressControl } from './support/controls.js';
import { createDeparture } from './support/records.js';
import { advanceTime, restartApp, setFakeState } from './support/renderApp.js';
import { createTrain } from './support/stopBoards.js';
import {
  createDeparturesHandler,
  createFailingHandler,
  createHttpError,
} from './support/testApi.js';
import { STOPS } from './support/testNetwork.js';

const HOWARD_LABEL = 'Red Line to Howard, 12 minutes, live, comfortable';

const createFeedStatuses = (cta) => ({
  feedStatuses: { cta, metra: { status: 'live', hasTimetable: true } },
});

function setDeparturesHandler({ services }, handler) {
  services.api.handlers[DEPARTURES_ROUTE] = handler;
}

describe('refresh', () => {
  test('runs every 30 s', async () => {
    const app = await renderBoard();

    await advanceTime(MINUTE_MS);

    expect(getDepartureRequests(app)).toHaveLength(3);
  });

  test.each([
    ['in the background', (app) => setFakeState(app, 'lifecycle', { isForeground: false })],
    ['on another tab', () => pressControl('tab', 'Settings')],
  ])('pauses %s', async (_name, hideBoard) => {
    const app = await renderBoard();

    await hideBoard(app);
    await advanceTime(MINUTE_MS);

    expect(getDepartureRequests(app)).toHaveLength(1);
  });

  test('a pull shows new times at once', async () => {
    const app = await renderBoard({ departures: [] });
    setDeparturesHandler(app, createDeparturesHandler(NEARBY_DEPARTURES));

    await act(() => screen.getByTestId('nearby-board').props.refreshControl.props.onRefresh());

    expect(getBoardLabels()).toContain(HOWARD_LABEL);
  });

  test.each([
    [429, /The service is busy/],
    [503, /Can’t update times/],
  ])('a %d shows a message and backs off 30, 60 and 120 s', async (status, message) => {
    const requestTimes = [];
    const failRequest = () => {
      requestTimes.push(Date.now());
      throw createHttpError(status);
    };
    await renderBoard({ handlers: { [DEPARTURES_ROUTE]: failRequest } });

    await advanceTime(215 * SECOND_MS);

    expect(
      requestTimes.slice(1).map((time, index) => (time - requestTimes[index]) / SECOND_MS),
    ).toEqual([30, 60, 120]);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('Retry recovers from a failure', async () => {
    const app = await renderBoard({ handlers: { [DEPARTURES_ROUTE]: createFailingHandler(500) } });
    setDeparturesHandler(app, createDeparturesHandler(NEARBY_DEPARTURES));

    await pressControl('button', 'Retry');

    expect(getBoardLabels()).toContain(HOWARD_LABEL);
    expect(screen.queryByText(/Can’t update times/)).toBeNull();
  });

  test.each([
    ['an HTML page', () => '<html>Sign in to Wi-Fi</html>'],
    ['a damaged record', createDeparturesHandler([createDeparture({ scheduledAt: 'soon' })])],
    [
      'a missing timetable',
      createDeparturesHandler(
        [],
        createFeedStatuses({ status: 'unavailable', hasTimetable: false }),
      ),
    ],
  ])('%s does not erase the board', async (_name, handler) => {
    const app = await renderBoard();
    setDeparturesHandler(app, handler);

    await advanceTime(30 * SECOND_MS);

    expect(getBoardLabels()).toContain('Red Line to Howard, 11 minutes, live, comfortable');
  });

  test('the list keeps its order until the finger lifts', async () => {
    const app = await renderBoard();
    await advanceTime(25 * SECOND_MS);
    setDeparturesHandler(app, createDeparturesHandler(NEARBY_DEPARTURES.slice(1)));

    fireEvent(screen.getByTestId('nearby-board'), 'touchStart');
    await advanceTime(5 * SECOND_MS);
    expect(getStopNames()[0]).toBe('Clark & Belmont');

    fireEvent(screen.getByTestId('nearby-board'), 'touchEnd');
    expect(getStopNames().at(-1)).toBe('Clark & Belmont');
  });

  test('more than 40 stops are requested in sorted batches', async () => {
    const app = await renderBoard({ location: { permission: 'denied' } });
    const stopIds = Array.from({ length: 45 }, (_, index) => `cta:${199 - index}`);

    await act(() => app.store.dispatch(fetchStopDepartures(stopIds)));

    const sortedIds = [...stopIds].reverse();
    expect(getDepartureRequests(app).map(({ params }) => params.stopIds.split(','))).toEqual([
      sortedIds.slice(0, 40),
      sortedIds.slice(40),
    ]);
  });
});

describe('states', () => {
  test('offline, the last times stay with their stamp and are greyed after 2 minutes', async () => {
    const app = await renderBoard();

    await setFakeState(app, 'network', { isOnline: false });
    await advanceTime(3 * MINUTE_MS);

    expect(screen.getByText(/^Last updated 8:12/)).toBeOnTheScreen();
    expect(getBoardLabels()).toContain('Red Line to Howard, 9 minutes, out of date, comfortable');
  });

  test.each([
    ['live', /^Live as of 8:12/],
    ['unavailable', /^Updated 8:12/],
  ])('with the feed %s, the header matches %s', async (status, expectedText) => {
    await renderBoard({ bodyFields: createFeedStatuses({ status, hasTimetable: true }) });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('a cold start paints the saved board before any fix or response', async () => {
    const app = await renderBoard();

    await restartApp(app, (services) => {
      services.location.state.set({ point: null });
      services.api.handlers[DEPARTURES_ROUTE] = () => new Promise(() => {});
    });

    expect(getBoardLabels()).toContain(HOWARD_LABEL);
  });

  test('a stop without departures moves to the bottom and names its next one', async () => {
    await renderBoard({
      departures: NEARBY_DEPARTURES.slice(1),
      bodyFields: {
        nextDepartures: [
          createDeparture({
            stopId: STOPS.clarkBus.id,
            routeId: 'cta:22',
            headsign: 'Harrison',
            inMinutes: 72,
          }),
        ],
      },
    });

    expect(getStopNames().at(-1)).toBe('Clark & Belmont');
    expect(screen.getByText('No departures in the next 60 min')).toBeOnTheScreen();
    expect(screen.getByText('Next: 22 to Harrison at 9:24 AM')).toBeOnTheScreen();
  });

  test('a missing timetable says that times are unavailable, not that there are none', async () => {
    await renderBoard({
      departures: [],
      bodyFields: createFeedStatuses({ status: 'unavailable', hasTimetable: false }),
    });

    expect(screen.getAllByText('Times are unavailable')).toHaveLength(4);
    expect(screen.queryByText(/No departures/)).toBeNull();
  });

  test('a feed outage shows only on its agency’s board', async () => {
    await renderBoard({
      bodyFields: createFeedStatuses({ status: 'unavailable', hasTimetable: true }),
    });
    expect(screen.getByText(/Live times unavailable/)).toBeOnTheScreen();

    await pressControl('tab', 'Metra');
    expect(screen.queryByText(/Live times unavailable/)).toBeNull();
  });

  test('Metra has its own stations, with one row a train', async () => {
    await renderBoard({
      departures: [
        createTrain({ inMinutes: 20 }),
        createTrain({ inMinutes: 30, trainNumber: '315', express: true }),
      ],
    });

    await pressControl('tab', 'Metra');

    expect(getBoardLabels('metra')).toEqual([
      'Ravenswood, Zone 2, Step-free, 12 min walk',
      'Metra UP-N to Kenosha, 8:32 AM, 20 minutes, live, comfortable',
      'Metra UP-N to Kenosha, 8:42 AM, 30 minutes, live, comfortable',
    ]);
    expect(screen.getByText('Train 315 · Express')).toBeOnTheScreen();
  });

  test('a Metra line whose trains are all too late adds one from the following hour', async () => {
    const serveTrains = (...minutesList) =>
      createDeparturesHandler(minutesList.map((inMinutes) => createTrain({ inMinutes })));
    const handler = (request) =>
      (request.params.startTime ? serveTrains(70, 100) : serveTrains(3, 8))(request);
    await renderBoard({ handlers: { [DEPARTURES_ROUTE]: handler } });

    await pressControl('tab', 'Metra');

    expect(getBoardLabels('metra').slice(1)).toEqual([
      'Metra UP-N to Kenosha, 8:20 AM, 8 minutes, live, too late',
      'Metra UP-N to Kenosha, 9:22 AM, live, comfortable',
    ]);
  });
});

describe('filters and settings', () => {
  test('the sheet filters by route, and the filter shows on the board', async () => {
    await renderBoard();

    await pressControl('button', 'Filters');
    await pressControl('checkbox', '77 bus');
    await pressControl('button', 'Done');

    expect(getStopNames()).toEqual(['Belmont & Halsted']);
    expect(screen.getByRole('checkbox', { name: 'Only 77', checked: true })).toBeOnTheScreen();
  });

  test('a list that a filter emptied offers to clear it', async () => {
    await renderBoard({ departures: [createDeparture({ inMinutes: 1 })] });
    await pressControl('checkbox', 'Catchable only');

    await pressControl('button', 'Clear filters');

    expect(getBoardLabels()).toContain('Red Line to 95th/Dan Ryan, 1 minute, live, too late');
  });

  test('a restart keeps the sort and the step-free filter, and no other filter', async () => {
    const app = await renderBoard();
    await pressControl('button', /^Sorted by distance/);
    await pressControl('checkbox', 'Step-free only');
    await pressControl('checkbox', 'L trains only');

    await restartApp(app);

    expect(getStopNames()).toEqual(['Belmont & Halsted', 'Belmont', 'Clark & Belmont']);
  });

  test('the screen reader speaks a changed tight threshold', async () => {
    await renderBoard();
    await pressControl('tab', 'Settings');

    await pressControl('button', 'Increase tight threshold');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('4 min'),
    );
  });

  test.each([
    ['radio', 'Slow', 'Sheridan, L station, Not step-free, 11 min walk'],
    ['button', 'Increase tight threshold', 'Red Line to Howard, 5 minutes, live, tight'],
  ])('the %s "%s" in Settings changes the board', async (role, name, expectedLabel) => {
    await renderBoard({ departures: [createDeparture({ headsign: 'Howard', inMinutes: 5 })] });

    await pressControl('tab', 'Settings');
    await pressControl(role, name);
    await pressControl('tab', 'Nearby');

    expect(getBoardLabels()).toContain(expectedLabel);
  });
});
