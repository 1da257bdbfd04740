import { copyFileSync, readFileSync } from 'node:fs';
import { borderSuggestions } from '@sulear/core/checklist';
import { expenseForLodging } from '@sulear/core/estimate';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startApi } from '../../../../test/support/api.ts';
import { createDatabase, query } from '../../../../test/support/database.ts';
import { syncAll } from '../../../../test/support/sync-records.ts';
import { RecordBook } from '../../data/db/record-book';
import { openUserDatabase } from '../../data/db/user-database';
import { useDeletedTrips, useLibrary } from '../../data/library';
import { config } from '../../platform/config';
import { openSqlite } from '../../platform/sqlite';
import { USER_STORES } from '../../startup';
import { syncPhone } from '../../testing/sync-phone';
import { setUserStores, signIn, signOut } from '../account/session';
import { savedPlaces } from '../offline-maps/saved-places';
import { useMapRegions } from '../offline-maps/store';
import { syncNow } from './job';
import { useSync } from './store';

const fixture = name => new URL(`../../../../test/fixtures/1.0.0/${name}`, import.meta.url);
const shown = JSON.parse(readFileSync(fixture('shown.json'), 'utf8'), (key, value) =>
  key === 'streetDetail' ? undefined : value,
);
const [{ tripId }] = shown.regions;

let database, api, traveller;
beforeAll(async () => {
  database = await createDatabase();
  await query(database.url, readFileSync(fixture('server.sql'), 'utf8'));
  await query(database.url, `UPDATE sync_streams SET expires_at = 'infinity'`);
  api = await startApi({ databaseUrl: database.url, env: { PORT: new URL(config.apiUrl).port } });
  traveller = await api.signIn('viajante@example.com');

  const db = await openSqlite(`user-${traveller.user.id}.sqlite`);
  const [{ file }] = await db.select('SELECT file FROM pragma_database_list');
  await db.close();
  copyFileSync(fixture('phone.sqlite'), file);
  setUserStores(USER_STORES);
});
afterAll(async () => {
  await signOut();
  await api.stop();
  await database.remove();
});

test("1.0.0's file opens with all that it showed, and the same changes unsent", async () => {
  const db = await openUserDatabase(traveller.user.id);
  const book = await RecordBook.open(db);
  await db.close();
  expect(book.library).toMatchObject(shown.library);
  expect(book.pending.size).toBe(shown.unsent);
  expect(JSON.stringify([...book.records])).not.toContain('streetDetail');
});

test("1.0.0's database keeps two accounts' trips of one id apart, and a child with no trip", async () => {
  const records = await syncAll(await api.signIn('outra@example.com'));
  expect(records.map(({ body }) => body.name ?? body.note).sort()).toEqual([
    'Ahead of its trip',
    'Same id, other account',
  ]);
  expect(JSON.stringify(records)).not.toContain('streetDetail');
});

test('the two sync, after a phone that was upgraded first has added the same things', async () => {
  const other = await syncPhone(traveller);
  await other.sync();
  await other.book.edit((edit, library) => {
    const { checklist, lodgings, expenses } = library[tripId];
    edit.update('trip', tripId, { travellers: 3 });
    for (const { key, section } of borderSuggestions('AR', 'car', checklist)) {
      edit.addOnce('checklistItem', { tripId, section, suggestion: key, title: key });
    }
    const [unlogged] = lodgings.flatMap(
      stay => expenseForLodging(stay, expenses, '2027-01-09') ?? [],
    );
    edit.update('expense', edit.addOnce('expense', unlogged).id, { note: 'Paid in cash' });
  });
  await other.sync();

  await signIn(
    traveller.email,
    await api.requestCode(traveller.email),
    new AbortController().signal,
  );
  await expect.poll(() => useLibrary.getState()[tripId].stops.at(-1).countryCode).toBe('CL');
  await syncNow();
  await other.sync();

  expect(useSync.getState()).toMatchObject({
    failure: null,
    unsent: 0,
    refused: [],
    untoldDeletions: [],
  });
  expect(other.book.library).toEqual(useLibrary.getState());
  expect(Object.keys(other.book.library).sort()).toEqual(Object.keys(shown.library).sort());
  const { trip, checklist, lodgings, expenses } = other.book.library[tripId];
  const before = shown.library[tripId];
  expect(trip).toMatchObject({
    ...before.trip,
    budgetBRL: null,
    travellers: 3,
    updatedAt: trip.updatedAt,
  });
  expect({ checklist, lodgings }).toMatchObject({
    checklist: before.checklist,
    lodgings: before.lodgings,
  });
  expect(expenses.map(({ note }) => note).sort()).toEqual([
    'Camping municipal',
    'From another phone',
    'Nafta',
    'Paid in cash',
    'Unsent',
  ]);
  expect(Object.values(useDeletedTrips.getState())).toMatchObject([
    { trip: { name: 'Deleted, unsent' }, expenses: [{ note: 'In the deleted trip' }] },
  ]);
  expect(useMapRegions.getState().regions).toMatchObject(shown.regions);
  expect((await savedPlaces()).index.places).toHaveLength(shown.savedPlaces);
});
