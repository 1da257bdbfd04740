import { matchesSchema, type MatchRequest, type NameMatch } from '@sulear/core/contract';
import { request } from '../../data/api/client';

/** Saved places show meanwhile, so a long plan can afford to wait its turn. */
const TIMEOUT_MS = 30_000;

export function fetchMatches(data: MatchRequest, signal: AbortSignal): Promise<NameMatch[][]> {
  return request(matchesSchema.length(data.stops.length), {
    method: 'POST',
    url: '/places/match',
    data,
    signal,
    timeout: TIMEOUT_MS,
  });
}
