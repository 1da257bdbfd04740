import { prominenceOf, type KnownPlace } from './prominence.ts';
import { foldName, soundOf } from './spelling.ts';
import { regionsOf, type Region } from './territories.ts';

/** Many short lists in two arrays: list `n` is `items` from `starts[n]` up to `starts[n + 1]`. */
interface PackedLists {
  starts: Uint32Array;
  items: Uint32Array;
}

/** Plain data, so that it can be stored. An entry is one name of one place, prominent ones first. */
export interface NameIndex {
  /** Sorted; a word's position is its id. */
  words: string[];
  /** Sorted, one for each word. */
  sounds: string[];
  wordOfSound: Uint32Array;
  entriesOfWord: PackedLists;
  wordsOfEntry: PackedLists;
  placeOfEntry: Uint32Array;
  prominenceOfEntry: Float32Array;
  regions: Region[];
}

interface Entry {
  place: number;
  words: string[];
  prominence: number;
}

/** A town's own name outranks the former name of a somewhat larger one. */
const ALIAS_COST = { ordinary: 1.5, famous: 0.4 };

function pack(lists: number[][]): PackedLists {
  const starts = new Uint32Array(lists.length + 1);
  lists.forEach((list, index) => (starts[index + 1] = starts[index]! + list.length));
  return { starts, items: Uint32Array.from(lists.flat()) };
}

function entriesOf(place: KnownPlace, position: number): Entry[] {
  const prominence = prominenceOf(place);
  const aliasCost = place.fame ? ALIAS_COST.famous : ALIAS_COST.ordinary;
  const names = new Set([place.name, ...(place.aliases ?? [])].map(foldName));
  return [...names].filter(Boolean).map((name, rank) => ({
    place: position,
    words: name.split(' '),
    prominence: rank ? prominence - aliasCost : prominence,
  }));
}

export function indexNames(places: readonly KnownPlace[]): NameIndex {
  const entries = places.flatMap(entriesOf).sort((a, b) => b.prominence - a.prominence);
  const words = [...new Set(entries.flatMap(entry => entry.words))].sort();
  const idOfWord = new Map(words.map((word, id) => [word, id]));
  const wordsOfEntry = entries.map(entry => entry.words.map(word => idOfWord.get(word)!));
  const entriesOfWord = words.map((): number[] => []);
  wordsOfEntry.forEach((ids, entry) => ids.forEach(id => entriesOfWord[id]!.push(entry)));
  const sounds = words
    .map((word, id) => ({ sound: soundOf(word), id }))
    .sort((a, b) => Number(a.sound > b.sound) - Number(a.sound < b.sound));
  return {
    words,
    sounds: sounds.map(({ sound }) => sound),
    wordOfSound: Uint32Array.from(sounds, ({ id }) => id),
    entriesOfWord: pack(entriesOfWord),
    wordsOfEntry: pack(wordsOfEntry),
    placeOfEntry: Uint32Array.from(entries, entry => entry.place),
    prominenceOfEntry: Float32Array.from(entries, entry => entry.prominence),
    regions: regionsOf(places),
  };
}
