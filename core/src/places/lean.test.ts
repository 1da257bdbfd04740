import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { gazetteerOf, searchPlaces } from './index.ts';

const GAZETTEER = gazetteerOf(
  [
    ['Rio Grande', 'city', 'BR', -32, -52.1, 200_000],
    ['Río Grande', 'town', 'AR', -53.8, -67.7, 55_000],
    ['San Julián', 'town', 'BO', -16.9, -62.6, 25_000],
    ['Puerto San Julián', 'town', 'AR', -49.3, -67.7, 8000],
    ['Mendoza', 'city', 'AR', -32.9, -68.8, 115_000, 6.3],
    ['Mendoza', 'village', 'UY', -34.3, -56.2, 700],
    ['Santiago', 'city', 'CL', -33.4, -70.7, 4_800_000],
    ['Santiago', 'town', 'BR', -29.2, -54.9, 49_000],
    ['Hotel Plaza', 'hotel', 'BR', -32, -52.1],
    ['Hotel Plaza', 'hotel', 'AR', -51.6, -69.2],
  ].map(([name, kind, countryCode, lat, lon, population, fame]) => {
    return { name, kind, countryCode, lat, lon, population, fame };
  }),
);
const [CURITIBA, PELOTAS, WRONG_RIO_GRANDE, GALLEGOS, USHUAIA] = [
  [-25.4, -49.3],
  [-31.8, -52.3],
  [-32, -52.1],
  [-51.6, -69.2],
  [-54.8, -68.3],
].map(([lat, lon]) => ({ lat, lon }));

const countryOf = (query, near, among) =>
  searchPlaces([GAZETTEER], query, { near, among })[0].place.countryCode;

test.each(['rio grande', 'Rio Grande', 'río grande', 'rio gran'])(
  'the stop before settles "%s"',
  query => {
    expect([countryOf(query, GALLEGOS), countryOf(query, PELOTAS)]).toEqual(['AR', 'BR']);
  },
);

test('a short form nearby beats a whole name that is days away', () => {
  expect([countryOf('san julian', GALLEGOS), countryOf('san julian')]).toEqual(['AR', 'BO']);
});

test('a trip that goes town by town means the next town, and not the far capital', () => {
  const after = degrees => {
    const stops = [3, 2, 1, 0].map(legs => ({ lat: -28.5 + legs * degrees, lon: -56 }));
    return countryOf('santiago', stops[3], stops);
  };
  expect([after(1), after(6)]).toEqual(['BR', 'CL']);
});

test('a famous place beats an obscure namesake from anywhere', async () => {
  const near = fc.record({
    lat: fc.integer({ min: -55, max: 10 }),
    lon: fc.integer({ min: -80, max: -35 }),
  });
  await fc.assert(
    fc.property(near, point => countryOf('mendoza', point) === 'AR'),
    { examples: [[{ lat: -34.3, lon: -56.2 }]] },
  );
});

test('a short list is the start of a long one, whatever is ruled out to make it', async () => {
  const point = fc.record({
    lat: fc.double({ min: -55, max: 10, noNaN: true }),
    lon: fc.constant(-60),
  });
  const name = fc.constantFrom(
    'Santa Rosa',
    'Santa Rosa del Sur',
    'Villa Rosa',
    'Rosario',
    'Rosas',
    'Roza',
  );
  const town = fc.tuple(point, name, fc.integer({ min: 1, max: 3_000_000 }));
  await fc.assert(
    fc.property(
      fc.array(town, { minLength: 15, maxLength: 30 }),
      point,
      fc.constantFrom('rosa', 'santa ro'),
      (towns, near, query) => {
        const gazetteer = gazetteerOf(
          towns.map(([at, called, population]) => ({
            ...at,
            name: called,
            kind: 'town',
            population,
          })),
        );
        const [first, ofAll] = [1, 100].map(
          limit => searchPlaces([gazetteer], query, { near, limit })[0]?.score,
        );
        return first === ofAll;
      },
    ),
  );
});

test('a trip goes on from its last stop, though it passed a namesake earlier', () => {
  expect(countryOf('rio grande', GALLEGOS, [CURITIBA, PELOTAS, GALLEGOS])).toBe('AR');
});

test('a trip that ends at home is searched along its whole route', () => {
  expect(countryOf('rio grande', CURITIBA)).toBe('BR');
  expect(countryOf('rio grande', CURITIBA, [CURITIBA, GALLEGOS, USHUAIA, CURITIBA])).toBe('AR');
});

test('a stop is moved to the town between its neighbours, or to a hotel where it is', () => {
  const moved = query => countryOf(query, WRONG_RIO_GRANDE, [GALLEGOS, USHUAIA]);
  expect([moved('rio grande'), moved('hotel plaza')]).toEqual(['AR', 'BR']);
});
