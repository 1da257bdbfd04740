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
const CLOSING_DASH = /[.,] ?[-–](?=\D*$)/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const AMBIGUOUS = /^((?:\D*[^\d.,])?(?:s\.)?[1-9]\d{0,2})[.,](\d{3})(\D*)$/i;
/** The signs and words that only one currency has. "$" and "pesos" are not among them. */
const CURRENCY_LABELS = Object.entries({
  BRL: /^(r\$|real|reais)$/i,
  USD: /^(us\$|u\$[ds]?)$/i,
  EUR: /^(€|euros?)$/i,
  PYG: /^(gs\.?|₲|guaran[ií](e?s)?)$/i,
  PEN: /^(s\/\.?|sol|soles|sóis)$/i,
  BOB: /^bolivianos?$/i,
});

/** The text with "15.000" or "15,000" settled as fifteen thousand. */
export function asThousands(text: string): string {
  return text.replace(AMBIGUOUS, '$1$2$3');
}

/** The text with "40.125" or "40,125" settled as a little over forty. */
export function asDecimals(text: string): string {
  return text.replace(AMBIGUOUS, (_, whole, fraction, label) => `${whole}.${fraction}0${label}`);
}

function bare(label: string): string {
  return label.replace(/ /g, '').replace(PER_LITRE, '');
}

function currencyOfLabel(label: string): string | undefined {
  const code = bare(label).replace('$', '').toUpperCase();
  return isCurrency(code) ? code : CURRENCY_LABELS.find(([, sign]) => sign.test(bare(label)))?.[0];
}

function isLabel(label: string): boolean {
  return LABELS.some(pattern => pattern.test(bare(label))) || isCurrency(bare(label).toUpperCase());
}

interface Parts {
  before: string;
  digits: string | undefined;
  after: string;
  isClosed: boolean;
  currency: string | undefined;
}

function partsOf(text: string): Parts {
  const whole = text.replace(/[\s\u200b-\u200f]+/g, ' ').trim();
  const typed = whole.replace(CLOSING_DASH, '');
  const [, before = '', digits, after = ''] =
    (typed.length <= MAX_LENGTH && TYPED.exec(typed)) || [];
  const currency = currencyOfLabel(before) ?? currencyOfLabel(after);
  return { before, digits, after, isClosed: typed !== whole, currency };
}

/** The currency that a typed amount names beyond doubt, as "15.000 CLP" and "Gs. 150.000" do. */
export function currencyNamedIn(text: string): string | undefined {
  return partsOf(text).currency;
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
  const { before, digits, after, isClosed, currency = '' } = partsOf(text);
  if (!digits || !isLabel(before.replace(MINUS, '').replace('+', '')) || !isLabel(after)) {
    return null;
  }
  const isGrouped = isClosed || isCountedInThousands(currency);
  const value = readDigits(isGrouped ? asThousands(digits) : digits, language);
  return value && value !== '0' && MINUS.test(before) ? `-${value}` : value;
}
