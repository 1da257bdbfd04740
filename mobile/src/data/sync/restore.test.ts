import { afterAll, beforeAll, expect, test } from 'vitest';
import { startApi, type TestApi } from '../../../../test/support/api.ts';
import { pgDump, pgRestore } from '../../../../test/support/operator.ts';
import { eraseTrip } from '../../../../test/support/sync-records.ts';
import { syncPhone } from '../../testing/sync-phone';

let api: TestApi;
beforeAll(async () => void (api = await startApi()));
afterAll(() => api.stop());

test('phones give a server restored from pg_dump all that it lost', async () => {
  const user = await api.signIn();
  const [a, idle, fresh] = await Promise.all([user, user, user].map(syncPhone));
  const trip = await a.book.edit(edit => edit.create('trip', { name: 'Puna', vehicleType: '4x4' }));
  const add = (phone, title) =>
    phone.book.edit(edit =>
      edit.create('checklistItem', { tripId: trip.id, section: 'Tools', title }),
    );
  const doomed = await add(a, 'Deleted after the backup');
  const erased = await a.book.edit(edit =>
    edit.create('trip', { name: 'Erased after it', vehicleType: 'car' }),
  );
  await a.sync();
  await idle.sync();
  const backup = pgDump(api.databaseUrl);

  await eraseTrip(user, erased.id);
  await add(a, 'Added after the backup');
  await a.book.edit(edit => [
    edit.remove(doomed.id),
    edit.update('trip', trip.id, { name: 'Salar' }),
  ]);
  await a.sync();
  pgRestore(api.databaseUrl, backup, '--clean');
  expect(await api.sql(`SELECT FROM records WHERE body ->> 'name' = 'Salar'`)).toEqual([]);

  // This lifts the server's revision past the first phone's, which must notice all the same.
  const later = ['1', '2', '3', '4', '5'];
  await Promise.all(later.map(title => add(idle, title)));
  for (const phone of [idle, a, idle, fresh]) {
    await phone.sync();
  }

  expect(fresh.book.records.get(erased.id).gone).toBe('erased');
  const restored = fresh.book.library[trip.id];
  expect(restored.trip.name).toBe('Salar');
  expect(restored.checklist.map(item => item.title).sort()).toEqual([
    ...later,
    'Added after the backup',
  ]);
  expect([a.book.records, idle.book.records]).toEqual([fresh.book.records, fresh.book.records]);
});
