import { median } from 'es-toolkit/math/median';
import {
  MAX_NAMES_PER_MATCH,
  placeSchema,
  type MatchRequest,
  type NameMatch,
} from '../contract/index.ts';
import { straightLineKm } from '../geo/index.ts';
import {
  DOUBTFUL_COST,
  foldWords,
  prominenceOf,
  searchInSteps,
  SETTLEMENT_KINDS,
  type Gazetteer,
  type PlaceMatch,
  type SearchOptions,
} from '../places/index.ts';
import type { Point } from '../records/index.ts';
import { mapInSteps, type Steps } from '../steps/index.ts';
import { ADDRESS, isTerritory } from './words.ts';

type Search = (query: string, options: SearchOptions) => Steps<PlaceMatch[]>;

/** One stop of the journey: a name with what the search last gave for it, or a given point. */
interface Slot {
  q: string;
  found: PlaceMatch[];
  point?: Point;
  fit: NameMatch['fit'];
  /** The earlier stop whose name this one may be short for, as Foz for Foz do Iguaçu. */
  shortFor?: Slot;
}

type Placed = Point & { countryCode?: string | null };
type Neighbour = Placed | undefined;

/** Marks that part a list, or may be within a name: Ji-Paraná, Treinta y Tres. */
const LIST_MARKS = [/, ?/, / (?:e|y|and) /i, /[-/]/];
/** On the search's scale, as are the next two. */
const COSTS = { sameName: 0.2, partOfName: 1, otherWords: 3.5 };
const CLOSE_CALL = 0.5;
const SMALL_PLACE = 2.7;
const KM = { sameTown: 50, offTheWay: 500, farOff: 2000 };
const LEAP = { leastKm: 800, usualLegs: 6 };
/** A detour this long, and this many times the way between its neighbours, needs a better reason than fame. */
const FAR_DETOUR = { leastKm: 300, times: 2 };
const ON_THE_WAY = { share: 0.3, namesakes: 20 };
const TRAIL_STOPS = 4;
const MOST_WORDS_OF_TOWN = 5;
const MAX_OFFERED = 5;

/** Cuts at each kind of mark in turn, unless the whole is the name of a place. */
function* namesIn(search: Search, text: string, [mark, ...finer] = LIST_MARKS): Steps<string[]> {
  if (!mark) {
    return [text];
  }
  const parts: string[] = [];
  text.split(mark).forEach(part => {
    if (/\p{L}/u.test(part)) {
      parts.push(parts.length > 0 && isTerritory(part) ? `${parts.pop()}, ${part}` : part);
    }
  });
  if (parts.length < 2) {
    return yield* namesIn(search, /\d/.test(text) ? text : (parts[0] ?? text), finer);
  }
  if (ADDRESS.test(text)) {
    return [text];
  }
  // Only a comma puts a place in a province: "Cafayate/Salta" is a day's drive.
  const mostCost = mark === LIST_MARKS[0] ? Infinity : COSTS.sameName;
  const whole = yield* search(text.replaceAll(',', ' '), { literal: true, limit: 1 });
  if (whole.some(({ cost }) => cost <= mostCost)) {
    return [text];
  }
  const names = [];
  for (const part of parts) {
    names.push(...(yield* namesIn(search, part.trim(), finer)));
  }
  return names;
}

/** The town that a sentence begins with: "Salta se der tempo". */
function* leadingTown(search: Search, q: string, options: SearchOptions): Steps<PlaceMatch[]> {
  const words = q.split(' ').slice(0, -1).slice(0, MOST_WORDS_OF_TOWN);
  for (; words.length > 0; words.pop()) {
    const towns = yield* search(words.join(' '), {
      ...options,
      literal: true,
      kinds: ['city', 'town'],
    });
    const named = towns.filter(({ cost }) => cost <= COSTS.sameName);
    if (named.length > 0) {
      return named.map(town => ({ ...town, cost: DOUBTFUL_COST }));
    }
  }
  return [];
}

function detourKm(before: Neighbour, point: Point, after: Neighbour): number {
  const km = (a: Neighbour, b: Neighbour): number => (a && b ? straightLineKm(a, b) : 0);
  return km(before, point) + km(point, after) - km(before, after);
}

/** Any words are something like the name of a hamlet somewhere, so a loose match must be on the way. */
function fitOf(
  [best, ...others]: PlaceMatch[],
  before: Neighbour,
  after: Neighbour,
): NameMatch['fit'] {
  if (!best) {
    return 'none';
  }
  const { place, cost, score } = best;
  const detour = detourKm(before, place, after);
  const isStray = detour > KM.offTheWay && prominenceOf(place) - cost < SMALL_PLACE;
  if (isStray && cost > (place.kind === 'city' ? COSTS.otherWords : COSTS.partOfName)) {
    return 'none';
  }
  const hasRival = others.some(
    other => other.score > score - CLOSE_CALL && straightLineKm(other.place, place) > KM.sameTown,
  );
  const isFarOff = before && after && detour > KM.farOff;
  return cost >= DOUBTFUL_COST || isStray || hasRival || isFarOff ? 'doubtful' : 'close';
}

function placeOf({ point, found, fit }: Slot): Neighbour {
  return point ?? (fit === 'none' ? undefined : found[0]!.place);
}

function withFirst(first: PlaceMatch, found: PlaceMatch[]): PlaceMatch[] {
  return [first, ...found.filter(({ place }) => straightLineKm(place, first.place) > 0)];
}

/** Asks the search which of a name's places lies between its neighbours. */
function* settle(search: Search, slot: Slot, trail: Placed[], after: Neighbour): Steps<void> {
  const before = trail.at(-1);
  const near = before ?? after;
  const options =
    before && after
      ? { among: [before, after] }
      : { near, among: trail, countryCode: near?.countryCode };
  let found = yield* search(slot.q, { ...options, limit: MAX_OFFERED });
  found = found.length > 0 ? found : yield* leadingTown(search, slot.q, options);

  const [earlier] = slot.shortFor && placeOf(slot.shortFor) ? slot.shortFor.found : [];
  const detourOf = (match?: PlaceMatch): number =>
    match ? detourKm(before, match.place, after) : Infinity;
  if (earlier && detourOf(earlier) <= detourOf(found[0]) + KM.sameTown) {
    found = withFirst({ ...earlier, score: Infinity }, found);
  }
  slot.found = found;
  slot.fit = fitOf(found, before, after);
}

/** Settles each name by the one just settled, and by the next as it last stood. */
function* sweep(search: Search, slots: Slot[]): Steps<void> {
  const ahead: Neighbour[] = [];
  for (let at = slots.length - 1; at > 0; at--) {
    ahead[at - 1] = placeOf(slots[at]!) ?? ahead[at];
  }
  let trail: Placed[] = [];
  for (const [at, slot] of slots.entries()) {
    // The way back starts with nothing new about the stop where it turns.
    if (!slot.point && (trail.length > 0 || slot.fit === 'none')) {
      yield* settle(search, slot, trail, ahead[at]);
    }
    trail = trail.concat(placeOf(slot) ?? []).slice(-TRAIL_STOPS);
  }
}

/** The search ranks by fame, which outweighs a hamlet even where the plan goes right through it. */
function* takeHamletsOnTheWay(search: Search, slots: Slot[]): Steps<void> {
  const placed = slots.filter(placeOf);
  for (let at = 1; at < placed.length - 1; at++) {
    const [slot, beside] = [placed[at]!, [placed[at - 1]!, placed[at + 1]!]];
    const [before, after] = beside.map(placeOf) as [Placed, Placed];
    const [far] = slot.found;
    const directKm = straightLineKm(before, after);
    // A plan of long legs or of cities, or one that only goes there and back, may well mean the far one.
    const isSketch =
      directKm > KM.offTheWay ||
      beside.every(({ found }) => found[0]?.place.kind === 'city') ||
      (placed.length === 3 && directKm <= KM.sameTown);
    const mostKm = Math.max(FAR_DETOUR.leastKm, directKm * FAR_DETOUR.times);
    if (!far || isSketch || detourKm(before, far.place, after) <= mostKm) {
      continue;
    }
    const namesakes = yield* search(slot.q, {
      among: [before, after],
      literal: true,
      kinds: SETTLEMENT_KINDS,
      limit: ON_THE_WAY.namesakes,
    });
    const near = namesakes.find(
      ({ place, cost }) =>
        cost <= COSTS.sameName &&
        detourKm(before, place, after) <= Math.max(KM.sameTown, directKm * ON_THE_WAY.share),
    );
    if (near) {
      slot.found = withFirst(near, slot.found);
      slot.fit = 'doubtful';
    }
  }
}

/** Where the map lacks a place, its far namesake is matched, and draws the next names after it. */
function doubtLeaps(slots: Slot[]): void {
  const placed = slots.filter(placeOf);
  const legsKm = placed
    .slice(1)
    .map((slot, at) => straightLineKm(placeOf(placed[at]!)!, placeOf(slot)!));
  const mostKm = Math.max(LEAP.leastKm, median(legsKm) * LEAP.usualLegs);
  placed.slice(1).forEach((slot, at) => (slot.fit = legsKm[at]! > mostKm ? 'doubtful' : slot.fit));
}

/** Finds the place that each name means, taking of its namesakes the one that suits its neighbours. */
export function* matchNames(
  gazetteers: readonly Gazetteer[],
  { stops }: MatchRequest,
): Steps<NameMatch[][]> {
  const search: Search = (query, options) => searchInSteps(gazetteers, query, options);
  const slots: Slot[] = [];
  const byFirstWords = new Map<string, Slot>();

  function slotFor(q: string): Slot {
    if (slots.at(-1)?.q !== q) {
      const words = foldWords(q);
      slots.push({ q, found: [], fit: 'none', shortFor: byFirstWords.get(words.join()) });
      while (words.pop() && words.length > 0) {
        byFirstWords.set(words.join(), slots.at(-1)!);
      }
    }
    return slots.at(-1)!;
  }

  const asked: Slot[][] = [];
  for (const stop of stops) {
    if ('q' in stop) {
      const isWhole = stop.isOnePlace || slots.length >= MAX_NAMES_PER_MATCH;
      asked.push((isWhole ? [stop.q] : yield* namesIn(search, stop.q)).map(slotFor));
    } else {
      slots.push({ q: '', found: [], fit: 'close', point: stop });
      asked.push([]);
    }
    yield;
  }
  yield* sweep(search, slots);
  yield* sweep(search, [...slots].reverse());
  yield* takeHamletsOnTheWay(search, slots);
  doubtLeaps(slots);
  return yield* mapInSteps(asked, own =>
    own.map(({ q, fit, found }) => ({
      q,
      fit,
      places: found.slice(0, MAX_OFFERED).map(({ place }) => placeSchema.parse(place)),
    })),
  );
}
