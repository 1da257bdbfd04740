import {
  groupBy,
  openNights,
  routePosition,
  staysByCountry,
  type Itinerary,
  type PlannedStop,
  type Stay,
} from '@sulear/core/itinerary';

export type LodgingRow = { key: string; countryCode: string | null } & (
  | { kind: 'country' }
  | { kind: 'stay'; stay: Stay }
  | { kind: 'open'; stop: PlannedStop; nights: number }
);

/** By country, in route order: the entries, and among them the stops ahead that still need one. */
export function lodgingRows(plan: Itinerary): LodgingRow[] {
  const stays = staysByCountry(plan).flatMap(({ countryCode, stays: own }) =>
    own.map(stay => ({
      at: routePosition(stay),
      row: { kind: 'stay', key: stay.lodging.id, countryCode, stay } as const,
    })),
  );
  const ahead = [...openNights(plan)].filter(
    ([stop]) => stop.index >= (plan.lastReached?.index ?? 0),
  );
  const open = ahead.map(([stop, nights]) => ({
    at: stop.index,
    row: { kind: 'open', key: stop.stop.id, countryCode: stop.countryCode, stop, nights } as const,
  }));
  const inOrder = [...stays, ...open].sort((a, b) => a.at - b.at).map(({ row }) => row);
  return [...groupBy(inOrder, row => row.countryCode)].flatMap(([countryCode, rows]) => [
    { kind: 'country', key: `country ${countryCode}`, countryCode } as const,
    ...rows,
  ]);
}
