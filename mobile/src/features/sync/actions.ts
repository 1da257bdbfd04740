import { markerOf } from '@sulear/core/sync';
import { z } from 'zod';
import { ApiError, request } from '../../data/api/client';
import { asSynced } from '../../data/db/record-queries';
import { workspace } from '../../data/workspace';
import { syncBeforeLeaving } from './job';
import { useSync } from './store';

/**
 * Delete now, which needs a signal. It syncs first, and erases nothing if that shows the trip
 * restored, or brings work that the traveller did not know of. Tells whether the trip is gone.
 */
export async function eraseTripNow(tripId: string): Promise<boolean> {
  const { book } = workspace();
  const knownWork = book.deletedTrips[tripId]?.unseenWork;
  await syncBeforeLeaving();
  const deleted = book.deletedTrips[tripId];
  if (!deleted || (deleted.unseenWork && deleted.unseenWork !== knownWork)) {
    return Boolean(book.records.get(tripId)?.gone);
  }
  const { failure } = useSync.getState();
  if (book.pending.has(tripId)) {
    throw new ApiError(failure && failure !== 'device' ? failure : 'timeout');
  }
  await request(z.void(), { method: 'DELETE', url: `/trips/${tripId}` });
  await book.commit(() => ({ put: [asSynced(markerOf(tripId, 'erased'))] }));
  return true;
}
