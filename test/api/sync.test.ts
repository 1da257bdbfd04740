import { syncAnswerSchema } from '@sulear/core/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startApi, type TestApi, type TestUser } from '../support/api.ts';
import {
  edited,
  expenseRecord,
  sync,
  syncAll,
  tombstone,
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
    expect(await syncAll(await api.signIn(user.email))).toEqual(records);
  });

  it('answers an older copy, a tie and a retry with the stored copy', async () => {
    const winner = edited(trip, 2000, { name: 'First' });
    await sync(user, [trip]);
    const { cursor } = await sync(user, [winner]);
    const answer = await sync(user, [trip, edited(trip, 2000, { name: 'Second' }), winner], cursor);
    const superseded = { id: trip.id, status: 'superseded', record: winner };
    expect(answer).toMatchObject({ results: [superseded, superseded, superseded], records: [] });
  });

  it('keeps the latest of several copies of one record', async () => {
    const copies = [1000, 3000, 2000].map(time => edited(trip, time));
    expect(await outcomes(...copies)).toEqual(['accepted', 'accepted', 'superseded']);
    expect(await syncAll(user)).toEqual([copies[1]]);
  });

  it('takes a child before its trip', async () => {
    await sync(user, [expense]);
    expect(await syncAll(user, [trip])).toEqual([expense, trip]);
  });

  it("compares a child's delete by time, and erases its content", async () => {
    await sync(user, [expense]);
    expect(await outcomes(tombstone(expense, 999))).toEqual(['superseded']);
    const careless = { ...tombstone(expense, 1001), body: expense.body };
    expect(await syncAll(user, [careless])).toEqual([tombstone(expense, 1001)]);
    expect(await syncAll(user, [edited(expense, 1002)])).toEqual([edited(expense, 1002)]);
  });

  it('refuses each bad record alone, with its reason', async () => {
    const bad = [
      [edited(trip, 1, { name: 'a'.repeat(61) }), { field: 'name', problem: 'tooLong:60' }],
      [edited(expense, 1, { note: 'a\0' }), { field: 'note', problem: 'badCharacter' }],
      [edited(expense, 1, { note: 'a\ud83d' }), { field: 'note', problem: 'badCharacter' }],
      [edited(expense, 1, { amount: 12.5 }), { field: 'amount' }],
      [edited(expense, 1, { tripId: tripRecord().id }), { field: 'tripId' }],
      [{ ...trip, tripId: expense.id }, { field: 'tripId' }],
      [
        { ...trip, kind: 'leg' },
        { id: trip.id, field: 'kind' },
      ],
      [{ ...trip, updatedAt: 1.5 }, { field: 'updatedAt' }],
      [
        { ...trip, id: 'one' },
        { id: 'one', field: 'id' },
      ],
      [{ ...trip, body: null }, { id: trip.id }],
      [null, { id: null }],
    ] as const;
    const answer = syncAnswerSchema.parse(await sync(user, [...bad.map(([sent]) => sent), trip]));
    expect(answer.results).toMatchObject([
      ...bad.map(([, fault]) => ({ status: 'rejected', reason: 'invalid', ...fault })),
      { status: 'accepted' },
    ]);
    expect(answer.records).toEqual([trip]);
  });

  it('refuses an oversized record, and an id that another record has', async () => {
    const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
    const countryNightPrices = Object.fromEntries(
      letters.flatMap(a => letters.map(b => [a + b, {}])),
    );
    const stranger = { ...expenseRecord(tripRecord()), id: expense.id };
    expect(await outcomes(edited(trip, 1, { countryNightPrices }), expense, stranger)).toEqual([
      'tooLarge',
      'accepted',
      'idInUse',
    ]);
  });

  it('takes any clock, but no time that would leave no later one', async () => {
    const times = [0, Number.MAX_SAFE_INTEGER, 8.64e15, 8.64e15 + 999_999, 8.64e15 + 1_000_001];
    expect(await outcomes(...times.map(time => edited(trip, time)))).toEqual([
      'accepted',
      'invalid',
      'accepted',
      'accepted',
      'accepted',
    ]);
    expect(await syncAll(user)).toEqual([edited(trip, times[4])]);
  });

  it('into a full account still edits, and makes room by deleting a trip', async () => {
    const records = tripWithExpenses(MAX_RECORDS - 1);
    await syncAll(user, records);
    expect(await outcomes(trip, expense, edited(records[1], 2000))).toEqual([
      'accepted',
      'accountFull',
      'accepted',
    ]);
    await sync(user, [tombstone(records[0], 2000)]);
    expect(await outcomes(expense)).toEqual(['accepted']);
  });

  it('is refused whole for another protocol or too many records', async () => {
    expect((await user.post('/sync', { protocol: 0, records: [trip] })).status).toBe(426);
    expect((await trySync(user, tripWithExpenses(201))).status).toBe(413);
    expect(await syncAll(user)).toEqual([]);
  });
});

describe('a deleted trip', () => {
  const deletion = tombstone(trip, 500);

  it('wins over a later edit, and takes its children but no others', async () => {
    const other = tripWithExpenses(2);
    await sync(user, [trip, expense, ...other]);
    const around = [expenseRecord(trip), deletion, expenseRecord(trip)];
    expect(await syncAll(user, around)).toEqual([...other, deletion]);
  });

  it('answers a late edit, a late child and a second delete with its tombstone', async () => {
    await sync(user, [expense]);
    await sync(user, [deletion]);
    const late = [edited(trip, 9000), edited(expense, 9000), tombstone(trip, 9000)];
    const answer = await sync(user, late);
    expect(answer.results).toEqual(
      late.map(({ id }) => ({ id, status: 'superseded', record: deletion })),
    );
    expect(answer.records).toEqual([deletion]);
  });
});

describe('a cursor', () => {
  it('pages by 500, and gives again a record that changes meanwhile', async () => {
    const records = tripWithExpenses(1000);
    await syncAll(user, records);
    const first = await sync(user);
    expect(first).toMatchObject({ records: records.slice(0, 500), more: true });
    expect((await sync(user, [], first.cursor)).more).toBe(false);
    await sync(user, [edited(records[7], 2000)]);
    const second = await sync(user, [], first.cursor);
    expect(second).toMatchObject({ records: records.slice(500), more: true });
    expect((await sync(user, [], second.cursor)).records).toEqual([edited(records[7], 2000)]);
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
  const guesses = [
    tombstone(expense, 1),
    edited(trip, 9000, { name: 'Mine' }),
    tombstone(trip, 9001),
  ];
  const { results } = await sync(stranger, guesses);
  expect(results).toEqual(guesses.map(({ id }) => ({ id, status: 'accepted' })));
  await stranger.delete('/account');
  expect(await syncAll(user)).toEqual([trip, expense]);
});
