import { expect, test } from 'vitest';
import { canFollow, readRates } from './rate-source.ts';

const date = '2025-03-01';
const seconds = Date.parse(date) / 1000 + 60;

test.each([
  { date, brl: { usd: 0.2, ars: 270, btc: 0.000002, xau: 0.0001, dem: 0.3 } },
  { base: 'BRL', date, rates: { USD: '0.2', ARS: 270, KPW: null } },
  { base: 'USD', timestamp: seconds, rates: { BRL: 5, ARS: 1350 } },
  { base_code: 'BRL', time_last_update_unix: seconds, conversion_rates: { USD: 0.2, ARS: 270 } },
])('reads %j', json => {
  expect(readRates(json)).toEqual({ date, rates: { BRL: 1, USD: 0.2, ARS: 270 } });
});

test.each([
  null,
  { error: 'quota' },
  { rates: { USD: 0.2 } },
  { date: '2026-02-30', rates: { USD: 0.2 } },
  { date, rates: { USD: 0.2, ARS: 0 } },
  { date, rates: { USD: 0.2, CLP: 'many' } },
  { date, rates: { USD: 0.2, BRL: 2 } },
  { date, base: 'USD', rates: { ARS: 1350 } },
])('refuses %j', json => {
  expect(() => readRates(json)).toThrow();
});

test.each([
  ['a moved dollar', { date, rates: { USD: 0.25 } }, true],
  ['an upside-down table', { date, rates: { USD: 5 } }, false],
  ['an empty one', { date, rates: {} }, false],
  ['a future date', { date: '2999-01-01', rates: { USD: 0.2 } }, false],
])('whether %s can follow the last rates', (_, next, expected) => {
  expect(canFollow({ date, rates: { USD: 0.2 } }, next)).toBe(expected);
});
