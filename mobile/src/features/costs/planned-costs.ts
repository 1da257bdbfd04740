import { outgrownPayments, wholePrice } from '@sulear/core/estimate';
import { crossingPlaceKey } from '@sulear/core/itinerary';
import type { PlannedCost, PlannedCostBody } from '@sulear/core/records';
import { contentOf, editRecords } from '../../data/library';
import { i18n } from '../../i18n';
import { deleteWithUndo } from '../trips';

export type CostFields = Omit<PlannedCostBody, 'tripId' | 'fareAt'>;

/** A ferry's first cost is its fare, which stays one record when two phones each type it. */
export function planCost(tripId: string, fields: CostFields): Promise<PlannedCost> {
  return editRecords((edit, library) => {
    const fareAt = fields.crossing?.between === 'ferry' ? crossingPlaceKey(fields.crossing) : null;
    if (!fareAt || contentOf(library, tripId).plannedCosts.some(cost => cost.fareAt === fareAt)) {
      return edit.create('plannedCost', { ...fields, tripId });
    }
    return edit.chooseOnce('plannedCost', { ...fields, tripId, fareAt }, ['amount']);
  });
}

/** A rise is owed, even on a cost that was paid in full. */
export function updatePlannedCost(id: string, change: Partial<CostFields>): Promise<PlannedCost> {
  return editRecords((edit, library) => {
    const after = edit.update('plannedCost', id, change);
    const { trip, plannedCosts, expenses } = contentOf(library, after.tripId);
    const before = plannedCosts.find(cost => cost.id === id) ?? after;
    for (const paid of outgrownPayments(
      id,
      wholePrice(before, trip),
      wholePrice(after, trip),
      expenses,
    )) {
      edit.update('expense', paid.id, { paidInFull: false });
    }
    return after;
  });
}

export function deletePlannedCost(id: string): Promise<void> {
  return deleteWithUndo(id, i18n.t('plannedCosts.removed'));
}
