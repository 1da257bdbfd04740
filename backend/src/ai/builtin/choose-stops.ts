import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { giveWay } from '../../fair/caller.ts';
import type { Task } from '../planner.ts';
import type { Wish } from '../prompt/wish.ts';
import { fits, roadNights, type Visit } from '../tour/schedule.ts';
import type { Spot } from '../tour/spot.ts';
import type { Candidates } from './candidates.ts';
import { Offers } from './offers.ts';
import { RouteBuilder, type Opening } from './route.ts';
import { Sketch } from './sketch.ts';

/** Routes are grown from several spots this many minutes apart, fewer on long trips. */
const SEEDS = { minutesApart: 300, most: 6, dayBudget: 60 };

/** The spots that the days allow, taken in turn, with a night at each. */
async function takeInTurn(
  task: Task,
  route: RouteBuilder,
  named: readonly Spot[],
  taken: Spot[] = [],
): Promise<Spot[]> {
  let stops = taken;
  for (const spot of named) {
    await giveWay(task.hangUp);
    const longer = route.shortened(route.including(stops, spot));
    const visits = route.visitsOf(longer, ({ nights }) => (task.days > 2 && nights ? 1 : 0));
    visits[0]!.nights = visits.at(-1)!.nights = 0;
    stops = fits(visits, task) ? longer : stops;
  }
  return stops;
}

/** When not all named places fit, those far from the others are the ones to go. */
async function takeNamed(task: Task, route: RouteBuilder, named: readonly Spot[]): Promise<Spot[]> {
  const remoteness = (spot: Spot): number => sumBy(named, other => task.roads.minutes(spot, other));
  const stops = await takeInTurn(task, route, named);
  return stops.length === named.length
    ? stops
    : takeInTurn(task, route, sortBy(named, [remoteness]));
}

/** The quickest way back is the way out, so only a stop halfway home holds a trip to the way asked for. */
function halfwayHome({ roads, wish }: Task, { open }: Candidates, spots: Spot[]): Spot[] {
  const home = spots[0];
  if (!home || spots.length < 3) {
    return [];
  }
  const farthest = maxBy(spots, spot => roads.minutes(home, spot))!;
  const halfway = minBy(
    open.filter(spot => spot.nights > 0 && wish.isHomeward(spot)),
    spot => Math.max(roads.minutes(farthest, spot), roads.minutes(spot, home)),
  );
  return halfway && !spots.includes(halfway) ? [halfway] : [];
}

function seedsOf({ roads, days, wish }: Task, candidates: Candidates): Spot[] {
  const seeds: Spot[] = [];
  const ranked = candidates.asked
    .filter(spot => spot.nights > 0 && spot !== wish.start)
    .sort((a, b) => candidates.worthOf(b) - candidates.worthOf(a));
  for (const spot of ranked) {
    if (seeds.every(seed => roads.minutes(seed, spot) > SEEDS.minutesApart)) {
      seeds.push(spot);
    }
  }
  return seeds.slice(0, Math.min(SEEDS.most, Math.ceil(SEEDS.dayBudget / days)));
}

/** The beginnings to choose from: the places named, or else each of a few good spots. */
async function beginningsOf(
  task: Task,
  candidates: Candidates,
  opening: Opening,
): Promise<Sketch[]> {
  const { starts } = opening;
  const { wish, roads } = task;
  const named = wish.places.filter(spot => !roads.unreachable.has(spot));
  const direct = new RouteBuilder(roads, { starts, end: wish.end }).visitsOf([], () => 0);
  const end = wish.end && !roads.unreachable.has(wish.end) && fits(direct, task) ? wish.end : null;
  const oneWay = new RouteBuilder(roads, { ...opening, end });

  function routeBy(first: Spot | undefined): RouteBuilder {
    const base = minBy(starts, start => (first ? roads.minutes(start, first) : 0)) ?? first;
    return wish.roundTrip && base ? new RouteBuilder(roads, { starts: [base], end: base }) : oneWay;
  }

  async function sketchOf(spots: Spot[]): Promise<Sketch> {
    const route = routeBy(spots[0]);
    const between = spots.filter(spot => !route.isFixedEnd(spot));
    const taken = await takeNamed(task, route, between);
    const wayHome = halfwayHome(task, candidates, new Sketch(task, route, taken).spots);
    return new Sketch(task, route, await takeInTurn(task, route, wayHome, taken));
  }

  const seeds = named.length || end ? [] : seedsOf(task, candidates);
  const sketches = await Promise.all(seeds.map(seed => sketchOf([seed])));
  const seeded = sketches.filter(({ spots }, at) => spots.includes(seeds[at]!));
  return seeded.length && !wish.start ? seeded : [...seeded, await sketchOf(named)];
}

/** Turns a round trip about if what was meant for the way back comes first. */
function inDirection(visits: Visit[], { isHomeward }: Wish): Visit[] {
  const middle = (visits.length - 1) / 2;
  const lateness = sumBy(visits, ({ spot }, at) => (isHomeward(spot) ? at - middle : 0));
  return lateness < 0 && visits[0]!.spot === visits.at(-1)!.spot ? visits.toReversed() : visits;
}

export async function chooseStops(
  task: Task,
  candidates: Candidates,
  opening: Opening,
): Promise<Visit[]> {
  const offers = new Offers(task, candidates);
  const asked = offers.asked();
  const beginnings = await beginningsOf(task, candidates, opening);
  for (const beginning of beginnings) {
    await beginning.grow(asked);
  }
  const trips = beginnings.filter(({ spots }) => spots.length > 1);
  const sketch = maxBy(trips.length ? trips : beginnings, beginning =>
    beginning.worth(spot => candidates.worthOf(spot)),
  )!;

  // What was asked for gets its full stay before its surroundings, and a night more before the way.
  const goals = [...task.wish.places, ...candidates.asked.filter(spot => spot.stars > 1)];
  sketch.setAside(spot => (spot === task.wish.end ? 0 : spot.nights));
  const around = offers.around(sketch.spots);
  // Whoever names Salta or Córdoba may well mean the province.
  await sketch.grow(
    around.filter(({ spot }) => task.wish.places.some(({ name }) => name === spot.region)),
  );
  await sketch.grow(around);
  sketch.setAside(spot => (spot.nights && goals.includes(spot) ? spot.nights + 1 : 0));
  const wayside = offers.onTheWay(sketch.spots, sketch.spareDays + roadNights(sketch.visits, task));
  await sketch.grow(wayside.filter(({ spot }) => candidates.isOfInterest(spot)));
  await sketch.grow(wayside);
  await sketch.grow(offers.afield(sketch.spots, sketch.spareDays));
  return inDirection(sketch.visits, task.wish);
}
