import 'fake-indexeddb/auto';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startApi } from '../../../../test/support/api.ts';
import { startLink } from '../../../../test/support/link.ts';
import { seedTrip } from '../../../../test/support/seed-trip.ts';
import { invite, removeMember, share } from '../../../../test/support/sharing.ts';
import { syncAll } from '../../../../test/support/sync-records.ts';
import { answerQuestion, useFeedback } from '../../components/ui/feedback';
import { useLibrary } from '../../data/library';
import { standingOf } from '../../data/sharing';
import { config } from '../../platform/config';
import { mapPacks } from '../../platform/map-packs/map-packs';
import { shareFile } from '../../platform/share-file';
import { forceQuit, setPaid, signInAfresh, TOWNS, viewOf } from '../../testing/map-phone';
import { PLATFORMS } from '../../testing/map-platforms';
import { eraseAccount, signIn, signOut } from '../account/session';
import { addExpense } from '../costs/actions';
import { downloadMaps } from '../offline-maps/actions';
import { useMapRegions } from '../offline-maps/store';
import { confirmAndDeleteAccount, exportData } from '../settings/actions';
import { leavePaywall } from '../subscription/actions';
import { useSubscription } from '../subscription/store';
import { confirmAndDiscardCopy, keepCopy } from '../sync/actions';
import { syncBriefly, syncNow } from '../sync/job';
import { useSync } from '../sync/store';
import { createTrip } from '../trips/actions';
import { accept, confirmAndLeave } from './actions';
import { lookForInvitations } from './job';
import { membersOf } from './members';
import { useInvitations } from './store';

let api, link, owner, me, trip;
beforeAll(async () => {
  api = await startApi({ env: { PUBLIC_URL: config.apiUrl } });
  link = await startLink(Number(new URL(config.apiUrl).port), api.url);
  Object.assign(mapPacks, PLATFORMS[0].packs);
});
afterAll(() => Promise.all([link.close(), api.stop()]));

beforeEach(async () => {
  owner = await api.signIn();
  me = await api.signIn((await signInAfresh(api)).email);
  trip = { id: await seedTrip(owner, { stops: [TOWNS.uspallata] }), name: 'Andes' };
  await invite(owner, trip.id, me.email);
  lookForInvitations();
  await expect.poll(useInvitations.getState).toHaveLength(1);
  await accept(useInvitations.getState()[0]);
  await syncNow();
});
afterEach(async () => {
  link.reset();
  await eraseAccount(me.user.id);
});

const trips = () => Object.values(useLibrary.getState());
const newTrip = () => createTrip({ trip: { name: 'Mine', vehicleType: 'car' } });
const money = { amount: '10', currency: 'BRL', rateToBRL: '1' };
const spend = note => addExpense(trip.id, { money, note, category: 'food', date: '2027-02-01' });
const notesOf = async user =>
  (await syncAll(user)).flatMap(({ kind, body }) => (kind === 'expense' ? body.note : []));

/** Gives the message of the question that the action asks. */
async function answering(confirmed: boolean, action: Promise<unknown>) {
  await expect.poll(() => useFeedback.getState().question).toBeTruthy();
  const { message } = useFeedback.getState().question;
  answerQuestion(confirmed);
  await action;
  return message;
}

async function expectPaywall(feature: string, action: Promise<unknown>) {
  await expect.poll(() => useSubscription.getState().waiting?.feature).toBe(feature);
  leavePaywall();
  await action;
}

test('the free limit counts only the trips that you made, and maps need your own plan', async () => {
  await owner.post('/dev/purchase', { plan: 'annual' });
  setPaid(false);
  await expectPaywall('maps', downloadMaps(viewOf(trip.id)));
  const other = await api.signIn();
  await share(other, await seedTrip(other, {}), me);
  await owner.delete('/account');
  await syncNow();
  await newTrip();
  expect(
    trips()
      .map(content => standingOf(content.trip.id))
      .sort(),
  ).toEqual(['companion', 'heir', 'maker']);
  await expectPaywall('trips', newTrip());
});

test.for([true, false])(
  'unsent work and saved maps wait for the answer to the offer: %s',
  async keep => {
    const mapsOf = () =>
      useMapRegions.getState().regions.map(({ tripId, state }) => [tripId, state]);
    await downloadMaps(viewOf(trip.id));
    await expect.poll(mapsOf, { timeout: 60_000 }).toEqual([[trip.id, 'ready']]);
    link.cut = true;
    await spend('Unsent');
    await removeMember(owner, trip.id, me);
    await forceQuit();
    expect(membersOf(trip.id).map(({ role }) => role)).toEqual(['owner', 'companion']);

    link.reset();
    await syncNow();
    await forceQuit();
    await syncNow();
    const [{ trip: copy }] = trips();
    expect([standingOf(copy.id), mapsOf()]).toEqual(['former', [[copy.id, 'ready']]]);
    expect([await notesOf(me), useSync.getState().unsent]).toEqual([[], 0]);

    await (keep ? keepCopy(copy) : answering(true, confirmAndDiscardCopy(copy)));
    await syncNow();
    expect([await notesOf(me), mapsOf()]).toEqual(
      keep ? [['Unsent'], [[copy.id, 'ready']]] : [[], []],
    );
    expect([await notesOf(owner), trips().length]).toEqual([[], Number(keep)]);
  },
);

test('leaving needs a signal, and first sends what was entered', async () => {
  link.cut = true;
  await spend('Last round');
  await expect(answering(true, confirmAndLeave(trip))).rejects.toThrow('offline');
  link.reset();
  await answering(true, confirmAndLeave(trip));
  expect([await notesOf(owner), standingOf(trips()[0].trip.id)]).toEqual([
    ['Last round'],
    'former',
  ]);
});

test('one who has left is shown so, though the signal fails right after', async () => {
  link.hangs = { test: url => void (link.cut = url.includes('/members/')) };
  await answering(true, confirmAndLeave(trip));
  const standings = () => trips().map(content => standingOf(content.trip.id));
  expect([link.cut, standings()]).toEqual([true, ['former']]);
  link.reset();
  await syncNow();
  expect(standings()).toEqual(['former']);
  // The account's other phones give their copies this id, so that all are one trip.
  expect(await syncAll(me)).toMatchObject([{ gone: 'removed', copyId: trips()[0].trip.id }]);
});

/** As a backup from before the joining would. */
async function forgetJoining() {
  for (const table of ['trip_members', 'sync_streams']) {
    await api.sql(`DELETE FROM ${table} WHERE user_id = $1`, [me.user.id]);
  }
  await api.sql('UPDATE trips SET members = NULL; DELETE FROM trip_invitations');
  await spend('Since');
  await syncNow();
}

test('a companion whom the server forgot keeps the trip, and a new invitation sends their work', async () => {
  await forgetJoining();
  expect([trips()[0].trip.id, await notesOf(owner)]).toEqual([trip.id, []]);
  await share(owner, trip.id, me);
  await expect.poll(syncBriefly).toBe(0);
  expect(await notesOf(owner)).toEqual(['Since']);

  await forgetJoining();
  await answering(true, confirmAndLeave(trip));
  expect([standingOf(trips()[0].trip.id), useSync.getState().refused]).toEqual(['former', []]);
});

test("a lost account's shared trip follows its address as a trip of its own", async () => {
  await spend('Kept');
  await signOut();
  await me.delete('/account');
  await answering(
    false,
    signIn(me.email, await api.requestCode(me.email), new AbortController().signal),
  );
  me = await api.signIn(me.email);
  await syncNow();
  expect([await notesOf(me), standingOf(trips()[0].trip.id)]).toEqual([['Kept'], 'maker']);
  await share(owner, trip.id, me);
});

test("Export my data keeps each of a trip's own values beside its lists", async () => {
  const { updatedAt, ...values } = await newTrip();
  await exportData();
  const { text } = vi.mocked(shareFile).mock.lastCall[0];
  expect(JSON.parse(text).trips.find(({ id }) => id === values.id)).toMatchObject({
    ...values,
    travellers: 2,
    namedTravellers: [],
  });
});

test('Export my data has members and invitations, and Delete account names the heir', async () => {
  const mine = await newTrip();
  await syncNow();
  const heir = await api.signIn();
  await heir.patch('/account', { displayName: 'Bia' });
  await share(me, mine.id, heir);
  const message = await answering(false, confirmAndDeleteAccount());
  expect(message.match(/“.*/g)).toEqual(['“Mine” passa para Bia.']);

  await invite(me, mine.id, 'caio@example.com');
  await exportData();
  const { text } = vi.mocked(shareFile).mock.lastCall[0];
  expect(JSON.parse(text)).toMatchObject({
    trips: [
      { members: [{ userId: owner.user.id, role: 'owner' }, { userId: me.user.id }] },
      { members: [{ userId: me.user.id, role: 'owner' }, { displayName: 'Bia' }] },
    ],
    invitations: { received: [], sent: [{ email: 'caio@example.com' }] },
  });
  expect(text).not.toContain(owner.email);
});
