export type { WrittenRefusal } from './lines.ts';
export { matchNames } from './match-names.ts';
export { writeTripCsv } from './own-csv.ts';
export { readWrittenTrip, type WrittenReading, type WrittenTrip } from './read-written-trip.ts';
export { tripOfVisits } from './trip-of-visits.ts';
export { matchRequestOf, visitsOf, type ChosenPlace, type Visit } from './visits.ts';
