import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaFrameContext } from 'react-native-safe-area-context';
import { createFakeMap } from '../../../../dev/fakes/map.js';
import {
  createStopList,
  getPointNorthOfRider,
  STOPS,
  TEST_ROUTES,
} from '../../../__tests__/support/testNetwork.js';
import { COLORS } from '../../../config/theme.js';
import { ServicesContext } from '../../../hooks/useServices.js';
import { ThemeContext } from '../../../hooks/useTheme.js';
import TripMap from '../TripMap.js';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const THEME = { colors: COLORS.light, isDark: false, fontScale: 1, scaleIcon: (size) => size };
const FRAME = { width: 390, height: 844 };
const STOP_TIMES = [
  STOPS.sheridan,
  STOPS.belmont,
  STOPS.fullerton,
  STOPS.northClybourn,
  STOPS.chicago,
].map((stop, index) => ({ stopId: stop.id, sequence: index + 1, passed: index < 2 }));

/** Renders a ride from Belmont to North/Clybourn, with the train 200 m south of the rider. */
function renderTripMap(map = createFakeMap()) {
  const services = { map, bundledData: { loadStopList: createStopList } };
  const createElement = (metersNorth) => (
    <ServicesContext value={services}>
      <ThemeContext value={THEME}>
        <SafeAreaFrameContext value={FRAME}>
          <TripMap
            route={TEST_ROUTES[0]}
            stops={STOP_TIMES}
            vehicle={getPointNorthOfRider(metersNorth)}
            boardSequence={2}
            alightSequence={4}
            bottomInset={400}
          />
        </SafeAreaFrameContext>
      </ThemeContext>
    </ServicesContext>
  );
  render(createElement(-200));
  return { map, moveVehicle: (metersNorth) => screen.rerender(createElement(metersNorth)) };
}

const getVehicleLatitude = () =>
  screen.getByTestId('map-marker', { includeHiddenElements: true }).props.point.lat;
const getLatitude = (metersNorth) => getPointNorthOfRider(metersNorth).lat;

beforeEach(() => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
});

test('only the stops of the ride are drawn and named', () => {
  const { map } = renderTripMap();
  const getNames = (layerId) =>
    map.getDrawnFeatures(layerId).map(({ properties }) => properties.name);

  expect(getNames('trip-ends-names-north-south')).toEqual(['Belmont', 'North/Clybourn']);
  expect(getNames('trip-stops-names-north-south')).toEqual(['Fullerton']);
});

test('the vehicle glides to a new position', () => {
  const { moveVehicle } = renderTripMap();

  moveVehicle(-1000);
  act(() => jest.advanceTimersByTime(800));
  expect(getVehicleLatitude()).toBeLessThan(getLatitude(-400));
  expect(getVehicleLatitude()).toBeGreaterThan(getLatitude(-800));

  act(() => jest.advanceTimersByTime(1000));
  expect(getVehicleLatitude()).toBeCloseTo(getLatitude(-1000), 5);
});

test('with Reduce Motion, the vehicle and the camera move at once', () => {
  useReducedMotion.mockReturnValue(true);
  const { map, moveVehicle } = renderTripMap();

  moveVehicle(-1000);

  expect(getVehicleLatitude()).toBeCloseTo(getLatitude(-1000), 5);
  expect(map.getCamera().durationMs).toBe(0);
});

test('the camera closes in as the rest of the ride gets shorter', () => {
  const { map, moveVehicle } = renderTripMap();
  const firstZoom = map.getCamera().zoom;

  moveVehicle(-1600);

  expect(map.getCamera().zoom).toBeCloseTo(firstZoom + 1, 2);
});

test('after a gesture the camera stays with the rider until Recenter', () => {
  const { map, moveVehicle } = renderTripMap();

  act(() => map.drag());
  moveVehicle(-1000);
  expect(map.getCamera()).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Recenter map' }));
  expect(map.getCamera()).not.toBeNull();
});

test('a renderer that throws leaves a message in place of the map', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  renderTripMap({
    getRenderer() {
      throw new Error('The native module is missing');
    },
  });

  expect(
    screen.getByText('The map didn’t load. Your stops and times are below.'),
  ).toBeOnTheScreen();
  consoleError.mockRestore();
});
