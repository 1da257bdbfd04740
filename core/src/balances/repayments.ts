import { groupBy } from '../itinerary/index.ts';
import { Exact, minorUnits, toBRL } from '../money/index.ts';
import { compareText, type Decimal, type Repayment, type RepaymentBody } from '../records/index.ts';
import { travellerOf, type Party } from './party.ts';

type Handover = Pick<RepaymentBody, 'fromId' | 'toId' | 'amount' | 'currency'>;
type Rate = Pick<RepaymentBody, 'currency' | 'rateToBRL'>;

export interface CountedRepayment extends Repayment {
  /** The same one, as phones that had not seen it recorded it. They are kept, and not counted. */
  twins: Repayment[];
}

function handoverKey(party: Party, { fromId, toId, amount, currency }: Handover): string {
  const [from, to] = [travellerOf(party, fromId), travellerOf(party, toId)];
  return `${from.id} ${to.id} ${Number(amount)} ${currency}`;
}

export function isSameHandover(party: Party, a: Handover, b: Handover): boolean {
  return handoverKey(party, a) === handoverKey(party, b);
}

/** The `turn` that tells a repayment from all those like it that this phone holds. */
export function nextTurn(party: Party, known: readonly Repayment[], handover: Handover): number {
  const key = handoverKey(party, handover);
  return known
    .filter(other => handoverKey(party, other) === key)
    .reduce((next, { turn }) => Math.max(next, turn + 1), 0);
}

/** Newest first. Both the one who pays and the one who is paid may record it with no signal. */
export function countedRepayments(
  party: Party,
  repayments: readonly Repayment[],
): CountedRepayment[] {
  const oldestFirst = [...repayments].sort(
    (a, b) =>
      compareText(a.date, b.date) ||
      compareText(a.amountBRL, b.amountBRL) ||
      compareText(a.id, b.id),
  );
  return [...groupBy(oldestFirst, each => `${handoverKey(party, each)} ${each.turn}`).values()]
    .map(([first, ...twins]) => ({ ...first!, twins }))
    .reverse();
}

/** A debt in another currency, to its smallest coin. */
export function debtIn(owedBRL: Decimal, { currency, rateToBRL }: Rate): Decimal {
  return Exact(owedBRL).div(rateToBRL).toFixed(minorUnits(currency));
}

/** Paying a whole debt in another currency clears it, although that currency's coins round it. */
export function repaidBRL(money: Rate & { amount: Decimal }, owedBRL?: Decimal): Decimal {
  return owedBRL && Exact(money.amount).eq(debtIn(owedBRL, money))
    ? owedBRL
    : toBRL(money.amount, money.rateToBRL);
}
