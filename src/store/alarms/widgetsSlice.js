import { createSlice } from '@reduxjs/toolkit';
import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../../config/constants.js';
import { WINDOW_MS } from '../../domain/departures.js';
import { buildWidgetTimeline, getWidgetFavorites } from '../../domain/widgets/widgetTimeline.js';
import { departureSchema, fetchStopDepartures } from '../boards/departuresApi.js';
import {
  refreshDepartures,
  selectEntriesByStopId,
  selectStopDepartures,
} from '../boards/departuresSlice.js';
import { selectFavorites } from '../favorites/favoritesSlice.js';
import { selectIsPremium } from '../premium/entitlementSlice.js';
import { getStopCatalog } from '../stopCatalog.js';

/** An iOS widget cannot fetch, and may wait hours for the app to run, so it gets this many windows. */
const WINDOW_COUNT = 6;
const TIMETABLE_MAX_AGE_MS = 2 * HOUR_MS;
const PREDICTIONS_MAX_AGE_MS = MINUTE_MS / 2;

export const widgetsSlice = createSlice({
  name: 'widgets',
  initialState: { timetablesByStopId: {} },
  reducers: {
    widgetTimetablesFetched: (_state, { payload: timetablesByStopId }) => ({ timetablesByStopId }),
  },
  selectors: {
    selectWidgetTimetables: (state) => state.timetablesByStopId,
  },
});

export const persistedWidgets = {
  slice: widgetsSlice,
  version: 1,
  isCache: true,
  schema: z.object({
    timetablesByStopId: z.record(
      z.string(),
      z.object({
        departures: z.array(departureSchema),
        fetchedAt: z.number(),
        coveredUntil: z.number(),
      }),
    ),
  }),
};

const { widgetTimetablesFetched } = widgetsSlice.actions;

const { selectWidgetTimetables } = widgetsSlice.selectors;

/** The stored part of buildWidgetTimeline's input. */
export const selectWidgetData = (state) => ({
  favorites: selectFavorites(state),
  entriesByStopId: selectEntriesByStopId(state),
  timetablesByStopId: selectWidgetTimetables(state),
});

const fetchTimetables = (stopIds, now) => async (dispatch) => {
  const startTimes = Array.from({ length: WINDOW_COUNT }, (_, index) =>
    new Date(now + index * WINDOW_MS).toISOString(),
  );
  const windows = await Promise.all(
    startTimes.map((startTime) => dispatch(fetchStopDepartures(stopIds, startTime))),
  );
  const entries = stopIds.flatMap((stopId) => {
    // The windows beyond a timetable's end are unknown, not empty.
    const knownWindows = windows
      .map((window) => window[stopId])
      .filter(({ status }) => status !== 'noTimetable');
    if (knownWindows.length === 0) return [];
    // A departure on the boundary is in two windows.
    const departuresByKey = new Map(
      knownWindows
        .flatMap(({ departures }) => departures)
        .map((departure) => [departure.tripId + departure.scheduledAt, departure]),
    );
    const timetable = {
      departures: [...departuresByKey.values()],
      fetchedAt: now,
      coveredUntil: now + knownWindows.length * WINDOW_MS,
    };
    return [[stopId, timetable]];
  });
  dispatch(widgetTimetablesFetched(Object.fromEntries(entries)));
};

/** Thunk: hands the widgets their timeline from the stored data. */
export const publishWidgets = () => (_dispatch, getState, services) => {
  const state = getState();
  const now = services.clock.now();
  const data = {
    ...selectWidgetData(state),
    isPremium: selectIsPremium(state, now),
    catalog: getStopCatalog(services),
  };
  return services.widgets.publish(buildWidgetTimeline(data, now));
};

const fetchWidgetData = () => async (dispatch, getState, services) => {
  const state = getState();
  const now = services.clock.now();
  if (!selectIsPremium(state, now)) return;
  const favorites = getWidgetFavorites(selectFavorites(state), getStopCatalog(services));
  const stopIds = [...new Set(favorites.map(({ stopId }) => stopId))];
  const isOlderThan = (data, maxAgeMs) => !data || now - data.fetchedAt > maxAgeMs;

  if (
    stopIds.some((stopId) =>
      isOlderThan(selectWidgetTimetables(state)[stopId], TIMETABLE_MAX_AGE_MS),
    )
  ) {
    await dispatch(fetchTimetables(stopIds, now));
  } else if (
    stopIds.some((stopId) =>
      isOlderThan(selectStopDepartures(state, stopId), PREDICTIONS_MAX_AGE_MS),
    )
  ) {
    await dispatch(refreshDepartures(stopIds));
  }
};

/** Thunk: fetches what the widgets lack and publishes it. After a failure they show the stored data and its age. */
export const refreshWidgets = () => async (dispatch) => {
  await Promise.allSettled([dispatch(fetchWidgetData())]);
  await dispatch(publishWidgets());
};
