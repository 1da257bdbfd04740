import { markerOf, setDeleted } from '@sulear/core/sync';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { query } from '../support/database.ts';
import {
  deleted,
  edited,
  expenseRecord,
  sync,
  syncAll,
  tripRecord,
  tripWithExpenses,
} from '../support/sync-records.ts';
import { startSyncServer } from '../support/sync-server.ts';

const DAY = 86_400_000;

let server, now, owner, companion, trip, expense;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  now = Date.UTC(2027, 0, 1);
  [owner, companion] = [await server.account(() => now), await server.account(() => now)];
  [trip, expense] = tripWithExpenses(2);
  await sync(owner, [trip, expense]);
});

const ids = records => records.map(({ id }) => id).sort();
const outcomes = async (user, ...records) =>
  (await sync(user, records)).results.map(result => result.reason ?? result.status);

/** A phone that keeps its cursor. Each call pushes, and gives what is new. */
function phoneOf(user) {
  let cursor = null;
  return async function exchange(records = []) {
    const answer = await sync(user, records, cursor);
    ({ cursor } = answer);
    return [...answer.records, ...(answer.more ? await exchange() : [])];
  };
}

async function daysPass(days: number) {
  now += days * DAY;
  await server.trips.eraseLapsed(new Date(now));
}

describe('a deleted trip', () => {
  it('takes changes for 30 days from when the server heard, and is then erased', async () => {
    const erasesAt = now + 30 * DAY;
    await sync(owner, [deleted(trip, now - 200 * DAY)]);
    await daysPass(29);
    const late = expenseRecord(trip);
    await sync(owner, [late, edited(trip, now, { name: 'Renamed' })]);
    expect(await syncAll(owner)).toMatchObject([
      expense,
      late,
      { deleted: true, erasesAt, body: { name: 'Renamed' } },
    ]);

    await daysPass(1);
    const marker = markerOf(trip.id, 'erased');
    expect(await sync(owner, [setDeleted(trip, false, now), late])).toMatchObject({
      results: [{ record: marker }, { record: marker }],
      records: [marker],
    });
  });

  it('is safe once restored, and has 30 days again after a second delete', async () => {
    await sync(owner, [deleted(trip, now)]);
    await daysPass(20);
    await sync(owner, [setDeleted(trip, false, now)]);
    await expect(server.trips.eraseDeleted(owner.id, trip.id)).rejects.toThrow('not in Recently');
    await daysPass(20);
    await sync(owner, [deleted(trip, now)]);
    await daysPass(29);
    expect(ids(await syncAll(owner))).toEqual(ids([trip, expense]));
  });
});

describe('a companion', () => {
  const join = (user = companion) => user === owner || server.share(owner, trip.id, user);

  it('pulls the trip from its beginning, then only what changes, and no other trip', async () => {
    const earlier = Array.from({ length: 600 }, () => expenseRecord(trip));
    await syncAll(owner, [...earlier, ...tripWithExpenses(3)]);
    // Its own revisions run past all of the trip's.
    await syncAll(companion, tripWithExpenses(700));
    const [theirs, ours] = [phoneOf(companion), phoneOf(owner)];
    await Promise.all([theirs(), ours()]);

    await join();
    expect(ids(await theirs())).toEqual(ids([trip, expense, ...earlier]));
    expect(await ours()).toMatchObject([
      { members: [{ userId: owner.id }, { userId: companion.id }] },
    ]);
    const paid = expenseRecord(trip);
    await theirs([paid, tripRecord()]);
    expect(await ours()).toEqual([paid]);
    expect(await theirs()).toEqual([]);
  });

  it('misses nothing while all the members push at once and others join', async () => {
    const others = await Promise.all(Array.from({ length: 5 }, () => server.account()));
    const all = [trip, expense];
    const phones = await Promise.all(
      [owner, ...others].map(async user => {
        const [exchange, held] = [phoneOf(user), []];
        held.push(...(await exchange(tripWithExpenses(4))));
        await join(user);
        for (let round = 0; round < 10; round++) {
          const paid = expenseRecord(trip);
          all.push(paid);
          held.push(paid, ...(await exchange([paid])), ...(await exchange([tripRecord()])));
        }
        return async () =>
          [...held, ...(await exchange())].filter(({ tripId }) => tripId === trip.id);
      }),
    );
    for (const held of phones) {
      expect([...new Set(ids(await held()))]).toEqual(ids(all));
    }
  });

  it('may edit a deleted trip, but not restore it', async () => {
    await join();
    const gone = deleted(trip, now);
    await sync(owner, [gone]);
    const versions = [trip, gone].map(version => edited(version, now++, { name: `Ours ${now}` }));
    expect(await outcomes(companion, ...versions, setDeleted(gone, false, now))).toEqual([
      'superseded',
      'accepted',
      'forbidden',
    ]);
  });

  it('inherits the trip and its count of records, whoever else joins or leaves just then', async () => {
    const [second, third] = [await server.account(), await server.account()];
    await join(second);
    await join();
    const { id } = await server.invitations.invite(owner.id, trip.id, third.email, 'en');
    const paid = expenseRecord(trip);
    await Promise.all([
      server.accounts.remove(owner.id),
      server.accounts.remove(second.id),
      sync(companion, [paid]),
      server.invitations.accept(third.id, id).catch(({ code }) => expect(code).toBe('not_found')),
    ]);
    const records = await syncAll(companion);
    expect(ids(records)).toEqual(ids([trip, expense, paid]));
    expect(records).toContainEqual(
      expect.objectContaining({ ownerId: companion.id, inherited: true }),
    );
    expect(
      await query(server.url, 'SELECT record_count FROM users WHERE id = $1', [companion.id]),
    ).toEqual([{ record_count: 3 }]);
  });

  it('gets only a marker once removed, and everything again when let back in', async () => {
    await join();
    const theirs = phoneOf(companion);
    await theirs();
    await server.trips.removeMember(owner.id, trip.id, companion.id);
    const later = expenseRecord(trip);
    await sync(owner, [later]);
    expect(await theirs([expenseRecord(trip)])).toEqual([
      markerOf(trip.id, 'removed', expect.any(String)),
    ]);
    await join();
    expect(ids(await theirs())).toEqual(ids([trip, expense, later]));
  });

  it('cannot create a trip that names another owner', async () => {
    const sent = [trip, expense].map(record => ({ ...record, ownerId: owner.id }));
    expect(await outcomes(companion, ...sent)).toEqual(['forbidden', 'forbidden']);
    expect(await syncAll(companion)).toEqual([]);
  });
});
