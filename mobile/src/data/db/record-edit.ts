import type { Stamp, StoredRecord } from '@sulear/core/contract';
import type { BodyInputOf, ChildKind, RecordKind, RecordOf } from '@sulear/core/records';
import {
  addOnce,
  amendRecord,
  copyTrip,
  createRecord,
  deleteTripRecord,
  editRecord,
  geocodeRecord,
  onceId,
  setDeleted,
  stampOf,
} from '@sulear/core/sync';
import { newId } from '../../platform/ids';
import { shownRecord } from './library-index';
import { RecordDraft, type Records } from './record-draft';
import { asOwnWork, asPending, type LocalRecord } from './record-queries';

/** Another phone took the record's trip away while it was being edited here. */
export class RecordGoneError extends Error {}

/** For a change that can be made in parts: thousands in one edit would hold the screen. */
export const RECORDS_PER_EDIT = 50;

type KeyOf<K extends RecordKind> = keyof BodyInputOf<K> & string;

/** Collects the validated, stamped and pending rows of one change. */
export class RecordEdit extends RecordDraft {
  constructor(
    stored: Records,
    private readonly now: number,
  ) {
    super(stored);
  }

  /** `guesses` names the values that the traveller did not choose, which geocoding may replace. */
  create<K extends RecordKind>(kind: K, body: BodyInputOf<K>, guesses?: KeyOf<K>[]): RecordOf<K> {
    return this.save(createRecord(kind, newId(), body, this.now, guesses));
  }

  /** Adds a thing that a trip has once, whichever phones add it. See `once` in `KINDS`. */
  addOnce<K extends ChildKind>(
    kind: K,
    body: BodyInputOf<K>,
    copied?: Partial<Record<KeyOf<K>, Stamp>>,
  ): RecordOf<K> {
    return this.save(addOnce(kind, body, this.find(onceId(kind, body)!), this.now, copied));
  }

  /** Adds or replaces such a thing. Of two phones, the one that chose later has its `chosen` values kept. */
  chooseOnce<K extends ChildKind>(
    kind: K,
    body: BodyInputOf<K>,
    chosen: readonly string[],
  ): RecordOf<K> {
    const stamps: object = Object.fromEntries(chosen.map(key => [key, this.now]));
    return this.update(kind, this.addOnce(kind, body, stamps).id, body);
  }

  /** Stamps only what differs. It brings back anything but a trip that was deleted meanwhile. */
  update<K extends RecordKind>(_kind: K, id: string, change: Partial<BodyInputOf<K>>): RecordOf<K> {
    return this.save(editRecord(this.held(id), change, this.now));
  }

  /** A change that the traveller did not ask for. Any edit or delete on another phone beats it. */
  amend<K extends RecordKind>(_kind: K, id: string, change: Partial<BodyInputOf<K>>): RecordOf<K> {
    return this.save(amendRecord(this.held(id), change), asPending);
  }

  /** Fills in the values that are blank or guessed, and no others. */
  geocode(id: string, found: Record<string, unknown>): void {
    this.save(geocodeRecord(this.held(id), found), asPending);
  }

  /** The record keeps its values, and a trip its records. */
  remove(id: string): void {
    const record = this.find(id);
    if (!record || record.deleted) {
      return;
    }
    const isTrip = record.kind === 'trip';
    const records = isTrip ? this.recordsOf(id) : [];
    const deleted = isTrip
      ? deleteTripRecord(record, records, this.now)
      : setDeleted(record, true, this.now);
    for (const unwanted of [...records.filter(({ ownWork }) => ownWork), deleted]) {
      this.write({ ...asPending(unwanted), ownWork: undefined });
    }
  }

  restore(id: string): void {
    const record = this.held(id);
    if (record.deleted) {
      this.save(setDeleted(record, false, this.now));
    }
  }

  /** Copies a trip with its records of the kinds listed, each changed as given. Gives the new id. */
  duplicate(tripId: string, changes: { [K in RecordKind]?: Partial<BodyInputOf<K>> }): string {
    const kept = this.recordsOf(tripId).filter(
      ({ kind, deleted }) => !deleted && Object.hasOwn(changes, kind),
    );
    const copies = copyTrip(this.held(tripId), kept, newId());
    for (const copy of copies) {
      this.write(asOwnWork(editRecord(copy, changes[copy.kind as RecordKind]!, this.now)));
    }
    return copies[0]!.id;
  }

  /** For a value that is copied into another record. */
  stampOf<K extends RecordKind>(_kind: K, id: string, key: KeyOf<K>): Stamp {
    return stampOf(this.held(id), key);
  }

  private held(id: string): LocalRecord {
    const record = this.find(id);
    if (!record?.body) {
      throw new RecordGoneError();
    }
    return record;
  }

  private save<K extends RecordKind>(record: StoredRecord, mark = asOwnWork): RecordOf<K> {
    if (this.find(record.tripId)?.gone) {
      throw new RecordGoneError();
    }
    if (record !== this.find(record.id)) {
      this.write(mark(record));
    }
    return shownRecord(record) as RecordOf<K>;
  }
}
