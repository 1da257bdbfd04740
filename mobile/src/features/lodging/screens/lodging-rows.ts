import {
  bestInsertion,
  countryOfStay,
  haltPosition,
  needsBed,
  routePosition,
  type Dated,
  type Halt,
  type Itinerary,
  type Stay,
} from '@sulear/core/itinerary';
import { groupInMap } from '@sulear/core/lists';
import type { CalendarDay } from '@sulear/core/records';

export type LodgingRow = { key: string; countryCode: string | null } & (
  | { kind: 'country' }
  | { kind: 'stay'; stay: Stay; from: Dated | null }
  | { kind: 'open'; halt: Halt; from: Dated; nights: number }
);

/** A far entry with no night of its own goes on the side of its nearest stop where it lies. */
function listPosition(itinerary: Itinerary, stay: Stay): number {
  const at = routePosition(stay);
  if (stay.stop || stay.roadNight) {
    return at;
  }
  return at + (bestInsertion(itinerary, stay.lodging).index > at ? 0.25 : -0.25);
}

/** A far entry would be reached on the day of leaving the stop before it. */
function dayOfDetour(itinerary: Itinerary, { lodging, isSkipped }: Stay): Dated | null {
  const before = itinerary.stops[bestInsertion(itinerary, lodging).index - 1];
  return before && !isSkipped ? (itinerary.days[before.day + before.nights - 1] ?? null) : null;
}

/** In trip order: the entries, and the nights ahead that still need one, under each country entered. */
export function lodgingRows(itinerary: Itinerary, today: CalendarDay): LodgingRow[] {
  const daysOf = groupInMap(itinerary.days, day => day.stay);
  const stays = itinerary.stays.map(stay => {
    const from =
      daysOf.get(stay)?.[0] ?? stay.stop ?? stay.roadNight ?? dayOfDetour(itinerary, stay);
    return {
      at: listPosition(itinerary, stay),
      row: {
        kind: 'stay',
        key: stay.lodging.id,
        countryCode: countryOfStay(stay),
        stay,
        from,
      } as const,
    };
  });
  const bedless = itinerary.days.filter(day => needsBed(itinerary, day, today));
  const open = [...groupInMap(bedless, day => day.to)].map(([halt, days]) => {
    const from = days[0]!;
    return {
      at: haltPosition(halt),
      row: {
        kind: 'open',
        key: `day ${from.day}`,
        countryCode: halt.countryCode,
        halt,
        from,
        nights: days.length,
      } as const,
    };
  });
  return [...stays, ...open]
    .sort((a, b) => a.at - b.at || (a.row.from?.day ?? 0) - (b.row.from?.day ?? 0))
    .flatMap(({ row }, index, all): LodgingRow[] => {
      const { countryCode, key } = row;
      return countryCode === all[index - 1]?.row.countryCode
        ? [row]
        : [{ kind: 'country', key: `before ${key}`, countryCode }, row];
    });
}
