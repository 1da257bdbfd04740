import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildMapData } from '@sulear/backend/map-build/build-map-data.ts';
import { QueryObserver } from '@tanstack/react-query';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startApi } from '../../../test/support/api.ts';
import { startLink } from '../../../test/support/link.ts';
import { tempDir } from '../../../test/support/temp-dir.ts';
import { toyExtract, toyPoint } from '../../../test/support/toy-extract.ts';
import { showsSampleRoads } from '../features/legs/sample-roads';
import { useLegs } from '../features/legs/store';
import { measure } from '../features/offline-maps/map-sizes';
import { config } from '../platform/config';
import { device } from '../testing/device';
import { forceQuit, planTrip, signInAfresh, TOWNS } from '../testing/map-phone';
import { queryClient } from './server-data';
import { FROM_THE_MAP, useServerMap } from './server-map';
import { closeWorkspace } from './workspace';

const SLOWLY = { timeout: 60_000 };
const dir = tempDir('new-map');
let sample, real, link;

beforeAll(async () => {
  const extract = path.join(dir.path, 'pampa.osm.pbf');
  const dataDir = path.join(dir.path, 'map');
  writeFileSync(extract, toyExtract([[{ highway: 'primary' }, [0, 0], [30, 0], [30, 40]]]));
  const env = { PUBLIC_URL: config.apiUrl };
  [sample] = await Promise.all([
    startApi({ env }),
    buildMapData({ extract, dataDir, roads: 'osm', tiles: true }),
  ]);
  real = await startApi({
    env: { ...env, MAP_DATA_DIR: dataDir },
    databaseUrl: sample.databaseUrl,
  });
  link = await startLink(Number(new URL(config.apiUrl).port), sample.url);
});

afterAll(async () => {
  await closeWorkspace();
  link.close();
  await real.stop();
  await sample.stop();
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
    [sample, real].map(api => api.get('/health')),
  );
  expect(after.tileBuild).not.toBe(before.tileBuild);
  await signInAfresh(sample);
  const andes = await planTrip(TOWNS.mendoza, TOWNS.uspallata);
  const pampa = await planTrip(
    ...[toyPoint(0, 0), toyPoint(30, 40)].map(point => ({
      ...point,
      name: 'Estancia',
      countryCode: 'AR',
    })),
  );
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
  swapTo(real);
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
