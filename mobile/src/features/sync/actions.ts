import { RECENTLY_DELETED_DAYS } from '@sulear/core/contract';
import type { Trip } from '@sulear/core/records';
import { markerOf } from '@sulear/core/sync';
import { z } from 'zod';
import { confirm, showToast } from '../../components/ui/feedback';
import { ApiError, request } from '../../data/api/client';
import { asSynced } from '../../data/db/record-queries';
import type { DeletedTrip } from '../../data/library';
import { settleOffer } from '../../data/sync/apply-answer';
import { workspace } from '../../data/workspace';
import { i18n } from '../../i18n';
import { useSessionExpired } from '../account';
import { syncBriefly } from './job';
import { useSync } from './store';

const DAY_MS = 86_400_000;

/** By the server's clock. They start once it hears of the delete. */
export function daysUntilErased({ erasesAt }: DeletedTrip): number {
  const { book } = workspace();
  const now = book.deviceTime() + book.progress.clock.offset;
  const days = Math.ceil(((erasesAt ?? Infinity) - now) / DAY_MS);
  return Math.max(1, Math.min(days, RECENTLY_DELETED_DAYS));
}

/** Throws the reason why the sync that was just tried has not brought everything, if there is one. */
function demandWholeSync(): void {
  const { running, failure } = useSync.getState();
  if (useSessionExpired.getState()) {
    throw new ApiError('unauthorized');
  }
  const code = running || failure === 'device' ? 'timeout' : failure;
  if (code) {
    throw new ApiError(code);
  }
}

/** For an action that needs the phone and the server to be level. */
export async function syncOrFail(): Promise<void> {
  await syncBriefly();
  demandWholeSync();
}

/**
 * Delete now, for a trip as the traveller saw it. It needs a whole sync first, and erases nothing if
 * that shows the trip restored, or brings more work. Tells whether the trip is gone.
 */
export async function eraseTripNow({ trip: { id }, unseenWork }: DeletedTrip): Promise<boolean> {
  const { book } = workspace();
  await syncBriefly();
  const deleted = book.deletedTrips[id];
  if (!deleted || (deleted.unseenWork && deleted.unseenWork !== unseenWork)) {
    return Boolean(book.records.get(id)?.gone);
  }
  demandWholeSync();
  await request(z.void(), { method: 'DELETE', url: `/trips/${id}` });
  await book.commit(() => ({ put: [asSynced(markerOf(id, 'erased'))] }));
  return true;
}

function answerOffer(copyId: string, keep: boolean): Promise<void> {
  const { book } = workspace();
  return book.commit(() => settleOffer(book, copyId, keep));
}

/** The offered copy becomes one of the account's own trips. That never needs a plan. */
export async function keepCopy({ id, name }: Trip): Promise<void> {
  await answerOffer(id, true);
  showToast({ message: i18n.t('sync.offer.kept', { name }) });
}

export async function confirmAndDiscardCopy({ id, name }: Trip): Promise<void> {
  const confirmed = await confirm({
    title: i18n.t('sync.offer.discardTitle', { name }),
    message: i18n.t('sync.offer.discardMessage'),
    confirmLabel: i18n.t('sync.offer.discard'),
    destructive: true,
  });
  if (confirmed) {
    await answerOffer(id, false);
  }
}
