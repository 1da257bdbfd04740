import { byOrder, type Closure, type Lodging, type Stop, type TripBody } from '../records/index.ts';
import { distinctClosures } from './closures.ts';
import { setDates } from './dates.ts';
import { planDays } from './days.ts';
import { placeFuelGaps } from './fuel-gaps.ts';
import type { Answers } from './leg-answers.ts';
import { findLegCourses, stopCountries, type LegCourse } from './leg-courses.ts';
import { buildLeg } from './legs.ts';
import { nextStopAfter } from './progress.ts';
import { attachToRoadNights, attachToStops } from './stays.ts';
import { addUp, addUpByCountry, cutIntoStretches } from './stretches.ts';
import type { Itinerary, PlannedStop } from './types.ts';

function planStops(
  stops: readonly Stop[],
  legCourses: readonly LegCourse[],
  reachedIndex: number,
): PlannedStop[] {
  const countries = stopCountries(stops, legCourses);
  return stops.map((stop, index) => ({
    stop,
    index,
    countryCode: countries[index] ?? null,
    nights: stop.nights ?? 0,
    day: 1,
    date: null,
    daysLate: 0,
    reached: index <= reachedIndex,
  }));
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
): Itinerary {
  const ordered = [...records].sort(byOrder);
  const reachedIndex = ordered.reduce((last, stop, index) => (stop.reachedOn ? index : last), -1);
  const closures = distinctClosures(closed);
  const legCourses = findLegCourses(trip, ordered, answers, closures);
  const stops = planStops(ordered, legCourses, reachedIndex);
  const legs = legCourses.map((legCourse, index) =>
    buildLeg(legCourse, stops[index]!, stops[index + 1]!),
  );

  const stays = attachToStops(lodgings, stops);
  const drives = planDays(legs, trip.dailyDrivingHours);
  attachToRoadNights(stays, legs);
  setDates(stops, legs, trip.startDate);

  const stretches = stops[0] ? cutIntoStretches(stops[0], legs) : [];
  const countries = addUpByCountry(stretches);
  const totals = addUp(countries);
  return {
    stops,
    legs,
    stretches,
    countries,
    totals: {
      ...totals,
      days: stops.length > 0 ? totals.nights + 1 : 0,
      borders: Math.max(0, stretches.length - 1),
    },
    drives,
    closures,
    stays,
    ...placeFuelGaps(legs, trip),
    lastReached: stops[reachedIndex] ?? null,
    // The start is where the traveller is, unless it is all that there is.
    nextStop: nextStopAfter(stops, legs.length > 0 ? Math.max(0, reachedIndex) : reachedIndex),
  };
}
