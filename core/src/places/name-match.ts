import type { PlaceKind } from '../contract/index.ts';
import type { NameIndex } from './name-index.ts';
import { costOfWord, isCompletion, type Term } from './terms.ts';
import { FILLERS, GENERICS } from './vocabulary.ts';

/** For a word of the name that was not typed. */
const UNTYPED = { filler: 0.1, generic: 0.35, first: 1.2, further: 0.3, leading: 0.2 };
/** For a typed word that the name lacks. */
const SURPLUS = { filler: 0.4, suitableGeneric: 0.4, generic: 3.6 };
const OUT_OF_ORDER = 0.6;

function isDistinctive({ isFiller, kinds }: Term): boolean {
  return !isFiller && !kinds;
}

/** The lists of the entries that hold a word which the term may stand for. */
function entriesOf({ entriesOfWord: { starts, items } }: NameIndex, term: Term): Uint32Array[] {
  const others = [...term.listed.keys()].filter(id => !isCompletion(term, id));
  return [
    items.subarray(starts[term.completions.start], starts[term.completions.end]),
    ...others.map(id => items.subarray(starts[id], starts[id + 1])),
  ];
}

/** The entries that hold the rarest term that a name cannot do without, most prominent first. */
export function candidatesOf(index: NameIndex, terms: Term[]): Uint32Array {
  const distinctive = terms.filter(isDistinctive);
  const [rarest] = (distinctive.length ? distinctive : terms)
    .map(term => entriesOf(index, term))
    .map(lists => ({ lists, size: lists.reduce((sum, list) => sum + list.length, 0) }))
    .sort((a, b) => a.size - b.size);
  const entries = new Uint32Array(rarest!.size);
  let filled = 0;
  for (const list of rarest!.lists) {
    entries.set(list, filled);
    filled += list.length;
  }
  return entries.sort();
}

function costOfSurplus({ isFiller, kinds }: Term, kind: PlaceKind): number {
  if (kinds) {
    return kinds.includes(kind) ? SURPLUS.suitableGeneric : SURPLUS.generic;
  }
  return isFiller ? SURPLUS.filler : Infinity;
}

/** How far the terms are from an entry's name: 0 when they are it. It gives up at `tooFar`. */
export function costOfName(
  { words, wordsOfEntry }: NameIndex,
  entry: number,
  terms: Term[],
  kind: PlaceKind,
  tooFar: number,
): number {
  const start = wordsOfEntry.starts[entry]!;
  // One bit for each word of the name.
  const length = Math.min(wordsOfEntry.starts[entry + 1]! - start, 31);
  let typed = 0;
  let total = 0;
  let previous = -1;
  for (const term of terms) {
    let best = Infinity;
    let position = -1;
    for (let at = 0; at < length; at++) {
      const cost = costOfWord(term, wordsOfEntry.items[start + at]!);
      if (cost < best && !(typed & (1 << at))) {
        best = cost;
        position = at;
      }
    }
    if (position < 0) {
      total += costOfSurplus(term, kind);
    } else {
      total += position < previous ? best + OUT_OF_ORDER : best;
      typed |= 1 << position;
      previous = position;
    }
    if (total >= tooFar) {
      return Infinity;
    }
  }

  let next = UNTYPED.first;
  for (let at = 0; at < length; at++) {
    if (typed & (1 << at)) {
      continue;
    }
    const word = words[wordsOfEntry.items[start + at]!]!;
    if (FILLERS.has(word) || GENERICS.has(word)) {
      total += FILLERS.has(word) ? UNTYPED.filler : UNTYPED.generic;
    } else {
      total += at ? next : next + UNTYPED.leading;
      next = UNTYPED.further;
    }
  }
  return total;
}
