import { z } from 'zod';
import {
  calendarDaySchema,
  currencyCodeSchema,
  decimalSchema,
  idSchema,
  integerBetween,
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
  plannedCostId: idSchema.nullable().default(null),
  /** Nothing more is owed on its stay or planned cost. Otherwise it stands in for its own amount. */
  paidInFull: z.boolean().default(false),
  litres: positiveDecimalSchema.nullable().default(null),
  odometerKm: integerBetween(0, 9_999_999).nullable().default(null),
  /** The traveller who paid. With none, the expense is not split. */
  payerId: idSchema.nullable().default(null),
  /** Those chosen when it was saved, so whoever joins later has no share in it. */
  sharerIds: z.array(idSchema).default([]),
});

export type ExpenseBody = z.infer<typeof expenseBodySchema>;
export type Expense = ExpenseBody & Saved;
