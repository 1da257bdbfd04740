import type { Itinerary, PlannedStop } from '@sulear/core/itinerary';
import { stopName } from '../../../components/trips/stop-name';
import { i18n } from '../../../i18n';

export function nameBetween(first: PlannedStop, last: PlannedStop): string {
  const [from, to] = [stopName(first), stopName(last)];
  return from === to ? from : i18n.t('offlineMaps.names.between', { from, to });
}

/** "Mendoza to border", "Border to Santiago", "Ushuaia" */
export function regionName({ stretches }: Itinerary, index: number): string {
  const { stops } = stretches[index]!;
  const [first, last] = [stops[0], stops.at(-1)];
  const [entered, left] = [index > 0, index < stretches.length - 1];
  if (!first || !last) {
    return i18n.t('offlineMaps.names.through');
  }
  if (entered === left) {
    return nameBetween(first, last);
  }
  return left
    ? i18n.t('offlineMaps.names.toBorder', { from: stopName(first) })
    : i18n.t('offlineMaps.names.fromBorder', { to: stopName(last) });
}
