import { RECENTLY_DELETED_DAYS } from '@sulear/core/contract';
import { statusOf } from '@sulear/core/itinerary';
import {
  MAX_TRIP_NAME,
  ORDER_GAP,
  stopBodySchema,
  tripBodySchema,
  type BodyInputOf,
  type Stop,
  type Trip,
} from '@sulear/core/records';
import type {
  ImportedClosure,
  ImportedLodging,
  ImportedSkippedStop,
  ImportedStop,
} from '@sulear/core/route-file';
import { attempt, confirm, showToast } from '../../components/ui/feedback';
import { editRecords, useDeletedTrips, useLibrary, type TripContent } from '../../data/library';
import { standingOf, useSharing } from '../../data/sharing';
import { i18n } from '../../i18n';
import { newId } from '../../platform/ids';
import { useToday } from '../../platform/today';
import { requirePlan } from '../subscription';

const FREE_TRIPS = 1;

export interface NewTrip {
  trip: BodyInputOf<'trip'>;
  stops?: (Omit<BodyInputOf<'stop'>, 'tripId' | 'order' | 'way'> & Pick<ImportedStop, 'way'>)[];
  skippedStops?: ImportedSkippedStop[];
  lodgings?: ImportedLodging[];
  closures?: ImportedClosure[];
}

async function hasRoomForTrip(): Promise<boolean> {
  const made = Object.keys(useLibrary.getState()).filter(id => standingOf(id) === 'maker');
  return made.length < FREE_TRIPS || requirePlan('trips');
}

/** The one way to make a trip, typed, imported or drafted. Null if the Paywall was declined. */
export async function createTrip({
  trip,
  stops = [],
  skippedStops = [],
  lodgings = [],
  closures = [],
}: NewTrip): Promise<Trip | null> {
  if (!(await hasRoomForTrip())) {
    return null;
  }
  return editRecords(edit => {
    const created = edit.create('trip', trip);
    const tripId = created.id;
    const saved: Stop[] = [];
    // From the end, since a way names the stop that it leads to.
    for (const [index, { way, ...stop }] of [...stops.entries()].reverse()) {
      const next = saved[index + 1];
      saved[index] = edit.create('stop', {
        ...stop,
        tripId,
        order: (index + 1) * ORDER_GAP,
        way: way && next && { ...way, nextStopId: next.id },
      });
    }
    skippedStops.forEach(({ beforeIndex, ...stop }, turn) => {
      const order = Math.min(beforeIndex, stops.length) * ORDER_GAP + turn + 1;
      edit.create('stop', { ...stop, tripId, order, skipped: true });
    });
    closures.forEach(closure => edit.create('closure', { ...closure, tripId }));
    for (const lodging of lodgings) {
      edit.create('lodging', { ...lodging, tripId, stopId: saved[lodging.stopIndex ?? -1]?.id });
    }
    return created;
  });
}

/**
 * Copies the plan, and nothing of what has happened or been paid. A trip that has begun loses its
 * dates, or its copy would be under way too. Null if the Paywall was declined.
 */
export async function duplicateTrip(content: TripContent): Promise<string | null> {
  if (!(await hasRoomForTrip())) {
    return null;
  }
  const hasBegun = statusOf(content, useToday.getState()) !== 'planning';
  const room = MAX_TRIP_NAME - i18n.t('trips.copyOf', { name: '' }).length;
  const name = i18n.t('trips.copyOf', {
    name: Array.from(content.trip.name).slice(0, room).join(''),
  });
  return editRecords(edit =>
    edit.duplicate(content.trip.id, {
      trip: {
        name,
        status: 'planning',
        // The named travellers stay behind, but their number prices the plan.
        travellers: content.trip.travellers,
        roadStays: {},
        ...(hasBegun && { startDate: null, returnDate: null }),
      },
      stop: {
        reachedOn: null,
        skippedOn: null,
        leavesOn: null,
        expectedOn: null,
        ...(hasBegun && { plannedDate: null }),
      },
      closure: { afterStopId: null },
      checklistItem: hasBegun ? { done: false, doneAt: null } : {},
      lodging: {},
      plannedCost: {},
      crossingNote: {},
    }),
  );
}

/** The records that `createTrip` would make, to draw a trip before it is saved. */
export function previewTrip({
  trip,
  stops = [],
  closures = [],
}: NewTrip): Pick<TripContent, 'trip' | 'stops' | 'closures'> {
  const tripId = newId();
  return {
    trip: { ...tripBodySchema.parse(trip), id: tripId, updatedAt: 0 },
    stops: stops.map((stop, order) => ({
      ...stopBodySchema.parse({ ...stop, tripId, order, way: null }),
      way: stop.way ? { ...stop.way, nextStopId: String(order + 1) } : null,
      id: String(order),
      updatedAt: 0,
    })),
    closures: closures.map((closure, index) => ({
      ...closure,
      tripId,
      afterStopId: null,
      id: String(index),
      updatedAt: 0,
    })),
  };
}

export function updateTrip(tripId: string, change: Partial<BodyInputOf<'trip'>>): Promise<Trip> {
  return editRecords(edit => edit.update('trip', tripId, change));
}

/** Moves it to Recently deleted. */
export function deleteTrip(tripId: string): Promise<void> {
  return editRecords(edit => edit.remove(tripId));
}

/** False if the Paywall was declined, which never stands before work that another phone took away. */
export async function restoreTrip(tripId: string): Promise<boolean> {
  const allowed =
    Boolean(useDeletedTrips.getState()[tripId]?.unseenWork) || (await hasRoomForTrip());
  if (allowed) {
    await editRecords(edit => edit.restore(tripId));
  }
  return allowed;
}

export async function restoreAndTell({ id, name }: Trip): Promise<boolean> {
  const restored = await restoreTrip(id);
  if (restored) {
    showToast({ message: i18n.t('trips.restored', { name }) });
  }
  return restored;
}

/** Tells whether the trip is gone. */
export async function confirmAndDeleteTrip({ id, name }: Trip): Promise<boolean> {
  const message = useSharing.getState()[id]?.members ? 'deleteSharedMessage' : 'deleteMessage';
  const confirmed = await confirm({
    title: i18n.t('trips.deleteTitle', { name }),
    message: i18n.t(`trips.${message}`, { days: RECENTLY_DELETED_DAYS }),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });
  return confirmed && attempt(deleteTrip(id));
}
