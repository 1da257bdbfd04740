import { z } from 'zod';
import {
  calendarDaySchema,
  currencyCodeSchema,
  decimalSchema,
  idSchema,
  positiveDecimalSchema,
  text,
  type Saved,
} from './values.ts';

export const EXPENSE_CATEGORIES = [
  'fuel',
  'lodging',
  'food',
  'tolls',
  'border',
  'maintenance',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const expenseBodySchema = z.object({
  tripId: idSchema,
  amount: positiveDecimalSchema,
  currency: currencyCodeSchema,
  /** Stored with its result, so that no later rate changes a total. */
  rateToBRL: positiveDecimalSchema,
  amountBRL: decimalSchema,
  category: z.enum(EXPENSE_CATEGORIES),
  date: calendarDaySchema,
  note: text(0, 500).nullable().default(null),
  /** The lodging entry that this expense paid for. */
  lodgingId: idSchema.nullable().default(null),
});

export type ExpenseBody = z.infer<typeof expenseBodySchema>;
export type Expense = ExpenseBody & Saved;
