import { ORDER_GAP, type BodyInputOf, type Trip } from '@sulear/core/records';
import { editRecords, useLibrary } from './library';
import { requirePlan } from './subscription';

const FREE_TRIPS = 1;

export interface NewTrip {
  trip: BodyInputOf<'trip'>;
  stops?: Omit<BodyInputOf<'stop'>, 'tripId' | 'order'>[];
  lodgings?: Omit<BodyInputOf<'lodging'>, 'tripId'>[];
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
    stops.forEach((stop, index) =>
      edit.create('stop', { ...stop, tripId, order: (index + 1) * ORDER_GAP }),
    );
    lodgings.forEach(lodging => edit.create('lodging', { ...lodging, tripId }));
    return created;
  });
}

export function updateTrip(tripId: string, change: Partial<BodyInputOf<'trip'>>): Promise<Trip> {
  return editRecords(edit => edit.update('trip', tripId, change));
}

export function deleteTrip(tripId: string): Promise<void> {
  return editRecords(edit => edit.remove(tripId));
}
