import {
  legsAnswerSchema,
  shorterAnswerSchema,
  waysAnswerSchema,
  type LegAnswer,
  type LegsRequest,
  type Way,
  type WaysRequest,
} from '@sulear/core/contract';
import type { Pair } from '@sulear/core/itinerary';
import type { z } from 'zod';
import { request } from '../../data/api/client';

// Fifty long legs are a megabyte, over a roadside signal.
const LEGS_TIMEOUT_MS = 60_000;

function post<Answer>(
  url: string,
  data: LegsRequest | WaysRequest,
  schema: z.ZodType<Answer>,
  signal?: AbortSignal,
): Promise<Answer> {
  return request(schema, { method: 'POST', url, data, signal, timeout: LEGS_TIMEOUT_MS });
}

/** The pairs must share a vehicle and closures. */
function legsRequest(pairs: Pair[]): LegsRequest {
  const { vehicleType, closed } = pairs[0]!;
  return {
    vehicle: vehicleType,
    avoid: [],
    closed,
    pairs: pairs.map(({ from, to, via, avoid }) => ({ from, to, via, avoid })),
  };
}

export async function fetchLegs(pairs: Pair[], signal: AbortSignal): Promise<LegAnswer[]> {
  const schema = legsAnswerSchema.refine(({ legs }) => legs.length === pairs.length);
  return (await post('/routes/legs', legsRequest(pairs), schema, signal)).legs;
}

export async function fetchShorterKm(
  pairs: Pair[],
  signal: AbortSignal,
): Promise<(number | null)[]> {
  const schema = shorterAnswerSchema.refine(({ shorterKm }) => shorterKm.length === pairs.length);
  return (await post('/routes/shorter', legsRequest(pairs), schema, signal)).shorterKm;
}

export async function fetchWays(
  { vehicleType: vehicle, avoid, closed, from, to }: Pair,
  signal?: AbortSignal,
): Promise<Way[]> {
  return (
    await post('/routes/ways', { vehicle, avoid, closed, from, to }, waysAnswerSchema, signal)
  ).ways;
}
