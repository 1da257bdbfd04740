import { CommonActions } from '@react-navigation/native';
import { navigationRef } from '../../../platform/navigation-ref';

/** Opens Ahead of me over the screen in front, which must be in the Home or My Trips tab. */
export function showAhead(tripId: string): void {
  navigationRef.dispatch(CommonActions.navigate('Ahead', { tripId }));
}
