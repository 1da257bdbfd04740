import { once } from 'node:events';
import http from 'node:http';
import { createTransport } from 'nodemailer';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { startInbox, type Inbox } from './inbox.ts';

let inbox: Inbox;

beforeEach(async () => {
  inbox = await startInbox();
});
afterEach(() => inbox.stop());

const send = (to, subject, text = 'Hello') =>
  createTransport(inbox.smtpUrl).sendMail({ from: 'app@example.com', to, subject, text });
const read = async (query = '') => (await fetch(`${inbox.url}/messages${query}`)).json();
const subjects = async query => (await read(query)).map(message => message.subject);

test('decodes what arrives over SMTP', async () => {
  await send('a@example.com', 'Seu código', 'Olá! O código é 123456. <b>');

  const [message] = await read();
  expect(message).toMatchObject({ to: 'a@example.com', subject: 'Seu código' });
  expect(message.text.trim()).toBe('Olá! O código é 123456. <b>');
});

test('lists mail newest first, for one address or for all', async () => {
  await send('a@example.com', 'first');
  await send('b@example.com', 'second');
  await send('a@example.com', 'third');

  expect(await subjects('?to=a@example.com')).toEqual(['third', 'first']);
  expect(await subjects('?to=c@example.com')).toEqual([]);
  expect(await subjects('')).toEqual(['third', 'second', 'first']);
  expect(await subjects('?limit=2')).toEqual(['third', 'second']);
});

test.each(['a+trip@example.com', 'a%2Btrip%40example.com', 'A+Trip@Example.com'])(
  'finds an address written as %s',
  async address => {
    await send('a+trip@example.com', 'found');

    expect(await subjects(`?to=${address}`)).toEqual(['found']);
  },
);

test('refuses an oversized message and goes on working', async () => {
  await expect(send('a@example.com', 'huge', 'word '.repeat(300_000))).rejects.toThrow(/552/);
  await send('a@example.com', 'small');

  expect(await subjects('')).toEqual(['small']);
});

test('lets pages of this machine read the mail, and no others', async () => {
  const ask = async headers => {
    const [response] = await once(http.get(`${inbox.url}/messages`, { headers }), 'response');
    return [response.resume().statusCode, response.headers['access-control-allow-origin']];
  };

  expect(await ask({ origin: 'http://localhost:3000' })).toEqual([200, 'http://localhost:3000']);
  expect(await ask({ origin: 'https://localhost.example.com' })).toEqual([403, undefined]);
  expect(await ask({ host: 'example.com' })).toEqual([403, undefined]);
});
