import 'fake-indexeddb/auto';
import { decodePolyline } from '@sulear/core/geo';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { kml, kmlLine } from '../../../../core/src/route-file/testing/documents.ts';
import { routeOf } from '../../../../core/src/route-file/testing/read.ts';
import { startApi } from '../../../../test/support/api.ts';
import { askLegs } from '../../../../test/support/legs.ts';
import { startLink } from '../../../../test/support/link.ts';
import { config } from '../../platform/config';
import { mapPacks } from '../../platform/map-packs/map-packs';
import { forceQuit, signInAfresh, TOWNS, viewOf } from '../../testing/map-phone';
import { PLATFORMS } from '../../testing/map-platforms';
import { eraseAccount } from '../account/session';
import { setLegAvoid } from '../legs/actions';
import { createTrip, deleteTrip, restoreTrip } from '../trips/actions';
import { saveImport } from './actions';

const trip = { name: 'Andes', vehicleType: 'car' };

let api, link, userId, road, imported;
beforeAll(async () => {
  api = await startApi({ env: { PUBLIC_URL: config.apiUrl } });
  link = await startLink(Number(new URL(config.apiUrl).port), api.url);
  Object.assign(mapPacks, PLATFORMS[0].packs);
  [road] = await askLegs(await api.signIn(), [{ from: TOWNS.mendoza, to: TOWNS.santiago }]);
  imported = await routeOf(kml(kmlLine(decodePolyline(road.polyline))));
});
afterAll(() => Promise.all([link.close(), api.stop()]));

beforeEach(async () => {
  ({ userId } = await signInAfresh(api));
  link.cut = true;
});
afterEach(async () => {
  link.reset();
  await eraseAccount(userId);
});

const save = (tripId = null) => saveImport(imported, { ...trip, tripId });
const legOf = tripId => viewOf(tripId).itinerary.legs[0];
const takesUsualRoad = tripId =>
  expect
    .poll(() => [legOf(tripId).way, legOf(tripId).km])
    .toEqual([null, Math.round(road.distanceKm)]);

test('a line saved with no signal loses its rough points once there is one, also after a restart', async () => {
  const own = await createTrip({ trip, stops: [TOWNS.mendoza, TOWNS.santiago] });
  const tripIds = [await save(), await save(own.id)];
  expect(tripIds.map(id => legOf(id).way.via.length > 0)).toEqual([true, true]);
  await forceQuit(link.reset);
  for (const tripId of tripIds) {
    await takesUsualRoad(tripId);
  }
});

test('what the traveller chose for the leg meanwhile stays', async () => {
  const [changed, later] = [await save(), await save()];
  await setLegAvoid(legOf(changed), ['ferries']);
  await forceQuit(link.reset);
  await takesUsualRoad(later);
  expect(legOf(changed).way.avoid).toEqual(['ferries']);
});

test('a line waits while its trip is in Recently deleted', async () => {
  const [deleted, later] = [await save(), await save()];
  await deleteTrip(deleted);
  await forceQuit(link.reset);
  await takesUsualRoad(later);
  await restoreTrip(deleted);
  await takesUsualRoad(deleted);
});
