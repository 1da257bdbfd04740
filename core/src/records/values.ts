import { z } from 'zod';

// Messages are codes: the app words them in the traveller's language.

const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** PostgreSQL's text and jsonb throw on NUL and on half of a surrogate pair. */
export function isStorable(value: string): boolean {
  return !UNSTORABLE.test(value);
}

/** Counts an emoji as one character, as the person typing it does. */
export function characterCount(value: string): number {
  return Array.from(value).length;
}

/** Trimmed text of `min` to `max` characters that every store of ours can hold. */
export function text(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine(isStorable, 'badCharacter')
    .refine(value => value.length >= min, min > 1 ? `tooShort:${min}` : 'required')
    .refine(
      value => value.length <= max || (value.length <= max * 2 && characterCount(value) <= max),
      `tooLong:${max}`,
    )
    .meta({ minLength: min, maxLength: max });
}

export function numberBetween(min: number, max: number): z.ZodNumber {
  const message = `between:${min}:${max}`;
  return z.number('notANumber').min(min, message).max(max, message);
}

export function integerBetween(min: number, max: number): z.ZodNumber {
  return numberBetween(min, max).int('wholeNumber');
}

/** An exact decimal, zero or more, such as "1234.56". Money is never a float. */
export const decimalSchema = z.string().regex(/^\d{1,13}(\.\d{1,24})?$/, 'notANumber');
export type Decimal = z.infer<typeof decimalSchema>;

export const positiveDecimalSchema = decimalSchema.regex(/[1-9]/, 'mustBePositive');

/** A day as YYYY-MM-DD. It is never an instant, so no time zone moves it. */
export const calendarDaySchema = z.iso.date('badDate');
export type CalendarDay = z.infer<typeof calendarDaySchema>;

export const idSchema = z.uuid().lowercase();
export const epochMillisSchema = z.int().nonnegative();
export const countryCodeSchema = z.string('required').regex(/^[A-Z]{2}$/, 'unknownCountry');
export const currencyCodeSchema = z.string('required').regex(/^[A-Z]{3}$/, 'unknownCurrency');

export const pointSchema = z.object({ lat: numberBetween(-90, 90), lon: numberBetween(-180, 180) });
export type Point = z.infer<typeof pointSchema>;

/** What every synced record has beside its body. */
export interface Saved {
  id: string;
  updatedAt: number;
}

/** By code unit, so that every phone agrees whatever its language. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** For a key that came from outside, which could be "constructor". */
export function own<Value>(table: Readonly<Record<string, Value>>, key: string): Value | undefined {
  return Object.hasOwn(table, key) ? table[key] : undefined;
}
