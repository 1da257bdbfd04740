import { randomUUID } from 'node:crypto';
import { onceId } from '@sulear/core/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startApi, type TestApi } from '../../../../test/support/api.ts';
import { eraseTrip } from '../../../../test/support/sync-records.ts';
import { syncPhone } from '../../testing/sync-phone';
import { ApiError } from '../api/client';
import { asPending } from '../db/record-queries';
import { SyncEngine } from './sync-engine';

const ROOM = 700;

let api: TestApi;
beforeAll(async () => {
  api = await startApi({ env: { MAX_RECORDS_PER_ACCOUNT: String(ROOM), MAX_BULK_BODY_KB: '256' } });
});
afterAll(() => api.stop());

const newTrip = (edit, name) => edit.create('trip', { name, vehicleType: 'car' });
const item = (tripId, title = 'Jack') => ({ tripId, section: 'Tools', title });
const items = (edit, tripId, length) =>
  Array.from({ length }, () => edit.create('checklistItem', item(tripId)));
const camp = {
  type: 'camping',
  name: 'Luz y Fuerza',
  lat: -26,
  lon: -66,
  nights: 1,
  currency: 'ARS',
};

async function twoPhones() {
  const user = await api.signIn();
  const [a, b] = [await syncPhone(user), await syncPhone(user)];
  const { id } = await a.book.edit(edit => newTrip(edit, 'Andes'));
  await a.sync();
  await b.sync();
  const rename = (phone, name) => phone.book.edit(edit => edit.update('trip', id, { name }));
  return { user, a, b, id, rename };
}

test('an edit made during a push is sent next, and no pulled record overwrites it', async () => {
  const { a, b, id, rename } = await twoPhones();
  await rename(a, 'Sent');
  let edited;
  await a.sync(async request => {
    const answer = await a.deliver(request);
    await (edited ??= rename(a, 'Typed meanwhile'));
    return answer;
  });
  await b.sync();
  expect(b.book.library[id].trip.name).toBe('Typed meanwhile');
  expect(a.book.records).toEqual(b.book.records);
});

test("a phone's own change comes back without redrawing anything", async () => {
  const { a, rename } = await twoPhones();
  await rename(a, 'Puna');
  const drawn = a.book.library;
  await a.sync();
  expect(a.book.library).toBe(drawn);
});

test('stamps from a clock that jumped ahead are shifted once, so a retry is no newer', async () => {
  const { a, b, id, rename } = await twoPhones();
  a.clockError = 86_400_000;
  await rename(a, 'Earlier');
  const losingAcceptance = async request => {
    const answer = await a.deliver(request);
    return answer.results[0].status === 'accepted' ? Promise.reject(new Error('Lost')) : answer;
  };
  await expect(a.sync(losingAcceptance)).rejects.toThrow('Lost');
  b.clockError = 30_000;
  await rename(b, 'Later');
  await b.sync();
  await a.restart();
  await a.sync();
  expect(a.requests.at(-1).records).toEqual(a.requests.at(-2).records);
  expect(a.book.library[id].trip.name).toBe('Later');
});

test('servers that disagree about the time end the run, and lose nothing', async () => {
  const { a, rename } = await twoPhones();
  await rename(a, 'Kept');
  const ahead = async request => ({
    ...(await a.deliver({ ...request, sentAt: 0 })),
    serverTime: request.sentAt + 1e9,
  });
  await expect(a.sync(ahead)).rejects.toThrow('unavailable');
  await a.sync();
  expect(a.book.pending.size).toBe(0);
});

test('children that come pages before their trip are kept, and shown once it is there', async () => {
  const { a, b } = await twoPhones();
  const { id } = await a.book.edit(edit => newTrip(edit, 'Long list'));
  await a.book.edit(edit => items(edit, id, 600));
  await a.sync();
  await a.book.edit(edit => edit.update('trip', id, { travellers: 3 }));
  await a.sync();

  let pages = 0;
  const fading = request => (pages++ ? Promise.reject(new Error('No signal')) : b.deliver(request));
  await expect(b.sync(fading)).rejects.toThrow('No signal');
  await b.restart();
  expect([b.book.records.size, b.book.library[id]]).toEqual([501, undefined]);
  await b.sync();
  expect(b.book.library[id].checklist).toHaveLength(600);
});

test('an erased trip with unsent work is kept whole as a new trip', async () => {
  const { user, a, b, id: tripId } = await twoPhones();
  const lodging = await b.book.edit(edit => {
    const stop = edit.create('stop', { tripId, order: 1, name: 'Cafayate', lat: -26, lon: -66 });
    return edit.create('lodging', { ...camp, tripId, stopId: stop.id });
  });
  await b.sync();
  await eraseTrip(user, tripId);
  const paid = {
    amount: '40',
    amountBRL: '40',
    currency: 'BRL',
    rateToBRL: '1',
    date: '2027-02-01',
  };
  await b.book.edit(edit =>
    edit.addOnce('expense', { ...paid, tripId, category: 'lodging', lodgingId: lodging.id }),
  );
  await b.sync();
  await a.sync();
  await b.restart();

  const [{ trip, stops, lodgings, expenses }, ...others] = Object.values(a.book.library);
  expect([trip.name, others]).toEqual(['Andes', []]);
  expect([trip.id, lodgings[0].id]).not.toContain(tripId);
  expect(lodgings).toMatchObject([{ tripId: trip.id, stopId: stops[0].id }]);
  expect(expenses).toMatchObject([{ ...paid, lodgingId: lodgings[0].id }]);
  expect(expenses[0].id).toBe(onceId('expense', expenses[0]));
  expect(b.book.records).toEqual(a.book.records);
  expect(b.book.records.has(lodging.id)).toBe(false);
  expect(b.book.progress.rescuedTripIds).toEqual([trip.id]);
});

test.each([
  [
    "only the app's own change",
    (book, id) => book.edit(edit => edit.amend('trip', id, { trackKm: 1 })),
  ],
  [
    'work that it deleted too',
    (book, id) => book.edit(edit => [items(edit, id, 1), edit.remove(id)]),
  ],
  [
    'everything to send again',
    book => book.commit(() => ({ put: [], progress: { cursor: 'lapsed' } })),
  ],
])('an erased trip leaves no copy on a phone with %s', async (_, change) => {
  const { user, b, id } = await twoPhones();
  await change(b.book, id);
  await eraseTrip(user, id);
  await b.sync();
  expect([...b.book.records.values()]).toMatchObject([{ id, gone: 'erased', syncState: 'synced' }]);
});

test('a refused record stays with its reason, and is sent again only once it changes', async () => {
  const { a, b, id: tripId } = await twoPhones();
  const [good] = await a.book.edit(edit => items(edit, tripId, 1));
  const id = randomUUID();
  const bad = { ...a.book.records.get(good.id), id, body: item(tripId, 'x'.repeat(201)) };
  await a.book.commit(() => ({ put: [asPending(bad)] }));
  await a.sync();
  await a.restart();
  await a.sync();
  await b.sync();
  expect(a.requests.at(-1).records).toEqual([]);
  expect([...a.book.pending.values()]).toMatchObject([
    {
      id,
      body: bad.body,
      rejection: { reason: 'invalid', field: 'title', problem: 'tooLong:200' },
    },
  ]);
  expect(b.book.library[tripId].checklist).toEqual([good]);

  await a.book.edit(edit => edit.update('checklistItem', id, { title: 'Shovel' }));
  await a.sync();
  expect(a.book.pending.size).toBe(0);
});

test('what a full account refused goes through once a trip is erased', async () => {
  const { user, a, id } = await twoPhones();
  await a.book.edit(edit => [items(edit, id, ROOM - 1), newTrip(edit, 'One too many')]);
  await a.sync();
  expect([...a.book.pending.values()]).toMatchObject([{ rejection: { reason: 'accountFull' } }]);
  await eraseTrip(user, id);
  await a.sync();
  expect(a.book.pending.size).toBe(0);
});

test('weeks of work go through a signal that is too weak for a whole batch', async () => {
  const { a, id } = await twoPhones();
  await a.book.edit(edit => items(edit, id, 200));
  const engine = new SyncEngine(a.book, request =>
    request.records.length > 30 ? Promise.reject(new ApiError('timeout')) : a.deliver(request),
  );
  const { signal } = new AbortController();
  await expect(engine.run(signal)).rejects.toThrow('timeout');
  await engine.run(signal);
  expect(a.book.pending.size).toBe(0);
});

test('a push too large for the server goes in smaller ones', async () => {
  const { a, b, id: tripId } = await twoPhones();
  const wordy = { ...camp, tripId, notes: 'ç'.repeat(2000) };
  await a.book.edit(edit => Array.from({ length: 150 }, () => edit.create('lodging', wordy)));
  await a.sync();
  await b.sync();
  expect(b.book.library[tripId].lodgings).toHaveLength(150);
  expect(a.requests.length).toBeGreaterThan(3);
});
