import { CommonActions } from '@react-navigation/native';
import type { Crossing } from '@sulear/core/itinerary';
import { navigationRef } from '../../../platform/navigation-ref';

/** Opens a border's or a ferry's screen in the tab in front. Home and My Trips both have it. */
export function showCrossing({ key: crossingKey, leg }: Crossing): void {
  const { tripId } = leg.from.stop;
  navigationRef.dispatch(CommonActions.navigate('Crossing', { tripId, crossingKey }));
}

/** Goes back to where the crossing was opened from, as the traveller left it. */
export function leaveCrossing(): void {
  for (const screen of ['Detour', 'Crossing']) {
    if (navigationRef.getCurrentRoute()?.name === screen) {
      navigationRef.goBack();
    }
  }
}
