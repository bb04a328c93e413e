import { MAP_FONTS } from '../../config/map.js';
import { mixColors } from '../../utils/color.js';
import { interpolateByZoom, isEqual, toLiteral } from './expressions.js';
import { getCasingColor, ROUND_LINE, scaleLabel, toVisibility } from './layerParts.js';
import { getLineColor } from './lineColor.js';

/** The width of one strand in points, by zoom. */
const STRAND_WIDTHS = {
  rail: { 8: 1.2, 10: 2.1, 12: 2.7, 14: 3.8, 17: 6.5 },
  commuter: { 8: 1.8, 10: 1.4, 12: 1.4, 14: 2, 17: 4 },
};
const CITY_ZOOM = 9;
const CASING_WIDTH = 2;
/** Strands lie this many widths apart, so that a hairline separates two similar colors. */
const STRAND_PITCH = 1.2;

const interpolateByStrandWidth = (mode, getValue) =>
  interpolateByZoom(
    Object.fromEntries(
      Object.entries(STRAND_WIDTHS[mode]).map(([zoom, width]) => [zoom, getValue(width)]),
    ),
  );

function createStrandLayers(mode, { color, isVisible }, theme) {
  const createLayer = (id, lineColor, extraWidth) => ({
    id,
    type: 'line',
    filter: isEqual('mode', mode),
    layout: { ...ROUND_LINE, ...toVisibility(isVisible) },
    paint: {
      'line-color': lineColor,
      'line-width': interpolateByStrandWidth(mode, (width) => width + extraWidth),
      'line-offset': interpolateByStrandWidth(mode, (width) => [
        '*',
        ['get', 'offset'],
        width * STRAND_PITCH,
      ]),
    },
  });
  return [
    createLayer(`${mode}-casings`, getCasingColor(theme), CASING_WIDTH),
    createLayer(`${mode}-lines`, color, 0),
  ];
}

/** Returns a layer that repeats a route's short name along its line. */
function createRouteNameLayer(theme, { isVisible, color, ...layer }) {
  return {
    ...layer,
    type: 'symbol',
    layout: {
      ...toVisibility(isVisible),
      'symbol-placement': 'line',
      'symbol-spacing': 220,
      'text-field': ['get', 'name'],
      'text-font': toLiteral([MAP_FONTS.semibold]),
      'text-size': scaleLabel(12, theme),
      'text-rotation-alignment': 'viewport',
      'text-padding': 4,
    },
    paint: {
      'text-color': color,
      'text-halo-color': getCasingColor(theme),
      'text-halo-width': 2.6,
    },
  };
}

/**
 * Returns the layers of the L and Metra lines. Beside the L, whose colors Metra's resemble, Metra
 * turns gray as the map zooms in on the city.
 */
export function createRailLineLayers({ routes, modes, hasNames }, theme) {
  const { outline, secondaryText } = theme.colors;
  const colorCases = routes
    .filter((route) => route.mode !== 'bus')
    .flatMap((route) => [route.id, getLineColor(route, theme)]);
  const routeColor = ['match', ['get', 'routeId'], ...colorCases, outline];
  const commuterColor = modes.rail
    ? ['step', ['zoom'], routeColor, CITY_ZOOM, outline]
    : routeColor;

  return [
    ...createStrandLayers('commuter', { color: commuterColor, isVisible: modes.commuter }, theme),
    ...createStrandLayers('rail', { color: routeColor, isVisible: modes.rail }, theme),
    createRouteNameLayer(theme, {
      id: 'commuter-names',
      filter: ['all', isEqual('mode', 'commuter'), isEqual('offset', 0)],
      isVisible: modes.commuter && hasNames,
      color: secondaryText,
    }),
  ];
}

/** Returns the layers of the bus routes: thin lines, and their numbers from neighborhood zoom. */
export function createBusLineLayers({ isVisible }, theme) {
  const { primary, mapLand } = theme.colors;
  return [
    {
      id: 'bus-lines',
      type: 'line',
      layout: { ...ROUND_LINE, ...toVisibility(isVisible) },
      paint: {
        'line-color': mixColors(primary, mapLand, 0.42),
        'line-width': interpolateByZoom({ 8: 0.5, 11: 1, 14: 2, 17: 4 }),
      },
    },
    createRouteNameLayer(theme, { id: 'bus-numbers', minzoom: 11.5, isVisible, color: primary }),
  ];
}
