import { useNavigation } from '@react-navigation/native';
import { localDay } from '@sulear/core/calendar';
import { defaultExpenseCurrency } from '@sulear/core/estimate';
import { EXPENSE_CATEGORIES, expenseBodySchema } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { changedValues } from '../../../components/form/changed-values';
import { ChipsField } from '../../../components/form/ChipsField';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { showToast } from '../../../components/ui/feedback';
import { useFormat } from '../../../i18n/format';
import {
  blankMoney,
  MoneyFields,
  moneyText,
  RateField,
  typedMoney,
  ValueInReais,
} from '../../money';
import type { TripView } from '../../trips';
import { addExpense, deleteExpense, updateExpense } from '../actions';
import { CATEGORY_ICONS } from './category-icons';

interface ExpenseFormProps extends TripView {
  expenseId?: string;
}

const schema = expenseBodySchema.pick({ category: true, date: true }).extend({
  note: expenseBodySchema.shape.note.transform(note => note || null),
  money: typedMoney(expenseBodySchema.shape.amount),
});

/** It opens ready for a fill-up: only the amount is missing. */
export function ExpenseForm({ content, itinerary, expenseId }: ExpenseFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [expense] = useState(() => content.expenses.find(({ id }) => id === expenseId));
  const form = useSchemaForm(schema, {
    money: moneyText(expense ?? blankMoney(defaultExpenseCurrency(itinerary)), format),
    category: expense?.category ?? 'fuel',
    date: expense?.date ?? localDay(),
    note: expense?.note ?? '',
  });

  async function add(values: z.output<typeof schema>): Promise<void> {
    const { category, amountBRL } = await addExpense(content.trip.id, values);
    const words = { category: t(`costs.categories.${category}`), amount: format.money(amountBRL) };
    showToast({ message: t('costs.expenseAdded', words) });
  }

  async function save(values: z.output<typeof schema>): Promise<void> {
    await (expense ? updateExpense(expense.id, changedValues(form, values)) : add(values));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(expense ? 'costs.editExpense' : 'costs.addExpense')}
      form={form}
      onSubmit={save}
      pinned={<ValueInReais dated={!expense} />}
      removal={
        expense && {
          label: t('costs.deleteExpense'),
          run: () => deleteExpense(expense).then(() => navigation.goBack()),
        }
      }>
      <MoneyFields label={t('money.amount')} autoFocus={!expense} />
      <ChipsField
        name="category"
        label={t('costs.category')}
        choices={EXPENSE_CATEGORIES.map(value => ({
          value,
          label: t(`costs.categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <RateField saved={expense} history={expense ? [] : content.expenses} />
      <DateField name="date" label={t('costs.date')} />
      <TextField name="note" label={t('costs.note')} optional />
    </FormScreen>
  );
}
