export { countryAt } from './country-at.ts';
export { countryRuns, type CountryRun } from './country-runs.ts';
export { worldOutlines } from './world.ts';
