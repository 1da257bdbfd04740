import { asDecimals, readNumber, type Language } from '@sulear/core/money';
import type { Decimal } from '@sulear/core/records';
import { z } from 'zod';
import { i18n } from '../../i18n';

// Each of these takes a field's text to a record's own schema, so that a rule is declared once.
// A blank field is null, which is "required" unless that schema allows it.
// A keypad has one separator, which may not be the language's, so "5,899" and "5.899" are both under
// six. A field whose values reach thousands passes its own `settle`, to its NumberField too.

export type Settle = (text: string) => string;

export const byLanguage: Settle = text => text;

function typed<Value, Output>(
  schema: z.ZodType<Output>,
  convert: (reading: Decimal) => Value,
  settle: Settle = asDecimals,
): z.ZodType<Output, string> {
  return z.string().transform((text, context) => {
    const refuse = (message: string): never => {
      context.addIssue(message);
      return z.NEVER;
    };
    if (text.trim() === '') {
      const blank = schema.safeParse(null);
      return blank.success ? blank.data : refuse('required');
    }
    const reading = readNumber(settle(text), i18n.language as Language);
    if (reading === null) {
      return refuse('notANumber');
    }
    const parsed = schema.safeParse(convert(reading));
    if (parsed.success) {
      return parsed.data;
    }
    const problem = parsed.error.issues.at(-1)!.message;
    // It did read as a number, so what a decimal cannot hold is its sign or its size.
    return refuse(
      problem !== 'notANumber' ? problem : reading.startsWith('-') ? 'negative' : 'tooManyDigits',
    );
  });
}

export function typedDecimal<Output extends Decimal | null>(
  schema: z.ZodType<Output>,
  settle?: Settle,
): z.ZodType<Output, string> {
  return typed(schema, String, settle);
}

export function typedNumber<Output extends number | null>(
  schema: z.ZodType<Output>,
  settle?: Settle,
): z.ZodType<Output, string> {
  return typed(schema, Number, settle);
}
