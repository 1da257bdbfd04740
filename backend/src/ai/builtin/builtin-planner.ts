import { straightLineKm, toLonLat } from '@sulear/core/geo';
import { prominenceOf } from '@sulear/core/places';
import { uniq } from 'es-toolkit/array/uniq';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import type { PlaceIndex } from '../../places/place-index.ts';
import { Planner, type Tour, type Task } from '../planner.ts';
import { daysOf, shareNights, type Visit } from '../tour/schedule.ts';
import { toSite, type Site } from '../tour/site.ts';
import { Candidates, destinationsOf, isAtHome, isOpenTo } from './candidates.ts';
import { chooseStops } from './choose-stops.ts';
import { namedIn, notesOn, titleOf } from './explain.ts';
import { themesMissedBy } from './sketch.ts';
import { withStopovers } from './stopovers.ts';

/** Each round plans with what the rounds before learnt from the router. Most drafts take one. */
const MAX_ROUNDS = 10;
/** How far a route's real length may pass its guessed one before it is planned again. */
const MISJUDGEMENT = { factor: 1.1, days: 1 };
const NEARBY_TOWNS = { fromKm: 25, toKm: 120, count: 3 };

/**
 * How long getting from the start country to what was asked for may take: 1 day of 7 or 3 of 15
 * for a trip in a place, and half the days for a trip to it.
 */
function mostApproachDays({ days, wish }: Task): number {
  return wish.isJourney && !wish.roundTrip ? days / 2 : Math.max(0.5, (days - 3) / 4);
}

/** With days to spare, a stay may grow to this many nights. */
function longestStay({ site, nights }: Visit): number {
  return nights && (site.stars ? Math.min(nights, site.nights) + 2 : nights);
}

function missesAllNamed(visits: Visit[], task: Task): boolean {
  const named = namedIn(task);
  return named.length > 0 && themesMissedBy(visits, named).length === named.length;
}

/** Starts in the start country, unless getting from there would cost the trip too much. */
async function chooseRoute(task: Task, candidates: Candidates): Promise<Visit[]> {
  const { wish, roads } = task;
  if (wish.start && !roads.unreachable.has(wish.start)) {
    return chooseStops(task, candidates, { starts: [wish.start] });
  }
  const goals = [...destinationsOf(wish), ...candidates.asked];
  const gateways = uniq([...destinationsOf(wish), ...wish.towns, ...HIGHLIGHTS])
    .filter(site => isAtHome(task, site))
    .filter(site => site.nights > 0 && site !== wish.end && isOpenTo(task, site));
  const fromHome = await chooseStops(task, candidates, { starts: gateways });
  const goal = fromHome.find(({ site }) => goals.includes(site))?.site;
  const approachDays = goal ? roads.minutes(fromHome[0]!.site, goal) / 60 / task.dailyHours : 0;
  const isTooFar = !wish.origin && approachDays > mostApproachDays(task);
  const missesOf = (visits: Visit[]): number =>
    themesMissedBy(visits, [...namedIn(task), ...wish.interests]).length;
  if (!isTooFar && !missesOf(fromHome)) {
    return fromHome;
  }
  const fromAnywhere = await chooseStops(task, candidates, { starts: [], home: gateways });
  return isTooFar || missesOf(fromAnywhere) < missesOf(fromHome) ? fromAnywhere : fromHome;
}

/** Plans by rule: it picks among the highlights for what the prompt names, and fits them to the days. */
export class BuiltinPlanner extends Planner {
  readonly kind = 'builtin';

  constructor(private readonly index: PlaceIndex) {
    super();
  }

  async plan(task: Task): Promise<Tour | null> {
    const { wish } = task;
    const towns = wish.regions.length
      ? []
      : this.townsAround(destinationsOf(wish).concat(wish.start ?? []));
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const candidates = new Candidates(task, towns);
      const wanted = await withStopovers(await chooseRoute(task, candidates), task);
      if (wanted.length < 2 || missesAllNamed(wanted, task)) {
        return null;
      }
      const mostExpected = daysOf(wanted, task) * MISJUDGEMENT.factor + MISJUDGEMENT.days;
      const isJoined = await task.roads.join(wanted.map(visit => visit.site));
      // Off the chart, the road may take days longer than was guessed, and another order be better.
      const wasMisled =
        round < MAX_ROUNDS / 2 &&
        wanted.some(({ site }) => !HIGHLIGHTS.includes(site)) &&
        daysOf(wanted, task) > mostExpected;
      const visits = isJoined && !wasMisled && shareNights(wanted, task, longestStay);
      if (visits) {
        return { name: titleOf(visits, task), visits, notes: notesOn(visits, task, candidates) };
      }
    }
    return null;
  }

  /** The main towns round the one place named, if the catalogue has nothing near it. */
  private townsAround([centre, another]: Site[]): Site[] {
    const { fromKm, toKm, count } = NEARBY_TOWNS;
    const others = HIGHLIGHTS.filter(site => site.stars && site !== centre);
    if (!centre || another || others.some(site => straightLineKm(site, centre) < toKm)) {
      return [];
    }
    return this.index
      .around(toLonLat(centre), toKm, ['city', 'town'])
      .filter(town => town.offKm > fromKm)
      .sort((a, b) => prominenceOf(b) - prominenceOf(a))
      .slice(0, count)
      .flatMap(town => toSite(town) ?? []);
  }
}
