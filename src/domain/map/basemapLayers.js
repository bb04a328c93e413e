import { MAP_FONTS } from '../../config/map.js';
import { interpolateByZoom, isEqual } from './expressions.js';
import { ROUND_LINE } from './layerParts.js';

export const BASEMAP_SOURCE_ID = 'basemap';

/** The Protomaps layers and `kind` values that the style draws. The data build drops the rest. */
export const DRAWN_KINDS = {
  landuse: [
    'park',
    'national_park',
    'nature_reserve',
    'forest',
    'wood',
    'cemetery',
    'golf_course',
    'recreation_ground',
    'zoo',
  ],
  water: ['ocean', 'lake', 'water', 'river', 'canal'],
  roads: ['highway', 'major_road', 'minor_road'],
  places: ['locality', 'macrohood', 'neighbourhood'],
};

const IS_POLYGON = ['==', ['geometry-type'], 'Polygon'];
const IS_LINE = ['==', ['geometry-type'], 'LineString'];
const ROAD_WIDTH_BASE = 1.6;
/** A town's name shows for this many zoom levels, so "Chicago" leaves before it lies under the Loop. */
const TOWN_NAME_ZOOM_SPAN = 4;

const createLayer = (sourceLayer, layer) => ({
  source: BASEMAP_SOURCE_ID,
  'source-layer': sourceLayer,
  ...layer,
});

const createRoadLayer = ({ id, filter, minzoom, color, widths }) =>
  createLayer('roads', {
    id,
    type: 'line',
    filter,
    minzoom,
    layout: ROUND_LINE,
    paint: { 'line-color': color, 'line-width': interpolateByZoom(widths, ROAD_WIDTH_BASE) },
  });

function createGroundLayers(colors) {
  const isHighway = isEqual('kind', 'highway');
  return [
    { id: 'land', type: 'background', paint: { 'background-color': colors.mapLand } },
    createLayer('landuse', { id: 'parks', type: 'fill', paint: { 'fill-color': colors.mapPark } }),
    createLayer('water', {
      id: 'water',
      type: 'fill',
      filter: IS_POLYGON,
      paint: { 'fill-color': colors.mapWater },
    }),
    createLayer('water', {
      id: 'rivers',
      type: 'line',
      filter: IS_LINE,
      layout: ROUND_LINE,
      paint: {
        'line-color': colors.mapWater,
        'line-width': interpolateByZoom({ 8: 0.6, 12: 2, 17: 16 }, ROAD_WIDTH_BASE),
      },
    }),
    createRoadLayer({
      id: 'minor-roads',
      filter: isEqual('kind', 'minor_road'),
      minzoom: 12,
      color: colors.mapRoad,
      widths: { 12: 0.3, 14: 1.6, 17: 10 },
    }),
    createRoadLayer({
      id: 'major-roads',
      filter: ['any', isEqual('kind', 'major_road'), ['all', isHighway, ['has', 'is_link']]],
      minzoom: 8.5,
      color: colors.mapRoad,
      widths: { 8.5: 0.3, 11: 1.1, 14: 3.6, 17: 16 },
    }),
    createRoadLayer({
      id: 'highways',
      filter: ['all', isHighway, ['!', ['has', 'is_link']]],
      minzoom: 0,
      color: colors.mapRoad,
      widths: { 7: 1, 11: 2.6, 14: 6, 17: 20 },
    }),
  ];
}

function createLabelLayers(colors) {
  const createLabelLayer = (sourceLayer, { layout, ...layer }) =>
    createLayer(sourceLayer, {
      ...layer,
      type: 'symbol',
      layout: { 'text-field': ['get', 'name'], 'text-font': [MAP_FONTS.regular], ...layout },
      paint: {
        'text-color': colors.secondaryText,
        'text-halo-color': colors.mapLand,
        'text-halo-width': 1.2,
      },
    });
  const isLocality = isEqual('kind', 'locality');
  const placeLayout = { 'symbol-sort-key': ['get', 'min_zoom'], 'text-max-width': 7 };

  return [
    createLabelLayer('roads', {
      id: 'minor-road-names',
      filter: isEqual('kind', 'minor_road'),
      minzoom: 15,
      layout: { 'symbol-placement': 'line', 'text-size': 11 },
    }),
    createLabelLayer('roads', {
      id: 'major-road-names',
      filter: ['!=', ['get', 'kind'], 'minor_road'],
      minzoom: 13.5,
      layout: { 'symbol-placement': 'line', 'text-size': 11.5 },
    }),
    createLabelLayer('places', {
      id: 'neighborhood-names',
      filter: ['!', isLocality],
      minzoom: 11.5,
      maxzoom: 14,
      layout: {
        ...placeLayout,
        'text-size': 10,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-padding': 28,
      },
    }),
    createLabelLayer('places', {
      id: 'town-names',
      filter: [
        'all',
        isLocality,
        ['<=', ['get', 'min_zoom'], ['zoom']],
        ['<=', ['zoom'], ['+', ['get', 'min_zoom'], TOWN_NAME_ZOOM_SPAN]],
      ],
      maxzoom: 12.5,
      layout: {
        ...placeLayout,
        'text-size': interpolateByZoom({ 7: 11, 12: 13 }),
        'text-padding': 20,
      },
    }),
  ];
}

/** Returns the pale layers under every map: land, parks, water, roads and their names. */
export function createBasemapLayers(colors) {
  return [...createGroundLayers(colors), ...createLabelLayers(colors)];
}
