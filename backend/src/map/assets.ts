import { readFileSync } from 'node:fs';
import { MAP_FONTS, type MapFont } from '@sulear/core/contract';
import { generatedPath, packagePath } from '../settings/package-path.ts';
import { PROTOBUF, type Resource } from './resource.ts';

const SPRITE_FILES = {
  'sprite.json': 'application/json',
  'sprite.png': 'image/png',
  'sprite@2x.json': 'application/json',
  'sprite@2x.png': 'image/png',
};

/**
 * A phone saves every range of every font, so only these hold anything: Latin with its
 * extensions and accents (Guarani needs them), punctuation, signs such as №, and shapes.
 */
const FIRST_CODE_POINTS = [0x0000, 0x0100, 0x0200, 0x0300, 0x1e00, 0x2000, 0x2100, 0x2500];

export interface GlyphRange {
  font: MapFont;
  first: number;
}

export const DRAWN_RANGES = Object.values(MAP_FONTS).flatMap(font =>
  FIRST_CODE_POINTS.map((first): GlyphRange => ({ font, first })),
);

export const NO_GLYPHS: Resource = { type: PROTOBUF, body: Buffer.alloc(0) };

export function glyphFileName({ font, first }: GlyphRange): string {
  return `${font} ${first}.pbf.gz`;
}

export function readGlyphs(): Map<string, Resource> {
  return new Map(
    DRAWN_RANGES.map(glyphFileName).map(name => [
      name,
      { type: PROTOBUF, body: readFileSync(generatedPath(name)) },
    ]),
  );
}

export function readSprites(): Map<string, Resource> {
  return new Map(
    Object.entries(SPRITE_FILES).map(([name, type]) => [
      name,
      { type, body: readFileSync(packagePath('map-assets', 'sprites', name)) },
    ]),
  );
}
