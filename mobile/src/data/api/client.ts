import { errorSchema, type ErrorCode, type NamedLimit } from '@sulear/core/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';
import { config } from '../../platform/config';

export type FailureCode = ErrorCode | 'offline' | 'timeout';

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly limit?: NamedLimit,
  ) {
    super(code);
  }
}

const SLOW_MS = 10_000;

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
    return new ApiError(refusal.data.code, refusal.data.limit);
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

/** Gives an answer that fits the schema (`z.void()` for none), or throws an ApiError. */
export async function request<Answer>(
  schema: z.ZodType<Answer>,
  call: AxiosRequestConfig,
): Promise<Answer> {
  const session = http.defaults.headers.common.Authorization;
  const outcome = await send(schema, call);
  // A late "account deleted" must never reach the account that has signed in since.
  if (session === http.defaults.headers.common.Authorization) {
    listeners.forEach(listener => listener(outcome instanceof ApiError ? outcome.code : null));
  }
  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
}
