import type { PlaceKind } from '../contract/index.ts';
import { straightLineKm } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { atOnce, type Steps } from '../steps/index.ts';
import { indexNames, type NameIndex } from './name-index.ts';
import { candidatesOf, costOfName } from './name-match.ts';
import { BUSINESS_KINDS, SERVICE_KINDS, SETTLEMENT_KINDS, type KnownPlace } from './prominence.ts';
import { readingsOf } from './readings.ts';
import { foldName, foldWords } from './spelling.ts';
import { kindsMeantBy } from './vocabulary.ts';

/** Places with the index of their names. Build it once and search it often. */
export interface Gazetteer<Item extends KnownPlace = KnownPlace> {
  index: NameIndex;
  placeAt: (position: number) => Item;
  /** The place's kind, without the cost of putting all of it together. */
  kindAt: (position: number) => PlaceKind;
}

export interface SearchOptions {
  /** Results lean towards it. */
  near?: Point | null;
  limit?: number;
  /** By default, all. */
  kinds?: readonly PlaceKind[];
  /** The query is a whole name, rightly typed: nothing is completed or corrected. */
  literal?: boolean;
}

export interface PlaceMatch<Item extends KnownPlace = KnownPlace> {
  place: Item;
  /** How far the query is from the name: 0 when it is the name, 3 with a typo. */
  cost: number;
  /** Prominence, plus the pull of `near` and of a name typed verbatim, less the cost. */
  score: number;
}

const DEFAULT_LIMIT = 10;
const MAX_WORDS = 12;
/** The pull of `near` on a place beside it, and the distance at which that halves. */
const PULL = { most: 3, halvesAtKm: 200 };
/** Results this far below the best are noise, unless they are the very name that was typed. */
const NOISE = { scoreGap: 4.5, cost: 2 };
const TWINS_WITHIN_KM = { service: 0.1, other: 8 };
const BESIDE = { withinKm: 120, mostWords: 7 };
/** Keeps Assis Brasil ahead of the larger Assis, in Brasil. */
const SPLITTING_A_NAME = 2.4;
/** For a name typed letter for letter: `uyuni` is the town, and `poa` is not Poá. */
const VERBATIM = 0.5;
/** What is left of both for a business whose kind was not typed: `colonia` is no hotel next door. */
const UNASKED_SHARE = 0.1;

export function gazetteerOf<Item extends KnownPlace>(places: readonly Item[]): Gazetteer<Item> {
  return atOnce(gazetteerInSteps(places));
}

export function* gazetteerInSteps<Item extends KnownPlace>(
  places: readonly Item[],
): Steps<Gazetteer<Item>> {
  return {
    index: yield* indexNames(places),
    placeAt: position => places[position]!,
    kindAt: position => places[position]!.kind,
  };
}

function groupOf({ kind }: KnownPlace): string {
  if (SERVICE_KINDS.includes(kind)) {
    return kind;
  }
  return SETTLEMENT_KINDS.includes(kind) ? 'settlement' : 'sight';
}

function areTwins(a: KnownPlace, b: KnownPlace): boolean {
  const group = groupOf(a);
  const withinKm = SERVICE_KINDS.includes(a.kind) ? TWINS_WITHIN_KM.service : TWINS_WITHIN_KM.other;
  if (group !== groupOf(b) || a.countryCode !== b.countryCode || straightLineKm(a, b) > withinKm) {
    return false;
  }
  const namesOf = (place: KnownPlace): string[] =>
    [place.name, ...(place.aliases ?? [])].map(foldName);
  const names = namesOf(a);
  return namesOf(b).some(name => names.includes(name));
}

/** The first places as they stand, and after them those of the others that are not among them. */
export function withNewPlaces<Item extends KnownPlace>(
  first: readonly Item[],
  others: readonly Item[],
): Item[] {
  return [...first, ...others.filter(other => !first.some(place => areTwins(place, other)))];
}

function isWholeTownName({ place, cost }: PlaceMatch): boolean {
  return cost === 0 && groupOf(place) === 'settlement' && place.kind !== 'hamlet';
}

function isCalled({ name, aliases = [] }: KnownPlace, typed: string): boolean {
  return [name, ...aliases].some(one => one.toLowerCase() === typed);
}

/** Puts a match in its place among the best, where each place stands once. */
function admit<Match extends PlaceMatch>(best: Match[], match: Match, limit: number): void {
  const twin = best.findIndex(other => areTwins(other.place, match.place));
  if (twin < 0) {
    best.push(match);
  } else if (match.score > best[twin]!.score) {
    best[twin] = match;
  }
  best.sort((a, b) => b.score - a.score).splice(limit);
}

function matchWords<Item extends KnownPlace>(
  gazetteers: readonly Gazetteer<Item>[],
  words: string[],
  { near, limit = DEFAULT_LIMIT, literal, kinds }: SearchOptions,
  typed = '',
): PlaceMatch<Item>[] {
  const best: PlaceMatch<Item>[] = [];
  // A doubtful name is pulled less, or every town nearby would pass for a typo of the far one.
  const mostPull = (cost: number): number => (near ? PULL.most / (1 + cost / 2) : 0);
  const toBeat = (): number => best[limit - 1]?.score ?? -Infinity;
  const asked = words.flatMap(kindsMeantBy);
  const unasked = BUSINESS_KINDS.filter(kind => !asked.includes(kind));

  const readings = gazetteers
    .flatMap(gazetteer =>
      readingsOf(gazetteer.index, words, !literal).map(reading => ({ ...gazetteer, ...reading })),
    )
    .sort((a, b) => Number(Boolean(a.territory)) - Number(Boolean(b.territory)));

  for (const { index, placeAt, kindAt, terms, territory, cost: ownCost } of readings) {
    const isOutdone = territory && !typed.includes(',') && best.some(isWholeTownName);
    const readingCost = isOutdone ? ownCost + SPLITTING_A_NAME : ownCost;
    for (const entry of candidatesOf(index, terms)) {
      const prominence = index.prominenceOfEntry[entry]!;
      const lead = prominence + mostPull(0) + VERBATIM - toBeat();
      if (lead <= 0) {
        break;
      }
      const position = index.placeOfEntry[entry]!;
      const kind = kindAt(position);
      if (kinds && !kinds.includes(kind)) {
        continue;
      }
      const share = unasked.includes(kind) ? UNASKED_SHARE : 1;
      let cost = readingCost + costOfName(index, entry, terms, kind, lead);
      if (prominence + (mostPull(cost) + VERBATIM) * share - cost <= toBeat()) {
        continue;
      }
      const place = placeAt(position);
      cost += territory?.(place) ?? 0;
      if (cost === Infinity) {
        continue;
      }
      const pull = near ? mostPull(cost) / (1 + straightLineKm(near, place) / PULL.halvesAtKm) : 0;
      const favour = pull + (isCalled(place, typed) ? VERBATIM : 0);
      const score = prominence + favour * share - cost;
      if (score > toBeat()) {
        admit(best, { place, cost, score }, limit);
      }
    }
  }
  return best.filter(
    ({ cost, score }) => cost < NOISE.cost || score > best[0]!.score - NOISE.scoreGap,
  );
}

/** Reads the words as one place beside another: "ypf tres lagos". */
function matchBeside<Item extends KnownPlace>(
  gazetteers: readonly Gazetteer<Item>[],
  words: string[],
  options: SearchOptions,
): PlaceMatch<Item>[] {
  let best: PlaceMatch<Item>[] = [];
  let bestScore = -Infinity;
  for (let cut = 1; cut < words.length; cut++) {
    const [anchor] = matchWords(gazetteers, words.slice(cut), {
      ...options,
      literal: true,
      limit: 1,
    });
    if (anchor) {
      const beside = { ...options, literal: true, near: anchor.place };
      const matches = matchWords(gazetteers, words.slice(0, cut), beside).filter(
        ({ place }) => straightLineKm(place, anchor.place) <= BESIDE.withinKm,
      );
      const score = anchor.score + (matches[0]?.score ?? -Infinity);
      if (score > bestScore) {
        [best, bestScore] = [matches, score];
      }
    }
  }
  return best;
}

/**
 * The places that a query may mean, best first. It forgives accents, case, a typo in each word and
 * translated words, completes the last word, and understands a region or country after the name.
 */
export function searchPlaces<Item extends KnownPlace>(
  gazetteers: readonly Gazetteer<Item>[],
  query: string,
  options: SearchOptions = {},
): PlaceMatch<Item>[] {
  const words = foldWords(query).slice(0, MAX_WORDS);
  const comma = query.indexOf(',');
  const matches = matchWords(gazetteers, words, options, query.trim().toLowerCase().normalize());
  if (matches.length || options.literal) {
    return matches;
  }
  const beside = words.length <= BESIDE.mostWords ? matchBeside(gazetteers, words, options) : [];
  return beside.length || comma < 0
    ? beside
    : searchPlaces(gazetteers, query.slice(0, comma), options);
}
