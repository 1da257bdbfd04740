import { addDays, localDay } from '@sulear/core/calendar';
import { fxAnswerSchema } from '@sulear/core/contract';
import { cachedRate } from '@sulear/core/money';
import { epochMillisSchema, type CalendarDay, type Decimal } from '@sulear/core/records';
import type { z } from 'zod';
import { create } from 'zustand';
import { startNetworkJob } from '../../data/network-job';
import type { Attach } from '../../data/workspace';
import { preference } from '../../platform/preferences';
import { fetchRates } from './api';

const HOUR_MS = 3_600_000;
const CACHE_MS = 24 * HOUR_MS;

const cachedRatesSchema = fxAnswerSchema.extend({ fetchedAt: epochMillisSchema });
const savedRates = preference('rates', cachedRatesSchema);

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

async function refreshRates(signal: AbortSignal): Promise<void> {
  const cached = useRates.getState();
  // The distance either way, since a clock that was set back would keep them fresh for ever.
  if (cached && Math.abs(Date.now() - cached.fetchedAt) < CACHE_MS) {
    return;
  }
  const fetched = { ...(await fetchRates(signal)), fetchedAt: Date.now() };
  useRates.setState(fetched, true);
  await savedRates.save(fetched);
}

export const attachRates: Attach = async () => {
  useRates.setState(await savedRates.read(), true);
  const job = startNetworkJob(refreshRates);
  const timer = setInterval(job.wake, HOUR_MS);
  return () => {
    clearInterval(timer);
    return job.stop();
  };
};
