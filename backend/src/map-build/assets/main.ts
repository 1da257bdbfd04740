// The package's `prepare` script. It converts the borders and fonts that come from npm, so that the
// API need not do so at every start, and a server need not install them.
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gzipSync } from 'node:zlib';
import { GLYPHS_PER_RANGE, MAP_FONTS, type MapFont } from '@sulear/core/contract';
import fontnik from 'fontnik';
import { BORDER_FILES } from '../../countries/world.ts';
import { DRAWN_RANGES, glyphFileName, type GlyphRange } from '../../map/assets.ts';
import { generatedPath } from '../../settings/package-path.ts';
import { packBorders } from './borders.ts';

const FONT_FILES: Record<MapFont, string> = {
  [MAP_FONTS.regular]: '@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf',
  [MAP_FONTS.bold]: '@expo-google-fonts/geist/700Bold/Geist_700Bold.ttf',
};

async function drawGlyphs({ font, first }: GlyphRange): Promise<Buffer> {
  return promisify(fontnik.range)({
    font: await readFile(new URL(import.meta.resolve(FONT_FILES[font]))),
    start: first,
    end: first + GLYPHS_PER_RANGE - 1,
  });
}

/** An API that starts meanwhile never reads half a file. */
async function replaceFile(file: string, contents: string | NodeJS.TypedArray): Promise<void> {
  const unfinished = `${file}.${process.pid}`;
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(unfinished, contents);
  await rename(unfinished, file);
}

const { countries, coordinates } = packBorders();
await replaceFile(BORDER_FILES.coordinates, coordinates);
await replaceFile(BORDER_FILES.countries, JSON.stringify(countries));
for (const range of DRAWN_RANGES) {
  await replaceFile(generatedPath(glyphFileName(range)), gzipSync(await drawGlyphs(range)));
}
