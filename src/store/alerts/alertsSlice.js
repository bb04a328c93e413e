import { createSelector, createSlice, lruMemoize } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import {
  indexDisruptionsByRouteId,
  indexOutagesByStopId,
  isAlertActive,
  reconcileAlerts,
} from '../../domain/alerts/alerts.js';
import { api, fetchQuery } from '../api.js';
import { selectNow } from '../appSlice.js';
import { createLenientArraySchema } from '../schemas.js';

const timeSchema = z.iso.datetime({ offset: true });

const alertsSchema = createLenientArraySchema(
  z.object({
    id: z.string(),
    effect: z.enum(['delay', 'detour', 'elevator_outage', 'other']).catch('other'),
    header: z.string(),
    body: z.string(),
    routeIds: z.array(z.string()),
    stopIds: z.array(z.string()),
    activeFrom: timeSchema,
    activeTo: timeSchema.nullable().default(null),
    modes: z.array(z.enum(['bus', 'rail', 'commuter'])).nullish(),
    url: z
      .url({ protocol: /^https?$/ })
      .nullish()
      .catch(null),
  }),
);

/** Each agency's feed is "live", "stale", "unavailable" (never read) or "unconfigured". */
const feedStatusesSchema = z.record(z.string(), z.string()).catch({});

const { getAlerts } = api.injectEndpoints({
  endpoints: (build) => ({
    getAlerts: build.query({
      query: () => ({ url: '/v1/alerts' }),
      responseSchema: z.object({ alerts: alertsSchema, feedStatuses: feedStatusesSchema }),
    }),
  }),
}).endpoints;

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState: { items: [], feedStatuses: {}, fetchedAt: null, responseCount: 0 },
  reducers: {
    alertsReceived: (state, { payload: { alerts, feedStatuses = {}, fetchedAt } }) => ({
      items: alerts,
      feedStatuses,
      fetchedAt,
      responseCount: state.responseCount + 1,
    }),
  },
  selectors: {
    /** The last response, which can hold alerts that have since ended. */
    selectAlerts: (state) => state.items,
    selectAlertFeedStatuses: (state) => state.feedStatuses,
    selectAlertResponseCount: (state) => state.responseCount,
    selectAlertsFetchedAt: (state) => state.fetchedAt,
  },
});

export const persistedAlerts = {
  slice: alertsSlice,
  version: 1,
  schema: z.object({ items: alertsSchema, fetchedAt: z.number().nullable() }),
  isCache: true,
};

export const { alertsReceived } = alertsSlice.actions;
export const {
  selectAlerts,
  selectAlertFeedStatuses,
  selectAlertResponseCount,
  selectAlertsFetchedAt,
} = alertsSlice.selectors;

/** Keeps its identity across clock ticks and polls until the set of alerts changes. */
export const selectActiveAlerts = createSelector(
  [selectAlerts, selectNow],
  (alerts, now) => alerts.filter((alert) => isAlertActive(alert, now)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectElevatorOutages = createSelector([selectActiveAlerts], indexOutagesByStopId);

export const selectRouteDisruptions = createSelector(
  [selectActiveAlerts],
  indexDisruptionsByRouteId,
);

/** Thunk: fetches the alerts, unless the stored ones are younger than maxAgeMs. Rejects on failure. */
export const refreshAlerts =
  ({ maxAgeMs = 0 } = {}) =>
  async (dispatch, getState, { clock }) => {
    const ageMs = clock.now() - (selectAlertsFetchedAt(getState()) ?? -Infinity);
    if (ageMs >= 0 && ageMs < maxAgeMs) return;
    const response = await dispatch(fetchQuery(getAlerts));
    const storedAlerts = selectAlerts(getState());
    const alerts = copyWithStructuralSharing(storedAlerts, reconcileAlerts(storedAlerts, response));
    dispatch(
      alertsReceived({ alerts, feedStatuses: response.feedStatuses, fetchedAt: clock.now() }),
    );
  };
