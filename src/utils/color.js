const BLACK = '#000000';
const WHITE = '#FFFFFF';
const MIN_TEXT_CONTRAST = 4.5;

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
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
