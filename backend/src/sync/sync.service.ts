import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  MAX_RECORDS_PER_PUSH,
  SYNC_PROTOCOL,
  type SyncAnswer,
  type SyncRequest,
} from '@sulear/core/contract';
import { checkPush } from '@sulear/core/sync';
import { accountDeleted } from '../account/account-deleted.ts';
import { Database, type Sql } from '../database/database.ts';
import { Refusal } from '../http/refusal.ts';
import { MembersRepository } from '../trips/members.repository.ts';
import { readCursor, writeCursor, type Cursor } from './cursor.ts';
import { PullService, type Pull } from './pull.service.ts';
import { isRecord, PushService, tripIdsOf } from './push.service.ts';
import { StreamsRepository } from './streams.repository.ts';

@Injectable()
export class SyncService {
  constructor(
    private readonly database: Database,
    private readonly members: MembersRepository,
    private readonly streams: StreamsRepository,
    private readonly pushes: PushService,
    private readonly pulls: PullService,
  ) {}

  async exchange(userId: string, request: SyncRequest, now: number): Promise<SyncAnswer> {
    if (request.protocol !== SYNC_PROTOCOL) {
      throw new Refusal('update_required', `This server speaks sync protocol ${SYNC_PROTOCOL}.`);
    }
    if (request.records.length > MAX_RECORDS_PER_PUSH) {
      throw new Refusal('too_large', `Send at most ${MAX_RECORDS_PER_PUSH} records at a time.`);
    }
    const pushed = checkPush(request, now);
    return this.database.transaction(async sql => {
      const accounts = await this.members.lock(sql, [userId], tripIdsOf(pushed.filter(isRecord)));
      const before = accounts.get(userId)?.revision;
      if (before === undefined) {
        throw accountDeleted();
      }
      const { streamId, exchanges, ...from } = await this.countExchange(
        sql,
        userId,
        request.cursor,
        before,
      );
      const {
        results,
        writes,
        revision = before,
      } = pushed.length > 0
        ? await this.pushes.push({ sql, userId, accounts }, pushed, now)
        : { results: [], writes: [] };

      // The results tell a phone that was up to date all there is, except what the server adds to a trip.
      const knowsAll =
        request.cursor && from.revision === before && !writes.some(({ kind }) => kind === 'trip');
      const { records, position }: Pull = knowsAll
        ? { records: [], position: { revision } }
        : await this.pulls.pull(sql, userId, from, revision);
      const cursor = writeCursor({ streamId, exchanges, ...position });
      return { results, records, cursor, more: position.revision < revision, serverTime: now };
    });
  }

  private async countExchange(
    sql: Sql,
    userId: string,
    sent: string | null,
    latest: number,
  ): Promise<Cursor> {
    if (!sent) {
      const streamId = randomUUID();
      await this.streams.open(sql, userId, streamId);
      return { streamId, exchanges: 1, revision: 0 };
    }
    const cursor = readCursor(sent);
    if (cursor && Math.max(cursor.revision, cursor.paging?.upTo ?? 0) <= latest) {
      const exchanges = await this.streams.advance(sql, userId, cursor.streamId, cursor.exchanges);
      if (exchanges) {
        return { ...cursor, exchanges };
      }
    }
    throw new Refusal('resend_all', 'Drop this cursor and send every record again.');
  }
}
