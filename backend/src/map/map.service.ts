import { gzipSync } from 'node:zlib';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { MAP_FONTS, type GlyphPath, type MapFont } from '@sulear/core/contract';
import type { Tile } from '@sulear/core/geo';
import { Refusal } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { drawGlyphs, NO_GLYPHS, type Glyphs } from './glyphs.ts';
import { PROTOBUF, type Resource } from './resource.ts';
import { readSprites } from './sprites.ts';
import { mapStyle } from './style/index.ts';
import { Terrain } from './terrain.ts';
import { TileRepository } from './tile.repository.ts';

@Injectable()
export class MapService implements OnModuleInit {
  readonly isBlank: boolean;
  private readonly sprites = readSprites();
  private readonly fonts = new Map<MapFont, Glyphs>();

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly tiles: TileRepository,
    private readonly terrain: Terrain,
  ) {
    this.isBlank = tiles.isBlank;
  }

  async onModuleInit(): Promise<void> {
    await Promise.all(
      Object.values(MAP_FONTS).map(async font => this.fonts.set(font, await drawGlyphs(font))),
    );
  }

  style(build?: string): Resource {
    const style = mapStyle(
      this.settings.PUBLIC_URL,
      this.tiles.tileset,
      this.terrain.relief,
      build,
    );
    return { type: 'application/json', body: gzipSync(JSON.stringify(style)) };
  }

  tile(tile: Tile): Resource | undefined {
    const body = this.tiles.find(tile);
    return body && { type: PROTOBUF, body };
  }

  relief(tile: Tile): Resource {
    return { type: 'image/png', body: this.terrain.find(tile)! };
  }

  glyphs({ font, first }: GlyphPath): Resource {
    return this.fonts.get(font)?.get(first) ?? NO_GLYPHS;
  }

  sprite(name: string): Resource {
    const sprite = this.sprites.get(name);
    if (!sprite) {
      throw new Refusal('not_found', 'The map has no such sprite file.');
    }
    return sprite;
  }

  /** All that a saved map needs beside its tiles. */
  styleBytes(): number {
    const glyphs = [...this.fonts.values()].flatMap(font => [...font.values()]);
    return [this.style(), ...this.sprites.values(), ...glyphs].reduce(
      (sum, { body }) => sum + body.length,
      0,
    );
  }
}
