import type { LocalRecord } from './record-queries';

export interface Records {
  /** Deleted ones, markers and unknown kinds included. */
  readonly records: ReadonlyMap<string, LocalRecord>;
  /** All of one trip's, its own included. */
  recordsOf(tripId: string): LocalRecord[];
}

/** A change to the book while it is planned. It reads as if it were already made. */
export class RecordDraft {
  readonly written = new Map<string, LocalRecord>();

  constructor(private readonly stored: Records) {}

  protected write(record: LocalRecord): void {
    this.written.set(record.id, record);
  }

  protected find(id: string): LocalRecord | undefined {
    return this.written.get(id) ?? this.stored.records.get(id);
  }

  protected recordsOf(tripId: string): LocalRecord[] {
    return [
      ...this.stored.recordsOf(tripId).filter(({ id }) => !this.written.has(id)),
      ...[...this.written.values()].filter(record => record.tripId === tripId),
    ];
  }
}
