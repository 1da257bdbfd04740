import type { ErrorCode } from '@sulear/core/contract';
import { Refusal } from '../http/refusal.ts';
import { SettingsError } from '../settings/settings.ts';

/** What the API says to its worker, after the first message, which sets the worker up. */
export type Order =
  | { type: 'run'; id: number; job: string; input: unknown; account: string }
  | { type: 'hangUp'; id: number };

export type Outcome = { id: number; result: unknown } | { id: number; failure: Failure };

/** The id of the outcome of setting up. */
export const SET_UP = 0;

/** An error as plain data. Sent as it is, it would lose its class and its code. */
interface Failure {
  message: string;
  stack?: string;
  code?: unknown;
  isOfSettings?: boolean;
  refusal?: { retryAfterSeconds?: number; cause?: Failure };
}

export function toFailure(error: unknown): Failure {
  const { message, stack, code } = error as NodeJS.ErrnoException;
  if (!(error instanceof Refusal)) {
    return { message, stack, code, isOfSettings: error instanceof SettingsError };
  }
  const cause = error.cause ? toFailure(error.cause) : undefined;
  return { message, code, refusal: { retryAfterSeconds: error.retryAfterSeconds, cause } };
}

export function toError({ message, stack, code, isOfSettings, refusal }: Failure): Error {
  if (!refusal) {
    return Object.assign(new (isOfSettings ? SettingsError : Error)(message), { stack, code });
  }
  const cause = refusal.cause && toError(refusal.cause);
  return new Refusal(code as ErrorCode, message, { ...refusal, cause });
}
