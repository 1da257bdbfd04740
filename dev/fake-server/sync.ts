import {
  MAX_RECORDS_PER_PULL,
  SYNC_PROTOCOL,
  syncRequestSchema,
  type StoredRecord,
  type SyncAnswer,
  type SyncResult,
} from '@sulear/core/contract';
import { checkPush, markerOf, mergePush } from '@sulear/core/sync';
import type { FastifyInstance } from 'fastify';
import type { AccountOf } from './accounts.ts';
import { refuse } from './refusals.ts';

/** The latest version of each record, by id. Of an erased trip there is only the marker. */
function current(log: StoredRecord[]): Map<string, StoredRecord> {
  const markers = new Map(log.filter(({ gone }) => gone).map(marker => [marker.id, marker]));
  const kept = log.map(record => markers.get(record.tripId) ?? record);
  return new Map(kept.map(record => [record.id, record]));
}

export function serveSync(server: FastifyInstance, accountOf: AccountOf): void {
  server.post('/sync', { bodyLimit: 4_000_000 }, (request): SyncAnswer => {
    const { log, user } = accountOf(request);
    const sent = syncRequestSchema.parse(request.body);
    if (sent.protocol !== SYNC_PROTOCOL) {
      refuse('update_required');
    }
    const now = Date.now();
    const from = Number(sent.cursor) <= log.length ? Number(sent.cursor) : refuse('resend_all');
    const stored = current(log);
    const pushed = checkPush(sent, now).map((record): StoredRecord | SyncResult => {
      const trip = 'tripId' in record && stored.get(record.tripId);
      return trip && trip.gone ? { id: record.id!, status: 'superseded', record: trip } : record;
    });
    const { results, writes } = mergePush(pushed, {
      now,
      stored: [...stored.values()],
      takeRoom: () => true,
    });
    log.push(
      ...writes.map(record => ({
        ...record,
        ownerId: record.kind === 'trip' ? user.id : undefined,
      })),
    );
    const to = Math.min(from + MAX_RECORDS_PER_PULL, log.length);
    const kept = current(log);
    const records = log.slice(from, to).filter(record => kept.get(record.id) === record);
    return { results, records, cursor: String(to), more: to < log.length, serverTime: now };
  });

  server.delete<{ Params: { id: string } }>('/trips/:id', (request, reply) => {
    const { log } = accountOf(request);
    const { id } = request.params;
    log.push(current(log).get(id)?.erasesAt ? markerOf(id, 'erased') : refuse('not_found'));
    return reply.code(204).send();
  });
}
