import { describe, expect, test } from 'vitest';
import { buildItinerary } from '../itinerary/index.ts';
import { answersFor, makeLodging, makeStop, makeTrip, part } from '../itinerary/testing/trips.ts';
import { budgetUse, estimate, expenseForLodging, referencePrices } from './index.ts';

const ROADS = [
  { parts: [part('AR', 1200, 840)] },
  {
    parts: [
      part('AR', 70, 50),
      part('CL', 55, 40),
      part('CL', 5, 25, true),
      part('CL', 155, 115),
      part('AR', 295, 220),
    ],
  },
  { parts: [part('AR', 295, 230), part('CL', 205, 160)] },
];

function example({ fields = {}, at = {}, lodgings = [], rates = null } = {}) {
  const trip = makeTrip(fields);
  const stops = [
    makeStop('A', 0),
    makeStop('B', 1000, at.B),
    makeStop('C', 1500, { nights: 3, ...at.C }),
    makeStop('D', 1900, { countryCode: 'CL', ...at.D }),
  ];
  const itinerary = buildItinerary(trip, stops, answersFor(trip, stops, ROADS), lodgings);
  return { itinerary, ...estimate(trip, itinerary, rates) };
}

const chile = (fields = {}) => ({
  countryFuelPrices: {
    CL: { pricePerLitre: '1400', currency: 'CLP', rateToBRL: '0.005', ...fields },
  },
});
const hotel = makeLodging('hotel', 1502, {
  nights: 2,
  cost: '100',
  currency: 'USD',
  rateToBRL: '5.0',
});

describe('a trip through Argentina and Chile, worked by hand', () => {
  test('stretches', () => {
    const { stretches, totals } = example().itinerary;
    expect(stretches.map(each => `${each.countryCode} ${each.km}+${each.ferryKm}`)).toEqual([
      'AR 1270+0',
      'CL 210+5',
      'AR 590+0',
      'CL 205+0',
    ]);
    expect(totals).toMatchObject({
      borders: 3,
      km: 2275,
      ferryKm: 5,
      waitMinutes: 240,
      atLeast: false,
    });
  });

  test('days', () => {
    const { totals, stops, legs } = example().itinerary;
    expect(totals).toMatchObject({ days: 6, nights: 5 });
    expect(legs.map(leg => leg.roadNights.length)).toEqual([1, 0, 0]);
    expect(stops.map(stop => stop.nights)).toEqual([0, 1, 3, 0]);
    expect(stops.map(stop => stop.date)).toEqual([
      '2027-02-01',
      '2027-02-02',
      '2027-02-03',
      '2027-02-06',
    ]);
  });

  test('estimate', () => {
    expect(example()).toMatchObject({
      fuel: { costBRL: '1365.00', litres: 227.5 },
      lodging: { costBRL: '400.00' },
      stretchCostsBRL: ['922.00', '126.00', '594.00', '123.00'],
    });
  });

  test("Chile's own price", () => {
    expect(example({ fields: chile() }).fuel.costBRL).toBe('1406.50');
  });

  test('an entry at C', () => {
    const { lodging, countries } = example({ lodgings: [hotel] });
    expect(lodging.costBRL).toBe('740.00');
    expect(countries[0].lodging.lines).toMatchObject([
      { kind: 'guess', nights: 3, units: 2, unitPriceBRL: '40.00', costBRL: '240.00' },
      { kind: 'entry', nights: 2, costBRL: '500.00' },
    ]);
  });
});

test('blank costs are guessed by their own type: a free spot and a campsite for two', () => {
  const lodgings = [
    makeLodging('spot', 1000, { type: 'overnight' }),
    makeLodging('campsite', 1500, { type: 'camping', nights: 3 }),
  ];
  const { lines } = example({ fields: { vehicleType: 'car' }, lodgings }).countries[0].lodging;
  expect(lines.filter(line => line.kind === 'entry').map(line => line.costBRL)).toEqual([
    '0.00',
    '240.00',
  ]);
});

test("an entry far from the road is its own country's, and takes no night of another", () => {
  const far = makeLodging('refuge', 1900, { lon: -66, countryCode: 'BO', nights: 2 });
  const [before, after] = [example(), example({ lodgings: [far] })];
  expect(after.countries.slice(0, 2)).toEqual(before.countries);
  expect(after.countries[2]).toMatchObject({ countryCode: 'BO', totalBRL: '560.00' });
});

test('fuel says what it lacks', () => {
  expect(example({ fields: { ...chile(), fuelPriceBRL: null } })).toMatchObject({
    fuel: null,
    fuelNeeds: ['fuelPriceBRL'],
    totalBRL: '400.00',
  });
});

test("a country's price follows the cached rate, unless the traveller typed one", () => {
  const cost = ownRate =>
    example({ fields: chile({ ownRate }), rates: { CLP: 175 } }).countries[1].fuel.costBRL;
  expect([cost(false), cost(true)]).toEqual(['332.00', '290.50']);
});

test.each([
  ['three people take two rooms', { fields: { vehicleType: 'car', travellers: 3 } }, '2800.00'],
  ['a stop has its own style', { at: { C: { lodgingStyle: 'overnight' } } }, '160.00'],
  [
    "a country's price beats the trip's",
    { fields: { nightPrices: { camping: '50' }, countryNightPrices: { AR: { camping: '10' } } } },
    '100.00',
  ],
  ['a blank hotel is guessed as a room', { lodgings: [{ ...hotel, cost: null }] }, '800.00'],
  ['a free stay replaces it', { lodgings: [{ ...hotel, cost: '0' }] }, '240.00'],
  ['an option costs nothing', { lodgings: [{ ...hotel, nights: 0 }] }, '400.00'],
  [
    'a far entry takes the night on the road',
    { lodgings: [makeLodging('x', 400, { cost: '30' })] },
    '350.00',
  ],
  [
    'a second one only adds',
    { lodgings: [300, 400].map(km => makeLodging(`${km}`, km, { cost: '30' })) },
    '380.00',
  ],
])('lodging: %s', (_, options, expected) => {
  expect(example(options).lodging).toMatchObject({ costBRL: expected, nights: 5 });
});

test('an overspend fills the bar, and no budget gives no balance', () => {
  expect(budgetUse('100', '100.01')).toEqual({
    remainingBRL: '-0.01',
    overspendBRL: '0.01',
    share: 1,
  });
  expect(budgetUse(null, '5')).toBeNull();
});

test('an entry is logged as an expense once', () => {
  const logged = expenseForLodging(hotel, [], '2027-02-03');
  expect(logged).toMatchObject({ amount: '100', currency: 'USD', amountBRL: '500.00' });
  expect(expenseForLodging(hotel, [logged], '2027-02-03')).toBeNull();
});

test('a trip with no stops costs only its entries', () => {
  const trip = makeTrip();
  expect(estimate(trip, buildItinerary(trip, [], new Map(), [hotel]), null).totalBRL).toBe(
    '500.00',
  );
});

test('reference prices are dated, and in the local currency', () => {
  expect(referencePrices('CL')[1]).toMatchObject({
    fuelKind: 'diesel',
    pricePerLitre: '1368',
    currency: 'CLP',
    date: '2026-09-27',
  });
  expect(referencePrices('GY')).toEqual([]);
});
