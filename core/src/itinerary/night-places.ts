import type { LegTown } from '../contract/index.ts';
import { onceEach } from '../geo/index.ts';
import { countBefore, runningSums } from '../lists/index.ts';
import { calendarDaySchema } from '../records/index.ts';
import { kmAfter, minutesAt, type Course } from './course.ts';
import { countedMinutes, typedWaits } from './leg-crossings.ts';
import type { FindBeds } from './stays.ts';
import { isWayside, metresAt, SAME_TOWN_KM, townAtStop } from './stop-places.ts';
import type { Leg, NightPlace, Part, PlannedStop, Stay } from './types.ts';

/** Where, when and how high a course passes something. */
interface Passing {
  atKm: number;
  minutes: number;
  metres: number | null;
}

function passingAt(course: Course, atKm: number): Passing {
  return { atKm, minutes: minutesAt(course, atKm), metres: metresAt(course, atKm) };
}

const townPassings = onceEach((course: Course) =>
  course.towns.map(town => passingAt(course, town.atKm)),
);

/** A stop that Sleep here tonight added, which is added for a date. */
export function isFoundBed({ stop, nights }: PlannedStop): boolean {
  return (
    nights > 0 && Boolean(stop.expectedOn) && calendarDaySchema.safeParse(stop.addedFor).success
  );
}

/** A port's town may be placed a little way out on the water. */
function partAshore({ parts }: Leg, atKm: number): Part | null {
  const index = Math.max(0, countBefore(parts, part => part.fromKm <= atKm) - 1);
  const part = parts[index];
  const ashore = part?.ferry ? parts[index + (2 * atKm < part.fromKm + part.toKm ? -1 : 1)] : part;
  return ashore && !ashore.ferry ? ashore : null;
}

/** The towns, stops and entries along a drive, in driving order. */
export function placesAlong(legs: readonly Leg[], bedsOn?: FindBeds): NightPlace[] {
  const places: NightPlace[] = [];
  // The drive's own ends, like any stop fit for a night, stand for the town that they are in.
  const isTown = [
    ...legs.map((leg, index) => index === 0 || !isWayside(legs[index - 1]!, leg)),
    true,
  ];
  let start = 0;
  legs.forEach((leg, index) => {
    const { course, from } = leg;
    const beds = bedsOn?.(leg) ?? [];

    function add(passing: Passing, town: LegTown | null, stay: Stay | null): void {
      const part = partAshore(leg, passing.atKm);
      if (part) {
        const atKm = Math.max(part.fromKm, Math.min(part.toKm, passing.atKm));
        const driven = atKm === passing.atKm ? passing.minutes : minutesAt(course, atKm);
        const minutes = start + Math.min(driven, leg.minutes) + typedWaits(leg.crossings, part);
        const { countryCode } = part;
        places.push({ leg, part, atKm, minutes, countryCode, metres: passing.metres, town, stay });
      }
    }

    if (index > 0 && !isFoundBed(from)) {
      const stay = beds.find(bed => bed.atKm === null)?.stay ?? null;
      const town = isTown[index] ? townAtStop(legs[index - 1]!, leg) : null;
      if (stay || town || (isTown[index] && from.stop.nights === null)) {
        const { countryCode, metres } = from;
        places.push({ leg, part: null, atKm: 0, minutes: start, countryCode, metres, town, stay });
      }
    }
    const fromKm = isTown[index] ? SAME_TOWN_KM : 0;
    const toKm = course.lengthKm - (isTown[index + 1] ? SAME_TOWN_KM : 0);
    townPassings(course).forEach((passing, at) => {
      if (passing.atKm >= fromKm && passing.atKm <= toKm) {
        add(passing, course.towns[at]!, null);
      }
    });
    for (const { stay, atKm } of beds) {
      if (atKm !== null) {
        add(passingAt(course, atKm), null, stay);
      }
    }
    start += countedMinutes(leg);
  });
  return places.sort((a, b) => a.minutes - b.minutes);
}

/** Finds where a drive is after some time. During a wait, that is just short of its crossing. */
export function roadsideFinder(legs: readonly Leg[]): (minutes: number) => NightPlace {
  const starts = runningSums(legs, countedMinutes);
  return minutes => {
    const index = countBefore(starts, start => start <= minutes) - 1;
    const leg = legs[index]!;
    const { course, parts, crossings } = leg;
    const drivenIn = (part: Part): number => minutes - starts[index]! - typedWaits(crossings, part);
    const part =
      parts[countBefore(parts, each => minutesAt(course, each.fromKm) < drivenIn(each)) - 1] ??
      null;
    const atKm = part ? Math.min(part.toKm, kmAfter(course, drivenIn(part))) : 0;
    const { countryCode } = part ?? leg.from;
    const metres = metresAt(course, atKm);
    return { leg, part, atKm, minutes, countryCode, metres, town: null, stay: null };
  };
}

/** The stop with automatic nights that a place is, if it is one. */
export function automaticStopAt({ leg, part }: NightPlace): PlannedStop | null {
  return !part && leg.from.stop.nights === null ? leg.from : null;
}
