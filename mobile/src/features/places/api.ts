import {
  placesOnLineSchema,
  placesSchema,
  reverseAnswerSchema,
  type AlongRequest,
  type Place,
  type PlaceOnLine,
  type ReverseAnswer,
  type SearchQuery,
} from '@sulear/core/contract';
import type { Point } from '@sulear/core/records';
import { request } from '../../data/api/client';

// A whole trip's line goes up, and every place beside it comes back.
const ALONG_TIMEOUT_MS = 60_000;

export function fetchPlaces(params: SearchQuery, signal?: AbortSignal): Promise<Place[]> {
  return request(placesSchema, { url: '/places/search', params, signal });
}

export function fetchPlacesAlong(data: AlongRequest, signal?: AbortSignal): Promise<PlaceOnLine[]> {
  return request(placesOnLineSchema, {
    method: 'POST',
    url: '/places/along',
    data,
    signal,
    timeout: ALONG_TIMEOUT_MS,
  });
}

export function fetchPlaceAt({ lat, lon }: Point, signal?: AbortSignal): Promise<ReverseAnswer> {
  return request(reverseAnswerSchema, { url: '/geocode/reverse', params: { lat, lon }, signal });
}

export function fetchPlacesAt(points: Point[], signal?: AbortSignal): Promise<ReverseAnswer[]> {
  return request(reverseAnswerSchema.array().length(points.length), {
    method: 'POST',
    url: '/geocode/reverse',
    data: { points: points.map(({ lat, lon }) => ({ lat, lon })) },
    signal,
  });
}
