import { straightLineKm } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { atOnce, type Steps } from '../steps/index.ts';
import { isStreet, partsOf, readCodes } from './address.ts';
import { areTwins, type Gazetteer } from './gazetteer.ts';
import { LOCAL_KINDS, SETTLEMENT_KINDS } from './kinds.ts';
import {
  DEFAULT_LIMIT,
  DOUBTFUL_COST,
  matchWords,
  type MatchOptions,
  type PlaceMatch,
  type SearchOptions,
} from './match-words.ts';
import type { KnownPlace } from './prominence.ts';
import { foldWords } from './spelling.ts';
import { countryCalled } from './territories.ts';
import { kindsMeantBy } from './vocabulary.ts';

const MAX_WORDS = 12;
const MAX_PARTS = 8;
/** A place that is said to be at another. Such a reading must beat one name by `cost`. */
const BESIDE = { withinKm: 120, localKm: 50, mostWords: 7, shortestWord: 3, cost: 3 };

type Matches<Item extends KnownPlace> = Steps<PlaceMatch<Item>[]>;
/** Matches some words under the search's own options, but for those given. */
type Matcher<Item extends KnownPlace> = (words: string[], change?: MatchOptions) => Matches<Item>;

function isSure(match: PlaceMatch | undefined): boolean {
  return match !== undefined && match.cost < DOUBTFUL_COST;
}

function beside(anchor: Point): MatchOptions {
  return {
    literal: true,
    near: anchor,
    among: [],
    territory: place =>
      straightLineKm(place, anchor) <=
      (LOCAL_KINDS.includes(place.kind) ? BESIDE.localKm : BESIDE.withinKm)
        ? 0
        : Infinity,
  };
}

/** Reads the words as one place beside another: "ypf tres lagos". */
function* matchBeside<Item extends KnownPlace>(
  match: Matcher<Item>,
  words: string[],
  mostCost: number,
): Matches<Item> {
  let best: PlaceMatch<Item>[] = [];
  let bestScore = -Infinity;
  for (let cut = 1; cut < words.length && words.length <= BESIDE.mostWords; cut++) {
    const [anchor] = yield* match(words.slice(cut), { literal: true, limit: 1 });
    if (anchor && anchor.cost <= mostCost) {
      const matches = (yield* match(words.slice(0, cut), beside(anchor.place)))
        .map(one => ({ ...one, cost: one.cost + anchor.cost }))
        .filter(({ cost }) => cost <= mostCost);
      const score = anchor.score + (matches[0]?.score ?? -Infinity);
      if (score > bestScore) {
        [best, bestScore] = [matches, score];
      }
    }
  }
  return best;
}

/** The settlement that the last parts of an address name, with or without its territory. */
function* townOf<Item extends KnownPlace>(
  match: Matcher<Item>,
  parts: string[][],
): Steps<PlaceMatch<Item> | undefined> {
  for (let at = 0; at < parts.length; at++) {
    const words = parts.slice(at).flat();
    const [town] = yield* match(words, { literal: true, limit: 1, kinds: SETTLEMENT_KINDS });
    if (isSure(town) && !countryCalled(words.join(' '))) {
      return town;
    }
  }
  return undefined;
}

/** What an address starts with. Streets are not indexed, so its town may have to stand for it. */
function* matchAddress<Item extends KnownPlace>(
  match: Matcher<Item>,
  [name = [], ...rest]: string[][],
): Matches<Item> {
  const town = yield* townOf(match, rest);
  if (town) {
    const there = yield* match(name, beside(town.place));
    if (isSure(there[0])) {
      return there;
    }
    const isInTown = name.flatMap(kindsMeantBy).some(kind => LOCAL_KINDS.includes(kind));
    if (isInTown || [name, ...rest].some(isStreet)) {
      const local = there.filter(({ place }) => isInTown && LOCAL_KINDS.includes(place.kind));
      return [...local, { ...town, cost: town.cost + DOUBTFUL_COST }];
    }
  }
  const inTerritory = yield* match([...name, ...rest[rest.length - 1]!]);
  return isSure(inTerritory[0]) ? inTerritory : yield* matchName(match, name);
}

/** Reads the words as one name and, unless that fits well, as one place beside another too. */
function* matchName<Item extends KnownPlace>(match: Matcher<Item>, words: string[]): Matches<Item> {
  const named = yield* match(words);
  const mostCost = (named[0]?.cost ?? Infinity) - BESIDE.cost;
  const isUnfinished = (words[words.length - 1] ?? '').length < BESIDE.shortestWord;
  const there =
    mostCost < 0 || (named[0] && isUnfinished) ? [] : yield* matchBeside(match, words, mostCost);
  return [...there, ...named.filter(one => !there.some(other => areTwins(one.place, other.place)))];
}

export function* searchInSteps<Item extends KnownPlace>(
  gazetteers: readonly Gazetteer<Item>[],
  query: string,
  options: SearchOptions,
): Matches<Item> {
  const { kinds, limit = DEFAULT_LIMIT } = options;
  const { text, territory } = readCodes(query);
  const match: Matcher<Item> = (words, change) =>
    matchWords(gazetteers, words.slice(0, MAX_WORDS), { ...options, text, territory, ...change });
  if (options.literal) {
    return yield* match(foldWords(text));
  }
  const named = yield* matchName(match, foldWords(text));
  const parts = named.length > 0 ? [] : partsOf(text).slice(0, MAX_PARTS);
  const found = parts.length > 1 ? yield* matchAddress(match, parts) : named;
  return found.filter(({ place }) => kinds?.includes(place.kind) ?? true).slice(0, limit);
}

/**
 * The places that a query may mean, best first. It forgives accents, case, a typo in each word and
 * translated words, completes the last word, and understands territories, postcodes and addresses.
 */
export function searchPlaces<Item extends KnownPlace>(
  gazetteers: readonly Gazetteer<Item>[],
  query: string,
  options: SearchOptions = {},
): PlaceMatch<Item>[] {
  return atOnce(searchInSteps(gazetteers, query, options));
}
