import { expect, it } from 'vitest';
import { roadside } from './roadside.ts';

function beside(places, sections = []) {
  const all = places.map(([name, kind, atKm, more]) => ({
    name,
    kind,
    atKm,
    offKm: 0,
    population: 0,
    ...more,
  }));
  const along = (_, withinKm, kinds) =>
    all.filter(place => place.offKm <= withinKm && kinds.includes(place.kind));
  const { fuelAtKm, towns } = roadside({ sections }, { along });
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
  expect(beside(places, [{ fromKm: 10, toKm: 70, ferry: true }])).toEqual({
    fuelAtKm: [10.5],
    towns: ['port'],
  });
});
