import {
  MAX_RECORDS_PER_PUSH,
  SYNC_PROTOCOL,
  type SyncAnswer,
  type SyncRequest,
} from '@sulear/core/contract';
import { afterHearing, correctClock, DELETED, isClockWrong, tick } from '@sulear/core/sync';
import { ApiError } from '../api/client';
import type { RecordBook } from '../db/record-book';
import { asOwnWork, asPending, type LocalRecord } from '../db/record-queries';
import { applyAnswer, recordsIn } from './apply-answer';

export type Transport = (request: SyncRequest, signal: AbortSignal) => Promise<SyncAnswer>;

/** More in a row means that the copies of the server disagree about the time. */
const MAX_CLOCK_CORRECTIONS = 3;
/** A signal too weak to carry a full batch in time would otherwise never carry anything. */
const BATCH_AFTER_TIMEOUT = 20;

/** A backup can hold a delete that was undone since, and erase the trip before it hears of that. */
function toResend(record: LocalRecord): LocalRecord {
  const wasRestored = record.kind === 'trip' && !record.deleted && record.stamps?.[DELETED];
  return wasRestored ? asOwnWork(record) : asPending(record);
}

/** Brings one book and the server level. All its state is in the book, so it may die at any time. */
export class SyncEngine {
  private batchSize = MAX_RECORDS_PER_PUSH;

  constructor(
    private readonly book: RecordBook,
    private readonly transport: Transport,
  ) {}

  /** Exchanges until nothing is left to send or fetch. Runs must not overlap. */
  async run(signal: AbortSignal): Promise<void> {
    let more = true;
    let corrections = 0;
    while (more || this.nextBatch().length > 0) {
      const sent = this.nextBatch();
      try {
        const outcome = await this.exchange(sent, signal);
        more = outcome.more;
        corrections = outcome.wrongClock ? corrections + 1 : 0;
      } catch (error) {
        await this.recover(error, sent);
        more = true;
      }
      if (corrections > MAX_CLOCK_CORRECTIONS) {
        throw new ApiError('unavailable');
      }
    }
    this.batchSize = MAX_RECORDS_PER_PUSH;
  }

  private nextBatch(): LocalRecord[] {
    const { pending, progress } = this.book;
    const batch: LocalRecord[] = [];
    // No stamp leaves the phone until the server's time has been heard once.
    for (const record of progress.clock.checkedAt === null ? [] : pending.values()) {
      if (!record.rejection && batch.push(record) === this.batchSize) {
        break;
      }
    }
    return batch;
  }

  private async exchange(
    sent: LocalRecord[],
    signal: AbortSignal,
  ): Promise<{ more: boolean; wrongClock: boolean }> {
    const { book } = this;
    const records = sent.map(({ syncState, rejection, ownWork, members, ...record }) => ({
      ...record,
      ownerId: book.records.get(record.tripId)?.ownerId,
    }));
    const leftAt = book.deviceTime();
    const sentAt = tick(book.progress.clock, leftAt).latest;
    const request = { protocol: SYNC_PROTOCOL, cursor: book.progress.cursor, sentAt, records };
    const answer = await this.transport(request, signal);
    const { more, serverTime } = answer;
    await book.commit(() => {
      const backAt = book.deviceTime();
      const { clock, shift } = correctClock(book.progress.clock, {
        leftAt,
        backAt,
        sentAt,
        serverTime,
      });
      const { put, progress } = applyAnswer(book, sent, answer, shift);
      return {
        put,
        progress: {
          ...progress,
          clock: afterHearing(clock, recordsIn(answer), serverTime),
          syncedAt: more ? book.progress.syncedAt : backAt,
        },
      };
    });
    return { more, wrongClock: isClockWrong(sentAt, serverTime) };
  }

  private async recover(error: unknown, sent: LocalRecord[]): Promise<void> {
    const { book } = this;
    const code = error instanceof ApiError && error.code;
    if (code === 'timeout') {
      this.batchSize = Math.min(this.batchSize, BATCH_AFTER_TIMEOUT);
    }
    if (code === 'resend_all' && book.progress.cursor) {
      await book.commit(() => ({
        put: [...book.records.values()].filter(({ gone }) => gone !== 'removed').map(toResend),
        progress: { cursor: null },
      }));
    } else if (code === 'too_large' && sent.length > 1) {
      this.batchSize = Math.ceil(sent.length / 2);
    } else {
      throw error;
    }
  }
}
