import { createNavigationContainerRef } from '@react-navigation/native';

export const TRIP_SEGMENTS = ['route', 'costs', 'lodging', 'vehicle'] as const;
export type TripSegment = (typeof TRIP_SEGMENTS)[number];

export const navigationRef = createNavigationContainerRef();

/** Opens Trip Detail from anywhere, over My Trips, closing any form on the way. */
export function showTrip(tripId: string, segment: TripSegment = 'route'): void {
  const params = {
    screen: 'TripDetail',
    params: { tripId, segment },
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
