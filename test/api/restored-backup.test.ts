import { appendFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { startApi } from '../support/api.ts';
import { createClient } from '../support/client.ts';
import { createDatabase } from '../support/database.ts';
import { pgDump, pgRestore, runSulear } from '../support/operator.ts';
import { invite, removeMember, share } from '../support/sharing.ts';
import { eraseTrip, sync, syncAll, tripRecord } from '../support/sync-records.ts';
import { tempDir } from '../support/temp-dir.ts';

it('ends every session and repeats later deletions, though the database was lost', async () => {
  const dir = tempDir('deletions');
  onTestFinished(dir.remove);
  const env = { DELETIONS_FILE: path.join(dir.path, 'deletions.jsonl') };
  appendFileSync(env.DELETIONS_FILE, '\n{"at":"A line that a crash cut sh');
  const api = await startApi({ env });
  const [owner, removed, returned, signedOut, deleted] = await Promise.all(
    Array.from({ length: 5 }, () => api.signIn()),
  );
  const [shared, erased, newer, inherited] = ['Shared', 'Erased', 'Newer', 'Inherited'].map(
    tripRecord,
  );
  await sync(owner, [shared, erased]);
  await share(owner, shared.id, returned);
  await removeMember(owner, shared.id, returned);
  await share(owner, shared.id, returned, removed);
  await share(owner, erased.id, returned);
  await sync(deleted, [inherited]);
  await share(deleted, inherited.id, returned);
  const withdrawn = await invite(owner, shared.id, signedOut.email);
  const [post, , kept] = await Promise.all(
    [owner, deleted, returned].map(user =>
      user.post('/posts', { kind: 'tip', title: user.email, body: 'Wind' }),
    ),
  );
  const replies = `/posts/${kept.body.id}/replies`;
  const reply = await owner.post(replies, { body: '11 91234-5678' });
  await returned.post(`/posts/${post.body.id}/replies`, { body: 'Goes with its post' });
  const usedCode = { email: owner.email, code: await api.requestCode(owner.email) };
  const backup = pgDump(api.databaseUrl);

  await api.post('/auth/session', usedCode);
  await signedOut.delete('/auth/session');
  await deleted.delete('/account');
  await owner.delete(`/posts/${post.body.id}`);
  await owner.delete(`${replies}/${reply.body.id}`);
  await sync(owner, [newer]);
  await share(owner, newer.id, removed);
  await eraseTrip(owner, erased.id);
  await eraseTrip(owner, newer.id);
  await removeMember(owner, shared.id, removed);
  await owner.delete(`/invitations/${withdrawn}`);
  await api.stop();

  const { url, remove } = await createDatabase();
  onTestFinished(remove);
  pgRestore(url, backup);
  const finish = () => runSulear('finish-restore', { ...env, DATABASE_URL: url });
  expect(await finish()).toEqual({
    exit: 0,
    output: 'Deletions repeated: 8 of 9 on file. Sessions ended: 4.',
  });
  expect((await finish()).output).toContain('repeated: 0 of 9');
  const restored = await startApi({ env, databaseUrl: url });
  onTestFinished(restored.stop);

  const statusOf = async ({ token }) =>
    (await createClient(restored.url, token).get('/account')).status;
  expect(await Promise.all([owner, signedOut, deleted].map(statusOf))).toEqual([401, 401, 410]);
  expect((await restored.post('/auth/session', usedCode)).body.code).toBe('wrong_code');
  expect((await restored.signIn(deleted.email)).user.id).not.toBe(deleted.user.id);
  expect(await restored.sql('SELECT title FROM posts')).toEqual([{ title: returned.email }]);
  expect(await restored.sql('SELECT FROM replies')).toEqual([]);

  async function tripsOf({ email }, resent = []) {
    const records = await syncAll(await restored.signIn(email), resent);
    return [shared, erased, newer, inherited].map(trip => {
      const record = records.find(({ id }) => id === trip.id);
      return record?.gone ?? record?.body.name;
    });
  }
  expect(await tripsOf(owner, [erased, newer])).toEqual(['Shared', 'erased', 'erased', undefined]);
  expect(await tripsOf(returned)).toEqual(['Shared', 'removed', undefined, 'Inherited']);
  expect(await tripsOf(removed)).toEqual(['removed', undefined, 'removed', undefined]);
  expect((await (await restored.signIn(signedOut.email)).get('/invitations')).body).toEqual([]);
});
