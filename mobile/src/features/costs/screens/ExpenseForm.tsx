import { useNavigation } from '@react-navigation/native';
import { likelyPayment, payables } from '@sulear/core/estimate';
import { statusOf } from '@sulear/core/itinerary';
import { EXPENSE_CATEGORIES, type Expense } from '@sulear/core/records';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changedValues } from '../../../components/form/changed-values';
import { ChipsField } from '../../../components/form/ChipsField';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/use-schema-form';
import { confirm, showToast } from '../../../components/ui/feedback';
import { useFormat } from '../../../i18n/format';
import { useToday } from '../../../platform/today';
import { MoneyFields, RateField, ValueInReais } from '../../money';
import { NewcomerQuestion } from '../../split';
import type { TripView } from '../../trips';
import { addExpense, deleteExpense, updateExpense } from '../actions';
import { CATEGORY_ICONS } from './category-icons';
import {
  expenseSchema,
  expenseText,
  newExpenseText,
  tieOf,
  type ExpenseValues,
} from './expense-schema';
import { FillUpFields } from './FillUpFields';
import { PaysForFields } from './PaysForFields';
import { WhoPaidFields } from './WhoPaidFields';

interface ExpenseFormProps extends TripView {
  expenseId?: string;
  /** For a new expense: the stay or planned cost that it pays for. */
  paysFor?: string;
  /** Leaves the amount of that payment to be typed. */
  deposit?: boolean;
}

/** It opens ready for a fill-up: only the amount is missing. */
export function ExpenseForm({
  expenseId,
  paysFor: payableId,
  deposit,
  ...view
}: ExpenseFormProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const { content } = view;
  const [expense] = useState(() => content.expenses.find(({ id }) => id === expenseId));
  const [owed] = useState(() =>
    payables({
      ...view,
      content: { ...content, expenses: content.expenses.filter(other => other !== expense) },
    }),
  );
  const payable = owed.find(({ id }) => id === payableId);
  const form = useSchemaForm(
    expenseSchema,
    expense
      ? expenseText(expense, owed, format)
      : newExpenseText(view, { payable, deposit }, today, format),
  );
  const chosenId = useWatch({ control: form.control, name: 'paysFor' });

  /** "Pays for" is easy to miss, and a stay paid ahead without it would count twice. */
  async function askWhatItPays(values: ExpenseValues): Promise<ExpenseValues> {
    const { paysFor, category, money, note } = values;
    const isBeforeTrip = statusOf(content, today) === 'planning';
    const likely = !paysFor && likelyPayment(owed, { ...money, category, note }, isBeforeTrip);
    const isMeant =
      likely &&
      (await confirm({
        title: t('expense.isItFor', { name: likely.payable.name }),
        message: t('expense.isItForWhy'),
        confirmLabel: t('expense.itIs'),
        cancelLabel: t('expense.itIsNot'),
        needsAnswer: true,
      }));
    return isMeant ? { ...values, paysFor: likely.payable.id, inFull: likely.inFull } : values;
  }

  async function add(values: ExpenseValues): Promise<void> {
    const { paysFor, inFull, ...fields } = values;
    const { category, amountBRL } = await addExpense(content.trip.id, {
      ...fields,
      ...tieOf(await askWhatItPays(values), owed),
    });
    const words = { category: t(`costs.categories.${category}`), amount: format.money(amountBRL) };
    showToast({ message: t('costs.expenseAdded', words) });
  }

  function update({ id }: Expense, values: ExpenseValues): Promise<Expense> {
    const { paysFor, inFull, ...fields } = changedValues(form, values);
    const retied =
      paysFor !== undefined || (values.paysFor && (fields.money || inFull !== undefined));
    return updateExpense(id, retied ? { ...fields, ...tieOf(values, owed) } : fields);
  }

  async function save(values: ExpenseValues): Promise<void> {
    await (expense ? update(expense, values) : add(values));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(expense ? 'costs.editExpense' : 'costs.addExpense')}
      subtitle={content.trip.name}
      form={form}
      onSubmit={save}
      pinned={<ValueInReais dated={!expense} />}
      removal={
        expense && {
          label: t('costs.deleteExpense'),
          run: () => deleteExpense(expense).then(() => navigation.goBack()),
        }
      }>
      <MoneyFields label={t('money.amount')} autoFocus={!expense && (deposit || !payable?.owed)} />
      <NewcomerQuestion content={content} />
      {payable && <PaysForFields owed={owed} />}
      <ChipsField
        name="category"
        label={t('costs.category')}
        choices={EXPENSE_CATEGORIES.map(value => ({
          value,
          label: t(`costs.categories.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <RateField
        saved={expense ?? owed.find(({ id }) => id === chosenId)}
        history={expense ? [] : content.expenses}
      />
      <WhoPaidFields content={content} />
      <FillUpFields />
      {!payable && owed.length > 0 && <PaysForFields owed={owed} />}
      <DateField name="date" label={t('costs.date')} />
      <TextField name="note" label={t('costs.note')} optional />
    </FormScreen>
  );
}
