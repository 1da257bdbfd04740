import type { Split } from '@sulear/core/balances';
import type { RealPrice } from '@sulear/core/estimate';
import { toBRL } from '@sulear/core/money';
import type { BodyInputOf, Decimal, Expense, ExpenseBody, Trip } from '@sulear/core/records';
import { showToast } from '../../components/ui/feedback';
import { contentOf, editRecords } from '../../data/library';
import { i18n } from '../../i18n';
import { storeSplit } from '../split';
import { deleteWithUndo, updateTrip } from '../trips';
import { setFuelPriceIn } from './estimate';

type Money = Pick<ExpenseBody, 'amount' | 'currency' | 'rateToBRL'>;
type ExpenseFields = Omit<
  BodyInputOf<'expense'>,
  keyof Money | keyof Split | 'amountBRL' | 'tripId'
> & {
  money: Money;
  split?: Split | null;
};

/** The value in reais is fixed here, and only ever written with the three that give it. */
function valued(money: Money): Money & Pick<ExpenseBody, 'amountBRL'> {
  return { ...money, amountBRL: toBRL(money.amount, money.rateToBRL) };
}

export function addExpense(
  tripId: string,
  { money, split, ...rest }: ExpenseFields,
): Promise<Expense> {
  return editRecords((edit, library) => {
    const people = storeSplit(edit, contentOf(library, tripId), split);
    return edit.create('expense', { ...rest, ...valued(money), ...people, tripId });
  });
}

export function updateExpense(
  id: string,
  { money, split, ...rest }: Partial<ExpenseFields>,
): Promise<Expense> {
  return editRecords((edit, library) => {
    const expense = edit.update('expense', id, { ...rest, ...(money && valued(money)), ...split });
    if (split) {
      storeSplit(edit, contentOf(library, expense.tripId), split);
    }
    return expense;
  });
}

export function deleteExpense(expense: Expense): Promise<void> {
  return deleteWithUndo(expense.id, i18n.t('costs.expenseDeleted'));
}

function announceEstimate(run: () => Promise<unknown>): void {
  showToast({ message: i18n.t('fillUps.taken'), action: { label: i18n.t('common.undo'), run } });
}

export async function takeRealConsumption(trip: Trip, kmPerLitre: Decimal): Promise<void> {
  await updateTrip(trip.id, { kmPerLitre });
  announceEstimate(() => updateTrip(trip.id, { kmPerLitre: trip.kmPerLitre }));
}

export async function takeRealPrice(trip: Trip, { countryCode, price }: RealPrice): Promise<void> {
  await setFuelPriceIn(trip.id, countryCode, price);
  announceEstimate(() =>
    setFuelPriceIn(trip.id, countryCode, trip.countryFuelPrices[countryCode] ?? null),
  );
}
