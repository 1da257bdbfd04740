import { applyDecorators, createParamDecorator } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import { ApiSecurity } from '@nestjs/swagger';

declare module 'fastify' {
  interface FastifyContextConfig {
    isOpen?: boolean;
  }
}

export interface SignedInRequest {
  userId: string;
  sessionId: string;
}

/** Lets a route answer without a session. `SessionCheck` denies every other. */
export function Open(): MethodDecorator {
  return applyDecorators(RouteConfig({ isOpen: true }), ApiSecurity({}));
}

/** The signed-in user's id. Handlers of coordinates and searches must not take it. */
export const UserId = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<SignedInRequest>().userId,
);

export const SessionId = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<SignedInRequest>().sessionId,
);
