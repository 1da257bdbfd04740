import {
  placesSchema,
  reverseAnswerSchema,
  type Place,
  type ReverseAnswer,
  type SearchQuery,
} from '@sulear/core/contract';
import type { Point } from '@sulear/core/records';
import { request } from '../../data/api/client';

export function fetchPlaces(params: SearchQuery, signal?: AbortSignal): Promise<Place[]> {
  return request(placesSchema, { url: '/places/search', params, signal });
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
