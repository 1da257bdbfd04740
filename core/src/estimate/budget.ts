import { fromCentavos, toCentavos } from '../money/index.ts';
import type { Decimal } from '../records/index.ts';

export interface BudgetUse {
  /** Negative when over the budget. */
  remainingBRL: Decimal;
  overspendBRL: Decimal | null;
  /** How full the bar is, from 0 to 1. */
  share: number;
}

/** What is spent, or forecast, against the budget. Null with no budget. */
export function budgetUse(budgetBRL: Decimal | null, usedBRL: Decimal): BudgetUse | null {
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
