import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import opentype from 'opentype.js';
import { PbfWriter } from 'pbf';
import { GLYPH_RANGES, MAP_FONTS } from '../../src/config/map.js';
import { renderDistanceField } from './renderDistanceField.js';

const require = createRequire(import.meta.url);

const FONT_FILES = {
  [MAP_FONTS.regular]: '@expo-google-fonts/outfit/400Regular/Outfit_400Regular.ttf',
  [MAP_FONTS.semibold]: '@expo-google-fonts/outfit/600SemiBold/Outfit_600SemiBold.ttf',
};

// MapLibre scales glyphs from a 24 pixel em, and measures `top` from this far above the baseline.
const EM_PIXELS = 24;
const ASCENT_PIXELS = 25;

// Field numbers are those of MapLibre's glyphs.proto.
function writeGlyph({ codePoint, glyph, unitsPerEm }, writer) {
  const { left, top, width, height, bitmap } = renderDistanceField(glyph.getPath(0, 0, EM_PIXELS));
  writer.writeVarintField(1, codePoint);
  if (width > 0) writer.writeBytesField(2, bitmap);
  writer.writeVarintField(3, width);
  writer.writeVarintField(4, height);
  writer.writeSVarintField(5, left);
  writer.writeSVarintField(6, -top - ASCENT_PIXELS);
  writer.writeVarintField(7, Math.round((glyph.advanceWidth * EM_PIXELS) / unitsPerEm));
}

function writeFontStack({ fontName, font, range }, writer) {
  const [first, last] = range;
  writer.writeStringField(1, fontName);
  writer.writeStringField(2, range.join('-'));
  for (let codePoint = first; codePoint <= last; codePoint += 1) {
    const glyph = font.charToGlyph(String.fromCodePoint(codePoint));
    const isInFont = glyph.index > 0;
    if (isInFont) {
      writer.writeMessage(3, writeGlyph, { codePoint, glyph, unitsPerEm: font.unitsPerEm });
    }
  }
}

/** Writes the app's own typeface as MapLibre glyphs, in `<font name>/<range>.pbf` files. */
export async function buildGlyphs(outputDirectory) {
  for (const [fontName, fontFile] of Object.entries(FONT_FILES)) {
    const font = opentype.parse(await readFile(require.resolve(fontFile)));
    const fontDirectory = path.join(outputDirectory, fontName);
    await mkdir(fontDirectory, { recursive: true });
    for (const range of GLYPH_RANGES) {
      const writer = new PbfWriter();
      writer.writeMessage(1, writeFontStack, { fontName, font, range });
      await writeFile(path.join(fontDirectory, `${range.join('-')}.pbf`), writer.finish());
    }
  }
}
