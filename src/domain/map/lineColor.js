import { getContrastRatio } from '../../utils/color.js';

const MIN_DARK_CONTRAST = 2.8;
const LIGHTEN_STEP = 0.06;

/** Returns the #RRGGBB color that lies `fraction` of the way from one color to another. */
export function mixColors(fromColor, toColor, fraction) {
  const channels = [1, 3, 5].map((offset) => {
    const [from, to] = [fromColor, toColor].map((color) =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(from + (to - from) * fraction)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`.toUpperCase();
}

/** Returns a route's color on the map. Brown and Purple are lightened to show on the dark map. */
export function getLineColor(route, { colors, isDark }) {
  let color = route.mode === 'bus' ? colors.busBadge : route.color;
  while (isDark && getContrastRatio(color, colors.mapLand) < MIN_DARK_CONTRAST) {
    color = mixColors(color, colors.text, LIGHTEN_STEP);
  }
  return color;
}
