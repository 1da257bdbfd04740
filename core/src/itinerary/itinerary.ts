import { daysBetween } from '../calendar/index.ts';
import { keptWhileSame } from '../lists/index.ts';
import type {
  Closure,
  CrossingNote,
  Lodging,
  Stop,
  TripBody,
  TripContent,
} from '../records/index.ts';
import { distinctClosures } from './closures.ts';
import { setDates } from './dates.ts';
import { cutIntoDays, markLongDays } from './days.ts';
import { planDrives } from './drives.ts';
import { placeFuelGaps } from './fuel-gaps.ts';
import type { Answers } from './leg-answers.ts';
import { findLegCourses, stopCountries, type LegCourse } from './leg-courses.ts';
import { placeCrossings } from './leg-crossings.ts';
import { buildLeg } from './legs.ts';
import { attachToStops, byRoute, giveBeds } from './stays.ts';
import { lastReachedIndex, nextStopAfter, routeStops, skippedStops } from './stop-order.ts';
import { addUp, addUpByCountry, cutIntoStretches } from './stretches.ts';
import type { Itinerary, PlannedStop } from './types.ts';

function planStops(
  stops: readonly Stop[],
  legCourses: readonly LegCourse[],
  reachedIndex: number,
): PlannedStop[] {
  const countries = stopCountries(stops, legCourses);
  return stops.map((stop, index) => {
    const height =
      legCourses[index - 1]?.course.heights?.at(-1) ?? legCourses[index]?.course.heights?.[0];
    const behind = index <= reachedIndex;
    return {
      kind: 'stop',
      stop,
      index,
      countryCode: countries[index] ?? null,
      metres: height?.[1] ?? null,
      nights: stop.nights ?? 0,
      day: 1,
      date: null,
      daysLate: 0,
      reached: behind && (index === 0 || Boolean(stop.reachedOn)),
      behind,
    };
  });
}

/**
 * Everything that follows from a trip's stops. `answers` is by `legKey`, and may still hold the
 * roads that an offline edit replaced. Each step below fills in its fields of the stops and legs.
 */
export function buildItinerary(
  trip: TripBody,
  records: readonly Stop[],
  answers: Answers,
  lodgings: readonly Lodging[],
  closed: readonly Closure[] = [],
  crossingNotes: readonly CrossingNote[] = [],
): Itinerary {
  const ordered = routeStops(records);
  const reachedIndex = lastReachedIndex(ordered);
  const closures = distinctClosures(closed);
  const legCourses = findLegCourses(trip, ordered, answers, closures);
  const stops = planStops(ordered, legCourses, reachedIndex);
  const legs = legCourses.map((legCourse, index) =>
    buildLeg(legCourse, stops[index]!, stops[index + 1]!),
  );
  legs.forEach(leg => placeCrossings(leg, crossingNotes, trip.dailyDrivingHours));

  const skipped = ordered.length < records.length ? skippedStops(records) : [];
  const stays = attachToStops(lodgings, stops, skipped);
  const { drives, daysAdded } = planDrives(legs, trip, stays);
  const daysBehind = setDates(stops, legs, daysAdded, trip);
  const days = stops[0] ? cutIntoDays(stops[0], legs) : [];
  markLongDays(days, trip.dailyDrivingHours);
  giveBeds(days, stays.sort(byRoute));

  const stretches = stops[0] ? cutIntoStretches(stops[0], legs) : [];
  const countries = addUpByCountry(stretches);
  const lastDate = days.at(-1)?.date;
  return {
    stops,
    skipped,
    legs,
    stretches,
    countries,
    totals: { ...addUp(countries), days: days.length, borders: Math.max(0, stretches.length - 1) },
    drives,
    days,
    daysBehind,
    daysToSpare: lastDate && trip.returnDate ? daysBetween(lastDate, trip.returnDate) : null,
    closures,
    stays,
    ...placeFuelGaps(legs, trip),
    lastReached: stops[reachedIndex] ?? null,
    // The start is where the traveller is, unless it is all that there is.
    nextStop: nextStopAfter(stops, legs.length > 0 ? Math.max(0, reachedIndex) : reachedIndex),
  };
}

const keptItinerary = keptWhileSame<readonly Stop[], Itinerary>();

/** The very same itinerary for all who ask, until one of the things that it follows from changes. */
export function itineraryOf(
  { trip, stops, lodgings, closures, crossingNotes }: TripContent,
  answers: Answers,
): Itinerary {
  const inputs: Parameters<typeof buildItinerary> = [
    trip,
    stops,
    answers,
    lodgings,
    closures,
    crossingNotes,
  ];
  return keptItinerary(stops, inputs, () => buildItinerary(...inputs));
}
