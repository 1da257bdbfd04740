import type { AccountChange, Entitlement } from '@sulear/core/contract';
import { workspace } from '../../data/workspace';
import { changeAccount, fetchAccount, removeAccount } from './api';
import { eraseAccount, updateUser } from './session';
import { isSignedIn, useSession } from './store';

/** Picks up a name that was changed on another phone, and gives the server's word on the plan. */
export async function refreshAccount(): Promise<Entitlement> {
  const before = useSession.getState().user;
  const { user, entitlement } = await fetchAccount();
  // A slow answer must not undo a renaming that was made while it was on its way.
  if (!before || before === useSession.getState().user) {
    await updateUser(user);
  }
  return entitlement;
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
