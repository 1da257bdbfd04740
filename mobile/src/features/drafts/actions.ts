import type { DraftRequest } from '@sulear/core/contract';
import { ApiError } from '../../data/api/client';
import { refreshPlan, requirePlan } from '../subscription';
import { fetchDraftQuota } from './api';
import { requestDraft } from './store';

/** Opens the Paywall once the free drafts are used up. False if it was declined. */
export async function askForDraft(wish: DraftRequest, signal?: AbortSignal): Promise<boolean> {
  try {
    // Even with none left, since the last one may have been paid for and lost on its way here.
    await requestDraft(wish, signal);
    return true;
  } catch (error) {
    const isOutOfDrafts = error instanceof ApiError && error.code === 'ai_quota';
    if (!isOutOfDrafts || (await fetchDraftQuota()).period !== 'total') {
      throw error;
    }
  }
  // The server knows of no plan, so one that this phone remembers may have ended.
  await refreshPlan();
  const hasPlan = await requirePlan('drafts');
  if (hasPlan) {
    await requestDraft(wish, signal);
  }
  return hasPlan;
}
