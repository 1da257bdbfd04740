import 'fake-indexeddb/auto';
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
import { queryClient } from '../../data/server-data';
import { closeWorkspace, workspace } from '../../data/workspace';
import { config } from '../../platform/config';
import { mapPacks } from '../../platform/map-packs/map-packs';
import { planTrip, signInAfresh, TOWNS } from '../../testing/map-phone';
import { PLATFORMS } from '../../testing/map-platforms';
import { savedPlacesIn } from '../offline-maps';
import { useSavedRoads } from '../saved-roads';
import { placeAtQuery, placesNearQuery } from './nearby';
import { savedPlacesFirst } from './saved-first';
import { searchQuery } from './search';

const { mendoza, santiago, uspallata } = TOWNS;
const found = [{ ...santiago, kind: 'city' }];
let api, link;

beforeAll(async () => {
  api = await startApi({ env: { PUBLIC_URL: config.apiUrl } });
  link = await startLink(Number(new URL(config.apiUrl).port), api.url);
  Object.assign(mapPacks, PLATFORMS[0].packs);
});
beforeEach(async () => {
  await signInAfresh(api);
  await (await planTrip(mendoza, uspallata)).saveAll();
});
afterEach(() => {
  link.reset();
  return closeWorkspace();
});
afterAll(() => Promise.all([link.close(), api.stop()]));

/** Watches a query as a screen does, on a signal that hangs, until it has something to show. */
async function shownWhileHanging(query) {
  link.hangs = /^\/(places|geocode)/;
  const screen = new QueryObserver(queryClient, query);
  onTestFinished(screen.subscribe(() => {}));
  await expect.poll(() => screen.getCurrentResult().data).toBeDefined();
  expect(screen.getCurrentResult()).toMatchObject({ isFetching: true, error: null });
  return screen;
}

test("saved places answer a search that hangs, and the server's later go below them", async () => {
  const screen = await shownWhileHanging(searchQuery('san', santiago));
  const saved = screen.getCurrentResult().data;
  expect(saved.map(({ name }) => name)).toContain('San Juan');

  link.reset();
  await expect.poll(() => screen.getCurrentResult().error).not.toBeNull();
  expect(screen.getCurrentResult().data).toEqual(saved);

  const { data: all } = await screen.refetch();
  expect(all.slice(0, saved.length)).toEqual(saved);
  expect(all.length).toBeGreaterThan(saved.length);
  expect(all.filter(({ name }) => name === 'Santiago')).toHaveLength(1);
});

test("the server's late answer does not wait for saved places that are still being read", async () => {
  const { promise: late, resolve: answer } = Promise.withResolvers();
  const query = savedPlacesFirst({
    queryKey: ['late'],
    fromServer: () => late,
    fromSaved: () => new Promise(() => answer(found)),
  });
  expect(await queryClient.fetchQuery(query)).toEqual(found);
});

test("saved places that cannot be read do not cost the server's late answer", async () => {
  const { promise: late, resolve: answer } = Promise.withResolvers();
  const query = savedPlacesFirst({
    queryKey: ['unread'],
    fromServer: () => late,
    fromSaved: () => Promise.reject(new Error('disk I/O error')),
  });
  const report = vi.spyOn(console, 'error').mockImplementation(() => answer(found));
  onTestFinished(() => report.mockRestore());
  expect(await queryClient.fetchQuery(query)).toEqual(found);
});

test('cells that cannot be read have no places, so that no screen waits for them', async () => {
  const failure = new Error('disk I/O error');
  const report = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => report.mockRestore());
  vi.spyOn(workspace().db, 'select').mockRejectedValue(failure);
  expect((await savedPlacesIn([...useSavedRoads.getState().cells])).places).toEqual([]);
  expect(report).toHaveBeenCalledWith(failure);
});

test('saved places answer for what is nearby', async () => {
  const screen = await shownWhileHanging(placesNearQuery(uspallata, ['fuel'], 10));
  const saved = screen.getCurrentResult().data;
  expect(saved[0]).toMatchObject({ kind: 'fuel' });

  link.hangs = null;
  expect((await screen.refetch()).data).toEqual(saved);
});

test("a tapped point has the saved places to go by, until the server's answer is in", async () => {
  const screen = await shownWhileHanging(placeAtQuery(uspallata));
  expect(screen.getCurrentResult().data.saved.places).not.toEqual([]);

  link.hangs = null;
  expect((await screen.refetch()).data.answer).toEqual({ countryCode: 'AR', name: 'Uspallata' });
});
