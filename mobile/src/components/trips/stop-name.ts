import type { Day, Halt, Leg, PlannedStop } from '@sulear/core/itinerary';
import { i18n } from '../../i18n';

/** A stop has no name until a town is found near it or the traveller gives it one. */
export function stopName({ stop, index }: PlannedStop): string {
  return stop.name || i18n.t('routeWords.unnamed', { number: index + 1 });
}

export function haltName(halt: Halt): string {
  if (halt.kind === 'stop') {
    return stopName(halt);
  }
  const unnamed = halt.part?.ferry ? 'routeWords.onBoard' : 'routeWords.roadside';
  return halt.town?.name ?? halt.stay?.lodging.name ?? i18n.t(unnamed);
}

export function dayName({ from, to, slices }: Day): string {
  const place = haltName(to);
  if (slices.length > 0) {
    return `${haltName(from)} → ${place}`;
  }
  return to.kind === 'stop' || to.town ? i18n.t('routeWords.restIn', { place }) : place;
}

export function legName({ from, to }: Leg): string {
  return `${stopName(from)} → ${stopName(to)}`;
}
