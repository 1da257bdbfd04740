import { RECENTLY_DELETED_DAYS } from '@sulear/core/contract';
import { markerOf } from '@sulear/core/sync';
import { z } from 'zod';
import { ApiError, request, type FailureCode } from '../../data/api/client';
import { asSynced } from '../../data/db/record-queries';
import type { DeletedTrip } from '../../data/library';
import { workspace } from '../../data/workspace';
import { useSessionExpired } from '../account';
import { syncBeforeLeaving } from './job';
import { useSync } from './store';

const DAY_MS = 86_400_000;

/** Until a deleted trip is erased, by the server's clock. They start once it hears of the delete. */
export function daysLeft({ erasesAt }: DeletedTrip): number {
  const { book } = workspace();
  const now = book.deviceTime() + book.progress.clock.offset;
  const days = Math.ceil(((erasesAt ?? Infinity) - now) / DAY_MS);
  return Math.max(1, Math.min(days, RECENTLY_DELETED_DAYS));
}

/** Why the sync that was just tried has not brought everything. */
function whyUnfinished(): FailureCode | null {
  const { running, failure } = useSync.getState();
  if (useSessionExpired.getState()) {
    return 'unauthorized';
  }
  return running || failure === 'device' ? 'timeout' : failure;
}

/**
 * Delete now, for a trip as the traveller saw it. It needs a whole sync first, and erases nothing if
 * that shows the trip restored, or brings more work. Tells whether the trip is gone.
 */
export async function eraseTripNow({ trip: { id }, unseenWork }: DeletedTrip): Promise<boolean> {
  const { book } = workspace();
  await syncBeforeLeaving();
  const deleted = book.deletedTrips[id];
  if (!deleted || (deleted.unseenWork && deleted.unseenWork !== unseenWork)) {
    return Boolean(book.records.get(id)?.gone);
  }
  const failure = whyUnfinished();
  if (failure) {
    throw new ApiError(failure);
  }
  await request(z.void(), { method: 'DELETE', url: `/trips/${id}` });
  await book.commit(() => ({ put: [asSynced(markerOf(id, 'erased'))] }));
  return true;
}
