import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { bboxOf } from './bbox.ts';
import { countTiles, distinctTiles, eachTile, tileRange, tileRangesOf } from './tiles.ts';

const WORLD = [-180, -90, 180, 90];

it('finds the tile of central Santiago', () => {
  const tiles = [...eachTile([tileRange([-70.65, -33.44, -70.65, -33.44], 14)])];
  expect(tiles).toEqual([{ z: 14, x: 4976, y: 9808 }]);
});

it('keeps the poles and the date line inside the grid', () => {
  expect(tileRange(WORLD, 3)).toEqual({ zoom: 3, minX: 0, minY: 0, maxX: 7, maxY: 7 });
});

it('counts the whole world at street level without listing it', () => {
  const world = { bbox: WORLD, minZoom: 14, maxZoom: 14 };
  expect(countTiles(distinctTiles([world, world]))).toBe(4 ** 14);
});

it('gives each tile of the boxes once, and none of those excepted', async () => {
  const corner = fc.tuple(fc.integer({ min: -80, max: -30 }), fc.integer({ min: -56, max: 12 }));
  const box = fc.tuple(corner, corner, fc.nat(6), fc.nat(2)).map(([a, b, minZoom, more]) => ({
    bbox: bboxOf([a, b]),
    minZoom,
    maxZoom: Math.max(minZoom, 5 + more),
  }));
  const names = ranges => [...eachTile(ranges)].map(({ z, x, y }) => `${z}/${x}/${y}`);
  const setOf = boxes => new Set(names(boxes.flatMap(tileRangesOf)));
  await fc.assert(
    fc.property(fc.array(box), fc.array(box), (boxes, except) => {
      expect(names(distinctTiles(boxes, except)).sort()).toEqual(
        [...setOf(boxes).difference(setOf(except))].sort(),
      );
    }),
  );
});
