import { measureLine, projectOnLine } from '../geo/index.ts';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { simplify } from './simplify.ts';
import { atOnce } from '../steps/index.ts';

it('keeps only the ends of a straight road', () => {
  const line = Array.from({ length: 1000 }, (_, index) => [-60 + index / 1000, -30]);
  expect(atOnce(simplify(measureLine(line)))).toEqual([line[0], line[999]]);
});

it('keeps the turning point of a road that doubles back', () => {
  const line = [
    [-60, -30],
    [-60.1, -30],
    [-60, -30],
  ];
  expect(atOnce(simplify(measureLine(line)))).toEqual(line);
});

it('stays within 5 m and 0.2% of any road', async () => {
  const step = fc.record({
    metres: fc.nat(200),
    turn: fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: -80, max: 80 })),
  });
  await fc.assert(
    fc.property(fc.array(step, { minLength: 2, maxLength: 200, size: 'max' }), steps => {
      let [lon, lat, heading] = [-70, -33, 0];
      const road = measureLine(
        steps.map(({ metres, turn }) => {
          heading += (turn * Math.PI) / 180;
          return [
            (lon += (Math.sin(heading) * metres) / 1e5),
            (lat += (Math.cos(heading) * metres) / 1e5),
          ];
        }),
      );
      const lean = measureLine(atOnce(simplify(road)));
      expect(lean.lengthKm).toBeGreaterThanOrEqual(road.lengthKm * 0.998);
      expect(Math.max(...road.line.map(vertex => projectOnLine(lean, vertex).offKm))).toBeLessThan(
        0.0051,
      );
    }),
  );
});
