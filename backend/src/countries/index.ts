export { countryAt } from './country-at.ts';
export { countryRuns } from './country-runs.ts';
export { worldOutlines } from './world.ts';
