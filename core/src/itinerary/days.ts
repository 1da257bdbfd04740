import { addDays } from '../calendar/index.ts';
import { addDoubt } from './certainty.ts';
import { minutesAt } from './course.ts';
import { countedMinutes } from './leg-crossings.ts';
import { addTravel, NO_TRAVEL } from './legs.ts';
import { shareOutSurfaces } from './road-facts.ts';
import type { Day, Halt, Leg, Part, PlannedStop } from './types.ts';

function within(least: number, most: number, value: number): number {
  return Math.max(0, least, Math.min(most, Math.round(value)));
}

/** A part before and after a place on it. The two add up to it in every whole figure. */
function splitPart(whole: Part, atKm: number): [Part, Part] {
  const { leg, fromKm, toKm } = whole;
  const share = toKm > fromKm ? (atKm - fromKm) / (toKm - fromKm) : 0;
  const km = within(0, whole.km, whole.km * share);
  const ferryKm = within(0, whole.ferryKm, whole.ferryKm * share);
  const spent = minutesAt(leg.course, atKm) - minutesAt(leg.course, toKm) + whole.minutes;
  const minutes = within(0, whole.minutes, spent);

  // Neither side can have more gravel and unknown road than it has km.
  const own = shareOutSurfaces(leg.course, { fromKm, toKm: atKm, km });
  const kmLeft = whole.km - km;
  const gravelKm = within(whole.gravelKm - kmLeft, whole.gravelKm, own.gravelKm);
  const gravelLeft = whole.gravelKm - gravelKm;
  const unknownKm = within(
    whole.unknownKm + gravelLeft - kmLeft,
    Math.min(whole.unknownKm, km - gravelKm),
    own.unknownKm,
  );
  return [
    { ...whole, toKm: atKm, km, gravelKm, unknownKm, ferryKm, minutes },
    {
      ...whole,
      fromKm: atKm,
      km: kmLeft,
      gravelKm: gravelLeft,
      unknownKm: whole.unknownKm - unknownKm,
      ferryKm: whole.ferryKm - ferryKm,
      minutes: whole.minutes - minutes,
    },
  ];
}

/** The day that begins at a halt after so many nights there. */
function morningAt(halt: Halt, nights: number): Day {
  return {
    ...NO_TRAVEL,
    day: halt.day + nights,
    date: halt.date && nights > 0 ? addDays(halt.date, nights) : halt.date,
    from: halt,
    to: halt,
    waitMinutes: 0,
    slices: [],
    stops: [],
    crossings: [],
    approximate: false,
    atLeast: false,
    isLong: false,
    hasNight: false,
    stay: null,
  };
}

/** Cuts the route at its nights, once they are all placed and dated. */
export function cutIntoDays(start: PlannedStop, legs: readonly Leg[]): Day[] {
  let day = morningAt(start, 0);
  const days = [day];

  function sleepAt(halt: Halt): void {
    day.to = halt;
    for (let nights = 1; nights <= halt.nights; nights++) {
      day.hasNight = true;
      days.push((day = morningAt(halt, nights)));
    }
  }

  function follow(leg: Leg, fromKm: number, toKm: number): void {
    const last = day.slices[day.slices.length - 1];
    if (last?.leg === leg) {
      last.toKm = toKm;
    } else {
      day.slices.push({ leg, fromKm, toKm });
      addDoubt(day, leg);
    }
  }

  function travel(part: Part): void {
    follow(part.leg, part.fromKm, part.toKm);
    addTravel(day, part);
  }

  function crossInto({ crossings }: Leg, part: Part | null): void {
    for (const crossing of crossings) {
      if (crossing.part === part) {
        day.crossings.push(crossing);
        day.waitMinutes += crossing.waitMinutes;
      }
    }
  }

  sleepAt(start);
  for (const leg of legs) {
    let next = 0;
    const { roadNights, course } = leg;
    while (roadNights[next]?.part === null) {
      sleepAt(roadNights[next++]!);
    }
    for (const part of leg.parts) {
      crossInto(leg, part);
      let rest = part;
      while (roadNights[next]?.part === part) {
        const night = roadNights[next++]!;
        const [before, after] = splitPart(rest, night.atKm);
        travel(before);
        sleepAt(night);
        rest = after;
      }
      travel(rest);
    }
    follow(leg, 0, course.lengthKm);
    crossInto(leg, null);
    day.stops.push(leg.to);
    sleepAt(leg.to);
  }
  return days;
}

/** Notes each day over the limit, on the day and on the leg where it ends. */
export function markLongDays(days: readonly Day[], dailyDrivingHours: number): void {
  for (const day of days) {
    const minutes = countedMinutes(day);
    if (minutes > dailyDrivingHours * 60) {
      const { leg } = day.slices[day.slices.length - 1]!;
      day.isLong = true;
      leg.longDayMinutes = Math.max(minutes, leg.longDayMinutes ?? 0);
    }
  }
}
