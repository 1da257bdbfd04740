import type { User } from '@sulear/core/contract';
import { z } from 'zod';
import { create } from 'zustand';
import { copyUserRecords } from '../db/user-database';
import { preference, type Preference } from '../platform/preferences';
import { markForErasing } from './erase';

export const useSessionExpired = create<boolean>(() => false);

const lastExpiredId = preference('expired', z.string());

function expiredEmail(userId: string): Preference<string | null> {
  return preference(`expired.${userId}`, z.string().nullable());
}

export async function markExpired(user: User): Promise<void> {
  useSessionExpired.setState(true, true);
  await expiredEmail(user.id).save(user.email);
  await lastExpiredId.save(user.id);
}

export async function resumeExpiry(user: User): Promise<void> {
  useSessionExpired.setState((await lastExpiredId.read()) === user.id, true);
}

/**
 * A server restored from a backup has lost the accounts made since, and gives their addresses new
 * ones. The phone then holds the only copy of those trips, so they follow the traveller.
 */
export async function endExpiry(user: User): Promise<void> {
  useSessionExpired.setState(false, true);
  const expiredId = await lastExpiredId.read();
  if (!expiredId || !user.email || user.email !== (await expiredEmail(expiredId).read())) {
    return;
  }
  if (expiredId !== user.id) {
    await copyUserRecords(expiredId, user.id);
    await markForErasing(expiredId);
  }
  await lastExpiredId.forget();
}
