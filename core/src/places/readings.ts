import type { Steps } from '../steps/index.ts';
import type { NameIndex } from './name-index.ts';
import { hasWord, termOf, type Term } from './terms.ts';
import { readTerritory, type TerritoryTest } from './territories.ts';
import { FILLERS } from './vocabulary.ts';

const RESPACING_COST = 0.8;
const SHORTEST_PART = 2;

/** One way to understand a query: a name, and maybe the territory that it lies in. */
export interface Reading {
  terms: Term[];
  cost: number;
  territory: TerritoryTest | null;
}

/** The words with one space taken out or put in: "villa o higgins", "machupicchu". */
function respacings(index: NameIndex, words: string[]): string[][] {
  const found: string[][] = [];
  words.forEach((word, at) => {
    const next = words[at + 1];
    if (next && hasWord(index, word + next)) {
      found.push([...words.slice(0, at), word + next, ...words.slice(at + 2)]);
    }
    for (let cut = SHORTEST_PART; cut < word.length - SHORTEST_PART; cut++) {
      const parts = [word.slice(0, cut), word.slice(cut)];
      if (parts.every(part => hasWord(index, part))) {
        found.push([...words.slice(0, at), ...parts, ...words.slice(at + 1)]);
      }
    }
  });
  return found;
}

export function* readingsOf(index: NameIndex, words: string[], lenient: boolean): Steps<Reading[]> {
  const terms: Term[] = [];
  for (const [at, word] of words.entries()) {
    const unfinished = lenient && at === words.length - 1;
    terms.push(termOf(index, word, { unfinished, slips: lenient }));
    yield;
  }
  const readings: Reading[] = [];
  for (let length = words.length; length > 0; length--) {
    const name = words.slice(0, length);
    const territory = readTerritory(words.slice(length), index.regions);
    if (length < words.length && (!territory || name.every(word => FILLERS.has(word)))) {
      continue;
    }
    readings.push({ terms: terms.slice(0, length), cost: 0, territory });
    for (const respaced of respacings(index, name)) {
      const exact = respaced.map(word => termOf(index, word, { unfinished: false, slips: false }));
      readings.push({ terms: exact, cost: RESPACING_COST, territory });
    }
    yield;
  }
  return readings;
}
