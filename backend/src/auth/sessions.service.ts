import { randomBytes } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { accountDeleted } from '../account/account-deleted.ts';
import { Refusal } from '../http/refusal.ts';
import type { SignedInRequest } from '../http/session.decorators.ts';
import { digest } from './digest.ts';
import { SessionsRepository } from './sessions.repository.ts';

@Injectable()
export class SessionsService {
  constructor(private readonly sessions: SessionsRepository) {}

  /** Returns the token, which is never stored. */
  async start(userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    await this.sessions.add(digest(token), userId);
    return token;
  }

  async resume(token: string): Promise<SignedInRequest> {
    const tokenHash = digest(token);
    const session = await this.sessions.find(tokenHash);
    if (!session) {
      throw new Refusal('unauthorized', 'The session has ended. Sign in again.');
    }
    if (!session.userId) {
      throw accountDeleted();
    }
    if (session.needsRenewal) {
      await this.sessions.renew(tokenHash);
    }
    return { userId: session.userId, sessionId: session.sessionId };
  }

  end(userId: string, sessionId: string): Promise<void> {
    return this.sessions.remove(userId, sessionId);
  }
}
