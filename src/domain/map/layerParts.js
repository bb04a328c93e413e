import { MAP_FONTS } from '../../config/map.js';
import { isEqual, toLiteral } from './expressions.js';

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' };

export const toVisibility = (isVisible) => ({ visibility: isVisible ? 'visible' : 'none' });

/** Map labels grow less than other text, because larger ones would crowd each other out. */
const MAX_LABEL_SCALE = 1.35;

export const scaleLabel = (size, { fontScale }) => size * Math.min(fontScale, MAX_LABEL_SCALE);

/** Returns the outline that separates a line or a label from the basemap. */
export const getCasingColor = ({ colors, isDark }) => (isDark ? colors.mapLand : colors.surface);

/** Returns the fill of a stop's circle, which is light in both themes. */
export const getStopFillColor = ({ colors }) => colors.inverseText;

/** Returns a layer that names points, on whichever side has room. Lower `rank` values win. */
export function createStopLabelLayer(theme, { layout, paint, ...layer }) {
  return {
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': toLiteral([MAP_FONTS.semibold]),
      'text-variable-anchor': toLiteral(['left', 'right', 'top', 'bottom']),
      'text-justify': 'auto',
      'text-max-width': 9,
      'text-line-height': 1.05,
      'symbol-sort-key': ['get', 'rank'],
      ...layout,
    },
    paint: {
      'text-color': theme.colors.text,
      'text-halo-color': getCasingColor(theme),
      'text-halo-width': 1.6,
      ...paint,
    },
  };
}

/** Returns two label layers, so that a name sits beside its track and not along it. */
export function createTrackLabelLayers(theme, { id, conditions = [], layout, ...layer }) {
  return [
    { suffix: 'east-west', isEastWest: true, anchors: ['bottom', 'top'] },
    { suffix: 'north-south', isEastWest: false, anchors: ['left', 'right'] },
  ].map(({ suffix, isEastWest, anchors }) =>
    createStopLabelLayer(theme, {
      ...layer,
      id: `${id}-${suffix}`,
      filter: ['all', isEqual('isEastWest', isEastWest), ...conditions],
      layout: { ...layout, 'text-variable-anchor': toLiteral(anchors) },
    }),
  );
}
