import { splitOf, travellerOf } from '@sulear/core/balances';
import { writeCsv, type CsvCell } from '@sulear/core/csv';
import { expenseCountries, tiedId } from '@sulear/core/estimate';
import type { TripView } from '@sulear/core/itinerary';
import type { Language } from '@sulear/core/money';
import type { Expense, TripContent } from '@sulear/core/records';
import { i18n } from '../../i18n';
import { countryName } from '../../i18n/countries';
import { nameOf, partyIn } from '../split';

type Column = [title: string, cellOf: (expense: Expense) => CsvCell];

/** None unless an expense is split. */
function peopleColumns(content: TripContent): Column[] {
  const party = partyIn(content);
  const named = (id?: string): string | null => (id ? nameOf(travellerOf(party, id)) : null);
  const columns: Column[] = [
    [i18n.t('split.paidBy'), expense => named(splitOf(party, expense)?.payerId)],
    [
      i18n.t('split.sharedBy'),
      expense => splitOf(party, expense)?.sharerIds.map(named).join(', ') ?? null,
    ],
  ];
  return content.expenses.some(expense => splitOf(party, expense)) ? columns : [];
}

/** One row for each expense, the oldest first. The amount times the rate gives the reais. */
export function expensesCsv(view: TripView): string {
  const { content } = view;
  const { expenses, lodgings, plannedCosts } = content;
  const { t } = i18n;
  const language = i18n.language as Language;
  const countries = expenseCountries(view);
  const categories = t('costs.categories', { returnObjects: true });
  const names = new Map([...lodgings, ...plannedCosts].map(({ id, name }) => [id, name]));
  const columns: Column[] = [
    [t('costs.date'), ({ date }) => date],
    [t('expense.countryColumn'), ({ id }) => countryName(countries.get(id) ?? '', language)],
    [t('costs.category'), ({ category }) => categories[category]],
    [t('money.amount'), ({ amount }) => ({ decimal: amount })],
    [t('money.currency'), ({ currency }) => currency],
    [t('expense.rateColumn'), ({ rateToBRL }) => ({ decimal: rateToBRL })],
    [t('money.inReais'), ({ amountBRL }) => ({ decimal: amountBRL })],
    ...peopleColumns(content),
    [t('expense.litres'), ({ litres }) => litres && { decimal: litres }],
    [`${t('expense.odometer')} (km)`, ({ odometerKm }) => odometerKm],
    [t('expense.paysFor'), expense => names.get(tiedId(expense) ?? '') ?? null],
    [t('costs.note'), ({ note }) => note],
  ];
  const rows = expenses.map(expense => columns.map(([, cellOf]) => cellOf(expense))).reverse();
  return writeCsv([columns.map(([title]) => title), ...rows], language);
}
