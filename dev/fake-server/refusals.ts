import { ERROR_STATUS, type ErrorCode } from '@sulear/core/contract';
import type { FastifyError, FastifyReply } from 'fastify';
import { ZodError } from 'zod';

export function refuse(code: ErrorCode): never {
  throw Object.assign(new Error('Refused by the fake server.'), { code });
}

export function answerFailure(error: FastifyError, _: unknown, reply: FastifyReply): FastifyReply {
  const otherwise = error instanceof ZodError || error.statusCode ? 'invalid_request' : 'internal';
  const code = error.code in ERROR_STATUS ? (error.code as ErrorCode) : otherwise;
  return reply.code(ERROR_STATUS[code]).send({ code, message: error.message });
}
