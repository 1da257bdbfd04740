import { minBy } from 'es-toolkit/array/minBy';
import { giveWay } from '../../fair/caller.ts';
import type { Task } from '../planner.ts';
import { CHARTED } from '../tour/road-chart.ts';
import { hopsOf, type Hop } from '../tour/roads.ts';
import { daysOf, roadNights, type Visit } from '../tour/schedule.ts';
import type { Spot } from '../tour/spot.ts';
import { isOpenTo } from './candidates.ts';

const MOST_DETOUR_MINUTES = 60;
/** A better town is worth this much more driving for each star. */
const MINUTES_PER_STAR = 20;

function addsNoBorder({ from, to }: Hop, spot: Spot): boolean {
  return from.countryCode !== to.countryCode || spot.countryCode === to.countryCode;
}

/** Turns nights on the road into nights in towns on the way, where that takes no more days. */
export async function withStopovers(visits: Visit[], task: Task): Promise<Visit[]> {
  await giveWay(task.hangUp);
  const nightsOut = roadNights(visits, task);
  if (!nightsOut) {
    return visits;
  }
  const days = Math.max(task.days, daysOf(visits, task));
  const stops = visits.map(visit => visit.spot);
  const towns = CHARTED.filter(spot => spot.nights > 0 && isOpenTo(task, spot));
  const options = hopsOf(stops).flatMap((hop, at) =>
    towns
      .filter(spot => spot !== hop.from && spot !== hop.to && addsNoBorder(hop, spot))
      .filter(spot => task.roads.detour(hop, spot) <= MOST_DETOUR_MINUTES)
      .map(spot => ({
        visits: visits.toSpliced(at + 1, 0, { spot, nights: 1 }),
        minutes: task.roads.detour(hop, spot) - spot.stars * MINUTES_PER_STAR,
      })),
  );
  const helpful = options
    .map(option => ({ ...option, days: daysOf(option.visits, task) }))
    .filter(option => option.days <= days && roadNights(option.visits, task) < nightsOut);
  const best = minBy(helpful, option => option.days * task.dailyHours * 60 + option.minutes);
  return best ? withStopovers(best.visits, task) : visits;
}
