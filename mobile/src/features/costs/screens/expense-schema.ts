import {
  covers,
  dayOfPayment,
  defaultExpenseCurrency,
  tiedId,
  type Payable,
} from '@sulear/core/estimate';
import type { TripView } from '@sulear/core/itinerary';
import { asThousands } from '@sulear/core/money';
import {
  expenseBodySchema,
  type CalendarDay,
  type Expense,
  type ExpenseBody,
} from '@sulear/core/records';
import { z } from 'zod';
import { typedDecimal, typedNumber } from '../../../components/form/typed-values';
import type { Format } from '../../../i18n/format';
import { blankMoney, moneyText, typedMoney } from '../../money';
import { splitSchema } from '../../split';

const { amount, note, litres, odometerKm } = expenseBodySchema.shape;

export const expenseSchema = expenseBodySchema.pick({ category: true, date: true }).extend({
  note: note.transform(text => text || null),
  money: typedMoney(amount),
  split: splitSchema,
  litres: typedDecimal(litres),
  odometerKm: typedNumber(odometerKm, asThousands),
  /** The id of a stay or a planned cost, or empty. */
  paysFor: z.string(),
  /** Null until the traveller says, while the amount decides. */
  inFull: z.boolean().nullable(),
});

export type TypedExpense = z.input<typeof expenseSchema>;
export type ExpenseValues = z.output<typeof expenseSchema>;

export function expenseText(
  expense: Expense,
  owed: readonly Payable[],
  format: Format,
): TypedExpense {
  const payable = owed.find(({ id }) => id === tiedId(expense));
  const { category, date, paidInFull, payerId, sharerIds } = expense;
  // A stay logged in one tap is covered without being marked, so only a guess is told by its mark.
  const follows = !payable || (payable.owed !== null && (covers(payable, expense) || !paidInFull));
  return {
    category,
    date,
    money: moneyText(expense, format),
    split: { payerId, sharerIds },
    note: expense.note ?? '',
    litres: format.editable(expense.litres),
    odometerKm: format.editable(expense.odometerKm),
    paysFor: payable?.id ?? '',
    inFull: follows ? null : paidInFull,
  };
}

/** What is owed, in the currency and at the rate that it was priced in. Null for a guess. */
export function owedText(payable: Payable, format: Format): TypedExpense['money'] | null {
  return payable.owed === null ? null : moneyText({ ...payable, amount: payable.owed }, format);
}

/** A fill-up that lacks only its amount, or else the payment of `payable`. */
export function newExpenseText(
  view: TripView,
  { payable, deposit }: { payable?: Payable; deposit?: boolean },
  today: CalendarDay,
  format: Format,
): TypedExpense {
  const stay = view.content.lodgings.find(({ id }) => id === payable?.id);
  const money =
    (payable && owedText(payable, format)) ??
    moneyText(blankMoney(stay?.currency ?? defaultExpenseCurrency(view, today)), format);
  return {
    category: payable?.category ?? 'fuel',
    date: payable ? dayOfPayment(view.itinerary, payable.id, today) : today,
    money: deposit ? { ...money, amount: '' } : money,
    split: null,
    note: payable?.name ?? '',
    litres: '',
    odometerKm: '',
    paysFor: payable?.id ?? '',
    inFull: null,
  };
}

export function tieOf(
  { paysFor, inFull, money }: ExpenseValues,
  owed: readonly Payable[],
): Pick<ExpenseBody, 'lodgingId' | 'plannedCostId' | 'paidInFull'> {
  const payable = owed.find(({ id }) => id === paysFor);
  return payable
    ? { ...payable.tie, paidInFull: inFull ?? covers(payable, money) }
    : { lodgingId: null, plannedCostId: null, paidInFull: false };
}
