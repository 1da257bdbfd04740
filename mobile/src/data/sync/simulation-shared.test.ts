import { afterAll, beforeAll, test } from 'vitest';
import { startSyncServer } from '../../../../test/support/sync-server.ts';
import { SharingSimulation, typedIn } from '../../testing/sharing-simulation';
import { SEEDS } from '../../testing/sync-simulation';

const STEPS = 120;

let server;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.stop());

const heldBy = ({ book }) => Object.fromEntries([...book.records].filter(([, { gone }]) => !gone));

test.concurrent.for(SEEDS)(
  'three accounts that come and go end with what members last entered: seed %i',
  async (seed, { expect }) => {
    const simulation = new SharingSimulation(seed, server);
    const { phones, trips, entries, offers, shownOn } = simulation;
    await simulation.setOut();
    for (let step = 0; step < STEPS; step++) {
      await simulation.step();
    }
    await simulation.settle();
    await Promise.all(phones.map(phone => simulation.answerOffer(phone, true)));
    await simulation.settle();

    /** Of the entries that count, the last in each field. */
    const lastOf = counts => {
      const counted = [...entries].filter(([, entry]) => counts(entry));
      return [
        ...new Map(counted.map(([value, { id, field }]) => [id + field, value])).values(),
      ].sort();
    };

    for (const phone of phones) {
      const { account, book } = phone;
      const newcomer = await simulation.newPhone(account);
      await newcomer.sync();
      expect(heldBy(phone)).toEqual(heldBy(newcomer));

      const theirs = [...trips].filter(([, { members }]) => members.includes(account));
      const kept = offers.filter(offer => offer.id && offer.phone.account === account);
      // An owner's phone keeps, unasked, the unsent work of a trip that another of them erased.
      const rescued = phones
        .filter(other => other.account === account)
        .flatMap(({ book: { progress } }) =>
          [...trips]
            .filter(([, { erasedBy }]) => erasedBy === account)
            .map(([id]) => progress.copyIds[id])
            .filter(copyId => progress.rescuedTripIds.includes(copyId)),
        );
      const shown = Object.keys({ ...book.library, ...book.deletedTrips });
      expect(new Map(shown.map(id => [id, typedIn(book.recordsOf(id))]))).toEqual(
        new Map([
          ...theirs.map(([id]) => [id, lastOf(({ tripId, arrived }) => tripId === id && arrived)]),
          ...kept.map(({ id, values }) => [id, values]),
          ...rescued.map(id => [id, expect.any(Array)]),
        ]),
      );
      for (const [id, { maker, members }] of theirs) {
        const {
          ownerId,
          inherited = false,
          members: listed = [{ userId: ownerId }],
        } = book.records.get(id);
        expect([ownerId, inherited, listed.map(({ userId }) => userId)]).toEqual([
          members[0].id,
          members[0] !== maker,
          members.map(member => member.id),
        ]);
      }

      const wasTaken = id => trips.has(id) && trips.get(id).erasedBy !== account;
      expect(Object.keys(book.progress.copyIds), 'an offer for each trip that left').toEqual(
        expect.arrayContaining(
          [...shownOn.get(phone)].filter(id => wasTaken(id) && !shown.includes(id)),
        ),
      );
      const unsent = lastOf(
        entry => wasTaken(entry.tripId) && (entry.arrived || entry.phone === phone),
      ).filter(value => !entries.get(value).arrived);
      expect(
        offers.flatMap(offer => (offer.phone === phone ? offer.values : [])),
        'unsent work is in the offer',
      ).toEqual(expect.arrayContaining(unsent));
      await Promise.all([phone.db.close(), newcomer.db.close()]);
    }
  },
);
