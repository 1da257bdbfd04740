import type { PlannedStop } from '@sulear/core/itinerary';
import { AccessibilityInfo } from 'react-native';
import { stopName } from '../../../components/trips/stop-name';
import { attempt } from '../../../components/ui/feedback';
import { i18n } from '../../../i18n';
import { addStop, removeStop, skipStop, type NewStop } from '../actions';

/** With no toast, which would cover the search pill just when the next name is typed. */
export async function addAndAnnounce(
  tripId: string,
  fields: NewStop,
  index?: number,
): Promise<void> {
  if (await attempt(addStop(tripId, fields, index))) {
    AccessibilityInfo.announceForAccessibility(
      i18n.t('stops.added', { name: fields.name || i18n.t('places.pin') }),
    );
  }
}

export function skipAndTell(planned: PlannedStop): Promise<void> {
  return skipStop(planned.stop, true, i18n.t('stops.skipped', { name: stopName(planned) }));
}

export function deleteStop(planned: PlannedStop): Promise<void> {
  return removeStop(planned.stop, i18n.t('stops.deleted', { name: stopName(planned) }));
}
