/** A small CTA and Metra network for tests, with the oddities of the real feeds. */

/** Returns the epoch milliseconds of a Chicago time on the tests' date, Tuesday 2027-01-12. */
export const toInstant = (time, date = '2027-01-12') => Date.parse(`${date}T${time}-06:00`);
export const toIso = (time, date) => new Date(toInstant(time, date)).toISOString();

const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'];

/** `weekdayFlags` has one digit a weekday, from Monday. */
export function createService(
  serviceId,
  weekdayFlags,
  startDate = '20270101',
  endDate = '20271231',
) {
  const flags = WEEKDAYS.map((weekday, index) => [weekday, weekdayFlags[index]]);
  return {
    service_id: serviceId,
    ...Object.fromEntries(flags),
    start_date: startDate,
    end_date: endDate,
  };
}

const createStop = (stopId, name, index, columns) => ({
  stop_id: stopId,
  stop_name: name,
  stop_lat: (41.8 + index / 100).toFixed(2),
  stop_lon: '-87.65',
  ...columns,
});

function createStation([stationId, name, platformName, ...platformIds], index) {
  return [
    createStop(stationId, name, index, { location_type: 1, wheelchair_boarding: 1 }),
    ...platformIds.map((id) => createStop(id, platformName, index, { parent_station: stationId })),
  ];
}

const CTA_STOPS = [
  createStop('1', 'Clark & Howard', 1, { stop_desc: 'Clark & Howard, Southbound, Terminal' }),
  createStop('2', 'Clark & Belmont', 2, { parent_station: '40001' }),
  createStop('3', 'Clark & North', 3),
  createStop('4', 'Clark & Lake', 4),
  createStop('5', 'Clark & Harrison', 5),
  createStop('9', 'LaSalle & North', 9),
  createStop('60001', 'Belmont Entrance', 1, { location_type: 2, parent_station: '40001' }),
  ...[
    ['40001', 'Belmont (Red/Brown/Purple)', 'Belmont-Brown', '30001', '30002'],
    ['40002', 'Merchandise Mart (Brown/Purple)', 'Merchandise Mart', '30003', '30004'],
    ['40003', 'Clark/Lake', 'Clark/Lake', '30005', '30006'],
  ].flatMap(createStation),
];

const METRA_STOPS = [
  ['AURORA', 'Aurora'],
  ['NAPERVILLE', 'Naperville'],
  ['LISLE', 'Lisle'],
  ['BERWYN', 'Berwyn'],
  ['35TH', '35th St.'],
  ['CUS', 'Chicago Union Station'],
].map(([stopId, name], index) => createStop(stopId, name, index, { zone_id: 4 }));

function formatGtfsTime(totalMinutes) {
  const parts = [Math.floor(totalMinutes / 60), totalMinutes % 60, 0];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns a trip that leaves at `start` ('HH:MM') and takes 10 minutes between its stops. */
function createTrip(tripColumns, start, stopColumns) {
  const [hours, minutes] = start.split(':').map(Number);
  const stopTimes = stopColumns.map((columns, index) => {
    const time = formatGtfsTime(hours * 60 + minutes + index * 10);
    const row = { arrival_time: time, departure_time: time, stop_sequence: index + 1 };
    return { trip_id: tripColumns.trip_id, ...row, pickup_type: 0, ...columns };
  });
  return { trip: { service_id: 'daily', direction_id: 0, ...tripColumns }, stopTimes };
}

/** Route 22 from stop 1 to stop 5. `stopColumns` overrides stop_times columns by stop id. */
export function createBusTrip(
  tripId,
  start,
  { stopIds = ['1', '2', '3', '4', '5'], stopColumns, ...columns } = {},
) {
  const stops = stopIds.map((id) => ({
    stop_id: id,
    stop_headsign: 'Harrison',
    ...stopColumns?.[id],
  }));
  return createTrip({ route_id: '22', trip_id: tripId, ...columns }, start, stops);
}

/** A Brown Line round trip: Belmont, Merchandise Mart, Clark/Lake, Merchandise Mart, Belmont. */
export function createLoopTrip(tripId, start, columns) {
  const stops = ['30001', '30003', '30005', '30004', '30002'].map((stopId, index) => ({
    stop_id: stopId,
    stop_headsign: index < 2 ? 'Loop' : 'Kimball',
  }));
  return createTrip({ route_id: 'Brn', trip_id: tripId, ...columns }, start, stops);
}

/** An inbound BNSF train, with gaps in stop_sequence. */
export function createMetraTrip(tripId, start, { stopIds, ...columns } = {}) {
  const stops = (stopIds ?? METRA_STOPS.map((stop) => stop.stop_id)).map((stopId, index) => ({
    stop_id: stopId,
    stop_sequence: index * 3 + 2,
  }));
  const trip = { route_id: 'BNSF', trip_id: tripId, trip_headsign: 'Chicago Union Station' };
  return createTrip({ ...trip, ...columns }, start, stops);
}

const createTables = (trips, tables) => ({
  calendar: [createService('daily', '1111111')],
  trips: trips.map(({ trip }) => trip),
  stop_times: trips.flatMap(({ stopTimes }) => stopTimes),
  ...tables,
});

export function createCtaTables(
  trips = [createBusTrip('bus1', '12:00'), createLoopTrip('loop1', '12:00')],
  tables = {},
) {
  const routes = [
    { route_id: '22', route_short_name: '22', route_long_name: 'Clark', route_type: 3 },
    { route_id: 'Brn', route_long_name: 'Brown Line', route_type: 1, route_color: '62361b' },
  ];
  return createTables(trips, { stops: CTA_STOPS, routes, ...tables });
}

export function createMetraTables(
  trips = [createMetraTrip('BNSF_BN1200_V4_A', '12:00')],
  tables = {},
) {
  const routes = [{ route_id: 'BNSF', route_short_name: 'BNSF', route_type: 2 }];
  return createTables(trips, { stops: METRA_STOPS, routes, ...tables });
}

/** GTFS-Realtime descriptors of the default CTA trips. Both leave their first stop at 12:00. */
export const BUS = { tripId: 'bus1', routeId: '22', startDate: '20270112' };
export const LOOP_TRAIN = { tripId: 'loop1', routeId: 'Brn', startDate: '20270112' };
