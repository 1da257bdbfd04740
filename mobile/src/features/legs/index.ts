export { attachLegs, retryLeg } from './job';
export { fetchMissingLegs } from './missing-legs';
export { attachRoads, useRoads } from './roads';
export { useItinerary, useRoutingFailed, type Legs } from './store';
