import { minBy } from 'es-toolkit/array/minBy';
import type { Decimal } from '../records/index.ts';
import { cachedRate, type Quote, type Rates } from './rates.ts';
import { asDecimals, asThousands, readNumber } from './read-number.ts';

export interface Rated {
  currency: string;
  rateToBRL: Decimal | null;
}

/** Only to read and question a typed rate on a phone that has none. Nothing is converted with these. */
const ROUGH_RATES: Rates = {
  ARS: 280,
  CLP: 180,
  BOB: 1.5,
  PEN: 0.625,
  UYU: 8,
  PYG: 1300,
  COP: 700,
  USD: 0.2,
  EUR: 0.16,
};

// Street rates in Argentina and Bolivia have been over twice the published ones.
const WIDEST_SPREAD = 3;
// Any nearer, and it is only an earlier day's published rate.
const CASH_SPREAD = 1.015;
const RECENT_PAYMENTS = 10;
const LITRE_BRL = { least: 1, most: 30 };

/** The larger of two figures over the smaller. */
export function timesApart(a: number | Decimal, b: number | Decimal): number {
  return Math.max(Number(a) / Number(b), Number(b) / Number(a));
}

function usualRate(currency: string, rates: Rates | null): Decimal | null {
  return cachedRate(rates, currency) ?? cachedRate(ROUGH_RATES, currency);
}

/** The typed rate in the reading nearer the usual one: "1.300" is 1300 guaraníes, but 1.3 bolivianos. */
export function settleRate(
  { rate, currency, direction }: { rate: string; currency: string; direction: Quote['direction'] },
  rates: Rates | null,
): string {
  if (direction === 'inReais') {
    return asDecimals(rate);
  }
  const usual = usualRate(currency, rates);
  const apart = (text: string): number =>
    timesApart(readNumber(text, 'en') ?? 0, 1 / Number(usual));
  return usual ? minBy([asDecimals(rate), asThousands(rate)], apart) : rate;
}

/** The usual rate, when the typed one is far from it or looks like it upside down. */
export function rateToAskAbout(
  { currency, rateToBRL }: Rated,
  rates: Rates | null,
): Decimal | null {
  const usual = usualRate(currency, rates);
  if (!usual || !rateToBRL) {
    return null;
  }
  const apart = timesApart(rateToBRL, usual);
  const isUpsideDown = apart > 1.3 && timesApart(1 / Number(rateToBRL), usual) < 1.2;
  return apart > WIDEST_SPREAD || isUpsideDown ? usual : null;
}

/** The traveller's last rate of their own, since cash is changed once and spent for days. */
export function lastOwnRate(
  newestFirst: readonly Rated[],
  currency: string,
  rates: Rates | null,
): Decimal | null {
  const published = cachedRate(rates, currency);
  const own = newestFirst
    .filter(paid => paid.currency === currency)
    .slice(0, RECENT_PAYMENTS)
    .find(
      ({ rateToBRL }) =>
        rateToBRL && (!published || timesApart(rateToBRL, published) > CASH_SPREAD),
    );
  return own?.rateToBRL ?? null;
}

export function isLikelyLitrePrice(priceBRL: number | Decimal): boolean {
  return Number(priceBRL) >= LITRE_BRL.least && Number(priceBRL) <= LITRE_BRL.most;
}
