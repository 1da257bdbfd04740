import { measureLine, projectOnLine } from '@sulear/core/geo';
import { nearestTown } from '@sulear/core/places';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toPlaceFile } from './place-file.ts';
import { PlaceIndex } from './place-index.ts';

const along = (index, ...query) =>
  [...index.eachAlong(...query)].filter(Boolean).sort((a, b) => a.atKm - b.atKm);

const place = (name, kind, lon, lat, more) => ({
  name,
  kind,
  lon,
  lat,
  countryCode: 'AR',
  region: null,
  ...more,
});
const indexOf = places => new PlaceIndex(toPlaceFile(places));

describe('PlaceIndex.along', () => {
  const grid = Array.from({ length: 900 }, (_, at) =>
    place(
      String(at),
      at % 3 ? 'fuel' : 'town',
      -71.5 + (at % 30) / 10,
      -51.5 + Math.floor(at / 30) / 10,
    ),
  );
  const index = indexOf(grid);

  it('finds what measuring every place against every segment finds', async () => {
    const step = fc.integer({ min: -2000, max: 2000 }).map(units => units / 10_000);
    const steps = fc.array(fc.tuple(step, step), { maxLength: 80, size: 'max' });
    await fc.assert(
      fc.property(steps, fc.constantFrom(2, 25, 100), (moves, withinKm) => {
        const vertices = [[-70.01, -50.02]];
        moves.forEach(([east, north], at) =>
          vertices.push([vertices[at][0] + east, vertices[at][1] + north]),
        );
        const line = measureLine(vertices);
        const offKmOf = ({ lon, lat }) => projectOnLine(line, [lon, lat]).offKm;
        const found = along(index, line, withinKm, ['town']);
        const names = new Set(found.map(({ name }) => name));
        const sure = grid.filter(one => one.kind === 'town' && offKmOf(one) < withinKm * 0.98);
        expect(sure.filter(({ name }) => !names.has(name))).toEqual([]);
        expect(names.size).toBe(found.length);
        return found.every(
          (one, at) =>
            one.kind === 'town' &&
            one.offKm <= Math.min(withinKm, offKmOf(one) * 1.03 + 0.001) &&
            one.atKm >= (found[at - 1]?.atKm ?? 0),
        );
      }),
    );
  });

  it('measures along and from one long straight segment', () => {
    const line = measureLine([
      [-60, -20],
      [-60, -40],
    ]);
    expect(
      along(indexOf([place('', 'fuel', -60.01, -30)]), line, 2, ['fuel', 'city']),
    ).toMatchObject([
      { name: '', atKm: expect.closeTo(1112, 0), offKm: expect.closeTo(0.96, 2), population: 0 },
    ]);
  });
});

describe('nearestTown', () => {
  const index = indexOf([
    place('Metropolis', 'city', -60, -30, { population: 3_000_000 }),
    place('Ranch', 'hamlet', -60, -30.06),
    place('Village', 'village', -60, -30.3),
    place('Abroad', 'town', -60, -30.33, { countryCode: 'UY' }),
  ]);

  it.each([
    [-30.05, 'Metropolis'],
    [-30.27, 'Village'],
    [-30.33, 'Village'],
    [-31, undefined],
  ])('names latitude %d', (lat, name) => {
    expect(nearestTown(index, [-60, lat], 'AR')?.name).toBe(name);
  });
});
