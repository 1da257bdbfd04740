import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { straightLineKm } from './distance.ts';
import { measureLine, positionAt, projectOnLine, sliceLine } from './measured-line.ts';
import { decodePolyline, encodePolyline } from './polyline.ts';

const step = fc.tuple(fc.integer({ min: 1, max: 90 }), fc.integer({ min: -90, max: 90 }));
const eastboundRoad = fc.array(step, { minLength: 1, maxLength: 40 }).map(steps => {
  const line = [[-70_000, -33_000]];
  steps.forEach(([east, north]) => line.push([line.at(-1)[0] + east, line.at(-1)[1] + north]));
  return measureLine(line.map(([lon, lat]) => [lon / 1000, lat / 1000]));
});
const share = fc.double({ min: 0, max: 1, noNaN: true });

test('Mendoza is 180 km from Santiago in a straight line', () => {
  const km = straightLineKm({ lat: -32.89084, lon: -68.82717 }, { lat: -33.45694, lon: -70.64827 });
  expect(km).toBeCloseTo(180.8, 0);
});

test('a position on the line projects back to its own distance', async () => {
  await fc.assert(
    fc.property(eastboundRoad, share, (road, at) => {
      const { atKm, offKm } = projectOnLine(road, positionAt(road, road.lengthKm * at));
      expect(atKm).toBeCloseTo(road.lengthKm * at, 3);
      expect(offKm).toBeCloseTo(0, 3);
    }),
  );
});

test('a slice is as long as was asked', async () => {
  await fc.assert(
    fc.property(eastboundRoad, share, share, (road, a, b) => {
      const [from, to] = [Math.min(a, b) * road.lengthKm, Math.max(a, b) * road.lengthKm];
      expect(measureLine(sliceLine(road, from, to)).lengthKm).toBeCloseTo(to - from, 1);
    }),
  );
});

test('a polyline decodes to the line it was made from', async () => {
  await fc.assert(
    fc.property(eastboundRoad, ({ line }) => {
      expect(decodePolyline(encodePolyline(line))).toEqual(line);
    }),
  );
});
