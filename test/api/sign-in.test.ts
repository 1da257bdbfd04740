import { randomUUID } from 'node:crypto';
import { accountSchema, NO_ENTITLEMENT, sessionSchema } from '@sulear/core/contract';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { startApi, type TestApi } from '../support/api.ts';

let api: TestApi;
beforeAll(async () => void (api = await startApi()));
afterAll(() => api?.stop());

const newEmail = () => `${randomUUID()}@example.com`;
const redeem = (email: string, code: string) => api.post('/auth/session', { email, code });
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');
const times = <T>(count: number, call: (at: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, at) => call(at)));

describe('a sign-in code', () => {
  it('creates an account whose name says nothing of the address', async () => {
    const email = 'marina.duarte@example.com';
    const { status, body } = await redeem(email, await api.requestCode(email));
    expect(status).toBe(200);
    expect(sessionSchema.parse(body).user).toMatchObject({
      email,
      displayName: expect.stringMatching(/^Viajante \d{4}$/),
    });
  });

  it('finds the same account however the address is typed', async () => {
    const { email, user } = await api.signIn();
    const { body } = await redeem(` ${email.toUpperCase()} `, await api.requestCode(email));
    expect(body.user).toEqual(user);
  });

  it('is asked for with the same answer for known and new addresses', async () => {
    const known = await api.post('/auth/session', { email: (await api.signIn()).email });
    const unknown = await api.post('/auth/session', { email: newEmail() });
    expect([known.status, known.body]).toEqual([unknown.status, unknown.body]);
  });

  it.each([
    ['en-US,pt;q=0.8', 'is your Sulear code'],
    ['es-AR,en;q=0.5,pt-BR;q=0.9', 'é o seu código do Sulear'],
    ['de', 'é o seu código do Sulear'],
  ])('follows Accept-Language: %s', async (language, subject) => {
    const email = newEmail();
    await fetch(`${api.url}/auth/session`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'accept-language': language },
      body: JSON.stringify({ email }),
    });
    await expect.poll(() => api.inbox.messages(email)[0]?.subject).toContain(subject);
  });

  it('works once, even when sent ten times at once', async () => {
    const email = newEmail();
    const code = await api.requestCode(email);
    const answers = await times(10, () => redeem(email, code));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(answers.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(9);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong guesses answers %i', async (guesses, status) => {
    const email = newEmail();
    const code = await api.requestCode(email);
    await times(guesses, () => redeem(email, otherThan(code)));
    expect((await redeem(email, code)).status).toBe(status);
  });

  it('opens no other address', async () => {
    expect((await redeem(newEmail(), await api.requestCode(newEmail()))).status).toBe(401);
  });

  it('expires after ten minutes', async () => {
    const email = newEmail();
    const code = await api.requestCode(email);
    await api.sql(`UPDATE sign_in_codes SET expires_at = expires_at - interval '10 minutes'`);
    expect((await redeem(email, code)).status).toBe(401);
  });

  it('is not counted against an address that uses it', async () => {
    const email = newEmail();
    for (let count = 0; count < 6; count++) {
      await api.signIn(email);
    }
    expect(api.inbox.messages(email)).toHaveLength(6);
  });

  it.each(['', 'nobody', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'is not sent to %j',
    async email => {
      const { body } = await api.post('/auth/session', { email });
      expect(body).toEqual({ code: 'invalid_request', message: 'email: badEmail' });
    },
  );
});

describe('a session', () => {
  const idle = (userId: string, days: number) =>
    api.sql(
      'UPDATE sessions SET expires_at = expires_at - make_interval(days => $2) WHERE user_id = $1',
      [userId, days],
    );

  it("ends at sign-out, leaving the account's other phones signed in", async () => {
    const phone = await api.signIn();
    const tablet = await api.signIn(phone.email);
    expect((await phone.delete('/auth/session')).status).toBe(204);
    expect((await phone.get('/account')).body.code).toBe('unauthorized');
    expect((await tablet.get('/account')).status).toBe(200);
  });

  it('lapses after 180 idle days, counted from its last use', async () => {
    const phone = await api.signIn();
    const statuses = [];
    for (const days of [179, 179, 181]) {
      await idle(phone.user.id, days);
      statuses.push((await phone.get('/account')).status);
    }
    expect(statuses).toEqual([200, 200, 401]);
  });

  it('is swept away once lapsed, like an expired code', async () => {
    const [lapsed, live] = await times(2, () => api.signIn());
    await idle(lapsed.user.id, 181);
    await api.requestCode(newEmail());
    await api.sql('UPDATE sign_in_codes SET expires_at = now()');
    onTestFinished((await startApi({ databaseUrl: api.databaseUrl })).stop);
    const owners = (await api.sql('SELECT user_id FROM sessions')).map(row => row.user_id);
    expect(owners).toContain(live.user.id);
    expect(owners).not.toContain(lapsed.user.id);
    expect(await api.sql('SELECT FROM sign_in_codes')).toEqual([]);
  });
});

describe('an account', () => {
  it('starts with no plan, and can be renamed', async () => {
    const phone = await api.signIn();
    const { body } = await phone.patch('/account', { displayName: " Zé d'Ávila 🏍 " });
    expect(accountSchema.parse(body)).toEqual({
      user: { ...phone.user, displayName: "Zé d'Ávila 🏍" },
      entitlement: NO_ENTITLEMENT,
    });
    expect((await phone.get('/account')).body).toEqual(body);
  });

  it.each([
    [' ', 'required'],
    ['a'.repeat(41), 'tooLong:40'],
    ['a\0b', 'badCharacter'],
  ])('cannot be named %j', async (displayName, problem) => {
    const { body } = await (await api.signIn()).patch('/account', { displayName });
    expect(body.message).toBe(`displayName: ${problem}`);
  });

  it('once deleted, tells each of its phones, even after the address signs in anew', async () => {
    const phone = await api.signIn();
    const tablet = await api.signIn(phone.email);
    expect((await phone.delete('/account')).status).toBe(204);
    expect((await api.signIn(phone.email)).user.id).not.toBe(phone.user.id);
    for (const device of [phone, tablet]) {
      expect(await device.get('/posts')).toMatchObject({
        status: 410,
        body: { code: 'account_deleted' },
      });
    }
  });
});
