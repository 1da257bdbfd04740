import { localDay } from '@sulear/core/calendar';
import type { AccountChange } from '@sulear/core/contract';
import { useQuery } from '@tanstack/react-query';
import { ApiError } from '../../data/api/client';
import { useLibrary } from '../../data/library';
import { workspace } from '../../data/workspace';
import { shareFile } from '../../platform/share-file';
import { activeEntitlement, useSubscription } from '../subscription/store';
import { changeAccount, fetchAccount, fetchOwnWriting, removeAccount } from './api';
import { eraseAccount, updateUser } from './session';
import { isSignedIn, useSession } from './store';

/** Picks up a name that was changed on another phone. */
export function useAccountRefresh(): void {
  useQuery({
    queryKey: ['account'],
    queryFn: async () => {
      const account = await fetchAccount();
      await updateUser(account.user);
      return account;
    },
  });
}

export async function renameAccount(change: AccountChange): Promise<void> {
  await updateUser((await changeAccount(change)).user);
}

export async function deleteAccount(): Promise<void> {
  const { userId } = workspace();
  try {
    await removeAccount();
  } catch (error) {
    // A job's request can hear of the deletion first, and the erase then takes the token away.
    if (isSignedIn(userId)) {
      throw error;
    }
  }
  await eraseAccount(userId);
}

/** Tells whether the file has everything: with no signal it lacks what only the server holds. */
export async function exportData(): Promise<boolean> {
  const community = await fetchOwnWriting().catch(error =>
    error instanceof ApiError ? null : Promise.reject(error),
  );
  const data = {
    exportedAt: new Date().toISOString(),
    account: useSession.getState().user,
    plan: activeEntitlement(useSubscription.getState()) ?? null,
    trips: Object.values(useLibrary.getState()).map(({ trip, ...lists }) => ({
      ...trip,
      ...lists,
    })),
    community,
  };
  await shareFile({
    name: `sulear-${localDay()}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(data, null, 2),
  });
  return community !== null;
}
