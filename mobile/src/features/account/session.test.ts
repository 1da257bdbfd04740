import { AppState } from 'react-native';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { startApi, type TestApi } from '../../../../test/support/api.ts';
import { createClient } from '../../../../test/support/client.ts';
import { startLink } from '../../../../test/support/link.ts';
import { seedTrip } from '../../../../test/support/seed-trip.ts';
import { eraseTrip } from '../../../../test/support/sync-records.ts';
import { answerQuestion, dismissQuestion, useFeedback } from '../../components/ui/feedback';
import { useDeletedTrips, useLibrary } from '../../data/library';
import { countOpenForm } from '../../data/open-forms';
import { config } from '../../platform/config';
import { readToken } from '../../platform/keychain';
import { preference } from '../../platform/preferences';
import { forgetSharedFiles } from '../../platform/share-file';
import { openSqlite } from '../../platform/sqlite';
import { USER_STORES } from '../../startup';
import { device } from '../../testing/device';
import { offlineStorage } from '../../testing/offline-module';
import { confirmAndDeleteAccount, confirmAndSignOut } from '../settings/actions';
import { eraseTripNow } from '../sync/actions';
import { syncBriefly, syncNow } from '../sync/job';
import { useSync } from '../sync/store';
import { createTrip, deleteTrip, restoreTrip, updateTrip } from '../trips/actions';
import { deleteAccount } from './actions';
import { knownUserIds, markForErasing } from './erase';
import { resumeSession, setUserStores, signIn, signOut } from './session';
import { useSession, useSessionExpired } from './store';
import * as keychain from 'react-native-keychain';
import * as accountApi from './api';

setUserStores(USER_STORES);

let api: TestApi, link;
beforeAll(async () => {
  api = await startApi();
  link = await startLink(Number(new URL(config.apiUrl).port), api.url);
});
afterAll(() => Promise.all([link.close(), api.stop()]));
afterEach(async () => {
  link.reset();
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

/** Answers the question that an action asks, and gives that question once the action has ended. */
async function answering(action: Promise<unknown>, confirmed: boolean) {
  await expect.poll(() => useFeedback.getState().question).not.toBeNull();
  const { question } = useFeedback.getState();
  answerQuestion(confirmed);
  await action;
  return question;
}

async function expectErased(userId: string) {
  const db = await openSqlite(`user-${userId}.sqlite`);
  expect(await db.select('SELECT name FROM sqlite_schema')).toEqual([]);
  expect(await preference(`entitlement.${userId}`, z.unknown()).read()).toBeNull();
  expect(await knownUserIds.read()).not.toContain(userId);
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
  expect(await syncBriefly()).toBe(1);
  await signOut();

  await signedInWithTrip('Borrowed phone');
  expect([names(), await namesOnServer()]).toEqual([['Borrowed phone'], ['Borrowed phone']]);
  const borrower = createClient(api.url, await readToken());
  await signOut();
  await expect.poll(async () => (await borrower.get('/account')).status).toBe(401);

  await enter(other.email);
  await expect.poll(namesOnServer).toEqual(['Unsent']);
});

test('signing out with all synced asks only if the signal is gone or hangs', async () => {
  await signedInWithTrip();
  for (const trouble of [{ cut: true }, { hangs: /./ }]) {
    Object.assign(link, trouble);
    expect(await answering(confirmAndSignOut(), false)).toMatchObject({ destructive: true });
    expect(names()).toEqual(['Andes']);
    link.reset();
  }
  await confirmAndSignOut();
  expect(useSession.getState().status).toBe('signedOut');
});

test('Delete account asks nothing of one who left Settings while it waited', async () => {
  await signedInWithTrip();
  await confirmAndDeleteAccount(() => false);
  expect([useFeedback.getState().question, names()]).toEqual([null, ['Andes']]);
});

test('Delete now erases nothing unless a sync has just brought all that the trip holds', async () => {
  const { trip } = await signedInWithTrip();
  await deleteTrip(trip.id);
  await syncNow();
  link.hangs = /^\/sync/;
  const erasing = eraseTripNow(useDeletedTrips.getState()[trip.id]);
  await expect(erasing).rejects.toMatchObject({ code: 'timeout' });
  expect(await namesOnServer()).toEqual(['Andes']);
});

test.each([
  ['saved is kept in a copy', ['Typed']],
  ['left unsaved lets it go', []],
])('a form that is open when its trip is erased, and then %s', async (_, typed) => {
  const { other, trip } = await signedInWithTrip();
  const close = countOpenForm();
  await eraseTrip(other, trip.id);
  await syncNow();
  await Promise.all(typed.map(name => updateTrip(trip.id, { name })));
  await syncNow();
  close();
  await expect.poll(() => trip.id in useLibrary.getState()).toBe(false);
  await expect.poll(namesOnServer).toEqual(typed);
  expect(names()).toEqual(typed);
});

test('a trip in Recently deleted can follow an address whose account the server has lost', async () => {
  const { other, trip, userId } = await signedInWithTrip('Only here');
  await expire(userId);
  await deleteTrip(trip.id);
  await api.sql('DELETE FROM users WHERE id = $1', [userId]);
  await answering(enter(other.email), false);
  await restoreTrip(trip.id);
  expect(useSession.getState().user.id).not.toBe(userId);
  await expect.poll(namesOnServer).toEqual(['Only here']);
});

test("a tap outside the question about a deleted account's trips sends none of them", async () => {
  const { other } = await signedInWithTrip();
  await signOut();
  await other.delete('/account');
  const entering = enter(other.email);
  await expect.poll(() => useFeedback.getState().question).not.toBeNull();
  dismissQuestion();
  await answering(entering, true);
  await syncNow();
  expect(await namesOnServer()).toEqual([]);
});

test.each([
  ['a sign-out', 'kept', signOut, false, ['Andes']],
  ['a sign-out', 'erased', signOut, true, []],
  ['the session lapsed', 'kept', expire, false, ['Andes']],
  ['the session lapsed', 'erased', expire, true, []],
])(
  'trips of an account that was deleted after %s are %s, as the traveller says',
  async (_, __, leave, erase, left) => {
    const { other, userId } = await signedInWithTrip();
    await leave(userId);
    await (await api.signIn(other.email)).delete('/account');
    await answering(enter(other.email), erase);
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

test('the maps that were looked at go with an account that saved none', async () => {
  await signedInWithTrip();
  offlineStorage.files.set('a tile of home', '');
  await deleteAccount();
  expect([...offlineStorage.files.keys()]).toEqual([]);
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
