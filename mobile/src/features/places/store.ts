import type { ReverseAnswer } from '@sulear/core/contract';
import { pointKey } from '@sulear/core/itinerary';
import type { Point } from '@sulear/core/records';
import { create } from 'zustand';

/** By point. An empty answer is kept too, so that a pin at sea is asked about only once. */
export type KnownPoints = Map<string, ReverseAnswer>;

export const useKnownPoints = create<KnownPoints>(() => new Map());

/** For a place that was taken before it could be looked up: in haste, or with no signal. */
export function useIsAtSea(point: Point): boolean {
  return useKnownPoints(known => known.get(pointKey(point))?.countryCode === null);
}
