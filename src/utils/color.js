const BLACK = '#000000';
const WHITE = '#FFFFFF';
const MIN_TEXT_CONTRAST = 4.5;

/** Returns the [red, green, blue] of a #RRGGBB color, each from 0 to 255. */
const parseChannels = (hexColor) =>
  [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = parseChannels(hexColor).map((value) => {
    const channel = value / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG contrast ratio of two #RRGGBB colors. */
export function getContrastRatio(firstColor, secondColor) {
  const first = getRelativeLuminance(firstColor) + 0.05;
  const second = getRelativeLuminance(secondColor) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
}

/** Returns white where it reaches 4.5:1 on backgroundColor; otherwise black, which then does. */
export function getReadableTextColor(backgroundColor) {
  return getContrastRatio(WHITE, backgroundColor) >= MIN_TEXT_CONTRAST ? WHITE : BLACK;
}

/** Returns the #RRGGBB color that lies `fraction` of the way from one color to another. */
export function mixColors(fromColor, toColor, fraction) {
  const toChannels = parseChannels(toColor);
  const channels = parseChannels(fromColor)
    .map((from, index) => Math.round(from + (toChannels[index] - from) * fraction))
    .map((value) => value.toString(16).padStart(2, '0'));
  return `#${channels.join('')}`.toUpperCase();
}
