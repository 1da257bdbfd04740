import { randomUUID } from 'node:crypto';
import { NO_ENTITLEMENT } from '@sulear/core/contract';
import { mapValues } from 'es-toolkit';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startApi, type TestApi, type TestUser } from '../support/api.ts';
import { runSulear } from '../support/operator.ts';
import { tempDir } from '../support/temp-dir.ts';

let api: TestApi;
beforeAll(async () => void (api = await startApi()));
afterAll(() => api?.stop());

const sulear = (command: string, DATABASE_URL = api.databaseUrl) =>
  runSulear(command, { DATABASE_URL });

it('grants a plan that lapses by itself or is revoked', async () => {
  const user = await api.signIn();
  const entitlement = async () => (await user.get('/account')).body.entitlement;
  await sulear(`plan grant ${user.email.toUpperCase()} annual --days 10`);
  const granted = await entitlement();
  expect(granted).toMatchObject({ active: true, plan: 'annual', inTrial: false });
  expect((Date.parse(granted.expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(10, 0);

  await api.sql(`UPDATE entitlements SET expires_at = now() - interval '1 second'`);
  expect(await entitlement()).toMatchObject({ active: false, plan: 'annual' });
  await sulear(`plan revoke ${user.email}`);
  expect(await entitlement()).toEqual(NO_ENTITLEMENT);
});

it('lists, restores and removes a reported post', async () => {
  const [author, ...readers] = await Promise.all(Array.from({ length: 7 }, () => api.signIn()));
  const { body: post } = await author.post('/posts', {
    kind: 'tip',
    title: 'Oferta',
    body: 'a\x1b[2Jb',
  });
  const statusAfterReports = async (by: TestUser[]) => {
    await Promise.all(by.map(user => user.post(`/posts/${post.id}/report`)));
    return (await author.get(`/posts/${post.id}`)).status;
  };
  expect(await statusAfterReports(readers.slice(0, 3))).toBe(404);
  const { output } = await sulear('reports list');
  expect(output).toContain(post.id);
  expect(output).toContain('    Oferta\n    a [2Jb');

  await sulear(`reports restore ${post.id}`);
  expect(await statusAfterReports(readers.slice(0, 5))).toBe(200);
  expect(await statusAfterReports(readers.slice(5))).toBe(404);

  await sulear(`reports remove ${post.id}`);
  expect(await api.sql('SELECT FROM posts')).toEqual([]);
});

it('lists, restores and removes a reported reply, and leaves its post', async () => {
  const [author, ...readers] = await Promise.all(Array.from({ length: 4 }, () => api.signIn()));
  const { body: post } = await author.post('/posts', {
    kind: 'help',
    title: 'Pneu',
    body: 'Furou',
  });
  const replies = `/posts/${post.id}/replies`;
  const { body: reply } = await author.post(replies, { body: '11 91234-5678' });
  const report = (by: TestUser) => by.post(`${replies}/${reply.id}/report`);
  await report(readers[0]);
  expect((await sulear('reports list --all')).output).toContain(reply.id);
  await Promise.all(readers.map(report));
  expect((await sulear('reports list')).output).toContain('    11 91234-5678');

  await sulear(`reports restore ${reply.id}`);
  expect((await author.get(replies)).body.replies).toEqual([reply]);
  await sulear(`reports remove ${reply.id}`);
  expect((await author.get(replies)).body.replies).toEqual([]);
});

it.each([
  ['plan grant nobody@example.com monthly', 'No account has the address'],
  ['plan grant a@example.com weekly', 'monthly, annual'],
  [`reports restore ${randomUUID()}`, 'No post or reply has that id'],
  ['finish-restore lost.jsonl', 'add --deletions-lost'],
  [`finish-restore ${import.meta.filename}`, 'Line 1 of'],
])('explains a failure: %#', async (command, message) => {
  expect(await sulear(command)).toEqual({ exit: 1, output: expect.stringContaining(message) });
});

it('asks only for the setting that a command uses', async () => {
  expect(await sulear('reports list', '')).toEqual({ exit: 1, output: 'DATABASE_URL: is not set' });
});

it('reads an extract that Compose passes in quotes', async () => {
  const dir = tempDir('quoted');
  onTestFinished(() => dir.remove());
  const { output } = await runSulear('build-map', {
    // Every variable is read as a line of .env, so none may come from the shell.
    ...mapValues(process.env, () => undefined),
    COMPOSE_POSTGRES_PASSWORD: 'unused',
    MAP_DATA_DIR: dir.path,
    OSM_EXTRACT: "'no such.osm.pbf'",
  });
  expect(output).toBe('There is no file at no such.osm.pbf.');
});

it('prints, with no settings, the OpenAPI document that the API serves', async () => {
  const printed = JSON.parse((await sulear('openapi', '')).output);
  const { body: served } = await (await api.signIn()).get('/openapi.json');
  expect(served).toMatchObject(printed);
  const { schema } = printed.paths['/posts'].post.requestBody.content['application/json'];
  expect(schema.properties.title.maxLength).toBe(100);
});
