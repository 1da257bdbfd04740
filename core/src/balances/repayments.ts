import { daysBetween } from '../calendar/index.ts';
import { groupInMap } from '../lists/index.ts';
import { Exact, minorUnits, timesApart, toBRL } from '../money/index.ts';
import { compareText, type Decimal, type Repayment, type RepaymentBody } from '../records/index.ts';
import { travellerOf, type Party } from './party.ts';

export type RepaymentFields = Omit<RepaymentBody, 'tripId' | 'turn'>;
type Rate = Pick<RepaymentBody, 'currency' | 'rateToBRL'>;

// Of two who record one payment, one may round it or type it in another currency, and a day or two later.
const WIDEST_SPREAD = 1.1;
const MOST_DAYS_APART = 2;

export interface CountedRepayment extends Repayment {
  /** The same one, as phones that had not seen it recorded it. They are kept, and not counted. */
  twins: Repayment[];
}

function endsOf(party: Party, { fromId, toId }: RepaymentFields): string {
  return `${travellerOf(party, fromId).id} ${travellerOf(party, toId).id}`;
}

function areAlike(a: RepaymentFields, b: RepaymentFields): boolean {
  return (
    (a.currency === b.currency && Number(a.amount) === Number(b.amount)) ||
    (timesApart(a.amountBRL, b.amountBRL) <= WIDEST_SPREAD &&
      Math.abs(daysBetween(a.date, b.date)) <= MOST_DAYS_APART)
  );
}

/** The first `turn` that tells a repayment from all the `others` that are like it. */
export function freeTurn(
  party: Party,
  others: readonly Repayment[],
  repayment: RepaymentFields,
): number {
  const taken = others
    .filter(
      other => endsOf(party, other) === endsOf(party, repayment) && areAlike(other, repayment),
    )
    .map(other => other.turn);
  let turn = 0;
  while (taken.includes(turn)) {
    turn++;
  }
  return turn;
}

function byAge(a: Repayment, b: Repayment): number {
  return (
    compareText(a.date, b.date) ||
    Number(a.amountBRL) - Number(b.amountBRL) ||
    compareText(a.id, b.id)
  );
}

/** Newest first. Both the one who pays and the one who is paid may record it with no signal. */
export function countedRepayments(
  party: Party,
  repayments: readonly Repayment[],
): CountedRepayment[] {
  const rivals = groupInMap(
    [...repayments].sort(byAge),
    each => `${endsOf(party, each)} ${each.turn}`,
  );
  return [...rivals.values()]
    .flatMap(group => {
      const counted: CountedRepayment[] = [];
      for (const repayment of group) {
        const same = counted.find(first =>
          [first, ...first.twins].every(each => areAlike(each, repayment)),
        );
        if (same) {
          same.twins.push(repayment);
        } else {
          counted.push({ ...repayment, twins: [] });
        }
      }
      return counted;
    })
    .sort((a, b) => byAge(b, a));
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
