import { sumBy } from 'es-toolkit/math/sumBy';
import { isPlannedStay, type TripView } from '../itinerary/index.ts';
import { groupInMap } from '../lists/index.ts';
import { Exact, fromCentavos, HOME_CURRENCY, minorUnits, toCentavos } from '../money/index.ts';
import type { Decimal, Expense, ExpenseBody, ExpenseCategory } from '../records/index.ts';
import { lodgingRate, priceStay } from './lodging.ts';
import { plannedLines } from './planned-costs.ts';

export type Tie = Pick<ExpenseBody, 'lodgingId' | 'plannedCostId'>;

interface Priced {
  /** Of the lodging entry or the planned cost. */
  id: string;
  /** What an expense stores to be tied to it. */
  tie: Tie;
  name: string;
  category: ExpenseCategory;
  currency: string;
  rateToBRL: Decimal;
  /** The whole price in its currency. Null for an entry whose cost is only guessed. */
  amount: Decimal | null;
  costBRL: Decimal;
}

/** A stay or a planned cost on which something is still owed. */
export interface Payable extends Priced {
  paidBRL: Decimal;
  owedBRL: Decimal;
  /** The balance in its currency. Null for a guess. */
  owed: Decimal | null;
}

export function tiedId({ lodgingId, plannedCostId }: Tie): string | null {
  return lodgingId ?? plannedCostId;
}

/** Centavos left to pay of a price, after the expenses tied to it. */
function owedOn(costBRL: Decimal, payments: readonly ExpenseBody[]): number {
  const paid = sumBy(payments, payment => toCentavos(payment.amountBRL));
  return payments.some(payment => payment.paidInFull) ? 0 : Math.max(0, toCentavos(costBRL) - paid);
}

function pricedThings(view: TripView): Priced[] {
  const stays = view.itinerary.stays.filter(isPlannedStay).map((stay): Priced => {
    const { lodging } = stay;
    const { centavos, price: guess } = priceStay(view.content.trip, stay);
    return {
      id: lodging.id,
      tie: { lodgingId: lodging.id, plannedCostId: null },
      name: lodging.name,
      category: 'lodging',
      currency: guess ? HOME_CURRENCY : lodging.currency,
      rateToBRL: guess ? '1' : lodgingRate(lodging)!,
      amount: guess ? null : lodging.cost,
      costBRL: fromCentavos(centavos),
    };
  });
  const planned = plannedLines(view).map(({ cost, people, times, costBRL }): Priced => ({
    id: cost.id,
    tie: { lodgingId: null, plannedCostId: cost.id },
    name: cost.name,
    category: cost.category,
    currency: cost.currency,
    rateToBRL: cost.rateToBRL ?? '1',
    amount: Exact(cost.amount)
      .times(people * times)
      .toFixed(),
    costBRL,
  }));
  return [...stays, ...planned];
}

/** The stays, in route order, and then the planned costs, that an expense can still pay for. */
export function payables(view: TripView): Payable[] {
  const paymentsOf = groupInMap(view.content.expenses.filter(tiedId), tiedId);
  return pricedThings(view).flatMap(thing => {
    const { id, amount, currency, rateToBRL, costBRL } = thing;
    const payments = paymentsOf.get(id) ?? [];
    const centavos = owedOn(costBRL, payments);
    // A deposit in the same currency counts at its face value, whatever the rate was that day.
    const balance = payments.reduce(
      (left, paid) =>
        left.minus(paid.currency === currency ? paid.amount : Exact(paid.amountBRL).div(rateToBRL)),
      Exact(amount ?? costBRL),
    );
    if (centavos === 0 || balance.lte(0)) {
      return [];
    }
    return {
      ...thing,
      paidBRL: fromCentavos(sumBy(payments, payment => toCentavos(payment.amountBRL))),
      owedBRL: fromCentavos(centavos),
      owed: amount && balance.round(minorUnits(currency)).toFixed(),
    };
  });
}

type Price = Pick<Priced, 'amount' | 'currency'>;

/** The payments that had settled a stay or a planned cost, and no longer do after its price rose. */
export function outgrownPayments(
  id: string,
  before: Price,
  after: Price,
  expenses: readonly Expense[],
): Expense[] {
  const hasRisen =
    before.amount &&
    before.currency === after.currency &&
    Exact(after.amount ?? 0).gt(before.amount);
  return hasRisen ? expenses.filter(paid => tiedId(paid) === id && paid.paidInFull) : [];
}
