import { uniq } from 'es-toolkit/array/uniq';
import { z } from 'zod';
import { eraseUserDatabase } from '../../data/db/user-database';
import { forgetPreferencesOf, preference } from '../../platform/preferences';

export type Eraser = (userId: string) => Promise<void>;

/** The accounts that have a file on this phone. */
export const knownUserIds = preference('userIds', z.array(z.string()));
const marked = preference('erasing', z.array(z.string()));

export async function markedForErasing(): Promise<string[]> {
  return (await marked.read()) ?? [];
}

/** From here on the erase will happen, even if the app is quit halfway. */
export async function markForErasing(userId: string): Promise<void> {
  await marked.save(uniq([...(await markedForErasing()), userId]));
}

export async function finishErasing(erasers: Eraser[]): Promise<void> {
  for (const userId of await markedForErasing()) {
    for (const erase of [...erasers, eraseUserDatabase, forgetPreferencesOf]) {
      await erase(userId);
    }
    await knownUserIds.save(((await knownUserIds.read()) ?? []).filter(id => id !== userId));
  }
  await marked.forget();
}
