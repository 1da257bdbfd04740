import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cellAt } from '../routing/index.ts';
import { boxRound } from './box.ts';
import { cellsInUse, cellsOf, cellsToFetch, restOfUpdate, withCells } from './index.ts';
import { RECIPE } from './recipe.ts';

const RUNS = { seed: 15, numRuns: 40 };
const boxAt = position => boxRound([position], RECIPE.road);

/** A walk from Asunción, in steps of up to so many degrees each way. */
function walk(degrees) {
  const shift = fc.noBias(fc.integer({ min: -10 * degrees, max: 10 * degrees }));
  return fc.array(fc.tuple(shift, shift), { minLength: 12, maxLength: 24 }).map(steps => {
    let at = [-57.6, -25.3];
    return steps.map(([east, north]) => (at = [at[0] + east / 10, at[1] + north / 10]));
  });
}

test('the straight way between any two points of a trip is saved', async () => {
  await fc.assert(
    fc.property(walk(4), points => {
      const cells = cellsOf(points.map(boxAt));
      const between = points.flatMap(from =>
        points.flatMap(to =>
          [0.25, 0.5].map(share => from.map((start, axis) => start + share * (to[axis] - start))),
        ),
      );
      expect(between.filter(point => !cells.has(cellAt(point)))).toEqual([]);
    }),
    RUNS,
  );
});

test('nothing is saved between maps that lie far apart', () => {
  const [ushuaia, fortaleza] = [boxAt([-68.3, -54.8]), boxAt([-38.5, -3.7])];
  expect(cellsOf([ushuaia, fortaleza])).toEqual(
    new Set([...cellsOf([ushuaia]), ...cellsOf([fortaleza])]),
  );
});

test('a second download or an update tells of every cell that it adds, and of no other', async () => {
  await fc.assert(
    fc.property(walk(8), fc.nat(11), (points, count) => {
      const boxes = points.map(boxAt);
      const first = boxes.slice(0, count).map(box => ({ ...box, saved: true, cellBuild: 'one' }));
      const rest = boxes.slice(count);
      const had = cellsOf(first);
      const added = new Set([...cellsOf(boxes)].filter(cell => !had.has(cell)));
      expect(new Set(cellsToFetch(rest, first, 'one'))).toEqual(added);

      const regions = [{ boxes: first }, { boxes: rest.map(box => ({ ...box, saved: true })) }];
      expect(new Set(restOfUpdate(regions, { cellBuild: 'one' }).cells)).toEqual(added);
    }),
    RUNS,
  );
});

test('only stored cells are routed on, whichever regions are downloaded and then deleted', async () => {
  const choices = fc.array(fc.boolean(), { minLength: 24, maxLength: 24 });
  await fc.assert(
    fc.property(walk(8), choices, choices, (points, downloaded, kept) => {
      const boxes = points.map(boxAt);
      const stored = cellsOf(boxes.filter((_, at) => downloaded[at]));
      const regions = boxes.map(box => ({ boxes: [box], places: [] }));
      const { cells } = cellsInUse(withCells(regions, stored, 'one').filter((_, at) => kept[at]));
      expect([...cells].filter(cell => !stored.has(cell))).toEqual([]);
    }),
    RUNS,
  );
});
