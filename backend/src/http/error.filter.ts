import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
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

function sendRefusal(reply: FastifyReply, refusal: Refusal): void {
  if (refusal.retryAfterSeconds) {
    reply.header('retry-after', refusal.retryAfterSeconds);
  }
  reply.status(refusal.status).type('application/json').send(refusal.body);
}

/** For an address that the router cannot decode. */
export function refuseBadUrl(_error: unknown, _request: unknown, reply: FastifyReply): void {
  sendRefusal(reply, new Refusal('invalid_request', 'The address is malformed.'));
}

/** For bytes that never became a request, so that there is only a socket to answer on. */
export function refuseBadHttp(error: NodeJS.ErrnoException, socket: Socket): void {
  if (socket.writable) {
    const refusal =
      error.code === 'HPE_HEADER_OVERFLOW'
        ? new Refusal('too_large', 'The address or the headers are too long.')
        : new Refusal('invalid_request', 'The request is malformed, or did not arrive whole.');
    const status = refusal.status;
    const body = JSON.stringify(refusal.body);
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nconnection: close\r\n` +
        `content-type: application/json\r\ncontent-length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}

/** Answers every other failure, the framework's own included, as `{code, message}`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const refusal = asRefusal(error);
    if (refusal.status >= 500) {
      logger.error({ route: reply.request.routeOptions.url, err: refusal.cause ?? refusal });
    }
    sendRefusal(reply, refusal);
  }
}
