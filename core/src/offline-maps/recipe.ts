/** The zooms that are saved, and how far to each side. */
export interface Band {
  minZoom: number;
  maxZoom: number;
  marginKm: number;
}

export interface RoadBand extends Band {
  /** Shorter boxes hug a slanting road better, but each is one more pack to download. */
  kmPerBox: number;
  /** For new road beside saved maps: there is little of it, and it is often fetched on roaming. */
  kmPerPatch: number;
}

export const RECIPE = {
  /** Countries and highways: one box round the whole trip. */
  overview: { minZoom: 0, maxZoom: 7, marginKm: 50 },
  /** Towns and the roads between them, for a detour. */
  surroundings: { minZoom: 8, maxZoom: 10, marginKm: 50, kmPerBox: 400, kmPerPatch: 100 },
  /** Junctions, villages and side roads. */
  road: { minZoom: 11, maxZoom: 12, marginKm: 10, kmPerBox: 200, kmPerPatch: 50 },
  /** "Street detail all the way". */
  streets: { minZoom: 13, maxZoom: 14, marginKm: 2, kmPerBox: 50, kmPerPatch: 50 },
  /** Each stop, border and lodging entry. From zoom 8, since one may lie far from any known road. */
  spot: { minZoom: 8, maxZoom: 14, marginKm: 10 },
  /** Spots this near the first of their group share its box. */
  neighbourKm: 20,
} as const;
