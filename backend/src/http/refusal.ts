import { HttpException } from '@nestjs/common';
import { ERROR_STATUS, type ErrorCode, type NamedLimit } from '@sulear/core/contract';

interface RefusalOptions {
  /** The fault behind a 5xx, for the log. */
  cause?: unknown;
  retryAfterSeconds?: number;
  limit?: NamedLimit;
}

/** Thrown by a service to answer `{code, message}` with the code's status. */
export class Refusal extends HttpException {
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    { cause, retryAfterSeconds, limit }: RefusalOptions = {},
  ) {
    super({ code, message, limit }, ERROR_STATUS[code], { cause });
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
