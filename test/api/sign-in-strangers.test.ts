import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startApi, type TestApi } from '../support/api.ts';

let api: TestApi;
beforeAll(async () => void (api = await startApi({ env: { TRUST_PROXY: 'loopback' } })));
afterAll(() => api?.stop());

const [WIFI, MOBILE, STRANGER] = ['192.0.2.1', '2001:db8:1::1', '198.51.100.1'];
const LONG_CODE = /\d{4}( \d{4}){3}/;

const newEmail = () => `${randomUUID()}@example.com`;
const aliasOf = (email: string, tag: number) => email.replace('@', `+${tag}@`);
const times = <T>(count: number, call: (at: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, at) => call(at)));
const mailsTo = (email: string) =>
  api.inbox.messages().filter(({ to }) => to.replace(/\+\d+/, '') === email);
const mailed = (email: string, pattern = /\b\d{6}\b/) =>
  api.inbox.messages(email).flatMap(({ text }) => text.match(pattern)?.[0] ?? []);

const promised = new Map<string, number>();

/** On a busy machine, the API stops waiting for a mail before it has arrived. */
async function awaitCode(email: string) {
  const count = (promised.get(email) ?? 0) + 1;
  promised.set(email, count);
  await expect.poll(() => mailed(email).length).toBeGreaterThanOrEqual(count);
}

/** A client behind the proxy. With no `askerId`, it calls as the first release of the app does. */
function at(ip: string, askerId?: string) {
  async function call(email: string, code?: string) {
    const { status } = await fetch(`${api.url}/auth/session`, {
      method: 'POST',
      headers: { 'x-forwarded-for': ip, 'content-type': 'application/json' },
      body: JSON.stringify({ email, code: code?.replaceAll(' ', ''), askerId }),
    });
    if (status === 202) {
      await awaitCode(email);
    }
    return status;
  }
  const wrongFor = (email: string) => (mailed(email).includes('000000') ? '000001' : '000000');
  return {
    ask: (email: string) => call(email),
    type: (email: string, code = mailed(email)[0]) => call(email, code),
    guess: (email: string, count: number) => times(count, () => call(email, wrongFor(email))),
  };
}

async function letPass(hours: number) {
  for (const table of ['sign_in_codes', 'mailed_codes', 'long_codes']) {
    await api.sql(`UPDATE ${table} SET expires_at = expires_at - make_interval(hours => $1)`, [
      hours,
    ]);
  }
}

describe('a stranger who asks for codes and guesses wrong', () => {
  it.each([
    ['one address', () => STRANGER],
    ['all over an IPv6 /48', (count: number) => `2001:db8:bad:${count}::1`],
  ])('from %s, hour after hour, leaves the owner a way in', async (_, addressOf) => {
    const email = newEmail();
    for (let hour = 0; hour < 5; hour++) {
      await letPass(1);
      await times(20, count => at(addressOf(count)).ask(email));
      await times(5, count => at(addressOf(count)).guess(email, 1));
    }
    expect(mailed(email)).toHaveLength(20);
    expect(await at(WIFI).ask(email)).toBe(202);
    expect(await at(WIFI).type(email)).toBe(200);
  });

  it("cannot void the owner's code, from however many addresses", async () => {
    const email = newEmail();
    await at(WIFI).ask(email);
    const [code] = mailed(email);
    await times(20, count => at(`203.0.113.${count}`).ask(email));
    await times(20, count => at(`203.0.113.${count}`).guess(email, 2));
    expect(await at(WIFI).type(email, code)).toBe(200);
  });

  it.each([undefined, randomUUID()])(
    'leaves the code to a phone that has left the Wi-Fi: %#',
    async askerId => {
      const email = newEmail();
      await at(WIFI, askerId).ask(email);
      await at(STRANGER).guess(email, 20);
      expect(await at(MOBILE, askerId).type(email)).toBe(200);
    },
  );

  it("cannot void the app's code from the same campsite Wi-Fi", async () => {
    const [email, owner] = [newEmail(), at(WIFI, randomUUID())];
    await owner.ask(email);
    await Promise.all([at(WIFI).guess(email, 10), at(WIFI, randomUUID()).guess(email, 10)]);
    expect(await at(WIFI).type(email)).toBe(401);
    expect(await owner.type(email)).toBe(200);
  });

  it('gets ten tries at a code in all, whatever addresses and ids they use', async () => {
    const email = newEmail();
    await at(STRANGER).ask(email);
    await times(5, () => at(STRANGER, randomUUID()).guess(email, 1));
    expect(await at(STRANGER, randomUUID()).type(email)).toBe(401);
    await times(5, count => at(`203.0.113.${count}`).guess(email, 1));
    expect(await at('203.0.113.99').type(email)).toBe(401);
  });

  it('wins no new codes by signing in to an alias that is their own', async () => {
    const email = newEmail();
    await times(5, () => at(STRANGER).ask(email));
    await api.signIn(aliasOf(email, 1));
    expect(await at(STRANGER).ask(email)).toBe(429);
  });
});

describe('strangers on many networks, with many aliases', () => {
  const flood = (email: string, round = 0) =>
    times(20, count => at(`10.0.${round}.${count}`).ask(aliasOf(email, count)));

  it('get a mailbox 15 codes in an hour, 30 in a day and 50 in a month', async () => {
    const email = newEmail();
    const sent = [];
    for (const [round, hours] of [0, 1, 1, 24, 1, 24 * 28].entries()) {
      await letPass(hours);
      sent.push((await flood(email, round)).filter(status => status === 202).length);
    }
    expect(sent).toEqual([15, 15, 0, 15, 5, 0]);
    await expect.poll(() => mailsTo(email), { message: 'and a long code a day' }).toHaveLength(53);
  });

  it.each([
    ['an account at an alias', async plain => (await api.signIn(aliasOf(plain, 99))).email],
    ['a newcomer', async plain => plain],
  ])('leave %s a long code, which opens only that account, once', async (_, ownAddress) => {
    const plain = newEmail();
    const email = await ownAddress(plain);
    await flood(plain);
    expect(await times(3, () => at(WIFI).ask(email))).toEqual([429, 429, 429]);
    await expect.poll(() => mailed(email, LONG_CODE)).toHaveLength(1);
    const [code] = mailed(email, LONG_CODE);
    await times(20, () => at(WIFI).type(email, '0'.repeat(16)));
    expect(await at(WIFI).type(aliasOf(plain, 1), code)).toBe(401);
    expect((await times(3, () => at(MOBILE).type(email, code))).sort()).toEqual([200, 401, 401]);
  });

  it('leave no long code that lasts over a day', async () => {
    const email = newEmail();
    await times(6, () => at(STRANGER).ask(email));
    await expect.poll(() => mailed(email, LONG_CODE)).toHaveLength(1);
    await letPass(24);
    expect(await at(WIFI).type(email, mailed(email, LONG_CODE)[0])).toBe(401);
  });
});

it('takes a first code that arrives after a second was asked for, and then neither', async () => {
  const [email, owner] = [newEmail(), at(WIFI, randomUUID())];
  await owner.ask(email);
  await owner.ask(email);
  const [second, first] = mailed(email);
  expect([await owner.type(email, first), await owner.type(email, second)]).toEqual([200, 401]);
});
