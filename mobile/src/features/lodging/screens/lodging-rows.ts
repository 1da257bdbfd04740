import {
  bestInsertion,
  groupBy,
  openNights,
  routePosition,
  staysByCountry,
  type Itinerary,
  type PlannedStop,
  type Stay,
} from '@sulear/core/itinerary';
import type { CalendarDay } from '@sulear/core/records';

export type LodgingRow = { key: string; countryCode: string | null } & (
  | { kind: 'country' }
  | { kind: 'stay'; stay: Stay }
  | { kind: 'open'; stop: PlannedStop; nights: number }
);

/** A far entry with no night of its own goes on the side of its nearest stop where it lies. */
function listPosition(itinerary: Itinerary, stay: Stay): number {
  const at = routePosition(stay);
  if (stay.stop || stay.roadNight) {
    return at;
  }
  return at + (bestInsertion(itinerary, stay.lodging).index > at ? 0.25 : -0.25);
}

/** By country, in route order: the entries, and among them the stops ahead that still need one. */
export function lodgingRows(itinerary: Itinerary, today: CalendarDay): LodgingRow[] {
  const stays = staysByCountry(itinerary).flatMap(({ countryCode, stays: own }) =>
    own.map(stay => ({
      at: listPosition(itinerary, stay),
      row: { kind: 'stay', key: stay.lodging.id, countryCode, stay } as const,
    })),
  );
  const open = [...openNights(itinerary, today)].map(([stop, nights]) => ({
    at: stop.index,
    row: { kind: 'open', key: stop.stop.id, countryCode: stop.countryCode, stop, nights } as const,
  }));
  const inOrder = [...stays, ...open].sort((a, b) => a.at - b.at).map(({ row }) => row);
  return [...groupBy(inOrder, row => row.countryCode)].flatMap(([countryCode, rows]) => [
    { kind: 'country', key: `country ${countryCode}`, countryCode } as const,
    ...rows,
  ]);
}
