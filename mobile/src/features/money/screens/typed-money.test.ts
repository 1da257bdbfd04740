import { decimalSchema, positiveDecimalSchema, tripBodySchema } from '@sulear/core/records';
import { expect, onTestFinished, test } from 'vitest';
import { typedDecimal, typedNumber } from '../../../components/form/typed-values';
import { i18n } from '../../../i18n';
import { Format } from '../../../i18n/format';
import { moneyText, typedMoney, typedReais } from './typed-money';

const stored = { amount: '48500.5', currency: 'ARS', rateToBRL: '0.0037' };
const typed = moneyText(stored, new Format('pt'));
const required = typedMoney(positiveDecimalSchema);

test('money reads back as it was stored, and a new amount keeps the rate', () => {
  expect(required.parse(typed)).toEqual(stored);
  expect(required.parse({ ...typed, amount: '$ 1.200' })).toEqual({ ...stored, amount: '1200' });
  expect(required.parse({ ...typed, rate: '250' }).rateToBRL).toBe('0.004');
});

test.each([
  [{ amount: '' }, 'amount: required'],
  [{ amount: '0' }, 'amount: mustBePositive'],
  [{ amount: '-5' }, 'amount: negative'],
  [{ amount: '5 mil' }, 'amount: notANumber'],
  [{ amount: '1,2345' }, 'amount: tooManyDecimals:2'],
  [{ amount: '1,500', currency: 'UYU' }, 'amount: tooManyDecimals:2'],
  [{ amount: '45,5', currency: 'CLP' }, 'amount: noCents'],
  [{ amount: '9999999999999', direction: 'inReais' }, 'amount: tooManyDigits'],
  [{ amount: '15.000 CLP' }, 'amount: otherCurrency'],
  [{ amount: 'Gs. 150.000', currency: 'BRL' }, 'amount: otherCurrency'],
  [{ currency: 'XYZ' }, 'currency: unknownCurrency'],
  [{ rate: '' }, 'rate: missingRate'],
  [{ rate: '0' }, 'rate: mustBePositive'],
  [{ rate: 'blue' }, 'rate: notANumber'],
  [{ rate: '0,000000000000001' }, 'rate: tooManyDigits'],
])('%j is refused at its field', (change, problem) => {
  const { issues } = required.safeParse({ ...typed, ...change }).error;
  expect(issues.map(({ path, message }) => `${path}: ${message}`)).toEqual([problem]);
});

test('a cost that is blank or zero needs no rate', () => {
  const optional = typedMoney(decimalSchema.nullable());
  expect(optional.parse({ ...typed, amount: '', rate: '' }).amount).toBeNull();
  expect(optional.parse({ ...typed, amount: '0', rate: '' }).amount).toBe('0');
});

test.each(['CLP', 'PYG', 'ARS', 'COP'])('either separator groups thousands of %s', currency => {
  for (const perLitre of [false, true]) {
    const read = amount => required.parse({ ...typed, amount, currency, perLitre }).amount;
    expect(['15.000', '15,000', '$ 1,444'].map(read)).toEqual(['15000', '15000', '1444']);
  }
});

test.each([
  ['15.000 CLP', 'CLP', '15000'],
  ['$ 15.000.-', 'UYU', '15000'],
  ['Gs. 150.000', 'PYG', '150000'],
])('%j from a receipt reads in %s', (amount, currency, expected) => {
  expect(required.parse({ ...typed, amount, currency }).amount).toBe(expected);
});

test('a price in reais with the other language’s thousands is refused, not read as small change', () => {
  const price = typedReais(decimalSchema.nullable());
  expect(['1.950', '7,50', '7.50', ''].map(text => price.parse(text))).toEqual([
    '1950',
    '7.5',
    '7.5',
    null,
  ]);
  expect(price.safeParse('1,950').error.issues).toMatchObject([{ message: 'tooManyDecimals:2' }]);
});

test.for([
  ['en', ','],
  ['en', '.'],
  ['pt', ','],
  ['pt', '.'],
])('in %s, a keypad that has only %j types what was meant', async ([language, key]) => {
  const before = i18n.language;
  onTestFinished(async () => void (await i18n.changeLanguage(before)));
  await i18n.changeLanguage(language);
  const keyed = text => text.replace('_', key);
  const { fuelPriceBRL, kmPerLitre, tankLitres } = tripBodySchema.shape;
  expect([
    typedDecimal(fuelPriceBRL).parse(keyed('R$ 5_899')),
    typedDecimal(kmPerLitre).parse(keyed('12_345')),
    typedNumber(tankLitres).parse(keyed('17_500')),
  ]).toEqual(['5.899', '12.345', 17.5]);

  const litre = (amount, currency) =>
    required.parse({ ...typed, amount: keyed(amount), currency, perLitre: true }).amount;
  expect([litre('5_899', 'BRL'), litre('77_790', 'UYU'), litre('1_444', 'CLP')]).toEqual([
    '5.899',
    '77.79',
    '1444',
  ]);

  const rate = (text, currency, direction) =>
    required.parse({ ...typed, amount: '1', rate: keyed(text), currency, direction }).rateToBRL;
  expect([
    rate('5_432', 'USD', 'inReais'),
    rate('1_250', 'BOB', 'perReal'),
    rate('1_250', 'PYG', 'perReal'),
    rate('312_500', 'ARS', 'perReal'),
  ]).toEqual(['5.432', '0.8', '0.0008', '0.0032']);
});
