import { MAX_NAMES_PER_MATCH, type MatchRequest, type NameMatch } from '../contract/index.ts';
import { straightLineKm } from '../geo/index.ts';
import {
  foldName,
  prominenceOf,
  SERVICE_KINDS,
  SETTLEMENT_KINDS,
  withNewPlaces,
  type PlaceMatch,
  type SearchOptions,
} from '../places/index.ts';
import type { Point } from '../records/index.ts';
import type { Steps } from '../steps/index.ts';
import { chainCost, detourKm, likeliestChain } from './neighbours.ts';
import { ADDRESS, isTerritory } from './words.ts';

export type Search = (query: string, options: SearchOptions) => PlaceMatch[];

type Candidate = Point & { worth: number; match?: PlaceMatch };

/** One stop of the chain. A given point has no name, and itself as its only candidate. */
interface Slot {
  q: string;
  found: PlaceMatch[];
  /** Its own words say where it is, so its neighbours need not be searched. */
  isPlaced?: boolean;
  point?: Point;
}

/** Marks that part a list, or may be within a name: Ji-Paraná, Treinta y Tres. */
const LIST_MARKS = [/, ?/, / (?:e|y|and) /i, /[-/]/];
/** On the search's scale of costs. */
const COSTS = { sameName: 0.2, partOfName: 1, anotherWording: 2, typo: 2.5 };
/** No neighbour makes up for more than this, or a hamlet next door would replace a capital. */
const MOST_OUTRANKED = 3.6;
const CLOSE_CALL = 0.7;
const KM = { sameTown: 50, offTheWay: 500, farOff: 2000 };
const MAX_OFFERED = 5;

/** The search would fall back on the words before a comma. */
function literally(search: Search, name: string): PlaceMatch[] {
  return search(name.replaceAll(',', ' '), { literal: true, limit: 1 });
}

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
  yield;
  // Only a comma puts a place in a province: "Cafayate/Salta" is a day's drive.
  const mostCost = mark === LIST_MARKS[0] ? Infinity : COSTS.sameName;
  if (ADDRESS.test(text) || literally(search, text).some(({ cost }) => cost <= mostCost)) {
    return [text];
  }
  const names = [];
  for (const part of parts) {
    names.push(...(yield* namesIn(search, part.trim(), finer)));
  }
  return names;
}

/** An address that the map lacks stands for its town, which is then a doubtful match. */
function* slotOf(search: Search, q: string): Steps<Slot> {
  const found = search(q, {});
  const [head, ...tail] = q.split(/, ?| - /);
  const isTown = found[0] && SETTLEMENT_KINDS.includes(found[0].place.kind) && !ADDRESS.test(q);
  for (const [at, part] of isTown || tail.length === 0 || literally(search, q)[0]
    ? []
    : tail.entries()) {
    yield;
    const where = tail
      .slice(at, at + 3)
      .join(' ')
      .replace(/\S*\d{4}\S*/g, '');
    const [town] = isTerritory(part) ? [] : literally(search, where);
    if (town && SETTLEMENT_KINDS.includes(town.place.kind)) {
      const there = [...found, ...search(head!, { near: town.place })].filter(
        ({ place, cost }) => cost < COSTS.typo && straightLineKm(place, town.place) <= KM.sameTown,
      );
      const isElsewhere = found[0] && !ADDRESS.test(q) && found[0].cost < COSTS.partOfName;
      const instead = isElsewhere ? found : [{ ...town, cost: COSTS.typo }];
      return { q, found: there.length > 0 ? there : instead, isPlaced: true };
    }
  }
  return { q, found };
}

/** The search's own first, and those of its other results that could as well be meant. */
function candidatesOf({ found, point }: Slot): Candidate[] {
  const all = found.map(match => {
    const { lat, lon } = match.place;
    return { lat, lon, match, worth: prominenceOf(match.place) - match.cost };
  });
  const [first] = all;
  const isService = ({ place }: PlaceMatch): boolean => SERVICE_KINDS.includes(place.kind);
  return first
    ? all.filter(
        ({ match, worth }) =>
          match.cost <= first.match.cost + COSTS.anotherWording &&
          worth >= first.worth - MOST_OUTRANKED &&
          (isService(first.match) || !isService(match)),
      )
    : point
      ? [{ ...point, worth: 0 }]
      : [];
}

function fitOf(slot: Slot, chosen: Candidate, before?: Point, after?: Point): NameMatch['fit'] {
  const { cost, place } = chosen.match!;
  const detour = detourKm(before, chosen, after);
  const isMinor =
    place.kind !== 'city' &&
    chosen.worth < prominenceOf({ ...place, kind: 'village', population: 0, fame: 0 });
  if (isMinor && detour > KM.offTheWay && !slot.isPlaced) {
    return cost > COSTS.partOfName ? 'none' : 'doubtful';
  }
  const hasRival = candidatesOf(slot).some(
    other =>
      straightLineKm(other, chosen) > KM.sameTown &&
      chainCost(before, other, after) < chainCost(before, chosen, after) + CLOSE_CALL,
  );
  const isFarOff = before && after && detour > KM.farOff;
  return cost >= COSTS.typo || hasRival || isFarOff ? 'doubtful' : 'close';
}

function answer({ q, found }: Slot, fit: NameMatch['fit'], ranked: Candidate[]): NameMatch {
  const matches = [...ranked.map(({ match }) => match!), ...found];
  const places = matches.reduce<PlaceMatch['place'][]>(
    (kept, { place }) => (kept.length < MAX_OFFERED ? withNewPlaces(kept, [place]) : kept),
    [],
  );
  return {
    q,
    fit,
    places: places.map(({ name, lat, lon, countryCode, kind, region }) => ({
      name,
      lat,
      lon,
      countryCode,
      kind,
      region,
    })),
  };
}

/** Adds the namesakes that are too small to be found from afar, and those named in full earlier. */
function* widen(search: Search, slots: Slot[], chain: Candidate[]): Steps<void> {
  const byFirstWords = new Map<string, PlaceMatch>();
  for (const [at, slot] of slots.entries()) {
    const words = foldName(slot.q).split(' ');
    const earlier = byFirstWords.get(words.join(' '));
    for (const near of slot.point || slot.isPlaced ? [] : [chain[at - 1], chain[at + 1]]) {
      yield slot.found.push(...(near ? search(slot.q, { near }) : []));
    }
    slot.found.push(...(earlier ? [earlier] : []));
    words
      .slice(1)
      .forEach((_, more) =>
        byFirstWords.set(words.slice(0, more + 1).join(' '), chain[at]!.match!),
      );
  }
}

/** Finds the place that each name means, taking of its namesakes the one that suits its neighbours. */
export function* matchNames(search: Search, { stops }: MatchRequest): Steps<NameMatch[][]> {
  const slots: Slot[] = [];
  const asked: Slot[][] = [];
  for (const stop of stops) {
    const own: Slot[] = [];
    asked.push(own);
    if (!('q' in stop)) {
      slots.push({ q: '', found: [], point: stop });
      continue;
    }
    const isWhole = stop.isOnePlace || slots.length >= MAX_NAMES_PER_MATCH;
    for (const q of isWhole ? [stop.q] : yield* namesIn(search, stop.q)) {
      if (slots.at(-1)?.q !== q) {
        yield slots.push(yield* slotOf(search, q));
      }
      own.push(slots.at(-1)!);
    }
  }

  const placed = slots.filter(slot => slot.point ?? slot.found[0]);
  yield* widen(search, placed, yield* likeliestChain(placed, candidatesOf));
  const chain = yield* likeliestChain(placed, candidatesOf);
  const answers = new Map<Slot, NameMatch>();
  for (const [at, slot] of placed.entries()) {
    const [before, chosen, after] = [chain[at - 1], chain[at]!, chain[at + 1]];
    if (chosen.match) {
      const others = candidatesOf(slot).sort(
        (a, b) => chainCost(before, a, after) - chainCost(before, b, after),
      );
      yield answers.set(
        slot,
        answer(slot, fitOf(slot, chosen, before, after), [chosen, ...others]),
      );
    }
  }
  return asked.map(own => own.map(slot => answers.get(slot) ?? answer(slot, 'none', [])));
}
