import { setImmediate } from 'node:timers/promises';
import { afterEach, expect, test, vi } from 'vitest';
import { useServerMap } from '../../data/server-map';
import { closeWorkspace, openWorkspace, workspace } from '../../data/workspace';
import { newId } from '../../platform/ids';
import { fetchLegs, fetchShorterKm } from './api';
import { attachLegs } from './job';
import { useLegs } from './store';

vi.mock('./api');

const STOPS = [
  { name: 'Mendoza', lat: -32.889, lon: -68.845, countryCode: 'AR', order: 1 },
  { name: 'Santiago', lat: -33.438, lon: -70.65, countryCode: 'CL', order: 2 },
];

const windingLegOf = (build: string) =>
  ({ state: 'ok', build, distanceKm: 356, parts: [], towns: [], spans: [], marks: [] }) as never;
const keptLeg = () => [...useLegs.getState().values()][0];

afterEach(closeWorkspace);

test("a new map's leg is kept when the old one's shorter way is answered at the same moment", async () => {
  const shorter = Promise.withResolvers<number[]>();
  vi.mocked(fetchShorterKm).mockReturnValueOnce(shorter.promise).mockResolvedValue([240]);
  vi.mocked(fetchLegs).mockResolvedValue([windingLegOf('old')]);
  await openWorkspace(newId(), [attachLegs]);
  await workspace().book.edit(edit => {
    const { id: tripId } = edit.create('trip', { name: 'Andes', vehicleType: 'car' });
    STOPS.forEach(stop => edit.create('stop', { ...stop, tripId }));
  });
  await expect.poll(() => fetchShorterKm).toHaveBeenCalled();

  const { db } = workspace();
  const write = db.write.bind(db);
  vi.spyOn(db, 'write').mockImplementationOnce(async statements => {
    shorter.resolve([250]);
    await setImmediate();
    return write(statements);
  });
  vi.mocked(fetchLegs).mockResolvedValue([windingLegOf('new')]);
  useServerMap.setState({ build: 'new' });
  await expect.poll(keptLeg).toMatchObject({ build: 'new', shorterKm: 240 });
});
