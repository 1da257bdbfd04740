import type { Way } from '@sulear/core/contract';
import type { Leg } from '@sulear/core/itinerary';
import type { Avoidable, Trip } from '@sulear/core/records';
import { i18n } from '../../i18n';
import { chooseWay, setLegAvoid } from '../legs';
import { offerUndo } from '../trips';

function offerWayBack({ from, to, way }: Leg, message: string): void {
  offerUndo(message, edit =>
    edit.update('stop', from.stop.id, { way: way && { ...way, nextStopId: to.stop.id } }),
  );
}

export async function takeWay(leg: Leg, way: Way, name: string): Promise<void> {
  await chooseWay(leg, way);
  offerWayBack(leg, i18n.t('ways.taken', { name }));
}

export function avoidTheSame(a: readonly Avoidable[], b: readonly Avoidable[]): boolean {
  return a.length === b.length && a.every(kind => b.includes(kind));
}

/** A leg that is set to avoid just what its trip does follows the trip again. */
export async function avoidOnLeg(trip: Trip, leg: Leg, avoid: Avoidable[]): Promise<void> {
  if (!avoidTheSame(avoid, leg.avoid)) {
    await setLegAvoid(leg, avoidTheSame(avoid, trip.avoid) ? null : avoid);
    offerWayBack(leg, i18n.t('ways.avoidSaved'));
  }
}
