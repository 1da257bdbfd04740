import { describe, expect, test } from 'vitest';
import { addDays } from '../calendar/index.ts';
import { makeLodging } from '../itinerary/testing/trips.ts';
import { along } from '../itinerary/testing/views.ts';
import {
  consumptionLog,
  covers,
  dayOfPayment,
  defaultExpenseCurrency,
  payables,
  realPrices,
} from './index.ts';

const day = n => addDays('2026-12-31', n);
const paid = fields => ({
  category: 'fuel',
  currency: 'ARS',
  date: day(2),
  updatedAt: 1,
  lodgingId: null,
  plannedCostId: null,
  litres: null,
  odometerKm: null,
  ...fields,
});

describe('real consumption', () => {
  /** Each fill-up is "odometer/litres", a day after the one before. Either may be blank. */
  const logOf = (text, trip = {}, date = day) =>
    consumptionLog({
      trip: { vehicles: 1, kmPerLitre: '12', ...trip },
      expenses: text.split(' ').map((each, index) => {
        const [km, litres] = each.split('/');
        return paid({
          odometerKm: km ? Number(km) : null,
          litres: litres || null,
          date: date(index),
          updatedAt: index,
        });
      }),
    });
  const read = ({ consumption, misfits }) => [
    consumption?.kmPerLitre,
    ...misfits.map(each => each.odometerKm),
  ];

  test.each([
    ['the first litres do not count', '10000/55 10400/40 10900/50', []],
    ['litres with no reading', '10000/ /30 10700/40', []],
    ['no litres between two readings', '10000/40 10400/40 / 11200/40 11500/30', []],
    ['a reading with no litres', '10000/40 10400/ 10800/40', []],
    ['a part-filled tank', '10000/40 10400/40 10800/10 11200/70 11600/40', []],
    ['a digit too many at the end', '10000/40 10400/40 108000/40', [108000]],
    ['a wrong digit at the end', '10000/40 10400/40 11800/40', [11800]],
    ['a digit too few at the start', '1000/40 10400/40 10800/40', [1000]],
    ['a wrong digit in the middle', '10000/40 10400/40 11800/40 11200/40 11600/40', [11800]],
  ])('a car that does 10 km/L, with %s', (_, log, misfits) => {
    expect(read(logOf(log))).toEqual(['10', ...misfits]);
  });

  test('two on one day go by the odometer, whichever was typed first', () => {
    expect(read(logOf('10500/50 10000/20', {}, () => day(1)))).toEqual(['10']);
  });

  test.each(['10000/40', '10000/40 / 10800/40', '/40 /40', '10000/40 10000/40'])(
    '%s gives none',
    log => {
      expect(logOf(log).consumption).toBeNull();
    },
  );

  test.each([
    ['each logged apart', '5000/12 31000/12 80000/12 5300/12 31300/12 80300/12'],
    ['one odometer read', '5000/12 /12 /12 5300/12 /12 /12 5550/10'],
    ['all on one bill', '5000/36 5300/36 5550/30'],
  ])('three motorcycles that do 25 km/L, %s', (_, log) => {
    expect(read(logOf(log, { vehicles: 3, kmPerLitre: '22' }))).toEqual(['25']);
  });
});

test('a real price weighs each fill-up by its litres, and leaves out an absurd one', () => {
  const fill = (amount, litres) =>
    paid({ amount, litres, rateToBRL: '0.004', amountBRL: String(amount * 0.004) });
  const expenses = [
    fill('60000', '30'),
    fill('24000', '10'),
    fill('50000', null),
    fill('50000', '0.25'),
  ];
  expect(realPrices(along([0, 100], { expenses }), { ARS: 250 })).toMatchObject([
    { countryCode: 'AR', fillUps: 2, price: { pricePerLitre: '2100', ownRate: false } },
  ]);
});

const inChile = { 1: { reachedOn: day(3), countryCode: 'CL' } };
test.each([
  ['nothing yet', {}, [], 'BRL'],
  ['pesos, with no stop reached', {}, [{}], 'ARS'],
  [
    'pesos, then a stay paid ahead in dollars',
    {},
    [{ currency: 'USD', lodgingId: 'a' }, {}],
    'ARS',
  ],
  ['dollars before the start', {}, [{ currency: 'USD', date: day(-9) }], 'BRL'],
  ['pesos, then a stop in Chile', inChile, [{}], 'CLP'],
  ['a stop in Chile, then pesos', inChile, [{ date: day(4) }], 'ARS'],
  ['a stop in Chile, then dollars', inChile, [{ currency: 'USD', date: day(4) }], 'CLP'],
])('the next expense’s currency after %s', (_, at, expenses, currency) => {
  const view = along([0, 100, 200], {
    at,
    fields: { startDate: day(1) },
    expenses: expenses.map(paid),
  });
  expect(defaultExpenseCurrency(view, day(5))).toBe(currency);
});

describe('paying for a stay', () => {
  const money = { currency: 'ARS', rateToBRL: '0.004' };
  const lodgings = [
    makeLodging('a', 100, { nights: 2, cost: '90000', ...money }),
    makeLodging('b', 100),
  ];
  const trip = (expenses = []) =>
    along([0, 100, 200], { fields: { startDate: day(1) }, lodgings, expenses });

  test('one logged late has its first night’s date, and one paid ahead has today’s', () => {
    const dates = today => ['a', 'b'].map(id => dayOfPayment(trip().itinerary, id, today));
    expect(dates(day(9))).toEqual([day(1), day(3)]);
    expect(dates(day(2))).toEqual([day(1), day(2)]);
  });

  test('the balance of a deposit settles it, though the peso has fallen since', () => {
    const [stay] = payables(
      trip([paid({ ...money, amount: '30000', amountBRL: '120.00', lodgingId: 'a' })]),
    );
    const pays = amount => covers(stay, { amount, currency: 'ARS', rateToBRL: '0.003' });
    expect([pays('60000'), pays('59000')]).toEqual([true, false]);
  });
});
