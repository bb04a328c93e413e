import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { COLORS } from '../../config/theme.js';
import { createCollection, createFeature } from '../../domain/map/features.js';
import { createMapStyle } from '../../domain/map/mapStyle.js';
import { createMap } from '../map.js';

const mockEaseTo = jest.fn();
const mockCopy = jest.fn();
const mockLoadAsset = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const createComponent = (testID, methods) =>
    function MapLibreComponent({ ref, ...props }) {
      useImperativeHandle(ref, () => methods);
      return <View testID={testID} {...props} />;
    };
  return {
    Map: createComponent('map', { getZoom: async () => 13 }),
    Camera: createComponent('camera', { easeTo: (options) => mockEaseTo(options) }),
    GeoJSONSource: createComponent('source'),
    Layer: createComponent('layer'),
    Marker: createComponent('marker'),
  };
});

jest.mock('expo-asset', () => ({
  Asset: { loadAsync: (assetModule) => mockLoadAsset(assetModule) },
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache/' } },
  Directory: function Directory(parent, name) {
    return { uri: `${parent.uri}${name}/`, create() {} };
  },
  File: function File(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('');
    return { uri, copy: async (destination) => mockCopy(uri, destination.uri) };
  },
}));

const CAMERA = { lat: 41.88, lon: -87.63, zoom: 12, durationMs: 700 };
const createStyle = (urls) => createMapStyle(COLORS.light, urls);
const loadMapAssets = () => ({
  tiles: 'basemap.pmtiles',
  glyphs: { 'outfit-regular/0-255': 'regular.pbf' },
});

async function renderMap(initialProps, map = createMap({ loadMapAssets })) {
  const { MapView, assets } = map.getRenderer();
  const handlers = { onPress: jest.fn(), onGesture: jest.fn(), onError: jest.fn() };
  const createElement = (props) => (
    <MapView
      assets={assets}
      createStyle={createStyle}
      overlays={[]}
      camera={CAMERA}
      isInteractive
      {...handlers}
      {...initialProps}
      {...props}
    />
  );
  render(createElement());
  await act(async () => {});
  return { ...handlers, update: (props) => screen.rerender(createElement(props)) };
}

const fireMapEvent = (name, nativeEvent) =>
  act(async () => fireEvent(screen.getByTestId('map'), name, { nativeEvent }));

beforeEach(() => {
  jest.clearAllMocks();
  mockLoadAsset.mockImplementation(async (name) => [{ localUri: `file:///assets/${name}` }]);
});

test('creating the adapter loads no map data', () => {
  const bundledData = { loadMapAssets: jest.fn() };

  createMap(bundledData);

  expect(bundledData.loadMapAssets).not.toHaveBeenCalled();
});

test('the style reads tiles and glyphs from local files only', async () => {
  await renderMap();

  const { mapStyle } = screen.getByTestId('map').props;
  expect(mapStyle.match(/"[a-z]+:\/\/[^"]+"/g).sort()).toEqual([
    '"file:///cache/map-glyphs/{fontstack}.{range}.pbf"',
    '"pmtiles://file:///assets/basemap.pmtiles"',
  ]);
});

test('glyphs are copied to the style’s URL template, once for all maps', async () => {
  const map = createMap({ loadMapAssets });

  await renderMap({}, map);
  await renderMap({}, map);

  expect(mockCopy.mock.calls).toEqual([
    ['file:///assets/regular.pbf', 'file:///cache/map-glyphs/outfit-regular.0-255.pbf'],
  ]);
});

test('a failed copy is reported, and the next map tries again', async () => {
  const map = createMap({ loadMapAssets });
  mockCopy.mockRejectedValueOnce(new Error('No space left on device'));

  const { onError } = await renderMap({}, map);
  await renderMap({}, map);

  expect(onError).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test('a style that fails to load is reported', async () => {
  const { onError } = await renderMap();

  await fireMapEvent('didFailLoadingMap');

  expect(onError).toHaveBeenCalledTimes(1);
});

test('a changed layer does not serialize its source’s data again', async () => {
  const toJSON = jest.fn(() => createCollection([createFeature('Point', [-87.63, 41.88])]));
  const overlay = { id: 'stops', data: { toJSON }, layers: [{ id: 'dots', type: 'circle' }] };
  const { update } = await renderMap({ overlays: [overlay] });

  update({ overlays: [{ ...overlay, layers: [{ id: 'dots', type: 'circle', minzoom: 9 }] }] });

  expect(screen.getByTestId('layer').props.minzoom).toBe(9);
  expect(toJSON).toHaveBeenCalledTimes(1);
});

test('a marker is placed by longitude, then latitude', async () => {
  const { MapMarker } = createMap({ loadMapAssets }).getRenderer();

  await renderMap({
    children: (
      <MapMarker point={CAMERA}>
        <Text>Vehicle</Text>
      </MapMarker>
    ),
  });

  expect(screen.getByTestId('marker').props.lngLat).toEqual([-87.63, 41.88]);
});

test('the camera moves only after the style has loaded', async () => {
  const { update } = await renderMap();
  update({ camera: { ...CAMERA, zoom: 15 } });
  expect(mockEaseTo).not.toHaveBeenCalled();

  await fireMapEvent('didFinishLoadingStyle');

  expect(mockEaseTo.mock.calls).toEqual([[{ center: [-87.63, 41.88], zoom: 15, duration: 700 }]]);
});

test('a paused camera stays, and returns to the same target when it resumes', async () => {
  const { update } = await renderMap({ isCameraPaused: true });
  await fireMapEvent('didFinishLoadingStyle');
  expect(mockEaseTo).not.toHaveBeenCalled();

  update({ isCameraPaused: false });

  expect(mockEaseTo).toHaveBeenCalledTimes(1);
});

test('a tap gives its position and the zoom', async () => {
  const { onPress } = await renderMap();

  await fireMapEvent('press', { lngLat: [-87.65, 41.94] });

  expect(onPress).toHaveBeenCalledWith({ lat: 41.94, lon: -87.65, zoom: 13 });
});

test('a drag is a gesture', async () => {
  const { onGesture } = await renderMap();

  await fireMapEvent('regionWillChange', { userInteraction: true, animated: false });

  expect(onGesture).toHaveBeenCalledTimes(1);
});

test('the app’s own camera animation is not a gesture', async () => {
  const { onGesture } = await renderMap();

  await fireMapEvent('regionWillChange', {
    userInteraction: Platform.OS === 'android',
    animated: true,
  });

  expect(onGesture).not.toHaveBeenCalled();
});
