import { QueryObserver } from '@tanstack/react-query';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { showsSampleRoads } from '../features/legs/sample-roads';
import { useLegs } from '../features/legs/store';
import { measure } from '../features/offline-maps/map-sizes';
import { device } from '../testing/device';
import { forceQuit, planTrip, signInAfresh, TOWNS } from '../testing/map-phone';
import { ESTANCIAS, startTwoMaps } from '../testing/two-maps';
import { queryClient } from './server-data';
import { FROM_THE_MAP, useServerMap } from './server-map';
import { closeWorkspace } from './workspace';

const SLOWLY = { timeout: 60_000 };
let sample, newer, link, stop;

beforeAll(async () => {
  ({ sample, newer, link, stop } = await startTwoMaps());
});

afterAll(async () => {
  await closeWorkspace();
  await stop();
});

function swapTo(api) {
  link.apiUrl = api.url;
  device.returnToApp();
}

const legOf = trip => trip.view.itinerary.legs[0];
const answerOf = trip => useLegs.getState().get(legOf(trip).key);
const hasBadge = trip =>
  showsSampleRoads([legOf(trip)], useLegs.getState(), useServerMap.getState().roads === 'sample');

test("a phone uses the old map's answers until the new map's have come", async () => {
  const [{ body: before }, { body: after }] = await Promise.all(
    [sample, newer].map(api => api.get('/health')),
  );
  expect(after.tileBuild).not.toBe(before.tileBuild);
  await signInAfresh(sample);
  const andes = await planTrip(TOWNS.mendoza, TOWNS.uspallata);
  const pampa = await planTrip(...ESTANCIAS);
  const size = new QueryObserver(queryClient, {
    queryKey: ['size'],
    queryFn: () => measure({ boxes: [] }),
    meta: FROM_THE_MAP,
    staleTime: Infinity,
  });
  size.subscribe(() => {});
  const sizeBuild = () => size.getCurrentResult().data?.tileBuild;
  await expect.poll(sizeBuild, SLOWLY).toBe(before.tileBuild);

  link.hangs = /^\/routes/;
  swapTo(newer);
  await expect.poll(sizeBuild, SLOWLY).toBe(after.tileBuild);
  await forceQuit();
  expect(useServerMap.getState().roads).toBe('osm');
  expect([legOf(andes).approximate, hasBadge(andes), hasBadge(pampa)]).toEqual([null, true, true]);

  link.reset();
  device.returnToApp();
  await expect.poll(() => [andes, pampa].map(hasBadge), SLOWLY).toEqual([false, false]);
  expect(answerOf(pampa).distanceKm).toBeCloseTo(70, 0);
  expect(answerOf(andes)).toEqual({ state: 'noRoad', build: after.build });

  swapTo(sample);
  await expect.poll(() => answerOf(andes).state, SLOWLY).toBe('ok');
});
