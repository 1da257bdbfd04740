import { sumBy } from 'es-toolkit/math/sumBy';
import { giveWay } from '../../fair/caller.ts';
import type { Task } from '../planner.ts';
import type { Theme } from '../prompt/themes.ts';
import { daysOf, fits, type Visit } from '../tour/schedule.ts';
import type { Site } from '../tour/site.ts';
import type { Offer } from './offers.ts';
import type { RouteBuilder } from './route.ts';

/** The first site of a region or interest counts this many times over. */
const NOVELTY = 8;
/** What a stop of no, one, and more nights costs besides its driving, in days. */
const STAY_COSTS = [0.8, 0.9, 1.4];
/** A stop worth less than this for each day of driving that it adds is not worth the drive. */
const LEAST_WORTH_PER_DAY = 0.9;
/** Past this many stops in one country, another country's sites come first. */
const STOPS_PER_COUNTRY = 6;
/** In comparing whole routes. */
const MISSED_THEME_WORTH = 20;
const DRIVING_DAY_WORTH = 2.5;

interface Bid extends Visit {
  at: number;
  merit: number;
}

export function themesMissedBy(visits: readonly Visit[], themes: Theme[]): Theme[] {
  return themes.filter(({ has }) => !visits.some(({ site }) => has(site)));
}

/** A route in the making, with the nights set aside for each stop. */
export class Sketch {
  private readonly stays = new Map<Site, number>();

  constructor(
    private readonly task: Task,
    private readonly route: RouteBuilder,
    private stops: Site[],
  ) {}

  get visits(): Visit[] {
    return this.route.visitsOf(this.stops, site => this.nightsAt(site));
  }

  get sites(): Site[] {
    return this.visits.map(visit => visit.site);
  }

  get spareDays(): number {
    return this.task.days - daysOf(this.visits, this.task);
  }

  worth(worthOf: (site: Site) => number): number {
    const driving = this.asDays(this.route.minutesOf(this.stops)) * DRIVING_DAY_WORTH;
    // A stay cut short is worth less.
    const seen = sumBy(
      this.stops,
      site => (worthOf(site) * (this.nightsAt(site) + 1)) / (this.briefly(site.nights) + 1),
    );
    return seen - this.missedThemes().length * MISSED_THEME_WORTH - driving;
  }

  /** Keeps more nights for the present stops, so that those added later cannot take them. */
  setAside(nightsAt: (site: Site) => number): void {
    this.sites.forEach(site => this.stays.set(site, Math.max(this.nightsAt(site), nightsAt(site))));
  }

  /** Takes whichever offer gives the most for its time, again and again, while the days last. */
  async grow(offers: readonly Offer[]): Promise<void> {
    for (;;) {
      await giveWay(this.task.hangUp);
      const { sites, spareDays } = this;
      const missed = this.missedThemes();
      // One stop is no trip, so a second is taken even if it is far, or leaves no nights.
      const isTrip = sites.length > 1;
      const taken = offers
        .filter(({ site }) => !this.stops.includes(site) && !this.route.isFixedEnd(site))
        .flatMap(offer => this.bidOf(offer, missed, isTrip))
        .sort((a, b) => b.merit - a.merit)
        .find(bid => (isTrip ? this.hasNightFor(bid, spareDays) : this.canDriveTo(bid)));
      if (!taken) {
        return;
      }
      this.stops = this.route.shortened(this.stopsWith(taken));
      this.stays.set(taken.site, Math.min(taken.nights, Math.max(1, spareDays)));
    }
  }

  private bidOf(offer: Offer, missed: Theme[], isChoosy: boolean): Bid | [] {
    const { site } = offer;
    const { at, minutes } = this.route.cheapestPlace(this.stops, site);
    const isNovel = missed.some(({ has }) => has(site));
    const worth = offer.worth * (isNovel ? NOVELTY : 1);
    const driving = this.asDays(Math.max(0, minutes));
    const isWorthIt = minutes <= offer.mostDetourMinutes && worth >= driving * LEAST_WORTH_PER_DAY;
    const nights = this.briefly(offer.nights);
    const time = driving + STAY_COSTS[Math.min(nights, STAY_COSTS.length - 1)]!;
    const compatriots = sumBy(this.stops, stop => Number(stop.countryCode === site.countryCode));
    const merit = worth / time / Math.max(1, compatriots / STOPS_PER_COUNTRY) ** 2;
    return isWorthIt || isNovel || !isChoosy ? { site, at, merit, nights } : [];
  }

  /** With no day to spare, there is still room for a stop that adds none. */
  private hasNightFor(bid: Bid, spareDays: number): boolean {
    const visits = this.route.visitsOf(this.stopsWith(bid), site =>
      site === bid.site ? Math.min(1, bid.nights) : this.nightsAt(site),
    );
    return daysOf(visits, this.task) <= this.task.days - Math.min(0, spareDays);
  }

  private canDriveTo(bid: Bid): boolean {
    const visits = this.route.visitsOf(this.stopsWith(bid), () => 0);
    return fits(visits, this.task);
  }

  private stopsWith({ site, at }: Bid): Site[] {
    return this.stops.toSpliced(at, 0, site);
  }

  private nightsAt(site: Site): number {
    return this.stays.get(site) ?? this.briefly(site.nights);
  }

  /** A short trip sees more by staying less. */
  private briefly(nights: number): number {
    return Math.min(nights, Math.ceil((this.task.days + 1) / 7));
  }

  private missedThemes(): Theme[] {
    return themesMissedBy(this.visits, [...this.task.wish.regions, ...this.task.wish.interests]);
  }

  private asDays(minutes: number): number {
    return minutes / 60 / this.task.dailyHours;
  }
}
