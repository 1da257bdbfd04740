import type { Decimal } from '../records/index.ts';
import { minorUnits } from './currencies.ts';
import { Exact } from './decimal.ts';

export type Language = 'pt' | 'en';

export const SEPARATORS = {
  pt: { decimal: ',', group: '.' },
  en: { decimal: '.', group: ',' },
} as const;

export interface DecimalPlaces {
  minDecimals?: number;
  maxDecimals?: number;
}

/**
 * Rounds half up. Unless told otherwise, a Decimal keeps all its decimals and a float at most two.
 * Intl is avoided: on Hermes it is slow and takes only floats.
 */
export function formatNumber(
  value: number | Decimal,
  language: Language,
  { minDecimals = 0, maxDecimals = typeof value === 'number' ? 2 : Exact.DP }: DecimalPlaces = {},
): string {
  const { decimal, group } = SEPARATORS[language];
  const rounded = Exact(value).round(Math.max(minDecimals, maxDecimals));
  const [whole = '', digits = ''] = rounded.toFixed().split('.');
  const fraction = digits.padEnd(minDecimals, '0');
  return whole.replace(/\B(?=(\d{3})+$)/g, group) + (fraction && decimal + fraction);
}

// Four of the region's currencies are written "$", so those go by their codes.
const SYMBOLS: Record<string, string> = { BRL: 'R$', USD: 'US$', EUR: '€' };

export function currencySymbol(currency: string): string {
  return SYMBOLS[currency] ?? currency;
}

/** `maxDecimals` drops the cents of a headline, or keeps the third decimal of a pump price. */
export function formatMoney(
  amount: number | Decimal,
  currency: string,
  language: Language,
  {
    maxDecimals = minorUnits(currency),
    minDecimals = Math.min(maxDecimals, minorUnits(currency)),
  }: DecimalPlaces = {},
): string {
  const number = formatNumber(amount, language, { minDecimals, maxDecimals });
  const sign = number.startsWith('-') ? '-' : '';
  return `${sign}${currencySymbol(currency)} ${number.slice(sign.length)}`;
}
