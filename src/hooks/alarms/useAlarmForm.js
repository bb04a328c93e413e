import { useMemo, useState } from 'react';
import { MINUTE_MS } from '../../config/constants.js';
import {
  findSelectedChoice,
  isSameDirection,
  listDepartureChoices,
  listDirections,
  listHourWindows,
  suggestAlarm,
} from '../../domain/alarms/alarmChoices.js';
import { listAllDepartures } from '../../domain/departures.js';
import { fetchStopDepartures } from '../../store/boards/departuresApi.js';
import { useDepartures } from '../boards/useDepartures.js';
import { useNow } from '../useNow.js';
import { usePolledThunk } from '../usePolledThunk.js';

const TIMETABLE_REFRESH_MS = 5 * MINUTE_MS;

/** Returns { departures, isCurrent, hasFailed, retry }. The last hour's departures stay while the next load. */
function useHourDepartures(stopId, startTimes) {
  const windowsKey = JSON.stringify(startTimes);
  const thunk = useMemo(
    () => async (dispatch) => {
      const responses = await Promise.all(
        JSON.parse(windowsKey).map((startTime) =>
          dispatch(fetchStopDepartures([stopId], startTime ?? undefined)),
        ),
      );
      const entries = responses.map((response) => response[stopId]);
      if (entries.some(({ status }) => status === 'noTimetable'))
        throw new Error(`No timetable for ${stopId}`);
      return { windowsKey, departures: entries.flatMap(listAllDepartures) };
    },
    [stopId, windowsKey],
  );
  const { data, error, refresh } = usePolledThunk(thunk, { intervalMs: TIMETABLE_REFRESH_MS });
  return {
    departures: data?.departures ?? [],
    isCurrent: data?.windowsKey === windowsKey,
    hasFailed: Boolean(error),
    retry: refresh,
  };
}

/**
 * The state of the alarm editor, for savedAlarm or for a new alarm at stopId. `alarm` is the draft
 * as it would be saved, or null while it names no departure.
 */
export function useAlarmForm(stopId, savedAlarm) {
  const now = useNow();
  const [openedAt] = useState(now);
  const [editedDraft, setEditedDraft] = useState(savedAlarm);
  const { entriesByStopId, connection } = useDepartures([stopId]);
  const nextDepartures = listAllDepartures(entriesByStopId[stopId]);
  const draft = editedDraft ?? suggestAlarm(stopId, nextDepartures, openedAt);

  const hour = useHourDepartures(stopId, listHourWindows(draft, now));
  const choices = hour.isCurrent ? listDepartureChoices(draft, hour.departures, now) : [];
  const selectedChoice = findSelectedChoice(choices, draft.departureTime);
  // A holiday's timetable must not move a saved alarm whose departure the rider left alone.
  const keepsDeparture =
    savedAlarm?.departureTime === draft.departureTime && isSameDirection(savedAlarm, draft);
  const departureTime = keepsDeparture ? draft.departureTime : selectedChoice?.departureTime;
  const hasFailed = hour.hasFailed || connection.problem === 'offline';

  return {
    draft,
    changeDraft: (changes) => setEditedDraft({ ...draft, ...changes }),
    directions: listDirections([draft, ...nextDepartures, ...hour.departures]),
    choices,
    selectedChoice,
    laterDeparture: hour.departures.findLast((departure) => isSameDirection(departure, draft)),
    status: hour.isCurrent ? 'ready' : hasFailed ? 'failed' : 'loading',
    retry: hour.retry,
    alarm: departureTime ? { ...draft, departureTime } : null,
  };
}
