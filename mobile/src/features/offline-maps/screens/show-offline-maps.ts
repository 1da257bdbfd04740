import { navigationRef } from '../../../platform/navigation-ref';

/** Opens a trip's Offline Maps from anywhere, in the My Trips tab. */
export function showOfflineMaps(tripId: string): void {
  const params = { screen: 'OfflineMaps', params: { tripId }, initial: false, pop: true } as const;
  navigationRef.navigate('Tabs', { screen: 'TripsTab', params }, { pop: true });
}
