import {
  MAX_RECORDS_PER_PUSH,
  SYNC_PROTOCOL,
  type SyncAnswer,
  type SyncRequest,
} from '@sulear/core/contract';
import type { StoredRecord } from '@sulear/core/records';
import { ApiError } from '../api/client';
import type { RecordBook } from '../db/record-book';
import { asPending } from '../db/record-queries';
import { applyAnswer } from './apply-answer';

export type Transport = (request: SyncRequest, signal: AbortSignal) => Promise<SyncAnswer>;

/** Brings one book and the server level. All its state is in the book, so it may die at any time. */
export class SyncEngine {
  private batchSize = MAX_RECORDS_PER_PUSH;

  constructor(
    private readonly book: RecordBook,
    private readonly transport: Transport,
    private readonly now: () => number = Date.now,
  ) {}

  /** Exchanges until nothing is left to send or fetch. Runs must not overlap. */
  async run(signal: AbortSignal): Promise<void> {
    let more = true;
    while (more || this.nextBatch().length > 0) {
      const sent = this.nextBatch();
      try {
        more = await this.exchange(sent, signal);
      } catch (error) {
        await this.recover(error, sent);
        more = true;
      }
    }
  }

  private nextBatch(): StoredRecord[] {
    const batch: StoredRecord[] = [];
    for (const { syncState, rejection, ...record } of this.book.pending.values()) {
      if (!rejection && batch.push(record) === this.batchSize) {
        break;
      }
    }
    return batch;
  }

  private async exchange(records: StoredRecord[], signal: AbortSignal): Promise<boolean> {
    const { book } = this;
    const request = { protocol: SYNC_PROTOCOL, cursor: book.progress.cursor, records };
    const answer = await this.transport(request, signal);
    await book.commit(() => {
      const { put, rescuedTripIds } = applyAnswer(book.records, records, answer);
      const progress = {
        cursor: answer.cursor,
        syncedAt: answer.more ? book.progress.syncedAt : this.now(),
        rescuedTripIds: [...book.progress.rescuedTripIds, ...rescuedTripIds],
      };
      return { put, progress };
    });
    return answer.more;
  }

  private async recover(error: unknown, sent: StoredRecord[]): Promise<void> {
    const { book } = this;
    const code = error instanceof ApiError && error.code;
    if (code === 'resend_all' && book.progress.cursor) {
      await book.commit(() => ({
        put: [...book.records.values()].map(asPending),
        progress: { cursor: null },
      }));
    } else if (code === 'too_large' && sent.length > 1) {
      this.batchSize = Math.ceil(sent.length / 2);
    } else {
      throw error;
    }
  }
}
