import { gzipSync } from 'node:zlib';
import { Inject, Injectable } from '@nestjs/common';
import type { GlyphPath } from '@sulear/core/contract';
import type { Tile } from '@sulear/core/geo';
import { sumBy } from 'es-toolkit/math/sumBy';
import { Refusal } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { glyphFileName, NO_GLYPHS, readGlyphs, readSprites } from './assets.ts';
import { PROTOBUF, type Resource } from './resource.ts';
import { mapStyle } from './style/index.ts';
import { Terrain } from './terrain.ts';
import { TileRepository } from './tile.repository.ts';

@Injectable()
export class MapService {
  readonly isBlank: boolean;
  private readonly sprites = readSprites();
  private readonly glyphFiles = readGlyphs();

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    private readonly tiles: TileRepository,
    private readonly terrain: Terrain,
  ) {
    this.isBlank = tiles.isBlank;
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

  glyphs(range: GlyphPath): Resource {
    return this.glyphFiles.get(glyphFileName(range)) ?? NO_GLYPHS;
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
    const files = [this.style(), ...this.sprites.values(), ...this.glyphFiles.values()];
    return sumBy(files, ({ body }) => body.length);
  }
}
