import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { createStopList, STOPS } from '../../../__tests__/support/testNetwork.js';
import { ALL_MODES, MAP_FONTS } from '../../../config/map.js';
import { COLORS } from '../../../config/theme.js';
import { getContrastRatio } from '../../../utils/color.js';
import { createStopCatalog } from '../../stops/stopCatalog.js';
import { createCollection } from '../features.js';
import { getLineColor } from '../lineColor.js';
import { createBusLineLayers, createRailLineLayers } from '../lineLayers.js';
import { addOverlays, createMapStyle } from '../mapStyle.js';
import {
  createBusStopLayers,
  createSelectedStopLayers,
  createStationLayers,
  RIDER_LAYERS,
} from '../stopLayers.js';
import { describeRide, layOutTrip } from '../tripGeometry.js';
import { createTripOverlays } from '../tripOverlays.js';

const URLS = {
  tilesUrl: 'pmtiles://file:///data/basemap.pmtiles',
  glyphsUrl: 'file:///data/{fontstack}.{range}.pbf',
};
const catalog = createStopCatalog(createStopList());

/** The basemap under every layer that any map of the app draws. */
function createCompleteStyle(theme) {
  const stops = [STOPS.belmont, STOPS.fullerton].map((stop, sequence) => ({ ...stop, sequence }));
  const ride = describeRide(layOutTrip([], stops), {
    vehicle: null,
    boardSequence: 0,
    alightSequence: 1,
  });
  const layers = [
    ...createBusLineLayers({ isVisible: true }, theme),
    ...createRailLineLayers({ routes: catalog.routes, modes: ALL_MODES, hasNames: true }, theme),
    ...createBusStopLayers({ isVisible: true }, theme),
    ...createStationLayers({ selectedStopId: STOPS.belmont.id }, theme),
    ...RIDER_LAYERS,
    ...createSelectedStopLayers(theme),
  ];
  return addOverlays(createMapStyle(theme.colors, URLS), [
    { id: 'system', data: createCollection([]), layers },
    ...createTripOverlays(ride, catalog.getRoute('cta:Red'), theme),
  ]);
}

describe.each(['light', 'dark'])('the %s style', (scheme) => {
  const theme = { colors: COLORS[scheme], isDark: scheme === 'dark', fontScale: 1 };

  test('passes MapLibre’s validator', () => {
    expect(validateStyleMin(createCompleteStyle(theme))).toEqual([]);
  });

  test('names no network resource', () => {
    expect(JSON.stringify(createCompleteStyle(theme))).not.toMatch(/https?:/);
  });

  test('sets every label in a bundled font', () => {
    const labelLayers = createCompleteStyle(theme).layers.filter(({ type }) => type === 'symbol');
    const fontNames = labelLayers.map(({ layout }) => layout['text-font'].flat().at(-1));

    expect(new Set(fontNames)).toEqual(new Set(Object.values(MAP_FONTS)));
  });
});

test('the Brown Line is lightened to show on the dark map', () => {
  const color = getLineColor(catalog.getRoute('cta:Brn'), { colors: COLORS.dark, isDark: true });

  expect(getContrastRatio(color, COLORS.dark.mapLand)).toBeGreaterThanOrEqual(2.8);
});

test('the Red Line keeps its own color on the light map', () => {
  expect(getLineColor(catalog.getRoute('cta:Red'), { colors: COLORS.light, isDark: false })).toBe(
    '#C60C30',
  );
});
