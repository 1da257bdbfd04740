import type { LegAnswer } from '@sulear/core/contract';
import { straightLineKm } from '@sulear/core/geo';
import { minBy } from 'es-toolkit/array/minBy';
import { CHARTED, type RoadChart } from './road-chart.ts';
import { nearestOf, type Site } from './site.ts';

/** A stop farther than this from its road is not reached by it. */
const MAX_OFF_ROAD_KM = 10;
/** Routing to a place any nearer proves little about a site's road. */
const SHORTEST_PROBE_KM = 30;
const CITIES = CHARTED.filter(({ kind }) => kind === 'city');

export interface Hop {
  from: Site;
  to: Site;
}

export function hopsOf(stops: readonly Site[]): Hop[] {
  return stops.slice(1).map((to, at) => ({ from: stops[at]!, to }));
}

/** What one draft knows of the roads: the chart's times, overruled by each leg that it routes. */
export class Roads {
  readonly unreachable = new Set<Site>();
  private readonly reached = new Set<Site>();
  private readonly routed = new Map<Site, Map<Site, number | null>>();

  constructor(
    private readonly chart: RoadChart,
    private readonly router: (hops: Hop[]) => Promise<LegAnswer[]>,
  ) {}

  minutes(from: Site, to: Site): number {
    if (from === to) {
      return 0;
    }
    const routed = this.routed.size
      ? (this.routedMinutes(from, to) ?? this.routedMinutes(to, from))
      : null;
    return routed ?? this.chart.minutes(from, to);
  }

  detour({ from, to }: Hop, through: Site): number {
    return this.minutes(from, through) + this.minutes(through, to) - this.minutes(from, to);
  }

  /** Routes from each stop to the next. When that fails, those to blame become `unreachable`. */
  async join(stops: readonly Site[]): Promise<boolean> {
    const hops = hopsOf(stops);
    await this.route(hops);
    const broken = hops.filter(({ from, to }) => this.routedMinutes(from, to) === null);
    const suspects = new Set(broken.flatMap(({ from, to }) => [from, to])).difference(this.reached);
    await this.route([...suspects].flatMap(suspect => this.probesOf(suspect)));
    suspects.difference(this.reached).forEach(suspect => this.unreachable.add(suspect));
    const hasCulprit = stops.some(stop => this.unreachable.has(stop));
    if (broken.length && !hasCulprit) {
      // All are on roads, but on networks that never meet: the smallest group of stops gives way.
      const cuts = [0, ...broken.map(hop => hops.indexOf(hop) + 1)];
      const groups = cuts.map((cut, at) => stops.slice(cut, cuts[at + 1])).reverse();
      minBy(groups, group => group.length)!.forEach(stop => this.unreachable.add(stop));
    }
    return !broken.length && !hasCulprit;
  }

  /** A failed leg does not say which end is at fault, so each end tries other neighbours. */
  private probesOf(from: Site): Hop[] {
    return [CITIES, [...this.reached]]
      .map(sites => sites.filter(site => straightLineKm(site, from) > SHORTEST_PROBE_KM))
      .flatMap(sites => nearestOf(sites, from, 1))
      .map(to => ({ from, to }));
  }

  private routedMinutes(from: Site, to: Site): number | null | undefined {
    return this.routed.get(from)?.get(to);
  }

  private async route(all: Hop[]): Promise<void> {
    const hops = all.filter(({ from, to }) => this.routedMinutes(from, to) === undefined);
    (await this.router(hops)).forEach((leg, at) => {
      const { from, to } = hops[at]!;
      const onward = this.routed.get(from) ?? new Map<Site, number | null>();
      this.routed.set(from, onward.set(to, leg.state === 'ok' ? leg.durationMin : null));
      if (leg.state === 'ok') {
        (leg.offRoadKm.from > MAX_OFF_ROAD_KM ? this.unreachable : this.reached).add(from);
        (leg.offRoadKm.to > MAX_OFF_ROAD_KM ? this.unreachable : this.reached).add(to);
      }
    });
  }
}
