import { CommonActions } from '@react-navigation/native';
import type { AheadFilter } from '@sulear/core/places';
import { navigationRef } from '../../../platform/navigation-ref';

/** Opens Ahead of me over the screen in front, which must be in the Home or My Trips tab. */
export function showAhead(tripId: string, firstFilter?: AheadFilter): void {
  navigationRef.dispatch(CommonActions.navigate('Ahead', { tripId, firstFilter }));
}
