import { z } from 'zod';
import { expenseBodySchema } from './expense.ts';
import { idSchema, type Saved } from './values.ts';

/** Money handed from one traveller to another. It is not spending. */
export const repaymentBodySchema = expenseBodySchema
  .pick({
    tripId: true,
    amount: true,
    currency: true,
    rateToBRL: true,
    amountBRL: true,
    date: true,
  })
  .extend({
    fromId: idSchema,
    toId: idSchema,
    /** Its number among the repayments of about this sum between these two that its phone knew of. */
    turn: z.int().nonnegative().default(0),
  });

export type RepaymentBody = z.infer<typeof repaymentBodySchema>;
export type Repayment = RepaymentBody & Saved;
