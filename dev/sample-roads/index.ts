import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeBaseMap } from './base-map/index.ts';
import { readChart } from './chart.ts';
import { encodeExtract } from './extract.ts';
import { drawRoad } from './roads.ts';
import { writeTerrain } from './terrain.ts';

const EXTRACT = 'sample.osm.pbf';
const TILES = 'sample.mbtiles';
const TERRAIN = 'sample-terrain.mbtiles';
const STAMP = 'sample.sha256';
/** The stamp goes last, so that an interrupted run is done again. */
const FILES = [EXTRACT, TILES, TERRAIN, STAMP];

/** Changes with the chart, the code that draws it, and the rule that its speeds allow for. */
function sourceHash(): string {
  const cwd = import.meta.dirname;
  const timeRule = join(cwd, '../../core/src/routing/driving-time.ts');
  const hash = createHash('sha256').update(readFileSync(timeRule));
  for (const file of globSync('**/*.{ts,txt}', { cwd, exclude: ['**/*.test.ts'] }).sort()) {
    hash.update(readFileSync(join(cwd, file)));
  }
  return hash.digest('hex');
}

function isCurrent(dir: string, stamp: string): boolean {
  return (
    FILES.every(file => existsSync(join(dir, file))) &&
    readFileSync(join(dir, STAMP), 'utf8') === stamp
  );
}

async function generate(dir: string, stamp: string): Promise<void> {
  const { places, links } = readChart();
  const roads = links.map(drawRoad);
  await mkdir(dir, { recursive: true });
  const draft = await mkdtemp(join(dir, 'draft-'));
  try {
    await writeFile(join(draft, EXTRACT), encodeExtract(roads, places));
    writeBaseMap(join(draft, TILES), roads, places);
    writeTerrain(join(draft, TERRAIN), roads);
    await writeFile(join(draft, STAMP), stamp);
    for (const file of FILES) {
      await rename(join(draft, file), join(dir, file));
    }
  } finally {
    await rm(draft, { recursive: true });
  }
}

/** Writes the sample roads' extract, base map and terrain into `dir`, unless they are current. */
export async function writeSampleMap(
  dir: string,
): Promise<Record<'extract' | 'tiles' | 'terrain', string>> {
  const stamp = sourceHash();
  if (!isCurrent(dir, stamp)) {
    await generate(dir, stamp);
  }
  return { extract: join(dir, EXTRACT), tiles: join(dir, TILES), terrain: join(dir, TERRAIN) };
}
