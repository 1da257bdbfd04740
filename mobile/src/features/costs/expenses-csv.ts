import { writeCsv, type CsvCell } from '@sulear/core/csv';
import { tiedId } from '@sulear/core/estimate';
import type { Language } from '@sulear/core/money';
import type { Expense, TripContent } from '@sulear/core/records';
import { i18n } from '../../i18n';

/** One row for each expense, the oldest first. The amount times the rate gives the reais. */
export function expensesCsv({ expenses, lodgings, plannedCosts }: TripContent): string {
  const { t } = i18n;
  const categories = t('costs.categories', { returnObjects: true });
  const names = new Map([...lodgings, ...plannedCosts].map(({ id, name }) => [id, name]));
  const columns: [string, (expense: Expense) => CsvCell][] = [
    [t('costs.date'), ({ date }) => date],
    [t('costs.category'), ({ category }) => categories[category]],
    [t('money.amount'), ({ amount }) => ({ decimal: amount })],
    [t('money.currency'), ({ currency }) => currency],
    [t('expense.rateColumn'), ({ rateToBRL }) => ({ decimal: rateToBRL })],
    [t('money.inReais'), ({ amountBRL }) => ({ decimal: amountBRL })],
    [t('expense.litres'), ({ litres }) => litres && { decimal: litres }],
    [`${t('expense.odometer')} (km)`, ({ odometerKm }) => odometerKm],
    [t('expense.paysFor'), expense => names.get(tiedId(expense) ?? '') ?? null],
    [t('costs.note'), ({ note }) => note],
  ];
  const rows = expenses.map(expense => columns.map(([, cellOf]) => cellOf(expense))).reverse();
  return writeCsv([columns.map(([title]) => title), ...rows], i18n.language as Language);
}
