import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import {
  publishManifest,
  readManifest,
  type Manifest,
  type RoadSource,
} from '../map-data/manifest.ts';
import { cellsPart } from './cells/index.ts';
import { downloadExtract } from './download-extract.ts';
import { checkExtract, hashExtract } from './extract-file.ts';
import { lockFolder } from './folder-lock.ts';
import { graphPart } from './graph/index.ts';
import { MapDataError } from './map-data-error.ts';
import type { MapPart } from './part.ts';
import { placesPart } from './places/index.ts';
import { progressLines } from './progress.ts';
import { factsPart } from './road-facts.ts';
import { tilesPart } from './tiles/index.ts';

export interface BuildOptions {
  /** An `.osm.pbf`: a file, or an http(s) URL. */
  extract: string;
  dataDir: string;
  roads: RoadSource;
  /** Make the extract's map tiles too. Without it, tiles made earlier stay in use. */
  tiles?: boolean;
  /** An `.mbtiles` of Terrarium tiles, for the heights of the roads that phones save. */
  terrain?: string;
  onProgress?: (line: string) => void;
}

interface Build {
  /** The extract as the operator named it. */
  source: string;
  extract: string;
  hash: string;
  dataDir: string;
  roads: RoadSource;
  say: (line: string) => void;
}

/** The API cannot start without these, and they must be of one extract, so they go out together. */
const routingParts = (terrain?: string): MapPart[] => [
  placesPart,
  factsPart,
  graphPart,
  cellsPart(terrain),
];
const ALL_PARTS = [...routingParts(), tilesPart];

const WORK_PREFIX = '.building-';
/** With work folders, the only names that a build may delete: the rest are the operator's. */
const PART_NAME = new RegExp(`^(${ALL_PARTS.map(part => part.kind).join('|')})-[0-9a-f]{16}\\b`);

const kindOf = (name: string): string | undefined => PART_NAME.exec(name)?.[1];
const remove = (file: string): Promise<void> =>
  rm(file, { recursive: true, force: true, maxRetries: 5 });

/**
 * Turns an extract into what the API serves. Each part is named after the extract's hash and its
 * own format, and is made only if it is missing. Tiles take longest and the API can do without
 * them, so all else is published before they start.
 */
export async function buildMapData(options: BuildOptions): Promise<void> {
  const { extract: source, roads, tiles, onProgress: say = () => {} } = options;
  const parts = routingParts(options.terrain);
  for (const part of tiles ? ALL_PARTS : parts) {
    await part.checkTools?.();
  }
  const dataDir = path.resolve(options.dataDir);
  await mkdir(dataDir, { recursive: true }).catch((cause: NodeJS.ErrnoException) => {
    throw new MapDataError(`Could not make the folder ${options.dataDir} (${cause.code}).`, {
      cause,
    });
  });
  const release = await lockFolder(dataDir, () => say('Waiting for another map build'));
  try {
    await removeFrom(dataDir, name => name.startsWith(WORK_PREFIX));
    const extract = await obtainExtract(source, dataDir, say);
    const build = { source, extract, hash: await hashExtract(extract), dataDir, roads, say };
    await buildAndPublish(parts, build);
    if (tiles) {
      if (!(await isBuilt(tilesPart, build))) {
        say('Roads and places are ready: the API can start, and route, before the tiles are done.');
      }
      await buildAndPublish([tilesPart], build);
    }
  } finally {
    release();
  }
}

async function obtainExtract(source: string, dataDir: string, say: Build['say']): Promise<string> {
  if (/^https?:\/\//i.test(source)) {
    say(`Fetching ${source}`);
    return inWorkDir(dataDir, workDir =>
      downloadExtract(source, dataDir, workDir, progressLines(say)),
    );
  }
  await checkExtract(source);
  return source;
}

const nameOf = (part: MapPart, { hash }: Build): string => `${part.kind}-${hash}${part.suffix}`;

async function isBuilt(part: MapPart, build: Build): Promise<boolean> {
  const built = path.join(build.dataDir, nameOf(part, build));
  return existsSync(built) && (part.isWhole?.(built) ?? true);
}

async function buildAndPublish(parts: MapPart[], build: Build): Promise<void> {
  for (const part of parts) {
    if (!(await isBuilt(part, build))) {
      await buildPart(part, build);
    }
  }
  await publish(Object.fromEntries(parts.map(part => [part.kind, nameOf(part, build)])), build);
}

async function buildPart(part: MapPart, build: Build): Promise<void> {
  const { source, extract, dataDir, say } = build;
  const name = nameOf(part, build);
  const report = progressLines(say);
  await inWorkDir(dataDir, async workDir => {
    say(`Building the ${part.label}`);
    const out = path.join(workDir, name);
    const scratchDir = path.join(workDir, 'scratch');
    await mkdir(scratchDir);
    const pathOf = (built: MapPart): string => path.join(dataDir, nameOf(built, build));
    await part.build({ extract, out, scratchDir, pathOf, report }).catch((cause: Error) => {
      throw new MapDataError(`Could not build the ${part.label} from ${source}: ${cause.message}`, {
        cause,
      });
    });
    // A damaged one may be in the way.
    await remove(path.join(dataDir, name));
    await rename(out, path.join(dataDir, name));
  });
  report('done');
}

/** Of each kind it keeps the part that was replaced last, which a running API may still read. */
async function publish(built: Partial<Manifest['parts']>, build: Build): Promise<void> {
  const { dataDir, roads } = build;
  const before = readManifest(dataDir);
  const parts = { ...before?.parts, ...built } as Manifest['parts'];
  const inUse = Object.values(parts);
  const replaced = Object.values(before?.parts ?? {}).filter(name => !inUse.includes(name));
  const retired = (before?.retired ?? [])
    .filter(name => !replaced.map(kindOf).includes(kindOf(name)))
    .concat(replaced);
  await publishManifest(dataDir, { roads, parts, retired });
  await removeFrom(dataDir, name => PART_NAME.test(name) && ![...inUse, ...retired].includes(name));
}

async function inWorkDir<Result>(
  dataDir: string,
  work: (workDir: string) => Promise<Result>,
): Promise<Result> {
  const workDir = await mkdtemp(path.join(dataDir, WORK_PREFIX));
  return work(workDir).finally(() => remove(workDir));
}

async function removeFrom(dataDir: string, isUnused: (name: string) => boolean): Promise<void> {
  for (const name of (await readdir(dataDir)).filter(isUnused)) {
    await remove(path.join(dataDir, name));
  }
}
