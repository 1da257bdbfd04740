import { applyDecorators, createParamDecorator, SetMetadata } from '@nestjs/common';
import { ApiSecurity } from '@nestjs/swagger';

export const IS_OPEN = Symbol('open');

export interface SignedInRequest {
  userId: string;
  sessionId: string;
}

/** Lets a route answer without a session. The guard denies every other. */
export function Open(): ClassDecorator & MethodDecorator {
  return applyDecorators(SetMetadata(IS_OPEN, true), ApiSecurity({}));
}

/** The signed-in user's id. Handlers of coordinates and searches must not take it. */
export const UserId = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<SignedInRequest>().userId,
);

export const SessionId = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<SignedInRequest>().sessionId,
);
