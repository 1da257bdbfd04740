import {
  placesSchema,
  reverseAnswerSchema,
  type FoundPlace,
  type ReverseAnswer,
  type SearchQuery,
} from '@sulear/core/contract';
import type { Point } from '@sulear/core/records';
import { request } from '../../data/api/client';

/** Like every call here it is a POST, because a proxy's log would keep what is in a URL. */
export function fetchPlaces(data: SearchQuery, signal?: AbortSignal): Promise<FoundPlace[]> {
  return request(placesSchema, { method: 'POST', url: '/places/search', data, signal });
}

export async function fetchPlaceAt(point: Point, signal?: AbortSignal): Promise<ReverseAnswer> {
  const [answer] = await fetchPlacesAt([point], signal);
  return answer!;
}

export function fetchPlacesAt(points: Point[], signal?: AbortSignal): Promise<ReverseAnswer[]> {
  return request(reverseAnswerSchema.array().length(points.length), {
    method: 'POST',
    url: '/geocode/reverse',
    data: { points: points.map(({ lat, lon }) => ({ lat, lon })) },
    signal,
  });
}
