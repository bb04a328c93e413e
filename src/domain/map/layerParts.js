import { MAP_FONTS } from '../../config/map.js';
import { toLiteral } from './expressions.js';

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
