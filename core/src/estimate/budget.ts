import { sumBy } from '../itinerary/index.ts';
import { fromCentavos, toCentavos } from '../money/index.ts';
import type { Decimal, ExpenseBody } from '../records/index.ts';

export interface Balance {
  /** Negative when over the budget. */
  remainingBRL: Decimal;
  overspendBRL: Decimal | null;
  /** How full the bar is, from 0 to 1. */
  share: number;
}

export function spending(expenses: readonly Pick<ExpenseBody, 'amountBRL'>[]): {
  totalBRL: Decimal;
} {
  return { totalBRL: fromCentavos(sumBy(expenses, expense => toCentavos(expense.amountBRL))) };
}

/** What is spent, or forecast, against the budget. Null with no budget. */
export function balance(budgetBRL: Decimal | null, usedBRL: Decimal): Balance | null {
  if (!budgetBRL) {
    return null;
  }
  const budget = toCentavos(budgetBRL);
  const used = toCentavos(usedBRL);
  return {
    remainingBRL: fromCentavos(budget - used),
    overspendBRL: used > budget ? fromCentavos(used - budget) : null,
    share: Math.min(1, used / (budget || 1)),
  };
}
