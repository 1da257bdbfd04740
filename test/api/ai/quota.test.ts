import { afterAll, beforeAll, expect, it } from 'vitest';
import { startApi } from '../../support/api.ts';

const REQUEST = { prompt: 'praias do Uruguai', vehicle: 'car', days: 5, country: 'BR' };

let api;
beforeAll(async () => {
  api = await startApi({ env: { LOG_LEVEL: 'info' } });
});
afterAll(() => api?.stop());

const quotaOf = async user => (await user.get('/ai/quota')).body;
const draftMany = (user, count) =>
  Promise.all(Array.from({ length: count }, () => user.post('/ai/draft', REQUEST)));

async function subscriber() {
  const user = await api.signIn();
  await api.sql("INSERT INTO entitlements VALUES ($1, 'monthly', true, now() + '7 days')", [
    user.user.id,
  ]);
  return user;
}

it('gives a free account exactly three of ten parallel drafts', async () => {
  const user = await api.signIn();
  expect(await quotaOf(user)).toEqual({ draftsLeft: 3, period: 'total' });
  const answers = Object.groupBy(await draftMany(user, 10), answer => answer.status);
  expect(answers[200].map(({ body }) => body.draftsLeft).sort()).toEqual([0, 1, 2]);
  expect(answers[429].map(({ body }) => body.code)).toEqual(Array(7).fill('ai_quota'));
  expect(await quotaOf(user)).toEqual({ draftsLeft: 0, period: 'total' });
  expect((await quotaOf(await api.signIn())).draftsLeft).toBe(3);
});

it('gives a subscriber thirty a day, and keeps their free ones for after a lapse', async () => {
  const user = await subscriber();
  const answers = await draftMany(user, 33);
  expect(answers.filter(answer => answer.status === 200)).toHaveLength(30);
  expect(await quotaOf(user)).toEqual({ draftsLeft: 0, period: 'day' });

  const id = [user.user.id];
  await api.sql('UPDATE draft_counts SET period = (period::date - 1)::text WHERE user_id = $1', id);
  expect((await user.post('/ai/draft', REQUEST)).body.draftsLeft).toBe(29);
  expect(await api.sql('SELECT used FROM draft_counts WHERE user_id = $1', id)).toEqual([
    { used: 1 },
  ]);

  await api.sql('UPDATE entitlements SET expires_at = now() WHERE user_id = $1', id);
  expect(await quotaOf(user)).toEqual({ draftsLeft: 3, period: 'total' });
});

it.each([
  [{ prompt: 'de Bogotá a Cartagena' }, 422, 'ai_failed'],
  [{ prompt: '  Mendoza    ' }, 400, 'invalid_request'],
  [{ prompt: 'a'.repeat(1001) }, 400, 'invalid_request'],
  [{ days: 0 }, 400, 'invalid_request'],
  [{ days: 181 }, 400, 'invalid_request'],
  [{ country: 'Brasil' }, 400, 'invalid_request'],
])('charges nothing for refusal %#', async (change, status, code) => {
  const user = await api.signIn();
  expect(await user.post('/ai/draft', { ...REQUEST, ...change })).toMatchObject({
    status,
    body: { code },
  });
  expect((await quotaOf(user)).draftsLeft).toBe(3);
});

it('keeps only a count, which goes with the account', async () => {
  const user = await api.signIn();
  await user.post('/ai/draft', { ...REQUEST, prompt: 'Gramado com segredinho' });
  const [{ dump }] = await api.sql("SELECT database_to_xml(true, true, '')::text AS dump");
  expect(dump).toContain('draft_counts');
  await expect.poll(() => String(api.logs())).toContain('/ai/draft');
  expect(dump + api.logs()).not.toMatch(/segredinho|Gramado/);

  await user.delete('/account');
  expect(await api.sql('SELECT FROM draft_counts WHERE user_id = $1', [user.user.id])).toEqual([]);
});
