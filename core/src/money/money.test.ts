import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  cachedRate,
  CURRENCIES,
  currencyOf,
  formatMoney,
  formatNumber,
  formatRate,
  fromCentavos,
  quoteOf,
  rateAfterEdit,
  rateOf,
  readNumber,
  roundAmounts,
  sumBRL,
  toBRL,
} from './index.ts';

test.each([
  ['1.234,56', '1234.56'],
  ['1,234.56', '1234.56'],
  ['6,5', '6.5'],
  ['R$ 80', '80'],
  ['r$80,00', '80'],
  ['0.005', '0.005'],
  ['0,005', '0.005'],
  [',5', '0.5'],
  ['12,', '12'],
  ['1234.567', '1234.567'],
  ['1.234.567', '1234567'],
  ['1\u00a0234,5', '1234.5'],
  ['Bs. 50', '50'],
  ['S/.12,50', '12.5'],
  ['270 ars', '270'],
  ['10 km/L', '10'],
  ['R$ 6,19 / litro', '6.19'],
  ['100 bolivianos', '100'],
  ['50000 guaranis', '50000'],
  ['U$D 100', '100'],
  ['$1400.-', '1400'],
  ['15.000 CLP', '15000'],
  ['$ 15.000.-', '15000'],
  ['$ 15.000.- CLP', '15000'],
  ['Gs. 150.000', '150000'],
  ['1.444 ARS/L', '1444'],
  ['60 lts', '60'],
  ['-5', '-5'],
  ['R$ −5,5', '-5.5'],
  ['-0', '0'],
  ['', null],
  ['abc', null],
  ['5 mil', null],
  ['5k', null],
  ['1e5', null],
  ['1,2,3', null],
  ['1.234.56', null],
  ['12 34', null],
  ['1.23,4', null],
  ['5-3', null],
  ['--5', null],
])('%j reads as %s in both languages', (text, expected) => {
  expect([readNumber(text, 'pt'), readNumber(text, 'en')]).toEqual([expected, expected]);
});

test('the language settles one separator before three digits', () => {
  expect(['5.000', '5,000'].map(text => readNumber(text, 'pt'))).toEqual(['5000', '5']);
  expect(['5.000', '5,000'].map(text => readNumber(text, 'en'))).toEqual(['5', '5000']);
});

test('what is shown reads back as the same number', async () => {
  await fc.assert(
    fc.property(fc.integer(), fc.constantFrom('pt', 'en'), (thousandths, language) => {
      const value = String(thousandths / 1000);
      expect(readNumber(formatNumber(value, language), language)).toBe(value);
    }),
  );
});

test.each([
  ['1234.56', 'BRL', 'pt', 'R$ 1.234,56'],
  ['1400', 'CLP', 'en', 'CLP 1,400'],
  ['1.005', 'USD', 'en', 'US$ 1.01'],
  ['-200', 'BRL', 'en', '-R$ 200.00'],
  ['-0.001', 'BRL', 'en', 'R$ 0.00'],
])('%s %s in %s is %s', (amount, currency, language, expected) => {
  expect(formatMoney(amount, currency, language)).toBe(expected);
});

test('a typed quote reads back as typed, and converts as long division does', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: 101, max: 5e8 }), fc.nat(), (hundredths, cents) => {
      const quote = { direction: 'perReal', value: String(hundredths / 100) };
      const halfUp = (BigInt(cents) * 200n + BigInt(hundredths)) / (2n * BigInt(hundredths));
      expect(quoteOf(rateOf(quote))).toEqual(quote);
      expect(toBRL(fromCentavos(cents), rateOf(quote))).toBe(fromCentavos(Number(halfUp)));
    }),
    {
      examples: [
        [27000, 135],
        [300, 1350],
        [1400, 7],
      ],
    },
  );
});

test('rates read as people quote them', () => {
  const rates = { ARS: 270.123456, USD: 0.2 };
  expect(formatRate(cachedRate(rates, 'ARS'), 'ARS', 'pt')).toBe('R$ 1 = 270,12 ARS');
  expect(formatRate(cachedRate(rates, 'USD'), 'USD', 'en')).toBe('US$ 1 = R$ 5.00');
  expect([cachedRate(rates, 'CLP'), cachedRate(null, 'BRL')]).toEqual([null, '1']);
});

test('sums are exact', () => {
  expect(sumBRL(['0.10', '0.20', '9999999999999.99'])).toBe('10000000000000.29');
});

test('the region comes first, and each country has its currency', () => {
  expect(CURRENCIES.slice(0, 11).join(' ')).toBe('BRL ARS CLP BOB PEN UYU PYG COP USD EUR AED');
  expect(['AR', 'PE', 'EC', 'GF', 'VE', null].map(currencyOf).join(' ')).toBe(
    'ARS PEN USD EUR VES BRL',
  );
});

test('a rate that is shown and saved untouched keeps every digit', async () => {
  const rates = fc.integer({ min: 1, max: 9_999_999 }).map(units => (units / 1e6).toFixed(6));
  await fc.assert(fc.property(rates, rate => rateAfterEdit(rate, quoteOf(rate)) === rate));
  expect(rateAfterEdit('0.0037', { direction: 'perReal', value: '250' })).toBe('0.004');
  expect(rateAfterEdit('5.2', { direction: 'perReal', value: '0.19231' })).toBe('5.2');
  expect(rateAfterEdit('5', { direction: 'perReal', value: '5' })).toBe('0.2');
});

test('round amounts suit the currency', () => {
  expect(roundAmounts('5.2')).toEqual(['1', '5', '10', '50', '100']);
  expect(roundAmounts('0.0034')).toEqual(['1000', '5000', '10000', '50000', '100000']);
});
