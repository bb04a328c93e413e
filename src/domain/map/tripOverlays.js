import { mixColors } from '../../utils/color.js';
import { interpolateByZoom, isEqual } from './expressions.js';
import { createCollection, createFeature, toCoordinate } from './features.js';
import {
  createTrackLabelLayers,
  getCasingColor,
  getStopFillColor,
  ROUND_LINE,
  scaleLabel,
} from './layerParts.js';
import { getLineColor } from './lineColor.js';
import { toMapLabel } from './mapLabel.js';

const LINE_PARTS = ['route', 'ridden', 'remaining'];
const MAX_EAST_WEST_DEGREES = 27;
const FADED_FRACTION = 0.62;

/** Bus stops are a block apart, so those between the rider's two wait for a closer zoom. */
const MIN_NAME_ZOOM = { bus: 13, rail: 10, commuter: 8 };
const MIN_STOP_ZOOM = { bus: 11.3, rail: 10, commuter: 8 };

function createLineOverlay(ride, { color, fadedColor, casingColor }) {
  const createLayer = (id, part, lineColor, width) => ({
    id,
    type: 'line',
    filter: isEqual('part', part),
    layout: ROUND_LINE,
    paint: { 'line-color': lineColor, 'line-width': width },
  });
  const features = LINE_PARTS.filter((part) => ride[part].length > 1).map((part) =>
    createFeature('LineString', ride[part].map(toCoordinate), { part }),
  );

  return {
    id: 'trip-line',
    data: createCollection(features),
    layers: [
      createLayer('trip-route', 'route', fadedColor, 2.5),
      createLayer('trip-ridden', 'ridden', fadedColor, 6),
      createLayer('trip-casing', 'remaining', casingColor, 9),
      createLayer('trip-remaining', 'remaining', color, 6),
    ],
  };
}

function getLabelRank(stop, index, stops) {
  if (index === stops.length - 1) return 0;
  if (index === 0) return 1;
  return stop.passed ? 3 : 2;
}

function createStopOverlay({ stops }, route, theme, { color, fadedColor }) {
  const features = stops.map((stop, index) =>
    createFeature('Point', toCoordinate(stop), {
      name: toMapLabel(stop.name),
      isEnd: index === 0 || index === stops.length - 1,
      isEastWest: Math.abs((stop.bearing % 180) - 90) < MAX_EAST_WEST_DEGREES,
      isPassed: stop.passed,
      rank: getLabelRank(stop, index, stops),
    }),
  );
  const createPassedCase = (passedValue, value) => [
    'case',
    isEqual('isPassed', true),
    passedValue,
    value,
  ];
  const createLayers = ({ id, isEnd, minzoom, radius, strokeWidth, textSize }) => ({
    circles: {
      id,
      type: 'circle',
      minzoom,
      filter: isEqual('isEnd', isEnd),
      paint: {
        'circle-radius': radius,
        'circle-color': getStopFillColor(theme),
        'circle-stroke-width': strokeWidth,
        'circle-stroke-color': createPassedCase(fadedColor, color),
      },
    },
    labels: createTrackLabelLayers(theme, {
      id: `${id}-names`,
      minzoom: isEnd ? 0 : MIN_NAME_ZOOM[route.mode],
      conditions: [isEqual('isEnd', isEnd)],
      layout: {
        'text-size': scaleLabel(textSize, theme),
        'text-radial-offset': 1,
        'text-padding': 5,
      },
      paint: { 'text-color': createPassedCase(theme.colors.secondaryText, theme.colors.text) },
    }),
  });
  const minzoom = MIN_STOP_ZOOM[route.mode];
  const between = createLayers({
    id: 'trip-stops',
    isEnd: false,
    minzoom,
    radius: interpolateByZoom({ [minzoom]: 2.5, [minzoom + 2]: 4.5 }),
    strokeWidth: interpolateByZoom({ [minzoom]: 2, [minzoom + 2]: 3 }),
    textSize: 12.5,
  });
  const ends = createLayers({
    id: 'trip-ends',
    isEnd: true,
    minzoom: 0,
    radius: 5.5,
    strokeWidth: 4,
    textSize: 14,
  });

  return {
    id: 'trip-stops',
    data: createCollection(features),
    layers: [between.circles, ends.circles, ...between.labels, ...ends.labels],
  };
}

/** Returns the overlays of a ride from describeRide: its line, with the ridden part faded, and its stops. */
export function createTripOverlays(ride, route, theme) {
  const color = getLineColor(route, theme);
  const palette = {
    color,
    fadedColor: mixColors(color, theme.colors.mapLand, FADED_FRACTION),
    casingColor: getCasingColor(theme),
  };
  return [createLineOverlay(ride, palette), createStopOverlay(ride, route, theme, palette)];
}
