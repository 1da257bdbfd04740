import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startApi } from '../support/api.ts';
import { createClient } from '../support/client.ts';
import { createDatabase } from '../support/database.ts';
import { pgDump, pgRestore, runSulear } from '../support/operator.ts';
import { eraseTrip, sync, syncAll, tripRecord } from '../support/sync-records.ts';
import { startSyncServer } from '../support/sync-server.ts';
import { tempDir } from '../support/temp-dir.ts';

it('ends every session and repeats later deletions, though the database was lost', async () => {
  const dir = tempDir('deletions');
  onTestFinished(dir.remove);
  const env = { DELETIONS_FILE: path.join(dir.path, 'deletions.jsonl') };
  appendFileSync(env.DELETIONS_FILE, '\n{"at":"A line that a crash cut sh');
  const lost = await startSyncServer();
  const api = await startApi({ env, databaseUrl: lost.url });
  const [owner, removed, returned, signedOut, deleted] = await Promise.all(
    Array.from({ length: 5 }, () => api.signIn()),
  );
  const [shared, erased, newer] = ['Shared', 'Erased', 'Newer'].map(tripRecord);
  await sync(owner, [shared, erased]);
  const members = (change, trip, { user }) => lost.trips[change](owner.user.id, trip.id, user.id);
  for (const change of ['addMember', 'removeMember', 'addMember']) {
    await members(change, shared, returned);
  }
  await members('addMember', erased, returned);
  await members('addMember', shared, removed);
  const [post] = await Promise.all(
    [owner, deleted, returned].map(user =>
      user.post('/posts', { kind: 'tip', title: user.email, body: 'Wind' }),
    ),
  );
  const usedCode = { email: owner.email, code: await api.requestCode(owner.email) };
  const backup = pgDump(lost.url);

  await api.post('/auth/session', usedCode);
  await signedOut.delete('/auth/session');
  await deleted.delete('/account');
  await owner.delete(`/posts/${post.body.id}`);
  await sync(owner, [newer]);
  await eraseTrip(owner, erased.id);
  await eraseTrip(owner, newer.id);
  await members('removeMember', shared, removed);
  await api.stop();
  await lost.stop();

  const { url, remove } = await createDatabase();
  onTestFinished(remove);
  pgRestore(url, backup);
  const finish = () => runSulear('finish-restore', { ...env, DATABASE_URL: url });
  expect(await finish()).toEqual({
    exit: 0,
    output: 'Deletions repeated: 6 of 7 on file. Sessions ended: 4.',
  });
  expect((await finish()).output).toContain('repeated: 0 of 7');
  const restored = await startApi({ env, databaseUrl: url });
  onTestFinished(restored.stop);

  const statusOf = async ({ token }) =>
    (await createClient(restored.url, token).get('/account')).status;
  expect(await Promise.all([owner, signedOut, deleted].map(statusOf))).toEqual([401, 401, 410]);
  expect((await restored.post('/auth/session', usedCode)).body.code).toBe('wrong_code');
  expect((await restored.signIn(deleted.email)).user.id).not.toBe(deleted.user.id);
  expect(await restored.sql('SELECT title FROM posts')).toEqual([{ title: returned.email }]);

  async function tripsOf({ email }, resent = []) {
    const records = await syncAll(await restored.signIn(email), resent);
    return [shared, erased, newer].map(trip => {
      const record = records.find(({ id }) => id === trip.id);
      return record?.gone ?? record?.body.name;
    });
  }
  expect(await tripsOf(owner, [erased, newer])).toEqual(['Shared', 'erased', 'erased']);
  expect(await tripsOf(returned)).toEqual(['Shared', 'erased', undefined]);
  expect(await tripsOf(removed)).toEqual(['removed', undefined, undefined]);
});
