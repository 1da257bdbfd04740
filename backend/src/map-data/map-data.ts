import { existsSync } from 'node:fs';
import path from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { SETTINGS, SettingsError, type Settings } from '../settings/settings.ts';
import { readManifest, type Roads } from './manifest.ts';

/** Where the published map data lies. Read once, so a new build takes effect at the next start. */
@Injectable()
export class MapData {
  readonly roads: Roads;
  readonly graphDir: string;
  readonly placesFile: string;
  /** Null when MAP_TILES is not set and no tiles were built. */
  readonly tilesFile: string | null;

  constructor(@Inject(SETTINGS) { MAP_DATA_DIR, MAP_TILES }: Settings) {
    const manifest = readManifest(MAP_DATA_DIR);
    if (!manifest) {
      throw needsBuild(`${MAP_DATA_DIR} holds no map data`);
    }
    if (MAP_TILES && !existsSync(MAP_TILES)) {
      throw new SettingsError(`MAP_TILES: there is no file at ${MAP_TILES}`);
    }
    const { graph, places, tiles } = manifest.parts;
    this.roads = manifest.roads;
    this.graphDir = existingPart(MAP_DATA_DIR, graph);
    this.placesFile = existingPart(MAP_DATA_DIR, places);
    this.tilesFile = MAP_TILES ?? (tiles ? existingPart(MAP_DATA_DIR, tiles) : null);
  }
}

function existingPart(dataDir: string, name: string): string {
  const part = path.resolve(dataDir, name);
  if (!existsSync(part)) {
    throw needsBuild(`${part} is missing`);
  }
  return part;
}

/** A start-up error that names the command which mends it. */
export function needsBuild(problem: string): SettingsError {
  return new SettingsError(
    `MAP_DATA_DIR: ${problem}. Run the build-map command on an extract: sulear build-map`,
  );
}
