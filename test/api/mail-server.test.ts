import { digest } from '@sulear/backend/auth/digest.ts';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { listen, LOOPBACK } from '../../dev/stack/ports.ts';
import { startApi, type TestApi } from '../support/api.ts';

const [USER, PASSWORD] = ['sulear@example.com', 'a$b/c#d?e@f:g%h ç'];

/** By address: what lets the server, which is holding that mail back, go on or fail. */
const held = new Map<string, ((error?: Error) => void)[]>();
const codes = new Map<string, string>();
const hold = (address: string, done) => held.set(address, [...(held.get(address) ?? []), done]);

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  closeTimeout: 1,
  onAuth: ({ username, password }, _session, done) =>
    username === USER && password === PASSWORD ? done(null, { user: USER }) : done(new Error('No')),
  onRcptTo: ({ address }, _session, done) =>
    address.startsWith('held') ? hold(address, done) : done(),
  async onData(stream, { envelope }, done) {
    const [{ address }] = envelope.rcptTo;
    codes.set(address, (await simpleParser(stream)).text.match(/\d{6}/)[0]);
    return address.startsWith('unconfirmed') ? hold(address, done) : done();
  },
});

let api: TestApi;
beforeAll(async () => {
  const SMTP_URL = `smtp://${USER}:${PASSWORD}@${LOOPBACK}:${await listen(smtp.server, 0)}`;
  api = await startApi({ env: { SMTP_URL } });
});
afterAll(async () => {
  smtp.close();
  await api?.stop();
});

const call = async (email: string, code?: string) =>
  (await api.post('/auth/session', { email, code })).status;

/** On a busy machine, the API answers before the mail has come that far. */
async function untilHeld(email: string) {
  await vi.waitUntil(() => held.has(email), 60_000);
}

it('signs in to the mail server with a password pasted as it is', async () => {
  expect(await call('quick@example.com')).toBe(202);
});

it.concurrent('takes a code that the mail server delivered but never confirmed', async () => {
  const email = 'unconfirmed@example.com';
  expect(await call(email)).toBe(202);
  await untilHeld(email);
  expect(await call(email, codes.get(email))).toBe(200);
  held.get(email)[0]();
});

it.concurrent('answers before a slow mail server, and its code works', async ({ expect }) => {
  const email = 'held@example.com';
  expect(await call(email)).toBe(202);
  await untilHeld(email);
  held.get(email)[0]();
  await expect.poll(() => codes.get(email)).toBeDefined();
  expect(await call(email, codes.get(email))).toBe(200);
});

it.concurrent(
  'logs a late refusal, and counts its code only if it was guessed at',
  async ({ expect }) => {
    const emails = ['held.untried@example.com', 'held.tried@example.com'];
    await Promise.all(emails.map(email => call(email).then(() => untilHeld(email))));
    await call(emails[1], '000000');
    emails.forEach(email => held.get(email)[0](new Error('Mailbox full')));
    await expect.poll(() => api.logs().match(/EENVELOPE/g)).toHaveLength(2);
    const counted = (await api.sql('SELECT subject FROM mailed_codes')).map(row => row.subject);
    expect(emails.map(email => counted.includes(digest(email)))).toEqual([false, true]);
  },
);

it('lets a mail on its way arrive before it stops', async () => {
  const email = 'held.last@example.com';
  await call(email);
  await untilHeld(email);
  const stopped = api.stop();
  await expect.poll(() => api.get('/health').catch(() => 'closed')).toBe('closed');
  held.get(email)[0]();
  await stopped;
  api = undefined;
  expect(codes.get(email)).toBeDefined();
});
