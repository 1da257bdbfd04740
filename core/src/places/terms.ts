import type { PlaceKind } from '../contract/index.ts';
import type { NameIndex } from './name-index.ts';
import { slipsAt, soundOf } from './spelling.ts';
import { FILLERS, GENERICS, translationsOf } from './vocabulary.ts';

/** On the scale of prominence: a cost of 1 is made up for by a town ten times as large. */
export const WORD_COSTS = { equivalent: 0.7, sound: 1.3, unfinished: 1.4, slip: 3 };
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

export function isDistinctive({ isFiller, kinds }: Term): boolean {
  return !isFiller && !kinds;
}

function isCompletion({ completions }: Term, id: number): boolean {
  return id >= completions.start && id < completions.end;
}

/** Infinite for a word that the term cannot stand for. */
export function costOfWord(term: Term, id: number): number {
  const listed = term.listed.get(id) ?? Infinity;
  return isCompletion(term, id) ? Math.min(listed, WORD_COSTS.unfinished) : listed;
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

/** Visits the word's typos that some of the sorted words start with. */
function visitSlips(sorted: string[], word: string, visit: (slip: string) => void): void {
  let [low, high] = [0, sorted.length];
  for (let cut = 0; cut <= word.length && low < high; cut++) {
    const head = word.slice(0, cut);
    low = firstAtOrAfter(sorted, head, low, high);
    high = firstAtOrAfter(sorted, head + AFTER_Z, low, high);
    const letters: string[] = [];
    for (let at = firstAtOrAfter(sorted, `${head}a`, low, high); at < high;) {
      const letter = sorted[at]![cut]!;
      letters.push(letter);
      at = firstAtOrAfter(sorted, head + String.fromCharCode(letter.charCodeAt(0) + 1), at, high);
    }
    for (const slip of slipsAt(word, cut, letters)) {
      const at = firstAtOrAfter(sorted, slip, low, high);
      if (at < high && sorted[at]!.startsWith(slip)) {
        visit(slip);
      }
    }
  }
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
      const total = isWhole ? cost : cost + WORD_COSTS.unfinished;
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
  translationsOf(word).forEach(other => accept(index.words, other, WORD_COSTS.equivalent));
  if (sound.length >= SHORTEST.sound) {
    accept(
      index.sounds,
      sound,
      WORD_COSTS.sound,
      unfinished && sound.length >= SHORTEST.unfinishedSound,
    );
  }
  if (slips && length >= SHORTEST.slip && length <= LONGEST_WORD && !isFiller) {
    const alsoLonger = unfinished && length >= SHORTEST.unfinishedSlip;
    visitSlips(index.words, word, slip => accept(index.words, slip, WORD_COSTS.slip, alsoLonger));
    if (sound.length >= SHORTEST.slip && !hasWord(index, word)) {
      visitSlips(index.sounds, sound, slip =>
        accept(index.sounds, slip, WORD_COSTS.slip + WORD_COSTS.sound),
      );
    }
  }
  return { isFiller, kinds: GENERICS.get(word), completions: { start, end }, listed };
}
