import { townFinder } from './night-towns.ts';
import type { Leg, Drive } from './types.ts';

const GRACE_MINUTES = 60;

/** The days that a drive takes. Waits at borders and ferries are no part of `minutes`. */
export function drivingDays(minutes: number, dailyDrivingHours: number): number {
  return Math.max(1, Math.ceil((minutes - GRACE_MINUTES) / (dailyDrivingHours * 60)));
}

function needsNight(driveMinutes: number, next: Leg, hours: number): boolean {
  const halfADay = (hours * 60) / 2;
  return (
    driveMinutes >= halfADay &&
    drivingDays(driveMinutes + next.minutes, hours) > drivingDays(driveMinutes, hours)
  );
}

/** Numbers the days of a drive's stops, and puts a night where each day but the last ends. */
function spreadOverDays({ legs, days, minutes, long }: Drive): void {
  const start = legs[0]!.from;
  const firstDay = start.day + start.nights;
  const townNear = townFinder(days > 1 ? legs : []);
  let nights = 0;
  let elapsed = 0;
  const dayEnd = (): number => (minutes * (nights + 1)) / days;
  for (const leg of legs) {
    for (const part of leg.parts) {
      while (dayEnd() < elapsed + part.minutes) {
        const { countryCode, fromKm, toKm } = part;
        const atKm = fromKm + ((toKm - fromKm) * (dayEnd() - elapsed)) / part.minutes;
        leg.roadNights.push({
          leg,
          part,
          countryCode,
          atKm,
          ...townNear(leg, atKm),
          day: firstDay + nights,
          date: null,
        });
        nights++;
      }
      elapsed += part.minutes;
    }
    leg.longDay = long;
    leg.to.day = firstDay + nights;
  }
}

/** Gives automatic stops their nights, and cuts the driving into drives and days. */
export function planDays(legs: readonly Leg[], hours: number): Drive[] {
  const drives: Drive[] = [];
  let first = 0;
  let minutes = 0;
  legs.forEach((leg, index) => {
    const { to } = leg;
    const next = legs[index + 1];
    minutes += leg.minutes;
    if (next && to.stop.nights === null && needsNight(minutes, next, hours)) {
      to.nights = Math.max(1, to.nights);
    }
    if (!next || to.nights > 0) {
      const days = drivingDays(minutes, hours);
      const long = minutes > days * hours * 60;
      drives.push({
        legs: legs.slice(first, index + 1),
        minutes,
        days,
        minutesPerDay: Math.round(minutes / days),
        long,
      });
      first = index + 1;
      minutes = 0;
    }
  });
  drives.forEach(spreadOverDays);
  return drives;
}
