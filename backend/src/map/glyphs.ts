import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { GLYPHS_PER_RANGE, MAP_FONTS, type MapFont } from '@sulear/core/contract';
import fontnik from 'fontnik';
import { PROTOBUF, type Resource } from './resource.ts';

/** A font's glyph files, by the first code point of each. */
export type Glyphs = Map<number, Resource>;

const FONT_FILES: Record<MapFont, string> = {
  [MAP_FONTS.regular]: '@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf',
  [MAP_FONTS.bold]: '@expo-google-fonts/geist/700Bold/Geist_700Bold.ttf',
};

/**
 * A phone saves every range of every font, so only these hold anything: Latin with its
 * extensions and accents (Guarani needs them), punctuation, signs such as №, and shapes.
 */
const DRAWN_RANGES = [0x0000, 0x0100, 0x0200, 0x0300, 0x1e00, 0x2000, 0x2100, 0x2500];

export const NO_GLYPHS: Resource = { type: PROTOBUF, body: Buffer.alloc(0) };

export async function drawGlyphs(name: MapFont): Promise<Glyphs> {
  const font = await readFile(createRequire(import.meta.url).resolve(FONT_FILES[name]));
  const glyphs: Glyphs = new Map();
  for (const start of DRAWN_RANGES) {
    const range = await promisify(fontnik.range)({
      font,
      start,
      end: start + GLYPHS_PER_RANGE - 1,
    });
    glyphs.set(start, { type: PROTOBUF, body: gzipSync(range) });
  }
  return glyphs;
}
