import { hash } from 'node:crypto';
import { closeSync, existsSync, openSync, readSync, statSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_BUILD_PREFIX } from '@sulear/core/contract';
import { LEG_RULES_VERSION } from '@sulear/core/routing';
import { SettingsError, type Settings } from '../settings/settings.ts';
import { readManifest, type RoadSource } from './manifest.ts';

/** Where the published map data lies. Read once, so a new build takes effect at the next start. */
export class MapData {
  readonly roads: RoadSource;
  readonly graphDir: string;
  readonly placesFile: string;
  readonly factsFile: string;
  readonly cellsFile: string;
  /** Null when MAP_TILES is not set and no tiles were built. */
  readonly tilesFile: string | null;
  readonly terrainFile: string | null;
  /** Changes whenever the same question could get another leg. Copies of the API agree on it. */
  readonly build: string;
  readonly tileBuild: string | null;

  constructor({ MAP_DATA_DIR, MAP_TILES, MAP_TERRAIN }: Settings) {
    const manifest = readManifest(MAP_DATA_DIR);
    if (!manifest) {
      throw needsBuild(`${MAP_DATA_DIR} holds no map data`);
    }
    for (const [setting, file] of Object.entries({ MAP_TILES, MAP_TERRAIN })) {
      if (file && !existsSync(file)) {
        throw new SettingsError(`${setting}: there is no file at ${file}`);
      }
    }
    const { graph, places, facts, cells, tiles } = manifest.parts;
    if (!facts || !cells) {
      throw needsBuild(`${MAP_DATA_DIR} was built by an earlier version of Sulear`);
    }
    this.roads = manifest.roads;
    this.graphDir = existingPart(MAP_DATA_DIR, graph);
    this.placesFile = existingPart(MAP_DATA_DIR, places);
    this.factsFile = existingPart(MAP_DATA_DIR, facts);
    this.cellsFile = existingPart(MAP_DATA_DIR, cells);
    this.tilesFile = MAP_TILES ?? (tiles ? existingPart(MAP_DATA_DIR, tiles) : null);
    this.terrainFile = MAP_TERRAIN ?? null;
    const terrain = MAP_TERRAIN && statSync(MAP_TERRAIN).size;
    const prefix = this.roads === 'sample' ? SAMPLE_BUILD_PREFIX : '';
    this.build = prefix + shortHash([graph, places, facts, terrain, LEG_RULES_VERSION]);
    this.tileBuild = this.tilesFile && shortHash([nameTiles(this.tilesFile), terrain]);
  }
}

function shortHash(parts: unknown[]): string {
  return hash('sha256', parts.join()).slice(0, 10);
}

/** By the file's size and its start, where SQLite counts its changes. All of it would take minutes. */
function nameTiles(file: string): string {
  const start = Buffer.alloc(2 ** 20);
  const descriptor = openSync(file, 'r');
  try {
    readSync(descriptor, start);
  } catch (error) {
    throw new SettingsError(`MAP_TILES: ${file} cannot be read (${(error as Error).message})`);
  } finally {
    closeSync(descriptor);
  }
  return shortHash([statSync(file).size, hash('sha256', start)]);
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
