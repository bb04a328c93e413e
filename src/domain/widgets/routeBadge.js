import { COLORS, RADII } from '../../config/theme.js';
import { getReadableTextColor } from '../../utils/color.js';

const CORNER_RADII = { bus: RADII.badge - 2, rail: RADII.chip, commuter: 2 };

/** A route's badge as plain values, for the widgets and the lock screen, which have no theme. */
export function describeRouteBadge(route) {
  // The dark theme's slate also reads well on white.
  const color = route.mode === 'bus' ? COLORS.dark.busBadge : route.color;
  return {
    text: route.shortName,
    color,
    textColor: getReadableTextColor(color),
    cornerRadius: CORNER_RADII[route.mode],
  };
}
