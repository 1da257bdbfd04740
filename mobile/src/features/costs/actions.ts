import { toBRL } from '@sulear/core/money';
import type { Expense, ExpenseBody } from '@sulear/core/records';
import { editRecords } from '../../data/library';
import { i18n } from '../../i18n';
import { deleteWithUndo } from '../trips';

type Money = Pick<ExpenseBody, 'amount' | 'currency' | 'rateToBRL'>;
type ExpenseFields = Pick<ExpenseBody, 'category' | 'date' | 'note'> & { money: Money };

/** The value in reais is fixed here, and only ever written with the three that give it. */
function valued(money: Money): Money & Pick<ExpenseBody, 'amountBRL'> {
  return { ...money, amountBRL: toBRL(money.amount, money.rateToBRL) };
}

export function addExpense(tripId: string, { money, ...rest }: ExpenseFields): Promise<Expense> {
  return editRecords(edit => edit.create('expense', { ...rest, ...valued(money), tripId }));
}

export function updateExpense(
  id: string,
  { money, ...rest }: Partial<ExpenseFields>,
): Promise<Expense> {
  return editRecords(edit => edit.update('expense', id, { ...rest, ...(money && valued(money)) }));
}

export function deleteExpense(expense: Expense): Promise<void> {
  return deleteWithUndo(expense.id, i18n.t('costs.expenseDeleted'));
}
