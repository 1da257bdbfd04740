export { describePath, LEG_RULES_VERSION } from './describe-path.ts';
export { windingFactor } from './driving-time.ts';
export { labelWays } from './label-ways.ts';
export { byKm, roundKm } from './path.ts';
export type { Booth, CountryRun, Edge, KmRange, Path, PlacesNear } from './path.ts';
export { readStoredLeg, writeStoredLeg } from './stored-leg.ts';
