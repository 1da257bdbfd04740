import { errorSchema, type ErrorCode, type NamedLimit } from '@sulear/core/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { config } from '../../platform/config';

export type FailureCode = ErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly limit?: NamedLimit,
    /** How long the server asked the phone to wait, if it did. */
    readonly retryAfterMs = 0,
  ) {
    super(code);
  }
}

const SLOW_MS = 10_000;
/** A busy server refuses a request before doing any of it, and names a short wait. */
const PATIENCE = { tries: 5, longestWaitMs: 5_000 };

const http = axios.create({
  baseURL: config.apiUrl,
  timeout: SLOW_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

type OutcomeListener = (failure: FailureCode | null) => void;
const listeners = new Set<OutcomeListener>();

export function setApiToken(token: string | null): void {
  http.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

export function setApiLanguage(language: string): void {
  http.defaults.headers.common['Accept-Language'] = language;
}

/** Tells how each request of the present session ended: null for success. */
export function watchApi(listener: OutcomeListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function failureOf(response: AxiosResponse): ApiError {
  const refusal = errorSchema.safeParse(response.data);
  if (refusal.success) {
    const retryAfterMs = Number(response.headers['retry-after']) * 1000 || 0;
    return new ApiError(refusal.data.code, refusal.data.limit, retryAfterMs);
  }
  // An answer in no shape of ours comes from a gateway, or from a hotel's login page.
  return new ApiError(
    response.status >= 500 && response.status !== 511 ? 'unavailable' : 'offline',
  );
}

async function send<Answer>(
  schema: z.ZodType<Answer>,
  call: AxiosRequestConfig,
): Promise<Answer | ApiError> {
  const deadline = Date.now() + (call.timeout ?? SLOW_MS);
  try {
    const response = await http.request(call);
    const answer = schema.safeParse(response.data === '' ? undefined : response.data);
    return response.status < 300 && answer.success ? answer.data : failureOf(response);
  } catch (error) {
    if (axios.isCancel(error) || !axios.isAxiosError(error)) {
      throw error;
    }
    // Android reports a call that ran out of time as a plain network error.
    const late = error.code === 'ETIMEDOUT' || Date.now() >= deadline;
    return new ApiError(late ? 'timeout' : 'offline');
  }
}

function isWorthWaiting(outcome: unknown): outcome is ApiError {
  return (
    outcome instanceof ApiError &&
    outcome.code === 'rate_limited' &&
    outcome.retryAfterMs > 0 &&
    outcome.retryAfterMs <= PATIENCE.longestWaitMs
  );
}

/** Ends early when the call is cancelled. */
function pause(ms: number, { signal }: AxiosRequestConfig): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(end, ms);
    function end(): void {
      clearTimeout(timer);
      signal?.removeEventListener?.('abort', end);
      resolve();
    }
    signal?.addEventListener?.('abort', end);
  });
}

/** Gives an answer that fits the schema (`z.void()` for none), or throws an ApiError. */
export async function request<Answer>(
  schema: z.ZodType<Answer>,
  call: AxiosRequestConfig,
): Promise<Answer> {
  const session = http.defaults.headers.common.Authorization;
  const isSameSession = (): boolean => session === http.defaults.headers.common.Authorization;
  let outcome = await send(schema, call);
  for (let tries = 1; tries < PATIENCE.tries && isWorthWaiting(outcome); tries++) {
    // A little longer at random, so that calls refused together do not return together.
    await pause(outcome.retryAfterMs * (1 + Math.random() / 2), call);
    if (!isSameSession()) {
      break;
    }
    outcome = await send(schema, call);
  }
  // A late "account deleted" must never reach the account that has signed in since.
  if (isSameSession()) {
    listeners.forEach(listener => listener(outcome instanceof ApiError ? outcome.code : null));
  }
  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
}
