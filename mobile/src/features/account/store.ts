import type { User } from '@sulear/core/contract';
import { z } from 'zod';
import { create } from 'zustand';
import { preference, type Preference } from '../../platform/preferences';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn' | 'unreadable';
  user: User | null;
}

export const useSession = create<SessionState>(() => ({ status: 'starting', user: null }));

export function isSignedIn(userId: string): boolean {
  return useSession.getState().user?.id === userId;
}

export const useSessionExpired = create<boolean>(() => false);

function savedExpiry(userId: string): Preference<boolean> {
  return preference(`expired.${userId}`, z.boolean());
}

export async function hasExpired(userId: string): Promise<boolean> {
  return (await savedExpiry(userId).read()) ?? false;
}

export async function setExpired(userId: string, expired: boolean): Promise<void> {
  useSessionExpired.setState(expired, true);
  await savedExpiry(userId).save(expired);
}
