import { sumBy } from 'es-toolkit/math/sumBy';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { legAnswerSchema } from '../../contract/index.ts';
import { decodePolyline } from '../../geo/index.ts';
import { cellAt } from '../cells/grid.ts';
import { cellFault, sealCell } from '../cells/sections.ts';
import {
  cellsOf,
  NEIGHBOURS,
  phoneWith,
  pinAt,
  positionOf,
  road,
  SIDE,
} from '../testing/lattice.ts';
import { Weights } from './weights.ts';

const EVERY_ROAD = NEIGHBOURS.map(([from, to]) => road(from, to));
const LAST = SIDE * SIDE - 1;

const anyKind = fc.record({
  access: fc.constantFrom(15, 15, 15, 5, 10, 3, 12),
  kmPerHour: fc.integer({ min: 20, max: 130 }),
  roughness: fc.constantFrom(0, 0.5),
  rank: fc.nat(1),
  winding: fc.integer({ min: 102, max: 200 }).map(percent => percent / 100),
});
const anyRoads = fc
  .tuple(...NEIGHBOURS.map(() => fc.option(anyKind)))
  .map(kinds => kinds.flatMap((kind, index) => (kind ? road(...NEIGHBOURS[index], kind) : [])));

function junctionsOf({ polyline }) {
  return decodePolyline(polyline)
    .map(([lon, lat]) => [(lon + 65.75) * 2, (lat + 33.75) * 2])
    .filter(steps => steps.every(Number.isInteger))
    .map(([east, north]) => north * SIDE + east)
    .filter((at, index, all) => at !== all[index - 1]);
}

const between = (from, to, share) => ({
  lat: pinAt(from).lat + (pinAt(to).lat - pinAt(from).lat) * share,
  lon: pinAt(from).lon + (pinAt(to).lon - pinAt(from).lon) * share,
});

function dijkstra(arcs, start) {
  const best = Array(LAST + 1).fill(Infinity);
  best[start] = 0;
  for (const left = new Set(best.keys()); left.size > 0;) {
    const [at] = [...left].sort((a, b) => best[a] - best[b] || 0);
    left.delete(at);
    for (const { to, weight } of arcs.filter(arc => arc.from === at)) {
      best[to] = Math.min(best[to], best[at] + weight);
    }
  }
  return best;
}

it("finds Dijkstra's road, and never against a one-way or a ban, in any amount of memory", () =>
  fc.assert(
    fc.asyncProperty(
      anyRoads,
      fc.uniqueArray(fc.nat(LAST), { minLength: 2, maxLength: 2 }),
      fc.constantFrom('car', 'motorcycle'),
      fc.constantFrom(undefined, 1),
      async (roads, [start, goal], vehicle, cacheBytes) => {
        const bit = vehicle === 'car' ? 1 : 4;
        const arcs = roads.flatMap(({ from, to, kind, metres }) => {
          const weight = new Weights({ vehicle, avoid: [] }).ofRoad(kind, metres, 0);
          return [
            ...(kind.access & bit ? [{ from, to, weight, metres }] : []),
            ...(kind.access & (bit * 2) ? [{ from: to, to: from, weight, metres }] : []),
          ];
        });
        const least = dijkstra(arcs, start)[goal];
        const leg = await phoneWith(cellsOf(roads), cacheBytes).route(start, goal, { vehicle });
        expect(legAnswerSchema.parse(leg).state).toBe(least < Infinity ? 'ok' : 'noRoad');
        if (leg.state === 'ok') {
          const passed = junctionsOf(leg);
          const driven = passed
            .slice(1)
            .map((to, index) => arcs.find(arc => arc.from === passed[index] && arc.to === to));
          expect(driven).not.toContain(undefined);
          expect(sumBy(driven, arc => arc.weight) / least).toBeCloseTo(1, 3);
          expect(sumBy(driven, arc => arc.metres / 1000) / leg.distanceKm).toBeCloseTo(1, 3);
        }
      },
    ),
    { numRuns: 40 },
  ));

it('gives no road from a cell that is changed, cut off, misplaced or of another build', async () => {
  const cells = cellsOf(EVERY_ROAD);
  const cell = cellAt(positionOf(14));
  const whole = cells.get(cell);
  const place = fc.nat(whole.length - 1);
  const wrong = fc.oneof(
    place.map(length => whole.slice(0, length)),
    fc.tuple(place, fc.nat(7)).map(([at, bit]) => whole.with(at, whole[at] ^ (1 << bit))),
    fc.constantFrom(cells.get(cell + 1), cellsOf(EVERY_ROAD, 'two').get(cell)),
  );
  await fc.assert(
    fc.asyncProperty(wrong, async bytes => {
      const phone = phoneWith(new Map(cells).set(cell, bytes));
      expect(await phone.route(12, 17)).toEqual({ state: 'damaged' });
      expect(phone.damaged).toEqual([cell]);
      expect(await phone.roads.linesIn(cell)).toEqual([]);
    }),
  );
  expect(await cellFault(whole, 'one', cell)).toBeNull();
  expect(await cellFault(sealCell(whole.with(4, 2), 'one', cell), 'one', cell)).toBe('newer');
});

it('tells a lack of cells from a lack of roads, and uses a cell as soon as it is saved', async () => {
  const all = cellsOf([0, 1, 2, 3, 4, 30].map(at => road(at, at + 1)));
  const cells = new Map(all);
  const phone = phoneWith(cells);
  const gap = cellAt(positionOf(2));
  cells.delete(gap);
  expect((await phone.route(0, 2)).state).toBe('outside');
  expect((await phone.route(0, 5)).state).toBe('outside');
  cells.set(gap, all.get(gap));
  expect((await phone.route(0, 5)).state).toBe('ok');
  expect((await phone.route(0, 30)).state).toBe('noRoad');
});

it('reads only the cells that it gets to, and no more once it is cancelled', async () => {
  const cells = cellsOf(EVERY_ROAD);
  const near = phoneWith(cells);
  await near.route(0, 1);
  expect(near.read).not.toContain(cellAt(positionOf(LAST)));

  const far = phoneWith(cells);
  const signal = {
    get aborted() {
      return far.read.length >= 3;
    },
  };
  expect(await far.route(0, LAST, {}, signal)).toEqual({ state: 'cancelled' });
  expect(far.read).toHaveLength(3);
});

it('drives part of an edge, and round the block when that is a one-way', async () => {
  const block = [road(0, 1, { access: 5 }), road(1, 7), road(6, 7), road(0, 6)];
  const { route } = phoneWith(cellsOf(block));
  const [first, second] = [between(0, 1, 0.2), between(0, 1, 0.7)];
  const onward = await route(0, 0, { from: first, to: second });
  expect(onward.distanceKm).toBeCloseTo(block[0].metres / 2000, 1);
  const back = await route(0, 0, { from: between(0, 1, 0.3), to: first });
  expect(junctionsOf(back)).toEqual([1, 7, 6, 0]);
  expect(Math.max(...back.heights.map(([, metres]) => metres))).toBe(700);
  expect(await route(0, 0)).toMatchObject({ distanceKm: 0, parts: [{ countryCode: 'AR' }] });
});

it.each([
  ['tolls', { toll: true }],
  ['unpaved', { surface: 'unpaved', roughness: 0.1 }],
  ['ferries', { surface: 'ferry' }],
])('goes round %s when asked to, unless there is no other road', async (thing, kind) => {
  const direct = [road(0, 1), road(1, 2, kind), road(2, 3)];
  const { route } = phoneWith(cellsOf([...direct, road(1, 7), road(7, 8), road(2, 8)]));
  expect(junctionsOf(await route(0, 3))).toEqual([0, 1, 2, 3]);
  expect(junctionsOf(await route(0, 3, { avoid: [thing] }))).toEqual([0, 1, 7, 8, 2, 3]);
  const only = await phoneWith(cellsOf(direct)).route(0, 3, { avoid: [thing] });
  expect(junctionsOf(only)).toEqual([0, 1, 2, 3]);
});

it('keeps to its points and off a closed spot, and still reaches a stop beside that', async () => {
  const { route } = phoneWith(cellsOf(EVERY_ROAD));
  expect(junctionsOf(await route(0, 1, { via: [between(6, 7, 0.7)] }))).toEqual([0, 6, 7, 1]);
  const closed = [between(0, 1, 0.3)];
  expect(junctionsOf(await route(0, 1, { closed }))).toEqual([0, 6, 7, 1]);
  expect(junctionsOf(await route(1, 0, { closed, to: between(0, 1, 0.2) }))).toEqual([1, 7, 6, 0]);
  closed.push(between(0, 6, 0.3));
  expect((await route(0, 1, { closed })).state).toBe('noRoad');
});

it('draws edges that follow each other as one line', async () => {
  const { roads } = phoneWith(cellsOf([road(0, 1, { ref: 'RN7' }), road(1, 7, { ref: 'RN7' })]));
  const [drawn, ...others] = await roads.linesIn(cellAt(positionOf(0)));
  expect(others).toEqual([]);
  expect(drawn).toMatchObject({ rank: 0, surface: 'paved', ref: 'RN7' });
  expect(drawn.line.filter((_, index) => index % 2 === 0)).toEqual([0, 1, 7].map(positionOf));
});
