import { getDistanceMeters } from '../utils/geometry.js';

const CLOSE_STOP_RADIUS_METERS = 400;
/** Reaches from Lake to Washington/Wabash, the transfer that CTA recommends between the Red Line and the Loop. */
const STATION_TRANSFER_RADIUS_METERS = 250;
const BUS_TRANSFER_RADIUS_METERS = 150;
const MODE_ORDER = ['rail', 'commuter', 'bus'];

/** The L stations that serve each Metra station. Several are over 400 m away, under another name. */
export const L_STATION_IDS_BY_METRA_ID = {
  'metra:CUS': ['cta:40430', 'cta:40040'], // Clinton (Blue), Quincy
  'metra:OTC': ['cta:41160'], // Clinton (Green, Pink)
  'metra:LSS': ['cta:40160', 'cta:41340', 'cta:40040'], // LaSalle/Van Buren, LaSalle, Quincy
  'metra:MILLENNIUM': ['cta:41700', 'cta:41660'], // Washington/Wabash, Lake
  'metra:VANBUREN': ['cta:40680', 'cta:40560', 'cta:40850'], // Adams/Wabash, Jackson (Red), Library
  'metra:MUSEUM': ['cta:41400'], // Roosevelt
  'metra:35TH': ['cta:40190', 'cta:41120'], // Sox-35th, 35th-Bronzeville-IIT
  'metra:BNWESTERN': ['cta:40740'], // Western (Pink)
  'metra:KEDZIE': ['cta:41070'], // Kedzie (Green)
  'metra:OAKPARK': ['cta:40020'], // Harlem/Lake
  'metra:IRVINGPK': ['cta:40550'], // Irving Park (Blue)
  'metra:JEFFERSONP': ['cta:41280'], // Jefferson Park
  'metra:MAYFAIR': ['cta:41330'], // Montrose (Blue)
  'metra:RAVENSWOOD': ['cta:40090'], // Damen (Brown)
  'metra:MAINST': ['cta:40270'], // Main
  'metra:EVANSTON': ['cta:40050'], // Davis
};

function getPairedStationIds(stopId) {
  return (
    L_STATION_IDS_BY_METRA_ID[stopId] ??
    Object.keys(L_STATION_IDS_BY_METRA_ID).filter((metraId) =>
      L_STATION_IDS_BY_METRA_ID[metraId].includes(stopId),
    )
  );
}

function findConnectedStops(catalog, stop, radiusMeters) {
  const stopsInRadius = catalog.findStopsWithin(stop, radiusMeters).map((match) => match.stop);
  const pairedStations = getPairedStationIds(stop.id).flatMap(
    (stopId) => catalog.getStop(stopId) ?? [],
  );
  return [...new Set([...stopsInRadius, ...pairedStations])]
    .filter(({ id }) => id !== stop.id)
    .map((other) => ({ stop: other, distanceMeters: getDistanceMeters(stop, other) }))
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
}

/** Returns [{ stop, distanceMeters }], nearest first: stops within 400 m, and paired L or Metra stations. */
export const findCloseStops = (catalog, stop) =>
  findConnectedStops(catalog, stop, CLOSE_STOP_RADIUS_METERS);

/** Returns the routes, other than the stop's own, that a rider can change to: L, Metra, then buses. */
export function findTransfers(catalog, stop) {
  const routeIds = findConnectedStops(catalog, stop, STATION_TRANSFER_RADIUS_METERS)
    .filter(
      (match) => match.stop.mode !== 'bus' || match.distanceMeters <= BUS_TRANSFER_RADIUS_METERS,
    )
    .flatMap((match) => match.stop.routeIds);
  return [...new Set(routeIds)]
    .filter((routeId) => !stop.routeIds.includes(routeId))
    .map(catalog.getRoute)
    .sort(
      (a, b) =>
        MODE_ORDER.indexOf(a.mode) - MODE_ORDER.indexOf(b.mode) ||
        a.shortName.localeCompare(b.shortName, 'en', { numeric: true }),
    );
}
