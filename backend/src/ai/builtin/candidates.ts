import { uniq } from 'es-toolkit/array/uniq';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import type { Task } from '../planner.ts';
import type { Wish } from '../prompt/wish.ts';
import type { Spot } from '../tour/spot.ts';

const WORTH_OF_STARS = [0, 1, 2.5, 6];
/** Past this length, a three-star spot gains worth with the days: there is no excuse to miss it. */
const GRAND_TOUR_DAYS = 25;
/** What is left of a spot's worth when it has none of the interests. */
const OTHER_INTEREST_SHARE = 0.25;

/** The places that the traveller wants to get to, the end first. */
export function destinationsOf({ end, places }: Wish): Spot[] {
  return end ? [end, ...places] : places;
}

/** Whether a draft may offer the spot unasked. */
export function isOpenTo({ wish, roads, request }: Task, spot: Spot): boolean {
  const keepsToTarmac =
    ['car', 'motorhome'].includes(request.vehicle) || wish.avoid.includes('unpaved');
  return (
    !(keepsToTarmac && spot.tags.includes('rough')) &&
    !roads.unreachable.has(spot) &&
    !wish.isUnwanted(spot)
  );
}

/** In the region that the trip starts from, or else in its start country. */
export function isAtHome({ wish, request }: Task, spot: Spot): boolean {
  return wish.origin?.has(spot) ?? spot.countryCode === request.country;
}

/** The spots that a draft may add to those named, and what each is worth to this traveller. */
export class Candidates {
  readonly open: Spot[];
  /** In the regions and of the interests asked for. */
  readonly asked: Spot[];

  /** `towns` come from the place index, for the surroundings that the catalogue lacks. */
  constructor(
    private readonly task: Task,
    towns: Spot[],
  ) {
    const sights = HIGHLIGHTS.filter(spot => spot.stars);
    // A region with nothing to see is still crossed, by its towns to sleep in.
    const beds = task.wish.regions
      .filter(({ has }) => !sights.some(has))
      .flatMap(({ has }) => HIGHLIGHTS.filter(has));
    const known = new Set([...sights, ...beds, ...task.wish.towns, ...towns]);
    this.open = [...known].filter(spot => isOpenTo(task, spot));
    this.asked = uniq(this.findAsked());
  }

  worthOf(spot: Spot): number {
    const { wish, days } = this.task;
    const interests = wish.interests.filter(({ has }) => has(spot)).length;
    const regions = wish.regions.filter(({ has }) => has(spot)).length;
    const share = wish.interests.length && !wish.towns.includes(spot) ? OTHER_INTEREST_SHARE : 1;
    const fame =
      WORTH_OF_STARS[spot.stars || 1]! * (spot.stars > 2 ? Math.max(1, days / GRAND_TOUR_DAYS) : 1);
    return fame * (Math.sqrt(interests) || share) * (regions || 1);
  }

  isOfInterest(spot: Spot): boolean {
    return this.task.wish.interests.some(({ has }) => has(spot));
  }

  inRegions(spot: Spot): boolean {
    return this.task.wish.regions.some(({ has }) => has(spot));
  }

  private ofInterest(spots: Spot[]): Spot[] {
    const matching = spots.filter(spot => this.isOfInterest(spot));
    return matching.length ? matching : spots;
  }

  private findAsked(): Spot[] {
    const { wish } = this.task;
    if (wish.regions.length || destinationsOf(wish).length) {
      return wish.regions
        .flatMap(({ has }) => this.ofInterest(this.open.filter(has)))
        .concat(wish.towns.filter(town => this.inRegions(town) && this.open.includes(town)));
    }
    // With nowhere named, stay in the start country unless it lacks one of the interests.
    const home = this.open.filter(spot => isAtHome(this.task, spot));
    const homeWillDo =
      !wish.start && home.length > 1 && wish.interests.every(({ has }) => home.some(has));
    return this.ofInterest(homeWillDo ? home : this.open);
  }
}
