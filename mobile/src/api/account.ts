import { accountSchema, sessionSchema, type Account, type Session } from '@sulear/core/contract';
import { z } from 'zod';
import { request } from './client';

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

export function fetchAccount(): Promise<Account> {
  return request(accountSchema, { url: '/account' });
}
