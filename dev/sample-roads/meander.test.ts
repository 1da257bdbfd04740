import { kmBetween, measureLine } from '@sulear/core/geo';
import { windingFactor } from '@sulear/core/routing';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { meander } from './meander.ts';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const ends = fc
  .tuple(between(-75, -40), between(-55, -5), between(0.3, 1.5), between(0, 2 * Math.PI))
  .map(([lon, lat, span, angle]) => [
    [lon, lat],
    [lon + span * Math.cos(angle), lat + span * Math.sin(angle)],
  ]);

describe('meander', () => {
  it('joins its ends with the length asked for', async () => {
    await fc.assert(
      fc.property(ends, between(1, 2.5), ([from, to], detour) => {
        const km = kmBetween(from, to) * detour;
        const line = meander(from, to, km);
        expect([line[0], line.at(-1)]).toEqual([from, to]);
        expect(measureLine(line).lengthKm / km).toBeCloseTo(1, 2);
      }),
    );
  });

  it('does not pass for a mountain road on the plain', async () => {
    await fc.assert(
      fc.property(ends, between(1, 1.05), ([from, to], detour) => {
        const line = meander(from, to, kmBetween(from, to) * detour);
        expect(windingFactor(measureLine(line))).toBeLessThan(1.1);
      }),
    );
  });
});
