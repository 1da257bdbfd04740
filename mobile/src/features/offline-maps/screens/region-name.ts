import type { Itinerary, PlannedStop, Stretch } from '@sulear/core/itinerary';
import { stopName } from '../../../components/trips/stop-name';
import { i18n } from '../../../i18n';

/** An end with no name is a border. */
function fromTo(from: string | undefined, to: string | undefined): string {
  if (from && to) {
    return from === to ? from : i18n.t('offlineMaps.names.between', { from, to });
  }
  if (from) {
    return i18n.t('offlineMaps.names.toBorder', { from });
  }
  return to ? i18n.t('offlineMaps.names.fromBorder', { to }) : i18n.t('offlineMaps.names.through');
}

export function nameBetween(first: PlannedStop, last: PlannedStop): string {
  return fromTo(stopName(first), stopName(last));
}

/** The name of a stretch's last border, or of its two sides when it is such as "Chuí – Chuy". */
function exitNames(stretch: Stretch | undefined): string[] {
  const exit = stretch?.rows.at(-1);
  return (exit?.kind === 'border' && exit.mark?.name?.split(' – ')) || [];
}

/** "Salta to Paso de Jama", "Chuy to Montevideo", "Ushuaia" */
export function regionName({ stretches }: Itinerary, index: number): string {
  const { stops } = stretches[index]!;
  const [first, last] = [stops[0], stops.at(-1)];
  const [entered, left] = [index > 0, index < stretches.length - 1];
  if (first && last && entered === left) {
    return nameBetween(first, last);
  }
  return fromTo(
    entered ? exitNames(stretches[index - 1]).at(-1) : first && stopName(first),
    left ? exitNames(stretches[index])[0] : last && stopName(last),
  );
}
