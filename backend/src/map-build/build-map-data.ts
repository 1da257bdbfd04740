import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import { publishManifest, readManifest, type Manifest, type Roads } from '../map-data/manifest.ts';
import { downloadExtract } from './download-extract.ts';
import { checkExtract, hashExtract } from './extract-file.ts';
import { lockFolder } from './folder-lock.ts';
import { buildGraph, GRAPH_VERSION } from './graph/index.ts';
import { MapDataError } from './map-data-error.ts';
import { buildPlaceIndex, PLACE_INDEX_VERSION } from './places/index.ts';
import { buildTiles } from './tiles/index.ts';

export interface BuildOptions {
  /** An `.osm.pbf`: a file, or an http(s) URL. */
  extract: string;
  dataDir: string;
  roads: Roads;
  /** Make the extract's map tiles too. Without it, tiles made earlier stay in use. */
  tiles?: boolean;
  onProgress?: (message: string) => void;
}

const WORK_PREFIX = '.building-';
/** The only names that a build may delete: the folder can hold the operator's files too. */
const OWN_NAME = /^(\.building-|(graph|places|tiles)-[0-9a-f]{16}\b)/;

/**
 * Turns an extract into what the API serves. Each part is named after the extract's hash and its
 * own format, and is made only if it is missing. The API sees nothing until all are ready.
 */
export async function buildMapData(options: BuildOptions): Promise<void> {
  const { roads, onProgress } = options;
  const dataDir = path.resolve(options.dataDir);
  await mkdir(dataDir, { recursive: true }).catch((cause: NodeJS.ErrnoException) => {
    throw new MapDataError(`Could not make the folder ${options.dataDir} (${cause.code}).`, {
      cause,
    });
  });
  const release = await lockFolder(dataDir, () => onProgress?.('Waiting for another map build'));
  try {
    await removeUnused(dataDir, name => !name.startsWith(WORK_PREFIX));
    const before = readManifest(dataDir);
    const parts = { ...before?.parts, ...(await buildParts({ ...options, dataDir })) };
    const isSame = before && isDeepStrictEqual(parts, before.parts);
    const retired = isSame ? before.retired : Object.values(before?.parts ?? {});
    await publishManifest(dataDir, { roads, parts, retired });
    await removeUnused(dataDir, name => [...Object.values(parts), ...retired].includes(name));
  } finally {
    release();
  }
}

async function buildParts(options: BuildOptions): Promise<Manifest['parts']> {
  const { dataDir, onProgress } = options;
  const workDir = await mkdtemp(path.join(dataDir, WORK_PREFIX));

  async function part(
    name: string,
    label: string,
    build: (out: string) => Promise<unknown>,
  ): Promise<string> {
    if (!existsSync(path.join(dataDir, name))) {
      onProgress?.(`Building the ${label}`);
      await build(path.join(workDir, name)).catch((cause: Error) => {
        throw new MapDataError(
          `Could not build the ${label} from ${options.extract}: ${cause.message}`,
          { cause },
        );
      });
      await rename(path.join(workDir, name), path.join(dataDir, name));
    }
    return name;
  }

  try {
    const extract = await obtainExtract(options, workDir);
    const hash = await hashExtract(extract);
    // Tiles come first: they need a program that may be missing, which is best heard at once.
    const tiles =
      options.tiles &&
      (await part(`tiles-${hash}.mbtiles`, 'map tiles', out => buildTiles(extract, out)));
    const places = await part(`places-${hash}-v${PLACE_INDEX_VERSION}`, 'place index', out =>
      buildPlaceIndex(extract, out),
    );
    const graph = await part(`graph-${hash}-v${GRAPH_VERSION}`, 'routing graph', out =>
      buildGraph(extract, out, workDir),
    );
    return { graph, places, ...(tiles && { tiles }) };
  } finally {
    await rm(workDir, { recursive: true, force: true });
  }
}

async function obtainExtract(
  { extract, dataDir, onProgress }: BuildOptions,
  workDir: string,
): Promise<string> {
  if (/^https?:\/\//i.test(extract)) {
    onProgress?.(`Fetching ${extract}`);
    return downloadExtract(extract, dataDir, workDir);
  }
  await checkExtract(extract);
  return extract;
}

async function removeUnused(dataDir: string, isUsed: (name: string) => boolean): Promise<void> {
  for (const name of await readdir(dataDir)) {
    if (OWN_NAME.test(name) && !isUsed(name)) {
      await rm(path.join(dataDir, name), { recursive: true, force: true, maxRetries: 5 });
    }
  }
}
