import { minBy } from 'es-toolkit/array/minBy';
import { giveWay } from '../../fair/caller.ts';
import type { Task } from '../planner.ts';
import { CHARTED } from '../tour/road-chart.ts';
import { hopsOf, type Hop } from '../tour/roads.ts';
import { daysOf, roadNights, type Visit } from '../tour/schedule.ts';
import type { Site } from '../tour/site.ts';
import { isOpenTo } from './candidates.ts';

const MOST_DETOUR_MINUTES = 60;
/** A better town is worth this much more driving for each star. */
const MINUTES_PER_STAR = 20;

function addsNoBorder({ from, to }: Hop, site: Site): boolean {
  return from.countryCode !== to.countryCode || site.countryCode === to.countryCode;
}

/** Turns nights on the road into nights in towns on the way, where that takes no more days. */
export async function withStopovers(visits: Visit[], task: Task): Promise<Visit[]> {
  await giveWay(task.hangUp);
  const nightsOut = roadNights(visits, task);
  if (!nightsOut) {
    return visits;
  }
  const days = Math.max(task.days, daysOf(visits, task));
  const stops = visits.map(visit => visit.site);
  const towns = CHARTED.filter(site => site.nights > 0 && isOpenTo(task, site));
  const options = hopsOf(stops).flatMap((hop, at) =>
    towns
      .filter(site => site !== hop.from && site !== hop.to && addsNoBorder(hop, site))
      .filter(site => task.roads.detour(hop, site) <= MOST_DETOUR_MINUTES)
      .map(site => ({
        visits: visits.toSpliced(at + 1, 0, { site, nights: 1 }),
        minutes: task.roads.detour(hop, site) - site.stars * MINUTES_PER_STAR,
      })),
  );
  const helpful = options
    .map(option => ({ ...option, days: daysOf(option.visits, task) }))
    .filter(option => option.days <= days && roadNights(option.visits, task) < nightsOut);
  const best = minBy(helpful, option => option.days * task.dailyHours * 60 + option.minutes);
  return best ? withStopovers(best.visits, task) : visits;
}
