import fc from 'fast-check';
import { getContrastRatio, getReadableTextColor } from '../../utils/color.js';
import { COLORS, TONES } from '../theme.js';

const TEXT_COLOR_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'comfortable', 'tight', 'tooLate'].flatMap((color) =>
    ['background', 'surface', 'muted'].map((background) => [color, background]),
  ),
  ...Object.values(TONES).map(({ color, tint }) => [color, tint]),
  ['onPrimary', 'primary'],
  ['onHoliday', 'holiday'],
  ['inverseText', 'inverseSurface'],
  ['inverseSecondaryText', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
];

test.each(Object.keys(COLORS))('every text color of the %s theme reaches 4.5:1', (scheme) => {
  const colors = COLORS[scheme];

  const failingPairs = TEXT_COLOR_PAIRS.filter(
    ([color, background]) => getContrastRatio(colors[color], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

test('badge text reaches 4.5:1 on any route color', () => {
  const hexColors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

  fc.assert(
    fc.property(hexColors, (color) => {
      expect(getContrastRatio(getReadableTextColor(color), color)).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 312, numRuns: 1000 },
  );
});
