import { useMemo } from 'react';
import { findTransfers } from '../../domain/stops/transfers.js';
import { useElevatorOutages } from '../alerts/useAlerts.js';
import { useStopCatalog } from '../useStopCatalog.js';

/**
 * Returns what a rider of routeId finds at a stop: { isStepFree, outage, lines, hasMetra }, where
 * `lines` are the L lines to change to. Every bus stop is step-free, so only stations are marked.
 */
export function useStopFacilities(stopId, routeId) {
  const catalog = useStopCatalog();
  const outage = useElevatorOutages().get(stopId)?.[0];

  return useMemo(() => {
    const stop = catalog.getStop(stopId);
    const routes = stop
      ? [...stop.routeIds.map(catalog.getRoute), ...findTransfers(catalog, stop)]
      : [];
    return {
      isStepFree: stop?.stepFree === true && stop.mode !== 'bus',
      outage,
      lines: routes.filter(({ id, mode }) => mode === 'rail' && id !== routeId),
      hasMetra: stop?.mode !== 'commuter' && routes.some(({ mode }) => mode === 'commuter'),
    };
  }, [catalog, outage, routeId, stopId]);
}
