import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  countTiles,
  distinctTiles,
  KM_PER_DEGREE,
  measureLine,
  positionAt,
  RADIANS_PER_DEGREE,
  sliceLine,
} from '../geo/index.ts';
import { boxRound } from './box.ts';
import { corridorBoxes, lineCoverage, SavedTiles } from './index.ts';
import { RECIPE } from './recipe.ts';

const { sin, cos, asin, atan2 } = Math;

/** So many km from a position, on the sphere. */
function travel([lon, lat], km, bearing) {
  const [from, arc, heading] = [lat, km / KM_PER_DEGREE, bearing].map(n => n * RADIANS_PER_DEGREE);
  const to = asin(sin(from) * cos(arc) + cos(from) * sin(arc) * cos(heading));
  const turn = atan2(sin(heading) * sin(arc) * cos(from), cos(arc) - sin(from) * sin(to));
  return [lon + turn / RADIANS_PER_DEGREE, to / RADIANS_PER_DEGREE];
}

const drive = (start, ...steps) =>
  steps.reduce((line, [km, bearing]) => [...line, travel(line.at(-1), km, bearing)], [start]);

const corridorOf = (roads, spots = []) => ({
  roads,
  spots,
  overview: boxRound([...roads.flat(), ...spots], RECIPE.overview),
});

const holds = (boxes, [lon, lat], zoom) =>
  boxes.some(
    ({ bbox: [west, south, east, north], minZoom, maxZoom }) =>
      minZoom <= zoom &&
      zoom <= maxZoom &&
      west <= lon &&
      lon <= east &&
      south <= lat &&
      lat <= north,
  );

const MARGIN_KM_BY_ZOOM = [...Array(11).fill(50), 10, 10, 2, 2];
const MENDOZA = [-68.84, -32.89];

const share = fc.integer({ min: 0, max: 1000 }).map(thousandths => thousandths / 1000);
const bearing = fc.integer({ min: 0, max: 359 });
const start = fc.tuple(share, share).map(([x, y]) => [-80 + 45 * x, -56 + 68 * y]);
const steps = fc.array(fc.tuple(fc.oneof(fc.nat(8), fc.nat(250)), bearing), { maxLength: 10 });
const route = fc.tuple(start, steps).map(([from, legs]) => drive(from, ...legs));

describe('on any route', () => {
  it('covers every point within the margin, at every zoom, whatever was saved before', async () => {
    const probes = fc.array(fc.tuple(share, fc.oneof(share, fc.constant(1)), bearing), {
      minLength: 8,
      maxLength: 8,
    });
    await fc.assert(
      fc.property(route, fc.option(steps, { freq: 2 }), probes, (road, earlierSteps, points) => {
        const earlier = earlierSteps
          ? corridorBoxes(corridorOf([drive(road[0], ...earlierSteps)]), { streetDetail: true })
          : [];
        const options = { streetDetail: true, saved: new SavedTiles(earlier) };
        const saved = new SavedTiles([...earlier, ...corridorBoxes(corridorOf([road]), options)]);
        const fresh = corridorBoxes(corridorOf([road]), { streetDetail: true });
        const line = measureLine(road);
        for (const [along, aside, heading] of points) {
          MARGIN_KM_BY_ZOOM.forEach((marginKm, zoom) => {
            const point = travel(
              positionAt(line, along * line.lengthKm),
              aside * marginKm,
              heading,
            );
            expect(holds(fresh, point, zoom)).toBe(true);
            expect(saved.covers({ bbox: [...point, ...point], minZoom: zoom, maxZoom: zoom })).toBe(
              true,
            );
          });
        }
      }),
    );
  });

  it('covers 10 km round every spot at every zoom, even with no road', async () => {
    await fc.assert(
      fc.property(route, bearing, (spots, heading) => {
        const boxes = corridorBoxes(corridorOf([], spots));
        return spots.every(spot =>
          MARGIN_KM_BY_ZOOM.every((_, zoom) => holds(boxes, travel(spot, 10, heading), zoom)),
        );
      }),
    );
  });

  it('wants nothing more, and reads as covered, once its boxes are saved', async () => {
    await fc.assert(
      fc.property(route, road => {
        const corridor = corridorOf([road], road);
        const saved = new SavedTiles(corridorBoxes(corridor));
        const line = measureLine(road);
        expect(corridorBoxes(corridor, { saved })).toEqual([]);
        expect(lineCoverage(line, saved)).toEqual([
          { fromKm: 0, toKm: line.lengthKm, covered: true },
        ]);
      }),
    );
  });
});

describe('boxes', () => {
  const road = drive(MENDOZA, [990, 135]);
  const zoomsOf = boxes => boxes.map(box => box.maxZoom);

  it('are one for each 400, 200 and 50 km, widest first', () => {
    const usual = [7, ...Array(3).fill(10), ...Array(5).fill(12)];
    expect(zoomsOf(corridorBoxes(corridorOf([road])))).toEqual(usual);
    expect(zoomsOf(corridorBoxes(corridorOf([road]), { streetDetail: true }))).toEqual([
      ...usual,
      ...Array(20).fill(14),
    ]);
  });

  it('are shared by neighbours, but not down a whole chain of them', () => {
    const spots = [0, 5, 15, 30].map(km => travel(MENDOZA, km, 90));
    expect(zoomsOf(corridorBoxes(corridorOf([], spots)))).toEqual([7, 14, 14]);
  });

  it('stay the same for a leg when another is put before it', () => {
    const [, ...own] = corridorBoxes(corridorOf([road]));
    const before = drive(MENDOZA, [333, 0]).reverse();
    expect(corridorBoxes(corridorOf([before, road]))).toEqual(expect.arrayContaining(own));
  });
});

describe('after a route changes', () => {
  const line = measureLine(drive(MENDOZA, [1500, 135]));
  const boxes = corridorBoxes(corridorOf([line.line]));
  const saved = new SavedTiles(boxes);
  const junction = positionAt(line, 530);

  it('a stop on the saved road fetches only its own streets', () => {
    const halves = [sliceLine(line, 0, 530), sliceLine(line, 530, line.lengthKm)];
    expect(corridorBoxes(corridorOf(halves, [junction]), { saved })).toEqual([
      boxRound([junction], RECIPE.spot),
    ]);
  });

  it('a side trip is uncovered where it leaves the saved map, and only that is fetched', () => {
    const detour = [line.line[0], junction, travel(junction, 150, 45), junction, line.line[1]];
    const coverage = lineCoverage(measureLine(detour), saved);
    expect(coverage.map(range => range.covered)).toEqual([true, false, true]);
    expect(coverage[1].fromKm).toBeGreaterThan(540);
    expect(coverage[1].toKm).toBeLessThan(820);

    const more = corridorBoxes(corridorOf([detour]), { saved });
    expect(countTiles(distinctTiles(more, boxes))).toBeLessThan(
      countTiles(distinctTiles(boxes)) / 10,
    );
    expect(lineCoverage(measureLine(detour), new SavedTiles([...boxes, ...more]))).toMatchObject([
      { covered: true },
    ]);
  });

  it('new road is cut closer than a first download, sparing the corners of its boxes', () => {
    const onward = corridorOf([drive(line.line[1], [800, 45])]);
    const [patched, whole] = [{ saved }, {}].map(options =>
      countTiles(distinctTiles(corridorBoxes(onward, options), boxes)),
    );
    expect(patched).toBeLessThan(whole * 0.75);
  });

  it('road with only its wide views saved is not covered', () => {
    const wide = new SavedTiles(boxes.filter(box => box.maxZoom <= 10));
    expect(lineCoverage(line, wide)).toEqual([{ fromKm: 0, toKm: line.lengthKm, covered: false }]);
  });
});
