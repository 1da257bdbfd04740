import type { PlaceKind } from '../contract/index.ts';
import type { Steps } from '../steps/index.ts';
import { candidatesOf, inBatches, type Candidates } from './candidates.ts';
import { areTwins, type Gazetteer } from './gazetteer.ts';
import { BUSINESS_KINDS, TOWN_PART_KINDS } from './kinds.ts';
import { costOfGoing, leanOf, pullAt, renownOf, type Whereabouts } from './lean.ts';
import { costOfName, shortensName, WHOLE_NAME_COST } from './name-match.ts';
import type { KnownPlace } from './prominence.ts';
import { readingsOf, type Reading } from './readings.ts';
import type { TerritoryTest } from './territories.ts';
import { kindsMeantBy } from './vocabulary.ts';

export interface SearchOptions extends Whereabouts {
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
  /** Prominence less the cost, raised for a whole name and near the trip, and lowered far from it. */
  score: number;
}

export interface MatchOptions extends SearchOptions {
  /** The words as they were typed. */
  text?: string;
  /** Where something besides the words puts the place. */
  territory?: TerritoryTest;
}

export const DEFAULT_LIMIT = 10;
/** From this cost up, what was typed may not be the name at all. */
export const DOUBTFUL_COST = 2;
/** Doubtful results this far below the best are noise. */
const NOISE_GAP = 4.5;
/** Keeps Assis Brasil ahead of the larger Assis, in Brasil. */
const SPLITTING_A_NAME = 2.4;
const FAVOUR = {
  wholeName: 0.5,
  /** `poa` is not Poá. */
  sameAccents: 0.4,
  /** Lakes and glaciers are named after other things: `uyuni` is the town, not its salt flat. */
  partOfSightsName: -1.1,
  /** An address gives a name in full. */
  partOfSightsAddress: -2.4,
};
/** What is left of favour and pull when the kind was not typed: `colonia` is no hotel next door. */
const UNASKED_SHARE = new Map([
  ...BUSINESS_KINDS.map(kind => [kind, 0.2] as const),
  ...TOWN_PART_KINDS.map(kind => [kind, 0.6] as const),
]);
/** The rows that such places may take from others that fit. */
const MOST_UNASKED = 3;
const ENTRIES_PER_STEP = 128;

function isWholeTownName({ place: { kind }, cost }: PlaceMatch): boolean {
  return cost === 0 && (kind === 'city' || kind === 'town' || kind === 'village');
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

/** The places that some folded words may name, with or without a territory after, best first. */
export function* matchWords<Item extends KnownPlace>(
  gazetteers: readonly Gazetteer<Item>[],
  words: string[],
  options: MatchOptions,
): Steps<PlaceMatch<Item>[]> {
  const { limit = DEFAULT_LIMIT, literal, kinds, countryCode, text = '' } = options;
  const typed = text.trim().toLowerCase().normalize();
  const hasComma = typed.includes(',');
  const lean = leanOf(options);
  // Most people leave accents out, so their absence tells only when nothing else does.
  const accentsTell = !lean || /[^ -~]/.test(typed);
  const accentsFavour = accentsTell ? FAVOUR.sameAccents : 0;
  const asked = words.flatMap(kindsMeantBy);
  const best: PlaceMatch<Item>[] = [];
  const unasked: PlaceMatch<Item>[] = [];
  const lastOf = (list: PlaceMatch[]): number => list[limit - 1]?.score ?? -Infinity;
  const noiseAt = (cost: number): number =>
    cost >= DOUBTFUL_COST && best[0] ? best[0].score - NOISE_GAP : -Infinity;

  function favourOf(nameCost: number, kind: PlaceKind, { territory }: Reading): number {
    if (nameCost < WHOLE_NAME_COST) {
      return FAVOUR.wholeName;
    }
    if (kind !== 'sight' || asked.includes(kind)) {
      return 0;
    }
    return territory && hasComma ? FAVOUR.partOfSightsAddress : FAVOUR.partOfSightsName;
  }

  function consider(
    gazetteer: Gazetteer<Item>,
    reading: Reading,
    entry: number,
    mostCost: number,
  ): void {
    const { index } = gazetteer;
    const prominence = index.prominenceOfEntry[entry]!;
    const position = index.placeOfEntry[entry]!;
    const kind = gazetteer.kindAt(position);
    if (kinds && !kinds.includes(kind)) {
      return;
    }
    const share = (!asked.includes(kind) && UNASKED_SHARE.get(kind)) || 1;
    const rivals = share < 1 ? unasked : best;
    const nameCost = costOfName(index, entry, reading.terms, kind, mostCost);
    let cost = reading.cost + nameCost;
    const toBeat = Math.max(lastOf(best), lastOf(rivals), noiseAt(cost));
    let favour = favourOf(nameCost, kind, reading);
    const mostFavour = nameCost === 0 ? favour + accentsFavour : favour;
    const mostPull = lean ? pullAt(0, cost, nameCost > 0) : 0;
    if (prominence + (mostFavour + mostPull) * share - cost <= toBeat) {
      return;
    }
    const place = gazetteer.placeAt(position);
    cost += (reading.territory?.(place) ?? 0) + (options.territory?.(place) ?? 0);
    if (cost === Infinity) {
      return;
    }
    favour = mostFavour > favour && isCalled(place, typed) ? mostFavour : favour;
    let score = prominence + favour * share - cost;
    if (lean) {
      const km = lean.kmOf(place);
      const isShortForm = shortensName(index, entry, reading.terms);
      const isAbroad = Boolean(countryCode) && place.countryCode !== countryCode;
      score += pullAt(km, cost, isShortForm) * share;
      const renown = renownOf(place, prominence, isShortForm) * (lean.renownShare ?? 1);
      score -= costOfGoing(km, isAbroad) * (1 - renown);
    }
    if (score > toBeat) {
      admit(rivals, { place, cost, score }, limit);
    }
  }

  function* considerAll(
    gazetteer: Gazetteer<Item>,
    reading: Reading,
    candidates: Candidates,
  ): Steps<void> {
    const { index, latAt } = gazetteer;
    const cost = reading.cost + candidates.cost;
    const mostFavour = candidates.cost ? 0 : FAVOUR.wholeName + accentsFavour;
    // The stronger pull on a short form never makes up for the words that it lacks.
    const mostPull = lean ? pullAt(0, cost) : 0;
    for (const entries of inBatches(index, candidates)) {
      for (let at = 0; at < entries.length; at++) {
        const entry = entries[at]!;
        const toBeat = Math.max(lastOf(best), noiseAt(cost));
        const lead = index.prominenceOfEntry[entry]! + mostFavour - cost - toBeat;
        if (lead + mostPull <= 0) {
          return;
        }
        const pull = lean ? pullAt(lean.leastKmAt(latAt(index.placeOfEntry[entry]!)), cost) : 0;
        if (lead + pull > 0) {
          consider(gazetteer, reading, entry, candidates.cost + lead + pull);
        }
        if (at % ENTRIES_PER_STEP === 0) {
          yield;
        }
      }
    }
  }

  const readings: [Gazetteer<Item>, Reading][] = [];
  for (const gazetteer of gazetteers) {
    for (const reading of yield* readingsOf(gazetteer.index, words, !literal)) {
      readings.push([gazetteer, reading]);
    }
  }
  readings.sort(([, a], [, b]) => Number(Boolean(a.territory)) - Number(Boolean(b.territory)));

  for (const [gazetteer, reading] of readings) {
    if (reading.territory && !hasComma && best.some(isWholeTownName)) {
      reading.cost += SPLITTING_A_NAME;
    }
    for (const candidates of candidatesOf(gazetteer.index, reading.terms)) {
      yield* considerAll(gazetteer, reading, candidates);
    }
  }

  const spare = limit - best.filter(({ cost }) => cost < DOUBTFUL_COST).length;
  unasked.slice(0, Math.max(MOST_UNASKED, spare)).forEach(match => admit(best, match, limit));
  return best.filter(({ cost, score }) => score > noiseAt(cost));
}
