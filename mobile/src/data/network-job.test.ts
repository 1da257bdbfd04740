import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { device } from '../testing/device';
import { ApiError } from './api/client';
import { startNetworkJob } from './network-job';

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

test('a failing job backs off to a minute, runs at once when the network returns, and stops', async () => {
  const seconds = [];
  const job = startNetworkJob(async () => {
    seconds.push(Date.now() / 1000);
    throw new ApiError('offline');
  });
  await vi.advanceTimersByTimeAsync(190_000);
  device.setNetwork('wifi');
  await vi.advanceTimersByTimeAsync(0);
  await job.stop();
  device.returnToApp();
  await vi.advanceTimersByTimeAsync(600_000);
  expect(seconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182, 190]);
});

test('a refused job waits for as long as the server asks', async () => {
  const work = vi.fn().mockRejectedValueOnce(new ApiError('rate_limited', undefined, 45_000));
  const job = startNetworkJob(work);
  await vi.advanceTimersByTimeAsync(44_000);
  expect(work).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1000);
  expect(work).toHaveBeenCalledTimes(2);
  await job.stop();
});

test('wakes during a run give one more run after it', async () => {
  const work = vi.fn(() => new Promise(resolve => setTimeout(resolve, 100)));
  const job = startNetworkJob(work);
  await vi.advanceTimersByTimeAsync(50);
  job.wake();
  job.wake();
  await vi.advanceTimersByTimeAsync(10);
  expect(work).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1000);
  expect(work).toHaveBeenCalledTimes(2);
  await job.stop();
});
