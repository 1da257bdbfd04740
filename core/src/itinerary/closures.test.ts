import { expect, test } from 'vitest';
import { encodePolyline, KM_PER_DEGREE, measureLine, toLonLat } from '../geo/index.ts';
import { buildItinerary, legKey, previewClosure, wantedPairs } from './index.ts';
import { answersFor, makeStop, makeTrip, part, south } from './testing/trips.ts';

const trip = makeTrip({ vehicleType: 'car' });
const chile = { countryCode: 'CL' };
const stops = [makeStop('A', 0), makeStop('B', 300, chile), makeStop('C', 500, chile)];
const open = answersFor(trip, stops, [
  { parts: [part('AR', 100), part('CL', 200)] },
  { parts: [part('CL', 50), part('CL', 40, 60, true), part('CL', 110)] },
]);
const [overThePass] = open.values();

const aside = (km, eastKm) => ({ ...south(km), lon: south(km).lon + eastKm / KM_PER_DEGREE });
const closure = (id, point) => ({ id, updatedAt: 1, ...point });
const pass = closure('pass', south(100));
const nextPass = closure('next', aside(150, 300));

function roadThrough(point) {
  const line = [stops[0], point, stops[1]].map(toLonLat);
  const half = measureLine(line).lengthKm / 2;
  const parts = [part('AR', half), part('CL', half)];
  return { ...overThePass, distanceKm: 2 * half, polyline: encodePolyline(line), parts };
}

const missing = (answers, closures) =>
  wantedPairs(trip, stops, answers, closures).filter(pair => !answers.has(pair.key));
const answering = (answers, closures, answer) =>
  new Map([...answers, [missing(answers, closures)[0].key, answer]]);
const legsOf = (answers, closures, through = stops) =>
  buildItinerary(trip, through, answers, [], closures).legs;

test('a leg with no points or closures has the key that 1.0.0 stored it under', () => {
  const [from, to] = [
    { lat: -32.8895, lon: -68.8458 },
    { lat: -33.4569, lon: -70.6483 },
  ];
  expect(legKey(from, to, { ...trip, avoid: ['tolls', 'ferries'], via: [], closed: [] })).toBe(
    '-3288950,-6884580;-3345690,-7064830;car;ferries,tolls',
  );
});

test.each([
  ['the border itself', south(100), [1, 0]],
  ['a post beside the line', aside(101, 2), [1, 0]],
  ['the other carriageway', aside(200, 0.06), [1, 0]],
  ['the next street', aside(200, 0.3), [0, 0]],
  ['another line of the ferry', aside(370, 1.5), [0, 1]],
  ['another pass', aside(100, 10), [0, 0]],
])('closing %s asks only for the legs that it shuts', (_, point, shut) => {
  const closures = [closure('it', point)];
  expect(legsOf(open, closures).map(leg => leg.closedAt.length)).toEqual(shut);
  expect(missing(open, closures)).toHaveLength(shut[0] + shut[1]);
});

test('until it is answered, a shut leg keeps its road and is approximate', () => {
  expect(legsOf(open, [pass])).toMatchObject([
    { km: 300, onRoad: true, approximate: 'offline', closedAt: [pass], noWayRound: false },
    { approximate: null, closedAt: [] },
  ]);
});

test('a closure leaves alone what was driven before it, and keeps a detour that was driven', () => {
  const reached = [stops[0], { ...stops[1], reachedOn: '2027-02-01' }, stops[2]];
  const answers = answering(open, [pass], roadThrough(nextPass));
  const later = { ...pass, afterStopId: 'B' };
  expect(legsOf(answers, [later], reached)[0]).toMatchObject({ km: 300, closedAt: [] });
  expect(legsOf(answers, [pass], reached)[0].km).toBe(670);
  expect(legsOf(answers, [later], stops)[0].km).toBe(670);
});

test('the way round shows what it costs, and reopening needs no answer', () => {
  const answers = answering(open, [pass], roadThrough(nextPass));
  expect(legsOf(answers, [pass])[0]).toMatchObject({ km: 670, goesRound: [pass], closedAt: [] });
  const preview = previewClosure({ trip, stops, lodgings: [], closures: [] }, answers, pass);
  expect(preview).toMatchObject({ km: 370, days: 1, rerouted: [{ km: 670 }], stuck: [] });
  expect(wantedPairs(trip, stops, answers, [pass])).toHaveLength(answers.size);
  expect(legsOf(answers, [])[0]).toMatchObject({ km: 300, approximate: null });
});

test.each([
  ['leads away from the pass', 2000, true],
  ['may come back over it', -50, false],
])('its cost waits only for legs that it bears on: an unrouted one %s', (_, km, isKnown) => {
  const longer = [...stops, makeStop('D', km, { order: 9000 })];
  const previewWith = answers =>
    previewClosure({ trip, stops: longer, lodgings: [], closures: [] }, answers, pass);
  expect(previewWith(open).isKnown).toBe(false);
  expect(previewWith(answering(open, [pass], roadThrough(nextPass)))).toMatchObject({
    isKnown,
    km: 370,
  });
});

test('a closure that leaves no road keeps the last one, and says so', () => {
  const both = [pass, nextPass];
  const round = answering(open, both, roadThrough(nextPass));
  const answers = answering(round, both, { state: 'noRoad' });
  expect(missing(answers, both)).toEqual([]);
  expect(legsOf(answers, both)[0]).toMatchObject({
    km: 670,
    approximate: null,
    closedAt: [nextPass],
    noWayRound: true,
  });
});

test('a second phone that closed the same crossing changes nothing', () => {
  const answers = answering(open, [pass], roadThrough(nextPass));
  const twin = { ...closure('again', south(100.2)), updatedAt: 2 };
  expect(missing(answers, [twin, pass])).toEqual([]);
  expect(buildItinerary(trip, stops, answers, [], [twin, pass]).closures).toEqual([pass]);
});

test('with no signal, an edited leg borrows the way round and not the shorter, closed road', () => {
  const answers = answering(open, [pass], roadThrough(nextPass));
  const [leg] = legsOf(answers, [pass], [makeStop('A', 0.01), ...stops.slice(1)]);
  expect(leg).toMatchObject({ km: 670, approximate: 'offline', closedAt: [] });
});
