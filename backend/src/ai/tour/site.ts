import type { Place } from '@sulear/core/contract';
import { straightLineKm } from '@sulear/core/geo';
import { SETTLEMENT_KINDS } from '@sulear/core/places';
import { HIGHLIGHTS, type Highlight } from '../../places/highlights/index.ts';

/** Somewhere that a draft may stop: a highlight, or another place described like one. */
export type Site = Highlight;

/** Two sources may put a city's centre well apart. */
const SAME_SITE_KM = { namesake: 15, other: 2 };

export function isSameSite(a: Place, b: Place): boolean {
  const withinKm = a.name === b.name ? SAME_SITE_KM.namesake : SAME_SITE_KM.other;
  return a.countryCode === b.countryCode && straightLineKm(a, b) < withinKm;
}

/** Null for a place in no country. */
export function toSite(place: Place): Site | null {
  const { countryCode, kind } = place;
  if (!countryCode) {
    return null;
  }
  const nights = SETTLEMENT_KINDS.includes(kind) || kind === 'campsite' ? 1 : 0;
  return (
    HIGHLIGHTS.find(highlight => isSameSite(highlight, place)) ?? {
      ...place,
      countryCode,
      stars: 1,
      nights,
      tags: [],
      translations: {},
    }
  );
}

export function nameOf(site: Site, language: string): string {
  return site.translations[language] ?? site.name;
}

export function nearestOf(sites: readonly Site[], to: Site, count: number): Site[] {
  return sites
    .map(site => ({ site, km: straightLineKm(site, to) }))
    .sort((a, b) => a.km - b.km)
    .slice(0, count)
    .map(({ site }) => site);
}
