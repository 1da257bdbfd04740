import { ERROR_STATUS, type ErrorCode, type NamedLimit } from '@sulear/core/contract';

interface RefusalOptions {
  /** The fault behind a 5xx, for the log. */
  cause?: unknown;
  retryAfterSeconds?: number;
  limit?: NamedLimit;
}

/** Thrown by a service to answer `{code, message}` with the code's status. */
export class Refusal extends Error {
  readonly status: number;
  readonly body: { code: ErrorCode; message: string; limit?: NamedLimit };
  readonly retryAfterSeconds?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    { cause, retryAfterSeconds, limit }: RefusalOptions = {},
  ) {
    super(message, { cause });
    this.status = ERROR_STATUS[code];
    this.body = { code, message, limit };
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
