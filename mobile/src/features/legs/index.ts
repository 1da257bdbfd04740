export { amendWays, chooseWay, closeCrossing, reopenCrossing, setLegAvoid } from './actions';
export { useClosurePreview } from './closure-preview';
export { attachLegs, retryLeg } from './job';
export { routeWholeTrip } from './missing-legs';
export { attachRoads, useRoads } from './roads';
export { useItinerary, useRoutingFailed, type Legs } from './store';
export { useWays } from './ways';
