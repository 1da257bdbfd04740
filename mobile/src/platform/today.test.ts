import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { device } from '../testing/device';
import { useToday, watchToday } from './today';

beforeEach(() => {
  vi.stubEnv('TZ', 'America/La_Paz');
  vi.useFakeTimers({ now: new Date('2027-03-06T23:30:20-04:00') });
  return watchToday();
});

afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('the day turns at midnight in an app left open, night after night', () => {
  vi.advanceTimersByTime((29 * 60 + 39) * 1000);
  expect(useToday.getState()).toBe('2027-03-06');
  vi.advanceTimersByTime(1000);
  expect(useToday.getState()).toBe('2027-03-07');
  vi.advanceTimersByTime(86_400_000);
  expect(useToday.getState()).toBe('2027-03-08');
});

test('the day is right at once on coming back to an app whose timers slept', () => {
  vi.setSystemTime(new Date('2027-03-09T07:00:00-04:00'));
  device.returnToApp();
  expect(useToday.getState()).toBe('2027-03-09');
});

test('the day follows the phone into another time zone', () => {
  vi.stubEnv('TZ', 'America/Sao_Paulo');
  vi.advanceTimersByTime(60_000);
  expect(useToday.getState()).toBe('2027-03-07');
});
