import { sumBy } from '@sulear/core/itinerary';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import type { Task } from '../planner.ts';
import type { Wish } from '../prompt/wish.ts';
import { hopsOf, type Hop } from '../tour/roads.ts';
import type { Spot } from '../tour/spot.ts';

const WORTH_OF_STARS = [0, 1, 2.5, 6];
/** What is left of a spot's worth when it has none of the interests, or was not asked for. */
const SHARE = { otherInterest: 0.25, unasked: 0.5, unlike: 0.25 };
/** The detour that a spot on the way is worth, in minutes. */
const DETOUR_OF_STARS = [0, 45, 100, 240];
/** With both ends named, even a spot that was asked for is worth no longer a detour. */
const DETOUR_BETWEEN_ENDS = 600;
/** How far the surroundings of a named place reach, in minutes: farther on a longer trip. */
const SURROUNDINGS = { least: 120, perDay: 15, most: 420 };
const LEISURE = { daysEach: 4, most: 4 };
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
    const { wish, roads, days } = this.task;
    const named = destinationsOf(wish);
    const others = this.open.filter(spot => !named.includes(spot));
    const centres =
      stops.length > 1
        ? named.filter(spot => stops.includes(spot) && !this.inRegions(spot))
        : stops.filter(spot => !this.asked.includes(spot));
    const hops = hopsOf(stops).filter(
      ({ from, to }) => !this.inRegions(from) || !this.inRegions(to),
    );
    const leisure = this.leisureOn(hops);
    const isBounded = stops[0] === wish.start && stops.at(-1) === wish.end;
    const reach = isBounded
      ? SURROUNDINGS.least
      : Math.min(SURROUNDINGS.most, SURROUNDINGS.least + days * SURROUNDINGS.perDay);
    const mostForAGoal = isBounded ? DETOUR_BETWEEN_ENDS : Infinity;
    const offers = new Map<Spot, Offer>();
    for (const spot of others) {
      const share = this.shareAsGoal(spot, centres, reach);
      const worth = this.worthOf(spot) * (share || SHARE.unasked);
      const stars = wish.interests.length && !this.isOfInterest(spot) ? 1 : spot.stars;
      const mostDetourMinutes = DETOUR_OF_STARS[stars]! * leisure;
      if (share) {
        offers.set(spot, { worth, mostDetourMinutes: mostForAGoal, nights: spot.nights });
      } else if (
        this.inRegions(spot) ||
        hops.some(hop => roads.detour(hop, spot) <= mostDetourMinutes)
      ) {
        offers.set(spot, {
          worth,
          mostDetourMinutes,
          nights: Math.min(Math.floor(leisure), spot.nights),
        });
      }
    }
    for (const spot of this.forUnmetInterests(stops, [...stops, ...offers.keys()])) {
      offers.set(spot, {
        worth: this.worthOf(spot),
        mostDetourMinutes: DETOUR_OF_STARS.at(-1)!,
        nights: spot.nights,
      });
    }
    return offers;
  }

  worthOf(spot: Spot): number {
    const { interests } = this.task.wish;
    const matches = interests.filter(({ has }) => has(spot)).length;
    const share = interests.length ? Math.sqrt(matches) || SHARE.otherInterest : 1;
    return WORTH_OF_STARS[spot.stars]! * share;
  }

  /** The nearest spots of each interest that nothing at hand meets, unless a region bounds the trip. */
  private forUnmetInterests(stops: readonly Spot[], atHand: Spot[]): Spot[] {
    const { wish, roads } = this.task;
    const minutesTo = (spot: Spot): number =>
      Math.min(...stops.map(stop => roads.minutes(stop, spot)));
    return (wish.regions.length || !stops.length ? [] : wish.interests)
      .filter(({ has }) => !atHand.some(has))
      .flatMap(({ has }) =>
        this.open
          .filter(has)
          .sort((a, b) => minutesTo(a) - minutesTo(b))
          .slice(0, 2),
      );
  }

  /** From 1 up: with days to spare and no region to fill them, the way itself becomes the trip. */
  private leisureOn(hops: Hop[]): number {
    const { wish, roads, days, dailyHours } = this.task;
    const spareDays = days - sumBy(hops, hop => roads.minutes(hop.from, hop.to)) / 60 / dailyHours;
    return this.asked.length || wish.regions.length
      ? 1
      : Math.max(1, Math.min(LEISURE.most, spareDays / LEISURE.daysEach));
  }

  /** How far a spot counts as somewhere to go to, rather than only to pass. */
  private shareAsGoal(spot: Spot, centres: Spot[], reach: number): number {
    if (this.asked.includes(spot) || (this.asked.length < ENOUGH_ASKED && this.inRegions(spot))) {
      return 1;
    }
    const centre = centres.find(
      one => one.countryCode === spot.countryCode && this.task.roads.minutes(one, spot) <= reach,
    );
    if (!centre) {
      return 0;
    }
    const isAlike = !centre.tags.length || centre.tags.some(tag => spot.tags.includes(tag));
    return isAlike || this.isOfInterest(spot) ? 1 : SHARE.unlike;
  }

  private isOfInterest(spot: Spot): boolean {
    return this.task.wish.interests.some(({ has }) => has(spot));
  }

  private inRegions(spot: Spot): boolean {
    return this.task.wish.regions.some(({ has }) => has(spot));
  }

  private ofInterest(spots: Spot[]): Spot[] {
    const matching = spots.filter(spot => this.isOfInterest(spot));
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
