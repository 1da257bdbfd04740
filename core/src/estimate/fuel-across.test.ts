import { expect, it } from 'vitest';
import { buildItinerary } from '../itinerary/index.ts';
import { answersFor, makeStop, makeTrip, part } from '../itinerary/testing/trips.ts';
import { fuelAcross } from './fuel-across.ts';

const RATES = { ARS: 362.5, CLP: 185, BOB: 2 };
const inReais = pricePerLitre => ({ pricePerLitre, currency: 'BRL', rateToBRL: '1' });

/** 200 km on each side of the border. */
function across(from, to, { fuelAtKm = [210], rates = RATES, ...fields } = {}) {
  const trip = makeTrip(fields);
  const stops = [makeStop('A', 0, { countryCode: from }), makeStop('B', 400, { countryCode: to })];
  const answers = answersFor(trip, stops, [{ parts: [part(from, 200), part(to, 200)], fuelAtKm }]);
  const [left, entered] = buildItinerary(trip, stops, answers, []).stretches;
  return fuelAcross(trip, { left, entered }, rates);
}

it('says to fill up before a dearer country, and what a tank saves', () => {
  expect(across('AR', 'CL', { tankLitres: 55 })).toMatchObject({
    prices: [{ perLitreBRL: '6.00' }, { perLitreBRL: '7.81' }],
    advice: { fill: 'before', tankSavesBRL: '100' },
    dryKm: null,
  });
});

it('says to wait for cheaper fuel only when a station is near', () => {
  expect(across('CL', 'AR').advice).toEqual({ fill: 'after', tankSavesBRL: null });
  expect(across('CL', 'AR', { fuelAtKm: [190, 361] })).toMatchObject({ advice: null, dryKm: 161 });
  expect(across('CL', 'AR', { fuelAtKm: [] })).toMatchObject({ advice: null, dryKm: 200 });
});

it('gives no advice for a few centavos a litre, or a few reais a tank', () => {
  expect(across('AR', 'CL', { countryFuelPrices: { CL: inReais('6.40') } }).advice).toBeNull();
  expect(across('AR', 'CL', { tankLitres: 8 }).advice).toBeNull();
});

it("trusts Bolivia's price only once the traveller has typed it", () => {
  expect(across('CL', 'BO').advice).toBeNull();
  expect(across('CL', 'BO', { countryFuelPrices: { BO: inReais('5') } }).advice.fill).toBe('after');
});

it("takes the trip's one price for Brazil alone, and leaves out what it cannot convert", () => {
  expect(across('BR', 'AR', { rates: null })).toMatchObject({
    prices: [{ countryCode: 'BR', perLitreBRL: '6.00', referenceDate: null }],
    advice: null,
  });
});
