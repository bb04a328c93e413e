import { screen } from '@testing-library/react-native';
import { ROUTES } from '../navigation/routes/index.js';
import { tripStarted } from '../store/trip/tripSlice.js';
import { pressButton, pressControl } from './support/controls.js';
import { createFavoriteAction } from './support/favorites.js';
import { PREMIUM_ACTION } from './support/premium.js';
import { createAlert, createDeparture } from './support/records.js';
import { openLink, renderApp } from './support/renderApp.js';
import { createDeparturesHandler } from './support/testApi.js';
import { STOPS } from './support/testNetwork.js';
import { createFollowedTrip, createTripHandlers } from './support/tripRecords.js';

const SUBSCRIBER = [PREMIUM_ACTION];
const SUBSCRIBER_ON_TRIP = [PREMIUM_ACTION, tripStarted(createFollowedTrip())];
const THREE_FAVORITES = [STOPS.lake, STOPS.grand, STOPS.chicago].map((stop) =>
  createFavoriteAction(stop),
);

const BELMONT = /^Belmont, L station/;
const TRIP_BAR = /^Your trip, /;

/** How a rider reaches each route: from `tab` through `buttons`, or by `link`, after `actions`. */
const JOURNEYS = {
  About: { tab: 'Settings', buttons: [/^About/] },
  AlarmEditor: { actions: SUBSCRIBER, buttons: [BELMONT, 'Set an alarm'] },
  Alarms: { tab: 'Settings', buttons: [/^Alarms, Reminders/] },
  AlertDetail: { buttons: [/^22 detour/] },
  Alerts: { tab: 'Guide', buttons: [/^Service alerts/] },
  AlightingPicker: { buttons: [/^Red Line to 95th/] },
  BoardFilter: { buttons: ['Filters'] },
  Fares: { tab: 'Guide', buttons: [/^Fares/] },
  FavoriteLimit: { actions: THREE_FAVORITES, buttons: [/^Clark & Belmont/, 'Add to favorites'] },
  FavoriteOptions: { buttons: [BELMONT, 'Add to favorites'] },
  FollowTrip: { actions: SUBSCRIBER_ON_TRIP, buttons: [TRIP_BAR] },
  HolidayService: { tab: 'Guide', buttons: [/^Holiday train/] },
  HowToPay: { tab: 'Guide', buttons: [/^How to pay/] },
  Lines: { tab: 'Guide', buttons: [/^System map/, 'Lines and stations'] },
  LineStations: { tab: 'Guide', buttons: [/^System map/, 'Lines and stations', /^Red Line/] },
  LockScreen: { actions: SUBSCRIBER_ON_TRIP, buttons: [TRIP_BAR, /^Lock screen/] },
  OfflineSchedule: { actions: SUBSCRIBER, tab: 'Settings', buttons: [/^Offline L schedule/] },
  Onboarding: { tab: 'Guide', buttons: [/^Tutorials/, 'Replay the welcome tour'] },
  PointPicker: { buttons: ['Search stops', /^Change starting point/, 'Choose on the map'] },
  Premium: { tab: 'Settings', buttons: [/^Get Premium/] },
  Privacy: { tab: 'Settings', buttons: [/^Privacy/] },
  RecoveryCodeEntry: { tab: 'Settings', buttons: [/^Get Premium/, /^Enter a recovery code/] },
  Search: { buttons: ['Search stops'] },
  SharedTrip: { link: 'catch312://share/7K2M9XQ4' },
  SharedTripEntry: { tab: 'Settings', buttons: [/^Follow a shared trip/] },
  StopAlert: { actions: SUBSCRIBER_ON_TRIP, buttons: [TRIP_BAR, /^Stop alert/] },
  StopDetail: { buttons: [BELMONT] },
  Symbols: { tab: 'Guide', buttons: [/^Symbols/] },
  SystemMap: { tab: 'Guide', buttons: [/^System map/] },
  Tutorial: { tab: 'Guide', buttons: [/^Tutorials/, /^Following a trip/] },
  Tutorials: { tab: 'Guide', buttons: [/^Tutorials/] },
  WidgetHelp: { tab: 'Settings', buttons: [/^Widgets/] },
};

const HANDLERS = {
  ...createTripHandlers(),
  'GET /v1/departures': createDeparturesHandler([createDeparture({ sequence: 2 })]),
  'GET /v1/alerts': () => ({ alerts: [createAlert()] }),
};

test.each(ROUTES)('a rider can reach $name, and it renders', async ({ name, getComponent }) => {
  const { actions, link, tab, buttons = [] } = JOURNEYS[name];
  const app = await renderApp({ handlers: HANDLERS, actions });

  if (link) await openLink(app, link);
  if (tab) await pressControl('tab', tab);
  for (const button of buttons) await pressButton(button);

  expect(screen.UNSAFE_getByType(getComponent()).props.route.name).toBe(name);
});
