import { expect, test } from 'vitest';
import { likelyPayment } from './index.ts';

const pesos = { category: 'lodging', currency: 'CLP', rateToBRL: '0.005' };
const reais = { currency: 'BRL', rateToBRL: '1' };
const stay = { ...pesos, tie: { lodgingId: 'a' }, paidBRL: '0.00' };
const guess = {
  ...stay,
  ...reais,
  name: 'Camping Cóndor',
  amount: null,
  owed: null,
  owedBRL: '280.00',
};
const hostal = {
  ...stay,
  name: 'Hostal Forestal',
  amount: '90000',
  owed: '90000',
  owedBRL: '450.00',
};

function offered(owed, typed, isBeforeTrip = false) {
  const likely = likelyPayment(
    owed,
    { ...pesos, amount: '20000', note: null, ...typed },
    isBeforeTrip,
  );
  return likely && `${likely.inFull ? 'all' : 'part'} of ${likely.payable.name}`;
}

test.each([
  ['its price', { amount: '90000' }, 'all of Hostal Forestal'],
  ['its price on a card, in reais', { amount: '474.30', ...reais }, 'all of Hostal Forestal'],
  ['30% of its price', { amount: '27000' }, 'part of Hostal Forestal'],
  ['its name in the note', { note: 'Pix pro forestal' }, 'part of Hostal Forestal'],
  [
    'a deposit under Other',
    { note: 'Sinal Forestal', category: 'other' },
    'part of Hostal Forestal',
  ],
  ['a deposit on a guess', { note: 'seña condor', amount: '27000' }, 'part of Camping Cóndor'],
  ['another price', { amount: '88000' }, undefined],
  ['another hostal', { note: 'Hostal da praça' }, undefined],
  ['a meal there', { note: 'Jantar no Forestal', category: 'food' }, undefined],
  ['a fill-up of the same sum', { amount: '90000', category: 'fuel' }, undefined],
  ['the sum of a mere guess', { amount: '280', ...reais }, undefined],
])('an untied expense is matched to a stay, or not: %s', (_, typed, payment) => {
  expect(offered([guess, hostal], typed)).toBe(payment);
});

test('any bed that is paid for ahead is offered to the only stay', () => {
  expect([
    offered([hostal], {}, true),
    offered([hostal], { note: 'Reserva' }),
    offered([hostal], {}),
    offered([hostal], { category: 'maintenance' }, true),
  ]).toEqual(['part of Hostal Forestal', 'part of Hostal Forestal', undefined, undefined]);
});
