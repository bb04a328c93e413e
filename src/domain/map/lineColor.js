import { getContrastRatio } from '../../utils/color.js';

const MIN_CONTRAST = { light: 1.45, dark: 2.8 };
const MIX_STEP = 0.04;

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

/** Returns a route's color on the map. Yellow darkens to show on the light map, and Brown lightens on the dark. */
export function getLineColor(route, { colors, isDark }) {
  let color = route.mode === 'bus' ? colors.busBadge : route.color;
  while (getContrastRatio(color, colors.mapLand) < MIN_CONTRAST[isDark ? 'dark' : 'light']) {
    color = mixColors(color, colors.text, MIX_STEP);
  }
  return color;
}
