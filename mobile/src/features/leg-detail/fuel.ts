import { refuelling } from '@sulear/core/estimate';
import type { Day, FillUp, Station } from '@sulear/core/itinerary';
import { useMemo } from 'react';
import { i18n } from '../../i18n';
import { useRates } from '../money';
import type { TripView } from '../trips';

export function useFillUps({ content: { trip }, itinerary }: TripView): Map<Day, FillUp[]> {
  const rates = useRates(cached => cached?.rates ?? null);
  return useMemo(() => refuelling(trip, itinerary, rates), [trip, itinerary, rates]);
}

/** A station is named after its brand, so its town goes with it. */
export function stationName({ name, near }: Pick<Station, 'name' | 'near'>): string {
  if (name) {
    return near && !name.includes(near) ? `${name}, ${near}` : name;
  }
  return near ? i18n.t('legDetail.fuelNear', { place: near }) : i18n.t('legDetail.fuel');
}

/** For a line that already speaks of fuel: an unnamed station goes by its town. */
export function stationPlace(station: Pick<Station, 'name' | 'near'>): string {
  return (!station.name && station.near) || stationName(station);
}
