import { expenseForLodging, outgrownPayments, repricedExpense } from '@sulear/core/estimate';
import {
  bestInsertion,
  offersFor,
  takeOffer,
  type Itinerary,
  type RoadNight,
  type TripView,
} from '@sulear/core/itinerary';
import type { BodyInputOf, CalendarDay, Lodging, LodgingBody } from '@sulear/core/records';
import { onceId } from '@sulear/core/sync';
import { contentOf, editRecords } from '../../data/library';
import { i18n } from '../../i18n';
import { storeSplit } from '../split';
import { addStop, changeTrip } from '../stops';
import { deleteWithUndo, offerUndo } from '../trips';

export function addLodging(body: BodyInputOf<'lodging'>): Promise<Lodging> {
  return editRecords(edit => edit.create('lodging', body));
}

/** The night's town becomes a stop, so the entry keeps its date even on a road that is driven twice. */
export async function addLodgingForNight(
  view: TripView,
  night: RoadNight,
  body: BodyInputOf<'lodging'>,
): Promise<Lodging> {
  const { own } = offersFor(view, night);
  const change = own && body.nights > 0 ? takeOffer(view, own) : null;
  if (!change?.newStop) {
    return addLodging(body);
  }
  const newStop = { ...change.newStop, nights: body.nights };
  await changeTrip(
    body.tripId,
    { ...change, newStop },
    i18n.t('lodging.nowAStop', { name: newStop.name }),
  );
  return addLodging({ ...body, stopId: onceId('stop', newStop) });
}

/** A new cost also goes to the expense that the entry was logged as. After a deposit, a rise is owed. */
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
    } else if (before) {
      const [old, now] = [
        { ...before, amount: before.cost },
        { ...after, amount: after.cost },
      ];
      for (const paid of outgrownPayments(id, old, now, expenses)) {
        edit.update('expense', paid.id, { paidInFull: false });
      }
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
export async function logAsExpense(lodging: Lodging, date: CalendarDay): Promise<void> {
  const logged = await editRecords((edit, library) => {
    const content = contentOf(library, lodging.tripId);
    const payment = expenseForLodging(lodging, content.expenses, date);
    if (!payment) {
      return null;
    }
    const body = { ...payment, ...storeSplit(edit, content) };
    // With no stamp, the payer would lose to the blank of a phone that knows of no travellers.
    const priced = edit.stampOf('lodging', lodging.id, 'cost');
    const once = edit.addOnce('expense', body, {
      amount: priced,
      payerId: priced,
      sharerIds: priced,
    });
    // An earlier tap's expense may have been tied to something else since.
    return once.lodgingId === lodging.id ? once : edit.create('expense', body);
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
