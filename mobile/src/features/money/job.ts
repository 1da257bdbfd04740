import { startNetworkJob } from '../../data/network-job';
import type { Attach } from '../../data/workspace';
import { preference } from '../../platform/preferences';
import { fetchRates } from './api';
import { cachedRatesSchema, useRates } from './store';

const HOUR_MS = 3_600_000;
const CACHE_MS = 24 * HOUR_MS;
const savedRates = preference('rates', cachedRatesSchema);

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
