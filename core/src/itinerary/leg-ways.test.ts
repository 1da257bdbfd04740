import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { KM_PER_DEGREE, measureLine, toLonLat } from '../geo/index.ts';
import { chosenWaySchema, MAX_VIA } from '../records/index.ts';
import { hasWayLapsed, legWays, outlineOf, withoutStop, withWay } from './index.ts';

const at = (east, north) => ({ lat: north / KM_PER_DEGREE, lon: east / KM_PER_DEGREE });
const stop = (id, east, north) => ({ id, ...at(east, north), way: null });

function wayThrough(from, via, to, more = {}) {
  const outline = outlineOf(measureLine([from, ...via, to].map(toLonLat)), via);
  return chosenWaySchema.parse({ via, avoid: [], outline, ...more });
}

// The usual road runs straight from A to B, and the chosen one arches 120 km to the north of it.
const [P, Q, R] = [at(100, 120), at(200, 120), at(300, 120)];
const B = stop('B', 400, 0);
const label = { kind: 'border', name: 'Sico', ...at(250, 120) };
const [A] = withWay([stop('A', 0, 0), B], 0, wayThrough(at(0, 0), [P, Q, R], B, { label }));
const ON = stop('on', 150, 125);
const OFF = stop('off', 200, 0);
const FAR = stop('far', 900, -300);

const vias = stops => legWays(stops).map(way => way?.via ?? []);

test('a stop on the way shares its points, and its name goes with the leg that has it', () => {
  expect(vias([A, ON, B])).toEqual([[P], [Q, R]]);
  expect(legWays([A, ON, B]).map(way => way.label?.name)).toEqual([undefined, 'Sico']);
  expect(hasWayLapsed([A, B], [A, ON, B])).toBe(false);
  expect(withoutStop([A, ON, B], 1)).toEqual([A, B]);
});

test('a stop on another road lets go of the points, but not of what is avoided', () => {
  const avoiding = { ...A, way: { ...A.way, avoid: ['tolls'] } };
  expect(legWays([avoiding, OFF, B])).toMatchObject(Array(2).fill({ via: [], avoid: ['tolls'] }));
  expect(hasWayLapsed([A, B], [A, OFF, B])).toBe(true);
  expect(legWays([avoiding, FAR, B])).toEqual([null, null]);
  expect(vias(withoutStop([A, OFF, B], 1))).toEqual([[P, Q, R]]);
});

test('an end can move to a campsite or back along the way, but not far off it', () => {
  expect(vias([A, stop('B', 408, -6)])).toEqual([[P, Q, R]]);
  expect(vias([A, stop('B', 250, 120)])).toEqual([[P, Q]]);
  for (const moved of [
    [A, stop('B', 400, -200)],
    [{ ...A, ...at(-100, 0) }, B],
  ]) {
    expect(legWays(moved)).toEqual([null]);
    expect(hasWayLapsed([A, B], moved)).toBe(true);
  }
});

test('choosing for one half leaves the other, and deleting the stop between joins both', () => {
  const S = at(30, 110);
  const stops = withWay([A, ON, B], 0, wayThrough(A, [S], ON));
  expect(vias(stops)).toEqual([[S], [Q, R]]);
  expect(vias(withoutStop(stops, 1))).toEqual([[S, Q, R]]);

  const usualAfter = withWay([A, ON, B], 1, wayThrough(ON, [], B));
  expect(vias(usualAfter)).toEqual([[P], []]);
  expect(vias(withoutStop(usualAfter, 1))).toEqual([[P]]);
});

test('deleting either end leaves the rest of the way as it was', () => {
  expect(vias(withoutStop([FAR, A, ON, B], 1))).toEqual([[], [Q, R]]);
  expect(vias(withoutStop([A, ON, B], 0))).toEqual([[Q, R]]);
  expect(vias(withoutStop([A, ON, B, FAR], 2))).toEqual([[P], []]);
});

test('the ways to and from a turning point go with it', () => {
  const home = stop('home', 20, 0);
  const stops = withWay([A, B, home], 1, wayThrough(B, [R, Q, P], home));
  expect(legWays(withoutStop(stops, 1))).toEqual([null]);
});

test('a way that ends where it began keeps all its points, also where it passes them twice', () => {
  const back = stop('back', 0, 0);
  const stops = withWay([A, back], 0, wayThrough(A, [P, Q, R, Q, P], back));
  expect(vias(stops)).toEqual([[P, Q, R, Q, P]]);
});

test('two ways that together have too many points are not joined', () => {
  const many = from => Array.from({ length: MAX_VIA }, (_, index) => at(from + 1 + index, 0));
  const first = withWay([A, OFF, B], 0, wayThrough(A, many(0), OFF));
  const both = withWay(first, 1, wayThrough(OFF, many(200), B));
  expect(vias(both).flat()).toHaveLength(2 * MAX_VIA);
  expect(legWays(withoutStop(both, 1))).toEqual([null]);
});

test('in any order of the stops, a leg is held only to points that lie between its own ends', () => {
  const all = [A, B, ON, stop('on too', 260, 118), OFF, FAR];
  return fc.assert(
    fc.property(fc.shuffledSubarray(all), stops => {
      vias(stops).forEach((via, index) => {
        const ends = stops.slice(index, index + 2);
        const lons = [ends[0], ...via, ends[1]].map(point => point.lon);
        const direction = Math.sign(ends[1].lon - ends[0].lon);
        expect(lons).toEqual([...lons].sort((a, b) => direction * (a - b)));
        expect(via.length > 0 && ends.some(end => end === OFF || end === FAR)).toBe(false);
      });
    }),
    { numRuns: 500 },
  );
});
