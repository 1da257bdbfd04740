import { uniq } from 'es-toolkit/array/uniq';
import { HIGHLIGHTS } from '../../places/highlights/index.ts';
import type { Task } from '../planner.ts';
import type { Wish } from '../prompt/wish.ts';
import type { Site } from '../tour/site.ts';

const WORTH_OF_STARS = [0, 1, 2.5, 6];
/** Past this length, a three-star site gains worth with the days: there is no excuse to miss it. */
const GRAND_TOUR_DAYS = 25;
/** What is left of a site's worth when it has none of the interests. */
const OTHER_INTEREST_SHARE = 0.25;

/** The places that the traveller wants to get to, the end first. */
export function destinationsOf({ end, places }: Wish): Site[] {
  return end ? [end, ...places] : places;
}

/** Whether a draft may offer the site unasked. */
export function isOpenTo({ wish, roads, request }: Task, site: Site): boolean {
  const keepsToTarmac =
    ['car', 'motorhome'].includes(request.vehicle) || wish.avoid.includes('unpaved');
  return (
    !(keepsToTarmac && site.tags.includes('rough')) &&
    !roads.unreachable.has(site) &&
    !wish.isUnwanted(site)
  );
}

/** In the region that the trip starts from, or else in its start country. */
export function isAtHome({ wish, request }: Task, site: Site): boolean {
  return wish.origin?.has(site) ?? site.countryCode === request.country;
}

/** The sites that a draft may add to those named, and what each is worth to this traveller. */
export class Candidates {
  readonly open: Site[];
  /** In the regions and of the interests asked for. */
  readonly asked: Site[];

  /** `towns` come from the place index, for the surroundings that the catalogue lacks. */
  constructor(
    private readonly task: Task,
    towns: Site[],
  ) {
    const sights = HIGHLIGHTS.filter(site => site.stars);
    // A region with nothing to see is still crossed, by its towns to sleep in.
    const beds = task.wish.regions
      .filter(({ has }) => !sights.some(has))
      .flatMap(({ has }) => HIGHLIGHTS.filter(has));
    const known = new Set([...sights, ...beds, ...task.wish.towns, ...towns]);
    this.open = [...known].filter(site => isOpenTo(task, site));
    this.asked = uniq(this.findAsked());
  }

  worthOf(site: Site): number {
    const { wish, days } = this.task;
    const interests = wish.interests.filter(({ has }) => has(site)).length;
    const regions = wish.regions.filter(({ has }) => has(site)).length;
    const share = wish.interests.length && !wish.towns.includes(site) ? OTHER_INTEREST_SHARE : 1;
    const fame =
      WORTH_OF_STARS[site.stars || 1]! * (site.stars > 2 ? Math.max(1, days / GRAND_TOUR_DAYS) : 1);
    return fame * (Math.sqrt(interests) || share) * (regions || 1);
  }

  isOfInterest(site: Site): boolean {
    return this.task.wish.interests.some(({ has }) => has(site));
  }

  inRegions(site: Site): boolean {
    return this.task.wish.regions.some(({ has }) => has(site));
  }

  private ofInterest(sites: Site[]): Site[] {
    const matching = sites.filter(site => this.isOfInterest(site));
    return matching.length ? matching : sites;
  }

  private findAsked(): Site[] {
    const { wish } = this.task;
    if (wish.regions.length || destinationsOf(wish).length) {
      return wish.regions
        .flatMap(({ has }) => this.ofInterest(this.open.filter(has)))
        .concat(wish.towns.filter(town => this.inRegions(town) && this.open.includes(town)));
    }
    // With nowhere named, stay in the start country unless it lacks one of the interests.
    const home = this.open.filter(site => isAtHome(this.task, site));
    const homeWillDo =
      !wish.start && home.length > 1 && wish.interests.every(({ has }) => home.some(has));
    return this.ofInterest(homeWillDo ? home : this.open);
  }
}
