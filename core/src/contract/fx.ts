import { z } from 'zod';
import { calendarDaySchema, currencyCodeSchema } from '../records/index.ts';

export const fxQuerySchema = z.object({ base: z.literal('BRL').default('BRL') });
export type FxQuery = z.infer<typeof fxQuerySchema>;

export const fxAnswerSchema = z.object({
  base: z.literal('BRL'),
  date: calendarDaySchema.describe('When the source published these rates'),
  rates: z.record(currencyCodeSchema, z.number().positive()).describe('What one real buys'),
});
export type FxAnswer = z.infer<typeof fxAnswerSchema>;
