import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Refusal } from './refusal.ts';

const logger = new Logger('Http');

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  if (!(error instanceof HttpException) || error.getStatus() >= 500) {
    return new Refusal('internal', 'Something went wrong on the server.', { cause: error });
  }
  switch (error.getStatus()) {
    case 404:
      return new Refusal('not_found', 'There is nothing at this address.');
    case 413:
      return new Refusal('too_large', 'The body is too large.');
    case 415:
      return new Refusal('invalid_request', 'Send the body as application/json.');
    default:
      return new Refusal('invalid_request', error.message);
  }
}

export function sendRefusal(reply: FastifyReply, refusal: Refusal): void {
  if (refusal.retryAfterSeconds) {
    reply.header('retry-after', refusal.retryAfterSeconds);
  }
  reply.status(refusal.getStatus()).type('application/json').send(refusal.getResponse());
}

/** Answers every failure, the framework's own included, as `{code, message}`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const refusal = asRefusal(error);
    if (refusal.getStatus() >= 500) {
      logger.error({ route: reply.request.routeOptions.url, err: refusal.cause ?? refusal });
    }
    sendRefusal(reply, refusal);
  }
}
