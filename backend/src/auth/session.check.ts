import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { spend } from '../http/rate-limit.ts';
import { Refusal } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { SessionsService } from './sessions.service.ts';

/**
 * Denies every route that is not `@Open()` to a request with no live session. It is a hook because
 * a Nest guard would run only after the body is read and parsed.
 */
@Injectable()
export class SessionCheck implements OnModuleInit {
  private readonly perAccount: RateLimiterMemory;

  constructor(
    private readonly host: HttpAdapterHost,
    private readonly sessions: SessionsService,
    @Inject(SETTINGS) settings: Settings,
  ) {
    const points = settings.REQUESTS_PER_ACCOUNT_PER_MINUTE;
    this.perAccount = new RateLimiterMemory({ points, duration: 60 });
  }

  onModuleInit(): void {
    const server = this.host.httpAdapter.getInstance<FastifyInstance>();
    server.addHook('onRequest', (request, _reply, done) => {
      if (request.is404 || request.routeOptions.config.isOpen) {
        done();
      } else {
        this.identify(request).then(() => done(), done);
      }
    });
  }

  private async identify(request: FastifyRequest): Promise<void> {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) {
      throw new Refusal('unauthorized', 'Send a session token as "Authorization: Bearer".');
    }
    const signedIn = await this.sessions.resume(token);
    await spend(this.perAccount, signedIn.userId);
    Object.assign(request, signedIn);
  }
}
