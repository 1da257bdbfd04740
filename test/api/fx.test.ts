import { createServer } from 'node:http';
import snapshot from '@fawazahmed0/currency-api/v1/currencies/brl.json' with { type: 'json' };
import { addDays, localDay } from '@sulear/core/calendar';
import { isCurrency, MAIN_CURRENCIES } from '@sulear/core/money';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { listen, LOOPBACK } from '../../dev/stack/ports.ts';
import { startApi } from '../support/api.ts';
import { createClient } from '../support/client.ts';

const good = { base: 'BRL', date: localDay(), rates: { BRL: 1, USD: 0.2, ARS: 270 } };
const other = { ...good, rates: { USD: 0.25 } };
let api, user;

beforeAll(async () => {
  api = await startApi();
  user = await api.signIn();
});
afterAll(() => api.stop());

/** Asks a new copy of the API three times at once, while its source gives this answer. */
async function askCopy(answer, status = 200) {
  let calls = 0;
  const source = createServer((_, response) => {
    calls++;
    if (answer) {
      response.writeHead(status).end(typeof answer === 'string' ? answer : JSON.stringify(answer));
    }
  });
  const FX_URL = `http://${LOOPBACK}:${await listen(source, 0)}`;
  const copy = await startApi({ databaseUrl: api.databaseUrl, env: { FX_URL } });
  try {
    const client = createClient(copy.url, user.token);
    const answers = await Promise.all([1, 2, 3].map(() => client.get('/fx', { base: 'BRL' })));
    return { calls, bodies: answers.map(({ body }) => body) };
  } finally {
    await copy.stop();
    source.close();
  }
}

test('with no source, the snapshot answers with its own date and real currencies', async () => {
  const { body } = await user.get('/fx', { base: 'BRL' });
  expect(body).toMatchObject({
    base: 'BRL',
    date: snapshot.date,
    rates: { ARS: snapshot.brl.ars },
  });
  expect(Object.keys(body.rates)).toEqual(expect.arrayContaining(MAIN_CURRENCIES));
  expect(Object.keys(body.rates).filter(code => !isCurrency(code))).toEqual([]);
});

test('it needs a session, and reais as the base', async () => {
  expect((await api.get('/fx')).status).toBe(401);
  expect((await user.get('/fx', { base: 'USD' })).status).toBe(400);
});

test('one fetch serves many requests, and every copy of the API', async () => {
  expect(await askCopy(good)).toEqual({ calls: 1, bodies: [good, good, good] });
  expect((await user.get('/fx')).body).toEqual(good);
});

test.each([
  ['fails', other, 500],
  ['never answers', null, 200],
  ['is upside down', { ...good, rates: { USD: 5 } }, 200],
  ['is out of date', { ...other, date: addDays(good.date, -1) }, 200],
])('after a restart, the last good rates stay when the source %s', async (_, answer, status) => {
  await api.sql('INSERT INTO fx_rates VALUES (true, $1, $2) ON CONFLICT DO NOTHING', [
    good.date,
    good.rates,
  ]);
  expect(await askCopy(answer, status)).toEqual({ calls: 1, bodies: [good, good, good] });
});
