import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startSyncServer } from '../../../../test/support/sync-server.ts';
import { syncInTurn, syncPhone } from '../../testing/sync-phone';
import { applyRemoval, settleOffer } from './apply-answer';

const DAY = 86_400_000;

let server, time, owner, companion, ownersPhone, a, b, tripId;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.stop());

function on(phone, change) {
  time += 600_000;
  return phone.book.edit(change);
}
const add = (phone, title, id = tripId) =>
  on(phone, edit => edit.create('checklistItem', { tripId: id, section: 'Tools', title }));
const leave = () => server.trips.removeMember(companion.id, tripId, companion.id);
const answer = ({ book }, keep) =>
  book.commit(() => settleOffer(book, book.progress.offeredTripIds[0], keep));
const listsOn = ({ book }) =>
  Object.values(book.library)
    .map(({ checklist }) =>
      checklist
        .map(({ title }) => title)
        .sort()
        .join(' '),
    )
    .sort();

beforeEach(async () => {
  time = Date.UTC(2027, 0, 1);
  const trueTime = () => time;
  [owner, companion] = [await server.account(trueTime), await server.account(trueTime)];
  [ownersPhone, a, b] = await Promise.all(
    [owner, companion, companion].map(user => syncPhone(user, { trueTime })),
  );
  ({ id: tripId } = await on(ownersPhone, edit =>
    edit.create('trip', { name: 'Puna', vehicleType: 'car' }),
  ));
  await add(ownersPhone, 'Jack');
  await ownersPhone.sync();
  await server.share(owner, tripId, companion);
  await syncInTurn(a, b);
});

test('a clock that is set back after a Restore gets no change refused', async () => {
  await on(ownersPhone, edit => edit.remove(tripId));
  ownersPhone.clockError = 90_000;
  await on(ownersPhone, edit => edit.restore(tripId));
  await syncInTurn(ownersPhone, a);
  a.clockError = -DAY;
  await on(a, edit => edit.update('trip', tripId, { name: 'Salar' }));
  time += 600_000;
  await syncInTurn(a, ownersPhone);
  expect([a.book.pending.size, ownersPhone.book.library[tripId].trip.name]).toEqual([0, 'Salar']);
});

describe('one who leaves with two phones', () => {
  beforeEach(async () => {
    const { id } = await add(ownersPhone, 'Deleted');
    await syncInTurn(ownersPhone, b);
    await on(ownersPhone, edit => edit.remove(id));
    await syncInTurn(ownersPhone, a);
    await add(a, 'Rope');
    b.clockError = DAY;
    await add(b, 'Tape');
    await leave();
  });

  test.for([
    ['keeps it on both', () => b.sync().then(() => answer(b, true)), 'Jack Rope Tape'],
    ['leaves one offer unanswered', () => b.sync(), 'Jack Rope Tape'],
    ['has one phone with no signal', () => {}, 'Jack Rope Tape'],
    ['discards it on one', () => b.sync().then(() => answer(b, false)), 'Jack Rope'],
  ])('and %s has one copy', async ([, meanwhile, list]) => {
    await meanwhile();
    await a.sync();
    await answer(a, true);
    await syncInTurn(a, b, a);
    for (const phone of [a, b]) {
      const { pending, progress } = phone.book;
      expect([listsOn(phone), pending.size, progress.offeredTripIds]).toEqual([[list], 0, []]);
    }
  });

  test.for([
    ['the signal dies before its marker comes', false],
    ['an answer from before also brings the trip back for a moment', true],
  ])('has one copy, though %s', async ([, isBack]) => {
    const before = a.book.records.get(tripId);
    const { copyId } = await leave();
    await a.book.commit(() => applyRemoval(a.book, tripId, copyId));
    await answer(a, true);
    await a.book.commit(() => ({ put: isBack ? [before] : [] }));
    await syncInTurn(a, b, a);
    for (const phone of [a, b]) {
      const { pending, progress } = phone.book;
      expect([listsOn(phone), pending.size, progress.offeredTripIds]).toEqual([
        ['Jack Rope Tape'],
        0,
        [],
      ]);
    }
  });

  test('and erases the copy is still asked about the other phone’s work', async () => {
    await a.sync();
    await answer(a, true);
    const copyId = a.book.progress.copyIds[tripId];
    await on(a, edit => edit.remove(copyId));
    await a.sync();
    await server.trips.eraseDeleted(companion.id, copyId);
    await syncInTurn(b, a);
    expect(listsOn(a)).toEqual([]);
    await answer(b, true);
    await syncInTurn(b, a);
    expect(listsOn(a)).toEqual(['Deleted Jack Tape']);
  });

  test('and returns, and leaves again, keeps the two copies apart', async () => {
    await a.sync();
    await answer(a, true);
    await server.share(owner, tripId, companion);
    await a.sync();
    await leave();
    await a.sync();
    await answer(a, true);
    expect(listsOn(a)).toEqual(['Jack', 'Jack Rope']);
  });
});
