import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../calendar/index.ts';
import { roadOf } from '../itinerary/testing/roads.ts';
import { makeLodging } from '../itinerary/testing/trips.ts';
import { along, anyTrip, viewOf } from '../itinerary/testing/views.ts';
import { sumBRL } from '../money/index.ts';
import { EXPENSE_CATEGORIES } from '../records/index.ts';
import { estimate, forecast, passagesOf, payables } from './index.ts';

const RATES = { ARS: 270, BOB: 1.3 };
const feb = day => addDays('2027-01-31', day);
const BEFORE = feb(-20);

const forecastOf = (view, today = BEFORE) =>
  forecast(view, estimate(view.content.trip, view.itinerary, RATES), RATES, today);
const edited = ({ content, answers }, { trip, ...lists }) =>
  viewOf({ ...content, ...lists, trip: { ...content.trip, ...trip } }, answers);
const expense = (category, amountBRL, date, fields = {}) => ({
  ...{ category, amountBRL, date, amount: amountBRL, currency: 'BRL', rateToBRL: '1' },
  ...{ lodgingId: null, plannedCostId: null, paidInFull: false, ...fields },
});
const cost = (name, amount, fields = {}) => ({
  ...{ id: name, name, amount, currency: 'BRL', rateToBRL: '1', category: 'other' },
  ...{ perPerson: false, stopId: null, crossing: null, ...fields },
});
const forecastsIn = tallies =>
  Object.fromEntries([...tallies].map(([key, { forecastBRL }]) => [key, forecastBRL]));

describe('three motorcycles, Curitiba to Uyuni and back', () => {
  // Each leg is a day: Foz, Corrientes, Salta, Tupiza, Uyuni, and the same way home.
  const OUT = [
    [
      { km: 30, country: 'BR' },
      { km: 300, toll: '5.75' },
      { km: 307, toll: '7.10' },
    ],
    [
      { km: 8, country: 'BR' },
      { km: 1, surface: 'ferry', name: 'Balsa' },
      { km: 1, surface: 'ferry', country: 'AR' },
      { km: 100 },
      { km: 520, toll: null },
    ],
    [{ km: 20 }, { km: 812, toll: null }],
    [{ km: 385 }, { km: 92, country: 'BO' }],
    [{ km: 203, country: 'BO' }],
  ];
  const BACK = [
    [{ km: 203, country: 'BO' }],
    [
      { km: 92, country: 'BO' },
      { km: 385, country: 'AR' },
    ],
    [{ km: 812 }, { km: 20, toll: null }],
    [
      { km: 520 },
      { km: 100, toll: null },
      { km: 1, surface: 'ferry', name: 'Balsa' },
      { km: 1, surface: 'ferry', country: 'BR' },
      { km: 8 },
    ],
    [
      { km: 307, country: 'BR' },
      { km: 300, toll: '7.10' },
      { km: 30, toll: '5.75' },
    ],
  ];
  const KMS = [0, 637, 1267, 2099, 2576, 2779, 2576, 2099, 1267, 637, 0];
  const NIGHTS = [0, 1, 1, 2, 1, 3, 1, 1, 1, 1, 0];
  const route = along(KMS, {
    at: 'BR BR AR AR BO BO BO AR AR BR BR'
      .split(' ')
      .map((countryCode, index) => ({ countryCode, nights: NIGHTS[index] })),
    roads: [...OUT, ...BACK].map(lengths => roadOf(lengths)),
    fields: {
      ...{ vehicleType: 'motorcycle', vehicles: 3, travellers: 3, dailyDrivingHours: 16 },
      ...{ kmPerLitre: '22', fuelPriceBRL: '6.19', fuelMarginPercent: 10, budgetBRL: '30000' },
      countryFuelPrices: {
        AR: { pricePerLitre: '1700', currency: 'ARS', rateToBRL: '1' },
        BO: { pricePerLitre: '8.68', currency: 'BOB', rateToBRL: '0.55', ownRate: true },
      },
      countryNightPrices: { BO: { lodging: '150' } },
      allowanceBRL: '110',
      countryAllowancesBRL: { BO: '72.50' },
      countryTollsBRL: { AR: '3.35' },
    },
  });
  const uyuni = route.content.stops[5].id;
  const ferry = passagesOf(route.itinerary).find(({ place }) => place.between === 'ferry').place;
  const view = edited(route, {
    lodgings: [
      makeLodging('Hostal', 2779, { nights: 3, cost: '1350', currency: 'BOB', rateToBRL: '0.55' }),
    ],
    plannedCosts: [
      cost('Insurance', '189.90', { perPerson: true, category: 'border' }),
      cost('Salar', '45', { currency: 'USD', rateToBRL: '5.2', perPerson: true, stopId: uyuni }),
      cost('Balsa', '54', { category: 'tolls', crossing: ferry }),
    ],
  });

  // The expected figures were worked in exact fractions, apart from this code.
  test('every line', () => {
    const { countries } = estimate(view.content.trip, view.itinerary, RATES);
    const { allowances, tolls, planned } = forecastOf(view);
    const costs = lines => lines.map(line => line.costBRL);
    expect(costs(countries.map(country => country.fuel))).toEqual([
      '1197.77', // 1,290 km ÷ 22 × 6.19 × 3 × 1.1
      '3469.89', // 3,674 km ÷ 22 × 1,700 ÷ 270 × 3 × 1.1
      '422.50', // 590 km ÷ 22 × 8.68 × 0.55 × 3 × 1.1
    ]);
    expect(costs(countries.flatMap(country => country.lodging.lines))).toEqual([
      '1120.00', // 2 nights × 2 rooms × 280
      '2800.00', // 5 nights × 2 rooms × 280
      '600.00', // 2 nights × 2 rooms × 150
      '742.50', // 1,350 × 0.55
    ]);
    expect(costs(allowances)).toEqual([
      '990.00', // 3 days × 3 × 110
      '1650.00', // 5 days × 3 × 110
      '1087.50', // 5 days × 3 × 72.50
    ]);
    expect(costs(tolls)).toEqual([
      '77.10', // (5.75 + 7.10) × 2 ways × 3
      '40.20', // 4 booths × 3.35 × 3
    ]);
    expect(costs(planned)).toEqual([
      '569.70', // 189.90 × 3
      '702.00', // 45 × 5.2 × 3
      '108.00', // 54 × 2 ways
    ]);
  });

  test('by category, by country and in all', () => {
    const { categories, countries, ...whole } = forecastOf(view);
    expect(forecastsIn(Object.entries(categories))).toEqual({
      fuel: '5090.16',
      lodging: '5262.50',
      food: '3727.50',
      tolls: '225.30',
      border: '569.70',
      maintenance: '0.00',
      other: '702.00',
    });
    expect(forecastsIn(countries)).toEqual({
      BR: '3492.87',
      AR: '7960.09',
      BO: '3554.50',
      null: '569.70',
    });
    expect(whole).toMatchObject({
      forecastBRL: '15577.16',
      verdict: { kind: 'under', amountBRL: '14422.84' },
      pace: { spent: null, left: { days: 13, aDayBRL: '2307.69' } },
    });
  });

  test.each([
    ['fuel', { trip: { kmPerLitre: null } }],
    ['food', { trip: { allowanceBRL: null } }],
    ['tolls', { trip: { countryTollsBRL: {} } }],
    ['ferries', { plannedCosts: [] }],
    ['days', { trip: { returnDate: '2027-07-31' } }],
  ])('with %s missing it is not under budget', (line, change) => {
    const { missing, verdict } = forecastOf(edited(view, change));
    expect([missing, verdict.kind]).toEqual([[line], 'leaves']);
  });

  test('what the budget leaves for tolls is one sum, not so much a person a day', () => {
    const { verdict } = forecastOf(edited(view, { trip: { countryTollsBRL: {} } }));
    expect(verdict).toMatchObject({ kind: 'leaves', aPersonADayBRL: null });
  });

  test('a ferry taken twice asks for one fare, and a free one for none', () => {
    expect(forecastOf(route).ferries).toHaveLength(1);
    const free = cost('Balsa', '0', { crossing: ferry, rateToBRL: null });
    expect(forecastOf(edited(route, { plannedCosts: [free] })).ferries).toEqual([]);
  });

  test('a cost leaves the forecast with its stop', () => {
    const stops = view.content.stops.map(stop => ({ ...stop, skipped: stop.id === uyuni }));
    expect(forecastOf(edited(view, { stops })).planned[1]).toMatchObject({
      times: 0,
      costBRL: '0.00',
    });
  });

  test('an expense is in the country of what it pays for, its currency, or its day', () => {
    const expenses = [
      expense('other', '1', BEFORE, { plannedCostId: 'Salar' }),
      expense('fuel', '20', feb(2)),
      expense('fuel', '300', feb(2), { currency: 'ARS' }),
      expense('food', '4000', feb(4)),
    ];
    const { countries } = forecastOf(edited(view, { expenses }), feb(4));
    expect(['BR', 'AR', 'BO'].map(code => countries.get(code).spentBRL)).toEqual([
      '20.00',
      '4300.00',
      '1.00',
    ]);
  });
});

describe('on the road', () => {
  // Ten days: 400 km, eight nights camping, 300 km, a R$ 500 hotel, and 100 km. Fuel is R$ 0.60 a km.
  const view = along([0, 400, 700, 800], {
    at: { 1: { nights: 8 } },
    roads: [400, 300, 100].map(km => roadOf([{ km }])),
    lodgings: [makeLodging('hotel', 700, { cost: '500' })],
    fields: { budgetBRL: '3000' },
  });
  const on = (day, expenses, trip) => forecastOf(edited(view, { expenses, trip }), feb(day));
  const toHotel = { lodgingId: 'hotel' };

  test('with no allowance, it says what the budget leaves a person a day', () => {
    expect(forecastOf(view)).toMatchObject({
      forecastBRL: '1620.00',
      verdict: { kind: 'leaves', amountBRL: '1380.00', aPersonADayBRL: '69.00' },
    });
  });

  test.each([null, feb(6), feb(14)])(
    'living on that keeps to the budget, back by %s',
    returnDate => {
      const { verdict } = forecastOf(edited(view, { trip: { returnDate } }));
      const trip = { returnDate, allowanceBRL: verdict.aPersonADayBRL };
      expect(forecastOf(edited(view, { trip })).verdict.kind).toBe('under');
    },
  );

  test('with an allowance, what is left goes to the days with no plan alone', () => {
    const trip = { returnDate: feb(20), allowanceBRL: '50' };
    expect(forecastOf(edited(view, { trip })).verdict).toEqual({
      kind: 'leaves',
      amountBRL: '380.00',
      aPersonADayBRL: '19.00',
    });
  });

  test.each([
    ['in full', [expense('lodging', '500', feb(1), toHotel)], '1620.00'],
    ['and moved to Other', [expense('other', '500', feb(1), toHotel)], '1620.00'],
    ['by a deposit', [expense('lodging', '100', feb(1), toHotel)], '1620.00'],
    ['for more', [expense('lodging', '560', feb(1), toHotel)], '1680.00'],
    ['for less', [expense('lodging', '450', feb(1), { ...toHotel, paidInFull: true })], '1570.00'],
  ])('a stay paid ahead %s counts once', (_, expenses, expected) => {
    expect(on(1, expenses).forecastBRL).toBe(expected);
  });

  test('the stay of a skipped stop is owed no more, and its deposit pays for no other night', () => {
    const stops = view.content.stops.map((stop, index) => ({ ...stop, skipped: index === 2 }));
    const expenses = [expense('lodging', '100', BEFORE, toHotel)];
    const skipped = edited(view, { stops, expenses });
    expect(payables(skipped)).toEqual([]);
    expect(forecastOf(skipped).categories.lodging).toMatchObject({
      toPayBRL: '640.00',
      forecastBRL: '740.00',
    });
  });

  test('a deposit leaves its balance to pay', () => {
    const expenses = [expense('lodging', '100', feb(1), toHotel)];
    expect(payables(edited(view, { expenses }))).toMatchObject([{ name: 'hotel', owed: '400' }]);
  });

  test("today's fuel, a tank filled at home and a campsite paid on arrival are not counted twice", () => {
    const expenses = [
      expense('fuel', '100', feb(0)),
      expense('fuel', '140', feb(1)),
      expense('lodging', '640', feb(1)),
    ];
    expect([0, 1, 2, 9].map(day => on(day, expenses).forecastBRL)).toEqual(
      Array(4).fill('1620.00'),
    );
  });

  test('a hotel paid on leaving, with no tie, is owed no more', () => {
    const owed = expenses => on(10, expenses).categories.lodging.toPayBRL;
    expect([owed([]), owed([expense('lodging', '500', feb(10))])]).toEqual(['500.00', '0.00']);
  });

  const meals = [1, 2, 3].map(day => expense('food', '362', feb(day)));

  test('after three days the own average prices the rest, without a repair', () => {
    const expenses = [...meals, expense('maintenance', '900', feb(2))];
    expect(on(3, expenses).missing).toEqual(['food']);
    const { average, categories, verdict } = on(4, expenses);
    expect([average.eachBRL, categories.food.forecastBRL, verdict.kind]).toEqual([
      '181.00',
      '3620.00',
      'over',
    ]);
  });

  test('the pace runs to the return date, with or without a budget', () => {
    expect(on(3, meals, { returnDate: feb(13) }).pace).toMatchObject({
      spent: { aDayBRL: '362.00' },
      left: { totalBRL: '1914.00', days: 10, aDayBRL: '191.40' },
    });
    expect(on(3, meals, { budgetBRL: null }).pace).toMatchObject({
      left: null,
      toPay: { totalBRL: '1380.00', days: 7 },
    });
  });

  test('the money lasts to the end of a plan that overruns the return date', () => {
    expect(on(3, meals, { returnDate: feb(6) }).pace).toMatchObject({
      left: { days: 7 },
      toPay: { days: 7 },
    });
  });

  test.each([3, 4, 40])(
    'a trip ended on day 3 has no forecast, and the same pace on day %i',
    day => {
      expect(on(day, meals, { status: 'done' })).toMatchObject({
        spentBRL: '1086.00',
        forecastBRL: null,
        verdict: null,
        missing: [],
        pace: { spent: { aDayBRL: '362.00' }, left: null, toPay: null },
      });
    },
  );
});

const anyMoney = fc.integer({ min: 1, max: 200_000 }).map(centavos => (centavos / 100).toFixed(2));
const anyCategory = fc.constantFrom(...EXPENSE_CATEGORIES);
const anyRate = fc.constantFrom({}, { currency: 'USD', rateToBRL: '5.2243' });
const anyDay = fc.integer({ min: -2, max: 15 }).map(feb);

const anyPlan = fc
  .record({
    view: anyTrip,
    trip: fc.record({
      vehicles: fc.integer({ min: 1, max: 4 }),
      fuelMarginPercent: fc.nat(30),
      allowanceBRL: fc.option(anyMoney),
      countryTollsBRL: fc.record({ AR: anyMoney }),
    }),
    stays: fc.array(fc.tuple(fc.nat(2000), fc.nat(3), fc.option(anyMoney), anyRate)),
    costs: fc.array(fc.tuple(anyMoney, anyCategory, fc.boolean(), fc.nat(), anyRate)),
  })
  .map(({ view, trip, stays, costs }) => {
    const anchors = [
      {},
      ...view.content.stops.map(({ id }) => ({ stopId: id })),
      ...passagesOf(view.itinerary).map(({ place }) => ({ crossing: place })),
    ];
    const lodgings = stays.map(([km, nights, price, rate], index) =>
      makeLodging(`l${index}`, km, { nights, cost: price, ...rate }),
    );
    const plannedCosts = costs.map(([amount, category, perPerson, at, rate], index) =>
      cost(`c${index}`, amount, { category, perPerson, ...anchors[at % anchors.length], ...rate }),
    );
    return {
      ...edited(view, { trip, lodgings, plannedCosts }),
      [fc.toStringMethod]: () => fc.stringify({ view, trip, lodgings, plannedCosts }),
    };
  });

test('categories and countries each add up to the forecast, and lines to what is planned', async () => {
  const anyExpenses = fc.array(fc.tuple(anyCategory, anyMoney, anyDay).map(own => expense(...own)));
  await fc.assert(
    fc.property(anyPlan, anyExpenses, anyDay, (view, expenses, today) => {
      const whole = forecastOf(edited(view, { expenses }), today);
      for (const field of ['plannedBRL', 'spentBRL', 'toPayBRL', 'forecastBRL']) {
        for (const tallies of [Object.values(whole.categories), [...whole.countries.values()]]) {
          expect(sumBRL(tallies.map(tally => tally[field]))).toBe(whole[field]);
        }
      }
      const { totalBRL } = estimate(view.content.trip, view.itinerary, RATES);
      const lines = [...whole.allowances, ...whole.tolls, ...whole.planned];
      expect(sumBRL([totalBRL, ...lines.map(line => line.costBRL ?? '0')])).toBe(whole.plannedBRL);
      expect(sumBRL(expenses.map(each => each.amountBRL))).toBe(whole.spentBRL);
    }),
  );
});

test('paying a stay or a planned cost at its price, or a deposit on it, leaves the forecast', async () => {
  await fc.assert(
    fc.property(anyPlan, anyDay, anyCategory, fc.boolean(), (view, today, category, paidInFull) => {
      const { forecastBRL } = forecastOf(view, today);
      for (const { tie, costBRL } of payables(view)) {
        const amountBRL = paidInFull ? costBRL : (costBRL / 2).toFixed(2);
        const expenses = [expense(category, amountBRL, today, { ...tie, paidInFull })];
        expect(forecastOf(edited(view, { expenses }), today).forecastBRL).toBe(forecastBRL);
      }
    }),
  );
});
