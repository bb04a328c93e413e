import { useCallback, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { BOARD_REFRESH_MS } from '../../config/constants.js';
import { getScheduledEntry, isScheduleExpired } from '../../domain/boards/offlineSchedule.js';
import { isEntryStale } from '../../domain/boards/stopBoard.js';
import { WINDOW_MS } from '../../domain/departures.js';
import { selectIsOnline } from '../../store/appSlice.js';
import { fetchStopDepartures } from '../../store/boards/departuresApi.js';
import { refreshDepartures, selectEntriesByStopId } from '../../store/boards/departuresSlice.js';
import { useNow } from '../useNow.js';
import { usePolling } from '../usePolling.js';
import { useStopCatalog } from '../useStopCatalog.js';
import { useOfflineSchedule } from './useOfflineSchedule.js';

function getProblem({ isOnline, error, entries }) {
  if (!isOnline) return 'offline';
  if (error) return error.status === 429 ? 'busy' : 'failed';
  if (entries.some(({ status }) => status === 'noTimetable')) return 'noTimetable';
  return entries.some(({ status }) => status === 'scheduled') ? 'liveUnavailable' : null;
}

const hasCurrentTimes = (entry, now) =>
  Boolean(entry) && entry.status !== 'noTimetable' && !isEntryStale(entry, now);

/** Polls stopIds. A window moved by startTime is kept here, apart from the saved board. */
function useFetchedEntries(stopIds, startTime) {
  const dispatch = useDispatch();
  const savedEntries = useSelector(selectEntriesByStopId);
  const [laterEntries, setLaterEntries] = useState({});

  const load = useCallback(async () => {
    if (startTime) setLaterEntries(await dispatch(fetchStopDepartures(stopIds, startTime)));
    else await dispatch(refreshDepartures(stopIds));
  }, [dispatch, startTime, stopIds]);
  const polling = usePolling(load, { intervalMs: BOARD_REFRESH_MS, isEnabled: stopIds.length > 0 });

  return { fetchedEntries: startTime ? laterEntries : savedEntries, ...polling };
}

/**
 * Keeps the departures of requestedStopIds current while the screen is visible. When they cannot be
 * fetched, an L station without current times takes them from the offline schedule.
 *
 * Returns { entriesByStopId, connection }. connection.problem is null, 'offline', 'busy', 'failed',
 * 'noTimetable' or 'liveUnavailable'.
 */
export function useDepartures(requestedStopIds, { startTime } = {}) {
  const now = useNow();
  const catalog = useStopCatalog();
  const isOnline = useSelector(selectIsOnline);
  const stopIdsKey = [...new Set(requestedStopIds)].sort().join(',');
  const stopIds = useMemo(() => (stopIdsKey ? stopIdsKey.split(',') : []), [stopIdsKey]);
  const { fetchedEntries, error, isRefreshing, refresh } = useFetchedEntries(stopIds, startTime);

  const entries = stopIds.map((stopId) => fetchedEntries[stopId]).filter(Boolean);
  const problem = stopIds.length > 0 ? getProblem({ isOnline, error, entries }) : null;
  const isUnreachable = problem !== null && problem !== 'liveUnavailable';
  const hasLStation = stopIds.some((stopId) => catalog.getStop(stopId)?.mode === 'rail');
  const schedule = useOfflineSchedule(isUnreachable && hasLStation);

  const entriesByStopId = useMemo(() => {
    function getEntry(stopId) {
      const entry = fetchedEntries[stopId];
      if (!schedule || hasCurrentTimes(entry, now)) return entry;
      // Recent live times, even greyed, say more than an expired schedule does.
      if (isScheduleExpired(schedule, now) && entry && now - entry.fetchedAt < WINDOW_MS)
        return entry;
      return getScheduledEntry(schedule, stopId, startTime ? Date.parse(startTime) : now) ?? entry;
    }
    return Object.fromEntries(stopIds.map((stopId) => [stopId, getEntry(stopId)]));
  }, [fetchedEntries, now, schedule, startTime, stopIds]);

  const updatedAt =
    entries.length > 0 ? Math.min(...entries.map(({ fetchedAt }) => fetchedAt)) : null;
  const connection = {
    problem,
    isUnreachable,
    updatedAt,
    isStale: entries.some((entry) => isEntryStale(entry, now)),
    usesOfflineSchedule: Object.values(entriesByStopId).some(
      (entry) => entry?.status === 'offlineSchedule',
    ),
    hasExpiredSchedule: Boolean(schedule) && isScheduleExpired(schedule, now),
    isRefreshing,
    refresh,
  };
  return { entriesByStopId, connection };
}
