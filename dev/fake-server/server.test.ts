import { randomUUID } from 'node:crypto';
import * as contract from '@sulear/core/contract';
import { cellFault } from '@sulear/core/routing';
import { afterAll, afterEach, expect, test } from 'vitest';
import { createClient } from '../../test/support/client.ts';
import { LOOPBACK } from '../stack/ports.ts';
import { createFakeServer } from './server.ts';

const codes = new Map();
const server = await createFakeServer(async (email, code) => codes.set(email, code), []);
const url = await server.listen({ host: LOOPBACK, port: 0 });
const anonymous = createClient(url);
afterEach(() => anonymous.post('/switches'));
afterAll(() => server.close());

async function fitting(schema, call) {
  const { body } = await call;
  expect(schema.parse(body)).toEqual(body);
  return body;
}

async function signIn(email = `${randomUUID()}@example.com`) {
  await anonymous.post('/auth/session', { email });
  const answer = anonymous.post('/auth/session', { email, code: codes.get(email) });
  return createClient(url, (await fitting(contract.sessionSchema, answer)).token);
}

test('every answer fits its shared schema', async () => {
  const { get, post, patch } = await signIn();
  const [from] = await fitting(contract.placesSchema, get('/places/search', { q: 'Mendoza' }));
  const to = { lat: -33.45, lon: -70.67 };
  const { legs } = await fitting(
    contract.legsAnswerSchema,
    post('/routes/legs', { vehicle: 'car', pairs: [{ from, to }] }),
  );
  expect(legs[0].parts).toMatchObject([{ countryCode: 'AR' }, { countryCode: 'CL' }]);
  await fitting(contract.waysAnswerSchema, post('/routes/ways', { vehicle: 'car', from, to }));
  await fitting(
    contract.shorterAnswerSchema,
    post('/routes/shorter', { vehicle: 'car', pairs: [{ from, to }] }),
  );

  const tip = await fitting(
    contract.postSchema,
    post('/posts', { kind: 'tip', title: 'Wind', body: 'Strong' }),
  );
  const wish = { prompt: '10 days in Patagonia', vehicle: '4x4', days: 10, country: 'AR' };
  const reply = await fitting(
    contract.replySchema,
    post(`/posts/${tip.id}/replies`, { body: 'Thanks' }),
  );
  await fitting(contract.repliesPageSchema, get(`/posts/${tip.id}/replies`));
  await fitting(contract.postSchema, get(`/posts/${tip.id}`));
  await fitting(contract.feedPageSchema, get('/posts', { kind: 'tip' }));
  await fitting(contract.ownWritingPageSchema, get('/posts/mine'));
  await fitting(contract.ownWritingSchema, get('/posts/mine/hidden'));
  expect((await post(`/posts/${tip.id}/replies/${reply.id}/report`)).status).toBe(204);
  await fitting(contract.invitationSchema.array(), get('/invitations'));
  await fitting(
    contract.sentInvitationSchema,
    post(`/trips/${randomUUID()}/invitations`, { email: 'bia@example.com' }),
  );
  await fitting(contract.sentInvitationSchema.array(), get('/invitations/sent'));
  const { cellBuild } = await fitting(contract.healthSchema, anonymous.get('/health'));
  const cell = await (await fetch(`${url}/map/cells/${cellBuild}/7`)).bytes();
  expect(await cellFault(cell, cellBuild, 7)).toBeNull();
  await fitting(contract.entitlementSchema, post('/dev/purchase', { plan: 'annual' }));
  await fitting(contract.accountSchema, get('/account'));
  await fitting(contract.accountSchema, patch('/account', { displayName: 'Ana' }));
  await fitting(contract.reverseAnswerSchema, get('/geocode/reverse', to));
  await fitting(contract.reverseAnswerSchema.array(), post('/geocode/reverse', { points: [to] }));
  await fitting(contract.placesSchema, post('/places/search', { q: 'Mendoza', ...to }));
  await fitting(contract.placesOnLineSchema, post('/places/along', {}));
  await fitting(contract.mapSizeSchema, post('/map/size', { boxes: [] }));
  await fitting(contract.fxAnswerSchema, get('/fx'));
  await fitting(contract.draftQuotaSchema, get('/ai/quota'));
  await fitting(contract.draftAnswerSchema, post('/ai/draft', wish));
});

test('it syncs two sessions of one account, and refuses as the API does', async () => {
  const [first, second] = [await signIn('ana@example.com'), await signIn('ana@example.com')];
  const id = randomUUID();
  const body = { name: 'Andes', vehicleType: 'car' };
  const records = [{ id, kind: 'trip', tripId: id, updatedAt: 1, deleted: false, body }];
  await fitting(contract.syncAnswerSchema, first.post('/sync', { protocol: 2, records }));
  expect((await second.post('/sync', { protocol: 2 })).body).toMatchObject({ records });
  await first.post('/sync', { protocol: 2, records: [{ ...records[0], deleted: true }] });
  await first.delete(`/trips/${id}`);
  expect((await second.post('/sync', { protocol: 2, records })).body).toMatchObject({
    results: [{ record: { gone: 'erased' } }],
    records: [{ id, gone: 'erased' }],
  });

  const codeOf = async call => (await fitting(contract.errorSchema, call)).code;
  expect(await codeOf(anonymous.get('/fx'))).toBe('unauthorized');
  expect(await codeOf(anonymous.get('/map/style.json'))).toBe('not_found');
  expect(await codeOf(first.post('/posts', {}))).toBe('invalid_request');
  await first.delete('/account');
  expect(await codeOf(second.get('/account'))).toBe('account_deleted');
});

test('its switches refuse, hang up and hold an answer back', async () => {
  await anonymous.post('/switches?refuse=rate_limited');
  expect(await anonymous.get('/health')).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
  });
  await anonymous.post('/switches?offline=true');
  await expect(anonymous.get('/health')).rejects.toThrow('fetch failed');
  await anonymous.post('/switches?delayMs=2000');
  await expect(fetch(`${url}/health`, { signal: AbortSignal.timeout(300) })).rejects.toThrow(
    'timeout',
  );
  await anonymous.post('/switches');
  expect((await anonymous.get('/health')).status).toBe(200);
});
