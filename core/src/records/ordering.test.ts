import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { byOrder, ORDER_GAP, placeAt } from './ordering.ts';

const apply = (list, rows) =>
  [...list.filter(row => !rows.some(({ id }) => id === row.id)), ...rows].sort(byOrder);

test('any series of inserts and moves gives the order that was asked for', async () => {
  await fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(30), fc.nat(3)), { maxLength: 120 }), moves => {
      let list = [];
      let expected = [];
      for (const [number, index] of moves) {
        const id = `stop-${number}`;
        list = apply(list, placeAt(list, { id, order: 0 }, index));
        expected = expected.filter(other => other !== id);
        expected.splice(index, 0, id);
        expect(list.map(row => row.id)).toEqual(expected);
      }
    }),
  );
});

test('a move writes one row until its gap is used up', () => {
  let list = [1, 2].map(n => ({ id: `end-${n}`, order: n * ORDER_GAP }));
  const written = [];
  for (let n = 0; n < 18; n++) {
    const rows = placeAt(list, { id: `stop-${n}`, order: 0 }, 1);
    written.push(rows.length);
    list = apply(list, rows);
  }
  expect(written).toEqual([...Array(16).fill(1), 3, 1]);
});

test('a row put between two that were given one order moves only those two', () => {
  const list = [1, 2, 3, 3, 4, 5].map((n, at) => ({ id: `stop-${at}`, order: n * ORDER_GAP }));
  const rows = placeAt(list, { id: 'new', order: 0 }, 3);
  expect(rows.map(row => row.id)).toEqual(['stop-2', 'new', 'stop-3']);
});
