import type { StoredRecord } from '@sulear/core/contract';
import pg from 'pg';
import { expect, it, onTestFinished } from 'vitest';
import { startApi, type TestApi, type TestUser } from '../support/api.ts';
import { createClient } from '../support/client.ts';
import { createDatabase, query, startCluster } from '../support/database.ts';
import { sync, syncAll, tripRecord, tripWithExpenses, trySync } from '../support/sync-records.ts';

async function startCopy(databaseUrl?: string) {
  const api = await startApi({ databaseUrl });
  onTestFinished(api.stop);
  return api;
}

/** Four phones push without pause until `crash` cuts them off. Returns what was acknowledged. */
async function pushThrough(user: TestUser, crash: () => Promise<void>) {
  const acknowledged: StoredRecord[] = [];
  const phones = Array.from({ length: 4 }, async () => {
    for (;;) {
      const records = tripWithExpenses(10);
      const answer = await trySync(user, records).catch(() => ({ status: 'no answer' }));
      if (answer.status !== 200) {
        return answer.status;
      }
      acknowledged.push(...records);
    }
  });
  await expect.poll(() => acknowledged.length).toBeGreaterThan(200);
  await crash();
  return { endings: new Set(await Promise.all(phones)), acknowledged };
}

async function expectKept(api: TestApi, { token }: TestUser, acknowledged: StoredRecord[]) {
  const kept = new Set((await syncAll(createClient(api.url, token))).map(record => record.id));
  expect(acknowledged.filter(record => !kept.has(record.id))).toEqual([]);
  expect(kept.size % 10, 'no push is half stored').toBe(0);
}

it('loses nothing acknowledged when the API is killed', async () => {
  const api = await startCopy();
  const user = await api.signIn();
  const { acknowledged } = await pushThrough(user, api.kill);
  await expectKept(await startCopy(api.databaseUrl), user, acknowledged);
});

it('loses nothing acknowledged when PostgreSQL is killed, and recovers by itself', async () => {
  const cluster = await startCluster();
  onTestFinished(cluster.remove);
  const api = await startCopy(cluster.url);
  const user = await api.signIn();
  const { acknowledged, endings } = await pushThrough(user, cluster.kill);
  expect(endings).toEqual(new Set([503]));
  await expect.poll(async () => (await api.get('/health')).body.code).toBe('unavailable');

  await cluster.restart();
  await expect.poll(async () => (await api.get('/health')).body.status).toBe('ok');
  await expectKept(api, user, acknowledged);
});

it('asks each phone that synced since a restored backup to send everything again', async () => {
  const live = await createDatabase();
  const backupUrl = `${live.url}_backup`;
  const [liveName, backupName] = [live.url, backupUrl].map(url => new URL(url).pathname.slice(1));
  const first = await startApi({ databaseUrl: live.url });
  const { token } = await first.signIn();
  const on = (api: TestApi) => createClient(api.url, token);
  const [phone, tablet] = [await sync(on(first)), await sync(on(first))];
  await first.stop();
  await query(process.env.TEST_CLUSTER_URL!, `CREATE DATABASE ${backupName} TEMPLATE ${liveName}`);

  const lost = tripRecord();
  const { cursor } = await sync(on(await startCopy(live.url)), [lost], phone.cursor);

  const restored = on(await startCopy(backupUrl));
  // The tablet saw nothing after the backup, and raises the revision past the phone's.
  await sync(restored, tripWithExpenses(5), tablet.cursor);
  expect((await trySync(restored, [], cursor)).status).toBe(409);
  expect((await trySync(restored, [], cursor)).status).toBe(409);
  expect(await syncAll(restored, [lost])).toHaveLength(6);
});

it('finishes a sync in hand before it stops', async () => {
  const database = await createDatabase();
  const api = await startApi({ databaseUrl: database.url });
  const user = await api.signIn();
  const holder = new pg.Client(database.url);
  await holder.connect();
  await holder.query('BEGIN; SELECT FROM users FOR UPDATE');
  const answer = trySync(user, [tripRecord()]);
  const waiting = `SELECT FROM pg_stat_activity
                   WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await expect.poll(() => api.sql(waiting)).toHaveLength(1);

  const stopped = api.stop();
  await expect.poll(() => api.get('/health').catch(() => 'closed')).toBe('closed');
  await holder.end();
  expect((await answer).body.results).toMatchObject([{ status: 'accepted' }]);
  await stopped;
});
