import { Inject, Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { FastifyRequest } from 'fastify';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { spend } from '../http/rate-limit.ts';
import { Refusal } from '../http/refusal.ts';
import { SETTINGS, type Settings } from '../settings/settings.ts';
import { IS_OPEN } from './auth.decorators.ts';
import { SessionsService } from './sessions.service.ts';

/** Denies every route that is not `@Open()` to a request with no live session. */
@Injectable()
export class AuthGuard implements CanActivate {
  private readonly perAccount: RateLimiterMemory;

  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    @Inject(SETTINGS) settings: Settings,
  ) {
    const points = settings.REQUESTS_PER_ACCOUNT_PER_MINUTE;
    this.perAccount = new RateLimiterMemory({ points, duration: 60 });
  }

  canActivate(context: ExecutionContext): true | Promise<true> {
    const targets = [context.getHandler(), context.getClass()];
    const isOpen = this.reflector.getAllAndOverride<true | undefined>(IS_OPEN, targets);
    return isOpen ?? this.admit(context.switchToHttp().getRequest());
  }

  private async admit(request: FastifyRequest): Promise<true> {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) {
      throw new Refusal('unauthorized', 'Send a session token as "Authorization: Bearer".');
    }
    const signedIn = await this.sessions.resume(token);
    await spend(this.perAccount, signedIn.userId);
    Object.assign(request, signedIn);
    return true;
  }
}
