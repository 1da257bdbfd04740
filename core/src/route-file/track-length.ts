import type { Totals } from '../itinerary/index.ts';

const TOLERANCE = 0.05;

/** The routed length, once every leg has its road, if it is over 5% from the imported track's. */
export function kmIfUnlikeTrack(
  { km, ferryKm, approximate }: Pick<Totals, 'km' | 'ferryKm' | 'approximate'>,
  trackKm: number,
): number | null {
  const routedKm = km + ferryKm;
  // Totals are whole km, which alone would put a short track out.
  return !approximate && Math.abs(routedKm - trackKm) > Math.max(1, trackKm * TOLERANCE)
    ? routedKm
    : null;
}
