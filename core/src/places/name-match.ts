import type { PlaceKind } from '../contract/index.ts';
import { LOCAL_KINDS } from './kinds.ts';
import type { NameIndex } from './name-index.ts';
import { costOfWord, isDistinctive, type Term } from './terms.ts';
import { FILLERS, GENERICS, TITLES } from './vocabulary.ts';

/** For a word of the name that was not typed. */
const UNTYPED = { filler: 0.1, generic: 0.35, title: 0.9, leading: 1.4, first: 1.2, further: 0.3 };
/** Hotels and museums have long names, and nobody types them out. */
const UNTYPED_FURTHER_LOCAL = 0.05;
/** For a typed word that the name lacks. */
const SURPLUS = { filler: 0.4, suitableGeneric: 0.4, generic: 3.6 };
const OUT_OF_ORDER = 0.6;
/** For a generic typed in place of a name's first word: Mano del Desierto is no "lago". */
const MISCALLED = 3;
/** Below this, nothing was left out but an article or two. */
export const WHOLE_NAME_COST = 0.3;

function costOfSurplus({ isFiller, kinds }: Term, terms: Term[], kind: PlaceKind): number {
  if (kinds) {
    // With no other words, as in Lago del Desierto, the generic ones are the name.
    return kinds.includes(kind) && terms.some(isDistinctive)
      ? SURPLUS.suitableGeneric
      : SURPLUS.generic;
  }
  return isFiller ? SURPLUS.filler : Infinity;
}

/** Whether the terms leave out a word that tells the entry's name from others. */
export function shortensName(
  { words, wordsOfEntry: { starts, items } }: NameIndex,
  entry: number,
  terms: Term[],
): boolean {
  for (let at = starts[entry]!; at < starts[entry + 1]!; at++) {
    const id = items[at]!;
    const isTelling = !FILLERS.has(words[id]!) && !GENERICS.has(words[id]!);
    if (isTelling && terms.every(term => costOfWord(term, id) === Infinity)) {
      return true;
    }
  }
  return false;
}

/** An inn may be called a hotel, but the words for sights mean different things. */
function isOtherWordFor(kind: PlaceKind, word: string): boolean {
  return kind !== 'sight' && Boolean(GENERICS.get(word)?.includes(kind));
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
  let lacksGeneric = false;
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
      total += costOfSurplus(term, terms, kind);
      lacksGeneric ||= term.kinds !== undefined;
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
    if (at === 0 && lacksGeneric && !FILLERS.has(word) && !isOtherWordFor(kind, word)) {
      total += MISCALLED;
    }
    if (FILLERS.has(word) || GENERICS.has(word)) {
      total += FILLERS.has(word) ? UNTYPED.filler : UNTYPED.generic;
    } else {
      total += at ? next : TITLES.has(word) ? UNTYPED.title : UNTYPED.leading;
      next = LOCAL_KINDS.includes(kind) ? UNTYPED_FURTHER_LOCAL : UNTYPED.further;
    }
  }
  return total;
}
