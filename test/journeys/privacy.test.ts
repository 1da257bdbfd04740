import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { listen, LOOPBACK } from '../../dev/stack/ports.ts';
import { createClient } from '../support/client.ts';
import { addStop, createTrip, useProduct } from '../support/journey.ts';

const reports: string[] = [];
const collector = createServer(async (request, response) => {
  reports.push(await text(request));
  response.setHeader('Access-Control-Allow-Origin', '*').end('{}');
});
const product = useProduct({
  sentryDsn: `http://key@${LOOPBACK}:${await listen(collector, 0)}/1`,
  env: { LOG_LEVEL: 'info' },
});
afterAll(() => void collector.close());
beforeEach(async () => {
  reports.length = 0;
  await product.api.sql('DELETE FROM users');
});

/** Every byte of the browser's files, free pages included, and its preferences and token. */
async function storedOnPhone(phone) {
  const files = await phone.page.evaluate(async () => {
    const read = async entry =>
      entry.kind === 'file'
        ? (await entry.getFile()).text()
        : (await Array.fromAsync(entry.values(), read)).join();
    return read(await navigator.storage.getDirectory());
  });
  return files + JSON.stringify(await phone.context.storageState({ indexedDB: true }));
}

async function storedOnServer() {
  const [{ rows }] = await product.api.sql(
    `SELECT schema_to_xml('public', true, true, '') AS rows`,
  );
  return rows;
}

const found = (secrets: string[], where: string) =>
  secrets.filter(secret => where.includes(secret));

test('a journey leaves nothing in logs or crash reports, nor anywhere once the account is deleted', async () => {
  const phone = await product.signedInPhone();
  await createTrip(phone, 'Lua de mel');
  await addStop(phone, 'Uspallata');
  await addStop(phone, '-33.4512, -70.6734');
  await phone.see(/^2\d\d\skm$/);
  const token = await phone.page.evaluate(() => localStorage.getItem('sulear.session'));
  await createClient(product.api.url, token).post('/posts', {
    kind: 'tip',
    title: 'Lua de mel',
    body: 'Uspallata',
  });
  const content = ['Lua de mel', 'Uspallata', '-33.45', '-70.67', phone.email];
  const secrets = [...content, token];

  // Drawing the time of the last sync now throws, with all that is private in its message.
  await phone.tap('Settings');
  const mend = await phone.page.evaluateHandle(
    message => {
      const { getHours } = Date.prototype;
      Date.prototype.getHours = () => {
        throw new RangeError(message);
      };
      void Promise.reject(new TypeError(message));
      return () => void (Date.prototype.getHours = getHours);
    },
    `${secrets.join(' ')}\n${product.api.url}/places/search?q=Uspallata`,
  );
  await phone.tap(/^Sync/);
  await phone.see('Something went wrong');
  await mend.evaluate(undo => undo());
  await phone.tap('Retry');
  await phone.see('Lua de mel');
  await expect.poll(() => reports.join()).toMatch(/"RangeError".*"lineno"/);
  expect(phone.errors.splice(0).filter(error => !error.includes(token))).toEqual([]);

  // A sync may be under way, and a file cannot be read while it is written.
  await expect.poll(async () => found(secrets, await storedOnPhone(phone))).toEqual(secrets);
  await expect.poll(async () => found(secrets, await storedOnServer())).toEqual(content);
  await phone.tap('Settings');
  await phone.tap('Delete account');
  await phone.tap('Delete everything');
  await phone.control('Sign in').waitFor();

  expect(product.api.logs()).toContain('/places/search');
  expect(reports.join()).toContain('"TypeError"');
  expect({
    logs: found([...secrets, LOOPBACK], product.api.logs()),
    reports: found([...secrets, '/map/'], reports.join()),
    phone: found(secrets, await storedOnPhone(phone)),
    server: found(secrets, await storedOnServer()),
  }).toEqual({ logs: [], reports: [], phone: [], server: [] });
});

test('a search and a look-up put no text or coordinates in a URL', async () => {
  const phone = await product.signedInPhone();
  const asked = new Set<string>();
  phone.page.on('request', request => {
    const { origin, pathname, search } = new URL(request.url());
    if (origin === product.api.url && !pathname.startsWith('/map/')) {
      asked.add(pathname + search);
    }
  });
  await createTrip(phone, 'Andes');
  await addStop(phone, 'Uspallata');
  await addStop(phone, '-33.4512, -70.6734');
  await phone.see('Santiago');
  expect([...asked]).toEqual(expect.arrayContaining(['/places/search', '/geocode/reverse']));
  expect([...asked].filter(url => /\d|usp/i.test(url))).toEqual([]);
});
