import {
  healthSchema,
  legsAnswerSchema,
  type Health,
  type LegAnswer,
  type LegsRequest,
} from '@sulear/core/contract';
import { request } from '../../data/api/client';

// Fifty long legs are a megabyte, over a roadside signal.
const LEGS_TIMEOUT_MS = 60_000;

export async function fetchLegs(data: LegsRequest, signal?: AbortSignal): Promise<LegAnswer[]> {
  const schema = legsAnswerSchema.refine(({ legs }) => legs.length === data.pairs.length);
  return (
    await request(schema, {
      method: 'POST',
      url: '/routes/legs',
      data,
      signal,
      timeout: LEGS_TIMEOUT_MS,
    })
  ).legs;
}

export async function fetchRoads(signal: AbortSignal): Promise<Health['roads']> {
  return (await request(healthSchema, { url: '/health', signal })).roads;
}
