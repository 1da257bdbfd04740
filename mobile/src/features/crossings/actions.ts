import { crossingPlaceKey, noteRecordsAt, type NoteOnCrossing } from '@sulear/core/itinerary';
import type { Closure, ClosureBody, CrossingPlace } from '@sulear/core/records';
import { showToast } from '../../components/ui/feedback';
import { contentOf, editRecords } from '../../data/library';
import { i18n } from '../../i18n';
import { closeCrossing, reopenCrossing } from '../legs';
import { closureName } from './crossing-words';

export function saveCrossingNote(
  tripId: string,
  place: CrossingPlace,
  change: Partial<NoteOnCrossing>,
): Promise<void> {
  return editRecords((edit, library) => {
    const records = noteRecordsAt(contentOf(library, tripId).crossingNotes, place);
    if (records.length === 0 && Object.keys(change).length > 0) {
      const crossing = crossingPlaceKey(place);
      records.push(edit.addOnce('crossingNote', { ...place, tripId, crossing }));
    }
    records.forEach(({ id }) => edit.update('crossingNote', id, change));
  });
}

export type ClosedSpot = Omit<ClosureBody, 'tripId' | 'afterStopId'>;

export async function closeWithUndo(tripId: string, spot: ClosedSpot): Promise<void> {
  const closure = await closeCrossing(tripId, spot);
  showToast({
    message: i18n.t('crossings.markedClosed', { name: closureName(closure) }),
    action: { label: i18n.t('common.undo'), run: () => reopenCrossing(closure) },
  });
}

export async function reopenWithUndo(closure: Closure): Promise<void> {
  const { id, updatedAt, tripId, ...spot } = closure;
  await reopenCrossing(closure);
  showToast({
    message: i18n.t('crossings.reopened', { name: closureName(closure) }),
    action: {
      label: i18n.t('common.undo'),
      run: () => closeCrossing(tripId, spot),
    },
  });
}
