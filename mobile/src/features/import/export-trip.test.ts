import { execFileSync } from 'node:child_process';
import { kmBetween } from '@sulear/core/geo';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startApi } from '../../../../test/support/api.ts';
import { seedTrip } from '../../../../test/support/seed-trip.ts';
import { closeWorkspace } from '../../data/workspace';
import { config } from '../../platform/config';
import { shareFile } from '../../platform/share-file';
import { signInAfresh, TOWNS, viewOf } from '../../testing/map-phone';
import { syncNow } from '../sync/job';
import { exportTrip } from './export-trip';

let api;
beforeAll(async () => void (api = await startApi({ env: { PORT: new URL(config.apiUrl).port } })));
afterAll(() => closeWorkspace().then(api.stop));

/** Its GeoJSON has no routes, so the route's points come as waypoints, after the file's own. */
function readByGpsbabel(gpx: string) {
  const command = '-i gpx -f - -x transform,wpt=rte -o geojson -F -'.split(' ');
  return JSON.parse(execFileSync('gpsbabel', command, { input: gpx, encoding: 'utf8' })).features;
}

test('GPSBabel reads an export’s stops, lodging and road', async () => {
  const stops = [
    { ...TOWNS.mendoza, note: 'Trocar <b>dólares</b> & SOAPEX' },
    { ...TOWNS.uspallata, name: 'Café "São João" <km 90>' },
    TOWNS.valparaiso,
  ];
  const camp = { name: 'Camping Río & Sol 🏕', lat: -32.6, lon: -69.35, notes: 'Ducha quente' };
  const { email } = await signInAfresh(api);
  const lodgings = [{ ...camp, type: 'camping', nights: 2, currency: 'ARS' }];
  const id = await seedTrip(await api.signIn(email), { name: 'Ida & volta', stops, lodgings });
  await syncNow();
  await expect.poll(() => viewOf(id).itinerary.legs.map(leg => leg.onRoad)).toEqual([true, true]);
  const { content, itinerary } = viewOf(id);
  await exportTrip(content, itinerary);
  const [{ text }] = shareFile.mock.lastCall;

  const features = readByGpsbabel(text);
  const ofType = type => features.filter(({ geometry }) => geometry.type === type);
  expect(ofType('Point')).toMatchObject(
    [camp, ...stops].map(({ name, notes, note = notes, lon, lat }) => ({
      properties: { name, ...(note && { description: note }) },
      geometry: { coordinates: [lon, lat] },
    })),
  );

  const [road, ...others] = ofType('LineString').map(({ geometry }) => geometry.coordinates);
  const km = road.slice(1).reduce((sum, at, index) => sum + kmBetween(road[index], at), 0);
  expect([km / itinerary.totals.km, others]).toEqual([expect.closeTo(1, 1.5), []]);
});
