import type { StoredRecord, SyncAnswer, SyncResult } from '@sulear/core/contract';
import {
  copyTrip,
  foldTwins,
  isOnceThing,
  isSameVersion,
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
  /** By the id of the trip that is gone. */
  readonly copyIds: Record<string, string> = {};
  private readonly markers = new Map<string, StoredRecord>();
  private readonly mayHaveTwins = new Set<string>();

  constructor(private readonly book: RecordBook) {
    super(book);
  }

  shift(shift: Shift): void {
    shiftRecords([...this.book.pending.values()], shift).forEach(record =>
      this.write(asPending(record)),
    );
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
      // Another member of a trip has reused an id, which must not cost the record that has it here.
      return;
    }
    if (isOnceThing(record)) {
      this.mayHaveTwins.add(record.tripId);
    }
    if (record.gone) {
      this.markers.set(record.id, record);
    } else if (local && isSameVersion(local, record)) {
      this.write(asSynced({ ...record, body: local.body, stamps: local.stamps }));
    } else if (hasAllOfOurs || local?.syncState !== 'pending') {
      this.write(asSynced(record));
    } else if (!local.gone) {
      const merged = mergeRecords(record, local);
      const { ownerId, erasesAt } = record;
      this.write(
        merged === record
          ? asSynced(record)
          : { ...asPending(merged), ownerId, erasesAt, ownWork: local.ownWork },
      );
    }
  }

  foldTwins(): void {
    for (const tripId of this.mayHaveTwins) {
      foldTwins(this.recordsOf(tripId)).forEach(record => this.write(asPending(record)));
    }
  }

  /** Drops the trips that are gone, but first copies those that hold the traveller's unsent work. */
  applyMarkers(): void {
    if (this.markers.size > 0) {
      // An erased trip makes room in a full account.
      [...this.book.pending.keys()]
        .map(id => this.find(id)!)
        .filter(record => record.rejection?.reason === 'accountFull')
        .forEach(record => this.write(asPending(record)));
    }
    for (const [tripId, marker] of this.markers) {
      const trip = this.find(tripId);
      const records = this.recordsOf(tripId);
      if (trip?.body && records.some(record => record.ownWork)) {
        const copies = copyTrip(trip, records, newId);
        copies.forEach(copy => this.write(asOwnWork(copy)));
        this.copyIds[tripId] = copies[0]!.tripId;
      }
      this.write(asSynced(marker));
    }
  }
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
  application.applyMarkers();
  const { copyIds, written } = application;
  return {
    put: [...written.values()],
    progress: {
      cursor: answer.cursor,
      copyIds: { ...book.progress.copyIds, ...copyIds },
      rescuedTripIds: [...book.progress.rescuedTripIds, ...Object.values(copyIds)],
    },
  };
}
