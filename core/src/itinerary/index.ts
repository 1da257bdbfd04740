export * from './crossings.ts';
export {
  courseLine,
  heightAt,
  pointOnCourse,
  roadCourse,
  sliceHeights,
  type Course,
} from './course.ts';
export { previewClosure, type ClosurePreview } from './closure-preview.ts';
export {
  CLOSED_SPOT_KM,
  crossingPoints,
  closuresBinding,
  distinctClosures,
  isSameClosure,
  lastReachedId,
  shutAt,
  type CrossedCourse,
} from './closures.ts';
export { dayOfTrip, daysInAll } from './dates.ts';
export { drivingDays } from './days.ts';
export { buildItinerary } from './itinerary.ts';
export { pairOf, wantedPairs, type Answers, type KnownLeg, type Pair } from './leg-answers.ts';
export { legKey } from './leg-key.ts';
export { hasWayLapsed, legWays, outlineOf, wayTaken, withoutStop, withWay } from './leg-ways.ts';
export { legByRoad, partLine } from './legs.ts';
export { groupBy, leastBy, sumBy } from './lists.ts';
export { milestonesOf, type Milestone } from './milestones.ts';
export { homeTrip, mayBeUnderWay, markReached } from './progress.ts';
export { bestInsertion, roadAhead, type RoadAhead } from './road-ahead.ts';
export {
  courseOf,
  factsOf,
  marksOf,
  shareOutSurfaces,
  tollPrices,
  wholeLeg,
} from './road-facts.ts';
export { openNights, routePosition, staysByCountry, stopChoices } from './stays.ts';
export type * from './types.ts';
export { visitedCountries } from './visits.ts';
