import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  createLookup,
  lookupSchema,
  mergeDepartures,
  planDepartureRequests,
  resolveOccurrence,
} from '../../domain/alarms/alarmDepartures.js';
import { MAX_SCHEDULED_ALARMS } from '../../domain/alarms/alarmNotifications.js';
import { listOccurrences, OCCURRENCE_LIFETIME_MS } from '../../domain/alarms/alarmSchedule.js';
import { listAllDepartures } from '../../domain/departures.js';
import { fetchStopDepartures } from '../boards/departuresApi.js';
import { selectIsPremium } from '../premium/entitlementSlice.js';
import { selectAlarms } from './alarmsSlice.js';

/** The candidate departures of the alarms' occurrences, by occurrence key. */
export const alarmLookupsSlice = createSlice({
  name: 'alarmLookups',
  initialState: { byKey: {} },
  reducers: {
    lookupsFetched(state, { payload: { lookups, now } }) {
      const entries = Object.entries({ ...state.byKey, ...lookups });
      state.byKey = Object.fromEntries(
        entries.filter(([, { targetTime }]) => now < targetTime + OCCURRENCE_LIFETIME_MS),
      );
    },
    /** Any departures response moves the alarms, whichever screen or task asked for it. */
    departuresObserved(state, { payload: { departures, now } }) {
      for (const [key, lookup] of Object.entries(state.byKey)) {
        state.byKey[key] = mergeDepartures(lookup, departures, now);
      }
    },
  },
  selectors: {
    selectLookups: (state) => state.byKey,
  },
});

export const persistedAlarmLookups = {
  slice: alarmLookupsSlice,
  version: 1,
  isCache: true,
  schema: z.object({ byKey: z.record(z.string(), lookupSchema) }),
};

export const { lookupsFetched, departuresObserved } = alarmLookupsSlice.actions;

export const { selectLookups } = alarmLookupsSlice.selectors;

/** (state, now): the resolved occurrences whose departure has not left, soonest first. */
export const selectUpcomingOccurrences = createSelector(
  [selectAlarms, selectLookups, (_state, now) => now],
  (alarms, lookups, now) =>
    listOccurrences(alarms, now)
      .map((occurrence) => resolveOccurrence(occurrence, lookups))
      .filter(({ departsAt }) => departsAt > now),
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

/** (state, now): the upcoming occurrences that get a notification. */
export const selectScheduledOccurrences = (state, now) =>
  selectIsPremium(state, now)
    ? selectUpcomingOccurrences(state, now).slice(0, MAX_SCHEDULED_ALARMS)
    : [];

const fetchLookups =
  ({ startTime, stopIds, newLookups }) =>
  async (dispatch, _getState, { clock }) => {
    const entries = await dispatch(
      fetchStopDepartures(stopIds, startTime ? new Date(startTime).toISOString() : undefined),
    );
    const now = clock.now();
    const lookups = {};
    for (const occurrence of newLookups) {
      const entry = entries[occurrence.alarm.stopId];
      // An empty lookup would report that the departure is not scheduled.
      if (entry.status === 'noTimetable') continue;
      lookups[occurrence.key] = createLookup(occurrence, listAllDepartures(entry), now);
    }
    if (newLookups.length > 0) dispatch(lookupsFetched({ lookups, now }));
    return Object.keys(lookups).length === new Set(newLookups.map(({ key }) => key)).size;
  };

/** Thunk: fetches the timetables and predictions that the alarms lack. Resolves to false when any failed. */
export const refreshAlarmLookups = () => async (dispatch, getState, services) => {
  const now = services.clock.now();
  const requests = planDepartureRequests(
    selectScheduledOccurrences(getState(), now),
    selectLookups(getState()),
    now,
  );
  const results = await Promise.allSettled(
    requests.map((request) => dispatch(fetchLookups(request))),
  );
  return results.every(({ value: isComplete }) => isComplete);
};
