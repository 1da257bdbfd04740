import { sumBy } from 'es-toolkit/math/sumBy';
import { measureLine, toLonLat } from '../geo/index.ts';
import { countBefore, runningSums } from '../lists/index.ts';
import { tripLodgingStyle, type HeldDrive, type Point, type TripBody } from '../records/index.ts';
import {
  chooseNights,
  GRACE_MINUTES,
  isSuddenHeight,
  SHORTEST_DAY,
  type Habits,
} from './choose-nights.ts';
import { countedMinutes } from './leg-crossings.ts';
import { automaticStopAt, isFoundBed, placesAlong } from './night-places.ts';
import { bedFinder } from './stays.ts';
import { isWayside } from './stop-places.ts';
import type { Drive, Leg, NightPlace, RoadNight, Stay } from './types.ts';

/** Routing a leg afresh from a town on it moves its time by less than this. */
const REROUTED = { minutes: 90, share: 0.1 };
/** Unless it finds a quicker road from there, which saves up to this share. */
const SHORT_CUT = 0.4;

interface Route {
  legs: readonly Leg[];
  hours: number;
  /** The time from the start to each stop. */
  clock: number[];
  /** Which stops have automatic nights at a pass, a border or a viewpoint. */
  wayside: boolean[];
  /** For each stop, the next one that is neither wayside nor a bed found on the way. */
  onward: number[];
}

/** The days that a drive takes. Of the waits, only typed ones are part of `minutes`. */
export function drivingDays(minutes: number, dailyDrivingHours: number): number {
  return Math.max(1, Math.ceil((minutes - GRACE_MINUTES) / (dailyDrivingHours * 60)));
}

export function habitsOf(trip: TripBody): Habits {
  return {
    limitMinutes: trip.dailyDrivingHours * 60,
    isCamper: tripLodgingStyle(trip) === 'camping',
  };
}

function routeOf(legs: readonly Leg[], hours: number): Route {
  const wayside = legs.map(
    (leg, index) =>
      index > 0 &&
      leg.from.stop.nights === null &&
      leg.from.nights === 0 &&
      isWayside(legs[index - 1]!, leg),
  );
  const onward = legs.map(leg => leg.to.index);
  for (let index = legs.length - 1; index > 0; index--) {
    if (wayside[index] || isFoundBed(legs[index]!.from)) {
      onward[index - 1] = onward[index]!;
    }
  }
  return { legs, hours, clock: runningSums(legs, countedMinutes), wayside, onward };
}

/** Whether the night that would fall at stop `index` can be spent in a town before or after it. */
function townServes(
  { legs, hours, clock, onward }: Route,
  first: number,
  index: number,
  accept: (place: NightPlace) => boolean,
): boolean {
  const limit = hours * 60;
  const [start, end] = [clock[first]!, clock[onward[index]!]!];
  const daysTo = drivingDays(clock[index]! - start, hours);
  const daysAfter = drivingDays(end - start, hours) - daysTo;
  const shortest = limit * SHORTEST_DAY;
  const earliest = Math.max(start + daysTo * shortest, end - daysAfter * limit - GRACE_MINUTES);
  const latest = Math.min(start + daysTo * limit + GRACE_MINUTES, end - daysAfter * shortest);
  const from = Math.max(first, countBefore(clock, time => time < earliest) - 1);
  const to = Math.min(
    onward[index]!,
    countBefore(clock, time => time <= latest),
  );
  return placesAlong(legs.slice(from, to)).some(place => {
    const time = clock[from]! + place.minutes;
    return time >= earliest && time <= latest && accept(place);
  });
}

/** The index of the stop at which the drive from stop `first` ends. */
function endOfDrive(route: Route, first: number): number {
  const { legs, hours, clock, wayside, onward } = route;
  const daysToDrive = (from: number, to: number): number =>
    drivingDays(clock[to]! - clock[from]!, hours);
  const isLow = ({ metres }: Pick<NightPlace, 'metres'>): boolean =>
    !isSuddenHeight(legs[first]!.from.metres, metres);
  // Once a night has moved to a town, going on past the next stop could leave that town too early.
  let hasMovedNight = false;

  for (let index = first + 1; index < legs.length; index++) {
    const planned = legs[index]!.from;
    if (planned.stop.nights === 0 || isFoundBed(planned)) {
      continue;
    }
    if (planned.nights > 0 || (hasMovedNight && !wayside[index])) {
      return index;
    }
    const days = daysToDrive(first, index);
    const added = daysToDrive(first, wayside[index] ? index + 1 : onward[index]!) - days;
    if (added > 0 && clock[index]! - clock[first]! >= (hours * 60) / 2) {
      hasMovedNight = wayside[index]
        ? townServes(route, first, index, () => true)
        : added === 1 && !isLow(planned) && townServes(route, first, index, isLow);
      if (!hasMovedNight) {
        return index;
      }
    }
  }
  return legs.length;
}

export function straightKmThrough(points: readonly Point[]): number {
  return Math.round(measureLine(points.map(toLonLat)).lengthKm);
}

/** Where the drive held on stop `first` ends. Null once the stops, road or daily limit differ. */
function endOfHeldDrive({ legs, hours, clock }: Route, first: number): number | null {
  const held = legs[first]!.from.stop.drive;
  if (held?.hours !== hours) {
    return null;
  }
  const slack = Math.max(
    REROUTED.minutes,
    Math.min(held.minutes * REROUTED.share, (hours * 60) / 2),
  );
  for (let index = first + 1; index <= legs.length; index++) {
    const planned = legs[index - 1]!.to;
    const longer = clock[index]! - clock[first]! - held.minutes;
    if (planned.stop.id === held.toStopId) {
      const canEnd = planned.stop.nights !== 0 || index === legs.length;
      const stops = [legs[first]!.from.stop, ...legs.slice(first, index).map(leg => leg.to.stop)];
      const isShortCut =
        -longer <= held.minutes * SHORT_CUT && straightKmThrough(stops) === held.straightKm;
      return canEnd && longer <= slack && (-longer <= slack || isShortCut) ? index : null;
    }
    if (longer > slack || (planned.nights > 0 && !isFoundBed(planned))) {
      break;
    }
  }
  return null;
}

function spendNight(drive: Drive, place: NightPlace): void {
  const stop = place.leg === drive.legs[0] ? null : automaticStopAt(place);
  if (stop) {
    stop.nights++;
    return;
  }
  const nights = place.stay?.lodging.nights ?? 1;
  const night: RoadNight = { ...place, kind: 'night', drive, nights, day: 1, date: null };
  place.leg.roadNights.push(night);
  if (place.stay) {
    place.stay.roadNight = night;
  }
}

/** The drive from stop `first` as it was planned, which passes any bed found on the way. */
function plannedDrive(
  route: Route,
  first: number,
): { end: number; minutes: number; days: number; held: HeldDrive['nights'] } {
  const { legs, clock, hours } = route;
  const heldEnd = endOfHeldDrive(route, first);
  const end = heldEnd ?? endOfDrive(route, first);
  const minutes = clock[end]! - clock[first]!;
  const held = heldEnd ? legs[first]!.from.stop.drive!.nights : [];
  return { end, minutes, held, days: heldEnd ? held.length + 1 : drivingDays(minutes, hours) };
}

function plannedDrivingDays(route: Route): number {
  let total = 0;
  for (let first = 0; first < route.legs.length;) {
    const { end, days } = plannedDrive(route, first);
    total += days;
    first = end;
  }
  return total;
}

/**
 * Cuts the route into drives, and gives automatic stops and long legs their nights. `daysAdded` is
 * what beds found on the way cost the whole trip, since a later drive may make up for one.
 */
export function planDrives(
  legs: readonly Leg[],
  trip: TripBody,
  stays: readonly Stay[],
): { drives: Drive[]; daysAdded: number } {
  const route = routeOf(legs, trip.dailyDrivingHours);
  const { clock } = route;
  const daysPlanned = legs.some(leg => isFoundBed(leg.to)) ? plannedDrivingDays(route) : null;
  const habits = habitsOf(trip);
  const bedsOn = bedFinder(stays);
  const drives: Drive[] = [];
  for (let first = 0; first < legs.length;) {
    const { end, minutes, days, held } = plannedDrive(route, first);
    const whole = legs.slice(first, end);
    const planned =
      days > 1 && minutes > 0
        ? chooseNights({ legs: whole, minutes, days, held }, habits, bedsOn)
        : [];

    // A bed found on the way ends the drive, and leaves the nights before it where they were.
    const { to } = whole.find(leg => isFoundBed(leg.to)) ?? whole[whole.length - 1]!;
    const nights = planned.filter(({ leg }) => leg.from.index < to.index);
    const drive = {
      legs: whole.slice(0, to.index - first),
      minutes: clock[to.index]! - clock[first]!,
      nights,
    };
    nights.forEach(place => spendNight(drive, place));
    drives.push(drive);
    if (to.index < legs.length) {
      to.nights ||= 1;
    }
    first = to.index;
  }
  const daysDriven = sumBy(drives, drive => drive.nights.length + 1);
  return { drives, daysAdded: daysDriven - (daysPlanned ?? daysDriven) };
}
