import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startApi, type TestApi, type TestUser } from '../support/api.ts';
import { expenseRecord, sync, tripRecord } from '../support/sync-records.ts';

const PER_ADDRESS = 30;
const APP_ORIGIN = 'https://app.sulear.test';
const env = {
  REQUESTS_PER_ADDRESS_PER_MINUTE: String(PER_ADDRESS),
  REQUESTS_PER_ACCOUNT_PER_MINUTE: '3',
  SIGN_INS_PER_ADDRESS_PER_HOUR: '8',
  CORS_ORIGINS: `${APP_ORIGIN}/`,
};

let copies: TestApi[] = [];
let api: TestApi;
beforeAll(async () => {
  const proxied = { ...env, TRUST_PROXY: 'loopback' };
  api = await startApi({ env: proxied });
  copies = [await startApi({ env: proxied, databaseUrl: api.databaseUrl }), api];
});
afterAll(async () => {
  for (const copy of copies) {
    await copy.stop();
  }
});

/** A request as a proxy passes it on for `client`. */
function from(client: string, url: string, body?: object) {
  return fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'x-forwarded-for': client, 'content-type': 'application/json', origin: APP_ORIGIN },
    body: JSON.stringify(body),
  });
}

async function countRefused(count: number, call: (at: number) => Promise<{ status: number }>) {
  const answers = await Promise.all(Array.from({ length: count }, (_, at) => call(at)));
  return answers.filter(({ status }) => status === 429).length;
}

it('mails an address five codes an hour, whichever copy is asked', async () => {
  const email = `${randomUUID()}@example.com`;
  const ask = (at: number) => from('192.0.2.1', `${copies[at % 2].url}/auth/session`, { email });
  expect(await countRefused(12, ask)).toBe(7);
  const mails = () => copies.flatMap(copy => copy.inbox.messages(email));
  await expect.poll(() => mails().filter(({ subject }) => /\d{6}/.test(subject))).toHaveLength(5);
});

it("limits a client's sign-in calls across copies and across its IPv6 addresses", async () => {
  const guess = (at: number) =>
    from(`2001:db8::${at}`, `${copies[at % 2].url}/auth/session`, {
      email: `${randomUUID()}@example.com`,
      code: '123456',
    });
  expect(await countRefused(12, guess)).toBe(4);
});

it("limits a client's requests, but not its map files or other clients", async () => {
  const health = () => from('198.51.100.1', `${api.url}/health`);
  expect(await countRefused(PER_ADDRESS + 2, health)).toBe(2);
  const refusal = await health();
  expect((await refusal.json()).code).toBe('rate_limited');
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(refusal.headers.get('access-control-allow-origin')).toBe(APP_ORIGIN);
  const signedOut = await from('198.51.100.3', `${api.url}/account`);
  expect(signedOut.headers.get('access-control-allow-origin')).toBe(APP_ORIGIN);
  expect((await from('198.51.100.1', `${api.url}/map/style.json`)).status).toBe(200);
  expect((await from('198.51.100.2', `${api.url}/health`)).status).toBe(200);
});

it('believes a forwarded address only from a trusted proxy', async () => {
  const direct = await startApi({ env, databaseUrl: api.databaseUrl });
  copies.unshift(direct);
  const health = (at: number) => from(`203.0.113.${at}`, `${direct.url}/health`);
  expect(await countRefused(PER_ADDRESS + 2, health)).toBe(2);
});

it('limits an account, and no other with it', async () => {
  const [eager, other] = [await api.signIn(), await api.signIn()];
  expect(await countRefused(5, () => eager.get('/account'))).toBe(2);
  expect((await other.get('/account')).status).toBe(200);
});

/** One account for the tests of bodies, since this client has few sign-ins left. */
let sender: TestUser;

it.each([
  ['/auth/session', 256],
  ['/sync', 4096],
])('refuses over-long bodies for %s at %i KB, without waiting for them', async (path, kb) => {
  const { token } = (sender ??= await api.signIn());
  const request = http.request(api.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': kb * 1024 + 1,
    },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  expect(await json(response)).toMatchObject({ code: 'too_large' });
  request.destroy();
});

it('refuses a body of countless tiny values', async () => {
  const { body } = await (sender ??= await api.signIn()).post('/map/size', {
    boxes: Array(1e6).fill(0),
  });
  expect(body.code).toBe('too_large');
});

it('takes a full push of long records', async () => {
  const trip = tripRecord();
  const records = Array.from({ length: 200 }, () => expenseRecord(trip, '🦙'.repeat(500)));
  expect((await sync(await api.signIn(), records)).records).toEqual(records);
});
