import { toCentavos } from '../money/index.ts';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../records/index.ts';
import { DAILY_CATEGORIES } from './allowance.ts';
import type { Due } from './dues.ts';
import type { Outlay } from './outlays.ts';
import type { Payable } from './payables.ts';

const BEFORE_THE_TRIP = 0;

const lastDayOf = ({ days }: Due): number => days?.[1] ?? Number.MAX_SAFE_INTEGER;

/**
 * What is left of each due. An expense that is tied to nothing stands in for what its category was
 * to cost on its day, and one from before the trip for that category's first guesses. A guess
 * lapses with its days, but a stay or a planned cost is owed until it is paid.
 */
export function stillToPay(
  dues: readonly Due[],
  outlays: readonly Outlay[],
  payables: readonly Payable[],
  firstDayAhead: number,
): Due[] {
  const untied = new Map(EXPENSE_CATEGORIES.map(category => [category, new Map<number, number>()]));
  for (const { category, day, centavos, isTied } of outlays) {
    const byDay = untied.get(category)!;
    byDay.set(day, (byDay.get(day) ?? 0) + (isTied ? 0 : centavos));
  }

  function standIn(due: Due, categories: readonly ExpenseCategory[], day: number): void {
    for (const category of categories) {
      due.centavos -= take(untied.get(category)!, day, due.centavos);
    }
  }

  const left = dues
    .map(due => ({ ...due }))
    .sort((a, b) => lastDayOf(a) - lastDayOf(b) || rank(a) - rank(b));
  // From the end, so that what is paid of a ferry taken twice goes to the first ride.
  const owed = new Map(payables.map(({ id, owedBRL }) => [id, toCentavos(owedBRL)]));
  for (const due of left.filter(({ id }) => id).reverse()) {
    due.centavos = take(owed, due.id!, due.centavos);
  }
  for (const due of left) {
    const { category, days, id } = due;
    const categories = category === 'food' && !id ? DAILY_CATEGORIES : [category];
    // A bed is often paid for the next morning.
    const lastDay = days ? days[1] + Number(category === 'lodging') : 0;
    for (let day = days?.[0] ?? 1; day <= lastDay; day++) {
      standIn(due, categories, day);
    }
    if (!id) {
      standIn(due, [category], BEFORE_THE_TRIP);
    }
  }
  return left.filter(due => due.id || lastDayOf(due) >= firstDayAhead);
}

/** On one day, a lodging expense is likeliest the entry's, and any other no planned cost's. */
function rank({ id, category }: Due): number {
  return id ? (category === 'lodging' ? -1 : 1) : 0;
}

function take<Key>(from: Map<Key, number>, key: Key, atMost: number): number {
  const taken = Math.min(from.get(key) ?? 0, atMost);
  if (taken > 0) {
    from.set(key, from.get(key)! - taken);
  }
  return taken;
}
