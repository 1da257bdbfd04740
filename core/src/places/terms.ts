import type { PlaceKind } from '../contract/index.ts';
import type { NameIndex } from './name-index.ts';
import { slipsOf, soundOf } from './spelling.ts';
import { FILLERS, GENERICS, translationsOf } from './vocabulary.ts';

/** On the scale of prominence: a cost of 1 is made up for by a town ten times as large. */
const COSTS = { equivalent: 0.7, sound: 1.3, unfinished: 1.4, slip: 3 };
/** Below these lengths a word would be taken for too many others. */
const SHORTEST = { sound: 3, slip: 3, unfinishedSound: 5, unfinishedSlip: 7 };
const LONGEST_WORD = 30;
const AFTER_Z = '{';

/** A typed word, and the words of an index that it may stand for. */
export interface Term {
  isFiller: boolean;
  /** What a generic word, such as "posto", is said of. */
  kinds?: readonly PlaceKind[];
  /** The ids of the words that it starts. For one letter they are too many to list. */
  completions: { start: number; end: number };
  /** Its other words, and the completions that cost less for another reason. */
  listed: Map<number, number>;
}

export function isCompletion({ completions }: Term, id: number): boolean {
  return id >= completions.start && id < completions.end;
}

/** Infinite for a word that the term cannot stand for. */
export function costOfWord(term: Term, id: number): number {
  const listed = term.listed.get(id) ?? Infinity;
  return isCompletion(term, id) ? Math.min(listed, COSTS.unfinished) : listed;
}

export interface Leniency {
  /** The word may be only the start of one. */
  unfinished: boolean;
  slips: boolean;
}

function firstAtOrAfter(sorted: string[], text: string, low = 0, high = sorted.length): number {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sorted[middle]! < text) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

function slipsAmong(sorted: string[], word: string): string[] {
  return slipsOf(word, head => {
    const letters: string[] = [];
    const end = firstAtOrAfter(sorted, head + AFTER_Z);
    for (let at = firstAtOrAfter(sorted, `${head}a`, 0, end); at < end;) {
      const letter = sorted[at]![head.length]!;
      letters.push(letter);
      at = firstAtOrAfter(sorted, head + String.fromCharCode(letter.charCodeAt(0) + 1), at, end);
    }
    return letters;
  });
}

export function hasWord({ words }: NameIndex, word: string): boolean {
  return words[firstAtOrAfter(words, word)] === word;
}

export function termOf(index: NameIndex, word: string, { unfinished, slips }: Leniency): Term {
  const listed = new Map<number, number>();

  function accept(sorted: string[], text: string, cost: number, alsoLonger = false): void {
    for (let at = firstAtOrAfter(sorted, text); at < sorted.length; at++) {
      const isWhole = sorted[at] === text;
      if (!isWhole && !(alsoLonger && sorted[at]!.startsWith(text))) {
        return;
      }
      const id = sorted === index.sounds ? index.wordOfSound[at]! : at;
      const total = isWhole ? cost : cost + COSTS.unfinished;
      listed.set(id, Math.min(total, listed.get(id) ?? Infinity));
    }
  }

  const { length } = word;
  const sound = soundOf(word);
  const isFiller = FILLERS.has(word);
  const isInitial = slips && length === 1 && !isFiller;
  const start = firstAtOrAfter(index.words, word);
  const end = unfinished || isInitial ? firstAtOrAfter(index.words, `${word}\uffff`) : start;
  accept(index.words, word, 0);
  translationsOf(word).forEach(other => accept(index.words, other, COSTS.equivalent));
  if (sound.length >= SHORTEST.sound) {
    accept(
      index.sounds,
      sound,
      COSTS.sound,
      unfinished && sound.length >= SHORTEST.unfinishedSound,
    );
  }
  if (slips && length >= SHORTEST.slip && length <= LONGEST_WORD && !isFiller) {
    const alsoLonger = unfinished && length >= SHORTEST.unfinishedSlip;
    slipsAmong(index.words, word).forEach(slip =>
      accept(index.words, slip, COSTS.slip, alsoLonger),
    );
    if (sound.length >= SHORTEST.slip && !hasWord(index, word)) {
      slipsAmong(index.sounds, sound).forEach(slip =>
        accept(index.sounds, slip, COSTS.slip + COSTS.sound),
      );
    }
  }
  return { isFiller, kinds: GENERICS.get(word), completions: { start, end }, listed };
}
