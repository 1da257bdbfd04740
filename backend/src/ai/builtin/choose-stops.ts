import { leastBy, sumBy } from '@sulear/core/itinerary';
import type { Task } from '../planner.ts';
import type { Theme } from '../prompt/wish.ts';
import { fits, type Visit } from '../tour/schedule.ts';
import type { Spot } from '../tour/spot.ts';
import type { Candidates } from './candidates.ts';
import { RouteBuilder, type Ends } from './route.ts';

/** The first spot of a region or interest counts this many times over. */
const NOVELTY = 8;
/** What a stop of no, one, and more nights costs besides its driving, in days. */
const STAY_COSTS = [0.8, 0.9, 1.4];
/** A stop worth less than this for each day of driving that it adds is not worth the drive. */
const LEAST_WORTH_PER_DAY = 0.9;
/** In comparing whole routes. */
const MISSED_THEME_WORTH = 20;
const DRIVING_DAY_WORTH = 2.5;
/** Routes are grown from several spots this many minutes apart, fewer on long trips. */
const SEEDS = { minutesApart: 300, most: 6, dayBudget: 60 };

interface Bid {
  spot: Spot;
  at: number;
  merit: number;
}

interface Outcome {
  visits: Visit[];
  worth: number;
}

export function themesMissedBy(visits: readonly Visit[], themes: Theme[]): Theme[] {
  return themes.filter(({ has }) => !visits.some(({ spot }) => has(spot)));
}

/** The spots that the days allow, taken in turn, with a night at each. */
function takeInTurn(task: Task, route: RouteBuilder, named: readonly Spot[]): Spot[] {
  return named.reduce((stops: Spot[], spot) => {
    const longer = route.shortened(route.including(stops, spot));
    const visits = route.visitsOf(longer, ({ nights }) => (task.days > 2 && nights ? 1 : 0));
    visits[0]!.nights = visits.at(-1)!.nights = 0;
    return fits(visits, task) ? longer : stops;
  }, []);
}

/** When not all named places fit, those far from the others are the ones to go. */
function takeNamed(task: Task, route: RouteBuilder, named: readonly Spot[]): Spot[] {
  const remoteness = (spot: Spot): number => sumBy(named, other => task.roads.minutes(spot, other));
  const stops = takeInTurn(task, route, named);
  return stops.length === named.length
    ? stops
    : takeInTurn(
        task,
        route,
        named.toSorted((a, b) => remoteness(a) - remoteness(b)),
      );
}

/** Adds whichever candidate gives the most for its time, again and again, while the days last. */
function grow(task: Task, candidates: Candidates, ends: Ends, named: readonly Spot[]): Outcome {
  const route = new RouteBuilder(task.roads, ends);
  const themes = [...task.wish.regions, ...task.wish.interests];
  const dayMinutes = task.dailyHours * 60;
  let stops = takeNamed(
    task,
    route,
    named.filter(spot => spot !== ends.end),
  );
  const offers = candidates.offersFor(route.visitsOf(stops, () => 0).map(visit => visit.spot));
  const waiting = new Set(offers.keys()).difference(new Set([...stops, task.wish.start, ends.end]));
  // A short trip sees more by staying less.
  const longestStay = Math.ceil((task.days + 1) / 7);
  const nightsAt = (spot: Spot): number => Math.min((offers.get(spot) ?? spot).nights, longestStay);

  function bidOf(spot: Spot, missed: Theme[]): Bid | [] {
    const offer = offers.get(spot)!;
    const { at, minutes } = route.cheapestPlace(stops, spot);
    const isNovel = missed.some(({ has }) => has(spot));
    const worth = offer.worth * (isNovel ? NOVELTY : 1);
    const driving = Math.max(0, minutes) / dayMinutes;
    const isWorthIt = minutes <= offer.mostDetourMinutes && worth >= driving * LEAST_WORTH_PER_DAY;
    const merit = worth / (driving + STAY_COSTS[Math.min(nightsAt(spot), STAY_COSTS.length - 1)]!);
    return isWorthIt || isNovel || visits.length < 2 ? { spot, at, merit } : [];
  }

  function hasRoomFor({ spot, at }: Bid): boolean {
    // One stop is no trip, so the second is taken even if it leaves no nights.
    const longer = route.visitsOf(
      stops.toSpliced(at, 0, spot),
      visits.length < 2 ? () => 0 : nightsAt,
    );
    return fits(longer, task);
  }

  let visits = route.visitsOf(stops, nightsAt);
  for (;;) {
    const missed = themesMissedBy(visits, themes);
    const taken = [...waiting]
      .flatMap(spot => bidOf(spot, missed))
      .sort((a, b) => b.merit - a.merit)
      .find(hasRoomFor);
    if (!taken) {
      const seen = sumBy(stops, spot => offers.get(spot)?.worth ?? 0);
      const driving = (route.minutesOf(stops) / dayMinutes) * DRIVING_DAY_WORTH;
      return { visits, worth: seen - missed.length * MISSED_THEME_WORTH - driving };
    }
    waiting.delete(taken.spot);
    stops = route.shortened(stops.toSpliced(taken.at, 0, taken.spot));
    visits = route.visitsOf(stops, nightsAt);
  }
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

/** The best route that starts at one of `starts`, or anywhere if there are none. */
export function chooseStops(task: Task, candidates: Candidates, starts: readonly Spot[]): Visit[] {
  const { wish, roads } = task;
  const named = wish.places.filter(spot => !roads.unreachable.has(spot));
  const direct = new RouteBuilder(roads, { starts, end: wish.end }).visitsOf([], () => 0);
  const end = wish.end && !roads.unreachable.has(wish.end) && fits(direct, task) ? wish.end : null;

  function endsAround(first: Spot | undefined): Ends {
    const base = leastBy(starts, start => (first ? roads.minutes(start, first) : 0)) ?? first;
    return wish.roundTrip && base ? { starts: [base], end: base } : { starts, end };
  }

  const seeds = named.length || end ? [] : seedsOf(task, candidates);
  const outcomes = seeds
    .map(seed => grow(task, candidates, endsAround(seed), [seed]))
    .filter(({ visits }) => visits.length > 1);
  const best = leastBy(outcomes, outcome => -outcome.worth);
  return (best ?? grow(task, candidates, endsAround(named[0]), named)).visits;
}
