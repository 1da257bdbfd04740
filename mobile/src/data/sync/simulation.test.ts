import { isDeletedTrip } from '@sulear/core/sync';
import { afterAll, beforeAll, test } from 'vitest';
import { startApi, type TestApi } from '../../../../test/support/api.ts';
import { syncPhone } from '../../testing/sync-phone';
import { Simulation } from '../../testing/sync-simulation';

const SEEDS = Array.from({ length: Number(process.env.SYNC_SEEDS ?? 8) }, (_, index) => index + 1);
const STEPS = 80;

let api: TestApi;
beforeAll(async () => void (api = await startApi()));
afterAll(() => api.stop());

test.concurrent.for(SEEDS)(
  'three phones end with the latest of each record: seed %i',
  async (seed, { expect }) => {
    const user = await api.signIn();
    const [newcomer, ...phones] = await Promise.all([user, user, user, user].map(syncPhone));
    const simulation = new Simulation(seed, phones);
    for (let step = 0; step < STEPS; step++) {
      await simulation.step();
    }
    await simulation.settle();
    await newcomer.sync();

    const { versions } = simulation;
    const held = newcomer.book.records;
    expect([...held.keys()].filter(id => !versions.has(id))).toEqual([]);
    for (const [id, saved] of versions) {
      const { tripId } = saved[0];
      if (versions.get(tripId).some(isDeletedTrip)) {
        expect(held.get(id)?.body).toBe(id === tripId ? null : undefined);
      } else {
        const latest = Math.max(...saved.map(version => version.updatedAt));
        const { syncState, rejection, ...record } = held.get(id);
        expect(saved.filter(version => version.updatedAt === latest)).toContainEqual(record);
      }
    }
    for (const phone of phones) {
      expect(phone.book.library).toEqual(newcomer.book.library);
      await phone.restart();
      expect(Object.fromEntries(phone.book.records)).toEqual(Object.fromEntries(held));
    }
    await Promise.all([newcomer, ...phones].map(phone => phone.db.close()));
  },
);
