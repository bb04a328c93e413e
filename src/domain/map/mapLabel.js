import { GLYPH_RANGES } from '../../config/map.js';

const toEscape = (codePoint) => `\\u${codePoint.toString(16).padStart(4, '0')}`;

const UNBUNDLED_CHARACTERS = new RegExp(
  `[^${GLYPH_RANGES.map((range) => range.map(toEscape).join('-')).join('')}]`,
  'g',
);

/**
 * Returns text that the bundled glyphs can draw, keeping the base letter of an accented one.
 * MapLibre Native draws no label in a tile that asks for a missing glyph range.
 */
export function toMapLabel(text) {
  return text.replace(UNBUNDLED_CHARACTERS, (character) =>
    character.normalize('NFD').replace(UNBUNDLED_CHARACTERS, ''),
  );
}
