import { worldOutlines } from './world.ts';

/** Neighbours' outlines were simplified apart, which left gaps of up to 20 m between them. */
const GAP_DEGREES = 0.0002;

/** The ISO code of the country at a position, or null on the high seas. */
export function countryAt(lon: number, lat: number): string | null {
  return (
    countryHolding(lon, lat) ??
    countryHolding(lon + GAP_DEGREES, lat) ??
    countryHolding(lon, lat + GAP_DEGREES)
  );
}

function countryHolding(lon: number, lat: number): string | null {
  return worldOutlines().find(outline => outline.contains(lon, lat))?.countryCode ?? null;
}
