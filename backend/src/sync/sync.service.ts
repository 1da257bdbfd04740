import { randomUUID } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import {
  MAX_RECORDS_PER_PULL,
  MAX_RECORDS_PER_PUSH,
  SYNC_PROTOCOL,
  type Rejection,
  type SyncAnswer,
  type SyncRequest,
  type SyncResult,
} from '@sulear/core/contract';
import type { StoredRecord } from '@sulear/core/records';
import { checkRecord, mergePush } from '@sulear/core/sync';
import { accountDeleted } from '../account/account-deleted.ts';
import { Database, type Sql } from '../database/database.ts';
import { Refusal } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { readCursor, writeCursor, type Cursor } from './cursor.ts';
import { RecordsRepository, type Counters } from './records.repository.ts';
import { StreamsRepository } from './streams.repository.ts';

/** A transaction that holds one user's lock. */
interface Locked {
  sql: Sql;
  userId: string;
  counters: Counters;
}

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly records: RecordsRepository,
    private readonly streams: StreamsRepository,
    @Inject(SETTINGS) private readonly settings: Settings,
  ) {}

  async exchange(userId: string, request: SyncRequest): Promise<SyncAnswer> {
    if (request.protocol !== SYNC_PROTOCOL) {
      throw new Refusal('update_required', `This server speaks sync protocol ${SYNC_PROTOCOL}.`);
    }
    if (request.records.length > MAX_RECORDS_PER_PUSH) {
      throw new Refusal('too_large', `Send at most ${MAX_RECORDS_PER_PUSH} records at a time.`);
    }
    const pushed = request.records.map(checkRecord);
    return this.database.transaction(async sql => {
      const counters = await this.records.lockCounters(sql, userId);
      if (!counters) {
        throw accountDeleted();
      }
      const locked = { sql, userId, counters };
      const cursor = await this.countExchange(locked, request.cursor);
      const results = await this.push(locked, pushed);
      return { results, ...(await this.pull(locked, cursor)) };
    });
  }

  private async countExchange(
    { sql, userId, counters }: Locked,
    sent: string | null,
  ): Promise<Cursor> {
    if (!sent) {
      const streamId = randomUUID();
      await this.streams.open(sql, userId, streamId);
      return { streamId, exchanges: 1, revision: 0 };
    }
    const cursor = readCursor(sent);
    if (cursor && cursor.revision <= counters.revision) {
      const exchanges = await this.streams.advance(sql, userId, cursor.streamId, cursor.exchanges);
      if (exchanges) {
        return { ...cursor, exchanges };
      }
    }
    throw new Refusal('resend_all', 'Drop this cursor and send every record again.');
  }

  private async push(
    { sql, userId, counters }: Locked,
    pushed: (StoredRecord | Rejection)[],
  ): Promise<SyncResult[]> {
    const ids = new Set(pushed.flatMap(sent => ('status' in sent ? [] : [sent.id, sent.tripId])));
    const stored = ids.size > 0 ? await this.records.find(sql, userId, [...ids]) : [];
    const room = this.settings.MAX_RECORDS_PER_ACCOUNT - counters.recordCount;
    const { results, writes, added, deletedTripIds } = mergePush(pushed, stored, room);
    if (writes.length > 0) {
      await this.records.put(sql, userId, writes, counters.revision);
      const erased =
        deletedTripIds.length > 0
          ? await this.records.eraseChildren(sql, userId, deletedTripIds)
          : 0;
      await this.records.saveCounters(sql, userId, {
        revision: counters.revision + writes.length,
        recordCount: counters.recordCount + added - erased,
      });
    }
    return results;
  }

  private async pull(
    { sql, userId }: Locked,
    cursor: Cursor,
  ): Promise<Omit<SyncAnswer, 'results'>> {
    const rows = await this.records.listAfter(
      sql,
      userId,
      cursor.revision,
      MAX_RECORDS_PER_PULL + 1,
    );
    const page = rows.slice(0, MAX_RECORDS_PER_PULL);
    return {
      records: page.map(({ revision, ...record }) => record),
      cursor: writeCursor({ ...cursor, revision: page.at(-1)?.revision ?? cursor.revision }),
      more: rows.length > page.length,
    };
  }
}
