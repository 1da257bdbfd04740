import { randomUUID } from 'node:crypto';
import { createApp, readSettings } from '@sulear/backend';
import { errorSchema } from '@sulear/core/contract';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { startApi, type TestApi, type TestUser } from '../support/api.ts';
import { prepareMap } from '../support/backend.ts';

const OPEN = /^((GET|HEAD) \/(health$|map\/)|POST \/auth\/session$|OPTIONS )/;
const JSON_TYPE = { 'content-type': 'application/json' };

let api: TestApi;
let user: TestUser;
/** As `GET /posts/:id`, straight from the router of the shipped app. */
const routes: string[] = [];

beforeAll(async () => {
  api = await startApi();
  user = await api.signIn();
  const settings = readSettings({
    ...(await prepareMap('sample')),
    PUBLIC_URL: api.url,
    DATABASE_URL: api.databaseUrl,
    DELETIONS_FILE: api.deletionsFile,
    SMTP_URL: api.inbox.smtpUrl,
    MAIL_FROM: 'no-reply@sulear.test',
    LOG_LEVEL: 'silent',
  });
  // The app's worker is TypeScript too, and Vitest compiles nothing for another process.
  vi.stubEnv('NODE_OPTIONS', '--import @oxc-node/core/register');
  const app = await createApp({ settings });
  app
    .getHttpAdapter()
    .getInstance()
    .addHook('onRoute', ({ method, url }) => {
      routes.push(...[method].flat().map(each => `${each} ${url}`));
    });
  await app.init();
  await app.close();
});
afterAll(() => api?.stop());

async function call(route: string, token?: string, { headers, ...init }: RequestInit = {}) {
  const [method, pattern] = route.split(' ');
  const response = await fetch(api.url + pattern.replace(/:\w+/g, randomUUID()), {
    method,
    headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    ...init,
  });
  return { route, status: response.status, text: await response.text() };
}

it('answers no route but the open ones without a live session', async () => {
  const [signedOut, deleted] = await Promise.all([api.signIn(), api.signIn()]);
  await signedOut.delete('/auth/session');
  await deleted.delete('/account');
  const closed = routes.filter(route => !OPEN.test(route));
  expect(closed).toEqual(expect.arrayContaining(['POST /sync', 'POST /map/size', 'HEAD /posts']));

  const tokens = [undefined, 'made-up', signedOut.token, deleted.token];
  for (const route of closed) {
    const answers = await Promise.all(tokens.map(token => call(route, token)));
    expect(
      answers.map(({ status }) => status),
      route,
    ).toEqual([401, 401, 401, 410]);
  }
});

it.each([
  ['broken JSON', '{"a":', JSON_TYPE],
  ['null', 'null', JSON_TYPE],
  ['a list', '[]', JSON_TYPE],
  ['nothing', '', JSON_TYPE],
  ['deep nesting', '['.repeat(50_000) + ']'.repeat(50_000), JSON_TYPE],
  ['a prototype', '{"__proto__": {"a": 1}}', JSON_TYPE],
  ['bytes that are not UTF-8', new Uint8Array([0x22, 0xff, 0xfe, 0x22]), JSON_TYPE],
  ['a form', 'a=1', { 'content-type': 'application/x-www-form-urlencoded' }],
  ['plain text', 'hello', { 'content-type': 'text/plain' }],
])('refuses a body of %s on every route, with a code', async (_, body, headers) => {
  for (const route of routes.filter(route => /^(POST|PATCH)/.test(route))) {
    const { text } = await call(route, user.token, { body, headers });
    const { code } = errorSchema.strict().parse(JSON.parse(text));
    expect(['invalid_request', 'not_found'], route).toContain(code);
  }
});

it.each([
  ['GET /nowhere', 'not_found'],
  ['PUT /account', 'not_found'],
  ['GET /posts/%zz', 'invalid_request'],
  [`GET /posts/${'a'.repeat(500)}`, 'invalid_request'],
  [`GET /places/search?q=${'a'.repeat(20_000)}`, 'too_large'],
])('refuses a bad address with a code: %#', async (route, code) => {
  const { text } = await call(route, user.token);
  expect(JSON.parse(text)).toEqual({ code, message: expect.any(String) });
});

it('accepts a content type on a request with no body', async () => {
  const { token } = await api.signIn();
  expect((await call('DELETE /auth/session', token, { headers: JSON_TYPE })).status).toBe(204);
});
