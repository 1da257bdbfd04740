import type { Leg } from '@sulear/core/itinerary';
import { navigationRef } from '../../../platform/navigation-ref';

/** Opens a leg's screen from anywhere, in the My Trips tab. */
export function showLeg({ from }: Leg): void {
  const { id: stopId, tripId } = from.stop;
  const params = { screen: 'Leg', params: { tripId, stopId }, initial: false } as const;
  navigationRef.navigate('Tabs', { screen: 'TripsTab', params }, { pop: true });
}
