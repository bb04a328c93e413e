import { alarmSaved } from '../alarms/alarmsSlice.js';
import { appForegrounded, screenViewed } from '../appSlice.js';
import { favoriteAdded } from '../favorites/favoritesSlice.js';
import { shareCreated } from '../trip/shareSlice.js';
import { tripStarted } from '../trip/tripSlice.js';
import { subscriptionRestored, subscriptionStarted } from './billingThunks.js';

const matchScreen = (routeName) => (action) =>
  screenViewed.match(action) && action.payload === routeName;

/** Every event that is counted, with the matcher of its action. The server accepts no other name. */
export const TELEMETRY_EVENTS = {
  app_opened: appForegrounded.match,
  nearby_viewed: matchScreen('Nearby'),
  metra_viewed: matchScreen('Metra'),
  favorites_viewed: matchScreen('Favorites'),
  guide_viewed: matchScreen('Guide'),
  settings_viewed: matchScreen('Settings'),
  search_viewed: matchScreen('Search'),
  stop_detail_viewed: matchScreen('StopDetail'),
  alert_viewed: matchScreen('AlertDetail'),
  system_map_viewed: matchScreen('SystemMap'),
  alarms_viewed: matchScreen('Alarms'),
  shared_trip_viewed: matchScreen('SharedTrip'),
  premium_viewed: matchScreen('Premium'),
  trip_started: tripStarted.match,
  trip_shared: shareCreated.match,
  favorite_added: favoriteAdded.match,
  alarm_saved: alarmSaved.match,
  subscription_started: subscriptionStarted.match,
  subscription_restored: subscriptionRestored.match,
};
