import type Big from 'big.js';
import type { Decimal } from '../records/index.ts';
import { HOME_CURRENCY } from './currencies.ts';
import { Exact, roundBRL } from './decimal.ts';
import { currencySymbol, formatMoney, formatNumber, type Language } from './format.ts';

/** Units of each currency for one real, as GET /fx gives them. */
export type Rates = Readonly<Record<string, number>>;

/** A rate as people say it: "R$ 1 = 270 ARS" is `perReal`, "US$ 1 = R$ 5.00" is `inReais`. */
export interface Quote {
  direction: 'perReal' | 'inReais';
  value: Decimal;
}

/** More than anyone types, and fewer than a stored reciprocal keeps. */
const TYPED_DIGITS = 12;
/** A published rate is cut to this before use, so the rate shown is the rate applied. */
const PUBLISHED_DIGITS = 5;

function quoteWith(rateToBRL: Big, digits: number): Quote {
  return rateToBRL.gte(1)
    ? { direction: 'inReais', value: rateToBRL.prec(digits).toFixed() }
    : { direction: 'perReal', value: Exact(1).div(rateToBRL).prec(digits).toFixed() };
}

/** A stored rate, in whichever direction is over 1. */
export function quoteOf(rateToBRL: Decimal): Quote {
  return quoteWith(Exact(rateToBRL), TYPED_DIGITS);
}

/** The `rateToBRL` to store for a quote, whose value must be over zero. */
export function rateOf({ direction, value }: Quote): Decimal {
  return direction === 'inReais' ? value : Exact(1).div(value).toFixed();
}

/** A quote that is left as it was shown, either way round, keeps the stored rate to its last digit. */
export function rateAfterEdit(stored: Decimal | null, quote: Quote): Decimal {
  if (stored === null) {
    return rateOf(quote);
  }
  const { direction, value } = quoteOf(stored);
  const shown = direction === quote.direction ? value : reciprocal(value);
  return Exact(shown).eq(quote.value) ? stored : rateOf(quote);
}

/** The value of the same rate, quoted the other way round. */
export function reciprocal(value: Decimal): Decimal {
  return Exact(1).div(value).prec(PUBLISHED_DIGITS).toFixed();
}

const DEARER_THAN_THE_REAL = new Set('USD EUR PEN GBP CHF CAD AUD NZD'.split(' '));

/** How to ask for a rate when there is none to go by. */
export function usualDirection(currency: string): Quote['direction'] {
  return DEARER_THAN_THE_REAL.has(currency) ? 'inReais' : 'perReal';
}

/** The `rateToBRL` that the cached rates give, or null when the traveller must type one. */
export function cachedRate(rates: Rates | null, currency: string): Decimal | null {
  if (currency === HOME_CURRENCY) {
    return '1';
  }
  const perReal = rates?.[currency];
  return perReal ? rateOf(quoteWith(Exact(1).div(perReal), PUBLISHED_DIGITS)) : null;
}

/**
 * `amount ÷ divisor` in reais, rounded once. A rate that is a long reciprocal is applied by
 * dividing by its quote: 1/270 has no exact decimal, and would tip a half centavo the wrong way.
 */
export function toBRL(amount: Decimal, rateToBRL: Decimal, divisor: Decimal = '1'): Decimal {
  const rate = Exact(rateToBRL);
  if (rate.gte(1) || rate.eq(rate.prec(TYPED_DIGITS))) {
    return roundBRL(rate.times(amount).div(divisor));
  }
  return roundBRL(Exact(amount).div(Exact(quoteOf(rateToBRL).value).times(divisor)));
}

/** Round sums of a currency, worth from a few reais to a few hundred. */
export function roundAmounts(rateToBRL: Decimal): Decimal[] {
  const unit = Exact(10).pow(-Exact(rateToBRL).e);
  return [1, 5, 10, 50, 100].map(multiple => unit.times(multiple).toFixed());
}

export function formatRate(rateToBRL: Decimal, currency: string, language: Language): string {
  const { direction, value } = quoteOf(rateToBRL);
  return direction === 'perReal'
    ? `R$ 1 = ${formatNumber(value, language)} ${currency}`
    : `${currencySymbol(currency)} 1 = ${formatMoney(value, HOME_CURRENCY, language, { maxDecimals: TYPED_DIGITS })}`;
}
