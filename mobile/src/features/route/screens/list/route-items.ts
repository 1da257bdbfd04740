import type { Itinerary, Row, Stretch } from '@sulear/core/itinerary';
import type { Decimal } from '@sulear/core/records';

export type RouteItem = Row | { kind: 'stretch'; key: string; stretch: Stretch; costBRL: Decimal };

export function routeItems({ stretches }: Itinerary, costsBRL: Decimal[]): RouteItem[] {
  return stretches.flatMap((stretch, index): RouteItem[] => [
    { kind: 'stretch', key: `stretch:${index}`, stretch, costBRL: costsBRL[index]! },
    ...stretch.rows,
  ]);
}
