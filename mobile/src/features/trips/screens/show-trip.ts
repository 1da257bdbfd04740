import { navigationRef } from '../../../platform/navigation-ref';
import type { RouteList, TripSegment } from '../trip-view';

/** Opens Trip Detail from anywhere, over My Trips, closing any form on the way. */
export function showTrip(tripId: string, segment: TripSegment = 'route', list?: RouteList): void {
  const params = {
    screen: 'TripDetail',
    params: { tripId, segment, list },
    initial: false,
    pop: true,
  } as const;
  navigationRef.navigate('Tabs', { screen: 'TripsTab', params }, { pop: true });
}

export function showMyTrips(): void {
  navigationRef.navigate(
    'Tabs',
    { screen: 'TripsTab', params: { screen: 'MyTrips', pop: true } },
    { pop: true },
  );
}

export function showRecentlyDeleted(): void {
  const params = { screen: 'RecentlyDeleted', initial: false, pop: true } as const;
  navigationRef.navigate('Tabs', { screen: 'TripsTab', params }, { pop: true });
}
