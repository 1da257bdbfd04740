import { writeMbtiles, type StoredTile } from '@sulear/backend/map/mbtiles.ts';
import { encodeTerrarium, TILE_PIXELS } from '@sulear/backend/map/terrarium.ts';
import {
  eachTile,
  measureLine,
  mercatorOf,
  positionAt,
  tileRange,
  type Bbox,
} from '@sulear/core/geo';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ChartPlace } from './chart.ts';
import type { Road } from './roads.ts';

/** A pixel is about 2 km. */
const MAX_ZOOM = 6;
const CONTINENT: Bbox = [-82, -56, -34, 13];
const TILES = tileRange(CONTINENT, MAX_ZOOM);
const STEP_METRES = 10;
/** The made-up hills away from the roads, as a share of the height there, from the deepest zoom up. */
const ROUGHNESS = [0.07, 0.13, 0.17, 0.15];
const SMOOTHINGS = 3;

/** The continent's pixels at one zoom. NaN where the height is not known yet. */
interface Grid {
  width: number;
  height: number;
  metres: Float32Array;
}

/** Writes Terrarium tiles that have the chart's heights along its roads, and made-up land between. */
export function writeTerrain(file: string, roads: Road[]): void {
  const grids = [roadHeights(roads)];
  while (grids.at(-1)!.width % 2 === 0) {
    grids.push(halved(grids.at(-1)!));
  }
  const coarsest = grids.at(-1)!;
  coarsest.metres = coarsest.metres.map(metres => metres || 0);
  for (let level = grids.length - 2; level >= 0; level--) {
    fillFrom(grids[level + 1]!, grids[level]!, ROUGHNESS[level] ?? 0);
  }
  const metadata = { name: 'Sulear sample terrain', format: 'png', encoding: 'terrarium' };
  writeMbtiles(file, metadata, tilesOf(grids));
}

/** A place with no charted height takes one from its neighbours, the nearer counting for more. */
function placeHeights(roads: Road[]): Map<ChartPlace, number> {
  const links = Map.groupBy(
    roads.flatMap(({ from, to, km }) => [
      { place: from, other: to, pull: 1 / km },
      { place: to, other: from, pull: 1 / km },
    ]),
    link => link.place,
  );
  const heights = new Map(links.keys().map(place => [place, Number(place.notes.get('alt') ?? 0)]));
  const uncharted = [...links].filter(([place]) => !place.notes.has('alt'));
  for (let round = 0; round < 200; round++) {
    for (const [place, around] of uncharted) {
      const pulled = sumBy(around, ({ other, pull }) => heights.get(other)! * pull);
      heights.set(place, pulled / sumBy(around, link => link.pull));
    }
  }
  return heights;
}

function emptyGrid(width: number, height: number): Grid {
  return { width, height, metres: new Float32Array(width * height).fill(NaN) };
}

function roadHeights(roads: Road[]): Grid {
  const { minX, minY, maxX, maxY } = TILES;
  const grid = emptyGrid((maxX - minX + 1) * TILE_PIXELS, (maxY - minY + 1) * TILE_PIXELS);
  const heights = placeHeights(roads);
  for (const { from, to, km, top, line } of roads) {
    const measured = measureLine(line);
    const [start, end] = [heights.get(from)!, heights.get(to)!];
    const turn = top ?? { metres: (start + end) / 2, atKm: km / 2 };
    for (let atKm = 0; atKm < km; atKm++) {
      const [east, south] = mercatorOf(positionAt(measured, atKm));
      const x = Math.floor((east * 2 ** MAX_ZOOM - minX) * TILE_PIXELS - 0.5);
      const y = Math.floor((south * 2 ** MAX_ZOOM - minY) * TILE_PIXELS - 0.5);
      const metres =
        atKm < turn.atKm
          ? start + ((turn.metres - start) * atKm) / turn.atKm
          : end + ((turn.metres - end) * (km - atKm)) / (km - turn.atKm);
      // All four pixels that a height there is read from.
      for (const row of [y, y + 1]) {
        grid.metres.fill(metres, row * grid.width + x, row * grid.width + x + 2);
      }
    }
  }
  return grid;
}

function halved(fine: Grid): Grid {
  const coarse = emptyGrid(fine.width / 2, fine.height / 2);
  const counts = new Uint8Array(coarse.metres.length);
  fine.metres.forEach((metres, pixel) => {
    if (!Number.isNaN(metres)) {
      const at = ((pixel / fine.width) >> 1) * coarse.width + ((pixel % fine.width) >> 1);
      const mean = coarse.metres[at] || 0;
      coarse.metres[at] = mean + (metres - mean) / ++counts[at]!;
    }
  });
  return coarse;
}

/** Gives each unknown pixel the coarser grid's height, smooths out the steps, and adds hills. */
function fillFrom(coarse: Grid, { width, metres }: Grid, roughness: number): void {
  const charted = metres.slice();
  function setUnknown(heightOf: (pixel: number) => number): void {
    for (let pixel = 0; pixel < metres.length; pixel++) {
      if (Number.isNaN(charted[pixel])) {
        metres[pixel] = heightOf(pixel);
      }
    }
  }
  const at = (pixel: number): number => metres[pixel] ?? 0;
  setUnknown(
    pixel => coarse.metres[((pixel / width) >> 1) * coarse.width + ((pixel % width) >> 1)]!,
  );
  for (let round = 0; round < SMOOTHINGS; round++) {
    setUnknown(
      pixel => (at(pixel - 1) + at(pixel + 1) + at(pixel - width) + at(pixel + width)) / 4,
    );
  }
  let seed = width;
  setUnknown(pixel => {
    seed = (Math.imul(seed, 1_664_525) + 1_013_904_223) | 0;
    return at(pixel) * (1 + (roughness * seed) / 2 ** 31);
  });
}

function* tilesOf(grids: Grid[]): Generator<StoredTile> {
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
    const { width, metres } = grids[MAX_ZOOM - zoom]!;
    const pixelsPerDeepTile = TILE_PIXELS >> (MAX_ZOOM - zoom);
    for (const tile of eachTile([tileRange(CONTINENT, zoom)])) {
      const left = tile.x * TILE_PIXELS - TILES.minX * pixelsPerDeepTile;
      const top = tile.y * TILE_PIXELS - TILES.minY * pixelsPerDeepTile;
      const heights = new Int16Array(TILE_PIXELS ** 2).map((_, pixel) => {
        const x = left + (pixel % TILE_PIXELS);
        const y = top + Math.floor(pixel / TILE_PIXELS);
        const height = x >= 0 && x < width ? (metres[y * width + x] ?? 0) : 0;
        return Math.round(height / STEP_METRES) * STEP_METRES;
      });
      yield { ...tile, body: encodeTerrarium(heights) };
    }
  }
}
