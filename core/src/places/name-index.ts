import { eachInSteps, mapInSteps, sortInSteps, type Steps } from '../steps/index.ts';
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
const ALIAS_COST = { ordinary: 2, famous: 0.4 };
/** GeoNames counts the people of every large city, but many a small county seat is mapped as one. */
const UNCOUNTED_CITY = 5000;

function* pack(lists: number[][]): Steps<PackedLists> {
  const starts = new Uint32Array(lists.length + 1);
  yield* eachInSteps(lists, (list, index) => (starts[index + 1] = starts[index]! + list.length));
  const items = new Uint32Array(starts[lists.length]!);
  yield* eachInSteps(lists, (list, index) => items.set(list, starts[index]));
  return { starts, items };
}

const inOrder = (a: string, b: string): number => Number(a > b) - Number(a < b);

function entriesOf(place: KnownPlace, position: number): Entry[] {
  const isUncounted = place.kind === 'city' && !place.population;
  const prominence = prominenceOf(isUncounted ? { ...place, population: UNCOUNTED_CITY } : place);
  const aliasCost = place.fame ? ALIAS_COST.famous : ALIAS_COST.ordinary;
  const names = new Set([place.name, ...(place.aliases ?? [])].map(foldName));
  return [...names].filter(Boolean).map((name, rank) => ({
    place: position,
    words: name.split(' '),
    prominence: rank ? prominence - aliasCost : prominence,
  }));
}

export function* indexNames(places: readonly KnownPlace[]): Steps<NameIndex> {
  const unsorted: Entry[] = [];
  const idOfWord = new Map<string, number>();
  yield* eachInSteps(places, (place, position) => unsorted.push(...entriesOf(place, position)));
  yield* eachInSteps(unsorted, entry => entry.words.forEach(word => idOfWord.set(word, 0)));
  const entries = yield* sortInSteps(unsorted, (a, b) => b.prominence - a.prominence);
  const words = yield* sortInSteps([...idOfWord.keys()], inOrder);
  yield* eachInSteps(words, (word, id) => idOfWord.set(word, id));

  const wordsOfEntry = yield* mapInSteps(entries, entry =>
    entry.words.map(word => idOfWord.get(word)!),
  );
  const entriesOfWord = yield* mapInSteps(words, (): number[] => []);
  yield* eachInSteps(wordsOfEntry, (ids, entry) =>
    ids.forEach(id => entriesOfWord[id]!.push(entry)),
  );
  const sounds = yield* sortInSteps(
    yield* mapInSteps(words, (word, id) => ({ sound: soundOf(word), id })),
    (a, b) => inOrder(a.sound, b.sound),
  );
  return {
    words,
    sounds: yield* mapInSteps(sounds, ({ sound }) => sound),
    wordOfSound: new Uint32Array(yield* mapInSteps(sounds, ({ id }) => id)),
    entriesOfWord: yield* pack(entriesOfWord),
    wordsOfEntry: yield* pack(wordsOfEntry),
    placeOfEntry: new Uint32Array(yield* mapInSteps(entries, entry => entry.place)),
    prominenceOfEntry: new Float32Array(yield* mapInSteps(entries, entry => entry.prominence)),
    regions: yield* regionsOf(places),
  };
}
