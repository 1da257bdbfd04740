import Big from 'big.js';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Decimal } from '../records/index.ts';

/** Our own constructor, so that its precision is no other library's concern. It rounds half up. */
export const Exact = Big();
Exact.DP = 24;

export function roundBRL(value: Big): Decimal {
  return value.round(2).toFixed(2);
}

/** Whole centavos add exactly up to 90 trillion reais, and far quicker than decimals do. */
export function toCentavos(amountBRL: Decimal): number {
  return Math.round(Number(amountBRL) * 100);
}

export function fromCentavos(centavos: number): Decimal {
  return (centavos / 100).toFixed(2);
}

export function sumBRL(amounts: readonly Decimal[]): Decimal {
  return fromCentavos(sumBy(amounts, toCentavos));
}
