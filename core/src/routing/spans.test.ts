import { sumBy } from 'es-toolkit/math/sumBy';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { SURFACES } from '../contract/index.ts';
import { KM_PER_DEGREE, measureLine } from '../geo/index.ts';
import { legOf, marksOf, straightPath } from './testing/paths.ts';

const overTheRiver = straightPath(
  [
    [10, 20],
    [30, 20],
    [20, 80, { surface: 'ferry' }],
    [40, 30],
  ],
  {
    countries: [['AR', 55], ['UY']],
  },
);
const spansOf = (edges, options) => legOf(straightPath(edges, options)).spans;

it('cuts at borders and at both ends of a ferry', () => {
  expect(legOf(overTheRiver).parts).toEqual([
    { countryCode: 'AR', km: 40, minutes: 40, ferry: false },
    { countryCode: 'AR', km: 15, minutes: 60, ferry: true },
    { countryCode: 'UY', km: 5, minutes: 20, ferry: true },
    { countryCode: 'UY', km: 40, minutes: 30, ferry: false },
  ]);
});

it('slows a motorhome, but not the ferry under it', () => {
  const { parts } = legOf(overTheRiver, [], 'motorhome');
  expect(parts.map(part => part.minutes)).toEqual([48, 60, 20, 36]);
});

it('drives a rough track at 15 km/h, not at walking pace', () => {
  expect(legOf(straightPath([[30, 900]])).durationMin).toBe(120);
});

it.each([
  ['asphalt', 15, {}, 45],
  ['gravel with a speed limit', 24, { surface: 'unpaved', hasLimit: true }, 72],
  ['gravel that the engine has slowed', 30, { surface: 'unpaved' }, 48],
  ['gravel that is slower than its bends', 70, { surface: 'unpaved' }, 56],
])('slows %s for hairpins that double the length', (_, minutes, nature, durationMin) => {
  const [across, ahead] = [Math.sqrt(3) / 20, 1 / 20].map(km => km / KM_PER_DEGREE);
  const hairpins = measureLine(
    Array.from({ length: 201 }, (_, turn) => [(turn % 2) * across, turn * ahead]),
  );
  const pass = { ...straightPath([[hairpins.lengthKm, minutes, nature]]), ...hairpins };
  expect(legOf(pass)).toMatchObject({ distanceKm: 20, durationMin });
});

it('does not take a street corner for a bend', () => {
  const side = 1 / KM_PER_DEGREE;
  const corner = measureLine([
    [0, 0],
    [0, side],
    [side, side],
  ]);
  const path = { ...straightPath([[corner.lengthKm, 3]]), ...corner, turnsAtKm: [1] };
  expect(legOf(path).durationMin).toBe(3);
});

it('lists each road and surface once, through a roundabout and over a bridge', () => {
  const [asphalt, gravel] = [{ ref: 'RN40' }, { ref: 'RN40', surface: 'unpaved' }];
  const edges = [
    [30, 30, asphalt],
    [0.1, 0.1],
    [19.9, 19.9, { ref: 'RN40;RP5' }],
    [10, 20, gravel],
    [0.2, 0.4, asphalt],
    [9.8, 19.6, gravel],
  ];
  expect(spansOf(edges)).toEqual([
    { fromKm: 0, toKm: 50, minutes: 50, ref: 'RN 40', surface: 'paved' },
    { fromKm: 50, toKm: 70, minutes: 32, ref: 'RN 40', surface: 'unpaved' },
  ]);
});

it('cuts one road where the plain ends and the climb begins', () => {
  expect(
    spansOf([
      [200, 120],
      [50, 100],
    ]),
  ).toMatchObject([
    { toKm: 200, minutes: 120 },
    { toKm: 250, minutes: 100 },
  ]);
});

it.each([
  ['CL', '5', 'Ruta 5'],
  ['CL', '27-CH', 'Ruta 27'],
  ['CO', '10', 'Ruta 10'],
  ['UY', '9; 10', 'Ruta 9'],
  ['BR', 'SP-060;BR-116', 'BR-116'],
  ['PE', 'PE-3S', 'PE-3S'],
])('in %s, writes %s as %s', (country, ref, written) => {
  expect(spansOf([[5, 5, { ref }]], { countries: [[country]] })[0].ref).toBe(written);
});

it('covers any leg with spans that add up to its parts, and marks each border', async () => {
  const edge = fc.tuple(
    fc.oneof(fc.nat(500), fc.nat(60_000)).map(metres => metres / 1000),
    fc.nat(90),
    fc.record({ surface: fc.constantFrom(...SURFACES), ref: fc.constantFrom(null, '3', '40') }),
  );
  await fc.assert(
    fc.property(
      fc.array(edge, { maxLength: 30 }),
      fc.integer({ min: 1, max: 99 }),
      (edges, percent) => {
        const all = [[1, 1], ...edges];
        const borderKm = (sumBy(all, ([km]) => km) * percent) / 100;
        const leg = legOf(straightPath(all, { countries: [['AR', borderKm], ['CL']] }));
        const { spans, parts } = leg;
        expect([0, ...spans.map(span => span.toKm)]).toEqual([
          ...spans.map(span => span.fromKm),
          leg.distanceKm,
        ]);
        expect(sumBy(spans, span => span.minutes)).toBe(leg.durationMin);
        expect(sumBy(parts, part => part.km)).toBeCloseTo(leg.distanceKm, 6);
        expect(sumBy(marksOf(leg, 'ferry'), mark => mark.km)).toBeCloseTo(
          sumBy(parts, part => (part.ferry ? part.km : 0)),
          6,
        );
        const atHome = parts.filter(part => part.countryCode === 'AR');
        expect(marksOf(leg, 'border').map(mark => mark.atKm)).toEqual(
          atHome.length < parts.length
            ? [
                expect.closeTo(
                  sumBy(atHome, part => part.km),
                  6,
                ),
              ]
            : [],
        );
      },
    ),
  );
});
