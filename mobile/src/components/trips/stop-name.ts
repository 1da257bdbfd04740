import type { Leg, PlannedStop } from '@sulear/core/itinerary';
import { i18n } from '../../i18n';

/** A stop has no name until a town is found near it or the traveller gives it one. */
export function stopName({ stop, index }: PlannedStop): string {
  return stop.name || i18n.t('routeWords.unnamed', { number: index + 1 });
}

export function legName({ from, to }: Leg): string {
  return `${stopName(from)} → ${stopName(to)}`;
}
