import { syncAnswerSchema } from '@sulear/core/contract';
import { markerOf, MAX_RECORD_CHARACTERS } from '@sulear/core/sync';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startApi, type TestApi, type TestUser } from '../support/api.ts';
import {
  deleted,
  edited,
  eraseTrip,
  expenseRecord,
  sync,
  syncAll,
  tripRecord,
  tripWithExpenses,
  trySync,
} from '../support/sync-records.ts';

const MAX_RECORDS = 1200;

let api: TestApi;
let user: TestUser;
beforeAll(async () => {
  api = await startApi({ env: { MAX_RECORDS_PER_ACCOUNT: String(MAX_RECORDS) } });
});
afterAll(() => api?.stop());
beforeEach(async () => void (user = await api.signIn()));

const trip = tripRecord();
const expense = expenseRecord(trip);

/** As any program might send it, with no check on the way out. */
const holding = (record, values, stamps = {}) => ({
  ...record,
  body: { ...record.body, ...values },
  stamps: { ...record.stamps, ...stamps },
});

async function outcomes(...records: unknown[]) {
  const { results } = await sync(user, records);
  return results.map(result => (result.status === 'rejected' ? result.reason : result.status));
}

it('sends a long answer gzipped, and a short one as it is', async () => {
  const encodingAfter = async records =>
    (await trySync(user, records)).headers.get('content-encoding');
  expect(await encodingAfter([])).toBeNull();
  expect(await encodingAfter(tripWithExpenses(20))).toBe('gzip');
});

describe('a push', () => {
  it('reaches another phone exactly as written', async () => {
    const records = [trip, expenseRecord(trip, `Ñandú 🦙 '); DROP TABLE records; -- \\u0000 "$1"`)];
    const answer = syncAnswerSchema.parse(await sync(user, records));
    expect(answer.results).toEqual(records.map(({ id }) => ({ id, status: 'accepted' })));
    expect(await syncAll(await api.signIn(user.email))).toEqual([
      { ...trip, ownerId: user.user.id },
      records[1],
    ]);
  });

  it('merges by field, and tells the sender when that differs from what it sent', async () => {
    const noted = edited(expense, 3000, { note: 'Later' });
    const { cursor } = await sync(user, [noted]);
    const rival = edited(expense, 2000, { note: 'Earlier', category: 'tolls' });
    expect(await sync(user, [noted, rival], cursor)).toMatchObject({
      results: [
        { status: 'accepted' },
        {
          status: 'superseded',
          record: { updatedAt: 3000, body: { note: 'Later', category: 'tolls' } },
        },
      ],
      records: [],
    });
  });

  it('takes records with no stamps, by the time of the whole, below any stamped value', async () => {
    const unstamped = (updatedAt, values) => ({
      ...holding(expense, values),
      updatedAt,
      stamps: undefined,
    });
    const ahead = unstamped(8e15, { note: null, category: 'food' });
    expect(await outcomes(unstamped(5, {}), ahead, unstamped(6, {}))).toEqual([
      'accepted',
      'accepted',
      'superseded',
    ]);
    expect(await syncAll(user)).toEqual([ahead]);
    expect(await syncAll(user, [edited(unstamped(5, {}), 2000, { note: 'Typed' })])).toMatchObject([
      { updatedAt: 2000, body: { note: 'Typed', category: 'food' } },
    ]);
  });

  it("keeps a newer version's fields, choices and kinds", async () => {
    const records = [
      holding(expense, { category: 'ferry', payer: { id: 7 } }, { payer: 1000 }),
      { ...expenseRecord(trip), kind: 'postcard', body: { to: 'Vó' }, stamps: { to: 1000 } },
    ];
    expect(await syncAll(user, records)).toEqual(records);
  });

  it('takes a child before its trip', async () => {
    await sync(user, [expense]);
    expect(await syncAll(user, [trip])).toMatchObject([expense, trip]);
  });

  it('refuses each bad record alone, with its reason', async () => {
    const bad = [
      [holding(trip, { name: 'a'.repeat(61) }), { field: 'name', problem: 'tooLong:60' }],
      [holding(expense, { note: 'a\0' }), { field: 'note', problem: 'badCharacter' }],
      [holding(expense, { note: 'a\ud83d' }), { field: 'note', problem: 'badCharacter' }],
      [holding(expense, { amount: 12.5 }), { field: 'amount' }],
      [holding(expense, { tripId: tripRecord().id }), { field: 'tripId' }],
      [{ ...trip, tripId: expense.id }, { field: 'tripId' }],
      [
        { ...trip, kind: 'a leg' },
        { id: trip.id, field: 'kind' },
      ],
      [{ ...trip, updatedAt: 1.5 }, { field: 'updatedAt' }],
      [
        { ...trip, id: 'one' },
        { id: 'one', field: 'id' },
      ],
      [{ ...trip, body: null }, { id: trip.id }],
      [holding(expense, { category: 7 }), { field: 'category' }],
      [holding(expense, { newer: [{ text: 'a\0' }] }), { field: 'newer', problem: 'badCharacter' }],
      [
        holding(expense, { newer: JSON.parse('['.repeat(99) + ']'.repeat(99)) }),
        { problem: 'tooDeep' },
      ],
      [holding(expense, {}, { '__proto__.x': 1 }), { problem: 'badName' }],
      [{ ...expense, updatedAt: 2000 }, { problem: 'laterThanStamps' }],
      [null, { id: null }],
    ] as const;
    const answer = syncAnswerSchema.parse(await sync(user, [...bad.map(([sent]) => sent), trip]));
    expect(answer.results).toMatchObject([
      ...bad.map(([, fault]) => ({ status: 'rejected', reason: 'invalid', ...fault })),
      { status: 'accepted' },
    ]);
    expect(answer.records).toMatchObject([trip]);
  });

  it('refuses a record too large alone or once merged, and an id that another has', async () => {
    const half = 'a'.repeat(MAX_RECORD_CHARACTERS / 2);
    const [first, second] = ['first', 'second'].map(key =>
      holding(expense, { [key]: half }, { [key]: 1 }),
    );
    const stranger = { ...expenseRecord(tripRecord()), id: expense.id };
    expect(await outcomes(holding(first, second.body), first, second, stranger)).toEqual([
      'tooLarge',
      'accepted',
      'tooLarge',
      'idInUse',
    ]);
    expect(await syncAll(user)).toEqual([first]);
  });

  it('refuses stamps that would merge two good versions into a bad one', async () => {
    expect(await outcomes(trip, holding(trip, {}, { 'name.first': 2000 }))).toEqual([
      'accepted',
      'invalid',
    ]);
  });

  it('refuses stamps from the future, and any from a wrong clock, giving its own time', async () => {
    const tomorrow = Date.now() + 86_400_000;
    const { results, serverTime } = await sync(user, [edited(trip, tomorrow, { name: 'Ahead' })]);
    const behind = await user.post('/sync', { protocol: 2, sentAt: 2000, records: [trip] });
    expect([...results, ...behind.body.results]).toMatchObject([
      { reason: 'wrongClock' },
      { reason: 'wrongClock' },
    ]);
    expect(await syncAll(user)).toEqual([]);
    expect(await outcomes(edited(trip, serverTime, { name: 'On time' }))).toEqual(['accepted']);
  });

  it('into a full account still edits, and makes room by erasing a trip', async () => {
    const records = tripWithExpenses(MAX_RECORDS - 1);
    await syncAll(user, records);
    expect(await outcomes(trip, expense, edited(records[1], 2000, { note: 'Edited' }))).toEqual([
      'accepted',
      'accountFull',
      'accepted',
    ]);
    await eraseTrip(user, records[0].id);
    expect(await outcomes(expense)).toEqual(['accepted']);
  });

  it('is refused whole for the first protocol or too many records', async () => {
    expect((await user.post('/sync', { protocol: 1, records: [trip] })).status).toBe(426);
    expect((await trySync(user, tripWithExpenses(201))).status).toBe(413);
    expect(await syncAll(user)).toEqual([]);
  });
});

it("erases only the caller's own deleted trip on Delete now, however often it is asked", async () => {
  const [doomed, other] = [tripWithExpenses(2), tripWithExpenses(2)];
  const erase = async caller => (await caller.delete(`/trips/${doomed[0].id}`)).status;
  await sync(user, [...doomed, ...other]);
  expect(await erase(user)).toBe(404);
  await sync(user, [deleted(doomed[0], 2000)]);
  expect([await erase(await api.signIn()), await erase(user), await erase(user)]).toEqual([
    404, 204, 204,
  ]);
  expect(await syncAll(user)).toMatchObject([...other, markerOf(doomed[0].id, 'erased')]);
  expect(
    await api.sql('SELECT FROM records WHERE id = ANY($1)', [doomed.map(({ id }) => id)]),
  ).toEqual([]);
});

describe('a cursor', () => {
  it('pages by 500, and gives again a record that changes meanwhile', async () => {
    const records = tripWithExpenses(1000);
    await syncAll(user, records);
    const first = await sync(user);
    expect(first).toMatchObject({ records: records.slice(0, 500), more: true });
    expect((await sync(user, [], first.cursor)).more).toBe(false);
    const changed = edited(records[7], 2000, { note: 'Changed' });
    await sync(user, [changed]);
    const second = await sync(user, [], first.cursor);
    expect(second).toMatchObject({ records: records.slice(500), more: true });
    expect((await sync(user, [], second.cursor)).records).toEqual([changed]);
  });

  it('pages through more trips than one answer holds', async () => {
    const records = Array.from({ length: 450 }, (_, at) =>
      tripWithExpenses(at < 250 ? 1 : 4),
    ).flat();
    await syncAll(user, records);
    expect(await syncAll(user)).toMatchObject(records);
  });

  it('misses nothing while other phones push at once', async () => {
    let pushing = true;
    const pushes = Promise.all(
      Array.from({ length: 20 }, () => sync(user, tripWithExpenses(20))),
    ).finally(() => (pushing = false));
    const answers = [await sync(user)];
    const pull = async () => answers.push(await sync(user, [], answers.at(-1)!.cursor));
    while (pushing) {
      await pull();
    }
    await pushes;
    await pull();
    expect(answers.flatMap(answer => answer.records)).toHaveLength(400);
  });

  it('survives lost answers and a new sign-in', async () => {
    const { cursor } = await sync(user, [], (await sync(user, [trip])).cursor);
    await sync(user, [expense], cursor);
    await sync(user, [expense], cursor);
    await user.delete('/auth/session');
    expect((await sync(await api.signIn(user.email), [], cursor)).records).toEqual([expense]);
  });

  it("that is unreadable or another account's asks for a resend and stores nothing", async () => {
    for (const cursor of ['nonsense', (await sync(await api.signIn())).cursor]) {
      expect((await trySync(user, [trip], cursor)).body.code).toBe('resend_all');
    }
    expect(await syncAll(user)).toEqual([]);
  });
});

it("lets no account read, change or delete another's records", async () => {
  await sync(user, [trip, expense]);
  const stranger = await api.signIn();
  expect(await syncAll(stranger)).toEqual([]);
  const guesses = [deleted(expense, 9000), deleted(edited(trip, 9000, { name: 'Mine' }), 9001)];
  const { results } = await sync(stranger, guesses);
  expect(results).toEqual(guesses.map(({ id }) => ({ id, status: 'accepted' })));
  await stranger.delete('/account');
  expect(await syncAll(user)).toMatchObject([trip, expense]);
});
