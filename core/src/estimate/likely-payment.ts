import { Exact, toBRL } from '../money/index.ts';
import { foldName, foldWords } from '../places/index.ts';
import type { ExpenseBody } from '../records/index.ts';
import { covers } from './expenses.ts';
import type { Payable } from './payables.ts';

type Untied = Pick<ExpenseBody, 'category' | 'amount' | 'currency' | 'rateToBRL' | 'note'>;

/** How far a card's rate and taxes can take a charge from the price as it was planned. */
const CARD_SPREAD = 0.1;
const DEPOSIT_SHARES = [0.2, 0.25, 0.3, 0.5];
const DEPOSIT = /\b(?:sinal|sena|deposito?|reserva|adiantamento|anticipo|booking|reservation)\b/;
/** Words that tell no stay or fare from another. */
const COMMON =
  /^(?:.{0,3}|hotel|host[ae]l|hosteria|po?usada|camping|cabanas?|municipal|balsa|ferry|seguro)$/;

function isItsSum({ owed, owedBRL, currency }: Payable, paid: Untied): boolean {
  if (owed === null) {
    return false;
  }
  return currency === paid.currency
    ? Exact(paid.amount).eq(owed)
    : Math.abs(Number(toBRL(paid.amount, paid.rateToBRL)) / Number(owedBRL) - 1) <= CARD_SPREAD;
}

function isUsualDeposit({ tie, amount, currency, paidBRL }: Payable, paid: Untied): boolean {
  const isOpen = tie.lodgingId !== null && Number(paidBRL) === 0 && currency === paid.currency;
  return (
    isOpen && DEPOSIT_SHARES.some(share => amount && Exact(amount).times(share).eq(paid.amount))
  );
}

/**
 * What an untied expense seems to pay for, by its sum or its note. A bed that is paid for before the
 * trip is no night on the road, so it is likeliest the stay that was booked.
 */
export function likelyPayment(
  owed: readonly Payable[],
  paid: Untied,
  isBeforeTrip: boolean,
): { payable: Payable; inFull: boolean } | undefined {
  const note = paid.note ?? '';
  const saysDeposit = DEPOSIT.test(foldName(note));
  const words = foldWords(note).filter(word => !COMMON.test(word));
  const alike = owed.filter(({ category }) => category === paid.category);
  const named = (saysDeposit ? owed : alike).filter(({ name }) =>
    foldWords(name).some(word => words.includes(word)),
  );
  const among = named.length > 0 ? named : alike;
  const whole = among.find(payable => isItsSum(payable, paid));
  const isAhead = saysDeposit || (isBeforeTrip && paid.category === 'lodging');
  const payable =
    whole ??
    among.find(each => isUsualDeposit(each, paid)) ??
    (isAhead && among.length === 1 ? among : named)[0];
  return payable && { payable, inFull: Boolean(whole) || (!saysDeposit && covers(payable, paid)) };
}
