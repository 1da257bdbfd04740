import { estimate } from '@sulear/core/estimate';
import { straightLineKm } from '@sulear/core/geo';
import { offersFor, takeOffer, wantedPairs, warningsOf } from '@sulear/core/itinerary';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { makeLodging } from '../../core/src/itinerary/testing/trips.ts';
import {
  calendarOf,
  contentOf,
  lineOf,
  nameOf,
  viewOf,
  withChange,
} from '../../core/src/itinerary/testing/views.ts';
import { startApi } from '../support/api.ts';
import { publishedLegs } from '../support/published-legs.ts';
import { hasGeo, hasShared } from '../support/shared.ts';

/** From each town that a published leg leaves to the next in the list that are days away. */
function longLegs() {
  const starts = publishedLegs().map(({ name, pair, countries }) => ({
    ...pair.from,
    name: name.split(' to ')[0],
    countryCode: countries[0],
  }));
  const towns = [...new Map(starts.map(town => [town.name, town])).values()];
  return towns.flatMap((from, index) => {
    const isDaysAway = to => straightLineKm(from, to) > 600 && straightLineKm(from, to) < 1200;
    const others = [...towns.slice(index), ...towns.slice(0, index)].filter(isDaysAway);
    return others.slice(0, index < 10 ? 2 : 1).map(to => [from, to]);
  });
}

describe.skipIf(!hasGeo || !hasShared)('days on the roads of South America', () => {
  let api, traveller;
  const answers = new Map();
  beforeAll(async () => {
    api = await startApi({ map: 'geo' });
    traveller = await api.signIn();
  });
  afterAll(() => api?.stop());

  async function routed(content) {
    const pair = wantedPairs(content.trip, content.stops, answers).find(
      ({ key }) => !answers.has(key),
    );
    if (!pair) {
      return viewOf(content, answers);
    }
    const { key, from, to, via } = pair;
    const pairs = [{ from, to, via }];
    const { body } = await traveller.post('/routes/legs', { vehicle: 'car', pairs });
    answers.set(key, body.legs[0]);
    return routed(content);
  }

  const tripOver = (stops, dailyDrivingHours) =>
    routed(contentOf({ vehicleType: 'car', dailyDrivingHours }, stops));

  async function found(q) {
    const [place] = (await traveller.get('/places/search', { q })).body;
    return { ...place, placeKind: place.kind };
  }

  const tripThrough = async (names, hours = 8) =>
    tripOver(await Promise.all(names.map(found)), hours);

  /** Takes each offer of each night, routes the new legs, and gives the count of offers by night. */
  async function takeEveryOffer(view) {
    const counts = [];
    for (const night of view.itinerary.legs.flatMap(leg => leg.roadNights)) {
      const { own, others } = offersFor(view, night);
      const offers = [own ?? [], others].flat();
      for (const offer of offers) {
        const after = await routed(withChange(view.content, takeOffer(view, offer)));
        const { to } = after.itinerary.days[night.day - 1];
        expect
          .soft([calendarOf(after, view), nameOf(to)], after.itinerary.days.map(lineOf).join())
          .toEqual([calendarOf(view, view), offer.town.name]);
      }
      counts.push(offers.length);
    }
    return counts;
  }

  it('Sucre to Corumbá is two days, whichever town is slept in', async () => {
    const view = await tripThrough(['Sucre, Bolivia', 'Corumbá']);
    expect(view.itinerary.totals.days).toBe(2);
    expect((await takeEveryOffer(view))[0]).toBeGreaterThan(0);
  });

  it('Porto Velho to Corumbá stays in Brazil, whichever town is slept in', async () => {
    const view = await tripThrough(['Porto Velho', 'Corumbá']);
    const countries = new Set();
    for (const night of view.itinerary.legs[0].roadNights) {
      const { own, others } = offersFor(view, night);
      for (const offer of [own ?? [], others].flat()) {
        const { itinerary } = await routed(withChange(view.content, takeOffer(view, offer)));
        itinerary.stretches.forEach(stretch => countries.add(stretch.countryCode));
      }
    }
    expect([...countries]).toEqual(['BR']);
  });

  it.each([
    ['Ushuaia', 'Puerto Natales'],
    ['Comodoro Rivadavia', 'Río Gallegos'],
  ])('%s to %s sleeps near the day’s end, in that town’s country', async (...names) => {
    const view = await tripThrough(names);
    const { days, totals, countries } = view.itinerary;
    const { lat, lon } = days[0].to.town;
    const { body } = await traveller.get('/geocode/reverse', { lat, lon });
    expect(Math.min(...days.map(day => day.km))).toBeGreaterThan(totals.km / 3);
    expect(countries.find(country => country.nights > 0).countryCode).toBe(body.countryCode);
  });

  it.each([5, 6, 8])('a ride over Paso de Jama at %i hours a day sleeps in towns', async hours => {
    const names = [
      'Salta',
      'Purmamarca',
      'Paso de Jama',
      'San Pedro de Atacama',
      'Antofagasta, Chile',
    ];
    const stops = await Promise.all(names.map(found));
    const from1_0_0 = stops.map(stop => ({ ...stop, placeKind: null }));
    for (const ride of [stops, from1_0_0, [await found('Cafayate'), ...from1_0_0]]) {
      const { itinerary } = await tripOver(ride, hours);
      const warnings = itinerary.days.flatMap(day => warningsOf(itinerary, day));
      expect(itinerary.days.map(day => nameOf(day.to)).join()).not.toContain('Jama');
      expect(warnings.map(({ kind }) => kind)).not.toContain('noTown');
    }
  });

  it('the offers of 50 long legs hold when routed afresh, and nine nights in ten have one', async () => {
    const legs = longLegs().slice(0, 50);
    const counts = [];
    for (const stops of legs) {
      for (const hours of [6, 8]) {
        counts.push(...(await takeEveryOffer(await tripOver(stops, hours))));
      }
    }
    expect(legs).toHaveLength(50);
    expect(counts.filter(Boolean).length / counts.length).toBeGreaterThanOrEqual(0.9);
  }, 300_000);

  it('puts two nights by Laguna Colorada in Bolivia, and leaves the Argentine ones', async () => {
    const view = await tripThrough(['Corrientes', 'Salta', 'San Pedro de Atacama', 'Uyuni']);
    const lodgings = [
      makeLodging('Refugio', 0, { lat: -22.17, lon: -67.82, countryCode: 'BO', nights: 2 }),
    ];
    const [before, after] = [view, viewOf({ ...view.content, lodgings }, answers)].map(
      ({ content, itinerary }) => estimate(content.trip, itinerary, null),
    );
    expect(after.countries.slice(0, 2)).toEqual(before.countries.slice(0, 2));
    expect(after.countries[2].countryCode).toBe('BO');
    expect(after.countries[2].lodging.lines.at(-1)).toMatchObject({
      kind: 'entry',
      lodging: { nights: 2 },
      costBRL: '560.00',
    });
    expect(Number(after.totalBRL)).toBeGreaterThan(Number(before.totalBRL));
  });
});
