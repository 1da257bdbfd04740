import { ledgerOf, partyOf } from '@sulear/core/balances';
import { toCentavos } from '@sulear/core/money';
import { sumBy } from 'es-toolkit';
import { afterAll, beforeAll, test } from 'vitest';
import { startSyncServer } from '../../../../test/support/sync-server.ts';
import { SharingSimulation, typedIn } from '../../testing/sharing-simulation';
import { SEEDS } from '../../testing/sync-simulation';

const STEPS = 120;

let server;
beforeAll(async () => void (server = await startSyncServer()));
afterAll(() => server.stop());

const heldBy = ({ book }) => Object.fromEntries([...book.records].filter(([, { gone }]) => !gone));

function openBalancesIn(content) {
  const { balances } = ledgerOf(partyOf(content.trip.id, content.travellers, []), content);
  const all = balances.map(({ traveller, balanceBRL }) => [traveller.name, toCentavos(balanceBRL)]);
  return all.filter(([, centavos]) => centavos).sort();
}

test.concurrent.for(SEEDS)(
  'three accounts that come and go end with what members last entered: seed %i',
  async (seed, { expect }) => {
    const simulation = new SharingSimulation(seed, server);
    const { phones, trips, entries, owings, partings } = simulation;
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

    /** What the diary says that each traveller is owed, by name, in a trip with these values. */
    const owedBy = values => {
      const ids = new Set(values.map(value => entries.get(value).id));
      const sums = [...ids].flatMap(id => owings.get(id) ?? []);
      const owed = name =>
        sumBy(sums, ([id, centavos]) => (id === entries.get(name).id ? centavos : 0));
      return values
        .map(name => [name, owed(name)])
        .filter(([, centavos]) => centavos)
        .sort();
    };

    for (const phone of phones) {
      const { account, book } = phone;
      const newcomer = await simulation.newPhone(account);
      await newcomer.sync();
      expect(heldBy(phone)).toEqual(heldBy(newcomer));

      const theirs = [...trips].filter(([, { members }]) => members.includes(account));
      const kept = partings.filter(each => each.kept && each.phone.account === account);
      const broughtTo = id =>
        partings
          .filter(each => each.copyId === id && each.kept !== false)
          .flatMap(({ values }) => values.map(value => entries.get(value)));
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
          ...kept.map(({ copyId }) => [copyId, lastOf(entry => broughtTo(copyId).includes(entry))]),
          ...rescued.map(id => [id, expect.any(Array)]),
        ]),
      );
      for (const [id, content] of Object.entries(book.library)) {
        expect(openBalancesIn(content), 'balances').toEqual(owedBy(typedIn(book.recordsOf(id))));
      }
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
      const left = partings.filter(each => each.phone === phone && wasTaken(each.tripId));
      expect(
        left.filter(
          each => each.kept === undefined && !kept.some(({ copyId }) => copyId === each.copyId),
        ),
        'trips that left with no offer',
      ).toEqual([]);
      const unsent = lastOf(
        entry => wasTaken(entry.tripId) && (entry.arrived || entry.phone === phone),
      ).filter(value => !entries.get(value).arrived);
      expect(
        left.flatMap(({ values }) => values),
        'unsent work is in the offer',
      ).toEqual(expect.arrayContaining(unsent));
      await Promise.all([phone.db.close(), newcomer.db.close()]);
    }
  },
);
