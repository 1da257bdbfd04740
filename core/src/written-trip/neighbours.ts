import { straightLineKm } from '../geo/index.ts';
import { leastBy } from '../itinerary/index.ts';
import type { Point } from '../records/index.ts';
import type { Steps } from '../steps/index.ts';

/** `worth` is on the search's scale, where 1 is a town ten times as large. */
type Weighed = Point & { worth: number };

interface Link<Item> {
  item: Item;
  cost: number;
  before: Link<Item> | null;
}

/** Any leg within a day's drive is about as likely as another, and so is any very long one. */
const LEG = { usualKm: 300, longestKm: 2000, weight: 4 };
/** The first and last stops have one neighbour, which says less about them than two would. */
const END_WORTH = 1.6;

function kmBetween(a?: Point, b?: Point): number {
  return a && b ? straightLineKm(a, b) : 0;
}

function legCost(from?: Point, to?: Point): number {
  return LEG.weight * Math.log10(1 + Math.min(kmBetween(from, to), LEG.longestKm) / LEG.usualKm);
}

export function detourKm(before: Point | undefined, point: Point, after?: Point): number {
  return kmBetween(before, point) + kmBetween(point, after) - kmBetween(before, after);
}

/** What one choice adds to the cost of a chain. */
export function chainCost(before: Point | undefined, item: Weighed, after?: Point): number {
  return (
    legCost(before, item) + legCost(item, after) - item.worth * (before && after ? 1 : END_WORTH)
  );
}

/** One candidate for each stop, such that the whole chain costs least (Viterbi's algorithm). */
export function* likeliestChain<Stop, Item extends Weighed>(
  stops: Stop[],
  candidatesOf: (stop: Stop) => Item[],
): Steps<Item[]> {
  let links: Link<Item>[] = [];
  for (const [at, stop] of stops.entries()) {
    const weight = at === 0 || at === stops.length - 1 ? END_WORTH : 1;
    links = candidatesOf(stop).map(item => {
      const costFrom = (link: Link<Item>): number => link.cost + legCost(link.item, item);
      const before = leastBy(links, costFrom);
      return { item, before, cost: (before ? costFrom(before) : 0) - item.worth * weight };
    });
    yield;
  }
  const chain: Item[] = [];
  for (let link = leastBy(links, ({ cost }) => cost); link; link = link.before) {
    chain.push(link.item);
  }
  return chain.reverse();
}
