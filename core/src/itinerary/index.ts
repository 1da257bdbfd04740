export { certaintyOf, isUnrouted } from './certainty.ts';
export * from './crossings.ts';
export {
  BED_REACH_KM,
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
export * from './day-facts.ts';
export { drivingDays } from './drives.ts';
export * from './fill-ups.ts';
export { gapsOn } from './fuel-gaps.ts';
export { buildItinerary, itineraryOf } from './itinerary.ts';
export { pairOf, wantedPairs, type Answers, type KnownLeg, type Pair } from './leg-answers.ts';
export { endsOfKey, legKey, pointKey } from './leg-key.ts';
export { hasWayLapsed, legWays, outlineOf, wayTaken, withoutStop, withWay } from './leg-ways.ts';
export { canPass, drivenKmOn, legByRoad, partLine } from './legs.ts';
export { milestonesOf, type Milestone } from './milestones.ts';
export * from './night-offers.ts';
export * from './places-ahead.ts';
export * from './progress.ts';
export { movedTo, roadAhead, type Fix, type RoadAhead } from './road-ahead.ts';
export { courseOf, factsOf, marksOf, tollPrices, wholeLeg } from './road-facts.ts';
export * from './sleep-here.ts';
export * from './slots.ts';
export {
  countryOfStay,
  haltPosition,
  isBehind,
  isPlannedStay,
  needsBed,
  openNights,
  routePosition,
  STOP_REACH_KM,
  stopChoices,
} from './stays.ts';
export { placeOnRoute, reachedOnSchema, routeStops } from './stop-order.ts';
export { dayOn, oneMoreNight, todayOf, type OneMoreNight, type Question } from './today.ts';
export type { TripChange } from './trip-change.ts';
export type * from './types.ts';
export { visitedCountries } from './visits.ts';
