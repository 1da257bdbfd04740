import { localDay } from '@sulear/core/calendar';
import { expenseForLodging, repricedExpense } from '@sulear/core/estimate';
import { bestInsertion, type Itinerary } from '@sulear/core/itinerary';
import type { BodyInputOf, Lodging, LodgingBody } from '@sulear/core/records';
import { editRecords } from '../../data/library';
import { i18n } from '../../i18n';
import { addStop } from '../stops';
import { deleteWithUndo, offerUndo } from '../trips';

export function addLodging(body: BodyInputOf<'lodging'>): Promise<Lodging> {
  return editRecords(edit => edit.create('lodging', body));
}

/** A new cost also goes to the expense that the entry was logged as. */
export async function updateLodging(
  { id, tripId }: Lodging,
  change: Partial<LodgingBody>,
): Promise<void> {
  const earlier = await editRecords((edit, library) => {
    const { lodgings = [], expenses = [] } = library[tripId] ?? {};
    const before = lodgings.find(lodging => lodging.id === id);
    const after = edit.update('lodging', id, change);
    const repriced = before && repricedExpense(before, after, expenses);
    if (repriced) {
      edit.update('expense', repriced.expense.id, repriced.payment);
    }
    return repriced?.expense;
  });
  if (earlier) {
    const { amount, currency, rateToBRL, amountBRL } = earlier;
    offerUndo(i18n.t('lodging.repriced'), edit =>
      edit.update('expense', earlier.id, { amount, currency, rateToBRL, amountBRL }),
    );
  }
}

export function deleteLodging(lodging: Lodging): Promise<void> {
  return deleteWithUndo(lodging.id, i18n.t('lodging.deleted', { name: lodging.name }));
}

/** One expense, however often and on however many phones it is tapped, at the cost typed last. */
export async function logAsExpense(lodging: Lodging): Promise<void> {
  const logged = await editRecords((edit, library) => {
    const body = expenseForLodging(lodging, library[lodging.tripId]?.expenses ?? [], localDay());
    return (
      body && edit.addOnce('expense', body, { amount: edit.stampOf('lodging', lodging.id, 'cost') })
    );
  });
  if (logged) {
    offerUndo(i18n.t('lodging.loggedNow', { name: lodging.name }), edit => edit.remove(logged.id));
  }
}

/** The new stop is then the entry's nearest, and takes its nights. */
export function makeStopOf(lodging: Lodging, itinerary: Itinerary): Promise<string> {
  const { tripId, name, lat, lon, countryCode } = lodging;
  return addStop(tripId, { name, lat, lon, countryCode }, bestInsertion(itinerary, lodging).index);
}
