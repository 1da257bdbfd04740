import { createParamDecorator } from '@nestjs/common';
import type { FastifyReply } from 'fastify';

/** An AbortSignal that fires when the client goes away before its answer. */
export const HangUp = createParamDecorator((_, context): AbortSignal => {
  const hangUp = new AbortController();
  context
    .switchToHttp()
    .getResponse<FastifyReply>()
    .raw.once('close', () => hangUp.abort());
  return hangUp.signal;
});
