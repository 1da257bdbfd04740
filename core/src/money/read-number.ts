import type { Decimal } from '../records/index.ts';
import { isCountedInThousands, isCurrency } from './currencies.ts';
import { Exact } from './decimal.ts';
import { SEPARATORS, type Language } from './format.ts';

const MAX_LENGTH = 64;
const MINUS = /[-−–—]/;
const TYPED = /^((?:bs|gs|s\/)\.|\D*?)([.,]?\d(?:[\d.,' ]*\d)?[.,]?)(\D*)$/i;
// Only known labels are dropped: "5 mil" and "5k" must not be read as 5.
const LABELS = [
  /^([a-z]{0,3}\$[dsu]?|[€£₲]|(bs|gs|s\/)\.?|)$/i,
  /^(real|reais|pesos?|sol|soles|sóis|bolivianos?|guaran[ií](e?s)?|d[oó]lar(es)?|dollars?|euros?)$/i,
  /^(km|l|lts?|litros?|litres?|liters?|h|horas?|hours?)$/i,
];
const PER_LITRE = /\/(l|lt|litro|litre|liter)$/i;
/** Receipts in Chile and Argentina close a whole amount so: "$1.400.-". */
const CLOSING_DASH = /[.,]-$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const AMBIGUOUS = /^((?:\D*[^\d.,])?(?:s\.)?[1-9]\d{0,2})[.,](\d{3})(\D*)$/i;
const GUARANI = /^(gs|₲|guaran)/i;

/** The text with "15.000" or "15,000" settled as fifteen thousand. */
export function asThousands(text: string): string {
  return text.replace(AMBIGUOUS, '$1$2$3');
}

/** The text with "40.125" or "40,125" settled as a little over forty. */
export function asDecimals(text: string): string {
  return text.replace(AMBIGUOUS, (_, whole, fraction, label) => `${whole}.${fraction}0${label}`);
}

function meansThousands(label: string): boolean {
  return GUARANI.test(label) || isCountedInThousands(label.replace(/[ $]/g, '').toUpperCase());
}

function isLabel(text: string): boolean {
  const label = text.replace(/ /g, '').replace(PER_LITRE, '');
  return LABELS.some(pattern => pattern.test(label)) || isCurrency(label.toUpperCase());
}

function readDigits(digits: string, language: Language): Decimal | null {
  const onlyGroups = AMBIGUOUS.test(digits)
    ? digits.includes(SEPARATORS[language].group)
    : GROUPED.test(digits);
  const point = onlyGroups ? -1 : digits.search(/[.,]\d*$/);
  const whole = point < 0 ? digits : digits.slice(0, point);
  if (
    /\D/.test(whole) &&
    (!GROUPED.test(whole) || (point >= 0 && whole.includes(digits[point]!)))
  ) {
    return null;
  }
  const fraction = point < 0 ? '' : digits.slice(point + 1);
  return Exact(`0${whole.replace(/\D/g, '')}.${fraction}0`).toFixed();
}

/**
 * A number as people type it ("1.234,56", "1,234.56", "R$ 80"), or null when it is unreadable.
 * The language settles "5.000", unless its label does. A negative keeps its sign, so that a form
 * can say what is wrong.
 */
export function readNumber(text: string, language: Language): Decimal | null {
  const whole = text.replace(/[\s\u200b-\u200f]+/g, ' ').trim();
  const typed = whole.replace(CLOSING_DASH, '');
  const [, before = '', digits, after = ''] =
    (typed.length <= MAX_LENGTH && TYPED.exec(typed)) || [];
  if (!digits || !isLabel(before.replace(MINUS, '').replace('+', '')) || !isLabel(after)) {
    return null;
  }
  const isGrouped = typed !== whole || [before, after.trim()].some(meansThousands);
  const value = readDigits(isGrouped ? asThousands(digits) : digits, language);
  return value && value !== '0' && MINUS.test(before) ? `-${value}` : value;
}
