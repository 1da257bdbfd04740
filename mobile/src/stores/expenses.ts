import { toBRL } from '@sulear/core/money';
import type { Expense, ExpenseBody } from '@sulear/core/records';
import { i18n } from '../i18n';
import { deleteWithUndo } from './delete-with-undo';
import { editRecords } from './library';

type ExpenseFields = Omit<ExpenseBody, 'amountBRL' | 'lodgingId'>;

/** Changes the expense `id`, or else adds one. Its value in reais is fixed here, once. */
export function saveExpense(fields: ExpenseFields, id?: string): Promise<Expense> {
  const body = { ...fields, amountBRL: toBRL(fields.amount, fields.rateToBRL) };
  return editRecords(edit =>
    id ? edit.update('expense', id, body) : edit.create('expense', body),
  );
}

export function deleteExpense(expense: Expense): Promise<void> {
  return deleteWithUndo('expense', expense, i18n.t('costs.expenseDeleted'));
}
