import {
  asDecimals,
  asThousands,
  currencyNamedIn,
  Exact,
  HOME_CURRENCY,
  isCountedInThousands,
  isCurrency,
  minorUnits,
  quoteOf,
  rateAfterEdit,
  readNumber,
  settleRate,
  toBRL,
  usualDirection,
  type Language,
  type Quote,
} from '@sulear/core/money';
import { decimalSchema, positiveDecimalSchema, type Decimal } from '@sulear/core/records';
import { z } from 'zod';
import { byLanguage, typedDecimal } from '../../../components/form/typed-values';
import { i18n } from '../../../i18n';
import type { Format } from '../../../i18n/format';
import { publishedRate, useRates } from '../store';

const PUMP_DECIMALS = 3;

/** What a form holds under `money`, for MoneyFields and RateField. */
export interface TypedMoney {
  amount: string;
  currency: string;
  rate: string;
  direction: Quote['direction'];
  /** The exact rate that filled the field, which stands until the text is changed. */
  filledRate: Decimal | null;
  /** The amount is a pump's price, which may have a third decimal. */
  perLitre?: boolean;
}

export type MoneyForm = { money: TypedMoney };

/** The rate is null only where the amount may be left out, and is. */
interface Money<Amount> {
  amount: Amount;
  currency: string;
  rateToBRL: Decimal | Extract<Amount, null>;
}

export function moneyText(
  { amount, currency, rateToBRL }: Money<Decimal | null>,
  format: Format,
): TypedMoney {
  const quote = rateToBRL === null ? null : quoteOf(rateToBRL);
  return {
    amount: format.editableMoney(amount),
    currency,
    rate: format.editable(quote?.value),
    direction: quote?.direction ?? usualDirection(currency),
    filledRate: rateToBRL,
  };
}

/** No amount yet, at the currency's cached rate. */
export function blankMoney(currency: string): Money<null> {
  return { amount: null, currency, rateToBRL: publishedRate(currency) };
}

/** Where both readings of "5,899" could be meant, the language decides. */
export function settleAmount({ amount, currency, perLitre }: TypedMoney): string {
  if (isCountedInThousands(currency)) {
    return asThousands(amount);
  }
  return perLitre ? asDecimals(amount) : amount;
}

/** "1.500" in English would pass for 1.50, though nobody writes that so. */
function mayMeanThousands(amount: string): boolean {
  const language = i18n.language as Language;
  return readNumber(amount, language) !== readNumber(asThousands(amount), language);
}

function mayBeIn(currency: string, amount: string): boolean {
  return (currencyNamedIn(amount) ?? currency) === currency;
}

/** Reads a price that is always in reais. */
export function typedReais<Amount extends Decimal | null>(
  schema: z.ZodType<Amount>,
): z.ZodType<Amount, string> {
  return z
    .string()
    .refine(text => mayBeIn(HOME_CURRENCY, text), 'otherCurrency')
    .refine(text => !mayMeanThousands(text), 'tooManyDecimals:2')
    .pipe(typedDecimal(schema, byLanguage));
}

function findProblem(
  amount: Decimal,
  rateToBRL: Decimal | null,
  decimals: number,
): [field: keyof TypedMoney, message: string] | null {
  if (!Exact(amount).round(decimals).eq(amount)) {
    return ['amount', decimals === 0 ? 'noCents' : `tooManyDecimals:${decimals}`];
  }
  if (rateToBRL === null) {
    return Number(amount) > 0 ? ['rate', 'missingRate'] : null;
  }
  if (!positiveDecimalSchema.safeParse(rateToBRL).success) {
    return ['rate', 'tooManyDigits'];
  }
  return decimalSchema.safeParse(toBRL(amount, rateToBRL)).success
    ? null
    : ['amount', 'tooManyDigits'];
}

function decimalsOf({ currency, perLitre }: Pick<TypedMoney, 'currency' | 'perLitre'>): number {
  return perLitre ? PUMP_DECIMALS : minorUnits(currency);
}

/** Reads an amount, its currency and its rate. */
export function typedMoney<Amount extends Decimal | null>(
  amountSchema: z.ZodType<Amount>,
): z.ZodType<Money<Amount>, TypedMoney> {
  const read = z
    .object({
      amount: typedDecimal<Decimal | null>(amountSchema, byLanguage),
      currency: z.string().refine(isCurrency, 'unknownCurrency'),
      rate: typedDecimal(positiveDecimalSchema.nullable(), byLanguage),
      direction: z.enum(['perReal', 'inReais']),
      filledRate: decimalSchema.nullable(),
      perLitre: z.boolean().optional(),
    })
    .transform(({ amount, currency, rate, direction, filledRate, perLitre }, context) => {
      const rateToBRL = rate && rateAfterEdit(filledRate, { direction, value: rate });
      const problem = findProblem(amount ?? '0', rateToBRL, decimalsOf({ currency, perLitre }));
      if (problem) {
        context.addIssue({ code: 'custom', path: [problem[0]], message: problem[1] });
      }
      return { amount, currency, rateToBRL } as Money<Amount>;
    });
  return z
    .custom<TypedMoney>()
    .transform((typed, context) => {
      const amount = settleAmount(typed);
      if (!mayBeIn(typed.currency, amount)) {
        context.addIssue({ code: 'custom', path: ['amount'], message: 'otherCurrency' });
      } else if (decimalsOf(typed) === 2 && mayMeanThousands(amount)) {
        context.addIssue({ code: 'custom', path: ['amount'], message: 'tooManyDecimals:2' });
      }
      return { ...typed, amount, rate: settleRate(typed, useRates.getState()?.rates ?? null) };
    })
    .pipe(read);
}
