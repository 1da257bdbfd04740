import type { Rejection, StoredRecord, SyncAnswer, SyncResult } from '@sulear/core/contract';
import {
  copyTrip,
  foldTwins,
  isOnceThing,
  isSameVersion,
  markerOf,
  mergeRecords,
  shiftRecords,
  type Shift,
} from '@sulear/core/sync';
import { newId } from '../../platform/ids';
import type { Changes, RecordBook } from '../db/record-book';
import { RecordDraft } from '../db/record-draft';
import { asOwnWork, asPending, asSynced, type LocalRecord } from '../db/record-queries';

/** Works out what one answer changes on the phone. */
class Application extends RecordDraft {
  private readonly markers = new Map<string, StoredRecord>();
  private readonly mayHaveTwins = new Set<string>();
  private readonly receivedTripIds = new Set<string>();

  constructor(private readonly book: RecordBook) {
    super(book);
  }

  shift(shift: Shift): void {
    // An offered copy is not sent yet, but has this clock's stamps too.
    const unsent = [...this.book.records.values()].filter(each => each.syncState === 'pending');
    shiftRecords(unsent, shift).forEach(record => this.write(asPending(record)));
  }

  settle(sent: LocalRecord, result: SyncResult): void {
    const isUnchanged = this.find(sent.id) === sent;
    if (result.status !== 'rejected') {
      this.receive(result.status === 'accepted' ? sent : result.record, isUnchanged);
    } else if (isUnchanged) {
      const { id, status, ...rejection } = result;
      this.write({ ...sent, rejection });
    }
  }

  /** Takes the server's version, keeping whatever this phone has that the server lacks. */
  receive(record: StoredRecord, hasAllOfOurs = false): void {
    const local = this.find(record.id);
    if (local && (local.kind !== record.kind || local.tripId !== record.tripId)) {
      // A reused id must not cost the record that has it here.
      return;
    }
    this.receivedTripIds.add(record.tripId);
    if (isOnceThing(record)) {
      this.mayHaveTwins.add(record.tripId);
    }
    if (record.kind === 'trip' && local?.rejection?.reason === 'forbidden') {
      // The account is back on a trip whose restored backup had forgotten it.
      this.retry(this.recordsOf(record.id), 'forbidden');
    }
    if (record.gone) {
      this.markers.set(record.id, record);
    } else if (local && isSameVersion(local, record)) {
      this.write(asSynced({ ...record, body: local.body, stamps: local.stamps }));
    } else if (hasAllOfOurs || local?.syncState !== 'pending') {
      this.write(asSynced(record));
    } else if (!local.gone) {
      const merged = mergeRecords(record, local);
      const { ownerId, members, inherited, erasesAt } = record;
      this.write(
        merged === record
          ? asSynced(record)
          : { ...asPending(merged), ownerId, members, inherited, erasesAt, ownWork: local.ownWork },
      );
    }
  }

  foldTwins(): void {
    for (const tripId of this.mayHaveTwins) {
      foldTwins(this.recordsOf(tripId)).forEach(record => this.write(asPending(record)));
    }
  }

  /**
   * Drops the trips that are gone. It first copies one that the account is no longer on, to offer
   * that, and an erased one that holds the traveller's unsent work.
   */
  applyMarkers(): Required<Changes> {
    if (this.markers.size > 0) {
      // An erased trip makes room in a full account.
      this.retry(
        [...this.book.pending.keys()].map(id => this.find(id)!),
        'accountFull',
      );
    }
    const { progress } = this.book;
    const copyIds = { ...progress.copyIds };
    const rescuedTripIds = [...progress.rescuedTripIds];
    const offered = new Set(progress.offeredTripIds);
    for (const [tripId, marker] of this.markers) {
      const isOffered = offered.delete(tripId) || marker.gone === 'removed';
      if (
        this.find(tripId)?.body &&
        (isOffered || this.recordsOf(tripId).some(each => each.ownWork))
      ) {
        const copyId = this.idForCopy(marker);
        if (!isOffered) {
          rescuedTripIds.push(copyId);
        } else if (!this.find(copyId)) {
          offered.add(copyId);
        }
        this.copy(tripId, (copyIds[tripId] = copyId));
      }
      this.write(asSynced(marker));
    }
    for (const tripId of this.receivedTripIds) {
      // Another phone has kept this copy, so what only this one has is sent too.
      if (offered.delete(tripId)) {
        this.recordsOf(tripId).forEach(record => this.write(record));
      }
    }
    return {
      put: [...this.written.values()],
      progress: { copyIds, rescuedTripIds, offeredTripIds: [...offered] },
    };
  }

  /** The one that all the account's phones use, unless that copy is itself gone already. */
  private idForCopy({ copyId }: StoredRecord): string {
    return copyId && !this.markers.has(copyId) && !this.find(copyId)?.gone ? copyId : newId();
  }

  private copy(tripId: string, copyId: string): void {
    const earlier = this.recordsOf(copyId);
    const copies = copyTrip(this.find(tripId)!, this.recordsOf(tripId), copyId);
    copies.forEach(copy => this.write(asOwnWork(copy)));
    for (const record of earlier) {
      if (record.syncState === 'pending') {
        this.write(asOwnWork(mergeRecords(record, this.find(record.id)!)));
      } else {
        this.receive(record);
      }
    }
  }

  private retry(records: LocalRecord[], reason: Rejection['reason']): void {
    records
      .filter(record => record.rejection?.reason === reason)
      .forEach(record => this.write(asPending(record)));
  }
}

/** The server's versions in an answer, merged or pulled. */
export function recordsIn({ results, records }: SyncAnswer): StoredRecord[] {
  return [...results.flatMap(result => ('record' in result ? result.record : [])), ...records];
}

/** With a `shift`, the clock was wrong, and the server took nothing of what was sent. */
export function applyAnswer(
  book: RecordBook,
  sent: LocalRecord[],
  answer: SyncAnswer,
  shift: Shift | undefined,
): Required<Changes> {
  const application = new Application(book);
  if (shift) {
    application.shift(shift);
  } else {
    sent.forEach((record, index) => application.settle(record, answer.results[index]!));
  }
  answer.records.forEach(record => application.receive(record));
  application.foldTwins();
  const { put, progress } = application.applyMarkers();
  return { put, progress: { ...progress, cursor: answer.cursor } };
}

/** Does what the server's marker would, for a trip that the account is no longer on. */
export function applyRemoval(book: RecordBook, tripId: string, copyId: string | null): Changes {
  const application = new Application(book);
  application.receive(markerOf(tripId, 'removed', copyId));
  return application.applyMarkers();
}

/** A copy that is kept is sent from now on. One that is not never left this phone. */
export function settleOffer(book: RecordBook, copyId: string, keep: boolean): Changes {
  const { offeredTripIds } = book.progress;
  return offeredTripIds.includes(copyId)
    ? {
        put: keep ? book.recordsOf(copyId) : [asSynced(markerOf(copyId, 'removed'))],
        progress: { offeredTripIds: offeredTripIds.filter(id => id !== copyId) },
      }
    : { put: [] };
}
