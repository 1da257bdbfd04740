import { createParamDecorator, SetMetadata, type CustomDecorator } from '@nestjs/common';

export const IS_OPEN = Symbol('open');

export interface SignedInRequest {
  userId: string;
}

/** Lets a route answer without a session. The guard denies every other. */
export function Open(): CustomDecorator<symbol> {
  return SetMetadata(IS_OPEN, true);
}

/** The signed-in user's id. Handlers of coordinates and searches must not take it. */
export const UserId = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<SignedInRequest>().userId,
);
