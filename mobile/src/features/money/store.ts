import { addDays, localDay } from '@sulear/core/calendar';
import { fxAnswerSchema } from '@sulear/core/contract';
import { cachedRate } from '@sulear/core/money';
import { epochMillisSchema, type CalendarDay, type Decimal } from '@sulear/core/records';
import type { z } from 'zod';
import { create } from 'zustand';

export const cachedRatesSchema = fxAnswerSchema.extend({ fetchedAt: epochMillisSchema });

/** The last rates fetched, however old. Their `date` is the source's, not the day of the fetch. */
export const useRates = create<z.infer<typeof cachedRatesSchema> | null>(() => null);

/** The cached `rateToBRL`, or null when the traveller must type one. */
export function publishedRate(currency: string): Decimal | null {
  return cachedRate(useRates.getState()?.rates ?? null, currency);
}

/** Yesterday's are not: a source publishes once a day. */
export function areRatesOld(date: CalendarDay): boolean {
  return date < addDays(localDay(), -1);
}
