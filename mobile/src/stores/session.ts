import { userSchema, type User } from '@sulear/core/contract';
import { create } from 'zustand';
import { createSession } from '../api/account';
import { setApiToken } from '../api/client';
import { forgetToken, readToken, saveToken } from '../platform/keychain';
import { preference } from '../platform/preferences';
import { USER_STORES } from './user-stores';
import { closeWorkspace, openWorkspace } from './workspace';

export { requestCode } from '../api/account';

interface SessionState {
  status: 'starting' | 'signedOut' | 'signedIn' | 'unreadable';
  user: User | null;
}

export const useSession = create<SessionState>(() => ({ status: 'starting', user: null }));

const savedUser = preference('user', userSchema);

async function enter(user: User, token: string): Promise<void> {
  // The last account's jobs must end before a request can carry the new token.
  await closeWorkspace();
  setApiToken(token);
  await openWorkspace(user.id, USER_STORES);
  useSession.setState({ status: 'signedIn', user });
}

/** Opens the last user's trips without asking the server, which may be weeks away. */
export async function resumeSession(): Promise<void> {
  try {
    const [user, token] = await Promise.all([savedUser.read(), readToken()]);
    if (user && token) {
      await enter(user, token);
    } else {
      // On iOS a token outlives the app that saved it.
      await forgetToken();
      useSession.setState({ status: 'signedOut' });
    }
  } catch (error) {
    console.error(error);
    useSession.setState({ status: 'unreadable' });
  }
}

export async function signIn(email: string, code: string, signal: AbortSignal): Promise<void> {
  const { user, token } = await createSession(email, code, signal);
  // In this order, a force-quit can never pair one account's trips with another's token.
  await savedUser.forget();
  await saveToken(token);
  await savedUser.save(user);
  await enter(user, token);
}
