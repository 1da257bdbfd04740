import 'fake-indexeddb/auto';
import { copyFileSync } from 'node:fs';
import { needsUpdate, restOfUpdate, unsavedOf } from '@sulear/core/offline-maps';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { useLibrary } from '../../data/library';
import { watchNetwork } from '../../data/network';
import { useServerMap } from '../../data/server-map';
import { workspace } from '../../data/workspace';
import { config } from '../../platform/config';
import { mapPacks } from '../../platform/map-packs/map-packs';
import { useStyleUrl } from '../../platform/map-style';
import { device } from '../../testing/device';
import { forceQuit, planTrip, signInAfresh } from '../../testing/map-phone';
import { PLATFORMS, quietFor } from '../../testing/map-platforms';
import { ESTANCIAS, startTwoMaps } from '../../testing/two-maps';
import { eraseAccount } from '../account/session';
import { useSavedRoads } from '../saved-roads';
import { pauseUpdate, updateMaps } from './actions';
import { isMeasured, measure, securedBoxes } from './map-sizes';
import { savedPlaces } from './saved-places';
import { useMapRegions } from './store';

const SLOWLY = { timeout: 60_000 };
const RELEASE_FILE = new URL('../../../../test/fixtures/1.0.0/phone.sqlite', import.meta.url);
const [from, to] = ESTANCIAS;
let sample, newer, link, stop;

beforeAll(async () => {
  ({ sample, newer, link, stop } = await startTwoMaps());
  return watchNetwork();
});
afterAll(() => stop());

const isOffered = () => needsUpdate(useMapRegions.getState().regions, useServerMap.getState());
const reach = state =>
  expect.poll(() => useMapRegions.getState().update?.state, SLOWLY).toBe(state);
const kmOnPhone = async () =>
  (await useSavedRoads.getState().roads.route({ from, to, vehicle: 'car', avoid: [] })).distanceKm;
const cellBuilds = () => workspace().db.select('SELECT DISTINCT build FROM road_cells');

async function swapMap() {
  link.apiUrl = newer.url;
  device.returnToApp();
  await expect.poll(isOffered, SLOWLY).toBe(true);
}

describe.each(PLATFORMS)('through $name', ({ packs, files }) => {
  const tiles = async () => (await files()).filter(url => url.includes('/tiles/')).sort();
  /** The stored tiles that the map's style names. */
  const drawn = async () =>
    (await tiles()).filter(url => new URL(url).search === new URL(useStyleUrl.getState()).search);

  beforeEach(async () => {
    Object.assign(mapPacks, packs);
    link.apiUrl = sample.url;
    await signInAfresh(sample);
  });
  afterEach(async () => {
    link.reset();
    await eraseAccount(workspace().userId);
    expect(await files()).toEqual([]);
  });

  test('the old map draws through a pause, a failure and a force-quit, and then none of it is left', async () => {
    const trip = await planTrip(from, to);
    await trip.saveAll();
    const old = await drawn();
    expect(old).not.toEqual([]);
    expect([isOffered(), Math.round(await kmOnPhone())]).toEqual([false, expect.not.closeTo(70)]);
    await swapMap();

    async function updateUntil(kind) {
      link.reset();
      link.fault = { kind, afterTiles: 2 };
      await updateMaps();
      await expect.poll(() => link.faults, SLOWLY).toBeGreaterThan(0);
    }
    await updateUntil('hang');
    await pauseUpdate();
    await forceQuit();
    await reach('paused');
    expect(await drawn()).toEqual(old);

    await updateUntil(503);
    await quietFor(0, true);
    await expect
      .poll(() => quietFor(30).then(() => useMapRegions.getState().update.reason))
      .toBe('server');
    expect(await drawn()).toEqual(old);

    await updateUntil('hang');
    await forceQuit(link.reset);
    await reach(undefined);
    expect([isOffered(), Math.round(await kmOnPhone())]).toEqual([false, 70]);
    expect(await tiles()).toEqual(await drawn());
    expect((await tiles()).length).toBeGreaterThanOrEqual(old.length);
    expect((await tiles()).filter(url => old.includes(url))).toEqual([]);
    expect(await cellBuilds()).toEqual([{ build: useServerMap.getState().cellBuild }]);
  });

  test('the size of a download is asked for again once an update has renewed the cells', async () => {
    await (await planTrip(from)).saveAll();
    await swapMap();
    const boxes = unsavedOf((await planTrip(to)).maps.stretches);
    const question = () => ({ boxes, saved: securedBoxes(useMapRegions.getState().regions) });
    const before = await measure(question());

    await updateMaps();
    await reach(undefined);
    expect(isMeasured(question())).toBe(false);
    expect((await measure(question())).cellBytes).toBeLessThan(before.cellBytes);
    expect(isMeasured(question())).toBe(true);
  });

  test('a download before the update joins the map that is drawn', async () => {
    await (await planTrip(from)).saveAll();
    const old = await drawn();
    await swapMap();
    await (await planTrip(from, to)).saveAll();

    expect(await drawn()).toEqual(expect.arrayContaining(old));
    expect(await drawn()).toEqual(await tiles());
    expect([isOffered(), Math.round(await kmOnPhone())]).toEqual([true, 70]);
    expect(await cellBuilds()).toHaveLength(1);
  });
});

test("1.0.0's maps keep their places until an update of the size shown brings the roads", async () => {
  Object.assign(mapPacks, PLATFORMS[0].packs);
  link.apiUrl = sample.url;
  await signInAfresh(sample);
  const [{ file }] = await workspace().db.select('SELECT file FROM pragma_database_list');
  link.hangs = /^\/(sync|routes)/;
  await forceQuit(() => copyFileSync(RELEASE_FILE, file));
  await expect.poll(isOffered).toBe(true);
  const { regions } = useMapRegions.getState();
  const names = async () => (await savedPlaces()).index.places.map(({ name }) => name);
  const before = await names();
  expect([before.length > 0, useSavedRoads.getState().roads]).toEqual([true, null]);
  expect(useStyleUrl.getState()).toBe(`${config.apiUrl}/map/style.json`);

  const { bytes, cellBytes, styleBytes } = await measure(
    restOfUpdate(regions, useServerMap.getState()),
  );
  link.bytes = 0;
  await updateMaps();
  await reach(undefined);
  // The file comes without its packs, so the fonts are fetched too.
  expect(link.bytes / (bytes + cellBytes + styleBytes)).toBeCloseTo(1, 1);
  expect(isOffered()).toBe(false);
  expect(await names()).toEqual(expect.arrayContaining(before));
  expect(await workspace().db.select('SELECT id FROM map_places')).toEqual([]);
  const [first] = useLibrary.getState()[regions[0].tripId].stops;
  expect(await useSavedRoads.getState().roads.countryAt(first)).toBe(first.countryCode);
  link.reset();
  await eraseAccount(workspace().userId);
});
