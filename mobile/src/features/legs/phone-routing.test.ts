import { crossingsOf } from '@sulear/core/itinerary';
import { cellAt, SavedRoads } from '@sulear/core/routing';
import { QueryObserver } from '@tanstack/react-query';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { startApi } from '../../../../test/support/api.ts';
import { startLink } from '../../../../test/support/link.ts';
import { editRecords } from '../../data/library';
import { queryClient } from '../../data/server-data';
import { closeWorkspace, workspace } from '../../data/workspace';
import { config } from '../../platform/config';
import { device } from '../../testing/device';
import { forceQuit, planTrip, signInAfresh, TOWNS } from '../../testing/map-phone';
import { pauseMaps } from '../offline-maps/actions';
import { readScenery, sightOf } from '../offline-maps/saved-scenery';
import { placeAtQuery } from '../places/nearby';
import { findRoadBack } from '../position/road-back';
import { useSavedRoads } from '../saved-roads';
import { addStop } from '../stops/actions';
import { closeCrossing, setLegAvoid } from './actions';
import { keepLegs } from './job';
import { useLegs } from './store';

const { mendoza, santiago, valparaiso } = TOWNS;
const SAN_JUAN = { name: 'San Juan', lat: -31.5375, lon: -68.5364, countryCode: 'AR' };
const SALTA = { name: 'Salta', lat: -24.7859, lon: -65.4117, countryCode: 'AR' };
const PUENTE_DEL_INCA = { lat: -32.8247, lon: -69.9108 };
let api, link, trip;

beforeAll(async () => {
  api = await startApi({ env: { PUBLIC_URL: config.apiUrl } });
  link = await startLink(Number(new URL(config.apiUrl).port), api.url);
});
beforeEach(async () => {
  await signInAfresh(api);
  trip = await planTrip(mendoza, santiago);
  await trip.saveAll();
});
afterEach(() => {
  link.reset();
  return closeWorkspace();
});
afterAll(() => Promise.all([link.close(), api.stop()]));

const lastLeg = () => trip.view.itinerary.legs.at(-1);
const becomes = approximate => expect.poll(() => lastLeg().approximate).toBe(approximate);

function signalReturns() {
  link.reset();
  device.returnToApp();
}

function watchRouting() {
  const route = vi.spyOn(SavedRoads.prototype, 'route');
  onTestFinished(() => route.mockRestore());
  return route;
}

test.each([
  ['no signal', { cut: true }],
  ['a signal that hangs', { hangs: /./ }],
])(
  'with %s a closed pass is gone round, over a restart, until the server answers',
  async (_, fault) => {
    const { km, minutes } = lastLeg();
    const { lat, lon, name } = crossingsOf(trip.view.itinerary)[0].mark;
    Object.assign(link, fault);
    await closeCrossing(trip.id, { lat, lon, name, type: 'border' });
    await becomes('savedRoads');
    await forceQuit();

    const detour = lastLeg();
    const passes = () => crossingsOf(trip.view.itinerary).map(({ mark }) => mark.name);
    const onPhone = passes();
    expect(detour).toMatchObject({
      approximate: 'savedRoads',
      closedAt: [],
      goesRound: [{ name }],
    });
    expect(onPhone).toEqual([expect.not.stringContaining(name)]);
    expect([detour.km > km + 200, detour.minutes > minutes]).toEqual([true, true]);
    expect(detour.course.fuelAtKm).not.toEqual([]);
    expect(detour.facts.highest.metres).toBeGreaterThan(1000);

    signalReturns();
    await becomes(null);
    expect(passes()).toEqual(onPhone);
    expect(detour.km / lastLeg().km).toBeCloseTo(1, 1);
  },
);

test('a new leg and an avoided road are routed, and one beyond the saved roads is a straight line', async () => {
  const route = watchRouting();
  link.cut = true;
  await setLegAvoid(lastLeg(), ['tolls']);
  await becomes('savedRoads');
  await addStop(trip.id, SAN_JUAN);
  await becomes('savedRoads');
  expect(lastLeg().parts.map(part => part.countryCode)).toEqual(['CL', 'AR']);

  await addStop(trip.id, SALTA);
  await expect.poll(() => route.mock.settledResults.at(-1).value).toEqual({ state: 'outside' });
  expect(lastLeg()).toMatchObject({ approximate: 'offline', onRoad: false });
});

test("routing stops when its stop is deleted, and a late answer leaves the server's in place", async () => {
  const route = watchRouting().mockImplementationOnce(
    (_, signal) => new Promise(resolve => (signal.onabort = () => resolve({ state: 'cancelled' }))),
  );
  link.cut = true;
  await addStop(trip.id, valparaiso);
  await expect.poll(() => route.mock.calls).toHaveLength(1);
  await editRecords(edit => edit.remove(trip.view.content.stops.at(-1).id));
  expect(route.mock.calls[0][1].aborted).toBe(true);

  const { key } = lastLeg();
  await keepLegs([[key, { ...useLegs.getState().get(key), fromSavedRoads: true }]]);
  expect(lastLeg().approximate).toBeNull();
});

test('a damaged cell gives no road, and is fetched again after a restart', async () => {
  const route = watchRouting();
  const cell = cellAt([PUENTE_DEL_INCA.lon, PUENTE_DEL_INCA.lat]);
  await workspace().db.write([
    ['UPDATE road_cells SET bytes = substr(bytes, 1, 200) WHERE cell = ?', [cell]],
  ]);
  link.cut = true;
  await addStop(trip.id, SAN_JUAN);
  for (const calls of [1, 2]) {
    await expect
      .poll(() => route.mock.settledResults[calls - 1]?.value)
      .toEqual({ state: 'damaged' });
    await forceQuit();
  }

  signalReturns();
  link.hangs = /^\/routes/;
  await becomes('savedRoads');
  expect([...new Set(link.cells)]).toEqual([expect.stringMatching(`/${cell}$`)]);
});

test('cells that come cut off are asked for again, and none is used until its region has all', async () => {
  const north = await planTrip(SALTA);
  const { cells } = useSavedRoads.getState();
  link.reset();
  link.hangs = new RegExp(`/${cellAt([SALTA.lon, SALTA.lat])}$`);
  await north.download();
  await expect.poll(() => link.cells.length).toBeGreaterThan(30);
  await pauseMaps(north.view);
  expect(useSavedRoads.getState().cells).toBe(cells);

  link.reset();
  link.halvesCells = 2;
  await north.saveAll();
  expect(link.halvesCells).toBe(0);
  expect(await useSavedRoads.getState().roads.countryAt(SALTA)).toBe('AR');
});

test('a point has its country from the saved borders, and only a pick outlasts the server', async () => {
  link.hangs = /./;
  const card = new QueryObserver(queryClient, placeAtQuery(PUENTE_DEL_INCA));
  onTestFinished(card.subscribe(() => {}));
  await expect.poll(() => card.getCurrentResult().data?.savedCountry).toBe('AR');

  for (const isCountryGuessed of [true, false]) {
    await addStop(trip.id, {
      ...PUENTE_DEL_INCA,
      name: 'Inca',
      countryCode: 'CL',
      isCountryGuessed,
    });
  }
  signalReturns();
  await expect
    .poll(() => trip.view.content.stops.slice(2).map(stop => stop.countryCode))
    .toEqual(['AR', 'CL']);
});

test('off the route, the saved roads give the way to the next stop and are drawn', async () => {
  const { km } = (await planTrip(SAN_JUAN, santiago)).view.itinerary.totals;
  link.cut = true;
  expect((await findRoadBack(trip.view, SAN_JUAN)).stopKm / km).toBeCloseTo(1, 1);

  const sight = sightOf({ zoom: 9.5, bounds: [-69, -33, -68.2, -31.2] });
  const { roads, towns } = await readScenery(sight, true);
  const names = towns.map(({ name }) => name);
  expect([roads.length > 0, names.includes('San Juan'), names.includes('Mendoza')]).toEqual([
    true,
    true,
    false,
  ]);
});
