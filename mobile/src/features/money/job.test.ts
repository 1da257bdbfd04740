import { afterAll, expect, test, vi } from 'vitest';
import { ApiError } from '../../data/api/client';
import { fetchRates } from './api';
import { attachRates } from './job';
import { publishedRate, useRates } from './store';

vi.mock('./api');
vi.useFakeTimers();
afterAll(() => void vi.useRealTimers());

const HOUR_MS = 3_600_000;
const serve = (date, USD) =>
  vi.mocked(fetchRates).mockResolvedValue({ base: 'BRL', date, rates: { USD } });

test('rates last 24 hours and a restart, and outlive that when there is no signal', async () => {
  expect(publishedRate('USD')).toBeNull();
  serve('2027-02-01', 0.2);
  let detach = await attachRates(null);
  await vi.advanceTimersByTimeAsync(0);
  await detach();

  serve('2027-02-02', 0.16);
  useRates.setState(null, true);
  detach = await attachRates(null);
  await vi.advanceTimersByTimeAsync(23 * HOUR_MS);
  expect(publishedRate('USD')).toBe('5');
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(publishedRate('USD')).toBe('6.25');

  vi.mocked(fetchRates).mockRejectedValue(new ApiError('offline'));
  await vi.advanceTimersByTimeAsync(26 * HOUR_MS);
  expect([publishedRate('USD'), useRates.getState().date]).toEqual(['6.25', '2027-02-02']);
  await detach();
});
