import { z } from 'zod';
import { create } from 'zustand';
import { preference, type Preference } from '../../platform/preferences';

export const useSessionExpired = create<boolean>(() => false);

function saved(userId: string): Preference<boolean> {
  return preference(`expired.${userId}`, z.boolean());
}

export async function hasExpired(userId: string): Promise<boolean> {
  return (await saved(userId).read()) ?? false;
}

export async function setExpired(userId: string, expired: boolean): Promise<void> {
  useSessionExpired.setState(expired, true);
  await saved(userId).save(expired);
}
