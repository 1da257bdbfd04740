import type { Rejection, SyncAnswer, SyncResult } from '@sulear/core/contract';
import type { StoredRecord } from '@sulear/core/records';
import { isDeletedTrip } from '@sulear/core/sync';
import { asPending, type LocalRecord } from '../db/record-queries';
import { rescueTrip } from './rescue-trip';

type Records = ReadonlyMap<string, LocalRecord>;

/** Works out what one answer changes on the phone. Only the server compares two versions' times. */
class Application {
  readonly written = new Map<string, LocalRecord>();
  readonly tombstones = new Map<string, StoredRecord>();

  constructor(private readonly stored: Records) {}

  settle(sent: StoredRecord, result: SyncResult): void {
    const local = this.stored.get(sent.id);
    if (result.status === 'superseded' && isDeletedTrip(result.record)) {
      this.tombstones.set(result.record.id, result.record);
    } else if (local?.updatedAt !== sent.updatedAt) {
      // Edited while it travelled, so it is still to be sent.
    } else if (result.status === 'rejected') {
      this.written.set(local.id, { ...local, rejection: reasonOf(result) });
    } else {
      this.take(result.status === 'accepted' ? local : result.record);
    }
  }

  pull(record: StoredRecord): void {
    const local = this.find(record.id);
    if (isDeletedTrip(record)) {
      this.tombstones.set(record.id, record);
    } else if (
      local?.syncState !== 'pending' &&
      // This phone's own change comes back too, and would only redraw the screen.
      local?.updatedAt !== record.updatedAt &&
      !this.find(record.tripId)?.deleted
    ) {
      this.take(record);
    }
  }

  /** Applies the trips' tombstones, and gives the copies of those with later, unsent changes. */
  buryTrips(): LocalRecord[] {
    if (this.tombstones.size === 0) {
      return [];
    }
    const records = [...new Map([...this.stored, ...this.written]).values()];
    const changedSince = records.filter(
      ({ syncState, tripId, updatedAt }) =>
        syncState === 'pending' &&
        updatedAt > (this.tombstones.get(tripId)?.updatedAt ?? Infinity) &&
        this.find(tripId)?.body,
    );
    const copies = [...new Set(changedSince.map(record => record.tripId))].flatMap(tripId =>
      rescueTrip(records.filter(record => record.tripId === tripId)),
    );
    // A deleted trip makes room in a full account.
    records
      .filter(record => record.rejection?.reason === 'accountFull')
      .forEach(record => this.written.set(record.id, asPending(record)));
    this.tombstones.forEach(tombstone => this.take(tombstone));
    return copies;
  }

  private find(id: string): LocalRecord | undefined {
    return this.written.get(id) ?? this.stored.get(id);
  }

  private take(record: StoredRecord): void {
    this.written.set(record.id, { ...record, syncState: 'synced', rejection: null });
  }
}

function reasonOf({ id, status, ...reason }: Rejection): LocalRecord['rejection'] {
  return reason;
}

export function applyAnswer(
  stored: Records,
  sent: StoredRecord[],
  answer: Pick<SyncAnswer, 'results' | 'records'>,
): { put: LocalRecord[]; rescuedTripIds: string[] } {
  const application = new Application(stored);
  sent.forEach((record, index) => application.settle(record, answer.results[index]!));
  answer.records.forEach(record => application.pull(record));
  const copies = application.buryTrips();
  return {
    put: [...application.written.values(), ...copies],
    rescuedTripIds: copies.filter(copy => copy.kind === 'trip').map(trip => trip.id),
  };
}
