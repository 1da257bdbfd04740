import { sumBy } from 'es-toolkit/math/sumBy';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { buildItinerary } from '../itinerary/index.ts';
import { answersFor, makeLodging, makeStop, makeTrip } from '../itinerary/testing/trips.ts';
import { cachedRate, sumBRL } from '../money/index.ts';
import { estimate } from './index.ts';

const country = fc.constantFrom('AR', 'CL', 'BO');
const tenths = max => fc.nat(max * 10).map(value => value / 10);
const parts = fc.array(
  fc.record({
    countryCode: country,
    km: fc.oneof(tenths(5), tenths(900)),
    minutes: tenths(900),
    ferry: fc.boolean(),
  }),
  { minLength: 1, maxLength: 4 },
);
const stopFields = fc.record({
  countryCode: fc.option(country),
  nights: fc.option(fc.nat(3), { freq: 2 }),
  reachedOn: fc.constantFrom(null, null, null, '2027-04-03'),
});
const rates = fc.record({ CLP: fc.double({ min: 0.01, max: 9000, noNaN: true }) });

/** The arguments of `itinerary`. Some stops were deleted offline, after their roads were answered. */
const trips = fc
  .record({
    hours: fc.integer({ min: 2, max: 32 }),
    places: fc.array(
      fc.record({ fields: stopFields, road: fc.option(fc.record({ parts })), kept: fc.nat(5) }),
      { minLength: 1 },
    ),
    entries: fc.array(
      fc.record({ km: fc.nat(2000), nights: fc.nat(3), cost: fc.option(tenths(500).map(String)) }),
    ),
  })
  .map(({ hours, places, entries }) => {
    const trip = makeTrip({
      startDate: '2027-03-12',
      dailyDrivingHours: hours / 2,
      kmPerLitre: '7.3',
      countryFuelPrices: { CL: { pricePerLitre: '1444', currency: 'CLP', rateToBRL: '0.0057' } },
    });
    const stops = places.map(({ fields }, index) => makeStop(`s${index}`, index * 200, fields));
    const answers = answersFor(
      trip,
      stops,
      places.slice(1).map(({ road }) => road),
    );
    const lodgings = entries.map(({ km, ...fields }, index) =>
      makeLodging(`l${index}`, km, fields),
    );
    return [trip, stops.filter((_, index) => index === 0 || places[index].kept), answers, lodgings];
  });

afterEach(() => vi.unstubAllEnvs());

test('legs, stretches and countries add up to the trip in km, time and nights', async () => {
  await fc.assert(
    fc.property(trips, input => {
      const { legs, stretches, countries, totals, stops } = buildItinerary(...input);
      for (const field of ['km', 'ferryKm', 'minutes', 'waitMinutes']) {
        for (const list of [legs, stretches, countries]) {
          expect(sumBy(list, each => Math.round(each[field]))).toBe(totals[field]);
        }
      }
      expect(sumBy(countries, each => each.nights)).toBe(
        stops.at(-1).day - 1 + stops.at(-1).nights,
      );
      const keys = stretches.flatMap(stretch => stretch.rows.map(row => row.key));
      expect(new Set(keys).size).toBe(keys.length);
    }),
  );
});

test('lines, stretches and countries add up to the trip in money', async () => {
  await fc.assert(
    fc.property(trips, rates, (input, cached) => {
      const itinerary = buildItinerary(...input);
      const costs = estimate(input[0], itinerary, cached);
      const lines = costs.countries.flatMap(each => [each.fuel ?? [], each.lodging.lines].flat());
      expect(sumBRL(lines.map(line => line.costBRL))).toBe(costs.totalBRL);
      expect(sumBRL(costs.stretchCostsBRL)).toBe(costs.totalBRL);
      expect(sumBRL([costs.fuel.costBRL, costs.lodging.costBRL])).toBe(costs.totalBRL);
      expect(sumBy(lines, line => line.nights ?? 0)).toBe(itinerary.totals.nights);
    }),
  );
});

test('no change of rates alters a stored entry', async () => {
  await fc.assert(
    fc.property(trips, rates, rates, ([trip, stops, answers], before, after) => {
      const stay = makeLodging('stay', 0, {
        cost: '45000',
        currency: 'CLP',
        rateToBRL: cachedRate(before, 'CLP'),
      });
      const itinerary = buildItinerary(trip, stops, answers, [stay]);
      const lodgingAt = cached => estimate(trip, itinerary, cached).lodging.costBRL;
      expect(lodgingAt(after)).toEqual(lodgingAt(before));
    }),
  );
});

test('no time zone alters a date', async () => {
  const zones = fc.constantFrom(
    'America/Santiago',
    'America/New_York',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  );
  await fc.assert(
    fc.property(trips, zones, (input, zone) => {
      const datesIn = name => {
        vi.stubEnv('TZ', name);
        return buildItinerary(...input).stops.map(stop => stop.date);
      };
      expect(datesIn('UTC')).toEqual(datesIn(zone));
      expect(new Date().getTimezoneOffset()).not.toBe(0);
    }),
  );
});
