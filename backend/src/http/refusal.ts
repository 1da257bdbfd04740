import { HttpException } from '@nestjs/common';
import { ERROR_STATUS, type ErrorCode } from '@sulear/core/contract';

/** Thrown by a service to answer `{code, message}` with the code's status. */
export class Refusal extends HttpException {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super({ code, message }, ERROR_STATUS[code]);
  }
}
