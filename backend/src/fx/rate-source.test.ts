import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test } from 'vitest';
import { listen, LOOPBACK } from '../../../dev/stack/ports.ts';
import { canFollow, fetchRates, readRates } from './rate-source.ts';

const date = '2025-03-01';
const seconds = Date.parse(date) / 1000 + 60;
const RATES = { date, rates: { BRL: 1, USD: 0.2, ARS: 270 } };

const EXCHANGERATE_API = {
  result: 'success',
  documentation: 'https://rates.example/docs',
  terms_of_use: 'https://rates.example/terms',
  time_last_update_unix: seconds,
  time_last_update_utc: 'Sat, 01 Mar 2025 00:01:00 +0000',
  time_next_update_unix: seconds + 86_400,
  time_next_update_utc: 'Sun, 02 Mar 2025 00:01:00 +0000',
  base_code: 'BRL',
};

async function fetchFromSource(json, status = 200) {
  const source = createServer((_, response) =>
    response
      .writeHead(status, { 'content-type': 'application/json', 'content-encoding': 'gzip' })
      .end(gzipSync(JSON.stringify(json, null, 2))),
  );
  onTestFinished(() => source.close().closeAllConnections());
  return fetchRates(`http://${LOOPBACK}:${await listen(source, 0)}`);
}

// The shapes are those that these services publish. The figures are made up.
describe.each([
  {
    name: 'ExchangeRate-API, open',
    answer: {
      ...EXCHANGERATE_API,
      provider: 'https://rates.example',
      time_eol_unix: 0,
      rates: { BRL: 1, ARS: 270, FOK: 1.3, USD: 0.2, XDR: 0.15 },
    },
    refusal: { result: 'error', 'error-type': 'unsupported-code' },
  },
  {
    name: 'ExchangeRate-API, with a key',
    answer: { ...EXCHANGERATE_API, conversion_rates: { BRL: 1, ARS: 270, USD: 0.2 } },
    refusal: { result: 'error', 'error-type': 'quota-reached' },
  },
  {
    name: 'Open Exchange Rates',
    answer: {
      disclaimer: 'https://rates.example/terms',
      license: 'https://rates.example/license',
      timestamp: seconds,
      base: 'USD',
      rates: { ARS: 1350, BRL: 5, BTC: 1.1e-7, CLF: 0.025, USD: 1, XAU: 0.0004 },
    },
    refusal: { error: true, status: 401, message: 'invalid_app_id', description: 'Unknown id' },
  },
])('$name', ({ answer, refusal }) => {
  test('is read as what one real buys', async () => {
    expect(await fetchFromSource(answer)).toEqual(RATES);
  });

  test('gives no rates when it refuses', async () => {
    await expect(fetchFromSource(refusal, refusal.status)).rejects.toThrow();
  });
});

test.each([
  { date, brl: { usd: 0.2, ars: 270, btc: 0.000002, xau: 0.0001, dem: 0.3 } },
  { base: 'BRL', date, rates: { USD: '0.2', ARS: 270, KPW: null } },
])('reads %j', json => {
  expect(readRates(json)).toEqual(RATES);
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
