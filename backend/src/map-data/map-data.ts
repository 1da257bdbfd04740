import { hash } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';
import { Inject, Injectable } from '@nestjs/common';
import { LEG_RULES_VERSION } from '@sulear/core/routing';
import { SETTINGS, SettingsError, type Settings } from '../settings/settings.ts';
import { readManifest, type Roads } from './manifest.ts';

/** Where the published map data lies. Read once, so a new build takes effect at the next start. */
@Injectable()
export class MapData {
  readonly roads: Roads;
  readonly graphDir: string;
  readonly placesFile: string;
  readonly factsFile: string;
  /** Null when MAP_TILES is not set and no tiles were built. */
  readonly tilesFile: string | null;
  readonly terrainFile: string | null;
  /** Changes whenever the same question could get another leg. Copies of the API agree on it. */
  readonly build: string;

  constructor(@Inject(SETTINGS) { MAP_DATA_DIR, MAP_TILES, MAP_TERRAIN }: Settings) {
    const manifest = readManifest(MAP_DATA_DIR);
    if (!manifest) {
      throw needsBuild(`${MAP_DATA_DIR} holds no map data`);
    }
    for (const [setting, file] of Object.entries({ MAP_TILES, MAP_TERRAIN })) {
      if (file && !existsSync(file)) {
        throw new SettingsError(`${setting}: there is no file at ${file}`);
      }
    }
    const { graph, places, facts, tiles } = manifest.parts;
    if (!facts) {
      throw needsBuild(`${MAP_DATA_DIR} was built by an earlier version of Sulear`);
    }
    this.roads = manifest.roads;
    this.graphDir = existingPart(MAP_DATA_DIR, graph);
    this.placesFile = existingPart(MAP_DATA_DIR, places);
    this.factsFile = existingPart(MAP_DATA_DIR, facts);
    this.tilesFile = MAP_TILES ?? (tiles ? existingPart(MAP_DATA_DIR, tiles) : null);
    this.terrainFile = MAP_TERRAIN ?? null;
    const terrain = MAP_TERRAIN && statSync(MAP_TERRAIN).size;
    this.build = hash('sha256', [graph, places, facts, terrain, LEG_RULES_VERSION].join()).slice(
      0,
      10,
    );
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
