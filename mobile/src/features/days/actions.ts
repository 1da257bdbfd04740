import { takeOffer, type NightOffer } from '@sulear/core/itinerary';
import { i18n } from '../../i18n';
import { changeTrip } from '../stops';
import type { TripView } from '../trips';

export function sleepInTown(view: TripView, offer: NightOffer): Promise<void> {
  const message = i18n.t('stops.added', { name: offer.town.name });
  return changeTrip(view.content.trip.id, takeOffer(view, offer), message);
}
