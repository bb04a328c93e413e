import { sortByDistance } from '../../utils/geometry.js';

const CLOSE_STOP_RADIUS_METERS = 400;
/** A station's position is the middle of its platform, which at Austin (Blue) is 204 m from the bus. */
const BUS_TRANSFER_RADIUS_METERS = 210;
const MODE_ORDER = ['rail', 'commuter', 'bus'];

/** The L stations that serve each Metra station. Several are over 400 m away, under another name. */
const L_STATION_IDS_BY_METRA_ID = {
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

/** Transfers between two stations of one agency. Other stations that are close are not transfers. */
const SAME_AGENCY_PAIRS = [
  ['cta:40560', 'cta:40070'], // Jackson (Red), Jackson (Blue)
  ['cta:40560', 'cta:40850'], // Jackson (Red), Library
  ['cta:40070', 'cta:40850'], // Jackson (Blue), Library
  ['cta:41660', 'cta:40370'], // Lake, Washington (Blue)
  ['cta:41660', 'cta:41700'], // Lake, Washington/Wabash, while State/Lake is closed
  ['metra:BLUEISLAND', 'metra:VERMONT'], // Blue Island (ME), Blue Island-Vermont (RI)
];

export const STATION_PAIRS = [
  ...SAME_AGENCY_PAIRS,
  ...Object.entries(L_STATION_IDS_BY_METRA_ID).flatMap(([metraId, stationIds]) =>
    stationIds.map((stationId) => [metraId, stationId]),
  ),
];

const routeNameCollator = new Intl.Collator('en', { numeric: true });

const compareRoutes = (first, second) =>
  MODE_ORDER.indexOf(first.mode) - MODE_ORDER.indexOf(second.mode) ||
  routeNameCollator.compare(first.shortName, second.shortName);

const findPairedStations = (catalog, stop) =>
  STATION_PAIRS.filter((pair) => pair.includes(stop.id)).flatMap(
    (pair) => catalog.getStop(pair.find((stopId) => stopId !== stop.id)) ?? [],
  );

const findOtherStopsWithin = (catalog, stop, radiusMeters) =>
  catalog
    .findStopsWithin(stop, radiusMeters)
    .map((match) => match.stop)
    .filter(({ id }) => id !== stop.id);

/** Returns [{ stop, distanceMeters }], nearest first: stops within 400 m, and paired stations. */
export function findCloseStops(catalog, stop) {
  const closeStops = new Set([
    ...findOtherStopsWithin(catalog, stop, CLOSE_STOP_RADIUS_METERS),
    ...findPairedStations(catalog, stop),
  ]);
  return sortByDistance([...closeStops], stop);
}

/**
 * Returns the routes, other than the stop's own, that a rider can change to: L, Metra, then buses.
 * Distance decides a transfer to or from a bus, and STATION_PAIRS one between two stations.
 */
export function findTransfers(catalog, stop) {
  const busTransferStops = findOtherStopsWithin(catalog, stop, BUS_TRANSFER_RADIUS_METERS).filter(
    (other) => stop.mode === 'bus' || other.mode === 'bus',
  );
  const routeIds = [...findPairedStations(catalog, stop), ...busTransferStops].flatMap(
    (other) => other.routeIds,
  );
  return [...new Set(routeIds)]
    .filter((routeId) => !stop.routeIds.includes(routeId))
    .map(catalog.getRoute)
    .sort(compareRoutes);
}
