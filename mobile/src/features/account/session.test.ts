import { AppState } from 'react-native';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { startApi, type TestApi } from '../../../../test/support/api.ts';
import { createClient } from '../../../../test/support/client.ts';
import { seedTrip } from '../../../../test/support/seed-trip.ts';
import { answerQuestion, useFeedback } from '../../components/ui/feedback';
import { useLibrary } from '../../data/library';
import { config } from '../../platform/config';
import { readToken } from '../../platform/keychain';
import { preference } from '../../platform/preferences';
import { forgetSharedFiles } from '../../platform/share-file';
import { openSqlite } from '../../platform/sqlite';
import { USER_STORES } from '../../startup';
import { device } from '../../testing/device';
import { syncBeforeLeaving, syncNow } from '../sync/job';
import { useSync } from '../sync/store';
import { createTrip, updateTrip } from '../trips/actions';
import { deleteAccount } from './actions';
import { markForErasing } from './erase';
import { resumeSession, setUserStores, signIn, signOut } from './session';
import { useSession, useSessionExpired } from './store';
import * as keychain from 'react-native-keychain';
import * as accountApi from './api';

setUserStores(USER_STORES);

let api: TestApi;
beforeAll(async () => void (api = await startApi({ env: { PORT: new URL(config.apiUrl).port } })));
afterAll(() => api.stop());
afterEach(async () => {
  await signOut();
  vi.useRealTimers();
});

const names = () => Object.values(useLibrary.getState()).map(({ trip }) => trip.name);
const namesOnServer = async () => {
  const { id } = useSession.getState().user;
  const rows = await api.sql(
    'SELECT body FROM records JOIN trips ON key = trip_key WHERE owner_id = $1',
    [id],
  );
  return rows.map(row => row.body.name);
};

async function enter(email: string) {
  await signIn(email, await api.requestCode(email), new AbortController().signal);
}

/** `other` is the same account on another phone. */
async function signedInWithTrip(name = 'Andes') {
  const other = await api.signIn();
  await enter(other.email);
  const trip = await createTrip({ trip: { name, vehicleType: 'car' } });
  await syncNow();
  return { other, trip, userId: other.user.id };
}

async function expire(userId: string) {
  await api.sql('DELETE FROM sessions WHERE user_id = $1', [userId]);
  await syncNow();
}

async function expectErased(userId: string) {
  const db = await openSqlite(`user-${userId}.sqlite`);
  expect(await db.select('SELECT name FROM sqlite_schema')).toEqual([]);
  expect(await preference(`entitlement.${userId}`, z.unknown()).read()).toBeNull();
  expect([await readToken(), useSession.getState().status, names()]).toEqual([
    null,
    'signedOut',
    [],
  ]);
}

test('sync runs after an edit, when the app or the network is back, and each minute', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  AppState.currentState = 'active';
  const { other, trip } = await signedInWithTrip();
  await updateTrip(trip.id, { name: 'Edited' });
  await expect.poll(namesOnServer).toEqual(['Edited']);

  const triggers = {
    app: () => device.returnToApp(),
    network: () => device.setNetwork('wifi'),
    minute: () => vi.advanceTimersByTime(60_000),
  };
  for (const [name, trigger] of Object.entries(triggers)) {
    await syncNow();
    await seedTrip(other, { name });
    expect(names()).not.toContain(name);
    trigger();
    await expect.poll(names).toContain(name);
  }
});

test('an expired session hides nothing, and signing in again sends what waited', async () => {
  const { other, trip, userId } = await signedInWithTrip();
  await expire(userId);
  await updateTrip(trip.id, { name: 'While expired' });
  await resumeSession();
  expect([useSessionExpired.getState(), names()]).toEqual([true, ['While expired']]);

  await enter(other.email);
  await expect.poll(namesOnServer).toEqual(['While expired']);
  await resumeSession();
  expect(useSessionExpired.getState()).toBe(false);
});

test('a keychain that fails, or loses the token, keeps nobody from their trips', async () => {
  const { other, trip } = await signedInWithTrip();
  vi.spyOn(keychain, 'getGenericPassword').mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));
  const logged = vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  await resumeSession();
  logged.mockRestore();
  await syncNow();
  expect([useSessionExpired.getState(), names()]).toEqual([true, ['Andes']]);
  await resumeSession();
  expect(useSessionExpired.getState()).toBe(false);

  await keychain.resetGenericPassword();
  await resumeSession();
  await updateTrip(trip.id, { name: 'With no token' });
  expect(useSessionExpired.getState()).toBe(true);
  await enter(other.email);
  await expect.poll(namesOnServer).toEqual(['With no token']);
});

test("unsent changes outlast a sign-out, unseen by the phone's next user", async () => {
  const { other, trip, userId } = await signedInWithTrip();
  await expire(userId);
  await updateTrip(trip.id, { name: 'Unsent' });
  expect(await syncBeforeLeaving()).toBe(1);
  await signOut();

  await signedInWithTrip('Borrowed phone');
  expect([names(), await namesOnServer()]).toEqual([['Borrowed phone'], ['Borrowed phone']]);
  const borrower = createClient(api.url, await readToken());
  await signOut();
  await expect.poll(async () => (await borrower.get('/account')).status).toBe(401);

  await enter(other.email);
  await expect.poll(namesOnServer).toEqual(['Unsent']);
});

test('trips follow an address whose account a restored server has lost', async () => {
  const { other, userId } = await signedInWithTrip('Only here');
  await expire(userId);
  await api.sql('DELETE FROM users WHERE id = $1', [userId]);
  await enter(other.email);
  expect(useSession.getState().user.id).not.toBe(userId);
  await expect.poll(namesOnServer).toEqual(['Only here']);
});

test.each([
  ['kept', false, ['Andes']],
  ['erased', true, []],
])(
  'trips of an account that went while signed out are %s, as the traveller says',
  async (_, erase, left) => {
    const { other, userId } = await signedInWithTrip();
    await signOut();
    await other.delete('/account');
    const entering = enter(other.email);
    await expect.poll(() => useFeedback.getState().question).not.toBeNull();
    answerQuestion(erase);
    await entering;
    await syncNow();
    expect(await namesOnServer()).toEqual(left);
    await signOut();
    await expectErased(userId);
  },
);

test('an account deleted on another phone is erased here, and its address starts empty', async () => {
  const { other, userId } = await signedInWithTrip();
  await other.delete('/account');
  device.returnToApp();
  await expect.poll(() => useSession.getState().status).toBe('signedOut');
  await expectErased(userId);

  await enter(other.email);
  await syncNow();
  expect([names(), useSync.getState().failure]).toEqual([[], null]);
});

test('deleting the account succeeds when a sync hears of it first', async () => {
  const { other, userId } = await signedInWithTrip();
  vi.spyOn(accountApi, 'removeAccount').mockImplementationOnce(async () => {
    await other.delete('/account');
    device.returnToApp();
    await expect.poll(readToken).toBeNull();
    await accountApi.fetchAccount();
  });
  await deleteAccount();
  await expectErased(userId);
});

test('an erase that was cut short, and then failed, is finished at the next launch', async () => {
  const { userId } = await signedInWithTrip();
  await markForErasing(userId);
  vi.mocked(forgetSharedFiles).mockRejectedValueOnce(new Error('Busy'));
  const logged = vi.spyOn(console, 'error').mockImplementationOnce(() => {});
  await resumeSession();
  expect([useSession.getState().status, logged.mock.calls.length]).toEqual(['signedOut', 1]);
  await resumeSession();
  await expectErased(userId);
});
