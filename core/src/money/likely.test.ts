import { expect, test } from 'vitest';
import {
  asDecimals,
  asThousands,
  isLikelyLitrePrice,
  lastOwnRate,
  rateOf,
  rateToAskAbout,
  readNumber,
} from './index.ts';

const RATES = { USD: 0.1914, ARS: 270, BOB: 1.32, PEN: 0.66, PYG: 1280 };

test.each([
  ['15.000 CLP', '15000'],
  ['$ 15.000.-', '15000'],
  ['Gs. 150.000', '150000'],
  ['Gs.150.000', '150000'],
  ['150,000 guaraníes', '150000'],
  ['ARS$ 15,500', '15500'],
  ['ARS 15,50', '15.5'],
])('the label of %s settles it in both languages', (text, expected) => {
  expect([readNumber(text, 'en'), readNumber(text, 'pt')]).toEqual([expected, expected]);
});

test.each(['en', 'pt'])('a field that knows its size settles three digits in %s', language => {
  const read = settle =>
    ['45.300', '45,300 km', '45,3', '1.045,3'].map(text => readNumber(settle(text), language));
  expect(read(asThousands)).toEqual(['45300', '45300', '45.3', '1045.3']);
  expect(read(asDecimals)).toEqual(['45.3', '45.3', '45.3', '1045.3']);
});

test.each([
  ['USD', 'inReais', '5224', true],
  ['USD', 'perReal', '5.224', true],
  ['ARS', 'inReais', '270', true],
  ['PYG', 'perReal', '1.28', true],
  ['BOB', 'inReais', '1.32', true],
  ['PEN', 'perReal', '1.5', true],
  ['USD', 'inReais', '5.6', false],
  ['ARS', 'perReal', '540', false],
  ['BOB', 'perReal', '3', false],
])(
  '%s %s %s is asked about: %s, with or without rates on the phone',
  (currency, direction, value, asks) => {
    const typed = { currency, rateToBRL: rateOf({ direction, value }) };
    expect([RATES, null].map(rates => rateToAskAbout(typed, rates) !== null)).toEqual([asks, asks]);
  },
);

test('a litre a thousand times out is unlikely', () => {
  expect(['6199', '6.199', '0.008'].map(isLikelyLitrePrice)).toEqual([false, true, false]);
});

test('the cash rate stays on offer after a card payment at the published one', () => {
  const [card, cash] = ['0.0037', '0.0033'].map(rateToBRL => ({ currency: 'ARS', rateToBRL }));
  expect(lastOwnRate([card, { currency: 'USD', rateToBRL: '6' }, cash], 'ARS', RATES)).toBe(
    '0.0033',
  );
  expect(lastOwnRate([card], 'ARS', RATES)).toBeNull();
  expect(lastOwnRate([card], 'ARS', null)).toBe('0.0037');
});
