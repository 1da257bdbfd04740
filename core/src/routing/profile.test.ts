import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { heightProfile } from './profile.ts';
import { atOnce } from '../steps/index.ts';

it('draws a steady climb and descent with three points', () => {
  const heights = Array.from({ length: 201 }, (_, km) => [km, 4000 - 20 * Math.abs(km - 120)]);
  expect(atOnce(heightProfile(heights))).toEqual([
    [0, 1600],
    [120, 4000],
    [200, 2400],
  ]);
});

it('keeps the ends and the highest point, and passes within 100 m of the rest', async () => {
  await fc.assert(
    fc.property(fc.array(fc.nat(5000), { minLength: 2, maxLength: 60 }), metres => {
      const heights = metres.map((height, km) => [km, height]);
      const profile = atOnce(heightProfile(heights));
      expect([profile[0], profile.at(-1)]).toEqual([heights[0], heights.at(-1)]);
      expect(Math.max(...profile.map(([, height]) => height))).toBe(Math.max(...metres));
      for (const [km, height] of heights.slice(1)) {
        const next = profile.findIndex(([at]) => at >= km);
        const [[fromKm, from], [toKm, to]] = profile.slice(next - 1);
        const drawn = from + ((to - from) * (km - fromKm)) / (toKm - fromKm);
        expect(Math.abs(drawn - height)).toBeLessThanOrEqual(100);
      }
    }),
  );
});
