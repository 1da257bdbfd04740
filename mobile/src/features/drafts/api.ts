import {
  draftAnswerSchema,
  draftQuotaSchema,
  type DraftAnswer,
  type DraftQuota,
  type DraftRequest,
} from '@sulear/core/contract';
import { request } from '../../data/api/client';

// A self-hosted model may need two slow tries.
const DRAFT_TIMEOUT_MS = 300_000;

export function fetchDraft(data: DraftRequest, signal?: AbortSignal): Promise<DraftAnswer> {
  return request(draftAnswerSchema, {
    method: 'POST',
    url: '/ai/draft',
    data,
    signal,
    timeout: DRAFT_TIMEOUT_MS,
  });
}

export function fetchDraftQuota(): Promise<DraftQuota> {
  return request(draftQuotaSchema, { url: '/ai/quota' });
}
