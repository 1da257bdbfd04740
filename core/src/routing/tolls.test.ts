import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { decimalSchema } from '../records/index.ts';
import { legOf, straightPath } from './testing/paths.ts';
import { priceOf } from './tolls.ts';

const BRAZIL = '14.50BRL/motorcar;0.00BRL/motorcycle;14.50BRL/hgv/axle';

it.each([
  [BRAZIL, 'car', '14.50 BRL'],
  [BRAZIL, 'motorcycle', '0.00 BRL'],
  [BRAZIL, 'motorhome', '14.50 BRL'],
  ['16 USD/hgv; 8 USD/motorhome; 6 USD/motorcar', 'motorhome', '8 USD'],
  ['Sa-Su 8.10BRL/motorcar;Mo-Fr 4.90BRL/motorcar', '4x4', '4.90 BRL'],
  ['Mo-Fr 07:00-09:00 950 CLP/motorcar', 'car', '950 CLP'],
  ['85.00BRL motorcar', 'car', '85.00 BRL'],
  ['6.50 PEN', 'motorcycle', '6.50 PEN'],
  ['R$ 5,20', 'car', '5.20 BRL'],
  ['BRL 5.20', 'car', '5.20 BRL'],
  ['2.700 CLP', 'car', '2700 CLP'],
  ['12 300 COP', 'car', '12300 COP'],
])('reads %s for a %s as %s', (charge, vehicle, price) => {
  expect(Object.values(priceOf(charge, vehicle)).join(' ')).toBe(price);
});

it.each([
  'yes',
  '$ 500',
  '12.50',
  '1.500 BRL',
  '5-8 BRL',
  '5 - 8 BRL',
  '0.12 BRL/km',
  '7 BRL/hgv/axle',
  '1.2.3 BRL',
  '',
])('takes no price from "%s"', charge => {
  expect(priceOf(charge, 'car')).toBeNull();
});

it("does not charge a motorcycle a car's price", () => {
  expect(priceOf('6900 COP/motorcar', 'motorcycle')).toBeNull();
});

it('gives a sound amount or none, whatever was typed', async () => {
  const piece = fc.constantFrom('1', '000', '.', ',', ' ', ';', '/', 'CLP', 'R$', 'motorcar');
  await fc.assert(
    fc.property(fc.array(piece), pieces => {
      decimalSchema.parse(priceOf(pieces.join(''), 'car')?.amount ?? '0');
    }),
    { numRuns: 2000 },
  );
});

it('counts the booths of one plaza once, with what any of them knows', () => {
  const booths = [
    { atKm: 20, name: null, charge: null },
    { atKm: 20.1, name: 'Garuva', charge: BRAZIL },
    { atKm: 70, name: null, charge: 'consulte' },
  ];
  const { marks } = legOf(straightPath([[100, 60]], { booths }), [['Joinville', 'town', 75]]);
  expect(marks).toMatchObject([
    { kind: 'toll', atKm: 20, name: 'Garuva', price: { amount: '14.50', currency: 'BRL' } },
    { kind: 'toll', atKm: 70, name: null, near: 'Joinville', price: null },
  ]);
});
