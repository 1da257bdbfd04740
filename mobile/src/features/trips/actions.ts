import {
  ORDER_GAP,
  stopBodySchema,
  tripBodySchema,
  type BodyInputOf,
  type Trip,
} from '@sulear/core/records';
import type { ImportedLodging } from '@sulear/core/route-file';
import { editRecords, useLibrary, type TripContent } from '../../data/library';
import { newId } from '../../platform/ids';
import { requirePlan } from '../subscription/actions';

const FREE_TRIPS = 1;

export interface NewTrip {
  trip: BodyInputOf<'trip'>;
  stops?: Omit<BodyInputOf<'stop'>, 'tripId' | 'order'>[];
  lodgings?: ImportedLodging[];
}

/** The one way to make a trip, typed, imported or drafted. Null if the Paywall was declined. */
export async function createTrip({
  trip,
  stops = [],
  lodgings = [],
}: NewTrip): Promise<Trip | null> {
  const free = Object.keys(useLibrary.getState()).length < FREE_TRIPS;
  if (!free && !(await requirePlan('trips'))) {
    return null;
  }
  return editRecords(edit => {
    const created = edit.create('trip', trip);
    const tripId = created.id;
    const saved = stops.map((stop, index) =>
      edit.create('stop', { ...stop, tripId, order: (index + 1) * ORDER_GAP }),
    );
    for (const lodging of lodgings) {
      edit.create('lodging', { ...lodging, tripId, stopId: saved[lodging.stopIndex ?? -1]?.id });
    }
    return created;
  });
}

/** The records that `createTrip` would make, to draw a trip before it is saved. */
export function previewTrip({ trip, stops = [] }: NewTrip): Pick<TripContent, 'trip' | 'stops'> {
  const tripId = newId();
  return {
    trip: { ...tripBodySchema.parse(trip), id: tripId, updatedAt: 0 },
    stops: stops.map((stop, order) => ({
      ...stopBodySchema.parse({ ...stop, tripId, order }),
      id: String(order),
      updatedAt: 0,
    })),
  };
}

export function updateTrip(tripId: string, change: Partial<BodyInputOf<'trip'>>): Promise<Trip> {
  return editRecords(edit => edit.update('trip', tripId, change));
}

export function deleteTrip(tripId: string): Promise<void> {
  return editRecords(edit => edit.remove(tripId));
}
