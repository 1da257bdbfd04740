import { drivingDays } from '@sulear/core/itinerary';
import { minBy } from 'es-toolkit/array/minBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Roads } from './roads.ts';
import type { Site } from './site.ts';

export interface Visit {
  site: Site;
  nights: number;
}

/** The time that a draft has, and the roads that use it up. */
export interface Allowance {
  days: number;
  dailyHours: number;
  roads: Roads;
}

/** The nights that fall between stops, because a drive takes more than a day. */
export function roadNights(visits: readonly Visit[], { roads, dailyHours }: Allowance): number {
  let nights = 0;
  let minutes = 0;
  for (let at = 1; at < visits.length; at++) {
    minutes += roads.minutes(visits[at - 1]!.site, visits[at]!.site);
    if (visits[at]!.nights > 0 || at === visits.length - 1) {
      nights += drivingDays(minutes, dailyHours) - 1;
      minutes = 0;
    }
  }
  return nights;
}

/** As the app counts them once the draft is a trip. */
export function daysOf(visits: readonly Visit[], allowance: Allowance): number {
  return 1 + sumBy(visits, visit => visit.nights) + roadNights(visits, allowance);
}

export function fits(visits: readonly Visit[], allowance: Allowance): boolean {
  return daysOf(visits, allowance) <= allowance.days;
}

/** Lower comes first: a bed at every stop, the nights that each lacks most, and then spare ones. */
function turnOf({ site, nights }: Visit, wanted: number): number {
  return (nights < wanted ? nights / wanted : 1 + nights / (site.nights || 1)) - site.stars / 20;
}

/**
 * Shares out the days as nights, in proportion to those wanted and up to `most` of them.
 * Null when the driving alone takes too long.
 */
export function shareNights(
  wanted: readonly Visit[],
  allowance: Allowance,
  most: (visit: Visit) => number,
): Visit[] | null {
  const visits = wanted.map(({ site }) => ({ site, nights: 0 }));
  if (!fits(visits, allowance)) {
    return null;
  }
  const open = new Set(visits.keys());
  while (open.size) {
    const at = minBy([...open], index => turnOf(visits[index]!, wanted[index]!.nights))!;
    const visit = visits[at]!;
    visit.nights++;
    if (visit.nights > most(wanted[at]!) || !fits(visits, allowance)) {
      visit.nights--;
      open.delete(at);
    }
  }
  return visits;
}
