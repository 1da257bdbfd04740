import { countBefore, keptWhileSame } from '../lists/index.ts';
import type { HeldDrive } from '../records/index.ts';
import type { Course } from './course.ts';
import { ferryRideAt } from './crossings.ts';
import { placesAlong, roadsideFinder } from './night-places.ts';
import type { FindBeds } from './stays.ts';
import type { Leg, NightPlace } from './types.ts';

/** How far a day may run over the limit before the drive takes another. */
export const GRACE_MINUTES = 60;
/** Of the daily limit. A shorter day is a last resort, and half of it is not worth packing up for. */
export const SHORTEST_DAY = 1 / 4;
/** A ferry that takes longer sails through the night. */
const DAY_FERRY_MINUTES = 8 * 60;
const HIGH_METRES = 3000;
const LOW_METRES = 2500;

// The nights of a drive are the set that costs least. A day costs the square of its share of the
// limit, so even days cost least: moving a night an hour, at 8 hours a day, adds 0.03.
const TOWN_COSTS = { city: 0, largeTown: 0.015, town: 0.035, village: 0.08 };
const LARGE_TOWN_PEOPLE = 10_000;
const NO_CAMPSITE = 0.08;
const AT_DRIVE_THROUGH = 0.3;
const EACH_MINUTE_OVER = 1 / 40;
const SUDDEN_HEIGHT = 10;
const SHORT_DAY = 20;
export const NO_PLACE = 100;
const PAST_THE_GRACE = 120;
const ON_A_DAY_FERRY = 150;
const OUT_OF_REACH = 1000;
const AS_HELD = -300;
const OWN_BED = -700;

export interface Habits {
  limitMinutes: number;
  isCamper: boolean;
}

/** A day's start or end. */
export type Moment = Pick<NightPlace, 'minutes' | 'metres'>;

interface Step {
  at: Moment;
  cost: number;
  before: Step | null;
}

export function isSuddenHeight(before: number | null, metres: number | null): boolean {
  return before !== null && metres !== null && before < LOW_METRES && metres > HIGH_METRES;
}

export function dayCost(minutes: number, limit: number): number {
  const over = minutes - limit;
  const cost = (minutes / limit) ** 2 + (over > 0 ? over * EACH_MINUTE_OVER : 0);
  if (minutes < (limit * SHORTEST_DAY) / 2 || over > 2 * GRACE_MINUTES) {
    return cost + OUT_OF_REACH;
  }
  if (minutes < limit * SHORTEST_DAY) {
    return cost + SHORT_DAY;
  }
  return over > GRACE_MINUTES ? cost + PAST_THE_GRACE : cost;
}

export function heightCost(before: Moment, { metres }: Moment): number {
  return isSuddenHeight(before.metres, metres) ? SUDDEN_HEIGHT + metres! / HIGH_METRES : 0;
}

export function placeCost({ leg, part, town, stay }: NightPlace, { isCamper }: Habits): number {
  if (stay) {
    return OWN_BED;
  }
  if (!part) {
    return leg.from.stop.nights === 0 ? AT_DRIVE_THROUGH : 0;
  }
  const { kind = 'town', population = 0, campsites } = town!;
  const size = TOWN_COSTS[kind === 'town' && population >= LARGE_TOWN_PEOPLE ? 'largeTown' : kind];
  return isCamper ? size / 2 + (campsites ? 0 : NO_CAMPSITE) : size;
}

function roadsideCost({ leg, part, atKm }: NightPlace): number {
  const ride = part?.ferry && ferryRideAt(leg, atKm);
  return ride && ride.minutes <= DAY_FERRY_MINUTES ? ON_A_DAY_FERRY : NO_PLACE;
}

/** What a held drive knows a night's place by. Null by the roadside. */
export function nameOf({ leg, part, town, stay }: NightPlace): string | null {
  return stay?.lodging.name ?? town?.name ?? (part ? null : leg.from.stop.name);
}

interface Candidate {
  place: NightPlace;
  cost: number;
}

/** Times to pull over wherever places are far apart, close enough that some set of days fits. */
function roadsideTimes(places: readonly NightPlace[], minutes: number, days: number): number[] {
  const steps = days * Math.ceil(minutes / days / (GRACE_MINUTES / 2));
  const times = [];
  for (let step = 1, next = 0; step < steps; step++) {
    const time = (minutes * step) / steps;
    while (next < places.length && places[next]!.minutes < time) {
      next++;
    }
    if ((places[next]?.minutes ?? minutes) - (places[next - 1]?.minutes ?? 0) > GRACE_MINUTES) {
      times.push(time);
    }
  }
  return times;
}

/** The cheapest of `steps`, which are in driving order, to end a day at `at` from. */
function bestStep(steps: readonly Step[], at: Moment, limit: number, isNight: boolean): Step {
  const best: Step = { at, cost: Infinity, before: null };
  for (let index = countBefore(steps, step => step.at.minutes < at.minutes); index-- > 0;) {
    const before = steps[index]!;
    const minutes = at.minutes - before.at.minutes;
    if (minutes > limit + 2 * GRACE_MINUTES && best.before) {
      break;
    }
    const cost = before.cost + dayCost(minutes, limit) + (isNight ? heightCost(before.at, at) : 0);
    if (cost < best.cost) {
      best.cost = cost;
      best.before = before;
    }
  }
  return best;
}

interface Wanted {
  legs: readonly Leg[];
  minutes: number;
  days: number;
  held: HeldDrive['nights'];
}

function cheapestNights(
  { legs, minutes, days, held }: Wanted,
  habits: Habits,
  bedsOn: FindBeds,
): NightPlace[] {
  const limit = habits.limitMinutes;
  const places = placesAlong(legs, bedsOn);
  const roadsideAt = roadsideFinder(legs);
  const heldTimes = held.flatMap(night =>
    night.town === null && night.minutes > 0 && night.minutes < minutes ? [night.minutes] : [],
  );
  const evenTimes = Array.from({ length: days - 1 }, (_, day) => (minutes * (day + 1)) / days);
  const times = places.length > 0 ? roadsideTimes(places, minutes, days) : [];
  const candidates: Candidate[] = [
    ...places.map(place => ({ place, cost: placeCost(place, habits) })),
    ...[...new Set([...heldTimes, ...evenTimes, ...times])].map(roadsideAt).map(place => ({
      place,
      cost: roadsideCost(place),
    })),
  ].sort((a, b) => a.place.minutes - b.place.minutes);

  const longest = limit + 2 * GRACE_MINUTES;
  let steps: Step[] = [{ at: { minutes: 0, metres: legs[0]!.from.metres }, cost: 0, before: null }];
  evenTimes.forEach((even, night) => {
    // A night is looked for within a day of its even place, so the work grows with the days alone.
    const earliest = Math.max(even - longest, minutes - (days - night - 1) * longest);
    const latest = Math.min(even + longest, (night + 1) * longest);
    const kept = held[night];
    const earlier = steps;
    steps = candidates
      .slice(
        countBefore(candidates, ({ place }) => place.minutes < Math.min(even, earliest)),
        countBefore(candidates, ({ place }) => place.minutes <= Math.max(even, latest)),
      )
      .map(({ place, cost }) => {
        const step = bestStep(earlier, place, limit, true);
        const isKept =
          kept &&
          (kept.town === null ? kept.minutes === place.minutes : kept.town === nameOf(place));
        step.cost += isKept ? cost + AS_HELD : cost;
        return step;
      });
  });

  const nights: NightPlace[] = [];
  const end = bestStep(steps, { minutes, metres: null }, limit, false);
  for (let step = end.before; step?.before; step = step.before) {
    nights.push(step.at as NightPlace);
  }
  return nights.reverse();
}

type Remade = 'leg' | 'part' | 'stay';
/** Legs, parts and stays are made anew at every edit, so they are kept by their positions. */
type KeptNight = Omit<NightPlace, Remade> & Record<Remade, number>;

// Every edit plans the trip again, and leaves most drives as they were.
const keptNights = keptWhileSame<Course, KeptNight[]>();

/** Where each day of a drive but the last ends. */
export function chooseNights(wanted: Wanted, habits: Habits, bedsOn: FindBeds): NightPlace[] {
  const { legs, days } = wanted;
  const positionOf = (leg: Leg): number => leg.from.index - legs[0]!.from.index;
  const beds = legs.map(bedsOn);
  const stays = beds.flat().map(bed => bed.stay);
  const inputs: unknown[] = [days, wanted.held.length, habits.limitMinutes, habits.isCamper];
  legs.forEach(({ course, from, to, crossings }, at) => {
    inputs.push(course, from.stop, from.nights, from.metres, from.countryCode, to.countryCode);
    crossings.forEach(crossing => inputs.push(crossing.countedMinutes));
    beds[at]!.forEach(({ stay, atKm }) => inputs.push(stay.lodging, atKm));
  });
  const nights = keptNights(legs[0]!.course, inputs, () =>
    cheapestNights(wanted, habits, leg => beds[positionOf(leg)]!).map(place => ({
      ...place,
      leg: positionOf(place.leg),
      part: place.leg.parts.indexOf(place.part!),
      stay: stays.indexOf(place.stay!),
    })),
  );
  return nights.map(place => {
    const leg = legs[place.leg]!;
    return { ...place, leg, part: leg.parts[place.part] ?? null, stay: stays[place.stay] ?? null };
  });
}
