import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import type { Task } from '../planner.ts';
import type { Wish } from '../prompt/wish.ts';
import { hopsOf } from '../tour/roads.ts';
import type { Spot } from '../tour/spot.ts';

const WORTH_OF_STARS = [0, 1, 2.5, 6];
/** What is left of a spot's worth when it has none of the interests, or was not asked for. */
const SHARE = { otherInterest: 0.25, unasked: 0.5, unlike: 0.25 };
/** The detour that a spot on the way is worth, in minutes. */
const DETOUR_OF_STARS = [0, 45, 100, 240];
/** How far the surroundings of a named place reach, in minutes: farther on a longer trip. */
const SURROUNDINGS = { least: 120, perDay: 15, most: 420, timesForAnInterest: 2 };
/** With fewer spots of interest than this, the rest of a region is worth a drive too. */
const ENOUGH_ASKED = 4;

/** The terms on which a spot may join a route. */
export interface Offer {
  worth: number;
  mostDetourMinutes: number;
  nights: number;
}

/** The places that the traveller wants to get to, the end first. */
export function destinationsOf({ end, places }: Wish): Spot[] {
  return end ? [end, ...places] : places;
}

export function isOpenTo({ wish, roads }: Task, spot: Spot): boolean {
  return !roads.unreachable.has(spot) && !wish.isUnwanted(spot);
}

/** The spots that a draft may add to those named, and what each is worth to this traveller. */
export class Candidates {
  /** In the regions and of the interests asked for. */
  readonly asked: Spot[];
  private readonly open: Spot[];

  /** `towns` come from the place index, for the surroundings that the catalogue lacks. */
  constructor(
    private readonly task: Task,
    towns: Spot[],
  ) {
    this.open = [...HIGHLIGHTS, ...towns].filter(spot => spot.stars > 0 && isOpenTo(task, spot));
    this.asked = this.findAsked();
  }

  /** Those asked for, and those on the way between a route's stops or round its destinations. */
  offersFor(stops: readonly Spot[]): Map<Spot, Offer> {
    const { wish, roads } = this.task;
    const named = destinationsOf(wish);
    const centres = named.filter(spot => stops.includes(spot) && !this.inRegions(spot));
    const hops = hopsOf(stops).filter(
      ({ from, to }) => !this.inRegions(from) || !this.inRegions(to),
    );
    const offers = new Map<Spot, Offer>();
    for (const spot of this.open.filter(one => !named.includes(one))) {
      const share = this.shareAsGoal(spot, centres);
      const mostDetourMinutes = DETOUR_OF_STARS[spot.stars]!;
      if (share) {
        const worth = this.worthOf(spot) * share;
        offers.set(spot, { worth, mostDetourMinutes: Infinity, nights: spot.nights });
      } else if (
        this.inRegions(spot) ||
        hops.some(hop => roads.detour(hop, spot) <= mostDetourMinutes)
      ) {
        const worth = this.worthOf(spot) * SHARE.unasked;
        offers.set(spot, { worth, mostDetourMinutes, nights: Math.min(1, spot.nights) });
      }
    }
    return offers;
  }

  worthOf(spot: Spot): number {
    const { interests } = this.task.wish;
    const matches = interests.filter(({ has }) => has(spot)).length;
    const share = interests.length ? Math.sqrt(matches) || SHARE.otherInterest : 1;
    return WORTH_OF_STARS[spot.stars]! * share;
  }

  /** How far a spot counts as somewhere to go to, rather than only to pass. */
  private shareAsGoal(spot: Spot, centres: Spot[]): number {
    const { wish, roads, days } = this.task;
    const isOfInterest = wish.interests.some(({ has }) => has(spot));
    const { least, perDay, most, timesForAnInterest } = SURROUNDINGS;
    const reach = Math.min(most, least + days * perDay) * (isOfInterest ? timesForAnInterest : 1);
    const centre = centres.find(
      one => one.countryCode === spot.countryCode && roads.minutes(one, spot) <= reach,
    );
    if (this.asked.includes(spot) || (centre && isOfInterest)) {
      return 1;
    }
    if (centre) {
      return !centre.tags.length || centre.tags.some(tag => spot.tags.includes(tag))
        ? SHARE.unasked
        : SHARE.unlike;
    }
    return this.asked.length < ENOUGH_ASKED && this.inRegions(spot) ? SHARE.unasked : 0;
  }

  private inRegions(spot: Spot): boolean {
    return this.task.wish.regions.some(({ has }) => has(spot));
  }

  private ofInterest(spots: Spot[]): Spot[] {
    const matching = spots.filter(spot => this.task.wish.interests.some(({ has }) => has(spot)));
    return matching.length ? matching : spots;
  }

  private findAsked(): Spot[] {
    const { wish, request } = this.task;
    if (wish.regions.length || destinationsOf(wish).length) {
      return wish.regions.flatMap(({ has }) => this.ofInterest(this.open.filter(has)));
    }
    // With nowhere named, stay in the start country unless it lacks one of the interests.
    const home = this.open.filter(
      wish.origin?.has ?? (spot => spot.countryCode === request.country),
    );
    const homeWillDo =
      !wish.start && home.length > 1 && wish.interests.every(({ has }) => home.some(has));
    return this.ofInterest(homeWillDo ? home : this.open);
  }
}
