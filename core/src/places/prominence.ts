import type { Place, PlaceKind } from '../contract/index.ts';

/** A place with whatever else is known that helps to find it. */
export interface KnownPlace extends Place {
  /** Missing or 0 when unknown. */
  population?: number;
  /** Translations, nicknames and former names. */
  aliases?: readonly string[];
  /** The least prominence, for a place that is better known than its size suggests. */
  fame?: number;
}

const PROMINENCE_OF_KIND: Record<PlaceKind, number> = {
  city: 5,
  town: 3.9,
  village: 2.7,
  hamlet: 1.6,
  park: 3.2,
  sight: 2.3,
  pass: 2.9,
  fuel: 1,
  campsite: 1.4,
  hotel: 0.6,
  hostel: 0.6,
  hospital: 0.6,
  mechanic: 0.4,
  tyres: 0.4,
  neighbourhood: 1.3,
  museum: 1.5,
  airport: 1.5,
};

/** How likely a place is to be the one meant, on the scale of log10 of a town's population. */
export function prominenceOf({ kind, population, fame = 0 }: KnownPlace): number {
  const typical = PROMINENCE_OF_KIND[kind];
  // Mapped populations may be a whole district's, or decades old, so the kind keeps a say.
  return Math.max(fame, population ? 0.7 * Math.log10(population) + 0.3 * typical : typical);
}
