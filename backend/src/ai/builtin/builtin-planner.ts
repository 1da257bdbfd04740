import { straightLineKm, toLonLat } from '@sulear/core/geo';
import { sumBy } from '@sulear/core/itinerary';
import { prominenceOf } from '@sulear/core/places';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import type { PlaceIndex } from '../../places/place-index.ts';
import { Planner, type Plan, type Task } from '../planner.ts';
import { hopsOf } from '../tour/roads.ts';
import { shareNights, type Visit } from '../tour/schedule.ts';
import { toSpot, type Spot } from '../tour/spot.ts';
import { Candidates, destinationsOf, isOpenTo } from './candidates.ts';
import { chooseStops, themesMissedBy } from './choose-stops.ts';
import { namedIn, notesOn, titleOf } from './explain.ts';
import { withStopovers } from './stopovers.ts';

/** Each round plans with what the rounds before learnt from the router. Most drafts take one. */
const MAX_ROUNDS = 10;
/** The most of a trip's days that may go on getting from the start country to what was asked for. */
const APPROACH_SHARE = 0.25;
const NEARBY_TOWNS = { fromKm: 25, toKm: 120, count: 3 };

/** With days to spare, a stay may grow to this many nights. */
function longestStay({ spot, nights }: Visit): number {
  return nights && (spot.stars ? spot.nights * 2 + 1 : 1);
}

/** Starts in the start country, unless getting from there would cost the trip too much. */
function sketch(task: Task, candidates: Candidates): Visit[] {
  const { wish, request, roads } = task;
  if (wish.start && !roads.unreachable.has(wish.start)) {
    return chooseStops(task, candidates, [wish.start]);
  }
  const goals = [...destinationsOf(wish), ...candidates.asked];
  const gateways = [...destinationsOf(wish), ...HIGHLIGHTS]
    .filter(wish.origin?.has ?? (spot => spot.countryCode === request.country))
    .filter(spot => spot.nights > 0 && spot !== wish.end && isOpenTo(task, spot));
  const fromHome = chooseStops(task, candidates, gateways);
  const stops = fromHome.map(visit => visit.spot);
  const approach = hopsOf(stops.slice(0, stops.findIndex(spot => goals.includes(spot)) + 1));
  const approachDays =
    sumBy(approach, ({ from, to }) => roads.minutes(from, to)) / 60 / task.dailyHours;
  const isTooFar = !wish.origin && approachDays > task.days * APPROACH_SHARE;
  const missesOf = (visits: Visit[]): number =>
    themesMissedBy(visits, [...namedIn(task), ...wish.interests]).length;
  if (!isTooFar && !missesOf(fromHome)) {
    return fromHome;
  }
  const fromAnywhere = chooseStops(task, candidates, []);
  return isTooFar || missesOf(fromAnywhere) < missesOf(fromHome) ? fromAnywhere : fromHome;
}

/** Plans by rule: it picks among the highlights for what the prompt names, and fits them to the days. */
export class BuiltinPlanner extends Planner {
  readonly kind = 'builtin';

  constructor(private readonly index: PlaceIndex) {
    super();
  }

  async plan(task: Task): Promise<Plan | null> {
    const towns = this.townsAround(destinationsOf(task.wish));
    for (let round = 0; round < MAX_ROUNDS; round++) {
      const candidates = new Candidates(task, towns);
      const wanted = withStopovers(sketch(task, candidates), task);
      if (wanted.length < 2) {
        return null;
      }
      const isJoined = await task.roads.join(wanted.map(visit => visit.spot));
      const visits = isJoined && shareNights(wanted, task, longestStay);
      if (visits) {
        return { name: titleOf(visits, task), visits, notes: notesOn(visits, task, candidates) };
      }
    }
    return null;
  }

  /** The main towns round a lone destination that the catalogue has nothing near. */
  private townsAround([centre, another]: Spot[]): Spot[] {
    const { fromKm, toKm, count } = NEARBY_TOWNS;
    if (
      !centre ||
      another ||
      HIGHLIGHTS.some(spot => spot.stars && straightLineKm(spot, centre) < toKm)
    ) {
      return [];
    }
    return this.index
      .around(toLonLat(centre), toKm, ['city', 'town'])
      .filter(town => town.offKm > fromKm)
      .sort((a, b) => prominenceOf(b) - prominenceOf(a))
      .slice(0, count)
      .flatMap(town => toSpot(town) ?? []);
  }
}
