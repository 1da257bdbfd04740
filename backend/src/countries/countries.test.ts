import { measureLine, positionAt } from '@sulear/core/geo';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countryAt, countryRuns, worldOutlines } from './index.ts';

describe('countryAt', () => {
  it.each([
    ['Rivera', -55.5508, -30.9053, 'UY'],
    ['Santana do Livramento', -55.5328, -30.8908, 'BR'],
    ['Chuí', -53.4567, -33.6891, 'BR'],
    ['Chuy', -53.4593, -33.6971, 'UY'],
    ['Foz do Iguaçu', -54.5881, -25.5478, 'BR'],
    ['Ciudad del Este', -54.6111, -25.5097, 'PY'],
    ['Puerto Iguazú', -54.5736, -25.5991, 'AR'],
    ['La Quiaca', -65.593, -22.1064, 'AR'],
    ['Villazón', -65.5942, -22.0866, 'BO'],
    ['the Strait of Magellan', -69.53, -52.48, 'CL'],
    ['Easter Island', -109.43, -27.15, 'CL'],
    ['Cayenne', -52.33, 4.93, 'GF'],
    ['Maseru, inside South Africa', 27.49, -29.32, 'LS'],
    ['the South Atlantic', -30, -30, null],
    ['the North Pole', 180, 90, null],
  ])('places %s', (_, lon, lat, countryCode) => {
    expect(countryAt(lon, lat)).toBe(countryCode);
  });

  it('knows every country by a two-letter code', () => {
    const codes = worldOutlines().map(outline => outline.countryCode);
    expect(new Set(codes.filter(code => /^[A-Z]{2}$/.test(code))).size).toBe(249);
  });

  it('leaves no gap between neighbours', () => {
    for (let lat = -25; lat > -45; lat -= 0.1) {
      const across = measureLine([
        [-66, lat],
        [lat > -32 ? -70.65 : -72.3, lat],
      ]);
      const borderKm = countryRuns(across)[0].toKm;
      for (let metres = -20; metres <= 20; metres += 2) {
        expect(['AR', 'CL']).toContain(countryAt(...positionAt(across, borderKm + metres / 1000)));
      }
    }
  });
});

describe('countryRuns', () => {
  const codesAlong = (...line) => countryRuns(measureLine(line)).map(run => run.countryCode);

  it('lists a country each time that it is entered', () => {
    expect(codesAlong([-69.22, -51.62], [-68.32, -54.81])).toEqual(['AR', 'CL', 'AR']);
  });

  it('has no run for the high seas', () => {
    expect(codesAlong([-30, -30], [-48.55, -27.6], [-30, -20])).toEqual(['BR']);
    expect(codesAlong([-30, -30], [-30, -31])).toEqual([]);
  });

  it('covers any line, and agrees with the country of each point on it', async () => {
    const degrees = (min, max) =>
      fc.integer({ min: min * 1000, max: max * 1000 }).map(n => n / 1000);
    const line = fc.array(fc.tuple(degrees(-70, -52), degrees(-31, -10)), {
      minLength: 2,
      maxLength: 6,
    });
    await fc.assert(
      fc.property(line, fc.integer({ min: 1, max: 99 }), (vertices, percent) => {
        const measured = measureLine(vertices);
        const runs = countryRuns(measured);
        const km = (measured.lengthKm * percent) / 100;
        expect([...runs.map(run => run.fromKm), measured.lengthKm]).toEqual([
          0,
          ...runs.map(run => run.toKm),
        ]);
        expect(runs.find(run => km <= run.toKm).countryCode).toBe(
          countryAt(...positionAt(measured, km)),
        );
      }),
    );
  });
});
