import { syncAnswerSchema, type SyncAnswer, type SyncRequest } from '@sulear/core/contract';
import { request } from '../../data/api/client';

// A full page each way, over a roadside signal.
const SYNC_TIMEOUT_MS = 60_000;

export function postSync(data: SyncRequest, signal: AbortSignal): Promise<SyncAnswer> {
  const schema = syncAnswerSchema.refine(({ results }) => results.length === data.records.length);
  return request(schema, { method: 'POST', url: '/sync', data, signal, timeout: SYNC_TIMEOUT_MS });
}
