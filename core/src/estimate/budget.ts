import { sumBy } from '../itinerary/index.ts';
import { fromCentavos, sumBRL, toCentavos } from '../money/index.ts';
import {
  EXPENSE_CATEGORIES,
  type Decimal,
  type ExpenseBody,
  type ExpenseCategory,
} from '../records/index.ts';
import type { Estimate, EstimatePart } from './estimate.ts';

export interface Spending {
  totalBRL: Decimal;
  /** Those with any spending, largest first. */
  categories: { category: ExpenseCategory; amountBRL: Decimal }[];
  /** Centavos paid for each lodging entry, by its id. */
  paidByLodging: ReadonlyMap<string, number>;
}

export interface Balance {
  /** Negative when over the budget. */
  remainingBRL: Decimal;
  overspendBRL: Decimal | null;
  /** How full the bar is, from 0 to 1. */
  share: number;
}

/** aheadBRL + paidAheadBRL + the greater of spentBRL and behindBRL. */
export interface ProjectionLine {
  /** The whole estimate less `behindBRL` and `settledBRL`. Zero until a stop is reached. */
  aheadBRL: Decimal;
  /** The share of the estimate that `paidAheadBRL` has paid: for each stay, at most its cost. */
  settledBRL: Decimal;
  /** Spent on stays that are still ahead. */
  paidAheadBRL: Decimal;
  /** The rest of what was spent. */
  spentBRL: Decimal;
  /** The estimate that `spentBRL` is held against: all of it, until a stop is reached. */
  behindBRL: Decimal;
  projectedBRL: Decimal;
}

export interface Projection {
  fuel: ProjectionLine;
  lodging: ProjectionLine;
  otherSpentBRL: Decimal;
  totalBRL: Decimal;
}

export function spending(
  expenses: readonly Pick<ExpenseBody, 'amountBRL' | 'category' | 'lodgingId'>[],
): Spending {
  const sums = EXPENSE_CATEGORIES.map(category => ({ category, centavos: 0 }));
  const byCategory = new Map(sums.map(sum => [sum.category, sum]));
  const paidByLodging = new Map<string, number>();
  for (const { amountBRL, category, lodgingId } of expenses) {
    const centavos = toCentavos(amountBRL);
    byCategory.get(category)!.centavos += centavos;
    if (lodgingId && category === 'lodging') {
      paidByLodging.set(lodgingId, (paidByLodging.get(lodgingId) ?? 0) + centavos);
    }
  }
  return {
    totalBRL: fromCentavos(sumBy(sums, sum => sum.centavos)),
    categories: sums
      .filter(sum => sum.centavos > 0)
      .sort((a, b) => b.centavos - a.centavos)
      .map(({ category, centavos }) => ({ category, amountBRL: fromCentavos(centavos) })),
    paidByLodging,
  };
}

/** What is spent, or projected, against the budget. Null with no budget. */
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

interface Advance {
  paid: number;
  estimated: number;
}

function projectionLine(
  part: EstimatePart | null,
  underWay: boolean,
  spent: number,
  advances: readonly Advance[],
): ProjectionLine {
  const whole = toCentavos(part?.costBRL ?? '0');
  const behind = underWay ? toCentavos(part?.behindBRL ?? '0') : whole;
  const paidAhead = sumBy(advances, ({ paid }) => paid);
  const settled = sumBy(advances, ({ paid, estimated }) => Math.min(paid, estimated));
  const ahead = whole - behind - settled;
  return {
    aheadBRL: fromCentavos(ahead),
    settledBRL: fromCentavos(settled),
    paidAheadBRL: fromCentavos(paidAhead),
    spentBRL: fromCentavos(spent - paidAhead),
    behindBRL: fromCentavos(behind),
    projectedBRL: fromCentavos(ahead + paidAhead + Math.max(spent - paidAhead, behind)),
  };
}

/** What the trip will have cost at its end, without future food, tolls and ferries. */
export function projection(estimate: Estimate, spent: Spending): Projection {
  const { underWay } = estimate;
  const spentOn = (wanted: ExpenseCategory): number =>
    toCentavos(spent.categories.find(({ category }) => category === wanted)?.amountBRL ?? '0');
  const advances = (underWay ? [...estimate.lodging.entriesAheadBRL] : []).map(([id, costBRL]) => ({
    paid: spent.paidByLodging.get(id) ?? 0,
    estimated: toCentavos(costBRL),
  }));
  const fuel = projectionLine(estimate.fuel, underWay, spentOn('fuel'), []);
  const lodging = projectionLine(estimate.lodging, underWay, spentOn('lodging'), advances);
  const otherSpentBRL = fromCentavos(
    toCentavos(spent.totalBRL) - spentOn('fuel') - spentOn('lodging'),
  );
  return {
    fuel,
    lodging,
    otherSpentBRL,
    totalBRL: sumBRL([fuel.projectedBRL, lodging.projectedBRL, otherSpentBRL]),
  };
}
