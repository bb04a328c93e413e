import { screen } from '@testing-library/react-native';
import { selectLatestTrip, tripStarted } from '../../store/trip/tripSlice.js';
import { openLink, renderApp } from './renderApp.js';
import { createFollowedTrip, createTripHandlers } from './tripRecords.js';

/** Renders the app on Follow Trip for createFollowedTrip(trip). Other options go to renderApp. */
export async function renderFollowTrip({ trip, handlers, actions = [], ...options } = {}) {
  const app = await renderApp({
    handlers: { ...createTripHandlers(trip), ...handlers },
    actions: [...actions, tripStarted(createFollowedTrip(trip))],
    ...options,
  });
  await openLink(app, 'catch312://trip');
  return app;
}

export const getLatestTrip = ({ store }) => selectLatestTrip(store.getState());

/** Returns the name and time of each stop that can be tapped: "Fullerton, 8:24 AM". */
export const getStopRows = () =>
  screen
    .queryAllByRole('button', { name: /^[^,]+, \d+:\d\d [AP]M/ })
    .map(({ props }) => props.accessibilityLabel.split(', ').slice(0, 2).join(', '));

export const getRequests = ({ services }, routePattern) =>
  services.api.requests.filter(({ route }) => routePattern.test(route));
