import type { Crossing } from '@sulear/core/itinerary';
import { navigationRef } from '../../../platform/navigation-ref';

/** Opens a border's or a ferry's screen from anywhere, in the My Trips tab. */
export function showCrossing({ key: crossingKey, leg }: Crossing): void {
  const { tripId } = leg.from.stop;
  const params = { screen: 'Crossing', params: { tripId, crossingKey }, initial: false } as const;
  navigationRef.navigate('Tabs', { screen: 'TripsTab', params }, { pop: true });
}
