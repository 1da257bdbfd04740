import { localDay } from '@sulear/core/calendar';
import type { Place } from '@sulear/core/contract';
import { sleepHere, type Fix } from '@sulear/core/itinerary';
import { i18n } from '../../i18n';
import { changeTrip } from '../stops';
import type { TripView } from '../trips';

/** Adds the bed as a stop of one night with its lodging entry, under one Undo. */
export function sleepAt(view: TripView, bed: Place, fix: Fix | null): Promise<void> {
  const type = bed.kind === 'campsite' ? 'camping' : 'lodging';
  const change = sleepHere(view, { ...bed, type }, localDay(), fix);
  return changeTrip(view.content.trip.id, change, i18n.t('ahead.sleeping', { name: bed.name }));
}
