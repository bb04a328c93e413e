import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../../config/constants.js';
import { hasUnreachableLine } from '../../domain/boards/boardRows.js';
import { appendLaterDepartures, buildStopBoard } from '../../domain/boards/stopBoard.js';
import { getWalk } from '../../domain/boards/walkTime.js';
import { getWindowStart, WINDOW_MS, WINDOW_STEP_MS } from '../../domain/departures.js';
import { selectOriginPoint } from '../../store/boards/locationSlice.js';
import { selectSettings } from '../../store/boards/settingsSlice.js';
import { selectFollowedTrip } from '../../store/trip/tripSlice.js';
import { useIsNarrowWindow } from '../useIsNarrowWindow.js';
import { useNow } from '../useNow.js';
import { useStopCatalog } from '../useStopCatalog.js';
import { useDepartures } from './useDepartures.js';

/** For an arrival further ahead than this, the current window would hold too few connections. */
const LATE_ARRIVAL_MS = 10 * MINUTE_MS;

/** Returns the following window's entries for each Metra station where the rider misses all of a line's trains. */
function useLaterTrains(targets, entriesByStopId, { origin, walkSpeedMps, readyAt }) {
  const stopIds = targets
    .map(({ stop }) => stop)
    .filter(
      (stop) =>
        stop.mode === 'commuter' &&
        hasUnreachableLine(entriesByStopId[stop.id], {
          walk: getWalk(origin, stop, walkSpeedMps),
          now: readyAt,
        }),
    )
    .map(({ id }) => id);
  return useDepartures(stopIds, { startTime: getWindowStart(readyAt + WINDOW_MS - WINDOW_STEP_MS) })
    .entriesByStopId;
}

/**
 * Returns { boards, connection }: one board (see buildStopBoard) for each of `targets`, in order. A
 * target is { stop, routeIds?, favoriteRouteIds? }, and its other fields are copied to its board.
 *
 * Walks start at the rider's position. With the option `transfer` ({ fromStopId, arrivesAt }), they
 * start at that stop when the rider's vehicle arrives there.
 */
export function useStopBoards(targets, { transfer, sort, catchableOnly } = {}) {
  const now = useNow();
  const catalog = useStopCatalog();
  const riderPoint = useSelector(selectOriginPoint);
  const { walkSpeedMps, tightMinutes } = useSelector(selectSettings);

  const isTransfer = Boolean(transfer);
  // A connection's chips show clock times, which are wider.
  const maxTimeCount = useIsNarrowWindow() || isTransfer ? 2 : 3;
  // The rider's own vehicle is not a connection.
  const excludedTripId = useSelector((state) =>
    isTransfer ? selectFollowedTrip(state)?.tripId : undefined,
  );
  const origin = isTransfer ? catalog.getStop(transfer.fromStopId) : riderPoint;
  const readyAt = isTransfer ? Math.max(now, new Date(transfer.arrivesAt).getTime()) : now;
  const startTime =
    readyAt - now > LATE_ARRIVAL_MS ? getWindowStart(readyAt - MINUTE_MS) : undefined;
  const { entriesByStopId, connection } = useDepartures(
    targets.map(({ stop }) => stop.id),
    { startTime },
  );
  const laterEntries = useLaterTrains(targets, entriesByStopId, { origin, walkSpeedMps, readyAt });
  const { isUnreachable } = connection;

  const boards = useMemo(
    () =>
      targets.map((target) => ({
        key: target.stop.id,
        isTransfer,
        ...target,
        ...buildStopBoard({
          ...target,
          entry: appendLaterDepartures(
            entriesByStopId[target.stop.id],
            laterEntries[target.stop.id],
          ),
          walk: getWalk(origin, target.stop, walkSpeedMps),
          maxTimeCount,
          excludedTripId,
          now,
          readyAt,
          tightMinutes,
          sort,
          catchableOnly,
          isUnreachable,
        }),
      })),
    [
      catchableOnly,
      entriesByStopId,
      excludedTripId,
      isTransfer,
      isUnreachable,
      laterEntries,
      maxTimeCount,
      now,
      origin,
      readyAt,
      sort,
      targets,
      tightMinutes,
      walkSpeedMps,
    ],
  );

  return { boards, connection };
}
