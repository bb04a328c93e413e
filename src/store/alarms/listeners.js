import { BOARD_REFRESH_MS } from '../../config/constants.js';
import { listAllDepartures } from '../../domain/departures.js';
import { getRefreshDelayMs } from '../../utils/backoff.js';
import { selectAlerts } from '../alerts/alertsSlice.js';
import {
  appBackgrounded,
  appForegrounded,
  clockTicked,
  selectIsForeground,
  selectIsOnline,
  selectNow,
  storeOpened,
} from '../appSlice.js';
import { getDepartures } from '../boards/departuresApi.js';
import { selectFavorites } from '../favorites/favoritesSlice.js';
import { selectIsPremiumNow } from '../premium/entitlementSlice.js';
import { selectLatestTrip } from '../trip/tripSlice.js';
import {
  departuresObserved,
  refreshAlarmLookups,
  selectLookups,
  selectUpcomingOccurrences,
} from './alarmLookupsSlice.js';
import { alarmDisabled, selectAlarms } from './alarmsSlice.js';
import { syncBackgroundTask } from './backgroundRefresh.js';
import { readSystemSettings, selectCanNotify, selectDelivery } from './deliverySlice.js';
import { syncLockScreen } from './syncLockScreen.js';
import { syncNotifications } from './syncNotifications.js';
import { publishWidgets, refreshWidgets } from './widgetsSlice.js';

const selectIsStopAlertEnabled = (state) => selectDelivery(state).isStopAlertEnabled;
const selectIsLockScreenEnabled = (state) => selectDelivery(state).isLockScreenEnabled;

/** Returns a listener predicate that is true when any of the selectors' results has changed. */
const createChangePredicate =
  (...selectors) =>
  (_action, state, previousState) =>
    selectors.some((select) => select(state) !== select(previousState));

function addAlarmListeners(startListening) {
  startListening({
    matcher: getDepartures.matchFulfilled,
    effect({ payload }, { dispatch, getState, extra: { clock } }) {
      if (selectAlarms(getState()).length === 0) return;
      dispatch(departuresObserved({ departures: listAllDepartures(payload), now: clock.now() }));
    },
  });

  let nextRefreshAt = 0;
  let failureCount = 0;
  const haveLookupInputsChanged = createChangePredicate(
    selectAlarms,
    selectIsPremiumNow,
    selectIsOnline,
  );
  startListening({
    predicate: (action, state, previousState) =>
      selectIsForeground(state) &&
      selectIsOnline(state) &&
      (appForegrounded.match(action) ||
        haveLookupInputsChanged(action, state, previousState) ||
        (clockTicked.match(action) && selectNow(state) >= nextRefreshAt)),
    async effect(_action, { dispatch, extra: { clock } }) {
      const startedAt = clock.now();
      nextRefreshAt = startedAt + BOARD_REFRESH_MS;
      failureCount = (await dispatch(refreshAlarmLookups())) ? 0 : failureCount + 1;
      nextRefreshAt = startedAt + getRefreshDelayMs(BOARD_REFRESH_MS, failureCount);
    },
  });

  // An alarm that fires once switches itself off when its departure has left.
  startListening({
    actionCreator: clockTicked,
    effect({ payload: now }, { dispatch, getState }) {
      const upcomingIds = selectUpcomingOccurrences(getState(), now).map(({ alarm }) => alarm.id);
      selectAlarms(getState())
        .filter(({ id, enabled, date }) => enabled && date !== null && !upcomingIds.includes(id))
        .forEach(({ id }) => dispatch(alarmDisabled(id)));
    },
  });
}

function addDeliveryListeners(startListening) {
  startListening({
    predicate: createChangePredicate(
      selectNow,
      selectIsPremiumNow,
      selectCanNotify,
      selectAlarms,
      selectLookups,
      selectLatestTrip,
      selectAlerts,
      selectIsStopAlertEnabled,
    ),
    effect: (_action, { dispatch }) => dispatch(syncNotifications()),
  });

  startListening({
    predicate: createChangePredicate(
      selectNow,
      selectIsPremiumNow,
      selectLatestTrip,
      selectIsLockScreenEnabled,
    ),
    effect: (_action, { dispatch }) => dispatch(syncLockScreen()),
  });

  // Android's lock screen trip is a notification.
  startListening({
    predicate: createChangePredicate(selectCanNotify),
    effect: (_action, { dispatch }) => dispatch(syncLockScreen({ force: true })),
  });

  // The rider may have changed a system setting. Android also drops alarms on a force stop, and
  // makes one exact only when it is scheduled again.
  startListening({
    actionCreator: appForegrounded,
    async effect(_action, { dispatch }) {
      await dispatch(readSystemSettings());
      await Promise.all([
        dispatch(syncNotifications({ rescheduleAll: true })),
        dispatch(syncLockScreen({ force: true })),
      ]);
    },
  });

  startListening({
    actionCreator: storeOpened,
    effect(_action, { extra: { haptics, notifications } }) {
      notifications.subscribeToDeliveries(
        (channel) => channel === 'stopAlert' && haptics.playWarning(),
      );
    },
  });
}

function addWidgetListeners(startListening) {
  const haveWidgetInputsChanged = createChangePredicate(selectIsPremiumNow, selectFavorites);
  const haveTaskInputsChanged = createChangePredicate(
    selectIsPremiumNow,
    selectFavorites,
    selectAlarms,
  );

  startListening({
    predicate: (action, ...states) =>
      appForegrounded.match(action) || haveWidgetInputsChanged(action, ...states),
    effect: (_action, { dispatch }) => dispatch(refreshWidgets()),
  });

  // The widgets come into view now. The process may be suspended before a request could end.
  startListening({
    actionCreator: appBackgrounded,
    effect: (_action, { dispatch }) => dispatch(publishWidgets()),
  });

  startListening({
    predicate: (action, ...states) =>
      appForegrounded.match(action) || haveTaskInputsChanged(action, ...states),
    effect: (_action, { dispatch }) => dispatch(syncBackgroundTask()),
  });
}

export function addListeners(startListening) {
  addAlarmListeners(startListening);
  addDeliveryListeners(startListening);
  addWidgetListeners(startListening);
}
