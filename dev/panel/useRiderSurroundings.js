import { useMemo } from 'react';
import { NEARBY_RADIUS_METERS } from '../../src/domain/boards/nearbySet.js';
import { getStopCatalog } from '../../src/store/stopCatalog.js';
import { selectFollowedTrip } from '../../src/store/trip/tripSlice.js';
import { getDistanceMeters } from '../../src/utils/geometry.js';
import { DEFAULT_PLACE_ID, PLACES } from '../sample/places.js';
import { useAppState, useFakeState } from './useFakeState.js';

const MAX_ROUTE_COUNT = 9;
const STATION_COUNT = 3;

/** Returns the followed trip, routes and step-free stations that an event would be seen at. */
export function useRiderSurroundings(preview) {
  const catalog = getStopCatalog(preview.services);
  const point = useFakeState(preview.services.location).point ?? PLACES[DEFAULT_PLACE_ID];
  const trip = useAppState(preview, selectFollowedTrip);
  const alightStopId = trip?.alightStopId;

  const nearby = useMemo(() => {
    const stations = [...catalog.stations].sort(
      (a, b) => getDistanceMeters(point, a) - getDistanceMeters(point, b),
    );
    const stops = catalog.findStopsWithin(point, NEARBY_RADIUS_METERS).map(({ stop }) => stop);
    const nearestMetraStation = stations.find(({ mode }) => mode === 'commuter');
    const routeIds = new Set(
      [stations[0], nearestMetraStation, ...stops].flatMap((stop) => stop.routeIds),
    );
    const elevatorStations = new Set([
      ...stations.filter(({ stepFree }) => stepFree).slice(0, STATION_COUNT),
      ...stations.filter(({ id }) => id === alightStopId),
    ]);
    return {
      routes: [...routeIds].slice(0, MAX_ROUTE_COUNT).map(catalog.getRoute),
      stations: [...elevatorStations],
    };
  }, [alightStopId, catalog, point]);

  return { ...nearby, trip };
}
