import { onceEach } from '../geo/index.ts';
import type { Point } from '../records/index.ts';
import { isSuddenHeight } from './choose-nights.ts';
import { pointOnCourse } from './course.ts';
import { gapsOn } from './fuel-gaps.ts';
import { countedMinutes } from './leg-crossings.ts';
import { courseOf, factsOf } from './road-facts.ts';
import type { Day, FuelGap, Halt, Itinerary, RoadFacts } from './types.ts';

// Only the days on screen need these, so they are worked out when asked for.

/** Above this, a road's height is worth a warning. */
export const HIGH_ROAD_METRES = 3500;
/** Less is a village street, or the track to a campsite. */
export const NOTABLE_GRAVEL_KM = 5;

export type DayWarning =
  | { kind: 'long'; minutes: number }
  | { kind: 'gravel'; km: number }
  | { kind: 'height' | 'highNight'; metres: number }
  | { kind: 'fuelGap'; gap: FuelGap }
  | { kind: 'fuelUnknown' | 'noTown' };

const courseOfDay = onceEach((day: Day) => courseOf(day.slices));

/** Null on a day of rest, and when any of its road has no facts. */
export function factsOfDay(day: Day): RoadFacts | null {
  return day.slices.length > 0 ? factsOf(courseOfDay(day)) : null;
}

export function warningsOf(itinerary: Itinerary, day: Day): DayWarning[] {
  const { from, to, slices, gravelKm, hasNight } = day;
  const metres = factsOfDay(day)?.highest?.metres ?? 0;
  const isByTheRoad = to.kind === 'night' && to !== from && !(to.town ?? to.stay ?? to.part?.ferry);
  const warnings: (DayWarning | false)[] = [
    day.isLong && { kind: 'long', minutes: countedMinutes(day) },
    gravelKm >= NOTABLE_GRAVEL_KM && { kind: 'gravel', km: gravelKm },
    metres > HIGH_ROAD_METRES && { kind: 'height', metres },
    ...gapsOn(itinerary, slices).map((gap): DayWarning => ({ kind: 'fuelGap', gap })),
    slices.some(({ leg }) => !leg.onRoad) && { kind: 'fuelUnknown' },
    hasNight && isSuddenHeight(from.metres, to.metres) && { kind: 'highNight', metres: to.metres! },
    isByTheRoad && { kind: 'noTown' },
  ];
  return warnings.filter(warning => warning !== false);
}

export function pointOfHalt(halt: Halt): Point {
  const { lat, lon } =
    halt.kind === 'stop'
      ? halt.stop
      : (halt.stay?.lodging ?? halt.town ?? pointOnCourse(halt.leg.course, halt.atKm));
  return { lat, lon };
}
