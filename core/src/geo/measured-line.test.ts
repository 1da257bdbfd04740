import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { bboxOf } from './bbox.ts';
import { straightLineKm } from './distance.ts';
import { measureLine, positionAt, projectOnLine, sliceBbox, sliceLine } from './measured-line.ts';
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

test("a slice's box is the one round all its vertices", async () => {
  const degrees = fc.integer({ min: -900, max: 900 }).map(steps => steps / 100);
  const scribble = fc.array(fc.tuple(degrees, degrees), {
    minLength: 1,
    maxLength: 120,
    size: 'max',
  });
  await fc.assert(
    fc.property(scribble.map(measureLine), fc.nat(100), fc.nat(100), (road, a, b) => {
      const [from, to] = [Math.min(a, b), Math.max(a, b)].map(at => (road.lengthKm * at) / 100);
      expect(sliceBbox(road, from, to)).toEqual(bboxOf(sliceLine(road, from, to)));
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
