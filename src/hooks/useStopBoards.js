import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../config/constants.js';
import { buildStopBoard } from '../domain/stopBoard.js';
import { getWalk } from '../domain/walkTime.js';
import { selectOriginPoint } from '../store/boards/locationSlice.js';
import { selectSettings } from '../store/boards/settingsSlice.js';
import { useDepartures } from './useDepartures.js';
import { useNow } from './useNow.js';
import { useStopCatalog } from './useStopCatalog.js';

/** Below this window width, a third chip would leave no room for the headsign. */
const THREE_CHIP_WIDTH = 360;

/** For an arrival further ahead than this, the current window would hold too few connections. */
const LATE_ARRIVAL_MS = 10 * MINUTE_MS;

/** The moved window starts this much before the arrival, to include a connection just missed. */
const ARRIVAL_MARGIN_MS = 3 * MINUTE_MS;

/**
 * Returns { boards, connection }: one board (see buildStopBoard) for each of `targets`, in order. A
 * target is { stop, routeIds?, favoriteRouteIds? }, and its other fields are copied to its board.
 *
 * Walks start at the rider's position. With the option `connection` ({ fromStopId, arrivesAt }), they
 * start at that stop when the rider's vehicle arrives there.
 */
export function useStopBoards(targets, { connection: transfer, sort, catchableOnly } = {}) {
  const now = useNow();
  const catalog = useStopCatalog();
  const riderPoint = useSelector(selectOriginPoint);
  const { walkSpeedMps, tightMinutes } = useSelector(selectSettings);
  const isNarrow = useWindowDimensions().width < THREE_CHIP_WIDTH;

  const isTransfer = Boolean(transfer);
  const origin = isTransfer ? catalog.getStop(transfer.fromStopId) : riderPoint;
  const readyAt = isTransfer ? Math.max(now, new Date(transfer.arrivesAt).getTime()) : now;
  const startTime =
    readyAt - now > LATE_ARRIVAL_MS
      ? new Date(readyAt - ARRIVAL_MARGIN_MS).toISOString()
      : undefined;
  const { entriesByStopId, connection } = useDepartures(
    targets.map(({ stop }) => stop.id),
    { startTime },
  );
  const { isUnreachable } = connection;

  const boards = useMemo(
    () =>
      targets.map((target) => ({
        key: target.stop.id,
        isTransfer,
        ...target,
        ...buildStopBoard({
          ...target,
          entry: entriesByStopId[target.stop.id],
          walk: getWalk(origin, target.stop, walkSpeedMps),
          maxTimeCount: isNarrow || isTransfer ? 2 : 3,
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
      isNarrow,
      isTransfer,
      isUnreachable,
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
