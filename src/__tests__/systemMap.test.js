import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { pressControl } from './support/controls.js';
import { advanceTime, flushEffects, openLink, renderApp } from './support/renderApp.js';
import { createAlert, createDeparture } from './support/records.js';
import { createDeparturesHandler } from './support/testApi.js';
import {
  createStop,
  createStopList,
  getPointNorthOfRider,
  STOPS,
  TEST_ROUTES,
} from './support/testNetwork.js';

const STREET_ZOOM = 15;

const ROUTES = [
  ...TEST_ROUTES,
  { id: 'cta:Blue', shortName: 'Blue', longName: 'Blue Line', mode: 'rail', color: '#00A1DE' },
  { id: 'metra:BNSF', shortName: 'BNSF', longName: 'BNSF', mode: 'commuter', color: '#29C233' },
];
const CLARK_LAKE = createStop('cta:40380', 'Clark/Lake', -8000, ['cta:Blue', 'cta:Brn'], {
  mode: 'rail',
});
const UNION_STATION = createStop('metra:CUS', 'Union Station', -9000, ['metra:BNSF'], {
  mode: 'commuter',
  fareZone: 1,
});
const STOP_LIST = createStopList({
  routes: ROUTES,
  stops: [
    ...Object.values(STOPS),
    CLARK_LAKE,
    createStop('cta:1856', 'Clark & Lake', -8050, ['cta:22'], { direction: 'Southbound' }),
    UNION_STATION,
    createStop('cta:40430', 'Clinton', -9410, ['cta:Blue'], { mode: 'rail', stepFree: false }),
  ],
});

const BELMONT_OUTAGE = createAlert({
  effect: 'elevator_outage',
  header: 'Elevator at Belmont',
  routeIds: [],
  stopIds: [STOPS.belmont.id],
});
const OUTAGE_HANDLERS = { 'GET /v1/alerts': () => ({ alerts: [BELMONT_OUTAGE] }) };

async function openSystemMap(options) {
  const app = await renderApp({ stopList: STOP_LIST, ...options });
  await openLink(app, 'catch312://map');
  const { map } = app.services;
  return {
    ...app,
    map,
    getDrawnNames: (layerId) =>
      map.getDrawnFeatures(layerId, STREET_ZOOM).map(({ properties }) => properties.name),
    async tap(point, zoom = STREET_ZOOM) {
      act(() => map.tap(point, zoom));
      await flushEffects();
    },
  };
}

describe('the system map', () => {
  test('starts with the L and Metra, and no buses', async () => {
    const { getDrawnNames } = await openSystemMap();

    expect(getDrawnNames('rail-lines')).toEqual(['Red', 'Brn', 'Blue']);
    expect(getDrawnNames('commuter-lines')).toEqual(['UP-N', 'BNSF']);
    expect(getDrawnNames('bus-lines')).toEqual([]);
  });

  test('turning Metra off hides its lines and stations', async () => {
    const { getDrawnNames } = await openSystemMap();

    await pressControl('checkbox', 'Metra lines');

    expect(getDrawnNames('commuter-lines')).toEqual([]);
    expect(getDrawnNames('commuter-stations')).toEqual([]);
  });

  test('bus lines show at once, and their numbers and stops with zoom', async () => {
    const { map } = await openSystemMap();
    const countFeatures = (zoom) =>
      ['bus-lines', 'bus-numbers', 'bus-stops'].map((id) => map.getDrawnFeatures(id, zoom).length);

    await pressControl('checkbox', 'Bus routes');

    expect([10, 12, 15].map(countFeatures)).toEqual([
      [2, 0, 0],
      [2, 2, 0],
      [2, 2, 3],
    ]);
  });

  test('lines and bus stops reach the map once, through toggles, taps and refreshes', async () => {
    const { map, tap } = await openSystemMap();
    const getData = () =>
      map.state
        .get()
        .views.at(-1)
        .overlays.slice(0, 3)
        .map(({ data }) => data);
    await pressControl('checkbox', 'Bus routes');
    const firstData = getData();

    for (const name of ['Bus routes', 'Bus routes', 'L lines', 'Step-free'])
      await pressControl('checkbox', name);
    await tap(UNION_STATION);
    await advanceTime(35_000);

    getData().forEach((data, index) => expect(data).toBe(firstData[index]));
  });

  test('the step-free filter hides other stations and marks an outage', async () => {
    const { getDrawnNames } = await openSystemMap({ handlers: OUTAGE_HANDLERS });

    await pressControl('checkbox', 'Step-free');

    expect(getDrawnNames('rail-stations')).toContain('Belmont');
    expect(getDrawnNames('rail-stations')).not.toContain('Sheridan');
    expect(getDrawnNames('outages')).toEqual(['Belmont']);
    expect(screen.getByText('Elevator out at 1 station')).toBeOnTheScreen();
  });

  test('offline, the step-free filter says that outages may be missing', async () => {
    await openSystemMap({ prepare: ({ network }) => network.state.set({ isOnline: false }) });

    await pressControl('checkbox', 'Step-free');

    expect(screen.getByText('Can’t check elevators right now')).toBeOnTheScreen();
  });

  test('reserves the rider’s position, so that no label lies under the marker', async () => {
    const { map } = await openSystemMap();
    const { lat, lon } = screen.getByTestId('map-marker', { includeHiddenElements: true }).props
      .point;

    expect(map.getDrawnFeatures('rider-clearance')).toMatchObject([
      { geometry: { coordinates: [lon, lat] } },
    ]);
  });

  test('credits OpenStreetMap', async () => {
    await openSystemMap();

    expect(screen.getByText('© OpenStreetMap')).toBeOnTheScreen();
  });

  test('after a load failure it can be reloaded', async () => {
    const { map } = await openSystemMap({
      prepare: (services) => services.map.state.set({ shouldFail: true }),
    });
    map.state.set({ shouldFail: false });

    await pressControl('button', 'Reload map');

    expect(screen.getByRole('img', { name: /^Map of the L/ })).toBeOnTheScreen();
  });
});

describe('the station sheet', () => {
  test('Clark/Lake shows step-free access, its bus transfer and live departures', async () => {
    const departure = createDeparture({
      stopId: CLARK_LAKE.id,
      routeId: 'cta:Blue',
      headsign: 'O’Hare',
    });
    const { tap } = await openSystemMap({
      handlers: { 'GET /v1/departures': createDeparturesHandler([departure]) },
    });

    await tap(CLARK_LAKE);

    expect(screen.getByRole('heading', { name: 'Clark/Lake' })).toBeOnTheScreen();
    expect(screen.getAllByText('Step-free')).toHaveLength(2); // The filter and the station.
    expect(screen.getByRole('img', { name: '22 bus' })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Blue Line to O’Hare, 10 minutes, live/ }),
    ).toBeOnTheScreen();
  });

  test('offline, Union Station shows its zone and the transfer to the Blue Line, 410 m away', async () => {
    const { tap } = await openSystemMap({
      prepare: ({ network }) => network.state.set({ isOnline: false }),
    });

    await tap(UNION_STATION);

    expect(screen.getByText(/^Zone 1/)).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Blue Line' })).toBeOnTheScreen();
    expect(screen.getByText(/Times need a connection/)).toBeOnTheScreen();
  });

  test('a tap between a station and a bus stop opens the station', async () => {
    const { tap } = await openSystemMap();
    await pressControl('checkbox', 'Bus routes');

    await tap(getPointNorthOfRider(-8028));

    expect(screen.getByRole('heading', { name: 'Clark/Lake' })).toBeOnTheScreen();
  });

  test('a tap where a hidden station is closes the sheet', async () => {
    const { tap } = await openSystemMap();
    await tap(CLARK_LAKE);
    await pressControl('checkbox', 'Metra lines');
    expect(screen.getByRole('heading', { name: 'Clark/Lake' })).toBeOnTheScreen();

    await tap(UNION_STATION);

    expect(screen.queryByRole('heading')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('the back button closes the sheet and keeps the map', async () => {
      const { tap } = await openSystemMap();
      await tap(CLARK_LAKE);

      act(() => DeviceEventEmitter.emit('hardwareBackPress'));

      expect(screen.getByRole('button', { name: 'Lines and stations' })).toBeOnTheScreen();
    });
  }
});

describe('the list of lines', () => {
  async function openRedLine() {
    const app = await openSystemMap({ handlers: OUTAGE_HANDLERS });
    await pressControl('button', 'Lines and stations');
    await pressControl('button', /^Red Line/);
    return app;
  }

  test('speaks each station’s access and its other lines', async () => {
    await openRedLine();

    expect(
      screen.getByRole('button', { name: 'Belmont, L station, Elevator out, also Brown Line' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Sheridan, L station, Not step-free' }),
    ).toBeOnTheScreen();
  });

  test('has the step-free filter', async () => {
    await openRedLine();

    await pressControl('checkbox', 'Step-free');

    expect(screen.queryByText('Sheridan')).toBeNull();
  });

  test('shows a station on the map, with its sheet', async () => {
    const { map } = await openRedLine();

    await pressControl('button', 'Show Fullerton on the map');

    expect(screen.getByRole('heading', { name: 'Fullerton' })).toBeOnTheScreen();
    expect(map.getCamera().lon).toBeCloseTo(STOPS.fullerton.lon, 4);
  });
});

describe('the point picker', () => {
  async function openPointPicker() {
    const app = await renderApp({
      prepare: ({ location }) => location.state.set({ permission: 'denied', point: null }),
    });
    await pressControl('button', 'Choose on the map');
    return app;
  }

  test('names a tapped point after its nearest stop, and Nearby starts from it', async () => {
    const { services } = await openPointPicker();

    act(() => services.map.tap(getPointNorthOfRider(480)));
    expect(screen.getByRole('heading', { name: 'Near Sheridan' })).toBeOnTheScreen();
    await pressControl('button', 'Use this place');

    expect(screen.getByText(/from Sheridan/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeOnTheScreen();
  });

  test('says when no stop is close to the pin', async () => {
    const { services } = await openPointPicker();

    act(() => services.map.tap(getPointNorthOfRider(9000)));

    expect(screen.getByRole('heading', { name: 'No stop close by' })).toBeOnTheScreen();
  });

  test('offers search in place of the map', async () => {
    await openPointPicker();

    await pressControl('button', 'Search stops');

    expect(screen.getByPlaceholderText(/stop/i)).toBeOnTheScreen();
  });
});
