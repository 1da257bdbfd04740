import type { Way } from '@sulear/core/contract';
import type { Leg } from '@sulear/core/itinerary';
import type { Avoidable, Stop, Trip } from '@sulear/core/records';
import { i18n } from '../../i18n';
import { chooseWay, setLegAvoid } from '../legs';
import { undoOnStop } from '../stops';
import { offerUndo } from '../trips';

function offerWayBack({ from, to, way }: Leg, written: Stop, message: string): void {
  const before = { ...from.stop, way: way && { ...way, nextStopId: to.stop.id } };
  offerUndo(message, undoOnStop('update', before, { way: written.way }));
}

export async function takeWay(leg: Leg, way: Way, name: string): Promise<void> {
  offerWayBack(leg, await chooseWay(leg, way), i18n.t('ways.taken', { name }));
}

export function avoidTheSame(a: readonly Avoidable[], b: readonly Avoidable[]): boolean {
  return a.length === b.length && a.every(kind => b.includes(kind));
}

/** A leg that is set to avoid just what its trip does follows the trip again. */
export async function avoidOnLeg(trip: Trip, leg: Leg, avoid: Avoidable[]): Promise<void> {
  if (!avoidTheSame(avoid, leg.avoid)) {
    const written = await setLegAvoid(leg, avoidTheSame(avoid, trip.avoid) ? null : avoid);
    offerWayBack(leg, written, i18n.t('ways.avoidSaved'));
  }
}
