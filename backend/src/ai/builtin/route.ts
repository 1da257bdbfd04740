import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Roads } from '../tour/roads.ts';
import type { Visit } from '../tour/schedule.ts';
import type { Spot } from '../tour/spot.ts';

/** Nobody starts or ends a trip at a viewpoint, so doing so counts as this much more driving. */
const BEDLESS_END_MINUTES = 300;
/** So does each border, lest a route cross one and come back for little. */
const BORDER_MINUTES = 90;
/** The drive from home to a route that starts elsewhere is no part of it, but counts for this much. */
const APPROACH_SHARE = 0.5;

export interface Opening {
  /** The route starts at whichever of these is nearest; with none, at its first stop. */
  starts: readonly Spot[];
  /** With no starts, where the traveller comes from. */
  home?: readonly Spot[];
}

interface Ends extends Opening {
  end: Spot | null;
}

/** Orders stops between given ends so that they take the least driving. */
export class RouteBuilder {
  private readonly nearestStarts = new Map<Spot, Spot | null>();

  constructor(
    private readonly roads: Roads,
    private readonly ends: Ends,
  ) {}

  /** The stops with both ends. The start, and a return to it, get no nights. */
  visitsOf(stops: readonly Spot[], nightsAt: (spot: Spot) => number): Visit[] {
    const { starts, end } = this.ends;
    const spots = end ? [...stops, end] : stops;
    const start =
      starts.length === 1 ? starts[0] : starts[0] && spots[0] && this.startFor(spots[0]);
    const visits = spots.map(spot => ({ spot, nights: nightsAt(spot) }));
    if (end && start === end) {
      visits.at(-1)!.nights = 0;
    }
    return start && start !== spots[0] ? [{ spot: start, nights: 0 }, ...visits] : visits;
  }

  isFixedEnd(spot: Spot): boolean {
    const { starts, end } = this.ends;
    return spot === end || (starts.length === 1 && spot === starts[0]);
  }

  /** Where a spot adds the least driving, and how many minutes that is. */
  cheapestPlace(stops: readonly Spot[], spot: Spot): { at: number; minutes: number } {
    const best = { at: 0, minutes: Infinity };
    // From the end, so that a tie keeps the order in which places were named.
    for (let at = stops.length; at >= 0; at--) {
      const [from, to] = [at ? stops[at - 1] : undefined, stops.at(at)];
      const minutes = this.link(from, spot) + this.link(spot, to) - this.link(from, to);
      if (minutes < best.minutes) {
        best.at = at;
        best.minutes = minutes;
      }
    }
    return best;
  }

  including(stops: readonly Spot[], spot: Spot): Spot[] {
    return stops.toSpliced(this.cheapestPlace(stops, spot).at, 0, spot);
  }

  /** Moves single stops and reverses runs of them for as long as that saves driving. */
  shortened(stops: readonly Spot[]): Spot[] {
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
    for (const spot of stops) {
      order = this.including(
        order.filter(other => other !== spot),
        spot,
      );
    }
    return this.minutesOf(order) < this.minutesOf(stops) - 1 ? this.shortened(order) : [...stops];
  }

  minutesOf(stops: readonly Spot[]): number {
    return sumBy([undefined, ...stops], (from, at) => this.link(from, stops.at(at)));
  }

  private startFor(first: Spot): Spot | null {
    let start = this.nearestStarts.get(first);
    if (start === undefined) {
      start =
        minBy(this.ends.home ?? this.ends.starts, spot => this.roads.minutes(spot, first)) ?? null;
      this.nearestStarts.set(first, start);
    }
    return start;
  }

  /** The minutes between neighbours, where a missing one stands for that end of the route. */
  private link(before: Spot | undefined, after: Spot | undefined): number {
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
