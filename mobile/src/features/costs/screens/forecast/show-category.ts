import type { ExpenseCategory } from '@sulear/core/records';
import { navigationRef } from '../../../../platform/navigation-ref';

export function showCategory(tripId: string, category: ExpenseCategory): void {
  if (category === 'fuel') {
    navigationRef.navigate('FuelEstimate', { tripId });
  } else if (category === 'lodging') {
    navigationRef.navigate('LodgingEstimate', { tripId });
  } else {
    navigationRef.navigate('CategoryEstimate', { tripId, category });
  }
}
