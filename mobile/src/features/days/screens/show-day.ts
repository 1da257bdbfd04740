import { CommonActions } from '@react-navigation/native';
import { navigationRef } from '../../../platform/navigation-ref';

/** Opens a day, by its number, in the tab in front. Home and My Trips both have the screen. */
export function showDay(tripId: string, day: number): void {
  navigationRef.dispatch(CommonActions.navigate('Day', { tripId, day }));
}
