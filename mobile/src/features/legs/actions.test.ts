import { localDay } from '@sulear/core/calendar';
import { wayTaken } from '@sulear/core/itinerary';
import { readRouteFile } from '@sulear/core/route-file';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startApi } from '../../../../test/support/api.ts';
import { startLink } from '../../../../test/support/link.ts';
import { useFeedback } from '../../components/ui/feedback';
import { closeWorkspace } from '../../data/workspace';
import { config } from '../../platform/config';
import { shareFile } from '../../platform/share-file';
import { forceQuit, planTrip, setPaid, signInAfresh, TOWNS, viewOf } from '../../testing/map-phone';
import { exportTrip } from '../import/export-trip';
import { takeWay } from '../leg-detail/actions';
import { addStop, reachStop, removeStop, skipStop, updateStop } from '../stops/actions';
import { createTrip, updateTrip } from '../trips/actions';
import { chooseWay, closeCrossing, reopenCrossing, setLegAvoid } from './actions';
import { fetchLegs, fetchShorterKm } from './api';
import { keepLegs } from './job';
import { useLegs } from './store';
import { loadWays, waysPair } from './ways';

vi.mock('./api', { spy: true });
vi.mock('../../platform/share-file', () => ({ shareFile: vi.fn(), forgetSharedFiles: vi.fn() }));

const cafayate = { name: 'Cafayate', lat: -26.073, lon: -65.976, countryCode: 'AR' };
const salta = { name: 'Salta', lat: -24.7859, lon: -65.4117, countryCode: 'AR' };
const cobres = { name: 'San Antonio', lat: -24.2177, lon: -66.3187, countryCode: 'AR' };
const sanPedro = { name: 'San Pedro', lat: -22.9087, lon: -68.1997, countryCode: 'CL' };
let api, link, trip;

beforeAll(async () => {
  api = await startApi();
  link = await startLink(Number(new URL(config.apiUrl).port), api.url);
});
afterAll(() => Promise.all([link.close(), api.stop()]));
beforeEach(async () => {
  link.reset();
  await signInAfresh(api);
  trip = await planTrip(cafayate, salta, sanPedro);
  asked();
});
afterEach(closeWorkspace);

const legs = () => trip.view.itinerary.legs;
const last = () => legs().at(-1);
const border = () => last().course.marks.find(mark => mark.kind === 'border');
const undo = () => useFeedback.getState().toast.action.run();
const waysOf = leg => loadWays(trip.view.content, leg);
const close = () => closeCrossing(trip.id, { ...border(), type: 'border' });

/** How many legs the server was asked for since the last call. */
function asked() {
  const count = vi.mocked(fetchLegs).mock.calls.flatMap(([pairs]) => pairs).length;
  vi.mocked(fetchLegs).mockClear();
  return count;
}

async function chooseSico() {
  const ways = await waysOf(last());
  await chooseWay(
    last(),
    ways.find(way => way.label.name.includes('Sico')),
  );
  return ways;
}

test('a chosen way shows at once, and can be changed the next day with no signal', async () => {
  const ways = await chooseSico();
  expect([border().name, last().approximate]).toEqual([expect.stringMatching('Sico'), null]);
  await forceQuit(() => (link.cut = true));
  expect(await waysOf(last())).toEqual(ways);
  expect(ways[wayTaken(last().course, ways)].label.name).toMatch('Sico');
  await chooseWay(last(), ways[0]);
  expect([border().name, last().approximate]).toEqual([expect.stringMatching('Jama'), null]);
  expect(asked()).toBe(0);
});

test('Undo takes a chosen way back, but not a choice made since', async () => {
  const sico = (await waysOf(last())).find(way => way.label.name.includes('Sico'));
  await takeWay(last(), sico, 'Sico');
  await undo();
  expect(border().name).toMatch('Jama');

  await takeWay(last(), sico, 'Sico');
  await setLegAvoid(last(), ['tolls']);
  await undo();
  expect(last().avoid).toEqual(['tolls']);
});

test('a way holds through a stop added on it, its deletion, and a change of what the trip avoids', async () => {
  await chooseSico();
  const { km } = last();
  await addStop(trip.id, cobres, 2);
  await trip.routed();
  expect(border().name).toMatch('Sico');
  expect(Math.abs(legs()[1].km + legs()[2].km - km)).toBeLessThan(3);

  await setLegAvoid(legs()[1], ['tolls']);
  expect(legs().map(leg => leg.avoid)).toEqual([[], ['tolls'], []]);
  await removeStop(trip.view.content.stops[2], 'deleted');
  await updateTrip(trip.id, { avoid: ['unpaved'] });
  await trip.routed();
  expect(last().km).toBe(km);
  await undo();
  expect(legs().map(leg => leg.avoid)).toEqual([['unpaved'], ['tolls'], []]);
});

test.each([
  ['moved far', stops => updateStop(stops[2], TOWNS.mendoza)],
  ['reordered', stops => updateStop(stops[2], { index: 0 })],
  ['added far off', () => addStop(trip.id, TOWNS.mendoza, 2)],
])('a way lapses when a stop is %s, and Undo brings it back', async (_, edit) => {
  await chooseSico();
  const before = legs().map(leg => leg.key);
  await edit(trip.view.content.stops);
  expect(legs().flatMap(leg => leg.way?.via ?? [])).toEqual([]);
  await undo();
  expect(legs().map(leg => leg.key)).toEqual(before);
});

test('Undo has the old road although the signal has gone, and the next launch drops the spare ones', async () => {
  const { km } = last();
  await removeStop(trip.view.content.stops[1], 'deleted');
  await trip.routed();
  link.cut = true;
  await undo();
  expect(last()).toMatchObject({ km, approximate: null });
  await forceQuit();
  await expect
    .poll(() => new Set(useLegs.getState().keys()))
    .toEqual(new Set(legs().map(leg => leg.key)));
});

test('a skipped stop keeps its roads over a launch, and is put back with no signal', async () => {
  const before = legs().map(leg => leg.key);
  await addStop(trip.id, cobres);
  await trip.routed();
  await removeStop(trip.view.content.stops[3], 'deleted');
  await skipStop(trip.view.content.stops[1], true, 'skipped');
  await trip.routed();
  await forceQuit(() => (link.cut = true));
  await expect
    .poll(() => new Set(useLegs.getState().keys()))
    .toEqual(new Set([...before, last().key]));
  await skipStop(trip.view.content.stops[1], false, 'put back');
  expect(legs().map(leg => leg.approximate)).toEqual([null, null]);
});

test('a phone that never had the roads of a stop skipped on the way asks for them', async () => {
  const before = legs().map(leg => leg.key);
  await updateTrip(trip.id, { startDate: '2020-01-01' });
  await skipStop(trip.view.content.stops[1], true, 'skipped');
  await trip.routed();
  await keepLegs([], before);
  await forceQuit();
  await expect.poll(() => before.filter(key => useLegs.getState().has(key))).toEqual(before);
});

test('other ways keep off a pass that was closed on the road, with a skipped stop behind', async () => {
  await skipStop(trip.view.content.stops[0], true, 'skipped');
  await reachStop(trip.view.content.stops[1], localDay(), 'reached');
  const { lat, lon } = await close();
  expect(waysPair(trip.view.content, last()).closed).toEqual([{ lat, lon }]);
});

test('closing asks for the one leg, waits for a signal, and is reopened with none', async () => {
  link.cut = true;
  const closure = await close();
  expect((await close()).id).toBe(closure.id);
  expect(last()).toMatchObject({ approximate: 'offline', onRoad: true, closedAt: [closure] });
  await forceQuit(() => [link.reset(), asked()]);
  await trip.routed();
  expect(border().name).not.toMatch('Jama');
  expect(asked()).toBe(1);
  link.cut = true;
  await reopenCrossing(closure);
  expect([border().name, last().approximate]).toEqual([expect.stringMatching('Jama'), null]);
});

test('a leg remembers a much shorter way, until one is chosen', async () => {
  vi.mocked(fetchShorterKm).mockImplementation(async pairs => pairs.map(() => 250));
  trip = await planTrip(TOWNS.mendoza, TOWNS.santiago);
  await expect.poll(() => last().shorterKm).toBe(250);
  await forceQuit(() => vi.mocked(fetchShorterKm).mockReset());
  expect(last().shorterKm).toBe(250);
  await chooseWay(last(), (await waysOf(last()))[0]);
  expect(last().shorterKm).toBeNull();
});

test.each([
  ['a chosen way', chooseSico],
  ['a closure', close],
])('an exported trip comes back with %s', async (_, change) => {
  await change();
  await trip.routed();
  await exportTrip(trip.view.content, trip.view.itinerary);
  const { text } = vi.mocked(shareFile).mock.lastCall[0];
  expect(text).toContain('ShapingPoint');
  const { route } = await readRouteFile(new TextEncoder().encode(text));
  setPaid(true);
  const { id } = await createTrip({ ...route, trip: { name: 'Again', vehicleType: 'car' } });
  expect(viewOf(id).itinerary.legs.map(leg => leg.key)).toEqual(legs().map(leg => leg.key));
});
