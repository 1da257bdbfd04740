import { sumBy } from 'es-toolkit/math/sumBy';
import { addDays, daysBetween } from '../calendar/index.ts';
import { runningSums } from '../lists/index.ts';
import type { CalendarDay, Stop, TripBody } from '../records/index.ts';
import { minutesAt } from './course.ts';
import type { Halt, Leg, PlannedStop } from './types.ts';

/** Whoever arrives early has more likely cut a stay short than driven longer than this in a day. */
const LONGEST_DAY_MINUTES = 14 * 60;
/** A mistyped year must not make a million days. */
const MOST_DAYS_OFF_PLAN = 3660;
/** No time zone's day begins longer than this before UTC's. */
const EARLIEST_ZONE_MS = 14 * 3_600_000;

/** 1.0.0 took days that had not come. Such a mark says that the stop was reached, but not when. */
function isPostdated({ reachedOn, updatedAt }: Stop): boolean {
  return Date.parse(reachedOn!) - EARLIEST_ZONE_MS > updatedAt;
}

/** The day of each mark. Whoever reached a stop had passed the earlier ones by then. */
function reachedDays(stops: readonly PlannedStop[]): Map<Halt, CalendarDay> {
  const marks = new Map<Halt, CalendarDay>();
  let latest: CalendarDay | undefined;
  for (const planned of stops
    .filter(({ stop }) => stop.reachedOn && !isPostdated(stop))
    .reverse()) {
    const own = planned.stop.reachedOn!;
    latest = latest && latest < own ? latest : own;
    marks.set(planned, latest);
  }
  return marks;
}

function firstDate(
  halts: readonly Halt[],
  marks: ReadonlyMap<Halt, CalendarDay>,
  startDate: CalendarDay | null,
): CalendarDay | null {
  const start = halts[0] as PlannedStop;
  // Staying on at home puts the start off, and is no night of the trip.
  const putOffTo = start.nights === 0 ? start.stop.leavesOn : null;
  const date = startDate && putOffTo && putOffTo > startDate ? putOffTo : startDate;
  const marked = halts.findIndex(halt => marks.has(halt));
  const mark = marks.get(halts[marked]!);
  if (!mark || (marked > 0 && date && date <= mark)) {
    return date;
  }
  return addDays(mark, -sumBy(halts.slice(0, marked), halt => halt.nights));
}

/** Takes nights from the last of `halts` backwards. Each keeps `least`. Gives those taken. */
function takeNights(
  halts: readonly Halt[],
  wanted: number,
  least: (halt: Halt, index: number) => number,
): number {
  let left = wanted;
  for (let index = halts.length - 1; index >= 0 && left > 0; index--) {
    const halt = halts[index]!;
    const taken = Math.max(0, Math.min(left, halt.nights - least(halt, index)));
    halt.nights -= taken;
    left -= taken;
  }
  return wanted - left;
}

/** Makes the nights since the last mark those that really passed before `reached`. */
function fitToMark(
  since: readonly Halt[],
  reached: Halt,
  late: number,
  timeTo: (halt: Halt) => number,
): void {
  const slept = since.filter(halt => halt.nights > 0);
  if (late > 0) {
    const stayedAt = slept.filter(halt => halt.kind === 'stop').at(-1) ?? slept.at(-1) ?? since[0]!;
    stayedAt.nights += late;
    return;
  }
  const isNeeded = (halt: Halt, index: number): number => {
    const next = slept.find((other, at) => at > index && other.nights > 0) ?? reached;
    const withoutIt = timeTo(next) - timeTo(slept[index - 1] ?? since[0]!);
    return Number(halt === since[0] || withoutIt > LONGEST_DAY_MINUTES);
  };
  takeNights(slept, -late - takeNights(slept, -late, isNeeded), () => 0);
}

/** Brings a stop to the day that it is expected on, as far as it can. Gives the days that it moved. */
function fitToExpected(since: readonly Halt[], late: number, stayedOn: Halt | undefined): number {
  if (late > 0) {
    (since.filter(halt => halt.nights > 0).at(-1) ?? since[0]!).nights += late;
    return late;
  }
  return -takeNights(since.slice(since.indexOf(stayedOn!) + 1), -late, () => 0);
}

/** Changes the nights planned to fit what has happened. Gives the days that this has lost. */
function liveNights(
  halts: readonly Halt[],
  legs: readonly Leg[],
  marks: ReadonlyMap<Halt, CalendarDay>,
  first: CalendarDay,
  roadStays: TripBody['roadStays'],
): number {
  const clock = runningSums(legs, leg => leg.minutes);
  const timeTo = (halt: Halt): number =>
    halt.kind === 'stop'
      ? clock[halt.index]!
      : clock[halt.leg.from.index]! + minutesAt(halt.leg.course, halt.atKm);
  const leavingRoad = new Map(
    Object.entries(roadStays).map(([date, until]) => [daysBetween(first, date), until]),
  );
  const planned = sumBy(halts, halt => halt.nights);
  let nights = 0;
  let last = { at: 0, nights: 0 };
  let stayedOn: Halt | undefined;
  const nightsUntil = (date: CalendarDay): number =>
    Math.min(daysBetween(first, date), planned + MOST_DAYS_OFF_PLAN) - nights;

  halts.forEach((halt, at) => {
    const expectedOn = at > 0 && halt.kind === 'stop' && halt.stop.expectedOn;
    if (expectedOn && nights + nightsUntil(expectedOn) >= last.nights) {
      nights += fitToExpected(halts.slice(last.at, at), nightsUntil(expectedOn), stayedOn);
    }
    const mark = marks.get(halt);
    if (mark) {
      fitToMark(halts.slice(last.at, at), halt, nightsUntil(mark), timeTo);
      nights += nightsUntil(mark);
      last = { at, nights };
    }
    const leavesOn = halt.kind === 'stop' ? halt.stop.leavesOn : leavingRoad.get(nights);
    if (leavesOn && nightsUntil(leavesOn) > halt.nights) {
      halt.nights = nightsUntil(leavesOn);
      stayedOn = halt;
    }
    nights += halt.nights;
  });
  return nights - planned;
}

/** Numbers and dates every stop and night on the road. Gives the days that the trip is behind. */
export function setDates(
  stops: readonly PlannedStop[],
  legs: readonly Leg[],
  daysAdded: number,
  { startDate, roadStays }: TripBody,
): number {
  const halts = stops.flatMap((stop): Halt[] => [stop, ...(legs[stop.index]?.roadNights ?? [])]);
  const marks = reachedDays(stops);
  const first = halts.length > 0 ? firstDate(halts, marks, startDate) : null;
  const lost = first ? liveNights(halts, legs, marks, first, roadStays) : 0;
  let day = 1;
  let date = first;
  for (const halt of halts) {
    halt.day = day;
    halt.date = date;
    day += halt.nights;
    date = date && halt.nights > 0 ? addDays(date, halt.nights) : date;
    if (halt.kind === 'stop' && halt.date && halt.stop.plannedDate) {
      halt.daysLate = Math.max(0, daysBetween(halt.stop.plannedDate, halt.date));
    }
    if (halt.kind === 'night' && halt.nights === 0) {
      halt.leg.roadNights = halt.leg.roadNights.filter(night => night !== halt);
      if (halt.stay) {
        halt.stay.roadNight = null;
      }
    }
  }
  return first ? daysBetween(startDate ?? first, first) + lost + daysAdded : 0;
}
