export { amendWays, chooseWay, closeCrossing, reopenCrossing, setLegAvoid } from './actions';
export { fetchLegs } from './api';
export { useClosurePreview } from './closure-preview';
export { attachLegs, keepLegs, retryLeg } from './job';
export { routeWholeTrip } from './missing-legs';
export { attachPhoneRouting } from './phone-routing';
export { useSampleRoads } from './sample-roads';
export { useItinerary, useLegs, useRoutingFailed, type Legs } from './store';
export { useWays } from './ways';
