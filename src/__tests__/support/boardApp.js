import { screen, within } from '@testing-library/react-native';
import { renderApp } from './renderApp.js';
import { createDeparture } from './records.js';
import { createDeparturesHandler } from './testApi.js';
import { STOPS } from './testNetwork.js';

export const DEPARTURES_ROUTE = 'GET /v1/departures';

/** One departure at each of the four nearby stops. Sheridan's is too late for its 9-minute walk. */
export const NEARBY_DEPARTURES = [
  createDeparture({
    stopId: STOPS.clarkBus.id,
    routeId: 'cta:22',
    headsign: 'Harrison',
    inMinutes: 20,
  }),
  createDeparture({ stopId: STOPS.belmont.id, headsign: 'Howard', inMinutes: 12 }),
  createDeparture({
    stopId: STOPS.belmontBus.id,
    routeId: 'cta:77',
    headsign: 'Cumberland',
    inMinutes: 8,
  }),
  createDeparture({ stopId: STOPS.sheridan.id, inMinutes: 3 }),
];

/** Renders the app on Nearby. `location` is the initial state of the location fake. */
export const renderBoard = ({
  departures = NEARBY_DEPARTURES,
  bodyFields,
  location,
  handlers,
  prepare,
  ...options
} = {}) =>
  renderApp({
    handlers: { [DEPARTURES_ROUTE]: createDeparturesHandler(departures, bodyFields), ...handlers },
    prepare(services) {
      services.location.state.set(location);
      return prepare?.(services);
    },
    ...options,
  });

const withinBoard = (board) => within(screen.getByTestId(`${board}-board`));

/** Returns the spoken labels of a board's stop headings and time chips, in screen order. */
export const getBoardLabels = (board = 'nearby') =>
  withinBoard(board)
    .queryAllByRole('button')
    .map((button) => button.props.accessibilityLabel);

export const getStopNames = (board = 'nearby') =>
  withinBoard(board)
    .queryAllByRole('heading')
    .map((heading) => heading.children.join(''));

export const getDepartureRequests = ({ services }) =>
  services.api.requests.filter(({ route }) => route === DEPARTURES_ROUTE);
