import {
  MAX_PLACE_NAME,
  stopBodySchema,
  type BodyInputOf,
  type CalendarDay,
  type StopBody,
  type TripBody,
  type TripContent,
} from '../records/index.ts';
import { onceId } from '../sync/index.ts';
import { placeOnRoute, routeStops } from './stop-order.ts';
import type { Halt } from './types.ts';

export type StopChange = { id: string } & Partial<StopBody>;

/** What one tap of the traveller writes. The app saves it whole, and one Undo takes it back. */
export interface TripChange {
  trip?: Partial<TripBody>;
  stops?: StopChange[];
  /** Values that only follow from the rest, and so give way to any person's edit. */
  amendedStops?: StopChange[];
  /** Each replaces the record that was added for the same night, on this phone or another. */
  newStop?: BodyInputOf<'stop'>;
  newLodging?: BodyInputOf<'lodging'>;
  removedIds?: string[];
}

/** The change that keeps the traveller at a stop, or a night on the road, until `leavesOn`. */
export function stayUntil({ trip }: TripContent, halt: Halt, leavesOn: CalendarDay): TripChange {
  return halt.kind === 'stop'
    ? { stops: [{ id: halt.stop.id, leavesOn }] }
    : { trip: { roadStays: { ...trip.roadStays, [halt.date!]: leavesOn } } };
}

type NightStop = Omit<BodyInputOf<'stop'>, 'tripId' | 'order'> & { addedFor: string };

/** The change that adds a stop of one night at `index` of the route, and the id that it will have. */
export function addNightStop(
  { trip, stops }: TripContent,
  fields: NightStop,
  index: number,
): { id: string } & Required<Pick<TripChange, 'newStop' | 'amendedStops'>> {
  const body = stopBodySchema.parse({
    ...fields,
    name: placeName(fields.name),
    tripId: trip.id,
    order: 0,
    nights: 1,
  });
  const id = onceId('stop', body)!;
  const isAbove = routeStops(stops)
    .slice(0, index)
    .some(stop => stop.id === id);
  const others = stops.filter(stop => stop.id !== id);
  const moved = placeOnRoute(others, { ...body, id, updatedAt: 0 }, index - Number(isAbove));
  return {
    id,
    newStop: { ...body, order: moved.find(stop => stop.id === id)!.order },
    amendedStops: moved.flatMap(stop => (stop.id === id ? [] : { id: stop.id, order: stop.order })),
  };
}

/** A mapped name, cut to what a record holds. */
export function placeName(name: string): string {
  return Array.from(name).slice(0, MAX_PLACE_NAME).join('');
}
