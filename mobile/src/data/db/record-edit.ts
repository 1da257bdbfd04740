import {
  bodySchemas,
  type BodyInputOf,
  type BodyOf,
  type RecordKind,
  type RecordOf,
} from '@sulear/core/records';
import { newId } from '../../platform/ids';
import { asPending, type LocalRecord } from './record-queries';

/** The record, or its trip, was deleted on another phone while it was being edited here. */
export class RecordGoneError extends Error {}

/** Collects the validated, stamped and pending rows of one change. */
export class RecordEdit {
  readonly written = new Map<string, LocalRecord>();

  constructor(
    private readonly stored: ReadonlyMap<string, LocalRecord>,
    private readonly now: number,
  ) {}

  create<K extends RecordKind>(kind: K, body: BodyInputOf<K>): RecordOf<K> {
    return this.put(kind, newId(), body);
  }

  update<K extends RecordKind>(kind: K, id: string, change: Partial<BodyInputOf<K>>): RecordOf<K> {
    const body = this.find(id)?.body;
    if (!body) {
      throw new RecordGoneError();
    }
    return this.put(kind, id, { ...body, ...change } as BodyInputOf<K>);
  }

  /** Writes the whole body, which also brings a deleted child back. */
  put<K extends RecordKind>(kind: K, id: string, input: BodyInputOf<K>): RecordOf<K> {
    const body = bodySchemas[kind].parse(input);
    const tripId = 'tripId' in body ? body.tripId : id;
    if (this.find(tripId)?.deleted) {
      throw new RecordGoneError();
    }
    const updatedAt = this.write({ id, kind, tripId, body });
    return { ...(body as BodyOf<K>), id, updatedAt };
  }

  remove(id: string): void {
    const record = this.find(id);
    if (record?.body) {
      this.write({ ...record, body: null });
    }
  }

  private find(id: string): LocalRecord | undefined {
    return this.written.get(id) ?? this.stored.get(id);
  }

  private write(record: Pick<LocalRecord, 'id' | 'kind' | 'tripId' | 'body'>): number {
    // With a clock that runs behind, an edit must still beat the version that it was made on.
    const updatedAt = Math.max(this.now, (this.find(record.id)?.updatedAt ?? 0) + 1);
    this.written.set(record.id, asPending({ ...record, updatedAt, deleted: record.body === null }));
    return updatedAt;
  }
}
