import {
  ferryRideAt,
  groupBy,
  type Itinerary,
  type Leg,
  type Row,
  type Stretch,
} from '@sulear/core/itinerary';
import type { Closure, Decimal, Stop } from '@sulear/core/records';
import { closuresOf } from '../../../crossings';

export type RouteItem =
  | Row
  | { kind: 'stretch'; key: string; stretch: Stretch; costBRL: Decimal }
  | { kind: 'skipped'; key: string; stop: Stop }
  | { kind: 'closure'; key: string; closure: Closure; leg: Leg };

function itemsOf(row: Row): RouteItem[] {
  if (row.kind === 'leg') {
    const { key, leg } = row;
    return [
      row,
      ...closuresOf(leg).map((closure): RouteItem => ({
        kind: 'closure',
        key: `${key}:${closure.id}`,
        closure,
        leg,
      })),
    ];
  }
  // A ferry over a border is listed once, where it is boarded.
  return row.kind === 'ferry' && ferryRideAt(row.leg, row.atKm)?.fromKm !== row.atKm ? [] : [row];
}

export function routeItems(
  { stretches, stops, skipped }: Itinerary,
  costsBRL: Decimal[],
): RouteItem[] {
  const skips = groupBy(skipped, ({ beforeIndex }) => beforeIndex);
  const skippedBefore = (index: number): RouteItem[] =>
    (skips.get(index) ?? []).map(({ stop }) => ({
      kind: 'skipped',
      key: `skipped:${stop.id}`,
      stop,
    }));
  const items = stretches.flatMap((stretch, index): RouteItem[] => [
    { kind: 'stretch', key: `stretch:${index}`, stretch, costBRL: costsBRL[index]! },
    ...stretch.rows.flatMap(row =>
      row.kind === 'stop' ? [...skippedBefore(row.stop.index), row] : itemsOf(row),
    ),
  ]);
  return [...items, ...skippedBefore(stops.length)];
}
