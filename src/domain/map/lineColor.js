import { getContrastRatio, mixColors } from '../../utils/color.js';

const MIN_CONTRAST = { light: 1.45, dark: 2.8 };
const MIX_STEP = 0.04;

/** Returns a route's color on the map. Yellow darkens to show on the light map, and Brown lightens on the dark. */
export function getLineColor(route, { colors, isDark }) {
  let color = route.mode === 'bus' ? colors.busBadge : route.color;
  while (getContrastRatio(color, colors.mapLand) < MIN_CONTRAST[isDark ? 'dark' : 'light']) {
    color = mixColors(color, colors.text, MIX_STEP);
  }
  return color;
}
