import { describe, expect, test } from 'vitest';
import { buildItinerary } from '../itinerary/index.ts';
import { makeStop, makeTrip } from '../itinerary/testing/trips.ts';
import { converterCurrency, referenceOffers, typedFuelPrice } from './index.ts';

const RATES = { ARS: 250, CLP: 200 };
const stopsIn = (countries, reached = -1) =>
  countries.map((countryCode, index) =>
    makeStop(countryCode, index * 100, {
      countryCode,
      reachedOn: index === reached ? '2027-02-01' : null,
    }),
  );
const itineraryOf = (trip, stops) => buildItinerary(trip, stops, new Map(), []);
const inArgentina = fields => ({
  countryFuelPrices: {
    AR: { pricePerLitre: '2175', currency: 'ARS', rateToBRL: '0.005', ...fields },
  },
});

describe('reference prices on offer', () => {
  function offered(fields, rates = RATES) {
    const trip = makeTrip(fields);
    const offers = referenceOffers(
      trip,
      itineraryOf(trip, stopsIn(['BR', 'AR', 'CL', 'EC'])),
      rates,
    );
    return Object.fromEntries(offers.map(({ countryCode, price }) => [countryCode, price]));
  }

  test('spare what the traveller typed, and need a rate', () => {
    expect(Object.keys(offered({}))).toEqual(['AR', 'CL']);
    expect(Object.keys(offered({ fuelPriceBRL: null }, null))).toEqual(['BR']);
    expect(Object.keys(offered(inArgentina({ pricePerLitre: '1900' })))).toEqual(['CL']);
  });

  test('follow a change of fuel, and keep a typed rate', () => {
    const taken = inArgentina({ referenceDate: '2026-08-16', ownRate: true });
    expect(offered(taken).AR).toBeUndefined();
    expect(offered({ ...taken, fuelKind: 'premiumDiesel' })).toMatchObject({
      AR: { pricePerLitre: '2540.5', rateToBRL: '0.005', ownRate: true },
      CL: { pricePerLitre: '1368', ownRate: false },
    });
  });
});

test.each([
  ['a reference price at the cached rate', {}, '2175', '0.004', RATES, false, '2026-08-16'],
  ['another price at another rate', {}, '1900', '0.003', RATES, true, null],
  ['a rate typed for want of one', {}, '1900', '0.004', null, true, null],
  ['a new price on a phone without rates', inArgentina({}), '1900', '0.005', null, false, null],
])('storing %s', (_, fields, pricePerLitre, rateToBRL, rates, ownRate, referenceDate) => {
  const typed = { pricePerLitre, currency: 'ARS', rateToBRL };
  expect(typedFuelPrice(makeTrip(fields), 'AR', typed, rates)).toEqual({
    ...typed,
    ownRate,
    referenceDate,
  });
});

test('the converter opens on the foreign currency in use, or the next', () => {
  const at = reached =>
    converterCurrency(itineraryOf(makeTrip(), stopsIn(['BR', 'AR', 'CL', 'BR'], reached)));
  expect([-1, 2, 3].map(at)).toEqual(['ARS', 'CLP', 'USD']);
});
