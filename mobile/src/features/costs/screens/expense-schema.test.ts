import { NO_SPLIT } from '@sulear/core/balances';
import { expect, test, vi } from 'vitest';
import { Format } from '../../../i18n/format';
import { expenseSchema, expenseText, tieOf } from './expense-schema';

vi.mock('../../money', () => import('../../money/screens/typed-money'));

const tie = { lodgingId: null, plannedCostId: 'tour' };
const owed = [{ id: 'tour', tie, currency: 'USD', owed: '300', owedBRL: '1500.00' }];
const saved = { ...tie, category: 'other', date: '2027-01-09', currency: 'USD', rateToBRL: '5' };

test.each([
  ['a deposit raised to the whole price', '100', false, '300', true],
  ['a whole payment cut to a deposit', '300', true, '100', false],
  ['a discounted price that is corrected', '250', true, '260', true],
])('%s', (_, amount, paidInFull, retyped, settles) => {
  const typed = expenseText({ ...saved, ...NO_SPLIT, amount, paidInFull }, owed, new Format('pt'));
  const values = expenseSchema.parse({ ...typed, money: { ...typed.money, amount: retyped } });
  expect(tieOf(values, owed)).toEqual({ ...tie, paidInFull: settles });
});
