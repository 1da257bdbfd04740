import 'fake-indexeddb/auto';
import { distinctTiles, eachTile } from '@sulear/core/geo';
import { boxesOf, unsavedOf } from '@sulear/core/offline-maps';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startApi } from '../../../../test/support/api.ts';
import { startLink } from '../../../../test/support/link.ts';
import { eraseTrip, expenseRecord, sync } from '../../../../test/support/sync-records.ts';
import { answerQuestion, useFeedback } from '../../components/ui/feedback';
import { editRecords } from '../../data/library';
import { watchNetwork } from '../../data/network';
import { workspace } from '../../data/workspace';
import { config } from '../../platform/config';
import { freeSpace } from '../../platform/free-space';
import { mapPacks } from '../../platform/map-packs/map-packs';
import { device } from '../../testing/device';
import { forceQuit, planTrip, setPaid, signInAfresh, TOWNS } from '../../testing/map-phone';
import { PLATFORMS, quietFor } from '../../testing/map-platforms';
import { eraseAccount, signIn, signOut } from '../account/session';
import { addStop } from '../stops/actions';
import { leavePaywall } from '../subscription/actions';
import { useSubscription } from '../subscription/store';
import { eraseTripNow } from '../sync/actions';
import { syncNow } from '../sync/job';
import { deleteTrip, restoreTrip, updateTrip } from '../trips/actions';
import { deleteRegion, pauseMaps } from './actions';
import { bytesToFetch, measure } from './map-sizes';
import { savedPlaces, searchSavedPlaces } from './saved-places';
import { useMapRegions } from './store';

const { mendoza, santiago, uspallata, valparaiso } = TOWNS;
const TILE = /\/map\/tiles\/[^?]+/;
const SAVED = ['queued', 'downloading', 'ready'];
const indexPages = () => workspace().db.select('SELECT page FROM place_index');
let api, link, trip, email;

beforeAll(async () => {
  api = await startApi({ env: { PUBLIC_URL: config.apiUrl } });
  link = await startLink(Number(new URL(config.apiUrl).port), api.url);
  return watchNetwork();
});
afterAll(() => Promise.all([link.close(), api.stop()]));

describe.each(PLATFORMS)('through $name', ({ packs, files }) => {
  const storedTiles = async () => (await files()).flatMap(url => url.match(TILE) ?? []).sort();

  async function expectToHoldJust(regions) {
    const { maxZoom } = await measure({ boxes: [] });
    const tiles = [
      ...eachTile(distinctTiles(boxesOf(regions)).filter(({ zoom }) => zoom <= maxZoom)),
    ];
    await expect
      .poll(storedTiles)
      .toEqual(tiles.map(({ z, x, y }) => `/map/tiles/${z}/${x}/${y}.pbf`).sort());
  }

  /** Starts a download that meets a fault once it has stored some tiles, and gives those. */
  async function downloadUntil(kind, stretch?) {
    link.fault = { kind, afterTiles: 5 };
    await trip.download(stretch);
    await expect.poll(storedTiles, { timeout: 60_000 }).toHaveLength(5);
    await expect.poll(() => link.faults).toBeGreaterThan(0);
    return storedTiles();
  }

  async function expectOnlyTheRestFetched(had) {
    await expectToHoldJust(trip.maps.regions);
    expect([...had, ...link.tiles].sort()).toEqual(await storedTiles());
  }

  beforeEach(async () => {
    Object.assign(mapPacks, packs);
    ({ email } = await signInAfresh(api));
    trip = await planTrip(mendoza, santiago);
  });

  afterEach(async () => {
    link.reset();
    device.setNetwork('wifi');
    freeSpace.mockResolvedValue(64e9);
    await eraseAccount(workspace().userId);
    expect(await files(), 'what a deleted account leaves').toEqual([]);
  });

  test('a download fetches each tile once, and within 10% of the size shown', async () => {
    const shown = bytesToFetch(await measure({ boxes: unsavedOf(trip.maps.stretches) }), []);
    link.reset();
    await trip.saveAll();

    expect(Math.abs(link.bytes / shown - 1)).toBeLessThan(0.1);
    expect(trip.states).toEqual({ AR: SAVED, CL: SAVED });
    await expectOnlyTheRestFetched([]);
    expect(link.cells, 'shared by the two regions').toEqual([...new Set(link.cells)]);
    expect((await files()).join()).toMatch(
      /(?=.*style\.json)(?=.*sprite@2x\.png)(?=.*Bold\/0-255)/,
    );
    await expect.poll(indexPages, { timeout: 60_000 }).not.toEqual([]);
    link.cut = true;
    await forceQuit();
    expect(trip.statuses()).toEqual(['ready', 'ready']);
    expect((await searchSavedPlaces('uspalata'))[0]).toMatchObject({
      name: 'Uspallata',
      countryCode: 'AR',
    });
  });

  test('trips kept from a lost account keep their maps, which are then the new one’s', async () => {
    await trip.saveAll();
    const { userId } = workspace();
    await signOut();
    await api.sql('DELETE FROM users WHERE id = $1', [userId]);
    const entering = signIn(email, await api.requestCode(email), new AbortController().signal);
    await expect.poll(() => useFeedback.getState().question).not.toBeNull();
    link.cut = true;
    answerQuestion(false);
    await entering;
    await forceQuit();

    expect(trip.statuses()).toEqual(['ready', 'ready']);
    expect(await searchSavedPlaces('uspalata')).not.toEqual([]);
    link.reset();
    await expectToHoldJust(trip.maps.regions);
  });

  test('a busy server delays a download, and does not fail it', async () => {
    link.busyFor = 2;
    await trip.saveAll();
    expect(link.busyFor).toBe(0);
    expect(trip.states).toEqual({ AR: SAVED, CL: SAVED });
  });

  test('a pause keeps what it has, also over a restart, and goes on from there', async () => {
    const had = await downloadUntil('hang');
    await pauseMaps(trip.view);
    await forceQuit(link.reset);
    expect(trip.statuses()).toEqual(['paused', 'paused']);

    await trip.saveAll();
    expect(trip.states).toEqual({
      AR: ['queued', 'downloading', 'paused', ...SAVED],
      CL: ['queued', 'paused', ...SAVED],
    });
    await expectOnlyTheRestFetched(had);
  });

  test('after a force-quit it goes on by itself', async () => {
    const had = await downloadUntil('hang');
    await forceQuit(link.reset);
    await trip.reach('ready', 'ready');

    expect(trip.states).toEqual({ AR: ['queued', 'downloading', ...SAVED], CL: SAVED });
    await expectOnlyTheRestFetched(had);
  });

  test('a lost network fails the region under way until Retry, and the next one waits', async () => {
    const had = await downloadUntil('hang');
    link.cut = true;
    device.setNetwork('none');
    await trip.reach('failed', 'queued');
    await expect(trip.download()).rejects.toThrow('offline');

    link.reset();
    device.setNetwork('wifi');
    await trip.reach('failed', 'ready');
    await forceQuit();
    await trip.saveAll();
    expect(trip.states).toEqual({
      AR: ['queued', 'downloading', 'failed: network', ...SAVED],
      CL: SAVED,
    });
    await expectOnlyTheRestFetched(had);
  });

  test.each([
    { fault: 'hang', free: 64e9, reason: 'stalled' },
    { fault: 503, free: 64e9, reason: 'server' },
    { fault: 404, free: 64e9, reason: 'server' },
    { fault: 'hang', free: 0, reason: 'diskFull' },
  ])(
    '30 s of $fault fail it as $reason, and Retry fetches the rest',
    async ({ fault, free, reason }) => {
      const had = await downloadUntil(fault, 0);
      freeSpace.mockResolvedValue(free);
      await quietFor(29, fault !== 'hang');
      await measure({ boxes: [] });
      expect(trip.statuses()).toEqual(['downloading', 'none']);
      await quietFor(30);
      await trip.reach('failed', 'none');

      link.reset();
      freeSpace.mockResolvedValue(64e9);
      await trip.download(0);
      await trip.reach('ready', 'none');
      expect(trip.states).toEqual({ AR: ['queued', 'downloading', `failed: ${reason}`, ...SAVED] });
      await expectOnlyTheRestFetched(had);
    },
  );

  test('a retry after a stall waits longer, in case the link is only slow', async () => {
    await downloadUntil('hang', 0);
    await quietFor(30);
    await trip.reach('failed', 'none');
    link.faults = 0;
    await trip.download(0);
    await expect.poll(() => link.faults).toBeGreaterThan(0);
    await trip.reach('downloading', 'none');

    await quietFor(299);
    await measure({ boxes: [] });
    expect(trip.statuses()).toEqual(['downloading', 'none']);
    await quietFor(300);
    await trip.reach('failed', 'none');
  });

  test('a changed route keeps its maps, fetches the new part, and offers up the old', async () => {
    await trip.saveAll();
    const had = await storedTiles();
    await addStop(trip.id, valparaiso);
    await trip.routed();
    expect(trip.statuses()).toEqual(['ready', 'outdated']);

    link.reset();
    await trip.saveAll();
    expect(trip.states).toEqual({ AR: SAVED, CL: [...SAVED, ...SAVED] });
    expect(link.tiles).not.toEqual([]);
    await expectOnlyTheRestFetched(had);

    await editRecords(edit =>
      trip.view.content.stops.slice(1).forEach(({ id }) => edit.remove(id)),
    );
    await addStop(trip.id, uspallata);
    await trip.routed();
    const chile = trip.maps.offRoute.find(({ countryCode }) => countryCode === 'CL');
    await expectOnlyTheRestFetched(had);
    await deleteRegion(trip.view, chile);
    expect(trip.maps.regions.map(({ countryCode }) => countryCode)).not.toContain('CL');
    await expectToHoldJust(trip.maps.regions);
  });

  test('deleting a region or erasing a trip frees its space, but no tile that another uses', async () => {
    await trip.saveAll();
    const other = await planTrip(mendoza, uspallata);
    await other.saveAll();

    await deleteRegion(trip.view, trip.maps.stretches[0].region);
    expect([trip.statuses(), other.statuses()]).toEqual([['none', 'ready'], ['ready']]);
    await expectToHoldJust([...trip.maps.regions, ...other.maps.regions]);

    await deleteTrip(trip.id);
    await eraseTripNow(workspace().book.deletedTrips[trip.id]);
    await expectToHoldJust(other.maps.regions);
    expect((await savedPlaces()).index.places).not.toEqual([]);

    await syncNow();
    await eraseTrip(await api.signIn(email), other.id);
    await syncNow();
    await expect.poll(files).toEqual([]);
    expect(await workspace().db.select('SELECT cell FROM road_cells')).toEqual([]);
    expect(await indexPages()).toEqual([]);
  });

  test('a trip deleted in mid-download pauses, and leaves nothing once erased', async () => {
    await downloadUntil('hang');
    await deleteTrip(trip.id);
    await eraseTripNow(workspace().book.deletedTrips[trip.id]);
    await expect.poll(files).toEqual([]);
    expect(trip.states).toEqual({
      AR: ['queued', 'downloading', 'paused'],
      CL: ['queued', 'paused'],
    });
  });

  test('a restored trip keeps its maps, and so does the copy of an erased one', async () => {
    const other = await api.signIn(email);
    await trip.saveAll();
    await deleteTrip(trip.id);
    await syncNow();
    await sync(other, [expenseRecord({ tripId: trip.id })]);
    expect(
      await eraseTripNow(workspace().book.deletedTrips[trip.id]),
      'Delete now stops at work that it finds',
    ).toBe(false);
    await forceQuit();
    await restoreTrip(trip.id);
    expect(trip.statuses()).toEqual(['ready', 'ready']);

    const { regions } = trip.maps;
    await syncNow();
    await eraseTrip(other, trip.id);
    await updateTrip(trip.id, { name: 'Unsent' });
    await syncNow();
    const [tripId] = workspace().book.progress.rescuedTripIds;
    expect(useMapRegions.getState().regions).toMatchObject([{ tripId }, { tripId }]);
    await expectToHoldJust(regions);
  });

  test('the cap counts each tile once, and it and a full phone refuse before starting', async () => {
    const { bytes, styleBytes, cellBytes } = await measure({
      boxes: unsavedOf(trip.maps.stretches),
    });
    const weigh = total => (link.sizeFactor = (total - styleBytes - cellBytes) / bytes);

    weigh(2_119.5e6);
    expect(await trip.download()).toEqual({ of: 'cap', bytesToFree: 120e6 });
    weigh(1_999.5e6);
    freeSpace.mockResolvedValueOnce(1_750e6);
    expect(await trip.download()).toEqual({ of: 'phone', bytesToFree: 300e6 });
    expect([trip.states, await files()]).toEqual([{}, []]);

    await trip.saveAll();
    expect(trip.maps.regions.reduce((sum, { sizeMB }) => sum + sizeMB, 0)).toBeGreaterThan(2_100);
    expect(await (await planTrip(santiago, valparaiso)).download()).toMatchObject({ of: 'cap' });
    expect(trip.states).toEqual({ AR: SAVED, CL: SAVED });
  });

  test('mobile data pauses a download, and is used only after a yes', async () => {
    async function resumeAnswering(yes) {
      const asked = trip.download(0);
      await expect.poll(() => useFeedback.getState().question?.title).toMatch(/\d\sMB/);
      answerQuestion(yes);
      await asked;
    }
    await downloadUntil('hang', 0);
    device.setNetwork('cellular');
    await resumeAnswering(false);
    expect(trip.statuses()).toEqual(['paused', 'none']);

    link.reset();
    await resumeAnswering(true);
    await trip.reach('ready', 'none');
    expect(trip.states).toEqual({ AR: ['queued', 'downloading', 'paused: mobileData', ...SAVED] });
  });

  test('a lapse locks nothing, and a new download goes on after the purchase', async () => {
    await downloadUntil('hang', 0);
    await pauseMaps(trip.view, 0);
    setPaid(false);
    link.reset();
    await trip.download(0);
    await trip.reach('ready', 'none');

    const declined = trip.download();
    expect(useSubscription.getState().waiting.feature).toBe('maps');
    leavePaywall();
    await declined;
    expect(trip.statuses()).toEqual(['ready', 'none']);

    void trip.download();
    setPaid(true);
    leavePaywall();
    await trip.reach('ready', 'ready');
  });
});
