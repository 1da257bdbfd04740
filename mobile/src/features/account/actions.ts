import type { AccountChange } from '@sulear/core/contract';
import { useQuery } from '@tanstack/react-query';
import { workspace } from '../../data/workspace';
import { changeAccount, fetchAccount, removeAccount } from './api';
import { eraseAccount, updateUser } from './session';
import { isSignedIn } from './store';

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
