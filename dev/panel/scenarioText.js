import { AGENCY_NAMES } from '../../src/domain/agencies.js';

export const API_MODE_NAMES = {
  server: 'Real server',
  fixed: 'Fixed JSON',
  empty: 'Empty',
  rateLimited: '429',
  serverError: '500',
  unreachable: 'Unreachable',
};

export const FEED_FAULT_NAMES = {
  frozen: 'Frozen',
  serverError: 'HTTP 500',
  errorPage: 'HTML page',
};

export function describeEvent(event, catalog) {
  const subject = event.routeId ? catalog.getRoute(event.routeId).shortName : 'One trip';
  const stopName = catalog.getStop(event.stopId)?.name ?? event.stopId;
  return {
    delay: `${subject}: ${event.minutes} min late`,
    cancellation: `${subject}: cancelled`,
    detour: `${subject}: detour`,
    silentVehicle: `${subject}: not reporting`,
    skippedStop: `${subject}: skips ${stopName}`,
    elevatorOutage: `${stopName}: elevator out`,
    holidayService: 'Holiday service',
    feedOutage: `${AGENCY_NAMES[event.agencyId]} feeds: ${FEED_FAULT_NAMES[event.fault]}`,
  }[event.type];
}
