import { localDay } from '@sulear/core/calendar';
import { sleepHere, type Bed, type Fix } from '@sulear/core/itinerary';
import { i18n } from '../../i18n';
import { changeTrip } from '../stops';
import type { TripView } from '../trips';

/** Adds the bed as a stop of one night with its lodging entry, under one Undo. */
export function sleepAt(view: TripView, bed: Bed, fix: Fix | null): Promise<void> {
  const change = sleepHere(view, bed, localDay(), fix);
  return changeTrip(view.content.trip.id, change, i18n.t('ahead.sleeping', { name: bed.name }));
}
