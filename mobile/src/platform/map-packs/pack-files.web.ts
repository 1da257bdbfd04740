import { GLYPHS_PER_RANGE, MAP_FONTS } from '@sulear/core/contract';
import { atSourceZooms, distinctTiles, eachTile, type TileBox } from '@sulear/core/geo';

/** The parts of the server's style that name other files. */
export interface Style {
  glyphs: string;
  sprite: string;
  sources: Record<
    string,
    { type: string; tiles: [string]; minzoom: number; maxzoom: number; tileSize?: number }
  >;
}

const SPRITE_ENDINGS = ['.json', '.png', '@2x.json', '@2x.png'];

/** Alphabets and punctuation. With no file for a character, MapLibre GL draws it in a local font. */
const GLYPH_RANGES = 34;

function glyphUrls(template: string, font: string): string[] {
  return Array.from({ length: GLYPH_RANGES }, (_, index) => {
    const first = index * GLYPHS_PER_RANGE;
    return template
      .replace('{fontstack}', font)
      .replace('{range}', `${first}-${first + GLYPHS_PER_RANGE - 1}`);
  });
}

/** The address of every file that the style needs to draw the boxes, each once. */
export function filesOf({ glyphs, sprite, sources }: Style, boxes: TileBox[]): string[] {
  const tileUrls = Object.values(sources).flatMap(source => {
    const {
      tiles: [template],
      minzoom: minZoom,
      maxzoom: maxZoom,
      tileSize,
    } = source;
    const ranges = distinctTiles(atSourceZooms(boxes, { minZoom, maxZoom, tileSize }));
    return Array.from(eachTile(ranges), ({ z, x, y }) =>
      template.replace('{z}/{x}/{y}', `${z}/${x}/${y}`),
    );
  });
  return [
    ...SPRITE_ENDINGS.map(ending => sprite + ending),
    ...Object.values(MAP_FONTS).flatMap(font => glyphUrls(glyphs, font)),
    ...tileUrls,
  ];
}
