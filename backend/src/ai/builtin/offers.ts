import { clamp } from 'es-toolkit/math/clamp';
import type { Task } from '../planner.ts';
import { hopsOf } from '../tour/roads.ts';
import type { Site } from '../tour/site.ts';
import { destinationsOf, type Candidates } from './candidates.ts';

/** What is left of a site's worth when it was not asked for, or is unlike the place that was. */
const SHARE = { unasked: 0.5, unlike: 0.25 };
/** The same for a site on the way: what lies near home can be seen another time. */
const WAYSIDE_SHARE = { atHome: 0.2, atFarthest: 0.8 };
/** A round trip takes nothing unasked on this first share of its way. */
const NEXT_DOOR_SHARE = 0.2;
/** The detour that a site on the way is worth, in minutes. */
const DETOUR_OF_STARS = [0, 45, 100, 240];
const BEDLESS_DETOUR = 180;
/** With both ends named, even a site that was asked for is worth no longer a detour. */
const DETOUR_BETWEEN_ENDS = 600;
/** How far the surroundings of a named place reach, in minutes: farther on a longer trip. */
const SURROUNDINGS = { least: 120, perDay: 15, most: 420 };
/** The days of driving that one site may add, for the root of the trip's days, short of an expedition. */
const LEAP = { days: 0.52, expeditionDays: 60 };
const AFIELD = { minutesPerSpareDay: 90, most: 900 };
/** Each few days to spare make the way worth longer detours, and another night. */
const LEISURE = { daysEach: 4, most: 4 };
/** With fewer sites of interest than this, the rest of a region is worth a drive too. */
const ENOUGH_ASKED = 3;
/** With more than this, the lesser ones are only taken in passing, or with days to spare. */
const MANY_ASKED = 6;

/** The terms on which a site may join a route. */
export interface Offer {
  site: Site;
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

  /** An interest that none of these meets is met by its nearest site, however far. */
  asked(): Offer[] {
    const { asked, open } = this.candidates;
    const isMinor = (site: Site): boolean =>
      asked.length > MANY_ASKED && site.stars < 2 && !this.task.wish.towns.includes(site);
    const elsewhere = this.task.wish.sideInterests
      .filter(({ has }) => !asked.some(has))
      .flatMap(({ has }) => open.filter(has));
    return [
      ...asked.map(site => this.offer(site, 1, isMinor(site) ? SURROUNDINGS.least : this.leap)),
      ...elsewhere.map(site => ({
        site,
        worth: 1,
        mostDetourMinutes: -Infinity,
        nights: site.nights,
      })),
    ];
  }

  /** The surroundings of the places named, and the rest of the regions. */
  around(stops: readonly Site[]): Offer[] {
    const { least, perDay, most } = SURROUNDINGS;
    const { wish, days } = this.task;
    const reach = wish.start && wish.end ? least : Math.min(most, least + days * perDay);
    const centres = this.centresOf(stops);
    const hasEnough = this.candidates.asked.length >= ENOUGH_ASKED;
    return this.candidates.open.flatMap(site => {
      const centre = this.centreNear(site, centres, reach);
      if (!centre) {
        const detour = hasEnough ? DETOUR_OF_STARS[Math.min(2, site.stars)]! : reach;
        return this.candidates.inRegions(site) ? this.offer(site, 1, detour) : [];
      }
      const isAlike = !centre.tags.length || centre.tags.some(tag => site.tags.includes(tag));
      const share = isAlike || this.candidates.isOfInterest(site) ? 1 : SHARE.unlike;
      return this.offer(site, share, Infinity);
    });
  }

  onTheWay(stops: readonly Site[], spareNights: number): Offer[] {
    const { roads, wish } = this.task;
    const hops = hopsOf(stops).filter(
      ({ from, to }) => !this.candidates.inRegions(from) || !this.candidates.inRegions(to),
    );
    if (!hops.length) {
      return [];
    }
    const leisure = clamp(spareNights / LEISURE.daysEach, 1, LEISURE.most);
    const minutesOut = (site: Site): number => roads.minutes(stops[0]!, site);
    const farthest = Math.max(1, ...stops.map(minutesOut));
    const { atHome, atFarthest } = WAYSIDE_SHARE;
    return this.candidates.open.flatMap(site => {
      const isOfInterest = this.candidates.isOfInterest(site);
      const stars = wish.interests.length && leisure < 2 ? 1 : site.stars;
      const detour = DETOUR_OF_STARS[isOfInterest ? 3 : stars]! * leisure;
      const isNextDoor = wish.roundTrip && minutesOut(site) < farthest * NEXT_DOOR_SHARE;
      if (isNextDoor || !hops.some(hop => roads.detour(hop, site) <= detour)) {
        return [];
      }
      const share = atHome + (atFarthest - atHome) * Math.min(1, minutesOut(site) / farthest);
      const nights = isOfInterest ? site.nights : Math.min(Math.floor(leisure), site.nights);
      // A sight with no bed only lengthens a day that is long already.
      const most = nights ? detour : Math.min(detour, BEDLESS_DETOUR);
      return { ...this.offer(site, share, most), nights };
    });
  }

  /** The outlying sites asked for, and those past the surroundings, rather than a week in one place. */
  afield(stops: readonly Site[], spareDays: number): Offer[] {
    const reach = Math.min(AFIELD.most, spareDays * AFIELD.minutesPerSpareDay);
    const centres = this.centresOf(stops);
    return this.candidates.open
      .filter(site => this.centreNear(site, centres, reach * 2))
      .map(site => this.offer(site, SHARE.unasked, reach))
      .concat(this.candidates.asked.map(site => this.offer(site, 1, this.leap)));
  }

  /** The most driving that one site may add, in minutes. */
  private get leap(): number {
    const { days, dailyHours } = this.task;
    return days < LEAP.expeditionDays ? LEAP.days * Math.sqrt(days) * dailyHours * 60 : Infinity;
  }

  private centresOf(stops: readonly Site[]): readonly Site[] {
    return stops.length > 1
      ? destinationsOf(this.task.wish).filter(
          site => stops.includes(site) && !this.candidates.inRegions(site),
        )
      : stops;
  }

  private centreNear(site: Site, centres: readonly Site[], minutes: number): Site | undefined {
    return centres.find(
      one => one.countryCode === site.countryCode && this.task.roads.minutes(one, site) <= minutes,
    );
  }

  private offer(site: Site, share: number, detourMinutes: number): Offer {
    return {
      site,
      worth: this.candidates.worthOf(site) * share,
      mostDetourMinutes: Math.min(detourMinutes, this.detourAllowedByEnds(site)),
      nights: site.nights,
    };
  }

  private detourAllowedByEnds(site: Site): number {
    const { roads, wish } = this.task;
    if (!wish.start || !wish.end) {
      return Infinity;
    }
    const toEnds = [roads.minutes(wish.start, site), roads.minutes(site, wish.end)];
    const isBetween = Math.max(...toEnds) <= roads.minutes(wish.start, wish.end);
    return isBetween || Math.min(...toEnds) <= SURROUNDINGS.least
      ? DETOUR_BETWEEN_ENDS
      : DETOUR_OF_STARS[1]!;
  }
}
