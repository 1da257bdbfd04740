export { hoursToKeepDays } from './daily-hours.ts';
export { followLines } from './follow-lines.ts';
export { isAmong, lodgingNear, type NearLodging } from './lodging-near.ts';
export { placeInTrip, type TripPlace } from './place-in-trip.ts';
export { withWays } from './with-ways.ts';
