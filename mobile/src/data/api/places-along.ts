import { placesOnLineSchema, type AlongRequest, type PlaceOnLine } from '@sulear/core/contract';
import { request } from './client';

// A whole trip's line goes up, and every place beside it comes back.
const ALONG_TIMEOUT_MS = 60_000;

export function fetchPlacesAlong(data: AlongRequest, signal?: AbortSignal): Promise<PlaceOnLine[]> {
  return request(placesOnLineSchema, {
    method: 'POST',
    url: '/places/along',
    data,
    signal,
    timeout: ALONG_TIMEOUT_MS,
  });
}
