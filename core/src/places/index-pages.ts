import type { Steps } from '../steps/index.ts';
import type { NameIndex } from './name-index.ts';
import type { KnownPlace } from './prominence.ts';

/** Raise it when `indexNames` gives anything else, so that phones index their places again. */
export const INDEX_PAGES_VERSION = 1;

const ITEMS_PER_PAGE = 2048;

export interface IndexedPlaces<Item extends KnownPlace> {
  places: readonly Item[];
  index: NameIndex;
}

/** Places and the index of their names as texts to store, each short enough to parse in one step. */
export function* toIndexPages({ places, index }: IndexedPlaces<KnownPlace>): Steps<string[]> {
  const { entriesOfWord, wordsOfEntry, ...flat } = index;
  const lists = {
    places,
    ...flat,
    entryStarts: entriesOfWord.starts,
    entries: entriesOfWord.items,
    wordStarts: wordsOfEntry.starts,
    wordIds: wordsOfEntry.items,
  };
  const pages: string[] = [];
  for (const [name, list] of Object.entries(lists)) {
    for (let first = 0; first < list.length; first += ITEMS_PER_PAGE) {
      pages.push(JSON.stringify([name, [...list.slice(first, first + ITEMS_PER_PAGE)]]));
      yield;
    }
  }
  return pages;
}

export function* fromIndexPages<Item extends KnownPlace>(
  pages: readonly string[],
): Steps<IndexedPlaces<Item>> {
  const lists: Record<string, unknown[]> = {};
  for (const page of pages) {
    const [name, items] = JSON.parse(page) as [string, unknown[]];
    (lists[name] ??= []).push(...items);
    yield;
  }
  const list = <Value>(name: string): Value[] => (lists[name] ?? []) as Value[];
  const ids = (name: string): Uint32Array => new Uint32Array(list<number>(name));
  return {
    places: list('places'),
    index: {
      words: list('words'),
      sounds: list('sounds'),
      wordOfSound: ids('wordOfSound'),
      entriesOfWord: { starts: ids('entryStarts'), items: ids('entries') },
      wordsOfEntry: { starts: ids('wordStarts'), items: ids('wordIds') },
      placeOfEntry: ids('placeOfEntry'),
      prominenceOfEntry: new Float32Array(list<number>('prominenceOfEntry')),
      regions: list('regions'),
    },
  };
}
