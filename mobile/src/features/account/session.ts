import { userSchema, type User } from '@sulear/core/contract';
import { isSameValue } from '@sulear/core/records';
import pLimit from 'p-limit';
import { showToast } from '../../components/ui/feedback';
import { setApiToken, watchApi } from '../../data/api/client';
import { closeWorkspace, openWorkspace, type Attach } from '../../data/workspace';
import { i18n } from '../../i18n';
import { reportError } from '../../platform/crash-reports';
import { forgetToken, readToken, saveToken } from '../../platform/keychain';
import { preference } from '../../platform/preferences';
import { createSession, endSession } from './api';
import { inheritEarlierAccount, type Handover } from './earlier-account';
import { finishErasing, markedForErasing, markForErasing, type Eraser } from './erase';
import { hasExpired, isSignedIn, setExpired, useSession, useSessionExpired } from './store';

export { requestCode } from './api';

/** All that holds a user's data. */
export interface UserStores {
  /** In the order that the stores open at sign-in. */
  attachers: Attach[];
  /**
   * They erase what a deleted account left outside its database and preferences. Each runs with the
   * stores closed, and again if the app was quit meanwhile.
   */
  erasers: Eraser[];
  /** They pass the same things from a lost account to the one that keeps its trips. */
  handovers: Handover[];
}

let userStores: UserStores;

/** The app hands them in as it starts, since the features that own them build on this one. */
export function setUserStores(stores: UserStores): void {
  userStores = stores;
}

const savedUser = preference('user', userSchema);

/** Each change of account ends before the next begins. */
const inTurn = pLimit(1);

async function close(): Promise<void> {
  if (useSession.getState().user) {
    useSession.setState({ status: 'starting', user: null });
  }
  // One account's jobs must end before a request can carry another's token.
  await closeWorkspace();
  setApiToken(null);
}

/** Any request can be the one that finds the session or the account gone. */
function watchSession(user: User): () => void {
  return watchApi(failure => {
    if (failure === 'account_deleted') {
      eraseAccount(user.id).catch(reportError);
    } else if (failure === 'unauthorized' && !useSessionExpired.getState()) {
      setExpired(user.id, true).catch(reportError);
    }
  });
}

/** Opens whatever is saved. Every change of account ends here, as does a launch that follows one. */
async function openSaved(): Promise<void> {
  try {
    await close();
    const [user, token, erased] = await Promise.all([
      savedUser.read(),
      // A keychain that fails or has lost its entry ends the session, and still shows the trips.
      readToken().catch(reportError),
      markedForErasing(),
    ]);
    const live = user && !erased.includes(user.id);
    if (!live) {
      await savedUser.forget();
      // On iOS a token also outlives the app that saved it.
      await forgetToken().catch(reportError);
    }
    // An erase that fails is tried at the next launch, and keeps nobody out meanwhile.
    await finishErasing(userStores.erasers).catch(reportError);
    if (live) {
      setApiToken(token ?? null);
      useSessionExpired.setState(!token || (await hasExpired(user.id)), true);
      await openWorkspace(user.id, [() => watchSession(user), ...userStores.attachers]);
    }
    useSession.setState(live ? { status: 'signedIn', user } : { status: 'signedOut' });
  } catch (error) {
    reportError(error);
    useSession.setState({ status: 'unreadable' });
  }
}

/** Opens the last user's trips without asking the server, which may be weeks away. */
export function resumeSession(): Promise<void> {
  return inTurn(openSaved);
}

export async function signIn(email: string, code: string, signal: AbortSignal): Promise<void> {
  const { user, token } = await createSession(email, code, signal);
  await inTurn(async () => {
    if (isSignedIn(user.id)) {
      await saveToken(token);
      setApiToken(token);
      return setExpired(user.id, false);
    }
    try {
      await close();
      await inheritEarlierAccount(user, userStores.handovers);
      await setExpired(user.id, false);
      // In this order, a force-quit can never pair one account's trips with another's token.
      await savedUser.forget();
      await saveToken(token);
      await savedUser.save(user);
    } finally {
      await openSaved();
    }
  });
}

/** The account's file stays, unsent changes included, for its next sign-in. */
export function signOut(): Promise<void> {
  return inTurn(async () => {
    await savedUser.forget();
    // With no signal the server is not told, and the token lapses unused.
    endSession().catch(() => undefined);
    await openSaved();
  });
}

export function updateUser(user: User): Promise<void> {
  return inTurn(async () => {
    if (isSignedIn(user.id) && !isSameValue(user, useSession.getState().user)) {
      await savedUser.save(user);
      useSession.setState({ user });
    }
  });
}

/** Only for an account that the server has said is deleted. */
export function eraseAccount(userId: string): Promise<void> {
  return inTurn(async () => {
    if (isSignedIn(userId)) {
      await markForErasing(userId);
      await openSaved();
      showToast({ message: i18n.t('failures.account_deleted') });
    }
  });
}
