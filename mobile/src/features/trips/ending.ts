import { localDay } from '@sulear/core/calendar';
import { statusOf } from '@sulear/core/itinerary';
import type { Trip, TripStatus } from '@sulear/core/records';
import type { TripContent } from '../../data/library';
import { i18n } from '../../i18n';
import { updateTrip } from './actions';
import { offerUndo, valuesToRestore } from './undo';

async function storeStatus(trip: Trip, status: TripStatus, message: string): Promise<void> {
  await updateTrip(trip.id, { status });
  offerUndo(message, (edit, library) =>
    edit.update('trip', trip.id, valuesToRestore(trip, { status }, library[trip.id]?.trip)),
  );
}

export function endTrip(trip: Trip): Promise<void> {
  return storeStatus(trip, 'done', i18n.t('trips.ended'));
}

/** False for a trip whose last stop is reached, which only a new stop opens again. */
export function canReopen({ trip, stops }: TripContent): boolean {
  const reopened = { trip: { ...trip, status: 'active' as const }, stops };
  return trip.status === 'done' && statusOf(reopened, localDay()) === 'active';
}

export function reopenTrip(trip: Trip): Promise<void> {
  return storeStatus(trip, 'active', i18n.t('trips.reopened'));
}
