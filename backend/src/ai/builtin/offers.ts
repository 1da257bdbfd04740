import { clamp } from 'es-toolkit/math/clamp';
import type { Task } from '../planner.ts';
import { hopsOf } from '../tour/roads.ts';
import type { Spot } from '../tour/spot.ts';
import { destinationsOf, type Candidates } from './candidates.ts';

/** What is left of a spot's worth when it was not asked for, or is unlike the place that was. */
const SHARE = { unasked: 0.5, unlike: 0.25 };
/** The same for a spot on the way: what lies near home can be seen another time. */
const WAYSIDE_SHARE = { atHome: 0.2, atFarthest: 0.8 };
/** A round trip takes nothing unasked on this first share of its way. */
const NEXT_DOOR_SHARE = 0.2;
/** The detour that a spot on the way is worth, in minutes. */
const DETOUR_OF_STARS = [0, 45, 100, 240];
const BEDLESS_DETOUR = 180;
/** With both ends named, even a spot that was asked for is worth no longer a detour. */
const DETOUR_BETWEEN_ENDS = 600;
/** How far the surroundings of a named place reach, in minutes: farther on a longer trip. */
const SURROUNDINGS = { least: 120, perDay: 15, most: 420 };
/** The days of driving that one spot may add, for the root of the trip's days, short of an expedition. */
const LEAP = { days: 0.52, expeditionDays: 60 };
const AFIELD = { minutesPerSpareDay: 90, most: 900 };
/** Each few days to spare make the way worth longer detours, and another night. */
const LEISURE = { daysEach: 4, most: 4 };
/** With fewer spots of interest than this, the rest of a region is worth a drive too. */
const ENOUGH_ASKED = 3;
/** With more than this, the lesser ones are only taken in passing, or with days to spare. */
const MANY_ASKED = 6;

/** The terms on which a spot may join a route. */
export interface Offer {
  spot: Spot;
  worth: number;
  mostDetourMinutes: number;
  nights: number;
}

/** What may be added to a route's stops, from what was asked for down to what only fills days. */
export class Offers {
  constructor(
    private readonly task: Task,
    private readonly candidates: Candidates,
  ) {}

  /** An interest that none of these meets is met by its nearest spot, however far. */
  asked(): Offer[] {
    const { asked, open } = this.candidates;
    const isMinor = (spot: Spot): boolean =>
      asked.length > MANY_ASKED && spot.stars < 2 && !this.task.wish.towns.includes(spot);
    const elsewhere = this.task.wish.sideInterests
      .filter(({ has }) => !asked.some(has))
      .flatMap(({ has }) => open.filter(has));
    return [
      ...asked.map(spot => this.offer(spot, 1, isMinor(spot) ? SURROUNDINGS.least : this.leap)),
      ...elsewhere.map(spot => ({
        spot,
        worth: 1,
        mostDetourMinutes: -Infinity,
        nights: spot.nights,
      })),
    ];
  }

  /** The surroundings of the places named, and the rest of the regions. */
  around(stops: readonly Spot[]): Offer[] {
    const { least, perDay, most } = SURROUNDINGS;
    const { wish, days } = this.task;
    const reach = wish.start && wish.end ? least : Math.min(most, least + days * perDay);
    const centres = this.centresOf(stops);
    const hasEnough = this.candidates.asked.length >= ENOUGH_ASKED;
    return this.candidates.open.flatMap(spot => {
      const centre = this.centreNear(spot, centres, reach);
      if (!centre) {
        const detour = hasEnough ? DETOUR_OF_STARS[Math.min(2, spot.stars)]! : reach;
        return this.candidates.inRegions(spot) ? this.offer(spot, 1, detour) : [];
      }
      const isAlike = !centre.tags.length || centre.tags.some(tag => spot.tags.includes(tag));
      const share = isAlike || this.candidates.isOfInterest(spot) ? 1 : SHARE.unlike;
      return this.offer(spot, share, Infinity);
    });
  }

  onTheWay(stops: readonly Spot[], spareNights: number): Offer[] {
    const { roads, wish } = this.task;
    const hops = hopsOf(stops).filter(
      ({ from, to }) => !this.candidates.inRegions(from) || !this.candidates.inRegions(to),
    );
    if (!hops.length) {
      return [];
    }
    const leisure = clamp(spareNights / LEISURE.daysEach, 1, LEISURE.most);
    const minutesOut = (spot: Spot): number => roads.minutes(stops[0]!, spot);
    const farthest = Math.max(1, ...stops.map(minutesOut));
    const { atHome, atFarthest } = WAYSIDE_SHARE;
    return this.candidates.open.flatMap(spot => {
      const isOfInterest = this.candidates.isOfInterest(spot);
      const stars = wish.interests.length && leisure < 2 ? 1 : spot.stars;
      const detour = DETOUR_OF_STARS[isOfInterest ? 3 : stars]! * leisure;
      const isNextDoor = wish.roundTrip && minutesOut(spot) < farthest * NEXT_DOOR_SHARE;
      if (isNextDoor || !hops.some(hop => roads.detour(hop, spot) <= detour)) {
        return [];
      }
      const share = atHome + (atFarthest - atHome) * Math.min(1, minutesOut(spot) / farthest);
      const nights = isOfInterest ? spot.nights : Math.min(Math.floor(leisure), spot.nights);
      // A sight with no bed only lengthens a day that is long already.
      const most = nights ? detour : Math.min(detour, BEDLESS_DETOUR);
      return { ...this.offer(spot, share, most), nights };
    });
  }

  /** The outlying spots asked for, and those past the surroundings, rather than a week in one place. */
  afield(stops: readonly Spot[], spareDays: number): Offer[] {
    const reach = Math.min(AFIELD.most, spareDays * AFIELD.minutesPerSpareDay);
    const centres = this.centresOf(stops);
    return this.candidates.open
      .filter(spot => this.centreNear(spot, centres, reach * 2))
      .map(spot => this.offer(spot, SHARE.unasked, reach))
      .concat(this.candidates.asked.map(spot => this.offer(spot, 1, this.leap)));
  }

  /** The most driving that one spot may add, in minutes. */
  private get leap(): number {
    const { days, dailyHours } = this.task;
    return days < LEAP.expeditionDays ? LEAP.days * Math.sqrt(days) * dailyHours * 60 : Infinity;
  }

  private centresOf(stops: readonly Spot[]): readonly Spot[] {
    return stops.length > 1
      ? destinationsOf(this.task.wish).filter(
          spot => stops.includes(spot) && !this.candidates.inRegions(spot),
        )
      : stops;
  }

  private centreNear(spot: Spot, centres: readonly Spot[], minutes: number): Spot | undefined {
    return centres.find(
      one => one.countryCode === spot.countryCode && this.task.roads.minutes(one, spot) <= minutes,
    );
  }

  private offer(spot: Spot, share: number, detourMinutes: number): Offer {
    return {
      spot,
      worth: this.candidates.worthOf(spot) * share,
      mostDetourMinutes: Math.min(detourMinutes, this.detourAllowedByEnds(spot)),
      nights: spot.nights,
    };
  }

  private detourAllowedByEnds(spot: Spot): number {
    const { roads, wish } = this.task;
    if (!wish.start || !wish.end) {
      return Infinity;
    }
    const toEnds = [roads.minutes(wish.start, spot), roads.minutes(spot, wish.end)];
    const isBetween = Math.max(...toEnds) <= roads.minutes(wish.start, wish.end);
    return isBetween || Math.min(...toEnds) <= SURROUNDINGS.least
      ? DETOUR_BETWEEN_ENDS
      : DETOUR_OF_STARS[1]!;
  }
}
