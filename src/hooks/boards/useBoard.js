import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { isFilterActive } from '../../domain/boards/boardFilter.js';
import {
  createBoardTargets,
  hasNothingCatchable,
  orderBoards,
} from '../../domain/boards/boardLayout.js';
import { findBoardStops } from '../../domain/boards/nearbySet.js';
import { describePoint } from '../../domain/stops/placeNames.js';
import { selectSettings } from '../../store/boards/settingsSlice.js';
import { isInRegion } from '../../utils/geometry.js';
import { useFavorites } from '../favorites/useFavorites.js';
import { useStopCatalog } from '../useStopCatalog.js';
import { useBoardFilter } from './useBoardFilter.js';
import { useOrigin } from './useOrigin.js';
import { useStopBoards } from './useStopBoards.js';

const NO_STOPS = { nearby: [], farther: [], hasCloseStop: false };

/** Returns why the board lacks its nearby stops, or null when it does not. */
function getEmptyReason({ origin, filter, stopSet, boards }) {
  if (!origin.anchor) return origin.status;
  if (!isInRegion(origin.anchor)) return 'outOfRegion';
  if (filter.board === 'nearby' && !stopSet.hasCloseStop) return 'noCloseStop';
  return isFilterActive(filter) && (boards.length === 0 || hasNothingCatchable(boards))
    ? 'filtered'
    : null;
}

function getOriginText(catalog, { anchor, isManual, name, status }) {
  if (!anchor) return status === 'locating' ? 'finding your location…' : 'no starting point';
  if (isManual) return `from ${name ?? 'your chosen point'}`;
  const nearestName = describePoint(catalog, anchor);
  return nearestName ? `near ${nearestName}` : 'from your location';
}

/** Everything that the 'nearby' or 'metra' board shows, kept current while it is visible. */
export function useBoard(board) {
  const catalog = useStopCatalog();
  const origin = useOrigin();
  const favorites = useFavorites();
  const { filter, sort } = useBoardFilter(board);
  const { walkSpeedMps } = useSelector(selectSettings);
  const { anchor, isManual, name, status } = origin;

  const stopSet = useMemo(
    () =>
      anchor && isInRegion(anchor)
        ? findBoardStops(catalog, anchor, { filter, walkSpeedMps })
        : NO_STOPS,
    [anchor, catalog, filter, walkSpeedMps],
  );
  const targets = useMemo(
    () => createBoardTargets({ catalog, stopSet, favorites, filter }),
    [catalog, favorites, filter, stopSet],
  );
  const { boards, connection } = useStopBoards(targets, {
    sort,
    catchableOnly: filter.catchableOnly,
  });

  return {
    origin,
    originText: useMemo(
      () => getOriginText(catalog, { anchor, isManual, name, status }),
      [anchor, catalog, isManual, name, status],
    ),
    boards: useMemo(() => orderBoards(boards, sort), [boards, sort]),
    emptyReason: getEmptyReason({ origin, filter, stopSet, boards }),
    connection,
    alertScope: {
      stopIds: targets.map(({ stop }) => stop.id),
      routeIds: [
        ...new Set(
          targets.flatMap(({ stop, routeIds }) =>
            stop.routeIds.filter((id) => !routeIds || routeIds.includes(id)),
          ),
        ),
      ],
    },
  };
}
