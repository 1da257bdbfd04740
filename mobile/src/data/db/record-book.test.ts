import { randomUUID } from 'node:crypto';
import { markerOf } from '@sulear/core/sync';
import { expect, test } from 'vitest';
import { RecordBook } from './record-book';
import { RecordGoneError } from './record-edit';
import { asSynced } from './record-queries';
import { openUserDatabase } from './user-database';

async function bookWithTrip(now = Date.now) {
  const db = await openUserDatabase(randomUUID());
  const book = await RecordBook.open(db, now);
  const trip = await book.edit(edit =>
    edit.create('trip', { name: `"Ruta" 40' 🏍`, vehicleType: 'car' }),
  );
  const stopBody = { tripId: trip.id, order: 1, name: 'Cafayate', lat: -26.07, lon: -65.98 };
  return { db, book, trip, stopBody };
}

test('what was saved opens the same', async () => {
  const { db, book, stopBody } = await bookWithTrip();
  const [, gone] = await book.edit(edit => [
    edit.create('stop', stopBody),
    edit.create('stop', stopBody),
  ]);
  await book.edit(edit => edit.remove(gone.id));

  const reopened = await RecordBook.open(db);
  expect(reopened.library).toEqual(book.library);
  expect(reopened.records).toEqual(book.records);
  expect(reopened.records.get(gone.id)).toMatchObject({
    deleted: true,
    body: stopBody,
    syncState: 'pending',
  });
});

test('an edit with one bad record, or on a full disk, changes nothing', async () => {
  const { db, book, trip, stopBody } = await bookWithTrip();
  await expect(
    book.edit(edit => [
      edit.create('stop', stopBody),
      edit.create('stop', { ...stopBody, lat: 91 }),
    ]),
  ).rejects.toThrow('between:-90:90');

  await db.write([['PRAGMA max_page_count = 1']]);
  await expect(
    book.edit(edit => Array.from({ length: 200 }, () => edit.create('stop', stopBody))),
  ).rejects.toThrow('full');

  expect(book.library[trip.id].stops).toEqual([]);
  expect((await RecordBook.open(db)).records.size).toBe(1);
});

test('edits made at once keep both changes, and beat the last version on a clock set back', async () => {
  let clock = 5_000;
  const { book, trip } = await bookWithTrip(() => clock);
  clock = 10;
  await Promise.all([
    book.edit(edit => edit.update('trip', trip.id, { budgetBRL: '5000' })),
    book.edit(edit => edit.update('trip', trip.id, { travellers: 4 })),
  ]);
  expect(book.library[trip.id].trip).toMatchObject({
    budgetBRL: '5000',
    travellers: 4,
    updatedAt: 5_002,
  });
});

test('saving what is already there changes nothing', async () => {
  const { book, trip } = await bookWithTrip();
  const before = book.records.get(trip.id);
  await book.edit(edit => edit.update('trip', trip.id, structuredClone(trip)));
  expect(book.records.get(trip.id)).toBe(before);
});

test('a deleted trip still takes children, and an erased one leaves only its marker', async () => {
  const { db, book, trip, stopBody } = await bookWithTrip();
  await book.edit(edit => edit.remove(trip.id));
  await book.edit(edit => edit.create('stop', stopBody));
  expect([book.library, book.deletedTrips[trip.id].stops.length]).toEqual([{}, 1]);

  await book.commit(() => ({ put: [asSynced(markerOf(trip.id, 'erased'))] }));
  await expect(book.edit(edit => edit.create('stop', stopBody))).rejects.toThrow(RecordGoneError);
  expect(book.deletedTrips).toEqual({});
  expect([...(await RecordBook.open(db)).records.keys()]).toEqual([trip.id]);
});

test('a file from a newer app is refused, not rewritten', async () => {
  const userId = randomUUID();
  await (await openUserDatabase(userId)).write([['PRAGMA user_version = 99']]);
  await expect(openUserDatabase(userId)).rejects.toThrow('newer version');
});
