import { healthSchema, type Health } from '@sulear/core/contract';
import { request } from './client';

export function fetchHealth(signal?: AbortSignal): Promise<Health> {
  return request(healthSchema, { url: '/health', signal });
}
