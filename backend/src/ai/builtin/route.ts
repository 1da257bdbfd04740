import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Roads } from '../tour/roads.ts';
import type { Visit } from '../tour/schedule.ts';
import type { Site } from '../tour/site.ts';

/** Nobody starts or ends a trip at a viewpoint, so doing so counts as this much more driving. */
const BEDLESS_END_MINUTES = 300;
/** So does each border, lest a route cross one and come back for little. */
const BORDER_MINUTES = 90;
/** The drive from home to a route that starts elsewhere is no part of it, but counts for this much. */
const APPROACH_SHARE = 0.5;

export interface Opening {
  /** The route starts at whichever of these is nearest; with none, at its first stop. */
  starts: readonly Site[];
  /** With no starts, where the traveller comes from. */
  home?: readonly Site[];
}

interface Ends extends Opening {
  end: Site | null;
}

/** Orders stops between given ends so that they take the least driving. */
export class RouteBuilder {
  private readonly nearestStarts = new Map<Site, Site | null>();

  constructor(
    private readonly roads: Roads,
    private readonly ends: Ends,
  ) {}

  /** The stops with both ends. The start, and a return to it, get no nights. */
  visitsOf(stops: readonly Site[], nightsAt: (site: Site) => number): Visit[] {
    const { starts, end } = this.ends;
    const sites = end ? [...stops, end] : stops;
    const start =
      starts.length === 1 ? starts[0] : starts[0] && sites[0] && this.startFor(sites[0]);
    const visits = sites.map(site => ({ site, nights: nightsAt(site) }));
    if (end && start === end) {
      visits.at(-1)!.nights = 0;
    }
    return start && start !== sites[0] ? [{ site: start, nights: 0 }, ...visits] : visits;
  }

  isFixedEnd(site: Site): boolean {
    const { starts, end } = this.ends;
    return site === end || (starts.length === 1 && site === starts[0]);
  }

  /** Where a site adds the least driving, and how many minutes that is. */
  cheapestPlace(stops: readonly Site[], site: Site): { at: number; minutes: number } {
    const best = { at: 0, minutes: Infinity };
    // From the end, so that a tie keeps the order in which places were named.
    for (let at = stops.length; at >= 0; at--) {
      const [from, to] = [at ? stops[at - 1] : undefined, stops.at(at)];
      const minutes = this.link(from, site) + this.link(site, to) - this.link(from, to);
      if (minutes < best.minutes) {
        best.at = at;
        best.minutes = minutes;
      }
    }
    return best;
  }

  including(stops: readonly Site[], site: Site): Site[] {
    return stops.toSpliced(this.cheapestPlace(stops, site).at, 0, site);
  }

  /** Moves single stops and reverses runs of them for as long as that saves driving. */
  shortened(stops: readonly Site[]): Site[] {
    let order = [...stops];
    for (let first = 0; first < order.length; first++) {
      for (let last = first + 1; last < order.length; last++) {
        const [before, after] = [first ? order[first - 1] : undefined, order.at(last + 1)];
        const kept = this.link(before, order[first]) + this.link(order[last], after);
        if (this.link(before, order[last]) + this.link(order[first], after) < kept) {
          order.splice(first, 0, ...order.splice(first, last - first + 1).reverse());
        }
      }
    }
    for (const site of stops) {
      order = this.including(
        order.filter(other => other !== site),
        site,
      );
    }
    return this.minutesOf(order) < this.minutesOf(stops) - 1 ? this.shortened(order) : [...stops];
  }

  minutesOf(stops: readonly Site[]): number {
    return sumBy([undefined, ...stops], (from, at) => this.link(from, stops.at(at)));
  }

  private startFor(first: Site): Site | null {
    let start = this.nearestStarts.get(first);
    if (start === undefined) {
      start =
        minBy(this.ends.home ?? this.ends.starts, site => this.roads.minutes(site, first)) ?? null;
      this.nearestStarts.set(first, start);
    }
    return start;
  }

  /** The minutes between neighbours, where a missing one stands for that end of the route. */
  private link(before: Site | undefined, after: Site | undefined): number {
    const to = after ?? this.ends.end;
    const from = before ?? (to && this.startFor(to));
    const opensBadly = !before && this.ends.starts.length !== 1 && to?.nights === 0;
    const closesBadly = !to && before?.nights === 0;
    const penalty = opensBadly || closesBadly ? BEDLESS_END_MINUTES : 0;
    if (!from || !to) {
      return penalty;
    }
    const border = from.countryCode === to.countryCode ? 0 : BORDER_MINUTES;
    const share = !before && this.ends.home ? APPROACH_SHARE : 1;
    return penalty + (border + this.roads.minutes(from, to)) * share;
  }
}
