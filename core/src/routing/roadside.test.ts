import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { legOf, marksOf, straightPath } from './testing/paths.ts';

const ROAD = [[500, 300]];

function beside(places, edges = ROAD) {
  const { fuelAtKm, towns } = legOf(straightPath(edges), places);
  return { fuelAtKm, towns: towns.map(town => town.name) };
}

it('finds fuel at a station within 2 km, a city, or a town of 10,000', () => {
  const { fuelAtKm } = beside([
    ['bypassed city', 'city', 5, { offKm: 4 }],
    ['station', 'fuel', 40],
    ['its neighbour', 'fuel', 40.2],
    ['far station', 'fuel', 80, { offKm: 2.5 }],
    ['small town', 'town', 120, { population: 9000 }],
    ['large town', 'town', 160, { population: 10_000 }],
  ]);
  expect(fuelAtKm).toEqual([5, 40, 160]);
});

it('offers the largest of neighbouring towns, in driving order', () => {
  const { towns } = beside([
    ['lone village', 'village', 10],
    ['suburb', 'town', 95],
    ['city', 'city', 100],
  ]);
  expect(towns).toEqual(['lone village', 'city']);
});

it('leaves out what a ferry only sails past', () => {
  const places = [
    ['port', 'city', 10.5],
    ['island', 'city', 40],
    ['marina', 'fuel', 50],
  ];
  expect(
    beside(places, [
      [10, 10],
      [60, 120, { surface: 'ferry' }],
    ]),
  ).toEqual({
    fuelAtKm: [10.5],
    towns: ['port'],
  });
});

it('leaves out what lies across a border river', () => {
  const abroad = [['Encarnación', 'city', 50, { offKm: 1.5, countryCode: 'PY' }]];
  expect(beside(abroad)).toEqual({ fuelAtKm: [], towns: [] });
});

it('says what and where each station is, and how large each town', () => {
  const leg = legOf(straightPath(ROAD), [
    ['Jujuy', 'city', 10, { population: 250_000 }],
    ['', 'campsite', 12],
    ['Susques', 'village', 200],
    ['', 'fuel', 204],
    ['YPF', 'fuel', 320],
  ]);
  expect(marksOf(leg, 'fuel')).toMatchObject([
    { atKm: 10, name: null, near: 'Jujuy' },
    { atKm: 204, name: null, near: 'Susques' },
    { atKm: 320, name: 'YPF', near: null },
  ]);
  expect(leg.towns).toMatchObject([
    { kind: 'city', population: 250_000, campsites: 1 },
    { kind: 'village', population: 0, campsites: 0 },
  ]);
});

it('marks the first and last station, and shows the same long gaps as the full list', async () => {
  const gapsOf = kms =>
    [...kms, Infinity]
      .map((km, index) => [kms[index - 1] ?? -Infinity, km])
      .filter(([from, to]) => to - from > 25);
  await fc.assert(
    fc.property(fc.array(fc.nat(500), { maxLength: 60, size: 'max' }), kms => {
      const leg = legOf(
        straightPath(ROAD),
        kms.map(km => ['', 'fuel', km]),
      );
      expect(gapsOf(leg.marks.map(mark => mark.atKm))).toEqual(gapsOf(leg.fuelAtKm));
    }),
  );
});
