import type { User } from '@sulear/core/contract';
import { z } from 'zod';
import { confirm } from '../../components/ui/feedback';
import { copyUserDatabase, readUserRecords } from '../../data/db/user-database';
import { i18n } from '../../i18n';
import { preference, type Preference } from '../../platform/preferences';
import { knownUserIds, markedForErasing, markForErasing } from './erase';

export type Handover = (earlierId: string, userId: string) => Promise<void>;

function emailOf(userId: string): Preference<string | null> {
  return preference(`email.${userId}`, z.string().nullable());
}

function wantsErased(count: number): Promise<boolean> {
  return confirm({
    title: i18n.t('sync.earlier.title', { count }),
    message: i18n.t('sync.earlier.message'),
    confirmLabel: i18n.t('sync.earlier.erase'),
    cancelLabel: i18n.t('sync.earlier.keep'),
    destructive: true,
    needsAnswer: true,
  });
}

async function inherit(earlierId: string, userId: string, handovers: Handover[]): Promise<void> {
  const records = await readUserRecords(earlierId);
  const trips = records.filter(({ kind, body }) => kind === 'trip' && body).length;
  // A phone whose session has ended cannot tell a lost account from one deleted on purpose.
  if (trips > 0 && !(await wantsErased(trips))) {
    for (const handOver of [copyUserDatabase, ...handovers]) {
      await handOver(earlierId, userId);
    }
  }
  await markForErasing(earlierId);
}

/**
 * A server restored from a backup has lost the accounts made since, and gives their addresses new
 * ones. The phone then holds the only copy of those trips, so they may follow the traveller.
 */
export async function inheritEarlierAccount(
  { id, email }: User,
  handovers: Handover[],
): Promise<void> {
  const others = ((await knownUserIds.read()) ?? []).filter(known => known !== id);
  const erased = await markedForErasing();
  for (const other of others.filter(known => !erased.includes(known))) {
    if (email && email === (await emailOf(other).read())) {
      await inherit(other, id, handovers);
    }
  }
  await emailOf(id).save(email);
  await knownUserIds.save([...others, id]);
}
