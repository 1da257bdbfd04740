import { placesOnLineSchema } from '@sulear/core/contract';
import { encodePolyline, straightLineKm } from '@sulear/core/geo';
import { minBy } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { HIGHLIGHTS } from '@sulear/backend/places/highlights/index.ts';
import { startApi } from '../../support/api.ts';
import { hasGeo } from '../../support/shared.ts';
import { readQueries, readTrips } from './queries.ts';

const MENDOZA = { lat: -32.8895, lon: -68.8458 };
const SANTIAGO = { lat: -33.4569, lon: -70.6483 };

let api;
let user;

function useApi(map) {
  beforeAll(async () => {
    api = await startApi({ map });
    user = await api.signIn();
  });
  afterAll(() => api?.stop());
}

/** Asks in both ways, which must agree. */
async function search(query) {
  const { body } = await user.post('/places/search', query);
  expect((await user.get('/places/search', query)).body).toEqual(body);
  return body;
}

async function missesOf(queries) {
  const missed = [];
  for (const { query, isIntended } of queries) {
    if (!isIntended((await search(query))[0])) {
      missed.push(query.q);
    }
  }
  return missed;
}

function itNamesPoints() {
  it.each([
    [-30.905, -55.55, 'UY', 'Rivera'],
    [-30.887, -55.53, 'BR', expect.stringContaining('Livramento')],
    [-23.587, -46.657, 'BR', 'São Paulo'],
    [-22.97, -43.185, 'BR', 'Rio de Janeiro'],
    [-34.6, -58.38, 'AR', 'Buenos Aires'],
    [-32.89, -68.84, 'AR', 'Mendoza'],
    [-33.45, -70.67, 'CL', 'Santiago'],
    [-49.34, -72.88, 'AR', 'El Chaltén'],
    [-5.9, -71.3, 'BR', null],
    [-40, -40, null, null],
  ])('names %d, %d', async (lat, lon, countryCode, name) => {
    expect((await user.get('/geocode/reverse', { lat, lon })).body).toEqual({ countryCode, name });
  });
}

describe.skipIf(!hasGeo)('places on the map of South America', () => {
  useApi('geo');
  itNamesPoints();

  it.each(['tuned', 'held-out'])(
    'puts the intended place first for 95% of the %s queries',
    async set => {
      const queries = readQueries(set);
      const missed = await missesOf(queries);
      expect(missed.length, missed.join('; ')).toBeLessThanOrEqual(queries.length * 0.05);
    },
  );

  it.each(readQueries('plans'))('finds $query.q', async ({ query, isIntended }) => {
    expect((await search(query))[0]).toSatisfy(isIntended);
  });

  it.each([
    ['tuned', 95],
    ['held-out', 98],
  ])('knows the next stop of the %s trips %d times in 100', async (set, percent) => {
    const queries = readTrips(set);
    const missed = await missesOf(queries);
    expect((100 * missed.length) / queries.length, missed.join('; ')).toBeLessThanOrEqual(
      100 - percent,
    );
  });

  it('settles namesakes by the stops before and after', async () => {
    const paysandu = { lat: -32.32, lon: -58.08 };
    const regionOnTheWayTo = async next =>
      (await user.post('/places/search', { q: 'mercedes', among: [paysandu, next] })).body[0]
        .region;
    expect(await regionOnTheWayTo({ lat: -34.47, lon: -57.84 })).toBe('Soriano');
    expect(await regionOnTheWayTo({ lat: -27.47, lon: -58.83 })).toBe('Corrientes');
  });

  it.each([
    ['campings em Mendoza', 'campsite'],
    ['posto perto de mendoza argentina', 'fuel'],
  ])('lists the services that "%s" asks for, each with a name', async (q, kind) => {
    const found = (await search({ q })).slice(0, 3);
    expect(found.map(place => place.kind)).toEqual([kind, kind, kind]);
    expect(found.filter(place => !place.name || straightLineKm(place, MENDOZA) > 25)).toEqual([]);
  });

  it('pins every highlight that is not a town within 4 km of a road', async () => {
    const cities = HIGHLIGHTS.filter(({ kind }) => kind === 'city');
    const sights = HIGHLIGHTS.filter(
      ({ kind, stars }) => stars && !['city', 'town'].includes(kind),
    );
    for (const from of sights) {
      const pairs = [{ from, to: minBy(cities, city => straightLineKm(city, from)) }];
      const [leg] = (await user.post('/routes/legs', { vehicle: 'car', pairs })).body.legs;
      expect(leg.offRoadKm?.from ?? Infinity, from.name).toBeLessThan(4);
    }
  });
});

describe('places on the sample roads', () => {
  useApi('sample');
  itNamesPoints();

  it('finds nine in ten of the places asked for, though it maps far fewer', async () => {
    const queries = [...readQueries('tuned'), ...readQueries('held-out')];
    const missed = await missesOf(queries);
    expect(missed.length, missed.join('; ')).toBeLessThanOrEqual(queries.length * 0.1);
  });

  it('tells namesakes apart, and lists a place once', async () => {
    const found = (await search({ q: 'santa rosa' })).filter(({ name }) => name === 'Santa Rosa');
    const territories = found.map(({ region, countryCode }) => `${region} ${countryCode}`);
    expect(territories).toContain('Rio Grande do Sul BR');
    expect(territories.filter(territory => territory === 'La Pampa AR')).toHaveLength(1);
    expect(Object.keys(found[0]).sort()).toEqual([
      'countryCode',
      'kind',
      'lat',
      'lon',
      'name',
      'region',
    ]);
  });

  it('gives only the kinds that a search names', async () => {
    const { body } = await user.get('/places/search', { q: 'paso', kinds: 'pass,hotel' });
    expect(new Set(body.map(({ kind }) => kind))).toEqual(new Set(['pass']));
    const posted = await user.post('/places/search', { q: 'paso', kinds: ['pass', 'hotel'] });
    expect(posted.body).toEqual(body);
  });

  it('takes 25 stops with a search, and no more', async () => {
    const statusWith = async length =>
      (await user.post('/places/search', { q: 'lima', among: Array(length).fill(MENDOZA) })).status;
    expect([await statusWith(25), await statusWith(26)]).toEqual([200, 400]);
  });

  it.each(['?!', "'; DROP TABLE users; --", 'qzqzqzqzqz', '🏔️'])(
    'finds nothing for %s',
    async q => {
      expect(await search({ q })).toEqual([]);
    },
  );

  it('names 500 points at once, in order', async () => {
    const points = Array.from({ length: 500 }, (_, at) => (at % 2 ? SANTIAGO : MENDOZA));
    const { status, body } = await user.post('/geocode/reverse', { points });
    expect(status).toBe(200);
    expect(body.map(({ name }) => name)).toEqual(
      points.map((_, at) => (at % 2 ? 'Santiago' : 'Mendoza')),
    );
    expect((await user.post('/geocode/reverse', { points: [...points, MENDOZA] })).status).toBe(
      400,
    );
  });

  it('lists the places along a road in driving order', async () => {
    const pairs = [{ from: MENDOZA, to: SANTIAGO }];
    const [{ polyline }] = (await user.post('/routes/legs', { vehicle: 'car', pairs })).body.legs;
    const along = async (withinKm, ...kinds) => {
      const { body } = await user.post('/places/along', { polyline, withinKm, kinds });
      expect(body, 'every field is declared').toEqual(placesOnLineSchema.parse(body));
      return body;
    };

    const names = (await along(5, 'city', 'town', 'village')).map(({ name }) => name);
    const landmarks = ['Mendoza', 'Uspallata', 'Los Andes', 'Santiago'];
    expect(names.filter(name => [...landmarks, 'San Juan'].includes(name))).toEqual(landmarks);
    expect((await along(300, 'city', 'town')).map(({ name }) => name)).toContain('San Juan');
    expect(new Set((await along(25, 'fuel')).map(({ kind }) => kind))).toEqual(new Set(['fuel']));
  });

  it.each([
    ['/places/search', {}],
    ['/places/search', { q: ' ' }],
    ['/places/search', { q: 'li\0ma' }],
    ['/places/search', { q: 'a'.repeat(201) }],
    ['/places/search', { q: 'lima', lat: -12 }],
    ['/places/search', { q: 'lima', kinds: 'city,pub' }],
    ['/geocode/reverse', { lat: 91, lon: 0 }],
    ['/geocode/reverse', { lat: '', lon: '' }],
    ['/geocode/reverse', { lat: 'south', lon: 0 }],
  ])('refuses %s with %j', async (path, query) => {
    expect((await user.get(path, query)).body.code).toBe('invalid_request');
  });

  const zigzag = Array.from({ length: 20 }, (_, at) => [-60, at % 2 ? -50 : 0]);
  it.each([
    [{ polyline: 'não' }, 'invalid_request'],
    [{ polyline: `${encodePolyline([[-68.8, -32.8]])}A` }, 'invalid_request'],
    [{ polyline: encodePolyline([[-688, -328]]) }, 'invalid_request'],
    [{ withinKm: 301 }, 'invalid_request'],
    [{ withinKm: 51, kinds: ['town', 'fuel'] }, 'invalid_request'],
    [{ kinds: ['pub'] }, 'invalid_request'],
    [{ polyline: encodePolyline(zigzag) }, 'too_large'],
  ])('refuses bad line %#', async (change, code) => {
    const request = { polyline: encodePolyline([[-68.8, -32.8]]), withinKm: 10, kinds: ['town'] };
    expect((await user.post('/places/along', request)).status).toBe(200);
    expect((await user.post('/places/along', { ...request, ...change })).body.code).toBe(code);
  });
});
