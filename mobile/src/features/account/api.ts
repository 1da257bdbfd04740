import {
  accountSchema,
  ownWritingPageSchema,
  sessionSchema,
  type Account,
  type AccountChange,
  type OwnWriting,
  type OwnWritingPage,
  type Session,
} from '@sulear/core/contract';
import { z } from 'zod';
import { ApiError, request } from '../../data/api/client';
import { newId } from '../../platform/ids';

/** Keeps a code's tries for this phone, whatever network it moves to or shares with others. */
const askerId = newId();

/** Which code the mailbox has: the long one, once too many short ones were asked for it. */
export type MailedCode = 'short' | 'long';

export async function requestCode(email: string, signal?: AbortSignal): Promise<MailedCode> {
  try {
    const data = { email, askerId };
    await request(z.object({}), { method: 'POST', url: '/auth/session', data, signal });
    return 'short';
  } catch (error) {
    if (error instanceof ApiError && error.limit === 'codes') {
      return 'long';
    }
    throw error;
  }
}

export function createSession(email: string, code: string, signal: AbortSignal): Promise<Session> {
  return request(sessionSchema, {
    method: 'POST',
    url: '/auth/session',
    data: { email, code, askerId },
    signal,
  });
}

export function endSession(): Promise<void> {
  return request(z.void(), { method: 'DELETE', url: '/auth/session' });
}

export function fetchAccount(): Promise<Account> {
  return request(accountSchema, { url: '/account' });
}

export function changeAccount(data: AccountChange): Promise<Account> {
  return request(accountSchema, { method: 'PATCH', url: '/account', data });
}

/** Resolves only once the server has called the account deleted. */
export async function removeAccount(): Promise<void> {
  try {
    await request(z.void(), { method: 'DELETE', url: '/account' });
    // An empty answer proves nothing: a hotel's gateway can give one too.
    await fetchAccount();
  } catch (error) {
    if (error instanceof ApiError && error.code === 'account_deleted') {
      return;
    }
    throw error;
  }
  throw new ApiError('unavailable');
}

/** All of it, or a failure. */
export async function fetchOwnWriting(): Promise<OwnWriting> {
  const all: OwnWriting = { posts: [], replies: [] };
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: OwnWritingPage = await request(ownWritingPageSchema, {
      url: '/posts/mine',
      params: { cursor },
    });
    all.posts.push(...page.posts);
    all.replies.push(...page.replies);
    cursor = page.cursor;
  }
  return all;
}
