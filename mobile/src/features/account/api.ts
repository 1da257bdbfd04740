import {
  accountSchema,
  ownWritingSchema,
  sessionSchema,
  type Account,
  type AccountChange,
  type OwnWriting,
  type Session,
} from '@sulear/core/contract';
import { z } from 'zod';
import { ApiError, request } from '../../data/api/client';

export async function requestCode(email: string, signal?: AbortSignal): Promise<void> {
  await request(z.object({}), { method: 'POST', url: '/auth/session', data: { email }, signal });
}

export function createSession(email: string, code: string, signal: AbortSignal): Promise<Session> {
  return request(sessionSchema, {
    method: 'POST',
    url: '/auth/session',
    data: { email, code },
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

export function fetchOwnWriting(): Promise<OwnWriting> {
  return request(ownWritingSchema, { url: '/posts/mine' });
}
