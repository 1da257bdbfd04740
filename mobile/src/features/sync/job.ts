import { syncAnswerSchema, type SyncAnswer, type SyncRequest } from '@sulear/core/contract';
import { ApiError, request } from '../../data/api/client';
import type { RecordBook } from '../../data/db/record-book';
import { asPending } from '../../data/db/record-queries';
import type { DeletedTrip } from '../../data/library';
import { eachMinuteInFront, startNetworkJob, type NetworkJob } from '../../data/network-job';
import { useOpenForms } from '../../data/open-forms';
import { standingOf } from '../../data/sharing';
import { recordsIn } from '../../data/sync/apply-answer';
import { SyncEngine } from '../../data/sync/sync-engine';
import { workspace, type Attach } from '../../data/workspace';
import { useSessionExpired } from '../account';
import { refreshPlan } from '../subscription';
import { useSync } from './store';

const BRIEF_SYNC_MS = 10_000;
// A full page each way, over a roadside signal.
const SYNC_TIMEOUT_MS = 60_000;

function postSync(data: SyncRequest, signal: AbortSignal): Promise<SyncAnswer> {
  const schema = syncAnswerSchema.refine(({ results }) => results.length === data.records.length);
  return request(schema, { method: 'POST', url: '/sync', data, signal, timeout: SYNC_TIMEOUT_MS });
}

class FormInTheWay extends Error {}

/**
 * An answer that takes a trip away is dropped while a form is open, as if it had been lost. It comes
 * again once the form has closed, when anything saved there is unsent work, and so is kept in a copy.
 */
function sparingForms(book: RecordBook, answer: SyncAnswer): SyncAnswer {
  if (
    useOpenForms.getState() > 0 &&
    recordsIn(answer).some(({ id, gone }) => gone && book.records.get(id)?.body)
  ) {
    throw new FormInTheWay();
  }
  return answer;
}

let job: NetworkJob | undefined;

/** What the traveller must be told of a delete: a companion of each one, the owner of unseen work. */
function newsOf({ trip, erasesAt, unseenWork }: DeletedTrip): string | null {
  return standingOf(trip.id) === 'companion' ? String(erasesAt) : unseenWork;
}

function publish({ pending, progress, deletedTrips }: RecordBook): void {
  const { syncedAt, rescuedTripIds, offeredTripIds, dismissedWork } = progress;
  const refused = [...pending.values()].filter(record => record.rejection);
  const untoldDeletions = Object.values(deletedTrips)
    .filter(deleted => ![null, dismissedWork[deleted.trip.id]].includes(newsOf(deleted)))
    .map(({ trip }) => trip.id);
  const unsent = pending.size - refused.length;
  useSync.setState({ unsent, refused, syncedAt, rescuedTripIds, offeredTripIds, untoldDeletions });
}

export const attachSync: Attach = ({ book }) => {
  const engine = new SyncEngine(book, async (...call) =>
    sparingForms(book, await postSync(...call)),
  );
  let awaitsForms = false;
  const { wake, stop } = (job = startNetworkJob(async signal => {
    if (useSessionExpired.getState()) {
      return;
    }
    awaitsForms = false;
    useSync.setState({ running: true });
    try {
      await engine.run(signal);
      useSync.setState({ failure: null });
    } catch (error) {
      if (error instanceof FormInTheWay) {
        awaitsForms = true;
        return;
      }
      useSync.setState({ failure: error instanceof ApiError ? error.code : 'device' });
      throw error;
    } finally {
      publish(book);
      useSync.setState({ running: false });
    }
  }));
  publish(book);
  const unsubscribe = book.subscribe(() => {
    publish(book);
    if (useSync.getState().unsent > 0) {
      void wake();
    }
  });
  const unwatchSession = useSessionExpired.subscribe(wake);
  const unwatchForms = useOpenForms.subscribe(count => awaitsForms && count === 0 && wake());
  const stopLooking = eachMinuteInFront(() => !useSync.getState().failure && wake());
  return async () => {
    stopLooking();
    unsubscribe();
    unwatchSession();
    unwatchForms();
    await stop();
    useSync.setState(useSync.getInitialState());
  };
};

/** Syncs at once, the plan included, and gives refused records another try. */
export async function syncNow(): Promise<void> {
  const { book } = workspace();
  await book.commit(() => ({ put: useSync.getState().refused.map(asPending) }));
  await Promise.all([job?.wake(), refreshPlan()]);
}

/** Tries one sync, not for long, and tells how many changes are still only on this phone. */
export async function syncBriefly(): Promise<number> {
  const { book } = workspace();
  await Promise.race([job?.wake(), new Promise(done => setTimeout(done, BRIEF_SYNC_MS))]);
  return book.pending.size;
}

export async function acknowledgeRescue(tripId: string): Promise<void> {
  const { book } = workspace();
  await book.commit(() => ({
    put: [],
    progress: { rescuedTripIds: book.progress.rescuedTripIds.filter(id => id !== tripId) },
  }));
  publish(book);
}

/** The trip stays in Recently deleted, and its notice returns only if there is more to tell. */
export async function dismissDeletion(tripId: string): Promise<void> {
  const { book } = workspace();
  const deleted = book.deletedTrips[tripId];
  const seen = { [tripId]: deleted && newsOf(deleted) };
  await book.commit(() => ({
    put: [],
    progress: { dismissedWork: { ...book.progress.dismissedWork, ...seen } },
  }));
  publish(book);
}
