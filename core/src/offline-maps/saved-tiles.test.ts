import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { distinctTiles } from '../geo/index.ts';
import { SavedTiles } from './saved-tiles.ts';

const boxUpTo = (hundredths: number) =>
  fc
    .noBias(
      fc.tuple(
        fc.nat(100),
        fc.nat(100),
        fc.nat(hundredths),
        fc.nat(hundredths),
        fc.nat(2),
        fc.nat(2),
      ),
    )
    .map(([x, y, width, height, wider, deeper]) => ({
      bbox: [-70 + x / 100, -34 + y / 100, -70 + (x + width) / 100, -34 + (y + height) / 100],
      minZoom: 10 - wider,
      maxZoom: 10 + deeper,
    }));

test('a box is covered just when no tile of it is left to fetch', async () => {
  await fc.assert(
    fc.property(
      fc.array(boxUpTo(60), { maxLength: 40, size: 'max' }),
      boxUpTo(40),
      (saved, box) => {
        expect(new SavedTiles(saved).covers(box)).toBe(distinctTiles([box], saved).length === 0);
      },
    ),
    { numRuns: 300 },
  );
});
