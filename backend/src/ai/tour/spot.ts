import type { Place } from '@sulear/core/contract';
import { straightLineKm } from '@sulear/core/geo';
import { SETTLEMENT_KINDS } from '@sulear/core/places';
import { HIGHLIGHTS, type Highlight } from '../../places/highlights/index.ts';

/** Somewhere that a draft may stop: a highlight, or another place described like one. */
export type Spot = Highlight;

/** Two sources may put a city's centre well apart. */
const SAME_SPOT_KM = { namesake: 15, other: 2 };

export function isSameSpot(a: Place, b: Place): boolean {
  const withinKm = a.name === b.name ? SAME_SPOT_KM.namesake : SAME_SPOT_KM.other;
  return a.countryCode === b.countryCode && straightLineKm(a, b) < withinKm;
}

/** Null for a place in no country. */
export function toSpot(place: Place): Spot | null {
  const { countryCode, kind } = place;
  if (!countryCode) {
    return null;
  }
  const nights = SETTLEMENT_KINDS.includes(kind) || kind === 'campsite' ? 1 : 0;
  return (
    HIGHLIGHTS.find(highlight => isSameSpot(highlight, place)) ?? {
      ...place,
      countryCode,
      stars: 1,
      nights,
      tags: [],
      translations: {},
    }
  );
}

export function nameOf(spot: Spot, language: string): string {
  return spot.translations[language] ?? spot.name;
}

export function nearestOf(spots: readonly Spot[], to: Spot, count: number): Spot[] {
  return spots
    .map(spot => ({ spot, km: straightLineKm(spot, to) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, count)
    .map(({ spot }) => spot);
}
