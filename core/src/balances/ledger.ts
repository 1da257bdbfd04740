import { fromCentavos, toCentavos } from '../money/index.ts';
import type { Decimal, Expense, TripContent } from '../records/index.ts';
import { hasAccount, travellerOf, type Party, type Traveller } from './party.ts';
import { countedRepayments, type CountedRepayment } from './repayments.ts';
import { sharesOf, splitOf } from './shares.ts';

/** paid − share + repaid − received. Above zero, the traveller is owed. */
interface TravellerBalance {
  traveller: Traveller;
  paidBRL: Decimal;
  shareBRL: Decimal;
  repaidBRL: Decimal;
  receivedBRL: Decimal;
  balanceBRL: Decimal;
}

export interface Debt {
  from: Traveller;
  to: Traveller;
  amountBRL: Decimal;
}

export interface Ledger {
  /** Of all who are present or are members, and of anyone else who has a part in the money. */
  balances: TravellerBalance[];
  /** The payments that would settle everyone. */
  debts: Debt[];
  repayments: CountedRepayment[];
  unsplit: Expense[];
}

/**
 * Each payment clears at least one traveller, and those that clear two come first. The rest go in
 * the party's order and not by size, so that making one does not reshuffle the others.
 */
function settle(balances: readonly TravellerBalance[]): Debt[] {
  const side = (sign: number): { traveller: Traveller; open: number }[] =>
    balances
      .map(({ traveller, balanceBRL }) => ({ traveller, open: sign * toCentavos(balanceBRL) }))
      .filter(({ open }) => open > 0);
  const [debtors, creditors] = [side(-1), side(1)];
  const debts: Debt[] = [];
  for (const onlyEqual of [true, false]) {
    for (const from of debtors) {
      for (const to of creditors) {
        const centavos = Math.min(from.open, to.open);
        if (centavos > 0 && (!onlyEqual || from.open === to.open)) {
          debts.push({ from: from.traveller, to: to.traveller, amountBRL: fromCentavos(centavos) });
          from.open -= centavos;
          to.open -= centavos;
        }
      }
    }
  }
  return debts;
}

const NOTHING = { paid: 0, share: 0, repaid: 0, received: 0 };

/** Who owes whom, in the reais that each expense and repayment was saved with. */
export function ledgerOf(
  party: Party,
  content: Pick<TripContent, 'expenses' | 'repayments'>,
): Ledger {
  const listed = party.travellers.filter(
    each => !each.left || (hasAccount(each) && !each.isFormerMember),
  );
  const sums = new Map(listed.map(({ id }) => [id, { ...NOTHING }]));
  const sumsOf = (id: string): typeof NOTHING =>
    sums.get(id) ?? sums.set(id, { ...NOTHING }).get(id)!;

  const unsplit: Expense[] = [];
  for (const expense of content.expenses) {
    const split = splitOf(party, expense);
    if (split) {
      const centavos = toCentavos(expense.amountBRL);
      const shares = sharesOf(centavos, split);
      sumsOf(split.payerId).paid += centavos;
      split.sharerIds.forEach((id, index) => (sumsOf(id).share += shares[index]!));
    } else {
      unsplit.push(expense);
    }
  }
  const repayments = countedRepayments(party, content.repayments);
  for (const { fromId, toId, amountBRL } of repayments) {
    sumsOf(travellerOf(party, fromId).id).repaid += toCentavos(amountBRL);
    sumsOf(travellerOf(party, toId).id).received += toCentavos(amountBRL);
  }

  const known = party.travellers.map(({ id }) => id).filter(id => sums.has(id));
  const unknown = [...sums.keys()].filter(id => !party.byRecordId.has(id)).sort();
  const balances = [...known, ...unknown].map(id => {
    const { paid, share, repaid, received } = sumsOf(id);
    return {
      traveller: travellerOf(party, id),
      paidBRL: fromCentavos(paid),
      shareBRL: fromCentavos(share),
      repaidBRL: fromCentavos(repaid),
      receivedBRL: fromCentavos(received),
      balanceBRL: fromCentavos(paid - share + repaid - received),
    };
  });
  return { balances, debts: settle(balances), repayments, unsplit };
}
