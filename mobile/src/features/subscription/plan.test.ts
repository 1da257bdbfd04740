import { NO_ENTITLEMENT } from '@sulear/core/contract';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { startApi } from '../../../../test/support/api.ts';
import { startLink } from '../../../../test/support/link.ts';
import { config } from '../../platform/config';
import { USER_STORES } from '../../startup';
import { setUserStores, signIn, signOut } from '../account/session';
import { askForDraft } from '../drafts/actions';
import { syncNow } from '../sync/job';
import { leavePaywall, requirePlan } from './actions';
import { recordGrant, refreshPlan } from './job';
import { activeEntitlement, planEndedAt, useSubscription } from './store';

setUserStores(USER_STORES);

const WISH = { prompt: 'praias do Uruguai', vehicle: 'car', days: 5, country: 'UY' };

let api, link, other;
beforeAll(async () => {
  api = await startApi();
  link = await startLink(Number(new URL(config.apiUrl).port), api.url);
});
afterAll(() => Promise.all([link.close(), api.stop()]));
beforeEach(async () => {
  other = await api.signIn();
  await signIn(other.email, await api.requestCode(other.email), new AbortController().signal);
  await refreshPlan();
});
afterEach(() => {
  link.reset();
  return signOut();
});

const buyOnOther = plan => other.post('/dev/purchase', { plan });
const plan = () => activeEntitlement(useSubscription.getState())?.plan;

test('Sync now brings a plan that was bought, ran out or was bought again elsewhere', async () => {
  await buyOnOther('annual');
  await syncNow();
  expect(plan()).toBe('annual');
  expect(await requirePlan('trips')).toBe(true);

  await api.sql(`UPDATE entitlements SET expires_at = '2020-03-01T12:00Z'`);
  await syncNow();
  expect(plan()).toBeUndefined();
  expect(planEndedAt(useSubscription.getState())).toBe('2020-03-01T12:00:00.000Z');

  await buyOnOther('monthly');
  await syncNow();
  link.cut = true;
  await syncNow();
  expect(plan()).toBe('monthly');
});

test('a slow answer from before a purchase does not undo it', async () => {
  const slow = Promise.withResolvers();
  const recorded = recordGrant('server', slow.promise);
  await buyOnOther('annual');
  await refreshPlan();
  slow.resolve(NO_ENTITLEMENT);
  await recorded;
  expect(plan()).toBe('annual');
});

test('the wait for a draft on a signal that hangs can be ended, and costs no draft', async () => {
  link.hangs = /^\/ai\/draft/;
  const wait = new AbortController();
  const asked = askForDraft(WISH, wait.signal);
  wait.abort();
  await expect(asked).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  expect((await other.get('/ai/quota')).body.draftsLeft).toBe(3);
});

test('a fourth free draft opens the Paywall, though the phone remembers an ended plan', async () => {
  await buyOnOther('annual');
  await refreshPlan();
  await api.sql('DELETE FROM entitlements');
  await api.sql(`INSERT INTO draft_counts (user_id, period, used) VALUES ($1, 'free', 3)`, [
    other.user.id,
  ]);
  const opened = new Promise(resolve =>
    useSubscription.subscribe(({ waiting }) => waiting && resolve(waiting.feature)),
  );
  const asked = askForDraft(WISH);
  expect(await Promise.race([opened, asked])).toBe('drafts');
  leavePaywall();
  expect(await asked).toBe(false);
});
