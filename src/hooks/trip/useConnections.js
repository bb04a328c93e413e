import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { MINUTE_MS } from '../../config/constants.js';
import { getWindowStart } from '../../domain/departures.js';
import { findCloseStops } from '../../domain/stops/transfers.js';
import { findConnections } from '../../domain/trip/connections.js';
import { fetchStopDepartures } from '../../store/boards/departuresApi.js';
import { selectSettings } from '../../store/boards/settingsSlice.js';
import { usePolledThunk } from '../usePolledThunk.js';
import { useStopCatalog } from '../useStopCatalog.js';

const MAX_CLOSE_STOP_COUNT = 10;

/** Polls the first connections at the catalog's `stop` from a vehicle of routeId; see findConnections. */
export function useConnections({ stop, routeId, arrivesAt }) {
  const catalog = useStopCatalog();
  const settings = useSelector(selectSettings);
  const stops = useMemo(
    () => [
      stop,
      ...findCloseStops(catalog, stop)
        .slice(0, MAX_CLOSE_STOP_COUNT)
        .map((match) => match.stop),
    ],
    [catalog, stop],
  );
  const startTime = getWindowStart(arrivesAt);
  const thunk = useMemo(
    () =>
      fetchStopDepartures(
        stops.map(({ id }) => id),
        startTime,
      ),
    [startTime, stops],
  );
  const { data: entriesByStopId = {} } = usePolledThunk(thunk, { intervalMs: MINUTE_MS });

  return findConnections({ stops, entriesByStopId, routeId, arrivesAt, settings });
}
