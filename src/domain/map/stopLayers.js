import { MAP_FONTS } from '../../config/map.js';
import { interpolateByZoom, isEqual, toLiteral } from './expressions.js';
import {
  createStopLabelLayer,
  createTrackLabelLayers,
  getCasingColor,
  getStopFillColor,
  scaleLabel,
  toVisibility,
} from './layerParts.js';

/** The zoom from which each mode's stops are drawn, and so can be tapped. */
export const MIN_STOP_ZOOM = { commuter: 8.5, rail: 9.5, bus: 14 };
const MIN_BUS_LABEL_ZOOM = 15.5;

const HAS_OUTAGE = isEqual('hasOutage', true);

/** A marker grows with the number of lines that run side by side under it. */
const getRadius = (base, perStrand) => ['+', base, ['*', perStrand, ['get', 'strandCount']]];

/** Labels avoid symbols and not circles, so an invisible letter keeps them off each marker. */
const createClearanceLayer = ({ padding, ...layer }) => ({
  ...layer,
  type: 'symbol',
  layout: {
    'text-field': 'o',
    'text-font': toLiteral([MAP_FONTS.regular]),
    'text-size': 5,
    'text-padding': padding,
    'text-allow-overlap': true,
  },
  paint: { 'text-opacity': 0 },
});

/** Moves labels out from under the rider's marker, which is a view above the map. */
export const RIDER_LAYERS = [createClearanceLayer({ id: 'rider-clearance', padding: 6 })];

function createOutageLayers(theme) {
  const { tooLate, onPrimary } = theme.colors;
  const layer = { filter: HAS_OUTAGE, minzoom: MIN_STOP_ZOOM.commuter };
  return [
    {
      ...layer,
      id: 'outages',
      type: 'circle',
      paint: {
        'circle-radius': interpolateByZoom({ 9: 6.5, 13: 9 }),
        'circle-color': tooLate,
        'circle-stroke-color': getCasingColor(theme),
        'circle-stroke-width': 2,
      },
    },
    {
      ...layer,
      id: 'outage-marks',
      type: 'symbol',
      layout: {
        'text-field': '!',
        'text-font': toLiteral([MAP_FONTS.semibold]),
        'text-size': interpolateByZoom({ 9: 11, 13: 15 }),
        'text-allow-overlap': true,
        'text-padding': 6,
      },
      paint: { 'text-color': onPrimary },
    },
  ];
}

/** The selected stop's own layers name it, so these do not. */
export function createStationLayers({ selectedStopId }, theme) {
  const { colors, isDark } = theme;

  return [
    ...['commuter', 'rail'].map((mode) => ({
      id: `${mode}-stations`,
      type: 'circle',
      filter: isEqual('mode', mode),
      minzoom: MIN_STOP_ZOOM[mode],
      paint: {
        'circle-radius': interpolateByZoom({
          9: 1.5,
          11: 2,
          12: getRadius(2.4, 0.1),
          14: getRadius(3.2, 0.9),
          17: getRadius(4, 2),
        }),
        'circle-color': getStopFillColor(theme),
        'circle-stroke-color': isDark ? colors.background : colors.text,
        'circle-stroke-width': interpolateByZoom({ 9: 0.9, 14: 1.8 }),
      },
    })),
    ...createTrackLabelLayers(theme, {
      id: 'station-names',
      conditions: [
        ['<=', ['get', 'labelZoom'], ['zoom']],
        ['!=', ['get', 'stopId'], selectedStopId],
      ],
      layout: {
        'text-size': interpolateByZoom({ 11: scaleLabel(11, theme), 14: scaleLabel(13, theme) }),
        'text-radial-offset': ['case', HAS_OUTAGE, 1.2, getRadius(0.6, 0.12)],
      },
    }),
    createClearanceLayer({ id: 'station-clearance', minzoom: 11, padding: 0 }),
    ...createOutageLayers(theme),
  ];
}

export function createBusStopLayers({ isVisible }, theme) {
  return [
    {
      id: 'bus-stops',
      type: 'circle',
      minzoom: MIN_STOP_ZOOM.bus,
      layout: toVisibility(isVisible),
      paint: {
        'circle-radius': interpolateByZoom({ 14: 2, 17: 5 }),
        'circle-color': getStopFillColor(theme),
        'circle-stroke-color': theme.colors.primary,
        'circle-stroke-width': interpolateByZoom({ 14: 1.2, 17: 2.2 }),
      },
    },
    createStopLabelLayer(theme, {
      id: 'bus-stop-names',
      minzoom: MIN_BUS_LABEL_ZOOM,
      layout: {
        ...toVisibility(isVisible),
        'text-font': toLiteral([MAP_FONTS.regular]),
        'text-size': scaleLabel(11.5, theme),
        'text-radial-offset': 0.8,
        'text-padding': 6,
      },
    }),
  ];
}

/** Returns the layers of the one stop that a map is about. */
export function createSelectedStopLayers(theme) {
  const { primary } = theme.colors;
  return [
    {
      id: 'selected-stop-halo',
      type: 'circle',
      paint: { 'circle-radius': 18, 'circle-color': primary, 'circle-opacity': 0.22 },
    },
    {
      id: 'selected-stop',
      type: 'circle',
      paint: {
        'circle-radius': 6,
        'circle-color': getStopFillColor(theme),
        'circle-stroke-color': primary,
        'circle-stroke-width': 4,
      },
    },
    ...createTrackLabelLayers(theme, {
      id: 'selected-stop-name',
      layout: { 'text-size': scaleLabel(14, theme), 'text-radial-offset': 1.35 },
    }),
  ];
}
