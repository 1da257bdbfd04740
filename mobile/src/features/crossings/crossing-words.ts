import type { Crossing } from '@sulear/core/itinerary';
import type { ClosureBody } from '@sulear/core/records';
import { stopName } from '../../components/trips/stop-name';
import { i18n } from '../../i18n';
import type { Format } from '../../i18n/format';

export function closureName({ name, type }: Pick<ClosureBody, 'name' | 'type'>): string {
  return name || i18n.t(`crossings.unnamed.${type}`);
}

export function crossingName({ mark, kind }: Crossing): string {
  return closureName({ name: mark?.name ?? null, type: kind });
}

/** "68 km from Río Gallegos". On a straight line, nobody knows where the border falls. */
export function kmFromStop({ leg, afterKm }: Crossing, format: Format): string | false {
  const words = afterKm < 1 ? 'crossings.at' : 'crossings.kmFrom';
  return leg.onRoad && i18n.t(words, { km: format.km(afterKm), stop: stopName(leg.from) });
}
