import { randomInt, randomUUID } from 'node:crypto';
import {
  accountChangeSchema,
  FREE_DRAFTS,
  NO_ENTITLEMENT,
  PLANS,
  sessionRequestSchema,
  SUBSCRIBER_DRAFTS_PER_DAY,
  type Account,
  type StoredRecord,
} from '@sulear/core/contract';
import dayjs from 'dayjs';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { TRIAL_DAYS } from '../api/trial.ts';
import { refuse } from './refusals.ts';

export interface FakeAccount extends Account {
  /** Every version stored, oldest first. */
  log: StoredRecord[];
  draftsLeft: number;
  deleted: boolean;
}

/** Throws the refusal for a request with no live session. */
export type AccountOf = (request: FastifyRequest) => FakeAccount;
export type SendCode = (email: string, code: string) => Promise<unknown>;

function newAccount(email: string): FakeAccount {
  const displayName = `Viajante ${randomInt(1000, 10_000)}`;
  const user = { id: randomUUID(), displayName, email, createdAt: new Date().toISOString() };
  return { user, entitlement: NO_ENTITLEMENT, log: [], draftsLeft: FREE_DRAFTS, deleted: false };
}

export function serveAccounts(server: FastifyInstance, sendCode: SendCode): AccountOf {
  const codes = new Map<string, string>();
  const accounts = new Map<string | null, FakeAccount>();
  const sessions = new Map<string | undefined, FakeAccount>();
  const shown = ({ user, entitlement }: Account): Account => ({ user, entitlement });
  const accountOf: AccountOf = ({ headers }) => {
    const account = sessions.get(headers.authorization) ?? refuse('unauthorized');
    return account.deleted ? refuse('account_deleted') : account;
  };

  server.post('/auth/session', async ({ body }, reply) => {
    const { email, code } = sessionRequestSchema.parse(body);
    if (!code) {
      codes.set(email, String(randomInt(100_000, 1_000_000)));
      await sendCode(email, codes.get(email)!);
      return reply.code(202).send({});
    }
    if (code !== codes.get(email)) {
      refuse('wrong_code');
    }
    const [token, account] = [randomUUID(), accounts.get(email) ?? newAccount(email)];
    codes.delete(email);
    accounts.set(email, account);
    sessions.set(`Bearer ${token}`, account);
    return { token, user: account.user };
  });
  server.delete('/auth/session', ({ headers }, reply) => {
    sessions.delete(headers.authorization);
    return reply.code(204).send();
  });

  server.get('/account', request => shown(accountOf(request)));
  server.patch('/account', request => {
    Object.assign(accountOf(request).user, accountChangeSchema.parse(request.body));
    return shown(accountOf(request));
  });
  server.delete('/account', (request, reply) => {
    const account = accountOf(request);
    account.deleted = true;
    accounts.delete(account.user.email);
    return reply.code(204).send();
  });

  server.post('/dev/purchase', request => {
    const { plan } = z.object({ plan: z.enum(PLANS) }).parse(request.body);
    const expiresAt = dayjs().add(TRIAL_DAYS, 'day').toISOString();
    const entitlement = { active: true, plan, inTrial: true, expiresAt };
    Object.assign(accountOf(request), { entitlement, draftsLeft: SUBSCRIBER_DRAFTS_PER_DAY });
    return entitlement;
  });
  return accountOf;
}
