import { digest } from '@sulear/backend/auth/digest.ts';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { listen, LOOPBACK } from '../../dev/stack/ports.ts';
import { startApi, type TestApi } from '../support/api.ts';
import { expenseRecord, sync, tripRecord, trySync } from '../support/sync-records.ts';

let api: TestApi;
beforeAll(async () => void (api = await startApi({ env: { LOG_LEVEL: 'info' } })));
afterAll(() => api?.stop());

const MENDOZA = { lat: -32.88946, lon: -68.84584 };
const SANTIAGO = { lat: -33.44889, lon: -70.66927 };

async function everyRow() {
  const [{ dump }] = await api.sql(`SELECT schema_to_xml('public', true, false, '')::text AS dump`);
  return dump as string;
}

const foundIn = (text: string, secrets: string[]) =>
  secrets.filter(secret => text.includes(secret));

it('logs route patterns, and nothing that a traveller sent', async () => {
  const user = await api.signIn('helena.prado@example.com');
  await user.get('/places/search', { q: 'uspallata', ...MENDOZA });
  await user.get('/geocode/reverse', MENDOZA);
  await user.get('/geocode/reverse', { lat: 132.88946, lon: 'uspallata' });
  await user.post('/routes/legs', { vehicle: 'car', pairs: [{ from: MENDOZA, to: SANTIAGO }] });
  await user.post('/ai/draft', {
    prompt: 'three days in uspallata',
    vehicle: 'car',
    days: 3,
    country: 'AR',
  });
  await user.get('/map/tiles/9/158/305.pbf');
  await user.get('/map/uspallata/9/158/305');
  await user.get('/uspallata', MENDOZA);
  await user.get('/posts/uspallata%zz');
  // PostgreSQL's error quotes the text that it could not read as a number.
  await api.sql(`ALTER TABLE records ADD CONSTRAINT broken CHECK ((body->>'name')::int > 0)`);
  const failed = await trySync(user, [tripRecord('uspallata')]);
  await api.sql('ALTER TABLE records DROP CONSTRAINT broken');
  await user.get('/posts/uspallata/replies');

  await expect.poll(api.logs).toContain('"route":"/posts/:id/replies","status":400');
  expect(api.logs()).toContain('"type":"DatabaseError","code":"22P02"');
  const secrets = ['uspallata', '32.88', '68.84', '33.44', '158/305', 'helena', LOOPBACK];
  const everything = api.logs() + JSON.stringify(failed.body);
  expect(foundIn(everything, [...secrets, user.token, user.user.id])).toEqual([]);
});

it("lets a phone's cache keep map files, and nothing else", async () => {
  const { token } = await api.signIn();
  const caching = async (path: string) => {
    const answer = await fetch(api.url + path, { headers: { authorization: `Bearer ${token}` } });
    return answer.headers.get('cache-control');
  };
  for (const path of ['/account', '/posts', '/places/search?q=uspallata', '/map/nothing']) {
    expect(await caching(path), path).toBe('no-store');
  }
  expect(await caching('/map/style.json')).toBe('public, max-age=86400');
});

it('answers 503 while mail is refused, without logging or locking out the address', async () => {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) => done(new Error(`No mailbox ${address}`)),
  });
  onTestFinished(() => smtp.close());
  const SMTP_URL = `smtp://${LOOPBACK}:${await listen(smtp.server, 0)}`;
  const copy = await startApi({ databaseUrl: api.databaseUrl, env: { SMTP_URL } });
  onTestFinished(copy.stop);

  const email = 'otavio@example.com';
  for (let attempt = 0; attempt < 6; attempt++) {
    expect((await copy.post('/auth/session', { email })).status).toBe(503);
  }
  await expect.poll(copy.logs).toContain('EENVELOPE');
  expect(copy.logs()).not.toContain('otavio');
  expect((await api.signIn(email)).user.email).toBe(email);
});

it('stores no token, and no code or address before it is proved', async () => {
  const { token } = await api.signIn();
  const code = await api.requestCode('visitor@example.com');
  expect(foundIn(await everyRow(), [token, `>${code}<`, 'visitor'])).toEqual([]);
});

it('holds nothing of a deleted account in any table', async () => {
  const [user, other] = [await api.signIn('leaver@example.com'), await api.signIn()];
  const trip = tripRecord('my trip');
  const { body: post } = await other.post('/posts', { kind: 'help', title: 'Pneu', body: 'Furou' });
  await user.patch('/account', { displayName: 'my name' });
  await sync(user, [trip, expenseRecord(trip, 'my note')]);
  await user.post('/posts', { kind: 'tip', title: 'my title', body: 'my tip' });
  await user.post(`/posts/${post.id}/replies`, { body: 'my reply' });
  await user.post(`/posts/${post.id}/report`);
  const { body: reply } = await other.post(`/posts/${post.id}/replies`, { body: 'Resolvi' });
  await user.post(`/posts/${post.id}/replies/${reply.id}/report`);
  await user.post('/ai/draft', {
    prompt: 'Mendoza and Santiago',
    vehicle: 'car',
    days: 5,
    country: 'AR',
  });
  await api.sql(`INSERT INTO entitlements VALUES ($1, 'annual', false, now())`, [user.user.id]);
  const traces = [
    user.user.id,
    'leaver',
    digest(user.email),
    trip.id,
    'my name',
    'my trip',
    'my note',
    'my tip',
    'my reply',
  ];
  expect(foundIn(await everyRow(), traces)).toEqual(traces);

  await user.delete('/account');
  // Its id stays for a few seconds, on its way to DELETIONS_FILE.
  const left = async () => foundIn(await everyRow(), [...traces, 'Furou']);
  await expect.poll(left, { timeout: 30_000, interval: 500 }).toEqual(['Furou']);
});
