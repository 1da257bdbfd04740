import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { giveWay } from '../../fair/caller.ts';
import type { Task } from '../planner.ts';
import type { Wish } from '../prompt/wish.ts';
import { fits, roadNights, type Visit } from '../tour/schedule.ts';
import type { Site } from '../tour/site.ts';
import type { Candidates } from './candidates.ts';
import { Offers } from './offers.ts';
import { RouteBuilder, type Opening } from './route.ts';
import { Sketch } from './sketch.ts';

/** Routes are grown from several sites this many minutes apart, fewer on long trips. */
const SEEDS = { minutesApart: 300, most: 6, dayBudget: 60 };

/** The sites that the days allow, taken in turn, with a night at each. */
async function takeInTurn(
  task: Task,
  route: RouteBuilder,
  named: readonly Site[],
  taken: Site[] = [],
): Promise<Site[]> {
  let stops = taken;
  for (const site of named) {
    await giveWay(task.hangUp);
    const longer = route.shortened(route.including(stops, site));
    const visits = route.visitsOf(longer, ({ nights }) => (task.days > 2 && nights ? 1 : 0));
    visits[0]!.nights = visits.at(-1)!.nights = 0;
    stops = fits(visits, task) ? longer : stops;
  }
  return stops;
}

/** When not all named places fit, those far from the others are the ones to go. */
async function takeNamed(task: Task, route: RouteBuilder, named: readonly Site[]): Promise<Site[]> {
  const remoteness = (site: Site): number => sumBy(named, other => task.roads.minutes(site, other));
  const stops = await takeInTurn(task, route, named);
  return stops.length === named.length
    ? stops
    : takeInTurn(task, route, sortBy(named, [remoteness]));
}

/** The quickest way back is the way out, so only a stop halfway home holds a trip to the way asked for. */
function halfwayHome({ roads, wish }: Task, { open }: Candidates, sites: Site[]): Site[] {
  const home = sites[0];
  if (!home || sites.length < 3) {
    return [];
  }
  const farthest = maxBy(sites, site => roads.minutes(home, site))!;
  const halfway = minBy(
    open.filter(site => site.nights > 0 && wish.isHomeward(site)),
    site => Math.max(roads.minutes(farthest, site), roads.minutes(site, home)),
  );
  return halfway && !sites.includes(halfway) ? [halfway] : [];
}

function seedsOf({ roads, days, wish }: Task, candidates: Candidates): Site[] {
  const seeds: Site[] = [];
  const ranked = candidates.asked
    .filter(site => site.nights > 0 && site !== wish.start)
    .sort((a, b) => candidates.worthOf(b) - candidates.worthOf(a));
  for (const site of ranked) {
    if (seeds.every(seed => roads.minutes(seed, site) > SEEDS.minutesApart)) {
      seeds.push(site);
    }
  }
  return seeds.slice(0, Math.min(SEEDS.most, Math.ceil(SEEDS.dayBudget / days)));
}

/** The beginnings to choose from: the places named, or else each of a few good sites. */
async function beginningsOf(
  task: Task,
  candidates: Candidates,
  opening: Opening,
): Promise<Sketch[]> {
  const { starts } = opening;
  const { wish, roads } = task;
  const named = wish.places.filter(site => !roads.unreachable.has(site));
  const direct = new RouteBuilder(roads, { starts, end: wish.end }).visitsOf([], () => 0);
  const end = wish.end && !roads.unreachable.has(wish.end) && fits(direct, task) ? wish.end : null;
  const oneWay = new RouteBuilder(roads, { ...opening, end });

  function routeBy(first: Site | undefined): RouteBuilder {
    const base = minBy(starts, start => (first ? roads.minutes(start, first) : 0)) ?? first;
    return wish.roundTrip && base ? new RouteBuilder(roads, { starts: [base], end: base }) : oneWay;
  }

  async function sketchOf(sites: Site[]): Promise<Sketch> {
    const route = routeBy(sites[0]);
    const between = sites.filter(site => !route.isFixedEnd(site));
    const taken = await takeNamed(task, route, between);
    const wayHome = halfwayHome(task, candidates, new Sketch(task, route, taken).sites);
    return new Sketch(task, route, await takeInTurn(task, route, wayHome, taken));
  }

  const seeds = named.length || end ? [] : seedsOf(task, candidates);
  const sketches = await Promise.all(seeds.map(seed => sketchOf([seed])));
  const seeded = sketches.filter(({ sites }, at) => sites.includes(seeds[at]!));
  return seeded.length && !wish.start ? seeded : [...seeded, await sketchOf(named)];
}

/** Turns a round trip about if what was meant for the way back comes first. */
function inDirection(visits: Visit[], { isHomeward }: Wish): Visit[] {
  const middle = (visits.length - 1) / 2;
  const lateness = sumBy(visits, ({ site }, at) => (isHomeward(site) ? at - middle : 0));
  return lateness < 0 && visits[0]!.site === visits.at(-1)!.site ? visits.toReversed() : visits;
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
  const trips = beginnings.filter(({ sites }) => sites.length > 1);
  const sketch = maxBy(trips.length ? trips : beginnings, beginning =>
    beginning.worth(site => candidates.worthOf(site)),
  )!;

  // What was asked for gets its full stay before its surroundings, and a night more before the way.
  const goals = [...task.wish.places, ...candidates.asked.filter(site => site.stars > 1)];
  sketch.setAside(site => (site === task.wish.end ? 0 : site.nights));
  const around = offers.around(sketch.sites);
  // Whoever names Salta or Córdoba may well mean the province.
  await sketch.grow(
    around.filter(({ site }) => task.wish.places.some(({ name }) => name === site.region)),
  );
  await sketch.grow(around);
  sketch.setAside(site => (site.nights && goals.includes(site) ? site.nights + 1 : 0));
  const wayside = offers.onTheWay(sketch.sites, sketch.spareDays + roadNights(sketch.visits, task));
  await sketch.grow(wayside.filter(({ site }) => candidates.isOfInterest(site)));
  await sketch.grow(wayside);
  await sketch.grow(offers.afield(sketch.sites, sketch.spareDays));
  return inDirection(sketch.visits, task.wish);
}
