import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { RoadLeg } from '../contract/index.ts';
import { decodePolyline, measureLine, positionAt, roundedPoint } from '../geo/index.ts';
import { groupInMap } from '../lists/index.ts';
import { MAX_PLACE_NAME, type WayLabel } from '../records/index.ts';

/** A road names a way only if this much more of the way is on it than of any other. */
const LEAST_OWN_ROAD = 0.15;

/** Something that a way passes, and how much of it. */
interface Feature extends Pick<WayLabel, 'kind' | 'name'> {
  weight: number;
  atKm: number;
}

function featuresOf({ marks, spans, towns }: RoadLeg): Feature[] {
  const crossings = marks.flatMap(mark =>
    mark.name && (mark.kind === 'border' || mark.kind === 'ferry')
      ? { kind: mark.kind, name: mark.name, weight: 'km' in mark ? mark.km : 1, atKm: mark.atKm }
      : [],
  );
  const numbered = spans.filter(span => span.ref && span.surface !== 'ferry');
  const roads = [...groupInMap(numbered, span => span.ref!)].map(([name, own]): Feature => {
    const { fromKm, toKm } = own[own.length >> 1]!;
    return {
      kind: 'road',
      name,
      weight: sumBy(own, span => span.toKm - span.fromKm),
      atKm: (fromKm + toKm) / 2,
    };
  });
  const places = towns.map((town): Feature => ({
    kind: 'town',
    name: town.name,
    weight: (town.population ?? 0) + 1,
    atKm: town.atKm,
  }));
  return [...crossings, ...roads, ...places];
}

/** Names each way by what sets it apart: its crossing, else its road, else its largest town. */
export function labelWays<Leg extends RoadLeg>(ways: Leg[]): (Leg & { label: WayLabel | null })[] {
  const features = ways.map(featuresOf);
  const weights = features.map(own => new Map(own.map(each => [each.name, each.weight])));
  const taken = new Set<string>();
  return ways.map((way, index) => {
    const others = weights.filter((_, other) => other !== index);
    const leastKm = way.distanceKm * LEAST_OWN_ROAD;
    const mostElsewhere = ({ name }: Feature): number =>
      Math.max(0, ...others.map(other => other.get(name) ?? 0));
    const isOwn = ({ name }: Feature): boolean => others.every(other => !other.has(name));
    const isNotOnAll = ({ name }: Feature): boolean => others.some(other => !other.has(name));
    const leads = (each: Feature): boolean => each.weight - mostElsewhere(each) > leastKm;
    const best = (
      kind: Feature['kind'],
      tells: (feature: Feature) => boolean,
    ): Feature | undefined =>
      maxBy(
        features[index]!.filter(each => each.kind === kind && !taken.has(each.name) && tells(each)),
        each => each.weight,
      );
    const feature =
      best('ferry', leads) ??
      best('border', isOwn) ??
      best('ferry', isOwn) ??
      best('border', isNotOnAll) ??
      best('road', each => leads(each) && mostElsewhere(each) < leastKm) ??
      best('road', leads) ??
      best('town', isOwn) ??
      best('road', ({ name }) => index === 0 || !weights[0]!.has(name)) ??
      best('town', isNotOnAll);
    if (!feature) {
      return { ...way, label: null };
    }
    taken.add(feature.name);
    const line = measureLine(decodePolyline(way.polyline));
    const point = roundedPoint(
      positionAt(line, (feature.atKm * line.lengthKm) / (way.distanceKm || 1)),
    );
    const name = Array.from(feature.name).slice(0, MAX_PLACE_NAME).join('');
    return { ...way, label: { kind: feature.kind, name, ...point } };
  });
}
