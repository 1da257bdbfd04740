import {
  MAX_RECORDS_PER_PULL,
  SYNC_PROTOCOL,
  syncRequestSchema,
  type SyncAnswer,
} from '@sulear/core/contract';
import type { StoredRecord } from '@sulear/core/records';
import { checkRecord, mergePush } from '@sulear/core/sync';
import type { FastifyInstance } from 'fastify';
import type { AccountOf } from './accounts.ts';
import { refuse } from './refusals.ts';

function current(log: StoredRecord[]): StoredRecord[] {
  const latest = new Map(log.map(record => [record.id, record]));
  return [...latest.values()].filter(
    ({ kind, tripId }) => kind === 'trip' || !latest.get(tripId)?.deleted,
  );
}

export function serveSync(server: FastifyInstance, accountOf: AccountOf): void {
  server.post('/sync', { bodyLimit: 4_000_000 }, (request): SyncAnswer => {
    const { log } = accountOf(request);
    const { protocol, cursor, records } = syncRequestSchema.parse(request.body);
    if (protocol !== SYNC_PROTOCOL) {
      refuse('update_required');
    }
    const from = Number(cursor) <= log.length ? Number(cursor) : refuse('resend_all');
    const { results, writes } = mergePush(records.map(checkRecord), current(log), Infinity);
    log.push(...writes);
    const to = Math.min(from + MAX_RECORDS_PER_PULL, log.length);
    const kept = new Set(current(log));
    const page = log.slice(from, to).filter(record => kept.has(record));
    return { results, records: page, cursor: String(to), more: to < log.length };
  });
}
