import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { NameIndex } from './name-index.ts';
import { isDistinctive, WORD_COSTS, type Term } from './terms.ts';

/** Entries whose names cost at least `cost`. */
export interface Candidates {
  cost: number;
  lists: Uint32Array[];
}

const FIRST_BATCH = 1024;
const BATCH_GROWTH = 4;

function sizeOf(lists: Uint32Array[]): number {
  return sumBy(lists, list => list.length);
}

/** The entries that hold a word which the term may stand for, by the cost of that. */
function entriesOf({ entriesOfWord: { starts, items } }: NameIndex, term: Term): Candidates[] {
  const { start, end } = term.completions;
  const byCost = new Map([[WORD_COSTS.unfinished, [items.subarray(starts[start], starts[end])]]]);
  term.listed.forEach((cost, id) => {
    const lists = byCost.get(cost) ?? [];
    lists.push(items.subarray(starts[id], starts[id + 1]));
    byCost.set(cost, lists);
  });
  return [...byCost].map(([cost, lists]) => ({ cost, lists }));
}

/** The entries that hold the rarest term that a name cannot do without, the cheapest first. */
export function candidatesOf(index: NameIndex, terms: Term[]): Candidates[] {
  const distinctive = terms.filter(isDistinctive);
  const rarest = minBy(
    (distinctive.length ? distinctive : terms).map(term => entriesOf(index, term)),
    groups => sumBy(groups, ({ lists }) => sizeOf(lists)),
  );
  return rarest!.sort((a, b) => a.cost - b.cost);
}

function entriesBetween(lists: Uint32Array[], start: number, end: number): Uint32Array {
  const entries: number[] = [];
  for (const list of lists) {
    for (let at = 0; at < list.length; at++) {
      if (list[at]! < end && list[at]! >= start) {
        entries.push(list[at]!);
      }
    }
  }
  return new Uint32Array(entries).sort();
}

/**
 * The entries, most prominent first, in ever larger batches: a letter starts thousands of names,
 * and the first few of them settle a search.
 */
export function* inBatches(index: NameIndex, { lists }: Candidates): Generator<Uint32Array> {
  let end = sizeOf(lists) < FIRST_BATCH ? Infinity : FIRST_BATCH;
  for (let start = 0; start < index.placeOfEntry.length; start = end, end *= BATCH_GROWTH) {
    yield entriesBetween(lists, start, end);
  }
}
